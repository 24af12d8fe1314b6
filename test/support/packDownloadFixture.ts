import { getDownloadStatus } from '../../src/packs/downloadStatus';
import { buildSampledSound } from './catalogBuilders';
import { createTestPhone, getSound, signInAsOwner, type TestLibrary } from './createTestLibrary';

export const PACK_ID = 'test-pack';

export async function launchWithPack({ free = true } = {}) {
  const phone = createTestPhone();
  phone.server.publishSampledPack({ piano: 'first audio' }, { free });
  phone.server.publish({ sounds: [buildSampledSound('piano')] });
  const library = await phone.launch();
  if (!free) {
    await signInAsOwner(library, PACK_ID);
  }
  return { phone, library, downloadPack: () => library.packDownloads.downloadPack(PACK_ID) };
}

export async function launchWithUpdate() {
  const context = await launchWithPack();
  await context.downloadPack();
  context.phone.server.publishSampledPack({ piano: 'second audio' });
  await context.library.catalog.refresh();
  return context;
}

export function getStatus({ inventory, packDownloads }: TestLibrary, packId = PACK_ID) {
  const { packs, installedPacks } = inventory.getState();
  const job = packDownloads.store.getState().jobs.get(packId);
  return getDownloadStatus(packs.get(packId)!, job, installedPacks.get(packId));
}

export async function loadPianoAudio(library: TestLibrary) {
  const sound = await library.soundLoader.loadPlayableSound(getSound(library, 'piano'));
  return (sound.sampleZones[0].buffer as unknown as { text: string }).text;
}

export function waitForAbort({ signal }: RequestInit) {
  return new Promise<Response>((_resolve, reject) => signal?.addEventListener('abort', reject));
}
