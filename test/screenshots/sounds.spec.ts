import { connectInstrument } from '../e2e/support/instruments';
import type { Phone } from '../e2e/support/Phone';
import {
  fillName,
  listPresets,
  openPianoPack,
  openSegment,
  openSoundsSection,
  pressSlider,
  searchSounds,
  waitForCatalog,
} from '../e2e/support/sounds';
import { captureScene } from './captureScene';
import { expect, test } from './fixtures';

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

test('browser during a refresh, with a sound for a newer app', async ({ phone, page }) => {
  await phone.launch();
  await waitForCatalog(phone);
  await openSoundsSection(phone, 'Browse');
  await page.evaluate(() => {
    const { catalog } = window.preview!.runtime;
    const sounds = new Map(catalog.store.getState().sounds);
    const id = 'future-sound';
    sounds.set(id, {
      ...sounds.get('grand-piano')!,
      id,
      name: 'Granular Piano',
      engineParams: { schemaVersion: 99 },
    });
    catalog.store.setState({ sounds, refreshStatus: 'refreshing' });
  });
  await searchSounds(phone, 'gran');
  await expect(phone.getText('Update app')).toBeVisible();
  await captureScene(page, 'sounds-browse-refreshing-update-app');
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
  await expect(page.getByRole('slider', { name: 'Attack' })).toBeVisible();
  await captureScene(page, 'sounds-editor-synth');

  await phone.tapButton('Hide keys');
  await pressSlider(phone, 'Resonance', 0.4);
  await captureScene(page, 'sounds-editor-filter', {
    scrollTarget: page.getByRole('slider', { name: 'Cutoff', exact: true }),
  });

  await openSegment(phone, 'Effects');
  await phone.tapButton('Add Compressor');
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

test('editor notices', async ({ phone, page }) => {
  await launchWithPresets(phone);
  await phone.tapButton('Edit');
  await page.evaluate(() =>
    window.preview!.runtime.soundSelection.store.setState({ status: 'failed' }),
  );
  await expect(phone.getText('This sound could not be loaded')).toBeVisible();
  await captureScene(page, 'sounds-editor-load-failed');
  await phone.tapButton('Try again');

  const { id, baseSoundId } = (await listPresets(phone)).find(({ name }) => name === 'Dark Pad')!;
  const inventoryState = await page.evaluateHandle(soundId => {
    const { inventory } = window.preview!.runtime;
    const state = inventory.getState();
    const pack = state.packs.get(state.sounds.get(soundId)!.packId)!;
    inventory.setState({ packs: new Map(state.packs).set(pack.id, { ...pack, free: false }) });
    return state;
  }, baseSoundId);
  await expect(phone.getText('This sound can’t play')).toBeVisible();
  await captureScene(page, 'sounds-editor-locked');
  await inventoryState.evaluate(state => window.preview!.runtime.inventory.setState(state));

  await page.evaluate(
    presetId => window.preview!.runtime.presetLibrary.renamePreset(presetId, 'Darker Pad'),
    id,
  );
  await phone.tapButton('Save');
  await expect(phone.getText('changed on another phone')).toBeVisible();
  await captureScene(page, 'sounds-editor-conflict');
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
