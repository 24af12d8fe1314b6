import * as nativeFs from '@dr.pogodin/react-native-fs';
import { DiskFullError } from '../../fileSystem';
import { createNativeFileSystem } from '../fileSystem';

// The library needs its native module, so these tests script the replies that its source gives.
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  completeHandlerIOS: jest.fn(),
  downloadFile: jest.fn(),
  read: jest.fn(),
  stopDownload: jest.fn(),
}));

const library = jest.mocked(nativeFs);
const fileSystem = createNativeFileSystem();
const FILE_BYTES = Buffer.from(Array.from({ length: 150000 }, (_, index) => index % 251));
const JOB_ID = 7;

function startDownload(promise: Promise<unknown> = new Promise(() => {})) {
  library.downloadFile.mockReturnValue({ jobId: JOB_ID, promise: promise as never });
  return fileSystem.startDownload({
    url: 'pack-url',
    headers: {},
    fileName: 'pack.part',
    onProgress() {},
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  library.read.mockImplementation(async (_path, length = 0, position = 0) =>
    FILE_BYTES.subarray(position, position + length).toString('base64'),
  );
});

test('joins the chunks of a long read', async () => {
  const bytes = await fileSystem.readBytes('pack.vpk', 100, 120000);

  expect(Buffer.from(bytes).equals(FILE_BYTES.subarray(100, 120100))).toBe(true);
});

test('rejects a read past the end of the file', async () => {
  await expect(fileSystem.readBytes('pack.vpk', 149990, 20)).rejects.toThrow(RangeError);
});

test('resolves with the status code of a refused download', async () => {
  await expect(startDownload(Promise.resolve({ statusCode: 403 })).statusCode).resolves.toBe(403);
});

test('rejects on a resumable error, which never settles the library promise', async () => {
  const task = startDownload();

  library.downloadFile.mock.calls[0][0].resumable!({ jobId: JOB_ID } as never);

  await expect(task.statusCode).rejects.toThrow('interrupted');
});

test('stops the transfer and rejects on cancel', async () => {
  const task = startDownload();

  task.cancel();

  await expect(task.statusCode).rejects.toThrow('cancelled');
  expect(library.stopDownload).toHaveBeenCalledWith(JOB_ID);
});

test('recognises a full disk', async () => {
  const task = startDownload(
    Promise.reject(new Error('write failed: ENOSPC (No space left on device)')),
  );

  await expect(task.statusCode).rejects.toThrow(DiskFullError);
});

test('tells iOS that the background transfer is handled', async () => {
  await startDownload(Promise.resolve({ statusCode: 200 })).statusCode;

  expect(library.completeHandlerIOS).toHaveBeenCalledWith(JOB_ID);
});
