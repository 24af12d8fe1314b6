import { expect, test } from '../e2e/support/fixtures';
import { connectInstrument } from '../e2e/support/instruments';
import type { Phone } from '../e2e/support/Phone';
import {
  fillName,
  openPianoPack,
  openSegment,
  openSoundsSection,
  pressSlider,
  searchSounds,
  waitForCatalog,
} from '../e2e/support/sounds';
import { captureScene } from './captureScene';

const LONG_NAME = 'Second chorus, with the long swelling pad';

/** Stores presets on bundled, undownloaded and locked sounds, as sync could deliver them. */
function seedPresets({ page }: Phone) {
  return page.evaluate(async longName => {
    const { inventory, presetCollection } = window.preview!.runtime;
    const { sounds, packs } = inventory.getState();
    const allSounds = [...sounds.values()];
    const findBundledSound = (category: string) =>
      allSounds.find(sound => sound.category === category)!;
    const baseSoundsByName = {
      'Dark Pad': findBundledSound('pads'),
      'Encore Keys': findBundledSound('keys'),
      'Intro Piano': sounds.get('grand-piano')!,
      'Last Waltz': allSounds.find(sound => !packs.get(sound.packId)!.free)!,
      [longName]: findBundledSound('strings'),
    };
    for (const [name, sound] of Object.entries(baseSoundsByName)) {
      const preset = {
        ...(sound.engineParams as object),
        id: crypto.randomUUID(),
        name,
        baseSoundId: sound.id,
      };
      await presetCollection.save(preset as never);
    }
  }, LONG_NAME.slice(0, 40));
}

async function launchWithPresets(phone: Phone) {
  await phone.launch();
  await waitForCatalog(phone);
  await seedPresets(phone);
  await openSoundsSection(phone, 'My Library');
  await phone.tapButton('Dark Pad');
}

// Each test captures several scenes, four times each.
test.slow();

test('browser', async ({ phone, page }) => {
  await phone.launch();
  await waitForCatalog(phone);
  await openSoundsSection(phone, 'Browse');
  await captureScene(page, 'sounds-browse');

  await page.getByRole('switch', { name: 'Favourites only' }).click();
  await captureScene(page, 'sounds-browse-no-favourites');
  await phone.tapButton('Show all sounds');

  await searchSounds(phone, 'xylophone cello');
  await captureScene(page, 'sounds-browse-no-results');

  await searchSounds(phone, 'piano');
  await phone.tapButton('Grand Piano, not downloaded');
  await phone.tapButton('Add to favourites');
  await captureScene(page, 'sounds-browse-undownloaded');

  await phone
    .getButton(/, locked$/)
    .first()
    .click();
  await captureScene(page, 'sounds-browse-locked');
  await expect(phone.getText('Preview ended')).toBeVisible();
  await captureScene(page, 'sounds-browse-preview-ended');

  await connectInstrument(phone, 'Stage Keys 49');
  await phone.openTab('Sounds');
  await phone.setOnline(false);
  await waitForCatalog(phone);
  await phone
    .getButton(/, locked$/)
    .nth(1)
    .click();
  await captureScene(page, 'sounds-browse-offline-connected');
});

test('library without presets', async ({ phone, page }) => {
  await phone.launch();
  await openSoundsSection(phone, 'My Library');
  await captureScene(page, 'sounds-library-empty');

  for (const status of ['loading', 'failed'] as const) {
    await page.evaluate(
      value => window.preview!.runtime.presetCollection.store.setState({ status: value }),
      status,
    );
    await captureScene(page, `sounds-library-${status}`);
  }
});

test('library with presets', async ({ phone, page }) => {
  await launchWithPresets(phone);
  await captureScene(page, 'sounds-library');

  await phone.tapButton('Options for Dark Pad');
  await captureScene(page, 'sounds-library-menu');
  await phone.tapButton('Rename');
  await captureScene(page, 'sounds-library-rename');
  await phone.tapButton('Cancel');

  await phone.tapButton('Options for Dark Pad');
  await phone.tapButton('Delete');
  await captureScene(page, 'sounds-library-delete');
  await phone.tapButton('Cancel');

  await page.evaluate(() => window.preview!.runtime.setupLibrary.createSetup('Friday'));
  await phone.openTab('Live');
  await phone
    .getButton(/^Friday/)
    .first()
    .click();
  await phone.getButton(/^Add/).first().click();
  await captureScene(page, 'sounds-picker');
});

test('editor', async ({ phone, page }) => {
  await launchWithPresets(phone);
  await phone.tapButton('Edit');
  await captureScene(page, 'sounds-editor-synth');

  await phone.tapButton('Hide keys');
  await pressSlider(phone, 'Resonance', 0.4);
  await captureScene(page, 'sounds-editor-filter');

  await openSegment(phone, 'Effects');
  await phone.tapButton('Add Compressor');
  await phone.getButton('Remove Compressor').last().scrollIntoViewIfNeeded();
  await captureScene(page, 'sounds-editor-effects');

  await openSegment(phone, 'Groove');
  await page.getByRole('radio', { name: 'Up', exact: true }).click();
  await captureScene(page, 'sounds-editor-groove');

  await openSegment(phone, 'Synth');
  await fillName(phone, LONG_NAME);
  await captureScene(page, 'sounds-editor-long-name');

  await phone.tapButton('Back');
  await captureScene(page, 'sounds-editor-discard');
});

test('pack page', async ({ phone, page }) => {
  await phone.launch({
    configurePlatform: ({ fileSystem }) => {
      fileSystem.freeBytes = 0;
    },
  });
  await openPianoPack(phone);
  await captureScene(page, 'sounds-pack');

  await phone.tapButton('Download Stage Essentials');
  await captureScene(page, 'sounds-pack-disk-full');

  await page.evaluate(() => {
    const { fileSystem } = window.preview!.platform;
    Object.assign(fileSystem, { freeBytes: Number.MAX_SAFE_INTEGER, isThrottlingDownloads: true });
  });
  await phone.tapButton('Retry Stage Essentials');
  await captureScene(page, 'sounds-pack-downloading');

  await expect(phone.getText(/^Downloaded$/)).toBeVisible();
  await captureScene(page, 'sounds-pack-downloaded');
  await phone.tapButton('Remove Stage Essentials');
  await captureScene(page, 'sounds-pack-remove');
  await phone.tapButton('Cancel');

  await phone.tapButton('Back');
  await openSegment(phone, 'Store');
  await captureScene(page, 'sounds-pack-list');
  await phone.tapButton(/^Chamber\./);
  await captureScene(page, 'sounds-pack-locked');
});
