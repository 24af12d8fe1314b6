import { expect, test } from './support/fixtures';
import { connectInstrument } from './support/instruments';
import { expectOutputFrequency } from './support/output';
import { injectSetupListError } from './support/recovery';
import { openSoundsSection, searchSounds } from './support/sounds';

const RECOVERY_TITLE = 'This screen ran into a problem';

test('a held note keeps sounding when a screen throws', async ({ phone, page }) => {
  await phone.launch();
  await connectInstrument(phone, 'Stage Keys 49');
  await openSoundsSection(phone, 'Browse');
  await searchSounds(phone, 'pure sine');
  await phone.tapButton(/^Pure Sine/);
  await phone.openTab('Live');
  await page.evaluate(() => window.preview!.platform.bluetooth.keyboard.pressKey(69));

  await injectSetupListError(phone);

  await expect(phone.getText(RECOVERY_TITLE)).toBeVisible();
  // Longer than the sound's release and the analysed window.
  await page.waitForTimeout(1500);
  await expectOutputFrequency(page, 440);
});

test('Try again shows the screen once its fault is gone', async ({ phone }) => {
  await phone.launch();
  await phone.openTab('Live');
  const removeFault = await injectSetupListError(phone);
  await expect(phone.getText(RECOVERY_TITLE)).toBeVisible();
  await removeFault();

  await phone.tapButton('Try again');

  await expect(phone.getText('No setups yet')).toBeVisible();
});
