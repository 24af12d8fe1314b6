import { expect, test } from './support/fixtures';
import { openMetronome } from './support/tools';

test('acceptance 10: four taps half a second apart set 120 BPM', async ({ phone, page }) => {
  await phone.launch();
  await openMetronome(phone);
  await phone.tapButton('Decrease tempo');
  await expect(page.getByLabel('119 beats per minute')).toBeVisible();

  const startMs = Date.now();
  for (const offsetMs of [0, 500, 1000, 1500]) {
    await page.clock.setFixedTime(startMs + offsetMs);
    await phone.tapButton('Tap tempo');
  }

  await expect(page.getByLabel('120 beats per minute')).toBeVisible();
});

test('keeps clicking on another tab', async ({ phone, page }) => {
  await phone.launch();
  await openMetronome(phone);
  await phone.tapButton('Start');
  await expect(phone.getButton('Stop')).toBeVisible();

  await phone.openTab('Account');

  await page.waitForFunction(() => window.preview!.runtime.audioEngine.readOutputLevel() > 0.05);
});

test('keeps its settings after a restart', async ({ phone, page }) => {
  await phone.launch();
  await openMetronome(phone);
  await phone.tapButton('Increase tempo');
  await phone.tapButton('Decrease beats in a bar');
  await page.getByRole('radio', { name: 'None' }).click();

  await phone.launch();
  await openMetronome(phone);

  await expect(page.getByLabel('121 beats per minute')).toBeVisible();
  await expect(phone.getText('3 in a bar')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'None' })).toBeChecked();
});
