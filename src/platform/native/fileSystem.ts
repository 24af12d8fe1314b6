import * as nativeFs from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import {
  DiskFullError,
  type DownloadRequest,
  type DownloadTask,
  type FileSystem,
} from '../fileSystem';

const DIRECTORY_PATH = `${nativeFs.DocumentDirectoryPath}/packs`;
/** The library returns Base64, which is decoded on the JavaScript thread: small reads keep notes on time. */
const READ_CHUNK_BYTES = 48 * 1024;
const PROGRESS_INTERVAL_MS = 250;
const CONNECTION_TIMEOUT_MS = 15000;
const DISK_FULL_PATTERN = /ENOSPC|no space left|enough space/i;

function getPath(fileName: string): string {
  return `${DIRECTORY_PATH}/${fileName}`;
}

function createDirectory(): Promise<void> {
  return nativeFs.mkdir(DIRECTORY_PATH, { NSURLIsExcludedFromBackupKey: true });
}

async function deleteFile(fileName: string): Promise<void> {
  if (await nativeFs.exists(getPath(fileName))) {
    await nativeFs.unlink(getPath(fileName));
  }
}

async function readBytes(
  fileName: string,
  offset: number,
  byteLength: number,
): Promise<ArrayBuffer> {
  const bytes = new Uint8Array(byteLength);
  for (let position = 0; position < byteLength; position += READ_CHUNK_BYTES) {
    const chunkLength = Math.min(READ_CHUNK_BYTES, byteLength - position);
    const base64 = await nativeFs.read(getPath(fileName), chunkLength, offset + position, 'base64');
    const chunk = toByteArray(base64);
    if (chunk.length !== chunkLength) {
      throw new RangeError(`${fileName} ends before byte ${offset + byteLength}`);
    }
    bytes.set(chunk, position);
  }
  return bytes.buffer;
}

function startDownload({ url, headers, fileName, onProgress }: DownloadRequest): DownloadTask {
  // On iOS the library's promise never settles after a resumable error or a cancellation.
  let rejectTask: (error: Error) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    rejectTask = reject;
  });
  const job = nativeFs.downloadFile({
    fromUrl: url,
    toFile: getPath(fileName),
    headers: { ...headers },
    background: true,
    cacheable: false,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress: ({ bytesWritten }) => onProgress(bytesWritten),
    resumable: () => rejectTask(new Error(`The download of ${fileName} was interrupted`)),
  });

  async function waitForStatusCode(): Promise<number> {
    try {
      return (await Promise.race([job.promise, interruption])).statusCode;
    } catch (error) {
      throw DISK_FULL_PATTERN.test(String(error)) ? new DiskFullError(fileName) : error;
    } finally {
      if (Platform.OS === 'ios') {
        // iOS penalises an app that wakes for a background transfer and never reports completion.
        nativeFs.completeHandlerIOS(job.jobId);
      }
    }
  }

  return {
    statusCode: waitForStatusCode(),
    cancel() {
      nativeFs.stopDownload(job.jobId);
      rejectTask(new Error(`The download of ${fileName} was cancelled`));
    },
  };
}

export function createNativeFileSystem(): FileSystem {
  return {
    // The launch scan is the first call, so the directory exists before any download.
    async listFileNames() {
      await createDirectory();
      return nativeFs.readdir(DIRECTORY_PATH);
    },
    getFileSize: async fileName => Number((await nativeFs.stat(getPath(fileName))).size),
    readBytes,
    computeSha256: fileName => nativeFs.hash(getPath(fileName), 'sha256'),
    async moveFile(sourceName, destinationName) {
      // iOS refuses to move onto an existing file.
      await deleteFile(destinationName);
      await nativeFs.moveFile(getPath(sourceName), getPath(destinationName));
    },
    deleteFile,
    getFreeBytes: async () => (await nativeFs.getFSInfo()).freeSpace,
    startDownload,
  };
}
