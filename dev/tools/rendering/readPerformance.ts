import fs from 'node:fs';
import { parseMidiFile } from './parseMidiFile';
import { parsePacketLog } from './parsePacketLog';
import type { Performance } from './performance';

const MAX_FILE_BYTES = 100 * 1024 * 1024;
const MAX_DURATION_SECONDS = 4 * 3600;
const MIDI_SIGNATURE = 'MThd';
/** An RMID file is a Standard MIDI File after a RIFF header of this length. */
const RMID_HEADER_BYTES = 20;

/** Chooses the format by content; `fileName` only improves the error for a damaged MIDI file. */
export function parsePerformance(file: Buffer, fileName: string): Performance {
  if (file.length === 0) {
    throw new Error('the file is empty');
  }
  const midiOffset = [0, RMID_HEADER_BYTES].find(
    offset => file.toString('latin1', offset, offset + 4) === MIDI_SIGNATURE,
  );
  if (midiOffset === undefined && /\.(midi?|smf|kar|rmi)$/i.test(fileName)) {
    throw new Error(`not a Standard MIDI File: it does not start with "${MIDI_SIGNATURE}"`);
  }
  const performance =
    midiOffset === undefined ? parsePacketLog(file) : parseMidiFile(file.subarray(midiOffset));
  const { durationSeconds } = performance;
  if (!(durationSeconds >= 0 && durationSeconds <= MAX_DURATION_SECONDS)) {
    throw new Error(
      `the last event must be within ${MAX_DURATION_SECONDS} s of the start, got ${durationSeconds} s`,
    );
  }
  return performance;
}

export function readPerformance(filePath: string): Performance {
  try {
    const stats = fs.statSync(filePath, { throwIfNoEntry: false });
    if (!stats || stats.isDirectory()) {
      throw new Error(stats ? 'it is a directory' : 'no such file');
    }
    if (stats.size > MAX_FILE_BYTES) {
      throw new Error(`the file must be at most ${MAX_FILE_BYTES} bytes, got ${stats.size}`);
    }
    return parsePerformance(fs.readFileSync(filePath), filePath);
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${(error as Error).message}`);
  }
}
