import { createGuestDevice } from './syncDevice';

test('a saved document is there after a restart', async () => {
  const device = await createGuestDevice();
  await device.createPreset('Dark Pad');
  const restartedDevice = await createGuestDevice(undefined, device.platform);
  expect(restartedDevice.getPresetNames()).toEqual(['Dark Pad']);
});

test('an invalid document is refused with its cause', async () => {
  const device = await createGuestDevice();
  await expect(device.createPreset('x'.repeat(41))).rejects.toThrow('name must have 1 to 40');
});

test('a rolled-back write never reaches the store', async () => {
  const device = await createGuestDevice();
  const presetId = await device.createPreset('Dark Pad');
  await expect(
    device.database.runTransaction(async transaction => {
      await device.presets.remove(presetId, transaction);
      throw new Error('Aborted');
    }),
  ).rejects.toThrow('Aborted');
  expect(device.getPresetNames()).toEqual(['Dark Pad']);
});

test('a corrupt row hides no other', async () => {
  const device = await createGuestDevice();
  const corruptId = await device.createPreset('Corrupt');
  await device.createPreset('Intact');
  await device.database.execute("UPDATE presets SET content = '{' WHERE id = ?", [corruptId]);
  await device.presets.load();
  expect(device.getPresetNames()).toEqual(['Intact']);
});

test('a save during a paged load is listed afterwards', async () => {
  const device = await createGuestDevice();
  for (let index = 0; index < 120; index++) {
    await device.createPreset(`Preset ${index}`);
  }
  await Promise.all([
    device.presets.load(),
    device.presets.save({ id: '0', name: 'During', baseSoundId: 'sine' }),
  ]);
  expect(device.getPresetNames()).toHaveLength(121);
});

test('concurrent updates of one document both apply', async () => {
  const device = await createGuestDevice();
  const presetId = await device.createPreset('A');
  const appendToName = suffix =>
    device.presets.update(presetId, preset => ({ ...preset, name: preset.name + suffix }));
  await Promise.all([appendToName('B'), appendToName('C')]);
  expect(device.getPresetNames()).toEqual(['ABC']);
});
