import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Preset } from '../../presets/preset';
import { resolveSound } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getSlotPreset, type LiveSetup } from '../../setups/liveSetup';

/** Returns the preset of each slot, or undefined where the slot is empty. */
export function useSetupPresets(setup: LiveSetup | undefined): (Preset | undefined)[] {
  const { presetCollection } = useRuntime();
  return useStore(
    presetCollection.store,
    useShallow(({ documents }) => setup?.slots.map(slot => getSlotPreset(slot, documents)) ?? []),
  );
}

/** Returns true if at least one slot holds a sound that this phone can play. */
export function useIsSetupPlayable(setup: LiveSetup | undefined): boolean {
  const presets = useSetupPresets(setup);
  return useStore(useRuntime().inventory, inventory =>
    presets.some(preset => preset && resolveSound(inventory, preset).availability === 'available'),
  );
}

export const UNPLAYABLE_SETUP_MESSAGE = 'No sound in this setup can be played.';
