import { PacketDecoder } from '../midi/PacketDecoder';
import { encodePackets } from '../midi/encodePackets';
import { GENERIC_PROFILE } from '../midiRouting/DeviceInput';
import type { InputProfile, MidiRouter } from '../midiRouting/MidiRouter';
import type { BluetoothLink } from '../platform/bluetooth';
import type { Timer } from '../platform/timer';
import type { SavedDevices } from './SavedDevices';
import type { SavedDevice } from './device';
import type { InstrumentSettings } from './instrumentSettings';
import { createSettingsMessages } from './smartInstrumentProtocol';

const SETTINGS_WRITE_INTERVAL_MS = 100;

export interface SessionDependencies {
  readonly midiRouter: Pick<MidiRouter, 'receiveMessage' | 'setInputProfile' | 'resetInput'>;
  readonly savedDevices: SavedDevices;
  readonly timer: Timer;
}

/** One open link: packets go to the router, and settings go to the router and the instrument. */
export class InstrumentSession {
  private readonly decoder: PacketDecoder;
  private readonly unsubscribe: () => void;
  private device: SavedDevice | undefined;
  private sentSettings: InstrumentSettings | null = null;
  private cancelWriteInterval: (() => void) | null = null;

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly deviceId: string,
    private readonly link: BluetoothLink,
  ) {
    const { midiRouter, savedDevices } = dependencies;
    this.decoder = new PacketDecoder(message => midiRouter.receiveMessage(message));
    this.unsubscribe = savedDevices.store.subscribe(() => this.applySavedDevice());
    this.applySavedDevice();
  }

  receivePacket(packet: Uint8Array): void {
    this.decoder.decodePacket(packet);
  }

  /** Releases the instrument's notes, because their note-offs can no longer arrive. */
  close(): void {
    this.unsubscribe();
    this.cancelWriteInterval?.();
    this.dependencies.midiRouter.resetInput();
  }

  private applySavedDevice(): void {
    const device = this.dependencies.savedDevices.findDevice(this.deviceId);
    if (device !== undefined && device !== this.device) {
      this.device = device;
      this.dependencies.midiRouter.setInputProfile(createInputProfile(device));
      this.sendSettings();
    }
  }

  /** Sends at most once an interval. The end of the interval sends the latest value. */
  private sendSettings(): void {
    const settings = this.device?.settings;
    if (!settings || settings === this.sentSettings || this.cancelWriteInterval !== null) {
      return;
    }
    this.sentSettings = settings;
    encodePackets(createSettingsMessages(settings)).forEach(packet => this.link.write(packet));
    this.cancelWriteInterval = this.dependencies.timer.setTimeout(() => {
      this.cancelWriteInterval = null;
      this.sendSettings();
    }, SETTINGS_WRITE_INTERVAL_MS);
  }
}

function createInputProfile({ id, settings, isMpeEnabled }: SavedDevice): InputProfile {
  const profile = { ...GENERIC_PROFILE, ...settings, deviceId: id, isMpeEnabled };
  // MPE spreads the notes over the channels.
  return isMpeEnabled ? { ...profile, midiChannel: null } : profile;
}
