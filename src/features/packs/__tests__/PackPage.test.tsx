import { screen } from '@testing-library/react-native';
import {
  pressControl,
  renderSoundScreens,
  runAndSettle,
} from '../../../../test/support/renderSoundScreens';

async function renderPackPage(packId = 'pianos') {
  const app = await renderSoundScreens();
  await runAndSettle(() => app.navigation.navigate('Pack', { packId }));
  return app;
}

async function renderDownloadedPack() {
  const app = await renderPackPage();
  await pressControl('Download Pianos');
  await screen.findByText('Downloaded');
  return app;
}

test('makes the sounds available after a download', async () => {
  await renderDownloadedPack();

  expect(screen.getByRole('button', { name: 'Test Piano' })).toBeVisible();
});

test('gives a full disk its own message', async () => {
  const { phone } = await renderPackPage();
  phone.fileSystem.freeBytes = 0;

  await pressControl('Download Pianos');

  expect(screen.getByText(/out of space/)).toBeVisible();
});

test('retries a failed download', async () => {
  const { phone } = await renderPackPage();
  phone.fileSystem.freeBytes = 0;
  await pressControl('Download Pianos');
  phone.fileSystem.freeBytes = Number.MAX_SAFE_INTEGER;

  await pressControl('Retry Pianos');

  expect(await screen.findByText('Downloaded')).toBeVisible();
});

test('removes a pack after confirmation', async () => {
  await renderDownloadedPack();
  await pressControl('Remove Pianos');

  await pressControl('Remove');

  expect(screen.getByRole('button', { name: 'Download Pianos' })).toBeVisible();
});

test('offers an update when the pack has changed', async () => {
  const { phone, catalog } = await renderDownloadedPack();
  phone.server.publishSampledPack({ 'test-piano': 'new audio' }, { id: 'pianos', name: 'Pianos' });

  await runAndSettle(catalog.refresh);

  expect(screen.getByRole('button', { name: 'Update Pianos' })).toBeVisible();
});

test('offers no download for a locked pack', async () => {
  await renderPackPage('paid');

  expect(screen.getByRole('heading', { name: 'Paid Strings' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Download/ })).toBeNull();
});
