import type { CatalogSound, SoundPack } from '../catalog/catalogTypes';
import { getEngineParams } from '../catalog/getEngineParams';
import type { InstalledPack } from '../packs/PackStorage';
import { getSampleSetId, type EngineParams } from '../synth/engineParams';
import { pickSoundSettings, type Preset } from './preset';

/** A snapshot of everything that decides whether a sound can be played on this phone. */
export interface SoundInventory {
  readonly sounds: ReadonlyMap<string, CatalogSound>;
  readonly packs: ReadonlyMap<string, SoundPack>;
  readonly entitledPackIds: ReadonlySet<string>;
  readonly installedPacks: ReadonlyMap<string, InstalledPack>;
}

export type SoundOrPreset = CatalogSound | Preset;

/** A sound with the parameters to draw it, and whether it can be played. */
export type ResolvedSound =
  | {
      readonly availability: 'available' | 'notOwned' | 'notDownloaded';
      readonly baseSound: CatalogSound;
      readonly pack: SoundPack;
      /** Includes a preset's settings. The object is stable while the sound is unchanged. */
      readonly engineParams: EngineParams;
    }
  | {
      /** `unsupported` needs a newer app; `missing` is not in this phone's catalogue yet. */
      readonly availability: 'unsupported' | 'missing';
      readonly baseSound: null;
      readonly pack: null;
      readonly engineParams: null;
    };

export type Availability = ResolvedSound['availability'];

const UNRESOLVED_FIELDS = { baseSound: null, pack: null, engineParams: null };
const mergedParamsByPreset = new WeakMap<Preset, { base: EngineParams; merged: EngineParams }>();

export function isPreset(item: SoundOrPreset): item is Preset {
  return 'baseSoundId' in item;
}

export function isPackOwned(inventory: SoundInventory, pack: SoundPack): boolean {
  return pack.free || inventory.entitledPackIds.has(pack.id);
}

export function getBaseSound(
  sounds: SoundInventory['sounds'],
  item: SoundOrPreset,
): CatalogSound | undefined {
  return isPreset(item) ? sounds.get(item.baseSoundId) : item;
}

function mergePresetSettings(base: EngineParams, preset: Preset): EngineParams {
  let entry = mergedParamsByPreset.get(preset);
  if (entry?.base !== base) {
    entry = { base, merged: { ...base, ...pickSoundSettings(preset) } };
    mergedParamsByPreset.set(preset, entry);
  }
  return entry.merged;
}

export function resolveSound(inventory: SoundInventory, item: SoundOrPreset): ResolvedSound {
  const baseSound = getBaseSound(inventory.sounds, item);
  const pack = baseSound && inventory.packs.get(baseSound.packId);
  if (!baseSound || !pack) {
    return { availability: 'missing', ...UNRESOLVED_FIELDS };
  }
  const baseParams = getEngineParams(baseSound);
  if (!baseParams) {
    return { availability: 'unsupported', ...UNRESOLVED_FIELDS };
  }
  const engineParams = isPreset(item) ? mergePresetSettings(baseParams, item) : baseParams;
  if (!isPackOwned(inventory, pack)) {
    return { availability: 'notOwned', baseSound, pack, engineParams };
  }
  const sampleSetId = getSampleSetId(engineParams);
  const installedSampleSets = inventory.installedPacks.get(pack.id)?.index.sampleSets ?? {};
  const hasSamples = sampleSetId === null || sampleSetId in installedSampleSets;
  return {
    availability: hasSamples ? 'available' : 'notDownloaded',
    baseSound,
    pack,
    engineParams,
  };
}

/** Returns the reason to show beside a disabled sound, or null when it is available. */
export function getUnavailableReason(resolved: ResolvedSound): string | null {
  switch (resolved.availability) {
    case 'available':
      return null;
    case 'notOwned':
      return `You don’t own the ${resolved.pack.name} pack.`;
    case 'notDownloaded':
      return `Download the ${resolved.pack.name} pack to play it.`;
    case 'unsupported':
      return 'Update Versine to play it.';
    case 'missing':
      return 'Go online to get its sound.';
  }
}
