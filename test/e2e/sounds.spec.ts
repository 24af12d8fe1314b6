import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import {
  expectKeyToSound,
  fillName,
  listPresets,
  openPianoPack,
  openSegment,
  openSoundsSection,
  pressSlider,
  searchSounds,
  waitForCatalog,
} from './support/sounds';

/** The position of 500 Hz on the logarithmic slider from 20 Hz to 20 kHz. */
const POSITION_OF_500_HZ = Math.log(500 / 20) / Math.log(1000);

async function openEditorForSine(phone: Phone) {
  await phone.launch();
  await openSoundsSection(phone, 'Browse');
  await searchSounds(phone, 'SINE');
  await phone.tapButton('Pure Sine');
  await phone.tapButton('Add to library');
}

test('a fresh install has an empty library', async ({ phone }) => {
  await phone.launch();

  await openSoundsSection(phone, 'My Library');

  await expect(phone.getText('No sounds yet — browse to add one')).toBeVisible();
});

test('acceptance 4: Save as new adds "Dark Pad" and leaves the original unchanged', async ({
  phone,
  page,
}) => {
  await openEditorForSine(phone);
  await phone.tapButton('Save');
  await expect(phone.getButton('Options for Pure Sine')).toBeVisible();
  const [original] = await listPresets(phone);
  await phone.tapButton('Edit');

  await pressSlider(phone, 'Cutoff', POSITION_OF_500_HZ);
  await expect(page.getByRole('slider', { name: 'Cutoff' })).toHaveAttribute(
    'aria-valuetext',
    '500 Hz',
  );
  await openSegment(phone, 'Effects');
  await phone.tapButton('Add Reverb');
  await phone.tapButton('Save as new');
  await fillName(phone, 'Dark Pad');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await expect(phone.getButton('Dark Pad')).toBeVisible();
  await phone.launch();
  await openSoundsSection(phone, 'My Library');
  await expect(phone.getButton('Dark Pad')).toBeVisible();
  const presets = await listPresets(phone);
  expect(presets).toHaveLength(2);
  expect(presets).toContainEqual(original);
  expect(presets.find(preset => preset.name === 'Dark Pad')).toMatchObject({
    filter: { cutoffHz: 500 },
    effects: [{ type: 'reverb' }],
  });
});

test('acceptance 5: a 41-character name disables Save with a length message', async ({ phone }) => {
  await openEditorForSine(phone);

  await fillName(phone, 'a'.repeat(41));

  await expect(phone.getButton('Save')).toBeDisabled();
  await expect(phone.getText('That name is too long. Use 40 characters or fewer.')).toBeVisible();
});

test('the first launch plays from the on-screen keyboard with the network off', async ({
  phone,
}) => {
  await phone.launch({ configurePlatform: platform => platform.network.setOnline(false) });

  await openSoundsSection(phone, 'Browse');

  await expect(phone.getText("You're offline")).toBeVisible();
  await expectKeyToSound(phone);
});

test('a downloaded pack plays after a restart with the network off', async ({ phone }) => {
  await phone.launch();
  await openPianoPack(phone);
  await phone.tapButton('Download Stage Essentials');
  await expect(phone.getText(/^Downloaded$/)).toBeVisible();

  await phone.launch({ configurePlatform: platform => platform.network.setOnline(false) });
  await openSoundsSection(phone, 'Browse');
  await searchSounds(phone, 'grand piano');
  await phone.tapButton('Grand Piano');

  await expect(phone.getText(/^Stage Essentials$/)).toBeVisible();
  await expectKeyToSound(phone);
});

test('a corrupt download is discarded, and a retry installs the pack', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: ({ fileSystem }) => {
      fileSystem.isCorruptingDownloads = true;
    },
  });
  await openPianoPack(phone);
  await phone.tapButton('Download Stage Essentials');
  await expect(phone.getText(/the file was damaged/)).toBeVisible();
  expect(await page.evaluate(() => window.preview!.platform.fileSystem.listFileNames())).toEqual(
    [],
  );

  await page.evaluate(() => (window.preview!.platform.fileSystem.isCorruptingDownloads = false));
  await phone.tapButton('Retry Stage Essentials');

  await expect(phone.getText(/^Downloaded$/)).toBeVisible();
});

test('a locked sampled sound plays from its public sample until the preview ends', async ({
  phone,
}) => {
  await phone.launch();
  await waitForCatalog(phone);
  await openSoundsSection(phone, 'Browse');
  await searchSounds(phone, 'chamber harp');

  await phone
    .getButton(/Harp, locked$/)
    .first()
    .click();

  await expect(phone.getText(/^Preview · \d+ s$/)).toBeVisible();
  await expectKeyToSound(phone);
  await expect(phone.getText('Preview ended')).toBeVisible();
});
