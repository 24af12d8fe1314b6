import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { resolveSound, type ResolvedSound, type SoundOrPreset } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useResolvedSound(item: SoundOrPreset): ResolvedSound {
  return useStore(
    useRuntime().inventory,
    useShallow(inventory => resolveSound(inventory, item)),
  );
}
