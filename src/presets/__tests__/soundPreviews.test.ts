import { flushTasks, signInAsOwner } from '../../../test/support/createTestLibrary';
import { LOCKED_PREVIEW_MS } from '../SoundSelection';
import { launchLibrary } from './selectionFixture';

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

  test('leaves no preset of a signed-out account playing after the preview', async () => {
    const library = await launchLibrary();
    await signInAsOwner(library, 'another-pack');
    await library.soundSelection.selectSound(await library.createPreset());
    await library.selectSound('locked');
    await library.phone.timer.advance(LOCKED_PREVIEW_MS);

    await library.session.end();
    await flushTasks();

    expect(library.getState().playing).toMatchObject({ packId: 'core' });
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
