import type { Session } from '../account/session';
import { createAuthorizationHeaders, type ApiClient } from '../api/apiClient';
import type { SoundPack } from '../catalog/catalogTypes';
import type { Platform } from '../platform/Platform';
import { DiskFullError, type DownloadTask } from '../platform/fileSystem';
import type { Entitlements } from '../purchases/entitlements';
import type { PerformanceGate } from '../utilities/performanceGate';
import type { DownloadFailure } from './downloadStatus';
import { PackFormatError } from './packFile';
import { PARTIAL_FILE_SUFFIX, type PackStorage } from './PackStorage';

export const STALL_TIMEOUT_MS = 30000;
/** Space that a download leaves free, so that the database can still save presets. */
const RESERVED_BYTES = 10 * 1024 * 1024;

export interface TransferDependencies {
  readonly api: Pick<ApiClient, 'resolveUrl'>;
  readonly entitlements: Entitlements;
  readonly packStorage: PackStorage;
  readonly performanceGate: PerformanceGate;
  readonly platform: Pick<Platform, 'fileSystem' | 'lifecycle' | 'network' | 'timer'>;
  readonly session: Session;
}

export interface TransferOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (receivedBytes: number) => void;
}

/** Makes each partial file name unique: Android can still write to a cancelled download's file. */
let transferCount = 0;

/** Resolves with the HTTP status code. Rejects on a failure, a stall or an abort. */
async function receiveFile(
  { api, platform }: TransferDependencies,
  packId: string,
  fileName: string,
  token: string | null,
  { signal, onProgress }: TransferOptions,
): Promise<number> {
  const { fileSystem, lifecycle, timer } = platform;
  let cancelStallTimeout: (() => void) | undefined;

  function cancelTask(): void {
    task.cancel();
  }

  // A background transfer reports no progress to a suspended app, so it cannot be judged stalled.
  function restartStallTimeout(): void {
    cancelStallTimeout?.();
    if (lifecycle.isInForeground()) {
      cancelStallTimeout = timer.setTimeout(cancelTask, STALL_TIMEOUT_MS);
    }
  }

  let isSettled = false;
  const task: DownloadTask = fileSystem.startDownload({
    url: api.resolveUrl(`/packs/${packId}/download`),
    headers: createAuthorizationHeaders(token),
    fileName,
    onProgress(receivedBytes) {
      if (!isSettled) {
        restartStallTimeout();
        onProgress(receivedBytes);
      }
    },
  });
  restartStallTimeout();
  const unsubscribe = lifecycle.subscribe(restartStallTimeout);
  signal.addEventListener('abort', cancelTask);
  try {
    return await task.statusCode;
  } finally {
    isSettled = true;
    cancelStallTimeout?.();
    unsubscribe();
    signal.removeEventListener('abort', cancelTask);
  }
}

function classifyError(error: unknown, isOnline: boolean): DownloadFailure {
  if (error instanceof DiskFullError) {
    return 'diskFull';
  }
  if (error instanceof PackFormatError) {
    return 'corrupt';
  }
  return isOnline ? 'interrupted' : 'offline';
}

/** Downloads, verifies and installs one pack. Resolves with null on success, and leaves no partial file. */
export async function transferPack(
  dependencies: TransferDependencies,
  pack: SoundPack,
  options: TransferOptions,
): Promise<DownloadFailure | null> {
  const { entitlements, packStorage, performanceGate, platform, session } = dependencies;
  const { fileSystem, network } = platform;
  const { ownerId, token: sessionToken } = session.store.getState();
  const token = pack.free ? null : sessionToken;
  const fileName = `${pack.id}.${++transferCount}${PARTIAL_FILE_SUFFIX}`;
  if (!network.isOnline()) {
    return 'offline';
  }
  if (!pack.free && token === null) {
    return 'unauthorized';
  }
  try {
    if ((await fileSystem.getFreeBytes()) < pack.sizeBytes + RESERVED_BYTES) {
      return 'diskFull';
    }
    if (options.signal.aborted) {
      return 'interrupted';
    }
    // The download bypasses the API client, so its refusals are handled here.
    const statusCode = await receiveFile(dependencies, pack.id, fileName, token, options);
    if (statusCode === 401 && token !== null) {
      await session.expireToken(token);
      return 'unauthorized';
    }
    if (statusCode === 403) {
      await entitlements.revoke(ownerId, pack.id);
      return 'forbidden';
    }
    if (statusCode !== 200) {
      return 'server';
    }
    // Installing replaces a file that Live Mode may be reading.
    await performanceGate.waitUntilIdle();
    if (options.signal.aborted) {
      return 'interrupted';
    }
    await packStorage.installPack(pack, fileName);
    return null;
  } catch (error) {
    return classifyError(error, network.isOnline());
  } finally {
    // The next launch deletes a partial file that cannot be deleted now.
    await fileSystem.deleteFile(fileName).catch(() => undefined);
  }
}
