import { buildPack, buildSound } from '../../../test/support/catalogBuilders';
import {
  createTestPhone,
  DEFAULT_SETTINGS,
  flushTasks,
  getSound,
} from '../../../test/support/createTestLibrary';
import bundledCatalog from '../generated/bundledCatalog.json';
import { getEngineParams } from '../getEngineParams';
import { listSounds } from '../listSounds';

const FUTURE_PARAMS = { schemaVersion: 2, sources: [{ type: 'granular' }] };

async function launchWithSound() {
  const phone = createTestPhone();
  phone.server.publish({ packs: [buildPack()], sounds: [buildSound()] });
  return { phone, library: await phone.launch() };
}

test('offers every bundled sound on an offline first launch', async () => {
  const phone = createTestPhone();
  phone.network.setOnline(false);

  const { catalog } = await phone.launch();

  const playableSounds = listSounds(catalog.store.getState()).filter(getEngineParams);
  expect(playableSounds).toHaveLength(bundledCatalog.sounds.length);
});

test('keeps the refreshed catalogue after an offline restart', async () => {
  const { phone } = await launchWithSound();
  phone.network.setOnline(false);

  const library = await phone.launch();

  expect(getSound(library, 'test-sound').name).toBe('Test Sound');
});

test('keeps the bundled order after a refresh that is sorted by id, and a restart', async () => {
  const phone = createTestPhone();
  const sounds = [...bundledCatalog.sounds].sort((first, second) =>
    first.id.localeCompare(second.id),
  );
  phone.server.publish({ sounds });
  await phone.launch();

  const { catalog } = await phone.launch();

  expect([...catalog.store.getState().sounds.keys()]).toEqual(
    bundledCatalog.sounds.map(sound => sound.id),
  );
});

test('asks only for the changes after the stored version', async () => {
  const { phone, library } = await launchWithSound();
  phone.server.publish({ sounds: [buildSound({ name: 'Renamed' })] });

  await library.catalog.refresh();

  expect(phone.server.catalogCursors).toEqual([0, 1]);
  expect(getSound(library, 'test-sound').name).toBe('Renamed');
});

test('adopts the version of a server that is behind the mirror', async () => {
  const { phone, library } = await launchWithSound();
  phone.server.version = 0;
  await library.catalog.refresh();

  await library.catalog.refresh();

  expect(phone.server.catalogCursors).toEqual([0, 1, 0]);
});

test('stores a refresh of several batches completely', async () => {
  const { phone, library } = await launchWithSound();
  const sounds = Array.from({ length: 120 }, (_, index) => buildSound({ id: `batch-${index}` }));
  phone.server.publish({ sounds });
  await library.catalog.refresh();
  phone.network.setOnline(false);

  const { catalog } = await phone.launch();

  expect(catalog.store.getState().sounds.size).toBe(bundledCatalog.sounds.length + 121);
});

test('reports offline, then refreshes when the network returns', async () => {
  const { phone, library } = await launchWithSound();
  phone.network.setOnline(false);
  await library.catalog.refresh();
  expect(library.catalog.store.getState().refreshStatus).toBe('offline');

  phone.network.setOnline(true);
  await flushTasks();

  expect(library.catalog.store.getState().refreshStatus).toBe('idle');
});

test('leaves the sounds unchanged after a server error', async () => {
  const { phone, library } = await launchWithSound();
  const { sounds } = library.catalog.store.getState();
  phone.server.errorStatus = 500;

  await library.catalog.refresh();

  expect(library.catalog.store.getState().refreshStatus).toBe('failed');
  expect(library.catalog.store.getState().sounds).toBe(sounds);
});

test('holds a refresh until Live Mode closes', async () => {
  const { phone, library } = await launchWithSound();
  library.performanceGate.setLive(true);

  const refresh = library.catalog.refresh();
  await flushTasks();
  expect(phone.server.catalogCursors).toEqual([0]);

  library.performanceGate.setLive(false);
  await refresh;
  expect(phone.server.catalogCursors).toEqual([0, 1]);
});

test('skips a sound of an unknown category and keeps the rest of the refresh', async () => {
  const phone = createTestPhone();
  const unknownSound = { ...buildSound({ id: 'choir' }), category: 'voices' };
  phone.server.publish({ packs: [buildPack()], sounds: [unknownSound, buildSound()] });

  const library = await phone.launch();

  expect(getSound(library, 'choir')).toBeUndefined();
  expect(getSound(library, 'test-sound')).toBeDefined();
});

test('skips a pack whose id is not safe as a file name', async () => {
  const phone = createTestPhone();
  phone.server.publish({ packs: [buildPack({ id: '../outside' })] });

  const { catalog } = await phone.launch();

  expect(catalog.store.getState().packs.has('../outside')).toBe(false);
});

test('has no parameters for a sound that needs a newer app', () => {
  expect(getEngineParams(buildSound({ engineParams: FUTURE_PARAMS }))).toBeNull();
});

test('keeps playing the bundled version of a sound whose update needs a newer app', async () => {
  const phone = createTestPhone();
  const [bundledSound] = bundledCatalog.sounds;
  const updatedSound = { ...bundledSound, engineParams: FUTURE_PARAMS };
  phone.server.publish({ sounds: [updatedSound] });

  const library = await phone.launch();

  expect(getEngineParams(getSound(library, bundledSound.id))).toMatchObject(
    bundledSound.engineParams,
  );
});

test('does not list a withdrawn sound', async () => {
  const { phone, library } = await launchWithSound();
  phone.server.publish({ sounds: [buildSound({ withdrawn: true })] });

  await library.catalog.refresh();

  const listedIds = listSounds(library.catalog.store.getState()).map(sound => sound.id);
  expect(listedIds).not.toContain('test-sound');
});

test('lists by category, with free sounds before paid ones', () => {
  const packs = [buildPack({ id: 'paid', free: false }), buildPack({ id: 'free' })];
  const sounds = [
    buildSound({ id: 'free-pad', packId: 'free', category: 'pads' }),
    buildSound({ id: 'paid-piano', packId: 'paid', category: 'keys' }),
    buildSound({ id: 'free-piano', packId: 'free', category: 'keys' }),
  ];

  const listedSounds = listSounds({
    sounds: new Map(sounds.map(sound => [sound.id, sound])),
    packs: new Map(packs.map(pack => [pack.id, pack])),
  });

  expect(listedSounds.map(sound => sound.id)).toEqual(['free-piano', 'paid-piano', 'free-pad']);
});

test('refreshes when sync delivers a preset based on an unknown sound', async () => {
  const { phone, library } = await launchWithSound();
  phone.server.publish({ sounds: [buildSound({ id: 'new-sound' })] });

  await library.presetCollection.save({
    ...DEFAULT_SETTINGS,
    id: 'preset-1',
    name: 'New',
    baseSoundId: 'new-sound',
  });
  await flushTasks();

  expect(getSound(library, 'new-sound')).toBeDefined();
});

test('keeps favourites after a restart', async () => {
  const { phone, library } = await launchWithSound();
  await library.favorites.toggleFavorite('first');
  await library.favorites.toggleFavorite('second');
  await library.favorites.toggleFavorite('first');

  const { favorites } = await phone.launch();

  expect(favorites.store.getState().favoriteIds).toEqual(['second']);
});
