export interface DownloadRequest {
  readonly url: string;
  readonly headers: Readonly<Record<string, string>>;
  readonly fileName: string;
  readonly onProgress: (receivedBytes: number) => void;
}

export interface DownloadTask {
  /**
   * Resolves with the HTTP status code, including a non-2xx one. Rejects when the transfer fails or
   * is cancelled, and a partial file may then remain.
   */
  readonly statusCode: Promise<number>;
  cancel(): void;
}

export class DiskFullError extends Error {
  constructor(fileName: string) {
    super(`No space is left on the device to write ${fileName}`);
  }
}

/** One flat, private directory of downloaded files, excluded from the phone's backups. */
export interface FileSystem {
  listFileNames(): Promise<string[]>;
  getFileSize(fileName: string): Promise<number>;
  /** Rejects when the range extends past the end of the file. */
  readBytes(fileName: string, offset: number, byteLength: number): Promise<ArrayBuffer>;
  /** Returns lowercase hexadecimal. */
  computeSha256(fileName: string): Promise<string>;
  /** Replaces any file at `destinationName`. */
  moveFile(sourceName: string, destinationName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /** The task rejects with `DiskFullError` when the disk fills during the transfer. */
  startDownload(request: DownloadRequest): DownloadTask;
}
