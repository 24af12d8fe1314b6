import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { isOfflineError } from '../api/ApiError';
import type { Database } from '../database/Database';
import { createCoalescedTask } from '../utilities/coalescedTask';
import type { PerformanceGate } from '../utilities/performanceGate';
import { yieldToEventLoop } from '../utilities/yieldToEventLoop';
import {
  readMirrorRecords,
  readMirrorVersion,
  writeMirrorRecords,
  writeMirrorVersion,
  type MirrorTableName,
} from './catalogMirror';
import {
  catalogChangesSchema,
  catalogSoundSchema,
  soundPackSchema,
  type CatalogChanges,
  type CatalogSound,
  type SoundPack,
} from './catalogTypes';

const WRITE_BATCH_SIZE = 25;

export type RefreshStatus = 'idle' | 'refreshing' | 'offline' | 'failed';

export interface CatalogState {
  /** By id, including withdrawn ones: the bundled sounds in their curated order, then the others as received. */
  readonly sounds: ReadonlyMap<string, CatalogSound>;
  readonly packs: ReadonlyMap<string, SoundPack>;
  readonly refreshStatus: RefreshStatus;
}

export interface CatalogDependencies {
  readonly database: Database;
  readonly api: ApiClient;
  readonly performanceGate: PerformanceGate;
  readonly bundledCatalog: Pick<CatalogChanges, 'packs' | 'sounds'>;
}

/** Skips a record that this app version cannot read. */
function addPacks(packs: Map<string, SoundPack>, records: readonly unknown[]): void {
  for (const record of records) {
    const pack = soundPackSchema.safeParse(record).data;
    if (pack) {
      packs.set(pack.id, pack);
    }
  }
}

/** Skips a record that this app version cannot read. */
function addSounds(
  sounds: Map<string, CatalogSound>,
  records: readonly unknown[],
  isBundled = false,
): void {
  for (const record of records) {
    const sound = catalogSoundSchema.safeParse(record).data;
    if (sound) {
      const bundledEngineParams = isBundled
        ? sound.engineParams
        : sounds.get(sound.id)?.bundledEngineParams;
      sounds.set(sound.id, { ...sound, bundledEngineParams });
    }
  }
}

/** The bundled catalogue, overlaid with the local mirror of the server's. */
export class Catalog {
  readonly store = createStore<CatalogState>(() => ({
    sounds: new Map(),
    packs: new Map(),
    refreshStatus: 'idle',
  }));

  /** Fetches what changed. It never rejects: the outcome is in `refreshStatus`. */
  readonly refresh = createCoalescedTask(() => this.runRefresh());

  constructor(private readonly dependencies: CatalogDependencies) {}

  async load(): Promise<void> {
    const { database, bundledCatalog } = this.dependencies;
    const packs = new Map<string, SoundPack>();
    const sounds = new Map<string, CatalogSound>();
    addPacks(packs, bundledCatalog.packs);
    addSounds(sounds, bundledCatalog.sounds, true);
    addPacks(packs, await readMirrorRecords(database, 'sound_packs'));
    addSounds(sounds, await readMirrorRecords(database, 'catalog_sounds'));
    this.store.setState({ packs, sounds });
  }

  private async runRefresh(): Promise<void> {
    const { database, performanceGate } = this.dependencies;
    await performanceGate.waitUntilIdle();
    this.store.setState({ refreshStatus: 'refreshing' });
    try {
      await this.applyChanges(await this.fetchChanges(await readMirrorVersion(database)));
      this.store.setState({ refreshStatus: 'idle' });
    } catch (error) {
      this.store.setState({ refreshStatus: isOfflineError(error) ? 'offline' : 'failed' });
    }
  }

  /** A server that has been restored to a version below `since` sends its whole catalogue. */
  private async fetchChanges(since: number): Promise<CatalogChanges> {
    const request = { url: '/catalog', params: { since }, token: null };
    return catalogChangesSchema.parse(await this.dependencies.api.sendRequest(request));
  }

  /** The cursor moves last, so the next refresh repeats an interrupted one. */
  private async applyChanges(changes: CatalogChanges): Promise<void> {
    const packs = new Map(this.store.getState().packs);
    const sounds = new Map(this.store.getState().sounds);
    await this.writeInBatches('sound_packs', changes.packs, batch => addPacks(packs, batch));
    await this.writeInBatches('catalog_sounds', changes.sounds, batch => addSounds(sounds, batch));
    await writeMirrorVersion(this.dependencies.database, changes.version);
    if (changes.packs.length > 0 || changes.sounds.length > 0) {
      await this.dependencies.performanceGate.waitUntilIdle();
      this.store.setState({ packs, sounds });
    }
  }

  private async writeInBatches(
    tableName: MirrorTableName,
    records: readonly { readonly id: string }[],
    onBatchWritten: (batch: readonly unknown[]) => void,
  ): Promise<void> {
    for (let start = 0; start < records.length; start += WRITE_BATCH_SIZE) {
      await yieldToEventLoop();
      await this.dependencies.performanceGate.waitUntilIdle();
      const batch = records.slice(start, start + WRITE_BATCH_SIZE);
      await writeMirrorRecords(this.dependencies.database, tableName, batch);
      onBatchWritten(batch);
    }
  }
}
