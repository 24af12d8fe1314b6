import type { Page } from '@playwright/test';
import { openMetronome } from '../e2e/support/tools';
import { captureScene } from './captureScene';
import { expect, test } from './fixtures';

function setTone(page: Page, toneHz: number) {
  return page.evaluate(value => (window.preview!.platform.microphone.toneHz = value), toneHz);
}

test('tuner readings', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Tools');
  await expect(phone.getText('Listening')).toBeVisible();
  await captureScene(page, 'tuner-silent');

  await setTone(page, 445);
  await expect(phone.getText('+20 cents')).toBeVisible();
  await captureScene(page, 'tuner-sharp');

  await setTone(page, 440);
  await expect(phone.getText('In tune')).toBeVisible();
  await captureScene(page, 'tuner-in-tune');

  await page.getByRole('radio', { name: 'B-flat' }).click();
  await setTone(page, 202.4);
  await expect(phone.getText('202.4 Hz')).toBeVisible();
  await captureScene(page, 'tuner-flat-transposed');
});

test('tuner denied', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: platform => platform.permissions.setStatus('microphone', 'denied'),
  });
  await phone.openTab('Tools');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await captureScene(page, 'tuner-denied');
});

test('tuner without input', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: platform => {
      platform.permissions.setStatus('microphone', 'requestable');
      platform.microphone.isUnavailable = true;
    },
  });
  await phone.openTab('Tools');
  await expect(phone.getButton('Turn on microphone')).toBeVisible();
  await captureScene(page, 'tuner-permission');

  await phone.tapButton('Turn on microphone');
  await expect(phone.getButton('Try again')).toBeVisible();
  await captureScene(page, 'tuner-failed');

  await page.evaluate(() => window.preview!.platform.audio.session.beginInterruption());
  await expect(phone.getText('The tuner is paused')).toBeVisible();
  await captureScene(page, 'tuner-interrupted');
});

test('metronome', async ({ phone, page }) => {
  await phone.launch();
  await openMetronome(phone);
  await captureScene(page, 'metronome-stopped');

  await phone.tapButton('Start');
  await captureScene(page, 'metronome-running');

  await page.evaluate(() =>
    window.preview!.runtime.settings.update({ metronomeBpm: 300, beatsPerBar: 12 }),
  );
  await captureScene(page, 'metronome-limits');

  await page.evaluate(() => window.preview!.platform.audio.session.beginInterruption());
  await expect(phone.getButton('Start')).toBeVisible();
  await captureScene(page, 'metronome-interrupted');
});
