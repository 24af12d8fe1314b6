import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export interface SlotSeed {
  name: string;
  /** The default is the next bundled sound. */
  soundId?: string;
  volume?: number;
  transpose?: number;
  releaseSeconds?: number;
}

/** Stores a setup, with a new preset for each slot. Null is an empty slot. */
export function seedSetup(phone: Phone, setupName: string, slotSeeds: (SlotSeed | null)[]) {
  return phone.page.evaluate(
    async ({ name, seeds }) => {
      const { catalog, presetCollection, setupLibrary } = window.preview!.runtime;
      const sounds = [...catalog.store.getState().sounds.values()].filter(
        sound => sound.packId === 'core',
      );
      const slots = [];
      for (const [index, seed] of seeds.entries()) {
        const sound =
          sounds.find(({ id }) => id === seed?.soundId) ?? sounds[(index * 37) % sounds.length];
        const settings = sound.engineParams as { envelope?: object };
        const preset =
          seed &&
          (await presetCollection.save({
            ...settings,
            ...(seed.releaseSeconds && {
              envelope: { ...settings.envelope, releaseSeconds: seed.releaseSeconds },
            }),
            id: crypto.randomUUID(),
            name: seed.name,
            baseSoundId: seed.soundId ?? sound.id,
          } as never));
        slots.push({
          presetId: preset?.id ?? null,
          volume: seed?.volume ?? 1,
          transpose: seed?.transpose ?? 0,
        });
      }
      await setupLibrary.createSetup(name, slots);
    },
    { name: setupName, seeds: slotSeeds },
  );
}

export async function openSetupEditor(phone: Phone, setupName: string) {
  await phone.openTab('Live');
  await phone.tapButton(new RegExp(`^${setupName}`));
}

export async function openLiveMode(phone: Phone, setupName: string) {
  await openSetupEditor(phone, setupName);
  await phone.tapButton('Play live');
  await expect(getActiveTile(phone)).toBeVisible();
}

export function getTile(phone: Phone, slotNumber: number) {
  return phone.page.getByRole('radio', { name: new RegExp(`^${slotNumber}, `) });
}

export function getActiveTile(phone: Phone) {
  return phone.page
    .getByRole('radiogroup', { name: 'Slots' })
    .getByRole('radio', { checked: true });
}
