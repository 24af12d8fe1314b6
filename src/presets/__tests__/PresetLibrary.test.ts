import { buildPack, buildSampledSound, buildSound } from '../../../test/support/catalogBuilders';
import {
  createTestPhone,
  DEFAULT_SETTINGS,
  signInAsOwner,
} from '../../../test/support/createTestLibrary';
import { filterSounds, sortPresets } from '../filterSounds';
import { getUnavailableReason, resolveSound } from '../soundInventory';

const DARK_FILTER = { ...DEFAULT_SETTINGS.filter, cutoffHz: 500 };

function buildDraft(overrides = {}) {
  return { ...DEFAULT_SETTINGS, name: 'Warm Pad', baseSoundId: 'test-sound', ...overrides };
}

async function launchLibrary() {
  const phone = createTestPhone();
  phone.server.publishSampledPack({ piano: 'audio' }, { id: 'pianos', name: 'Pianos' });
  phone.server.publish({
    packs: [buildPack(), buildPack({ id: 'paid', name: 'Chamber', free: false })],
    sounds: [
      buildSound({ tags: ['breath'] }),
      buildSound({ id: 'cello', packId: 'paid', category: 'strings' }),
      buildSampledSound('piano', { packId: 'pianos' }),
    ],
  });
  const library = await phone.launch();
  const listPresets = () => sortPresets(library.presetCollection.store.getState().documents);
  return { ...library, phone, listPresets };
}

describe('saving', () => {
  test('starts with an empty library', async () => {
    expect((await launchLibrary()).listPresets()).toEqual([]);
  });

  test('reuses the unedited copy of a catalogue sound', async () => {
    const { presetLibrary } = await launchLibrary();
    const firstCopy = await presetLibrary.findOrCreatePreset(buildSound(), DEFAULT_SETTINGS);

    const secondCopy = await presetLibrary.findOrCreatePreset(buildSound(), DEFAULT_SETTINGS);

    expect(secondCopy.id).toBe(firstCopy.id);
  });

  test('does not reuse an edited copy of a catalogue sound', async () => {
    const { presetLibrary } = await launchLibrary();
    await presetLibrary.createPreset(buildDraft({ name: buildSound().name, filter: DARK_FILTER }));

    const copy = await presetLibrary.findOrCreatePreset(buildSound(), DEFAULT_SETTINGS);

    expect(copy.filter).toEqual(DEFAULT_SETTINGS.filter);
  });

  test('keeps a preset after a restart', async () => {
    const { phone, presetLibrary } = await launchLibrary();
    const preset = await presetLibrary.createPreset(buildDraft({ filter: DARK_FILTER }));

    const { presetCollection } = await phone.launch();

    expect(presetCollection.store.getState().documents.get(preset.id)).toEqual(preset);
  });

  test('refuses a locked sound', async () => {
    const { presetLibrary } = await launchLibrary();

    await expect(presetLibrary.createPreset(buildDraft({ baseSoundId: 'cello' }))).rejects.toThrow(
      'owned pack',
    );
  });

  test('refuses a name of 41 characters', async () => {
    const { presetLibrary } = await launchLibrary();

    await expect(
      presetLibrary.createPreset(buildDraft({ name: 'a'.repeat(41) })),
    ).rejects.toThrow();
  });

  test('writes an edit over the preset that it began from', async () => {
    const { presetLibrary, listPresets } = await launchLibrary();
    const original = await presetLibrary.createPreset(buildDraft());

    await presetLibrary.saveEdit(original, buildDraft({ filter: DARK_FILTER }));

    expect(listPresets()).toMatchObject([{ id: original.id, filter: DARK_FILTER }]);
  });

  test('keeps both versions when the preset changed during the edit', async () => {
    const { presetLibrary, presetCollection, listPresets } = await launchLibrary();
    const original = await presetLibrary.createPreset(buildDraft());
    await presetCollection.save({ ...original, voiceMode: 'mono' });

    await presetLibrary.saveEdit(original, buildDraft({ filter: DARK_FILTER }));

    expect(listPresets()).toMatchObject([
      { id: original.id, name: 'Warm Pad', voiceMode: 'mono', filter: DEFAULT_SETTINGS.filter },
      { name: 'Warm Pad copy', voiceMode: 'poly', filter: DARK_FILTER },
    ]);
  });

  test('restores a preset that was deleted during the edit', async () => {
    const { presetLibrary, presetCollection, listPresets } = await launchLibrary();
    const original = await presetLibrary.createPreset(buildDraft());
    await presetCollection.remove(original.id);

    await presetLibrary.saveEdit(original, buildDraft({ filter: DARK_FILTER }));

    expect(listPresets()).toMatchObject([{ id: original.id, filter: DARK_FILTER }]);
  });
});

describe('names', () => {
  test('renames without changing the sound', async () => {
    const { presetLibrary, listPresets } = await launchLibrary();
    const preset = await presetLibrary.createPreset(buildDraft({ filter: DARK_FILTER }));

    await presetLibrary.renamePreset(preset.id, '  Night   Pad ');

    expect(listPresets()).toMatchObject([{ name: 'Night Pad', filter: DARK_FILTER }]);
  });

  test('numbers repeated duplicates', async () => {
    const { presetLibrary, listPresets } = await launchLibrary();
    const preset = await presetLibrary.createPreset(buildDraft());

    await presetLibrary.duplicatePreset(await presetLibrary.duplicatePreset(preset));

    expect(listPresets().map(({ name }) => name)).toEqual([
      'Warm Pad',
      'Warm Pad copy',
      'Warm Pad copy 2',
    ]);
  });

  test('shortens the duplicate of a name of 40 code points', async () => {
    const { presetLibrary } = await launchLibrary();
    const preset = await presetLibrary.createPreset(buildDraft({ name: '🎹'.repeat(40) }));

    expect((await presetLibrary.duplicatePreset(preset)).name).toBe(`${'🎹'.repeat(35)} copy`);
  });

  test('sorts without regard to case or accents, and numbers by value', async () => {
    const { presetLibrary, listPresets } = await launchLibrary();
    for (const name of ['Song 10', 'song 2', 'Écho', 'Flute']) {
      await presetLibrary.createPreset(buildDraft({ name }));
    }

    expect(listPresets().map(({ name }) => name)).toEqual(['Écho', 'Flute', 'song 2', 'Song 10']);
  });
});

describe('filtering', () => {
  test('finds a preset by a tag of its base sound', async () => {
    const { presetLibrary, inventory } = await launchLibrary();
    const preset = await presetLibrary.createPreset(buildDraft());

    expect(filterSounds(inventory.getState(), [preset], { query: 'breath' })).toEqual([preset]);
  });

  test('files a preset under the category of its base sound', async () => {
    const { presetLibrary, inventory } = await launchLibrary();
    const preset = await presetLibrary.createPreset(buildDraft());
    const items = [preset, buildSound({ category: 'drums' })];

    expect(filterSounds(inventory.getState(), items, { query: '', category: 'synth' })).toEqual([
      preset,
    ]);
  });
});

describe('availability', () => {
  test('disables a preset whose pack is no longer owned, and keeps it listed', async () => {
    const library = await launchLibrary();
    await signInAsOwner(library, 'paid');
    await library.presetLibrary.createPreset(buildDraft({ baseSoundId: 'cello' }));

    await library.entitlements.revoke('user-1', 'paid');

    const resolved = resolveSound(library.inventory.getState(), library.listPresets()[0]);
    expect(getUnavailableReason(resolved)).toBe('You don’t own the Chamber pack.');
  });

  test('disables a preset whose samples are not on the phone', async () => {
    const { presetLibrary, inventory } = await launchLibrary();
    const preset = await presetLibrary.createPreset(buildDraft({ baseSoundId: 'piano' }));

    expect(getUnavailableReason(resolveSound(inventory.getState(), preset))).toBe(
      'Download the Pianos pack to play it.',
    );
  });

  test('needs a pack update for a sound that the installed version lacks', async () => {
    const { phone, catalog, inventory, packDownloads } = await launchLibrary();
    await packDownloads.downloadPack('pianos');
    phone.server.publishSampledPack({ piano: 'audio', upright: 'audio' }, { id: 'pianos' });
    await catalog.refresh();

    const upright = buildSampledSound('upright', { packId: 'pianos' });

    expect(resolveSound(inventory.getState(), upright).availability).toBe('notDownloaded');
  });

  test('keeps a preset playable after its sound is withdrawn', async () => {
    const { phone, catalog, presetLibrary, soundLoader } = await launchLibrary();
    const preset = await presetLibrary.createPreset(buildDraft({ filter: DARK_FILTER }));
    phone.server.publish({ sounds: [buildSound({ withdrawn: true })] });
    await catalog.refresh();

    const { engineParams } = await soundLoader.loadPlayableSound(preset);

    expect(engineParams).toMatchObject({ filter: DARK_FILTER, sources: [{ shape: 'sawtooth' }] });
  });
});
