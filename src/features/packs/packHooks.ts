import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { CatalogSound, SoundPack } from '../../catalog/catalogTypes';
import { listSounds } from '../../catalog/listSounds';
import { getDownloadStatus, type DownloadStatus } from '../../packs/downloadStatus';
import { isPackOwned } from '../../presets/soundInventory';
import { useRuntime } from '../../runtime/RuntimeContext';

export function useIsPackOwned(pack: SoundPack): boolean {
  return useStore(useRuntime().inventory, inventory => isPackOwned(inventory, pack));
}

export function useDownloadStatus(pack: SoundPack): DownloadStatus {
  const { inventory, packDownloads } = useRuntime();
  const job = useStore(packDownloads.store, state => state.jobs.get(pack.id));
  const installedPack = useStore(inventory, state => state.installedPacks.get(pack.id));
  return getDownloadStatus(pack, job, installedPack);
}

export function usePackSounds(packId: string): CatalogSound[] {
  const { sounds, packs } = useStore(useRuntime().inventory);
  return useMemo(
    () => listSounds({ sounds, packs }).filter(sound => sound.packId === packId),
    [sounds, packs, packId],
  );
}

/** Returns the packs that can be bought or downloaded, free ones first. A withdrawn pack stays listed for its owners. */
export function useListedPacks(): SoundPack[] {
  const { packs, entitledPackIds, installedPacks } = useStore(useRuntime().inventory);
  return [...packs.values()]
    .filter(pack => !pack.free || pack.sha256 !== null)
    .filter(pack => !pack.withdrawn || entitledPackIds.has(pack.id) || installedPacks.has(pack.id))
    .sort((first, second) => Number(second.free) - Number(first.free));
}
