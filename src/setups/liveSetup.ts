import { z } from 'zod';
import { PARAMETERS } from '../synth/parameters';
import { nameSchema } from '../utilities/documentName';

export const MAX_SLOT_COUNT = 16;

const { volume, transpose } = PARAMETERS.slot;

const liveSlotSchema = z.object({
  /** Null is an empty slot, which keeps its number and is skipped in Live Mode. */
  presetId: z.string().nullable(),
  volume: z.number().min(volume.minimum).max(volume.maximum),
  transpose: z.int().min(transpose.minimum).max(transpose.maximum),
});

export const liveSetupSchema = z.object({
  id: z.string(),
  name: nameSchema,
  /** The index of a slot is its program number. */
  slots: z.array(liveSlotSchema).max(MAX_SLOT_COUNT),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export type LiveSlot = z.infer<typeof liveSlotSchema>;
export type LiveSetup = z.infer<typeof liveSetupSchema>;

/** The slot for which the user is choosing a sound. */
export interface SlotTarget {
  readonly setupId: string;
  readonly slotIndex: number;
  /** What the slot held when the user began to choose; null for a new or empty slot. */
  readonly replacedPresetId: string | null;
}

export const EMPTY_SLOT: LiveSlot = {
  presetId: null,
  volume: volume.defaultValue,
  transpose: transpose.defaultValue,
};

/** Returns undefined for an empty slot, and for one whose preset was deleted on another phone. */
export function getSlotPreset<Preset>(
  slot: LiveSlot,
  presets: ReadonlyMap<string, Preset>,
): Preset | undefined {
  return slot.presetId === null ? undefined : presets.get(slot.presetId);
}

/** Returns a copy of `items` in which the item at `fromIndex` is at `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

/** Newest first. An edit does not move a setup, so the list stays familiar. */
export function sortSetups(setups: ReadonlyMap<string, LiveSetup>): LiveSetup[] {
  return [...setups.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
