import { buildPackFile } from '../../../test/support/catalogBuilders';
import { decodeSampleSet, PackFormatError, readPackIndex } from '../packFile';

const decoder = {
  decodeAudioData: async (bytes: ArrayBuffer) => Buffer.from(bytes).toString() as never,
};

function createReader(file: Uint8Array<ArrayBuffer>) {
  return async (offset: number, byteLength: number) =>
    file.slice(offset, offset + byteLength).buffer;
}

test('decodes the bytes of the requested sample set', async () => {
  const readBytes = createReader(buildPackFile({ piano: 'piano audio', harp: 'harp audio' }));

  const zones = await decodeSampleSet(readBytes, await readPackIndex(readBytes), 'harp', decoder);

  expect(zones).toMatchObject([{ rootNote: 60, buffer: 'harp audio' }]);
});

test('rejects a sample set that the pack lacks', async () => {
  const readBytes = createReader(buildPackFile({ piano: 'audio' }));
  const index = await readPackIndex(readBytes);

  await expect(decodeSampleSet(readBytes, index, 'harp', decoder)).rejects.toThrow('harp');
});

test.each([
  ['signature', 0],
  ['index length', 7],
  ['index', 8],
])('rejects a file with a corrupt %s', async (_part, byteIndex) => {
  const file = buildPackFile({ piano: 'audio' });
  file[byteIndex] ^= 0x7f;

  await expect(readPackIndex(createReader(file))).rejects.toThrow(PackFormatError);
});
