import type { StoreApi } from 'zustand/vanilla';
import { Catalog } from '../catalog/Catalog';
import { loadFavorites, type Favorites } from '../catalog/favorites';
import bundledCatalog from '../catalog/generated/bundledCatalog.json';
import { PackDownloads, storedQueueSchema } from '../packs/PackDownloads';
import { PackStorage } from '../packs/PackStorage';
import { createInventoryStore } from '../presets/createInventoryStore';
import { presetSchema, type Preset } from '../presets/preset';
import { PresetLibrary } from '../presets/PresetLibrary';
import type { SoundInventory } from '../presets/soundInventory';
import { SoundLoader } from '../presets/SoundLoader';
import { SoundSelection, storedSelectionSchema } from '../presets/SoundSelection';
import { loadStoredState } from '../settings/storedState';
import { DocumentCollection, type CollectionState } from '../sync/DocumentCollection';
import { subscribeToResumption } from '../utilities/subscribeToResumption';
import type { AudioServices } from './audioServices';
import type { CoreServices } from './coreServices';
import type { ServiceGroup } from './ServiceGroup';

export interface LibraryServices {
  readonly catalog: Catalog;
  readonly favorites: Favorites;
  readonly inventory: StoreApi<SoundInventory>;
  readonly packDownloads: PackDownloads;
  readonly presetCollection: DocumentCollection<Preset>;
  readonly presetLibrary: PresetLibrary;
  readonly soundLoader: SoundLoader;
  readonly soundSelection: SoundSelection;
}

export async function createLibraryServices(
  dependencies: CoreServices & AudioServices,
): Promise<ServiceGroup<LibraryServices>> {
  const { audioEngine, entitlements, platform } = dependencies;
  const { fileSystem, keyValueStorage, timer } = platform;

  const catalog = new Catalog({ ...dependencies, bundledCatalog });
  const packStorage = new PackStorage(fileSystem);
  const [favorites, storedQueue, storedSelection] = await Promise.all([
    loadFavorites(keyValueStorage),
    loadStoredState(keyValueStorage, 'downloadQueue', storedQueueSchema),
    loadStoredState(keyValueStorage, 'selectedSound', storedSelectionSchema),
    catalog.load(),
    // The synthesised sounds need no files, so an unreadable directory must not stop the app.
    packStorage.load().catch(error => console.warn('Scanning the pack directory failed', error)),
  ]);

  const inventory = createInventoryStore(catalog, entitlements, packStorage);
  const presetCollection = new DocumentCollection({
    ...dependencies,
    tableName: 'presets',
    schema: presetSchema,
  });
  const presetLibrary = new PresetLibrary({ ...dependencies, presetCollection, inventory });
  const packDownloads = new PackDownloads({ ...dependencies, catalog, packStorage, storedQueue });
  const soundLoader = new SoundLoader({
    ...dependencies,
    decoder: { decodeAudioData: bytes => audioEngine.context.decodeAudioData(bytes) },
    inventory,
    packStorage,
  });
  const soundSelection = new SoundSelection({
    ...dependencies,
    inventory,
    presetStore: presetCollection.store,
    soundLoader,
    storedSelection,
    timer,
  });

  /** A preset from another phone can be based on a sound published after the last refresh. */
  function refreshCatalogForUnknownSounds({ documents }: CollectionState<Preset>): void {
    const { sounds } = catalog.store.getState();
    if ([...documents.values()].some(preset => !sounds.has(preset.baseSoundId))) {
      void catalog.refresh();
    }
  }

  let unsubscribers: (() => void)[] = [];
  return {
    services: {
      catalog,
      favorites,
      inventory,
      packDownloads,
      presetCollection,
      presetLibrary,
      soundLoader,
      soundSelection,
    },
    start() {
      void presetCollection.load();
      void catalog.refresh();
      soundSelection.start();
      packDownloads.start();
      unsubscribers = [
        subscribeToResumption(platform, catalog.refresh),
        presetCollection.store.subscribe(refreshCatalogForUnknownSounds),
      ];
    },
    dispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      packDownloads.dispose();
      soundSelection.dispose();
      presetCollection.dispose();
    },
  };
}
