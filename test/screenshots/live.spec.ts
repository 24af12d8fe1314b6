import { connectInstrument } from '../e2e/support/instruments';
import { getTile, openLiveMode, openSetupEditor, seedSetup } from '../e2e/support/setups';
import { captureScene } from './captureScene';
import { expect, test } from './fixtures';

const SETUP_NAME = 'Friday, first set';
const SLOTS = [
  { name: 'Felt Piano' },
  { name: 'Solo Violin', volume: 0.8 },
  { name: 'Dark Pad', volume: 0.65, transpose: -12 },
  null,
  { name: 'Low Strings', volume: 0.8, transpose: 7 },
  { name: 'Reed Lead', volume: 0.9 },
  { name: 'Rain Bells' },
];
const LONG_SETUP_NAME = 'Wedding of Wilhelmina and Maximilian, II';
const FULL_SLOTS = [
  'Concert Grand with Strings for the Intro',
  'Tine Keys',
  'Drawbar 888',
  'Dark Pad',
  'Glockenspielverdopplung',
  'Sub Bass',
  'Brass Section',
  'Solo Violin',
  'Clav',
  'Glass Choir',
  'Reed Lead',
  'Low Strings',
  'Rain Bells',
  'Studio Kit',
  'Night Wind',
  'Encore Organ',
].map((name, index) => ({ name, soundId: index === 10 ? 'not-in-catalog' : undefined }));
const LANDSCAPE = { includesLandscape: true };

test('live setups', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Live');
  await captureScene(page, 'setups-empty');
  await phone.tapButton('Create a setup');
  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONG_SETUP_NAME} and encore`);
  await captureScene(page, 'setups-name-too-long');
  await page.getByRole('textbox', { name: 'Name' }).fill('Rehearsal');
  await phone.tapButton('Create');
  await captureScene(page, 'setup-editor-empty');
  await phone.tapButton('Live');

  await seedSetup(phone, LONG_SETUP_NAME, FULL_SLOTS);
  await seedSetup(phone, SETUP_NAME, SLOTS);
  await captureScene(page, 'setups-list');
  await phone.tapButton(`Actions for ${LONG_SETUP_NAME}`);
  await captureScene(page, 'setups-menu');
  await phone.tapButton('Delete');
  await captureScene(page, 'setups-delete');
  await phone.tapButton('Cancel');

  await openLiveMode(phone, SETUP_NAME);
  await phone.launch();
  await phone.openTab('Live');
  await captureScene(page, 'setups-resume');
  await page.evaluate(() =>
    window.preview!.runtime.setupCollection.store.setState({
      documents: new Map(),
      status: 'failed',
    }),
  );
  await captureScene(page, 'setups-failed');
  await page.evaluate(() =>
    window.preview!.runtime.setupCollection.store.setState({ status: 'loading' }),
  );
  await captureScene(page, 'setups-loading');
});

test('setup editor', async ({ phone, page }) => {
  await phone.launch();
  await seedSetup(phone, SETUP_NAME, SLOTS);
  await seedSetup(phone, LONG_SETUP_NAME, FULL_SLOTS);
  await openSetupEditor(phone, SETUP_NAME);
  await phone.tapButton(/^Slot 2/);
  await captureScene(page, 'setup-editor');
  await phone.tapButton('Live');
  await openSetupEditor(phone, LONG_SETUP_NAME);
  await captureScene(page, 'setup-editor-full');
  await captureScene(page, 'setup-editor-full-end', {
    scrollTarget: phone.getText('A setup holds up to'),
  });
  await phone.tapButton('Live');
  await seedSetup(phone, 'Borrowed sounds', [FULL_SLOTS[10], null]);
  await openSetupEditor(phone, 'Borrowed sounds');
  await captureScene(page, 'setup-editor-unplayable');

  await page.evaluate(() => {
    window.preview!.runtime.setupLibrary.removeSlot = () => Promise.reject(new Error('disk full'));
  });
  await phone.tapButton('Remove slot 2');
  await captureScene(page, 'setup-editor-save-failed');
  await phone.tapButton('OK');

  await page.evaluate(() =>
    window.preview!.runtime.setupCollection.store.setState({ documents: new Map() }),
  );
  await captureScene(page, 'setup-editor-deleted');
});

test('live mode', async ({ phone, page }) => {
  await phone.launch();
  await connectInstrument(phone, 'Versine Violin');
  await seedSetup(phone, SETUP_NAME, SLOTS);
  await openLiveMode(phone, SETUP_NAME);
  await getTile(phone, 2).click();
  await page.evaluate(() => {
    const { platform, runtime } = window.preview!;
    runtime.liveSession.setQuickControl('cutoffHz', 2400);
    runtime.liveSession.setQuickControl('reverbWet', 0.35);
    platform.bluetooth.violin.pressKey(57);
  });
  await captureScene(page, 'live-mode', LANDSCAPE);

  await page.getByRole('switch', { name: 'MIDI learn' }).click();
  await phone.tapButton('Learn Next slot');
  await page.evaluate(() => window.preview!.platform.bluetooth.violin.sendControlChange(80, 127));
  await expect(phone.getText('CC 80')).toBeVisible();
  await captureScene(page, 'live-mode-learn', LANDSCAPE);
  await phone.tapButton('Learn Previous slot');
  await captureScene(page, 'live-mode-learning');
  await page.getByRole('switch', { name: 'MIDI learn' }).click();

  await phone.tapButton('Exit');
  await captureScene(page, 'live-mode-exit');
  await page.evaluate(() => window.preview!.platform.bluetooth.setAdapterState('off'));
  await captureScene(page, 'live-mode-reconnecting', LANDSCAPE);
  await expect(phone.getButton('Reconnect')).toBeVisible({ timeout: 40_000 });
  await page.evaluate(() => window.preview!.platform.audio.session.beginInterruption());
  await captureScene(page, 'live-mode-disconnected-audio-stopped');
});

test('live mode with 16 slots', async ({ phone, page }) => {
  await phone.launch();
  await seedSetup(phone, LONG_SETUP_NAME, FULL_SLOTS);
  await openLiveMode(phone, LONG_SETUP_NAME);
  await captureScene(page, 'live-mode-full', LANDSCAPE);
  await page.getByRole('switch', { name: 'Keys' }).click();
  await captureScene(page, 'live-mode-full-keys', LANDSCAPE);
  await page.evaluate(() =>
    window.preview!.runtime.liveSession.store.setState({ status: 'loading', loadProgress: 0.6 }),
  );
  await captureScene(page, 'live-mode-loading');
  await page.evaluate(() =>
    window.preview!.runtime.liveSession.store.setState({ status: 'unplayable' }),
  );
  await captureScene(page, 'live-mode-unplayable');
});
