import { screen } from '@testing-library/react-native';
import { signInAsOwner } from '../../../../test/support/createTestLibrary';
import {
  pressControl,
  renderSoundScreens,
  runAndSettle,
  typeText,
} from '../../../../test/support/renderSoundScreens';

async function renderLibrary() {
  const app = await renderSoundScreens();
  await pressControl('My Library', 'tab');
  return app;
}

async function openPresetMenu() {
  const app = await renderLibrary();
  const preset = await app.createPreset('Drone');
  await pressControl('Options for Drone');
  return { ...app, preset };
}

test('leads from the empty state to the browser', async () => {
  await renderLibrary();
  expect(screen.getByText('No sounds yet — browse to add one')).toBeVisible();

  await pressControl('Browse sounds');

  expect(screen.getByLabelText('Search sounds')).toBeVisible();
});

test('renames a preset', async () => {
  await openPresetMenu();
  await pressControl('Rename');
  await typeText('Name', 'Low Drone');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Low Drone' })).toBeVisible();
});

test('duplicates a preset', async () => {
  await openPresetMenu();

  await pressControl('Duplicate');

  expect(screen.getByRole('button', { name: 'Drone copy' })).toBeVisible();
});

test('deletes a preset only after confirmation', async () => {
  const { listPresets } = await openPresetMenu();
  await pressControl('Delete');
  expect(listPresets()).toHaveLength(1);

  await pressControl('Delete');

  expect(listPresets()).toHaveLength(0);
});

test('names the setups that a deletion affects', async () => {
  const { setupLibrary, preset } = await openPresetMenu();
  await setupLibrary.createSetup('Friday', [{ presetId: preset.id, volume: 1, transpose: 0 }]);

  await pressControl('Delete');

  expect(screen.getByText(/used in “Friday”/)).toBeVisible();
});

test('leads from a preset whose pack is not owned to that pack, with the reason', async () => {
  const app = await renderLibrary();
  await runAndSettle(() => signInAsOwner(app, 'paid'));
  await app.createPreset('Solo', 'test-cello');
  await runAndSettle(() => app.entitlements.revoke('user-1', 'paid'));

  await pressControl('Solo, You don’t own the Paid Strings pack.');

  expect(app.navigation.getCurrentRoute()?.name).toBe('Pack');
});
