import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Preset } from '../../presets/preset';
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
