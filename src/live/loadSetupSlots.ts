import type { StoreApi } from 'zustand/vanilla';
import type { SlotSound } from '../midiRouting/MidiRouter';
import type { Preset } from '../presets/preset';
import { resolveSound, type ResolvedSound, type SoundInventory } from '../presets/soundInventory';
import type { SoundLoader } from '../presets/SoundLoader';
import { getSlotPreset, type LiveSetup } from '../setups/liveSetup';
import type { DocumentCollection } from '../sync/DocumentCollection';
import { waitUntil } from '../utilities/waitUntil';

/** A filled slot as it was when Live Mode opened. Later changes to the library do not reach it. */
export interface LoadedSlot {
  readonly index: number;
  readonly name: string;
  readonly resolvedSound: ResolvedSound;
  /** Null when the sound is unavailable or its samples could not be read. */
  readonly slotSound: SlotSound | null;
}

export interface SlotLoaderDependencies {
  readonly inventory: StoreApi<SoundInventory>;
  readonly presetCollection: Pick<DocumentCollection<Preset>, 'store'>;
  readonly soundLoader: Pick<SoundLoader, 'loadPlayableSound'>;
}

/** Reads and decodes every filled slot, one at a time to limit peak memory. A failed slot blocks no other. */
export async function loadSetupSlots(
  { inventory, presetCollection, soundLoader }: SlotLoaderDependencies,
  setup: LiveSetup,
  onProgress: (fraction: number) => void,
): Promise<LoadedSlot[]> {
  await waitUntil(presetCollection.store, state => state.status !== 'loading');
  const presets = presetCollection.store.getState().documents;
  const loadedSlots: LoadedSlot[] = [];
  for (const [index, slot] of setup.slots.entries()) {
    const preset = getSlotPreset(slot, presets);
    if (preset) {
      const sound = await soundLoader.loadPlayableSound(preset).catch(() => null);
      loadedSlots.push({
        index,
        name: preset.name,
        resolvedSound: resolveSound(inventory.getState(), preset),
        slotSound: sound && { sound, volume: slot.volume, transpose: slot.transpose },
      });
      onProgress((index + 1) / setup.slots.length);
    }
  }
  return loadedSlots;
}
