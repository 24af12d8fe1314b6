import { WaveFile } from 'wavefile';
import { formatNoteName } from '../../src/midi/noteNames';
import { DEFAULT_A4_HZ } from '../../src/midi/pitch';
import { PitchDetector } from '../../src/tuner/PitchDetector';
import { createReading } from '../../src/tuner/tunerReading';
import { selectLastNote } from './lastNote';

const FORMAT_PCM = 1;
const FORMAT_FLOAT = 3;
const FORMAT_EXTENSIBLE = 0xfffe;

/** The part of wavefile's untyped `fmt` chunk that decoding needs. */
interface FormatChunk {
  audioFormat: number;
  subformat: number[];
  numChannels: number;
  sampleRate: number;
  blockAlign: number;
}

export interface WavPitch {
  frequencyHz: number | null;
  note: string | null;
  cents: number | null;
}

function parseWav(bytes: Uint8Array): WaveFile {
  try {
    return new WaveFile(bytes);
  } catch (error) {
    throw new Error(`not a readable WAV file (${(error as Error).message})`);
  }
}

/** wavefile misreads float samples under an extensible header, so samples are decoded here. */
function createSampleReader(
  data: Buffer,
  format: number,
  byteCount: number,
): (offset: number) => number {
  if (format === FORMAT_FLOAT) {
    return offset => (byteCount === 4 ? data.readFloatLE(offset) : data.readDoubleLE(offset));
  }
  if (format !== FORMAT_PCM) {
    throw new Error(`audioFormat must be PCM (1) or float (3), got ${format}`);
  }
  const fullScale = 2 ** (8 * byteCount - 1);
  // Only 8-bit PCM is unsigned.
  return offset =>
    byteCount === 1 ? data[offset] / fullScale - 1 : data.readIntLE(offset, byteCount) / fullScale;
}

function decodeMono(bytes: Uint8Array): { samples: Float32Array; sampleRate: number } {
  const wav = parseWav(bytes);
  if (wav.container === 'RIFX') {
    throw new Error('container must be little-endian RIFF or RF64, got RIFX');
  }
  const { audioFormat, subformat, numChannels, sampleRate, blockAlign } = wav.fmt as FormatChunk;
  if (numChannels < 1 || blockAlign < numChannels) {
    throw new Error(`invalid fmt chunk: numChannels ${numChannels}, blockAlign ${blockAlign}`);
  }
  const data = Buffer.from((wav.data as { samples: Uint8Array }).samples);
  const byteCount = blockAlign / numChannels;
  const format = audioFormat === FORMAT_EXTENSIBLE ? subformat[0] : audioFormat;
  const readSample = createSampleReader(data, format, byteCount);
  const samples = new Float32Array(Math.floor(data.length / blockAlign));
  for (let frame = 0; frame < samples.length; frame++) {
    for (let channel = 0; channel < numChannels; channel++) {
      samples[frame] += readSample(frame * blockAlign + channel * byteCount) / numChannels;
    }
  }
  return { samples, sampleRate };
}

function detectReadings(samples: Float32Array, sampleRate: number): (number | null)[] {
  const readings: (number | null)[] = [];
  const detector = new PitchDetector(sampleRate, frequencyHz => readings.push(frequencyHz));
  // Leading silence makes the last frame end with the file, so that a short file is used in full.
  const { frameLength } = detector;
  detector.processSamples(new Float32Array(frameLength - (samples.length % frameLength)));
  detector.processSamples(samples);
  return readings;
}

/** Returns the last note that the tuner shows for a WAV file, or nulls when it shows none. */
export function detectWavPitch(bytes: Uint8Array): WavPitch {
  const { samples, sampleRate } = decodeMono(bytes);
  const lastHz = selectLastNote(detectReadings(samples, sampleRate));
  if (lastHz === null) {
    return { frequencyHz: null, note: null, cents: null };
  }
  const { frequencyHz, note, cents } = createReading(lastHz, DEFAULT_A4_HZ);
  return { frequencyHz, note: formatNoteName(note), cents };
}
