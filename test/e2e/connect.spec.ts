import { expect, test } from './support/fixtures';
import { connectInstrument } from './support/instruments';
import { expectOutputFrequency, expectSilence } from './support/output';
import type { Phone } from './support/Phone';

async function launchWithSine(phone: Phone) {
  await phone.launch();
  await phone.openTab('Sounds');
  await phone.page.getByRole('searchbox').fill('Pure Sine');
  await phone.page
    .getByRole('button', { name: /^Pure Sine/ })
    .first()
    .click();
}

test('acceptance 2: a key of the connected keyboard sounds the selected sound', async ({
  phone,
  page,
}) => {
  await launchWithSine(phone);
  await connectInstrument(phone, 'Stage Keys 49');
  await expect(phone.getButton('Sound: Pure Sine')).toBeVisible();

  await page.evaluate(() => window.preview!.platform.bluetooth.keyboard.pressKey(69));

  await expectOutputFrequency(page, 440);
  await expect(page.getByRole('img', { name: 'A 4', exact: true })).toBeVisible();
});

test('acceptance 3: a full bend raises the pitch and the readout two semitones', async ({
  phone,
  page,
}) => {
  await launchWithSine(phone);
  await connectInstrument(phone, 'Versine Violin');
  await phone.tapButton(/^Instrument/);
  await expect(phone.getText('2 semitones')).toBeVisible();
  await page.evaluate(() => window.preview!.platform.bluetooth.violin.pressKey(69));
  await expectOutputFrequency(page, 440);

  await page.evaluate(() => window.preview!.platform.bluetooth.violin.sendPitchBend(16383));

  await expectOutputFrequency(page, 493.88);
  await expect(page.getByRole('img', { name: 'Pitch: B 4, 0 cents' })).toBeVisible();
});

test('a changed bend range applies after a restart', async ({ phone, page }) => {
  await launchWithSine(phone);
  await connectInstrument(phone, 'Versine Violin');
  await phone.tapButton(/^Instrument/);
  await phone.tapButton('Increase bend range');
  await page.evaluate(() => window.preview!.runtime.savedDevices.saveChanges());

  await phone.launch();
  await expect(phone.getText(/^Connected$/)).toBeVisible();
  await page.evaluate(() => {
    window.preview!.platform.bluetooth.violin.sendPitchBend(16383);
    window.preview!.platform.bluetooth.violin.pressKey(69);
  });

  await expectOutputFrequency(page, 523.25);
});

test('a dropped link leaves no pedalled note sounding', async ({ phone, page }) => {
  await launchWithSine(phone);
  await connectInstrument(phone, 'Stage Keys 49');
  await page.evaluate(() => {
    window.preview!.platform.bluetooth.keyboard.sendControlChange(64, 127);
    window.preview!.platform.bluetooth.keyboard.pressKey(69);
  });
  await expectOutputFrequency(page, 440);

  await page.evaluate(() => window.preview!.platform.bluetooth.setInstrumentsInRange(false));

  await expect(phone.getText(/^Reconnecting · \d+ s$/)).toBeVisible();
  await expectSilence(page);
});
