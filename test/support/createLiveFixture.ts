import { CONTROL_CHANGE, MESSAGE_TYPE_MASK } from '../../src/midi/constants';
import type {
  ControllerInterceptor,
  QuickControls,
  SlotSound,
} from '../../src/midiRouting/MidiRouter';
import type { AudioServices } from '../../src/runtime/audioServices';
import { createCoreServices } from '../../src/runtime/coreServices';
import { createDeviceServices } from '../../src/runtime/deviceServices';
import { createLibraryServices } from '../../src/runtime/libraryServices';
import { createLiveServices } from '../../src/runtime/liveServices';
import { EMPTY_SLOT } from '../../src/setups/liveSetup';
import { createListenerSet } from '../../src/utilities/listenerSet';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from './createTestLibrary';
import { createTestPlatform } from './createTestPlatform';

export const KEYBOARD = { id: 'simulated-1', name: 'Stage Keys 49', isSmartInstrument: false };
export const VIOLIN = { id: 'simulated-2', name: 'Versine Violin', isSmartInstrument: true };

/** Longer than the stand-in takes to open a link, and than any deferred write. */
const SETTLE_TIME_MS = 300;

/** The slot and controller side of the router, without audio. */
class FakeSlotRouter {
  slots: readonly (SlotSound | null)[] = [];
  activeIndex = 0;
  silenceCount = 0;
  preparationSteps: Iterable<void> = [];
  quickControls: QuickControls = { cutoffHz: 20000, reverbWet: 0, volume: 1 };
  /** The messages that were not intercepted. */
  readonly synthMessages: (readonly number[])[] = [];
  private interceptor: ControllerInterceptor | null = null;
  private readonly slotChanges = createListenerSet<number>();

  subscribeToSlotChange = this.slotChanges.subscribe;
  selectSound() {}
  setInputProfile() {}
  resetInput() {}

  receiveMessage(message: readonly number[]) {
    const isControlChange = (message[0] & MESSAGE_TYPE_MASK) === CONTROL_CHANGE;
    if (!(isControlChange && this.interceptor?.(message[1], message[2]))) {
      this.synthMessages.push([...message]);
    }
  }

  setControllerInterceptor(interceptor: ControllerInterceptor | null) {
    this.interceptor = interceptor;
  }

  *prepareSounds() {
    yield* this.preparationSteps;
  }

  loadSlots(slots: readonly (SlotSound | null)[], activeIndex: number) {
    this.slots = slots;
    this.activeIndex = activeIndex;
  }

  unloadSlots() {
    this.slots = [];
  }

  selectSlot(index: number) {
    this.activeIndex = index;
    this.slotChanges.emit(index);
  }

  getQuickControls() {
    return this.quickControls;
  }

  setQuickControl(name: keyof QuickControls, value: number) {
    this.quickControls = { ...this.quickControls, [name]: value };
  }

  silenceAll() {
    this.silenceCount++;
  }
}

export function settleTasks() {
  return jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

/** Starts the live services and their dependencies. It needs Jest's fake timers. Reusing `platform` is a restart. */
export async function createLiveFixture(platform = createTestPlatform()) {
  const core = (await createCoreServices(platform)).services;
  const midiRouter = new FakeSlotRouter();
  const audioEngine = {
    store: createStore(() => ({ status: 'running' })),
    acquireBackgroundPlayback: () => () => {},
    readOutputLevel: () => 0,
  };
  const base = { ...core, ...({ audioEngine, midiRouter } as unknown as AudioServices) };
  const devices = await createDeviceServices(base);
  const library = await createLibraryServices(base);
  const live = await createLiveServices({ ...base, ...devices.services, ...library.services });
  [devices, library, live].forEach(group => group.start?.());
  await settleTasks();
  const services = { ...core, ...devices.services, ...library.services, ...live.services };

  function createPreset(name: string, baseSoundId = 'sine') {
    return services.presetCollection.save({
      ...DEFAULT_SETTINGS,
      id: `preset-${name}`,
      name,
      baseSoundId,
    });
  }

  /** Creates a preset for each name. Null is an empty slot. */
  async function createSetup(presetNames: (string | null)[], name = 'Friday') {
    const slots = [];
    for (const presetName of presetNames) {
      slots.push({ ...EMPTY_SLOT, presetId: presetName && (await createPreset(presetName)).id });
    }
    return services.setupLibrary.createSetup(name, slots);
  }

  async function connectDevice(device = KEYBOARD) {
    services.connection.connect(device);
    await settleTasks();
  }

  return {
    ...services,
    platform,
    audioEngine,
    midiRouter,
    createPreset,
    createSetup,
    connectDevice,
    getSetup: (id: string) => services.setupCollection.store.getState().documents.get(id),
  };
}

export type LiveFixture = Awaited<ReturnType<typeof createLiveFixture>>;
