import { buildPack, buildSampledSound, buildSound } from '../../../test/support/catalogBuilders';
import {
  createTestPhone,
  DEFAULT_SETTINGS,
  flushTasks,
  getSound,
  signInAsOwner,
} from '../../../test/support/createTestLibrary';
import { LOCKED_PREVIEW_MS } from '../SoundSelection';

const DARK_SETTINGS = {
  ...DEFAULT_SETTINGS,
  filter: { ...DEFAULT_SETTINGS.filter, cutoffHz: 500 },
};
const LOCKED_PARAMS = { schemaVersion: 1, sources: [{ type: 'wave', shape: 'square' }] };

async function launchLibrary() {
  const phone = createTestPhone();
  phone.server.publishSampledPack({ piano: 'pack audio' }, { id: 'pianos' });
  phone.server.publish({
    packs: [buildPack(), buildPack({ id: 'paid', free: false })],
    sounds: [
      buildSound({ id: 'lead' }),
      buildSound({ id: 'locked', packId: 'paid', engineParams: LOCKED_PARAMS }),
      buildSampledSound('piano', { packId: 'pianos' }),
    ],
  });
  const library = await phone.launch();
  return {
    ...library,
    phone,
    getState: () => library.soundSelection.store.getState(),
    selectSound: (id: string) => library.soundSelection.selectSound(getSound(library, id)),
    createPreset: () =>
      library.presetLibrary.createPreset({ ...DARK_SETTINGS, name: 'Dark', baseSoundId: 'lead' }),
  };
}

/** Returns a function that lets the pending decode finish. */
function delayDecoding({ context }: ReturnType<typeof createTestPhone>) {
  const { decodeAudioData } = context;
  let finishDecoding = () => {};
  const delay = new Promise<void>(resolve => (finishDecoding = resolve));
  context.decodeAudioData = bytes => delay.then(() => decodeAudioData(bytes));
  return finishDecoding;
}

describe('launch', () => {
  test('plays a bundled sound on an offline first launch', async () => {
    const phone = createTestPhone();
    phone.network.setOnline(false);

    const { midiRouter } = await phone.launch();

    expect(midiRouter.sound).not.toBeNull();
  });

  test('restores the last preset', async () => {
    const { phone, soundSelection, createPreset } = await launchLibrary();
    await soundSelection.selectSound(await createPreset());

    const { midiRouter } = await phone.launch();

    expect(midiRouter.sound?.engineParams.filter.cutoffHz).toBe(500);
  });

  test('does not restore a locked preview', async () => {
    const { phone, selectSound } = await launchLibrary();
    await selectSound('lead');
    await selectSound('locked');

    const { soundSelection } = await phone.launch();

    expect(soundSelection.store.getState().playing?.id).toBe('lead');
  });

  test('plays the default sound when the restored one cannot be decoded', async () => {
    const { phone, packDownloads, selectSound, getState } = await launchLibrary();
    const defaultSoundId = getState().playing?.id;
    await packDownloads.downloadPack('pianos');
    await selectSound('piano');
    phone.context.decodeAudioData = () => Promise.reject(new Error('Decoding failed'));

    const { soundSelection } = await phone.launch();

    expect(soundSelection.store.getState()).toMatchObject({
      status: 'failed',
      playing: { id: defaultSoundId },
    });
  });
});

describe('a slow load', () => {
  test('leaves the previous sound playing', async () => {
    const { phone, selectSound, getState } = await launchLibrary();
    await selectSound('lead');
    delayDecoding(phone);

    void selectSound('piano');
    await flushTasks();

    expect(getState()).toMatchObject({ status: 'loading', playing: { id: 'lead' } });
  });

  test('never overrides a later selection', async () => {
    const { phone, selectSound, midiRouter } = await launchLibrary();
    const finishDecoding = delayDecoding(phone);
    const slowSelection = selectSound('piano');
    await selectSound('lead');

    finishDecoding();
    await slowSelection;

    expect(midiRouter.sound?.engineParams.sources).toMatchObject([{ shape: 'sawtooth' }]);
  });
});

describe('a locked sound', () => {
  test('plays until 10 s have passed', async () => {
    const { phone, selectSound, midiRouter } = await launchLibrary();
    await selectSound('locked');

    await phone.timer.advance(LOCKED_PREVIEW_MS - 1);

    expect(midiRouter.sound?.engineParams.sources).toMatchObject([{ shape: 'square' }]);
  });

  test('gives way to the previous sound after 10 s', async () => {
    const { phone, selectSound, midiRouter, getState } = await launchLibrary();
    await selectSound('lead');
    await selectSound('locked');

    await phone.timer.advance(LOCKED_PREVIEW_MS);

    expect(getState()).toMatchObject({ status: 'previewEnded', selected: { id: 'locked' } });
    expect(midiRouter.sound?.engineParams.sources).toMatchObject([{ shape: 'sawtooth' }]);
  });

  test('stops its held notes when the preview ends', async () => {
    const { phone, selectSound, midiRouter } = await launchLibrary();
    await selectSound('locked');

    await phone.timer.advance(LOCKED_PREVIEW_MS);

    expect(midiRouter.silenceCount).toBe(1);
  });

  test('does not silence Live Mode when the preview ends', async () => {
    const { phone, selectSound, midiRouter, performanceGate } = await launchLibrary();
    await selectSound('locked');
    performanceGate.setLive(true);

    await phone.timer.advance(LOCKED_PREVIEW_MS);

    expect(midiRouter.silenceCount).toBe(0);
  });

  test('does not interrupt a sound that is selected during the preview', async () => {
    const { phone, selectSound, midiRouter, getState } = await launchLibrary();
    await selectSound('locked');
    await selectSound('lead');

    await phone.timer.advance(LOCKED_PREVIEW_MS);

    expect(getState()).toMatchObject({ status: 'ready', previewDeadlineMs: null });
    expect(midiRouter.silenceCount).toBe(0);
  });

  test('still ends when the next selection fails to load', async () => {
    const { phone, selectSound, getState } = await launchLibrary();
    await selectSound('lead');
    await selectSound('locked');
    phone.network.setOnline(false);
    await selectSound('piano');

    await phone.timer.advance(LOCKED_PREVIEW_MS);

    expect(getState()).toMatchObject({ status: 'offline', playing: { id: 'lead' } });
  });

  test('loses its time limit once the pack is owned', async () => {
    const library = await launchLibrary();
    await library.selectSound('locked');
    await signInAsOwner(library, 'paid');

    await library.phone.timer.advance(LOCKED_PREVIEW_MS);

    expect(library.getState()).toMatchObject({ status: 'ready', playing: { id: 'locked' } });
  });

  test('is replaced when its entitlement is lost', async () => {
    const library = await launchLibrary();
    await signInAsOwner(library, 'paid');
    await library.selectSound('locked');

    await library.entitlements.revoke('user-1', 'paid');
    await flushTasks();

    expect(library.getState().playing?.id).not.toBe('locked');
  });
});

describe('an undownloaded sound', () => {
  test('previews from its public sample', async () => {
    const { selectSound, midiRouter } = await launchLibrary();

    await selectSound('piano');

    expect(midiRouter.sound?.sampleZones).toMatchObject([{ buffer: { text: 'preview' } }]);
  });

  test('switches to the full samples when its pack is installed', async () => {
    const { selectSound, packDownloads, midiRouter } = await launchLibrary();
    await selectSound('piano');

    await packDownloads.downloadPack('pianos');
    await flushTasks();

    expect(midiRouter.sound?.sampleZones).toMatchObject([{ buffer: { text: 'pack audio' } }]);
  });
});

describe('edits', () => {
  test('follows a change to the selected preset', async () => {
    const { soundSelection, presetCollection, createPreset, midiRouter } = await launchLibrary();
    const preset = await createPreset();
    await soundSelection.selectSound(preset);

    await presetCollection.save({ ...preset, voiceMode: 'mono' });
    await flushTasks();

    expect(midiRouter.sound?.engineParams.voiceMode).toBe('mono');
  });

  test('shows the new name of a renamed preset', async () => {
    const { soundSelection, presetLibrary, createPreset, getState } = await launchLibrary();
    const preset = await createPreset();
    await soundSelection.selectSound(preset);

    await presetLibrary.renamePreset(preset.id, 'Darker');

    expect(getState()).toMatchObject({ selected: { name: 'Darker' }, playing: { name: 'Darker' } });
  });

  test('leaves a deleted preset for a playable sound', async () => {
    const { soundSelection, presetCollection, createPreset, getState } = await launchLibrary();
    const defaultSoundId = getState().playing?.id;
    const preset = await createPreset();
    await soundSelection.selectSound(preset);

    await presetCollection.remove(preset.id);
    await flushTasks();

    expect(getState().playing?.id).toBe(defaultSoundId);
  });

  test('applies a draft that changed while the sound was loading', async () => {
    const library = await launchLibrary();
    const selection = library.soundSelection.selectSound(
      getSound(library, 'lead'),
      DEFAULT_SETTINGS,
    );

    library.soundSelection.updateDraft(DARK_SETTINGS);
    await selection;

    expect(library.midiRouter.sound?.engineParams.filter.cutoffHz).toBe(500);
  });

  test('returns to the saved settings when the draft is discarded', async () => {
    const library = await launchLibrary();
    await library.selectSound('lead');
    await library.soundSelection.selectSound(getSound(library, 'lead'), DARK_SETTINGS);

    await library.soundSelection.discardDraft();

    expect(library.midiRouter.sound?.engineParams.filter.cutoffHz).toBe(20000);
  });
});
