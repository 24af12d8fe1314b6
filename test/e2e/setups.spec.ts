import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { openSetupEditor, seedSetup } from './support/setups';
import {
  fillName,
  openSegment,
  openSoundsSection,
  pressSlider,
  searchSounds,
  waitForCatalog,
} from './support/sounds';

async function openThreeSlotSetup(phone: Phone) {
  await phone.launch();
  await seedSetup(phone, 'Friday', [{ name: 'Piano' }, { name: 'Organ' }, { name: 'Strings' }]);
  await openSetupEditor(phone, 'Friday');
}

function getSlotRow(phone: Phone, slotNumber: number, name: string) {
  return phone.getButton(new RegExp(`^Slot ${slotNumber}: ${name},`));
}

async function dragSlot(page: Page, fromNumber: number, toNumber: number) {
  // The list ignores a drag until it has measured its rows and positioned them absolutely.
  await expect(
    page.locator('[style*="position: absolute"]').getByTestId(`Drag slot ${fromNumber}`),
  ).toBeVisible();
  await page.getByTestId(`Drag slot ${fromNumber}`).hover();
  const target = (await page.getByTestId(`Drag slot ${toNumber}`).boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test('acceptance 1: a fresh install has no setups and no presets', async ({ phone }) => {
  await phone.launch();

  await phone.openTab('Live');
  await expect(phone.getText('No setups yet')).toBeVisible();
  await openSoundsSection(phone, 'My Library');
  await expect(phone.getText('No sounds yet — browse to add one')).toBeVisible();
});

test('acceptance 6: slot 3, dragged to the top, is still there after a restart', async ({
  phone,
  page,
}) => {
  await openThreeSlotSetup(phone);

  await dragSlot(page, 3, 1);
  await expect(getSlotRow(phone, 1, 'Strings')).toBeVisible();
  await phone.tapButton('Live');
  await expect(phone.getText('Strings, Piano, Organ')).toBeVisible();
  await phone.launch();
  await openSetupEditor(phone, 'Friday');

  for (const [index, name] of ['Strings', 'Piano', 'Organ'].entries()) {
    await expect(getSlotRow(phone, index + 1, name)).toBeVisible();
  }
});

test('a slot keeps its transpose when it moves', async ({ phone, page }) => {
  await openThreeSlotSetup(phone);
  await getSlotRow(phone, 2, 'Organ').click();
  await pressSlider(phone, 'Transpose', 0.25);

  await dragSlot(page, 2, 1);

  await expect(phone.getButton('Slot 1: Organ, Vol 100 · −12')).toBeVisible();
});

test('removing a slot renumbers the later ones', async ({ phone }) => {
  await openThreeSlotSetup(phone);
  await getSlotRow(phone, 1, 'Piano').click();

  await phone.tapButton('Remove');

  await expect(getSlotRow(phone, 2, 'Strings')).toBeVisible();
});

test('with an empty library, choosing a sound leads to the browser and back', async ({ phone }) => {
  await phone.launch();
  await phone.openTab('Live');
  await phone.tapButton('Create a setup');
  await fillName(phone, 'Friday');
  await phone.tapButton('Create');

  await phone.tapButton('Add slot');
  await searchSounds(phone, 'pure sine');
  await phone.tapButton(/^Pure Sine/);
  await phone.tapButton('Use in slot 1');

  await expect(getSlotRow(phone, 1, 'Pure Sine')).toBeVisible();
});

test('a sound from a pack that is downloaded on the way fills the slot', async ({ phone }) => {
  await openThreeSlotSetup(phone);
  await waitForCatalog(phone);
  await phone.tapButton('Add slot');
  await openSegment(phone, 'Browse');
  await searchSounds(phone, 'grand piano');
  await phone.tapButton('Grand Piano, not downloaded');
  await phone.tapButton('Get pack');
  await phone.tapButton('Download Stage Essentials');

  await phone.tapButton('Use in slot 4');

  await expect(getSlotRow(phone, 4, 'Grand Piano')).toBeVisible();
});

test('Save as new, in the editor of a slot, puts the copy in that slot', async ({ phone }) => {
  await openThreeSlotSetup(phone);
  await getSlotRow(phone, 2, 'Organ').click();
  await phone.tapButton('Edit sound');

  await phone.tapButton('Save as new');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  await expect(getSlotRow(phone, 2, 'Organ copy')).toBeVisible();
});

test('deleting a preset names its setup, and empties the slot', async ({ phone }) => {
  await openThreeSlotSetup(phone);
  await phone.tapButton('Live');
  await openSoundsSection(phone, 'My Library');
  await phone.tapButton('Options for Organ');
  await phone.tapButton('Delete');
  await expect(phone.page.getByRole('dialog')).toContainText('Friday');

  await phone.tapButton('Delete');

  await openSetupEditor(phone, 'Friday');
  await expect(getSlotRow(phone, 2, 'Choose a sound')).toBeVisible();
});
