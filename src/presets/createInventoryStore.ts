import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Catalog } from '../catalog/Catalog';
import type { PackStorage } from '../packs/PackStorage';
import type { Entitlements } from '../purchases/entitlements';
import type { SoundInventory } from './soundInventory';

/** Combines three stores, so that a consumer of availability has one thing to subscribe to. */
export function createInventoryStore(
  catalog: Catalog,
  entitlements: Entitlements,
  packStorage: PackStorage,
): StoreApi<SoundInventory> {
  function readInventory(): SoundInventory {
    const { sounds, packs } = catalog.store.getState();
    const { entitledPackIds } = entitlements.store.getState();
    const { installedPacks } = packStorage.store.getState();
    return { sounds, packs, entitledPackIds, installedPacks };
  }

  const store = createStore(readInventory);

  function updateInventory(): void {
    const inventory = readInventory();
    if (!shallow(inventory, store.getState())) {
      store.setState(inventory);
    }
  }

  // The four stores share the runtime's lifetime, so the subscriptions need no disposal.
  catalog.store.subscribe(updateInventory);
  entitlements.store.subscribe(updateInventory);
  packStorage.store.subscribe(updateInventory);
  return store;
}
