import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { MAX_SLOT_COUNT } from '../../src/setups/liveSetup';
import { exportCatalog, loadCatalogSound } from './rendering/catalogSounds';
import { readPerformance } from './rendering/readPerformance';
import { SAMPLE_RATE, renderPerformance } from './rendering/renderPerformance';
import { WavWriter } from './rendering/WavWriter';

const USAGE = 'Usage: npm run render -- --sound ID[,ID…] --input FILE --output FILE.wav';

/** npm runs a script in the project root, and records the caller's directory in INIT_CWD. */
function resolvePath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

function parseSoundIds(list: string): string[] {
  const soundIds = list.split(',').map(id => id.trim().toLowerCase());
  if (soundIds.includes('') || soundIds.length > MAX_SLOT_COUNT) {
    throw new Error(`--sound must list 1 to ${MAX_SLOT_COUNT} sound ids, got "${list}"`);
  }
  return soundIds;
}

function createWriter(outputPath: string, inputPath: string): WavWriter {
  try {
    if (fs.existsSync(outputPath) && !fs.statSync(outputPath).isFile()) {
      throw new Error('it is not a regular file');
    }
    if (fs.existsSync(outputPath) && fs.realpathSync(outputPath) === fs.realpathSync(inputPath)) {
      throw new Error('it is the input file');
    }
    fs.mkdirSync(path.dirname(outputPath), { recursive: true });
    return new WavWriter(outputPath, SAMPLE_RATE);
  } catch (error) {
    throw new Error(`Cannot write ${outputPath}: ${(error as Error).message}`);
  }
}

async function runRender(): Promise<void> {
  const { sound, input, output } = parseArgs({
    options: { sound: { type: 'string' }, input: { type: 'string' }, output: { type: 'string' } },
  }).values;
  if (!sound || !input || !output) {
    throw new Error(USAGE);
  }
  const soundIds = parseSoundIds(sound);
  const performance = readPerformance(resolvePath(input));
  const catalog = exportCatalog(soundIds);
  const writer = createWriter(resolvePath(output), resolvePath(input));
  try {
    await renderPerformance({
      performance,
      loadSounds: decoder =>
        Promise.all(soundIds.map(id => loadCatalogSound(catalog, id, decoder))),
      onAudio: audio => writer.append(audio),
    });
  } catch (error) {
    writer.discard();
    throw error;
  }
  writer.finish();
  console.log(`Wrote ${output}`);
}

runRender().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
