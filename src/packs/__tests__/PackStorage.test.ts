import { MemoryFileSystem } from '../../../dev/standIns/MemoryFileSystem';
import { buildPackFile } from '../../../test/support/catalogBuilders';
import { PackStorage } from '../PackStorage';

const PACK_FILE = buildPackFile({ piano: 'audio' });

function getFileName(version: number) {
  return `pianos.${version}.${'a'.repeat(64)}.vpk`;
}

async function listFilesAfterLaunch(files: Record<string, Uint8Array<ArrayBuffer>>) {
  const fileSystem = new MemoryFileSystem();
  Object.entries(files).forEach(([fileName, bytes]) => fileSystem.files.set(fileName, bytes));
  await new PackStorage(fileSystem).load();
  return fileSystem.listFileNames();
}

test('deletes a partial file at launch', async () => {
  expect(await listFilesAfterLaunch({ 'pianos.1.part': PACK_FILE })).toEqual([]);
});

test('keeps only the newest version after a crash during an update', async () => {
  const files = { [getFileName(10)]: PACK_FILE, [getFileName(9)]: PACK_FILE };

  expect(await listFilesAfterLaunch(files)).toEqual([getFileName(10)]);
});

test('deletes a truncated pack and keeps the previous version', async () => {
  const files = { [getFileName(1)]: PACK_FILE, [getFileName(2)]: PACK_FILE.slice(0, 20) };

  expect(await listFilesAfterLaunch(files)).toEqual([getFileName(1)]);
});
