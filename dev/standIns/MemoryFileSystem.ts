import {
  DiskFullError,
  type DownloadRequest,
  type DownloadTask,
  type FileSystem,
} from '../../src/platform/fileSystem';

type Bytes = Uint8Array<ArrayBuffer>;

const THROTTLED_STEP_COUNT = 20;
const THROTTLED_STEP_MS = 400;

/** Keeps files in memory and downloads with `fetch`. As on Android, a failed transfer leaves its partial file. */
export class MemoryFileSystem implements FileSystem {
  readonly files = new Map<string, Bytes>();
  /** Set to 0 for a full disk. */
  freeBytes = Number.MAX_SAFE_INTEGER;
  /** Inverts the last byte of each download. */
  isCorruptingDownloads = false;
  /** Spreads each download over several seconds, so that its progress can be seen and cancelled. */
  isThrottlingDownloads = false;

  constructor(private readonly fetchUrl: typeof fetch = (url, options) => fetch(url, options)) {}

  async listFileNames(): Promise<string[]> {
    return [...this.files.keys()];
  }

  async getFileSize(fileName: string): Promise<number> {
    return this.getFile(fileName).length;
  }

  async readBytes(fileName: string, offset: number, byteLength: number): Promise<ArrayBuffer> {
    const file = this.getFile(fileName);
    if (offset + byteLength > file.length) {
      throw new RangeError(`${fileName} ends before byte ${offset + byteLength}`);
    }
    return file.slice(offset, offset + byteLength).buffer;
  }

  async computeSha256(fileName: string): Promise<string> {
    const digest = await crypto.subtle.digest('SHA-256', this.getFile(fileName));
    return [...new Uint8Array(digest)].map(byte => byte.toString(16).padStart(2, '0')).join('');
  }

  async moveFile(sourceName: string, destinationName: string): Promise<void> {
    this.files.set(destinationName, this.getFile(sourceName));
    this.files.delete(sourceName);
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }

  async getFreeBytes(): Promise<number> {
    return this.freeBytes;
  }

  startDownload(request: DownloadRequest): DownloadTask {
    const controller = new AbortController();
    return {
      statusCode: this.downloadFile(request, controller.signal),
      cancel: () => controller.abort(),
    };
  }

  protected getFile(fileName: string): Bytes {
    const file = this.files.get(fileName);
    if (!file) {
      throw new Error(`${fileName} does not exist`);
    }
    return file;
  }

  private async downloadFile(request: DownloadRequest, signal: AbortSignal): Promise<number> {
    const response = await this.fetchUrl(request.url, { headers: request.headers, signal });
    if (!response.ok) {
      return response.status;
    }
    this.files.set(request.fileName, new Uint8Array(0));
    const bytes = new Uint8Array(await response.arrayBuffer());
    if (this.isCorruptingDownloads) {
      bytes[bytes.length - 1] ^= 0xff;
    }

    const stepCount = this.isThrottlingDownloads ? THROTTLED_STEP_COUNT : 1;
    for (let step = 1; step <= stepCount; step++) {
      if (this.isThrottlingDownloads) {
        await new Promise(resolve => setTimeout(resolve, THROTTLED_STEP_MS));
      }
      signal.throwIfAborted();
      const receivedBytes = Math.ceil((bytes.length * step) / stepCount);
      if (receivedBytes > this.freeBytes) {
        throw new DiskFullError(request.fileName);
      }
      this.files.set(request.fileName, bytes.subarray(0, receivedBytes));
      request.onProgress(receivedBytes);
    }
    return response.status;
  }
}
