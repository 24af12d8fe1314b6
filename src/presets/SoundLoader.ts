import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import type { CatalogSound } from '../catalog/catalogTypes';
import { decodeSampleSet, type AudioDecoder } from '../packs/packFile';
import type { PackStorage } from '../packs/PackStorage';
import { SampleCache } from '../packs/SampleCache';
import { getSampleSetId } from '../synth/engineParams';
import type { PlayableSound, SampleZone } from '../synth/playableSound';
import { resolveSound, type SoundInventory, type SoundOrPreset } from './soundInventory';

/** About five sample sets of the largest size. */
const MAX_SAMPLE_CACHE_BYTES = 48 * 1024 * 1024;
const FULL_KEY_RANGE = { lowNote: 0, highNote: 127, lowVelocity: 0, highVelocity: 127 };

export interface SoundLoaderDependencies {
  readonly api: ApiClient;
  readonly decoder: AudioDecoder;
  readonly inventory: StoreApi<SoundInventory>;
  readonly packStorage: PackStorage;
}

/** Reads and decodes what a sound needs, ahead of its first note. */
export class SoundLoader {
  private readonly cache = new SampleCache(MAX_SAMPLE_CACHE_BYTES);

  constructor(private readonly dependencies: SoundLoaderDependencies) {}

  /** Rejects unless the sound is available. It uses no network. */
  async loadPlayableSound(item: SoundOrPreset): Promise<PlayableSound> {
    const { inventory, packStorage, decoder } = this.dependencies;
    const { availability, engineParams, pack } = resolveSound(inventory.getState(), item);
    if (availability !== 'available') {
      throw new Error(`The availability of ${item.id} must be "available", got "${availability}"`);
    }
    const sampleSetId = getSampleSetId(engineParams);
    const installedPack = packStorage.getInstalledPack(pack.id);
    if (sampleSetId === null || !installedPack) {
      return { engineParams, sampleZones: [] };
    }
    const { fileName, index } = installedPack;
    const sampleZones = await this.cache.loadZones(`${fileName}/${sampleSetId}`, () =>
      decodeSampleSet(packStorage.createReader(fileName), index, sampleSetId, decoder),
    );
    return { engineParams, sampleZones };
  }

  /** Loads a locked or undownloaded sound. A sampled one plays from its single public sample. */
  async loadPreviewSound(sound: CatalogSound): Promise<PlayableSound> {
    const { availability, engineParams } = resolveSound(
      this.dependencies.inventory.getState(),
      sound,
    );
    if (!engineParams) {
      throw new Error(`${sound.id} cannot be previewed: its availability is "${availability}"`);
    }
    if (getSampleSetId(engineParams) === null) {
      return { engineParams, sampleZones: [] };
    }
    const sampleZones = await this.cache.loadZones(`preview/${sound.id}/${sound.version}`, () =>
      this.fetchPreviewZones(sound),
    );
    return { engineParams, sampleZones };
  }

  private async fetchPreviewZones(sound: CatalogSound): Promise<SampleZone[]> {
    const { sampleUrl: url, sampleRootNote: rootNote } = sound;
    if (url === null || rootNote === null) {
      throw new Error(`The sampled sound ${sound.id} has no sampleUrl or sampleRootNote`);
    }
    const { api, decoder } = this.dependencies;
    const bytes = await api.sendRequest<ArrayBuffer>({
      url,
      responseType: 'arraybuffer',
      token: null,
    });
    const buffer = await decoder.decodeAudioData(bytes);
    return [{ ...FULL_KEY_RANGE, rootNote, loop: null, buffer }];
  }
}
