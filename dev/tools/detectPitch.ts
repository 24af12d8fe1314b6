import { readFileSync } from 'node:fs';
import path from 'node:path';
import { detectWavPitch } from './wavPitch';

const filePaths = process.argv.slice(2);
if (filePaths.length === 0) {
  console.error('Usage: npm run detect-pitch -- FILE.wav…');
  process.exitCode = 2;
}
for (const file of filePaths) {
  try {
    // npm runs a script in the project root, and records the caller's directory in INIT_CWD.
    const bytes = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', file));
    console.log(JSON.stringify({ file, ...detectWavPitch(bytes) }));
  } catch (error) {
    console.error(`${file}: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}
