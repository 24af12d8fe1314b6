import { connectInstrument, tapInstrument } from '../e2e/support/instruments';
import { captureScene } from './captureScene';
import { expect, test } from './fixtures';

test('searching', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: ({ bluetooth }) => bluetooth.setInstrumentsInRange(false),
  });
  await captureScene(page, 'connect-searching');

  await expect(phone.getText('Nothing found')).toBeVisible({ timeout: 15_000 });
  await captureScene(page, 'connect-nothing-found');

  await page.evaluate(() => window.preview!.platform.bluetooth.setScanFailing(true));
  await captureScene(page, 'connect-search-failed');
});

test('connecting', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: ({ bluetooth }) => {
      bluetooth.addInstrument('Professional Wireless MIDI Adapter 5-Pin DIN', -90);
      bluetooth.setConnectionDelay(60_000);
    },
  });
  await captureScene(page, 'connect-nearby');

  await tapInstrument(phone, 'Stage Keys 49');
  await captureScene(page, 'connect-connecting');

  await expect(phone.getText('Couldn’t connect')).toBeVisible({ timeout: 15_000 });
  await captureScene(page, 'connect-failed');

  await page.evaluate(() => {
    window.preview!.platform.bluetooth.setConnectionDelay(0);
    window.preview!.platform.bluetooth.setConnectionFailure('pairingRemoved');
  });
  await phone.tapButton('Try again');
  await captureScene(page, 'connect-pairing-removed');
});

test('connected', async ({ phone, page }) => {
  await phone.launch();
  await connectInstrument(phone, 'Stage Keys 49');
  await connectInstrument(phone, 'Versine Violin');
  await page.evaluate(() => {
    window.preview!.platform.bluetooth.violin.pressKey(69);
    window.preview!.platform.bluetooth.violin.sendPitchBend(8315);
  });
  await captureScene(page, 'connect-connected');

  await phone.tapButton('Forget Versine Violin');
  await captureScene(page, 'connect-forget');
  await phone.tapButton('Cancel');

  await page.evaluate(() => window.preview!.platform.audio.session.setOutputRoute('bluetooth'));
  await captureScene(page, 'connect-bluetooth-headphones');

  await page.evaluate(() => window.preview!.platform.audio.session.beginInterruption());
  await captureScene(page, 'connect-audio-interrupted');

  await page.evaluate(() => {
    const { audioEngine, savedDevices } = window.preview!.runtime;
    audioEngine.store.setState({ status: 'failed' });
    savedDevices.store.setState({ hasSaveFailed: true });
  });
  await captureScene(page, 'connect-audio-and-save-failed');
});

test('connection lost', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launch();
  await connectInstrument(phone, 'Versine Violin');
  await page.evaluate(() => window.preview!.platform.bluetooth.setInstrumentsInRange(false));
  await captureScene(page, 'connect-reconnecting');

  await page.clock.fastForward(31_000);
  await captureScene(page, 'connect-lost');

  await phone.tapButton('Dismiss');
  await page.evaluate(() => window.preview!.platform.bluetooth.setAdapterState('off'));
  await captureScene(page, 'connect-bluetooth-off');
});

test('unavailable', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: ({ permissions }) => permissions.setStatus('bluetooth', 'requestable'),
  });
  await captureScene(page, 'connect-permission-needed');

  await page.evaluate(() => window.preview!.platform.permissions.setStatus('bluetooth', 'denied'));
  await phone.tapButton('Continue');
  await captureScene(page, 'connect-permission-denied');

  await page.evaluate(() => {
    const { deviceInfo, permissions } = window.preview!.platform;
    permissions.setStatus('bluetooth', 'granted');
    deviceInfo.setAndroidApiLevel(30);
    deviceInfo.setLocationEnabled(false);
    return window.preview!.runtime.bluetoothStatus.refresh();
  });
  await captureScene(page, 'connect-location-off');

  await page.evaluate(() => window.preview!.platform.bluetooth.setAdapterState('unsupported'));
  await captureScene(page, 'connect-unsupported');
});

test('instrument settings', async ({ phone, page }) => {
  await page.clock.install();
  await phone.launch();
  await connectInstrument(phone, 'Versine Violin');
  await phone.tapButton(/^Instrument/);
  await captureScene(page, 'instrument-settings-idle');

  await page.evaluate(() => {
    window.preview!.platform.bluetooth.violin.pressKey(68);
    window.preview!.platform.bluetooth.violin.sendPitchBend(7500);
  });
  await captureScene(page, 'instrument-settings-playing');

  await page.evaluate(() => window.preview!.platform.bluetooth.setInstrumentsInRange(false));
  await page.clock.fastForward(31_000);
  await captureScene(page, 'instrument-settings-disconnected');
});
