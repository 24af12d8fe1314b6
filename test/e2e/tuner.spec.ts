import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { synthesizeTone } from '../tuner/syntheticTones';
import { CHROMIUM_ARGUMENTS, findChromium } from './support/chromium';
import { expect, test } from './support/fixtures';

const CAPTURE_PATH = path.resolve('build/tuner/tone-445-hz.wav');

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: [
      ...CHROMIUM_ARGUMENTS,
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${CAPTURE_PATH}`,
    ],
  },
});

test.beforeAll(() => {
  // A whole number of periods, so that the file loops without a discontinuity.
  const samples = synthesizeTone({ frequencyHz: 445, durationSeconds: 4 });
  const wav = new WaveFile();
  wav.fromScratch(1, 48000, '32f', samples);
  wav.toBitDepth('16');
  mkdirSync(path.dirname(CAPTURE_PATH), { recursive: true });
  writeFileSync(CAPTURE_PATH, wav.toBuffer());
});

test('acceptance 9: a 445 Hz tone reads as A, +20 cents', async ({ phone, page }) => {
  await phone.launch();

  await phone.openTab('Tools');

  await expect(page.getByRole('img', { name: 'A 4' })).toBeVisible();
  await expect(phone.getText('+20 cents')).toBeVisible();
  await expect(phone.getText('445.0 Hz · Sharp')).toBeVisible();
});

test('releases the microphone on another tab', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Tools');
  await expect(phone.getText('+20 cents')).toBeVisible();

  await phone.openTab('Account');

  await expect
    .poll(() => page.evaluate(() => window.preview!.platform.microphone.isRecording))
    .toBe(false);
});

test('keeps the reference pitch and instrument key after a restart', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Tools');
  await phone.tapButton('Increase reference pitch');
  await page.getByRole('radio', { name: 'B-flat' }).click();

  await phone.launch();
  await phone.openTab('Tools');

  await expect(phone.getText('A4 = 441 Hz')).toBeVisible();
  await expect(page.getByRole('img', { name: 'B 4' })).toBeVisible();
});
