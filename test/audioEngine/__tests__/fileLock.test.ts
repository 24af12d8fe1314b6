import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { withFileLock } from '../fileLock';

let directory: string;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lock-'));
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

test('takes over the lock of a process that has exited', () => {
  const lockPath = path.join(directory, 'lock');
  fs.symlinkSync(String(spawnSync(process.execPath, ['--version']).pid), lockPath);
  const operation = jest.fn();
  withFileLock(lockPath, operation);
  expect(operation).toHaveBeenCalledTimes(1);
});

test('releases the lock when the operation throws', () => {
  const failBuild = () => {
    throw new Error('build failed');
  };
  expect(() => withFileLock(path.join(directory, 'lock'), failBuild)).toThrow('build failed');
  expect(fs.readdirSync(directory)).toEqual([]);
});
