import { useStore } from 'zustand';
import type { SoundOrPreset } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Returns the sound or preset that the instrument plays outside Live Mode. */
export function usePlayingSound(): SoundOrPreset | null {
  return useStore(useRuntime().soundSelection.store, state => state.playing);
}
