import { createLiveFixture, type LiveFixture } from '../../../test/support/createLiveFixture';

let app: LiveFixture;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createLiveFixture();
});

function getPresetIds(setupId: string, fixture = app) {
  return fixture.getSetup(setupId)?.slots.map(slot => slot.presetId);
}

test('keeps a new slot order across a restart', async () => {
  const { id } = await app.createSetup(['A', 'B', 'C']);

  await app.setupLibrary.moveSlot(id, 2, 0);

  expect(getPresetIds(id, await createLiveFixture(app.platform))).toEqual([
    'preset-C',
    'preset-A',
    'preset-B',
  ]);
});

test('keeps the volume and transpose when a slot gets another sound', async () => {
  const { id } = await app.createSetup(['A']);
  await app.setupLibrary.updateSlot(id, 0, { volume: 0.5, transpose: -12 });

  await app.setupLibrary.fillSlot(
    { setupId: id, slotIndex: 0, replacedPresetId: 'preset-A' },
    'preset-B',
  );

  expect(app.getSetup(id)?.slots).toEqual([{ presetId: 'preset-B', volume: 0.5, transpose: -12 }]);
});

test('appends a slot when slotIndex is past the last one', async () => {
  const { id } = await app.createSetup(['A']);

  await app.setupLibrary.fillSlot(
    { setupId: id, slotIndex: 5, replacedPresetId: null },
    'preset-B',
  );

  expect(getPresetIds(id)).toEqual(['preset-A', 'preset-B']);
});

test('appends a slot when sync has moved another preset to slotIndex', async () => {
  const { id } = await app.createSetup(['A', 'B']);
  const slotTarget = { setupId: id, slotIndex: 0, replacedPresetId: 'preset-A' };
  await app.setupLibrary.moveSlot(id, 1, 0);

  await app.setupLibrary.fillSlot(slotTarget, 'preset-C');

  expect(getPresetIds(id)).toEqual(['preset-B', 'preset-A', 'preset-C']);
});

test('rejects a 17th slot', async () => {
  const { id } = await app.createSetup(Array(16).fill('A'));
  const slotTarget = { setupId: id, slotIndex: 16, replacedPresetId: null };

  await expect(app.setupLibrary.fillSlot(slotTarget, 'preset-A')).rejects.toThrow();
});

test.each([{ transpose: 25 }, { transpose: 0.5 }, { volume: 1.1 }])(
  'rejects the slot values %j',
  async changes => {
    const { id } = await app.createSetup(['A']);

    await expect(app.setupLibrary.updateSlot(id, 0, changes)).rejects.toThrow();
  },
);

test('applies both of two concurrent edits', async () => {
  const { id } = await app.createSetup(['A', 'B']);

  await Promise.all([
    app.setupLibrary.removeSlot(id, 0),
    app.setupLibrary.renameSetup(id, 'Sunday'),
  ]);

  expect(app.getSetup(id)).toMatchObject({ name: 'Sunday', slots: [{ presetId: 'preset-B' }] });
});

test('rejects an edit of a deleted setup', async () => {
  const { id } = await app.createSetup(['A']);
  await app.setupLibrary.deleteSetup(id);

  await expect(app.setupLibrary.renameSetup(id, 'Sunday')).rejects.toThrow(id);
});

test('shortens a 40-character name to duplicate it', async () => {
  const setup = await app.createSetup(['A'], 'x'.repeat(40));

  const duplicate = await app.setupLibrary.duplicateSetup(setup);

  expect(duplicate).toMatchObject({ name: `${'x'.repeat(35)} copy`, slots: setup.slots });
});

test('finds only the setups that use a preset', async () => {
  await app.createSetup(['A', 'B'], 'Friday');
  await app.createSetup(['B'], 'Sunday');

  expect(app.setupLibrary.findSetupsUsingPreset('preset-A').map(setup => setup.name)).toEqual([
    'Friday',
  ]);
});

test('empties the slots of a deleted preset, keeping their positions', async () => {
  const { id } = await app.createSetup(['A', 'B', 'A']);

  await app.setupLibrary.deletePreset('preset-A');

  expect(getPresetIds(id)).toEqual([null, 'preset-B', null]);
  expect([...app.presetCollection.store.getState().documents.keys()]).toEqual(['preset-B']);
});

test('leaves the slots filled when deleting the preset fails', async () => {
  const { id } = await app.createSetup(['A']);
  await app.database.execute('ALTER TABLE presets RENAME TO unreachable_presets');

  await expect(app.setupLibrary.deletePreset('preset-A')).rejects.toThrow();

  await app.setupCollection.load();
  expect(getPresetIds(id)).toEqual(['preset-A']);
});
