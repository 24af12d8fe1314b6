import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const CHROMIUM_ARGUMENTS = [
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  // Skia needs WebGL, also on a machine without a GPU.
  '--enable-unsafe-swiftshader',
];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name => directories.map(directory => path.join(directory, name))).find(
      existsSync,
    );
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
