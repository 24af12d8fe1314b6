import { expect, test } from './support/fixtures';
import { tapInstrument, type InstrumentName } from './support/instruments';
import { expectOutputFrequency, expectSilence, expectSound } from './support/output';
import type { Phone } from './support/Phone';
import { getActiveTile, getTile } from './support/setups';
import { fillName, openSegment, pressSlider, searchSounds } from './support/sounds';

const INSTRUMENTS = [
  ['Stage Keys 49', 'keyboard'],
  ['Versine Violin', 'violin'],
] as const;

async function completeOnboarding(phone: Phone, instrumentName: InstrumentName) {
  await phone.launch({
    isFirstLaunch: true,
    configurePlatform: ({ permissions }) => {
      permissions.setStatus('bluetooth', 'requestable');
      permissions.setStatus('microphone', 'requestable');
    },
  });
  await phone.tapButton('Begin');
  await phone.tapButton('Continue');
  await expect(phone.getText('Only the tuner listens')).toBeVisible();
  await phone.tapButton('Continue');
  await phone.tapButton('Continue as guest');
  await tapInstrument(phone, instrumentName);
  await expect(phone.getText(/^Connected$/)).toBeVisible();
}

async function saveEditedPad(phone: Phone) {
  await phone.tapButton(/^Sound: /);
  await phone.page.getByRole('radio', { name: 'Pads' }).click();
  await phone.getButton(/ Pad$/).first().click();
  await phone.tapButton('Add to library');
  await fillName(phone, 'Verse Pad');
  await pressSlider(phone, 'Cutoff', 0.6);
  await phone.tapButton('Save');
  await expect(phone.getButton('Options for Verse Pad')).toBeVisible();
}

async function buildSetup(phone: Phone) {
  await phone.openTab('Live');
  await phone.tapButton('Create a setup');
  await fillName(phone, 'Friday');
  await phone.tapButton('Create');
  await phone.tapButton('Add slot');
  await phone.tapButton('Use in slot 1');
  await phone.tapButton('Add slot');
  await openSegment(phone, 'Browse');
  await searchSounds(phone, 'pure sine');
  await phone.tapButton(/^Pure Sine/);
  await phone.tapButton('Use in slot 2');
  await phone.tapButton('Live');
}

async function checkTunerAndMetronome(phone: Phone) {
  await phone.page.evaluate(() => (window.preview!.platform.microphone.toneHz = 440));
  await phone.openTab('Tools');
  await expect(phone.getText('In tune')).toBeVisible();
  await openSegment(phone, 'Metronome');
  await phone.tapButton('Start');
  await expectSound(phone.page);
  await phone.tapButton('Stop');
}

for (const [instrumentName, standInName] of INSTRUMENTS) {
  test(`from a fresh install to a gig with ${instrumentName}`, async ({ phone, page }) => {
    test.slow();
    const pressKey = () =>
      page.evaluate(name => window.preview!.platform.bluetooth[name].pressKey(69), standInName);

    await test.step('a key sounds as soon as the instrument is connected', async () => {
      await completeOnboarding(phone, instrumentName);
      await pressKey();
      await expectSound(page);
      await page.evaluate(
        name => window.preview!.platform.bluetooth[name].releaseKey(69),
        standInName,
      );
    });

    await test.step('rehearsal', async () => {
      await saveEditedPad(phone);
      await buildSetup(phone);
      await checkTunerAndMetronome(phone);
    });

    await test.step('gig, after a restart', async () => {
      await phone.launch();
      await phone.openTab('Live');
      await phone.tapButton('Play Friday');
      await expect(
        page.getByRole('status', { name: `Connected to ${instrumentName}` }),
      ).toBeVisible();
      await expect(getActiveTile(phone)).toHaveAccessibleName('1, Verse Pad');
      await getTile(phone, 2).click();
      await pressKey();
      await expectOutputFrequency(page, 440);
      await phone.tapButton('Silence');
      await expectSilence(page);
      await phone.tapButton('Exit');
      await phone.tapButton('Leave Live Mode');
      await expect(phone.getButton('Play last setup')).toBeVisible();
    });
  });
}
