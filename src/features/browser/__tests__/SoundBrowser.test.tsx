import { screen } from '@testing-library/react-native';
import {
  pressControl,
  renderSoundScreens,
  runAndSettle,
  typeText,
} from '../../../../test/support/renderSoundScreens';

async function renderSearchResults() {
  const app = await renderSoundScreens();
  await typeText('Search sounds', 'test');
  return app;
}

function listTileNames() {
  return screen
    .queryAllByRole('button', { name: /^Test / })
    .map(tile => tile.props['aria-label'] ?? tile.props.accessibilityLabel)
    .sort();
}

test('marks locked and undownloaded sounds in words', async () => {
  await renderSearchResults();

  expect(listTileNames()).toEqual(['Test Cello, locked', 'Test Pad', 'Test Piano, not downloaded']);
});

test('filters by category', async () => {
  await renderSearchResults();

  await pressControl('Pads', 'radio');

  expect(listTileNames()).toEqual(['Test Pad']);
});

test('filters by favourites', async () => {
  await renderSearchResults();
  await pressControl('Test Pad');
  await pressControl('Add to favourites');

  await pressControl('Favourites only', 'switch');

  expect(listTileNames()).toEqual(['Test Pad, favourite']);
});

test('finds presets beside the catalogue sounds', async () => {
  const { createPreset } = await renderSearchResults();

  await createPreset('Test Drone');

  expect(listTileNames()).toContain('Test Drone, in My Library');
});

test('offers a way back from a search without results', async () => {
  await renderSoundScreens();
  await typeText('Search sounds', 'zzzz');

  await pressControl('Show all sounds');

  expect(screen.getByLabelText('Search sounds')).toHaveDisplayValue('');
});

test('makes a tapped sound playable', async () => {
  const { soundSelection } = await renderSearchResults();

  await pressControl('Test Pad');

  expect(soundSelection.store.getState().playing?.id).toBe('test-pad');
});

test('counts a locked preview down to its end', async () => {
  const { phone } = await renderSearchResults();
  await pressControl('Test Cello, locked');
  expect(screen.getByText('Preview · 10 s')).toBeVisible();

  await runAndSettle(() => phone.timer.advance(3000));
  expect(screen.getByText('Preview · 7 s')).toBeVisible();

  await runAndSettle(() => phone.timer.advance(7000));
  expect(screen.getByText('Preview ended')).toBeVisible();
});

test('leads from a locked sound to its pack, and not to the editor', async () => {
  await renderSearchResults();
  await pressControl('Test Cello, locked');
  expect(screen.queryByRole('button', { name: 'Add to library' })).toBeNull();

  await pressControl('Unlock');

  expect(screen.getByRole('heading', { name: 'Paid Strings' })).toBeVisible();
});

test('says when a preview needs the network', async () => {
  const { phone } = await renderSearchResults();
  phone.network.setOnline(false);

  await pressControl('Test Piano, not downloaded');

  expect(screen.getByText("You're offline")).toBeVisible();
});

test('retries a failed catalogue refresh', async () => {
  const { phone, catalog } = await renderSoundScreens();
  phone.server.errorStatus = 500;
  await runAndSettle(catalog.refresh);
  phone.server.errorStatus = null;

  await pressControl('Retry loading sounds');

  expect(screen.queryByText('New sounds could not be loaded.')).toBeNull();
});

test('hides the on-screen keyboard while an instrument is connected', async () => {
  const { connection } = await renderSoundScreens();
  expect(screen.getByRole('button', { name: 'Octave up' })).toBeVisible();

  await runAndSettle(() => connection.store.setState({ status: 'connected' }));

  expect(screen.queryByRole('button', { name: 'Octave up' })).toBeNull();
});

describe('choosing a sound for a slot', () => {
  async function openPicker(app: Awaited<ReturnType<typeof renderSoundScreens>>) {
    const { id: setupId } = await app.setupLibrary.createSetup('Friday');
    await runAndSettle(() => app.navigation.navigate('SetupEditor', { setupId }));
    await runAndSettle(() =>
      app.navigation.navigate('SoundPicker', {
        slotTarget: { setupId, slotIndex: 0, replacedPresetId: null },
      }),
    );
    return () => app.setupCollection.store.getState().documents.get(setupId)?.slots;
  }

  test('fills the slot with a preset and returns', async () => {
    const app = await renderSoundScreens();
    const preset = await app.createPreset('Drone');
    const getSlots = await openPicker(app);

    await pressControl('Drone');
    await pressControl('Use in slot 1');

    expect(getSlots()).toMatchObject([{ presetId: preset.id }]);
    expect(app.navigation.getCurrentRoute()?.name).toBe('SetupEditor');
  });

  test('keeps a slot that another phone added meanwhile', async () => {
    const app = await renderSoundScreens();
    const preset = await app.createPreset('Drone');
    const getSlots = await openPicker(app);
    const [setup] = app.setupCollection.store.getState().documents.values();
    const remoteSlot = { presetId: 'remote-preset', volume: 1, transpose: 0 };
    await runAndSettle(() => app.setupCollection.save({ ...setup, slots: [remoteSlot] }));

    await pressControl('Drone');
    await pressControl('Use in slot 1');

    expect(getSlots()).toMatchObject([remoteSlot, { presetId: preset.id }]);
  });

  test('saves a catalogue sound to the library, and fills the slot with it', async () => {
    const app = await renderSoundScreens();
    const getSlots = await openPicker(app);

    await pressControl('Use in slot 1');

    expect(getSlots()).toMatchObject([{ presetId: app.listPresets()[0].id }]);
    expect(app.navigation.getCurrentRoute()?.name).toBe('SetupEditor');
  });
});
