import { createMemoryStorage } from '../../../dev/standIns/memoryStorage';
import { APP_SETTINGS_KEY, loadAppSettings } from '../appSettings';

async function loadFromText(text) {
  const storage = createMemoryStorage();
  await storage.setItem(APP_SETTINGS_KEY, text);
  return (await loadAppSettings(storage)).store.getState();
}

test.each(['{', 'null', '[]', '"text"'])('the stored text %s gives the defaults', async text => {
  expect(await loadFromText(text)).toMatchObject({ a4Hz: 440, metronomeBpm: 120 });
});

test('a corrupt value falls back to its default and keeps the others', async () => {
  expect(await loadFromText('{"a4Hz": 9000, "metronomeBpm": 137}')).toMatchObject({
    a4Hz: 440,
    metronomeBpm: 137,
  });
});

test('the last of many quick updates is stored', async () => {
  const storage = createMemoryStorage();
  const settings = await loadAppSettings(storage);
  await Promise.all([100, 110, 137].map(metronomeBpm => settings.update({ metronomeBpm })));
  expect((await loadAppSettings(storage)).store.getState().metronomeBpm).toBe(137);
});
