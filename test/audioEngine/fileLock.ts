import fs from 'node:fs';

const POLL_INTERVAL_MS = 500;

function getErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException).code;
}

function isLockStale(lockPath: string): boolean {
  try {
    process.kill(Number(fs.readlinkSync(lockPath)), 0);
    return false;
  } catch (error) {
    return getErrorCode(error) === 'ESRCH';
  }
}

/** The lock is a symbolic link to the owner's process id, because creating one is atomic. */
function tryAcquireLock(lockPath: string): boolean {
  try {
    fs.symlinkSync(String(process.pid), lockPath);
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') {
      throw error;
    }
    return false;
  }
}

/** Runs `operation` while no other process holds `lockPath`. A dead process's lock is removed. */
export function withFileLock(lockPath: string, operation: () => void): void {
  while (!tryAcquireLock(lockPath)) {
    if (isLockStale(lockPath)) {
      fs.unlinkSync(lockPath);
    } else {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, POLL_INTERVAL_MS);
    }
  }
  try {
    operation();
  } finally {
    fs.unlinkSync(lockPath);
  }
}
