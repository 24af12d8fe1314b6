import type { Platform } from '../platform/Platform';
import { runStepsInSlices } from '../utilities/steps';
import { waitUntil } from '../utilities/waitUntil';
import { createAccountServices, type AccountServices } from './accountServices';
import { createAudioServices, type AudioServices } from './audioServices';
import { createCoreServices, type CoreServices } from './coreServices';
import { createDeviceServices, type DeviceServices } from './deviceServices';
import { createLibraryServices, type LibraryServices } from './libraryServices';
import { createLiveServices, type LiveServices } from './liveServices';
import type { ServiceGroup } from './ServiceGroup';
import { createStoreServices, type StoreServices } from './storeServices';
import { createToolServices, type ToolServices } from './toolServices';

export interface Runtime
  extends CoreServices,
    AudioServices,
    DeviceServices,
    ToolServices,
    LibraryServices,
    LiveServices,
    AccountServices,
    StoreServices {
  dispose(): Promise<void>;
}

/** Constructs and starts every service. They live outside React, so no screen can stop the sound. */
export async function createRuntime(platform: Platform): Promise<Runtime> {
  const groups: ServiceGroup<unknown>[] = [];

  function addGroup<Services>(group: ServiceGroup<Services>): Services {
    groups.push(group);
    return group.services;
  }

  async function dispose(): Promise<void> {
    for (const group of groups.splice(0).reverse()) {
      await group.dispose?.();
    }
  }

  try {
    const core = addGroup(await createCoreServices(platform));
    const audio = addGroup(await createAudioServices(core));
    const devices = addGroup(await createDeviceServices({ ...core, ...audio }));
    const tools = addGroup(await createToolServices({ ...core, ...audio }));
    const library = addGroup(await createLibraryServices({ ...core, ...audio }));
    const live = addGroup(await createLiveServices({ ...core, ...audio, ...devices, ...library }));
    const account = addGroup(await createAccountServices({ ...core, ...library, ...live }));
    const store = addGroup(await createStoreServices({ ...core, ...account }));
    groups.forEach(group => group.start?.());
    // Computing the noise any earlier would delay the first note.
    void waitUntil(library.soundSelection.store, state => state.playing !== null).then(() =>
      runStepsInSlices(audio.midiRouter.prepareNoise()),
    );
    return {
      ...core,
      ...audio,
      ...devices,
      ...tools,
      ...library,
      ...live,
      ...account,
      ...store,
      dispose,
    };
  } catch (error) {
    await dispose();
    throw error;
  }
}
