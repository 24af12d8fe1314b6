import { LiveSession, storedResumeSchema } from '../live/LiveSession';
import { MidiLearn } from '../live/MidiLearn';
import { loadStoredState } from '../settings/storedState';
import { liveSetupSchema, type LiveSetup } from '../setups/liveSetup';
import { SetupLibrary } from '../setups/SetupLibrary';
import { DocumentCollection } from '../sync/DocumentCollection';
import type { AudioServices } from './audioServices';
import type { CoreServices } from './coreServices';
import type { DeviceServices } from './deviceServices';
import type { LibraryServices } from './libraryServices';
import type { ServiceGroup } from './ServiceGroup';

export interface LiveServices {
  readonly setupCollection: DocumentCollection<LiveSetup>;
  readonly setupLibrary: SetupLibrary;
  readonly liveSession: LiveSession;
  readonly midiLearn: MidiLearn;
}

export async function createLiveServices(
  dependencies: CoreServices & AudioServices & DeviceServices & LibraryServices,
): Promise<ServiceGroup<LiveServices>> {
  const { haptics, keepAwake, keyValueStorage, timer } = dependencies.platform;
  const setupCollection = new DocumentCollection({
    ...dependencies,
    tableName: 'setups',
    schema: liveSetupSchema,
  });
  const setupLibrary = new SetupLibrary({ ...dependencies, setupCollection });
  const storedResume = await loadStoredState(keyValueStorage, 'liveResume', storedResumeSchema);
  const liveSession = new LiveSession({ ...dependencies, haptics, keepAwake, storedResume, timer });
  const midiLearn = await MidiLearn.load({ ...dependencies, liveSession, timer });

  return {
    services: { setupCollection, setupLibrary, liveSession, midiLearn },
    start() {
      void setupCollection.load();
    },
    dispose() {
      midiLearn.dispose();
      liveSession.dispose();
      setupCollection.dispose();
    },
  };
}
