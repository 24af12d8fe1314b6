import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export async function openSoundsSection(phone: Phone, name: 'Browse' | 'My Library' | 'Store') {
  await phone.openTab('Sounds');
  await openSegment(phone, name);
}

export function openSegment({ page }: Phone, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function searchSounds({ page }: Phone, query: string) {
  return page.getByRole('searchbox', { name: 'Search sounds' }).fill(query);
}

export function fillName({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name: 'Name' }).last().fill(name);
}

export function waitForCatalog({ page }: Phone) {
  return page.evaluate(() => window.preview!.runtime.catalog.refresh());
}

export function listPresets({ page }: Phone) {
  return page.evaluate(() => [
    ...window.preview!.runtime.presetCollection.store.getState().documents.values(),
  ]);
}

/** Presses the slider's track at `position`, from 0 to 1. */
export async function pressSlider({ page }: Phone, label: string, position: number) {
  const slider = page.getByRole('slider', { name: label, exact: true });
  await slider.evaluate(element => element.scrollIntoView({ block: 'center' }));
  const box = (await slider.boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * position, y, { steps: 4 });
  await page.mouse.up();
}

/** Opens the free sampled pack from its grand piano in the browser. */
export async function openPianoPack(phone: Phone) {
  await waitForCatalog(phone);
  await openSoundsSection(phone, 'Browse');
  await searchSounds(phone, 'grand piano');
  await phone.tapButton('Grand Piano, not downloaded');
  await phone.tapButton('Get pack');
  await expect(phone.getButton('Download Stage Essentials')).toBeVisible();
}

/** Holds middle C on the on-screen keyboard until the output is audible. */
export async function expectKeyToSound(phone: Phone) {
  const { page } = phone;
  // A key that goes down during start-up, before there is a sound to play, stays silent.
  await page.waitForFunction(() => {
    const { audioEngine, soundSelection } = window.preview!.runtime;
    return audioEngine.isRunning() && soundSelection.store.getState().playing !== null;
  });
  const box = (await phone.getButton('C 4').boundingBox())!;
  await page.mouse.move(box.x + box.width / 2, box.y + box.height - 8);
  await page.mouse.down();
  await page.waitForFunction(() => window.preview!.runtime.audioEngine.readOutputLevel() > 0.005);
  await page.mouse.up();
}
