import { buildSound } from '../../../test/support/catalogBuilders';
import {
  createTestPhone,
  DEFAULT_SETTINGS,
  flushTasks,
  getSound,
} from '../../../test/support/createTestLibrary';
import { DocumentCollection } from '../../sync/DocumentCollection';
import { DARK_SETTINGS, launchLibrary } from './selectionFixture';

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

  test('keeps the default sound when the catalogue gains one that sorts before it', async () => {
    const { phone, getState } = await launchLibrary();
    const defaultSoundId = getState().playing?.id;
    phone.server.publish({ sounds: [buildSound({ id: 'aaa', category: 'keys' })] });
    await phone.launch();
    await phone.keyValueStorage.setItem('selectedSound', '{}');

    const { soundSelection } = await phone.launch();

    expect(soundSelection.store.getState().playing?.id).toBe(defaultSoundId);
  });

  test('plays a catalogue sound without waiting for the presets', async () => {
    const load = jest.spyOn(DocumentCollection.prototype, 'load').mockResolvedValue();

    const { midiRouter } = await createTestPhone().launch();
    load.mockRestore();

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
