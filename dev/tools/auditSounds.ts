import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { auditCatalog, formatFailure } from './audit/auditCatalog';
import type { SoundReport } from './audit/auditSound';
import {
  createSpectrogram,
  writeSpectrogramSheets,
  type Spectrogram,
} from './audit/spectrogramSheets';
import { exportCatalog } from './rendering/catalogSounds';
import { SERVER_DIRECTORY } from './serverPython';

const SOUND_DIRECTORY = path.join(SERVER_DIRECTORY, 'catalog', 'sounds');
const OUTPUT_DIRECTORY = 'build/sound-audit';
const SOUND_ID_PATTERN = /^\s*- id: ([\w-]+)/gm;

function splitList(list = ''): string[] {
  return list
    .split(',')
    .map(item => item.trim().toLowerCase())
    .filter(Boolean);
}

function readSoundIds(fileName: string): string[] {
  const filePath = path.join(SOUND_DIRECTORY, `${path.basename(fileName, '.yaml')}.yaml`);
  if (!fs.existsSync(filePath)) {
    throw new Error(`--file must name a file in ${SOUND_DIRECTORY}, got "${fileName}"`);
  }
  return Array.from(
    fs.readFileSync(filePath, 'utf8').matchAll(SOUND_ID_PATTERN),
    match => match[1],
  );
}

function formatReport(report: SoundReport): string {
  return [
    report.soundId.padEnd(28),
    `${report.loudnessLufs.toFixed(1)} LUFS`,
    `chord ${report.chordPeak.toFixed(2)}`,
    report.pitchErrorCents === null ? 'unpitched' : `${report.pitchErrorCents.toFixed(1)} cents`,
    `suggested level ${report.suggestedLevel}`,
  ].join('  ');
}

async function runAudit(): Promise<void> {
  const { sound, file, sheets } = parseArgs({
    options: { sound: { type: 'string' }, file: { type: 'string' }, sheets: { type: 'boolean' } },
  }).values;
  const soundIds = [...splitList(sound), ...splitList(file).flatMap(readSoundIds)];
  const catalog = exportCatalog(soundIds.length > 0 ? soundIds : undefined);
  const spectrograms: Spectrogram[] = [];
  const { reports, failures } = await auditCatalog(catalog, ({ name }, report, { played }) => {
    console.log(formatReport(report));
    if (sheets) {
      spectrograms.push(createSpectrogram(name, played[0].audio));
    }
  });

  if (sheets) {
    fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
    fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    await writeSpectrogramSheets(spectrograms, OUTPUT_DIRECTORY);
    console.log(`Wrote the spectrogram sheets to ${OUTPUT_DIRECTORY}`);
  }
  failures.forEach(failure => console.error(formatFailure(failure)));
  console.log(`${reports.length} sounds, ${failures.length} failures`);
  process.exitCode = failures.length > 0 ? 1 : 0;
}

runAudit().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
