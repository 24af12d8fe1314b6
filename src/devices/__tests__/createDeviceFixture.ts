import type { SimulatedInstrument } from '../../../dev/standIns/SimulatedInstrument';
import { createTestPlatform } from '../../../test/support/createTestPlatform';
import type { InputProfile } from '../../midiRouting/MidiRouter';
import type { AudioServices } from '../../runtime/audioServices';
import { createCoreServices } from '../../runtime/coreServices';
import { createDeviceServices } from '../../runtime/deviceServices';
import type { Device } from '../device';

export const KEYBOARD = { id: 'simulated-1', name: 'Stage Keys 49', isSmartInstrument: false };
export const VIOLIN = { id: 'simulated-2', name: 'Versine Violin', isSmartInstrument: true };

/** Long enough for the stand-in to open a link and to advertise. */
export const RESPONSE_TIME_MS = 300;

/** Records what the device services ask of the audio services. */
class AudioRecorder {
  readonly messages: (readonly number[])[] = [];
  profile: InputProfile | null = null;
  resetCount = 0;
  backgroundHoldCount = 0;

  receiveMessage(message: readonly number[]) {
    this.messages.push(message);
  }

  setInputProfile(profile: InputProfile) {
    this.profile = profile;
  }

  resetInput() {
    this.resetCount++;
  }

  acquireBackgroundPlayback() {
    this.backgroundHoldCount++;
    return () => this.backgroundHoldCount--;
  }
}

/** Starts the device services. It needs Jest's fake timers. Reusing `platform` is a restart. */
export async function createDeviceFixture(platform = createTestPlatform()) {
  const core = await createCoreServices(platform);
  const audio = new AudioRecorder();
  const audioServices = { midiRouter: audio, audioEngine: audio } as unknown as AudioServices;
  const group = await createDeviceServices({ ...core.services, ...audioServices });
  group.start?.();
  await jest.advanceTimersByTimeAsync(0);

  return {
    ...group.services,
    platform,
    bluetooth: platform.bluetooth,
    database: core.services.database,
    audio,
    getConnectionState: () => group.services.connection.store.getState(),
    dispose: async () => group.dispose?.(),
  };
}

export async function createConnectedFixture(device: Device, platform = createTestPlatform()) {
  const fixture = await createDeviceFixture(platform);
  fixture.connection.connect(device);
  await jest.advanceTimersByTimeAsync(RESPONSE_TIME_MS);
  return fixture;
}

/** Returns the bend range, smoothing, curve and channel bytes of each settings SysEx. */
export function readSentSettings(instrument: SimulatedInstrument) {
  return instrument.writtenPackets
    .filter(packet => packet[2] === 0xf0)
    .map(packet => packet.slice(8, 12));
}
