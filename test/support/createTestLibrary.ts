import { MemoryFileSystem } from '../../dev/standIns/MemoryFileSystem';
import type { Timer } from '../../src/platform/timer';
import type { AudioServices } from '../../src/runtime/audioServices';
import { createCoreServices } from '../../src/runtime/coreServices';
import { createLibraryServices } from '../../src/runtime/libraryServices';
import type { PlayableSound } from '../../src/synth/playableSound';
import { soundSettingsSchema, type SoundSettings } from '../../src/synth/soundSettings';
import { createTestPlatform } from './createTestPlatform';
import { FakeCatalogServer } from './FakeCatalogServer';

export const DEFAULT_SETTINGS = soundSettingsSchema.parse({});

/** Lets the promise chains and batches that are in progress finish. */
export async function flushTasks() {
  for (let iteration = 0; iteration < 5; iteration++) {
    await new Promise(resolve => setTimeout(resolve, 0));
  }
}

class ManualTimer implements Timer {
  private timeMs = 0;
  private readonly timeouts = new Set<{ dueMs: number; callback: () => void }>();

  getTimeMs() {
    return this.timeMs;
  }

  setTimeout(callback: () => void, delayMs: number) {
    const timeout = { dueMs: this.timeMs + delayMs, callback };
    this.timeouts.add(timeout);
    return () => this.timeouts.delete(timeout);
  }

  async advance(durationMs: number) {
    this.timeMs += durationMs;
    for (const timeout of [...this.timeouts].filter(({ dueMs }) => dueMs <= this.timeMs)) {
      this.timeouts.delete(timeout);
      timeout.callback();
    }
    await flushTasks();
  }
}

class RecordingRouter {
  sound: PlayableSound | null = null;
  silenceCount = 0;

  selectSound(sound: PlayableSound | null) {
    this.sound = sound;
  }

  updateSettings(settings: SoundSettings) {
    this.sound &&= { ...this.sound, engineParams: { ...this.sound.engineParams, ...settings } };
  }

  silenceAll() {
    this.silenceCount++;
  }
}

/** Returns an online phone and its server. `launch` starts the library services, as after a restart. */
export function createTestPhone() {
  const basePlatform = createTestPlatform();
  basePlatform.network.setOnline(true);
  const server = new FakeCatalogServer(basePlatform.network);
  const fileSystem = new MemoryFileSystem(server.fetch);
  const platform = { ...basePlatform, fileSystem, timer: new ManualTimer() };
  // A decoded buffer keeps its bytes as text, which identifies the audio that was read.
  const context = {
    decodeAudioData: async (bytes: ArrayBuffer) => ({
      text: Buffer.from(bytes).toString(),
      length: bytes.byteLength,
      numberOfChannels: 1,
    }),
  };
  let disposeServices: (() => unknown) | undefined;

  async function launch() {
    await disposeServices?.();
    const core = { ...(await createCoreServices(platform)).services, api: server.api };
    const midiRouter = new RecordingRouter();
    const audio = { audioEngine: { context }, midiRouter } as unknown as AudioServices;
    const library = await createLibraryServices({ ...core, ...audio });
    disposeServices = library.dispose;
    library.start?.();
    await library.services.catalog.refresh();
    await flushTasks();
    return { ...core, ...library.services, midiRouter };
  }

  return { ...platform, context, server, launch };
}

export type TestLibrary = Awaited<ReturnType<ReturnType<typeof createTestPhone>['launch']>>;

export function getSound(library: Pick<TestLibrary, 'catalog'>, id: string) {
  return library.catalog.store.getState().sounds.get(id)!;
}

export async function signInAsOwner(
  library: Pick<TestLibrary, 'session' | 'entitlements'>,
  packId: string,
) {
  await library.session.begin({ id: 'user-1', email: 'player@example.com' }, 'token-1');
  await library.entitlements.replaceAll('user-1', [
    { packId, source: 'store', transactionId: 'transaction-1', verifiedAt: null },
  ]);
  await flushTasks();
}
