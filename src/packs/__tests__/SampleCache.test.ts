import type { SampleZone } from '../../synth/playableSound';
import { SampleCache } from '../SampleCache';

const ENTRY_BYTES = 400;

function createDecode() {
  const zones = [{ buffer: { length: ENTRY_BYTES / 4, numberOfChannels: 1 } } as SampleZone];
  return jest.fn(async () => zones);
}

test('decodes once for concurrent loads of one key', async () => {
  const cache = new SampleCache(ENTRY_BYTES);
  const decode = createDecode();

  await Promise.all([cache.loadZones('piano', decode), cache.loadZones('piano', decode)]);

  expect(decode).toHaveBeenCalledTimes(1);
});

test('stays within its byte limit', async () => {
  const cache = new SampleCache(2 * ENTRY_BYTES);

  for (const key of ['piano', 'harp', 'cello', 'flute']) {
    await cache.loadZones(key, createDecode());
  }

  expect(cache.getByteCount()).toBe(2 * ENTRY_BYTES);
});

test('evicts the least recently used entry', async () => {
  const cache = new SampleCache(2 * ENTRY_BYTES);
  const decodePiano = createDecode();
  await cache.loadZones('piano', decodePiano);
  await cache.loadZones('harp', createDecode());
  await cache.loadZones('piano', decodePiano);
  await cache.loadZones('cello', createDecode());

  await cache.loadZones('piano', decodePiano);

  expect(decodePiano).toHaveBeenCalledTimes(1);
});

test('decodes again after a failure', async () => {
  const cache = new SampleCache(ENTRY_BYTES);
  const decode = createDecode().mockRejectedValueOnce(new Error('The read failed'));
  await expect(cache.loadZones('piano', decode)).rejects.toThrow();

  await expect(cache.loadZones('piano', decode)).resolves.toHaveLength(1);
});
