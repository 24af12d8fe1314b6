import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { withFileLock } from './fileLock';
import { requireNatively } from './requireNatively';

export const ADDON_FILE_NAME = 'audio_engine.node';
export const LIBRARY_FILE_NAME = 'library.cjs';

// npm scripts and Jest run in the project root, so these paths are relative to it.
const SOURCE_DIRECTORY = 'test/audioEngine/host';
const CACHE_DIRECTORY = 'build/audio-engine';
const CMAKE_DIRECTORY = `${CACHE_DIRECTORY}/cmake`;
const LIBRARY_DIRECTORY = 'node_modules/react-native-audio-api';
const COMPILER_OUTPUT_LINE_COUNT = 40;

/** Returns the patch and the installed files that it changes, so an unapplied patch is a new build. */
function listPatchInputs(): string[] {
  return fs.globSync('patches/react-native-audio-api+*.patch').flatMap(patchPath => {
    const fileHeaders = fs.readFileSync(patchPath, 'utf8').matchAll(/^\+\+\+ b\/(.+)$/gm);
    return [patchPath, ...Array.from(fileHeaders, match => match[1])];
  });
}

function computeCacheKey(): string {
  const inputPaths = [
    `${LIBRARY_DIRECTORY}/package.json`,
    'node_modules/react-native/package.json',
    ...listPatchInputs(),
    ...fs.globSync(`${SOURCE_DIRECTORY}/**/*.{cpp,h,txt}`).sort(),
  ];
  const hash = createHash('sha256').update(`${process.platform}-${process.arch}`);
  inputPaths.forEach(inputPath => hash.update(fs.readFileSync(inputPath)));
  return hash.digest('hex').slice(0, 16);
}

function isCommandAvailable(command: string): boolean {
  return spawnSync(command, ['--version']).status === 0;
}

function runCmake(cmakeArguments: string[]): void {
  const { status, stdout, stderr } = spawnSync('cmake', cmakeArguments, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    const output = (stderr || stdout).split('\n').slice(0, COMPILER_OUTPUT_LINE_COUNT).join('\n');
    throw new Error(`cmake ${cmakeArguments.join(' ')} exited with status ${status}:\n${output}`);
  }
}

function compileAddon(outputDirectory: string): void {
  const nodeIncludeDirectory = path.resolve(
    fs.realpathSync(process.execPath),
    '../../include/node',
  );
  if (!isCommandAvailable('cmake')) {
    throw new Error('The audio engine host needs CMake 3.20 or later: install cmake.');
  }
  if (!process.env.CXX && !isCommandAvailable('c++')) {
    throw new Error('The audio engine host needs a C++20 compiler: install g++ or clang.');
  }
  if (!fs.existsSync(path.join(nodeIncludeDirectory, 'node_api.h'))) {
    throw new Error(`The audio engine host needs Node's headers in ${nodeIncludeDirectory}.`);
  }
  process.stderr.write('Compiling the audio engine. This takes a few minutes, once.\n');
  runCmake([
    `-S${SOURCE_DIRECTORY}`,
    `-B${CMAKE_DIRECTORY}`,
    `-DPROJECT_DIRECTORY=${process.cwd()}`,
    `-DNODE_INCLUDE_DIRECTORY=${nodeIncludeDirectory}`,
  ]);
  runCmake(['--build', CMAKE_DIRECTORY, '--parallel', String(os.availableParallelism())]);
  fs.copyFileSync(
    path.join(CMAKE_DIRECTORY, ADDON_FILE_NAME),
    path.join(outputDirectory, ADDON_FILE_NAME),
  );
}

/** The library's imports stay external: loadHost.ts passes stubs for them. */
function bundleLibrary(outputDirectory: string): void {
  requireNatively<typeof import('esbuild')>('esbuild').buildSync({
    entryPoints: [`${LIBRARY_DIRECTORY}/src/api.ts`],
    outfile: path.join(outputDirectory, LIBRARY_FILE_NAME),
    bundle: true,
    platform: 'node',
    external: ['react', 'react-native', 'react-native-worklets'],
    loader: { '.png': 'empty' },
    jsx: 'transform',
  });
}

/** Returns the directory of the host's addon and library bundle, and builds them if necessary. */
export function buildHost(): string {
  const outputDirectory = path.resolve(CACHE_DIRECTORY, computeCacheKey());
  if (fs.existsSync(outputDirectory)) {
    return outputDirectory;
  }
  fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
  withFileLock(path.join(CACHE_DIRECTORY, 'build.lock'), () => {
    if (fs.existsSync(outputDirectory)) {
      return;
    }
    // The rename is atomic, so another process never loads a partial build.
    const stagingDirectory = path.join(CACHE_DIRECTORY, 'staging');
    fs.mkdirSync(stagingDirectory, { recursive: true });
    compileAddon(stagingDirectory);
    bundleLibrary(stagingDirectory);
    fs.renameSync(stagingDirectory, outputDirectory);
  });
  return outputDirectory;
}
