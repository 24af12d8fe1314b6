import {
  CC_ALL_NOTES_OFF,
  CC_ALL_SOUND_OFF,
  CC_DATA_ENTRY_LSB,
  CC_DATA_ENTRY_MSB,
  CC_RESET_ALL_CONTROLLERS,
  CC_SOSTENUTO,
  CC_SUSTAIN,
  CHANNEL_MASK,
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  DEFAULT_BEND_RANGE,
  MAX_DATA_VALUE,
  MESSAGE_TYPE_MASK,
  NOTE_OFF,
  NOTE_ON,
  PEDAL_THRESHOLD,
  PITCH_BEND,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
  RPN_BEND_RANGE,
  RPN_MPE_CONFIGURATION,
  SYSEX_START,
} from '../midi/constants';
import { readPitchBend, type MidiMessage } from '../midi/messages';
import { CENTS_PER_SEMITONE } from '../midi/pitch';
import type { Note } from '../synth/Note';
import type { Synth } from '../synth/Synth';
import { ChannelBank } from './ChannelBank';
import type { ControllerInterceptor, InputProfile, PitchReading } from './MidiRouter';
import { MpeZones } from './MpeZones';
import { isAnyChannel, NoteTracker, type ChannelPredicate, type HeldNote } from './NoteTracker';
import type { SlotBank } from './SlotBank';

export const GENERIC_PROFILE: InputProfile = {
  deviceId: null,
  bendRange: DEFAULT_BEND_RANGE,
  smoothing: 0,
  curve: 'linear',
  midiChannel: null,
  isMpeEnabled: false,
};

const CURVE_EXPONENTS = { soft: 0.6, linear: 1, hard: 1.7 };
const SMOOTHING_SECONDS_PER_PERCENT = 0.001;
/** The largest range that MPE defines. */
const MAX_BEND_RANGE = 96;

/** Interprets the messages of the connected device; docs/midi.md is its chart. */
export class DeviceInput {
  interceptor: ControllerInterceptor | null = null;
  private readonly bank: ChannelBank;
  private readonly notes: NoteTracker;
  private profile = GENERIC_PROFILE;
  /** False until a message arrives on the profile's channel, so that a lost write silences nothing. */
  private isChannelConfirmed = false;
  private lastNote: HeldNote | null = null;

  constructor(private readonly synth: Synth, private readonly slots: SlotBank) {
    const bank = new ChannelBank(synth.environment);
    this.bank = bank;
    this.notes = new NoteTracker({
      synth,
      slots,
      isSustained: channelIndex => bank.isSustained(channelIndex),
      onKeyUp: note => this.handleKeyUp(note),
    });
  }

  receiveMessage(message: MidiMessage): void {
    const channelIndex = message[0] & CHANNEL_MASK;
    if (message[0] >= SYSEX_START || !this.acceptChannel(channelIndex)) {
      return;
    }
    const channel = this.bank.channels[channelIndex];
    switch (message[0] & MESSAGE_TYPE_MASK) {
      case NOTE_ON:
        return message[2] > 0
          ? this.pressKey(channelIndex, message[1], message[2])
          : this.notes.releaseKey(channelIndex, message[1]);
      case NOTE_OFF:
        return this.notes.releaseKey(channelIndex, message[1]);
      case CONTROL_CHANGE:
        return this.handleControlChange(channelIndex, message[1], message[2]);
      case PROGRAM_CHANGE:
        return this.slots.selectSlot(message[1]);
      case PITCH_BEND:
        channel.values.bend = readPitchBend(message);
        return this.bank.publishChannel(channelIndex);
      case CHANNEL_PRESSURE:
        channel.setPressure(message[1]);
        return this.bank.publishChannel(channelIndex);
      case POLY_PRESSURE:
        return this.setKeyPressure(channelIndex, message[1], message[2]);
    }
  }

  setProfile(profile: InputProfile): void {
    const previous = this.profile;
    const isNewDevice = profile.deviceId !== previous.deviceId;
    const hasNewZones = isNewDevice || profile.isMpeEnabled !== previous.isMpeEnabled;
    this.profile = profile;
    this.bank.smoothingSeconds = profile.smoothing * SMOOTHING_SECONDS_PER_PERCENT;
    if (hasNewZones || profile.midiChannel !== previous.midiChannel) {
      this.reset();
    }
    if (isNewDevice) {
      this.lastNote = null;
      this.bank.channels.forEach(({ values }) => {
        values.volume = 1;
      });
    }
    if (hasNewZones) {
      const zones = profile.isMpeEnabled ? MpeZones.FULL_LOWER_ZONE : MpeZones.NONE;
      this.bank.configure(zones, profile.bendRange);
    } else if (profile.bendRange !== previous.bendRange) {
      this.bank.configure(this.bank.zones, profile.bendRange);
    } else {
      this.bank.publishAllChannels();
    }
  }

  /** Keeps the bend ranges, zones and volumes: a device does not send them again when it reconnects. */
  reset(): void {
    this.notes.releaseNotes(isAnyChannel);
    this.bank.resetControllers();
    this.isChannelConfirmed = false;
  }

  /** Forgets the notes and pedals, for a synth that has already been silenced. */
  clearNotes(): void {
    this.notes.clear();
    this.bank.channels.forEach(channel => channel.releasePedals());
  }

  getPitchReading(): PitchReading | null {
    const heldNote = this.notes.findNewestKeyDown() ?? this.lastNote;
    if (heldNote === null) {
      return null;
    }
    const { key, channelIndex, expressionSource } = heldNote.note;
    return {
      pitch: key + expressionSource.expression.bendCents / CENTS_PER_SEMITONE,
      midiChannel: channelIndex + 1,
      isHeld: heldNote.isKeyDown,
    };
  }

  private acceptChannel(channelIndex: number): boolean {
    const { midiChannel } = this.profile;
    if (midiChannel === null || !this.bank.zones.isEmpty()) {
      return true;
    }
    const isProfileChannel = channelIndex === midiChannel - 1;
    if (isProfileChannel && !this.isChannelConfirmed) {
      this.isChannelConfirmed = true;
      // The other channels' note-offs are no longer heard.
      this.notes.releaseNotes(index => index !== channelIndex);
    }
    return isProfileChannel || !this.isChannelConfirmed;
  }

  private pressKey(channelIndex: number, key: number, velocity: number): void {
    const curvedVelocity = (velocity / MAX_DATA_VALUE) ** CURVE_EXPONENTS[this.profile.curve];
    const source = this.bank.getExpressionSource(channelIndex);
    this.lastNote = this.notes.pressKey(channelIndex, key, curvedVelocity, source);
  }

  /** Pressure that arrives after its note-off is ignored, because nothing would clear it. */
  private setKeyPressure(channelIndex: number, key: number, value: number): void {
    if (this.notes.isKeyDown(channelIndex, key)) {
      this.bank.channels[channelIndex].setKeyPressure(key, value);
      this.bank.publishChannel(channelIndex);
    }
  }

  private handleKeyUp({ channelIndex, key, expressionSource }: Note): void {
    this.bank.detachFromMemberChannel(expressionSource);
    if (this.bank.channels[channelIndex].clearKeyPressure(key)) {
      this.bank.publishChannel(channelIndex);
    }
  }

  private handleControlChange(channelIndex: number, controller: number, value: number): void {
    // A consumed controller returns to rest, or its last value would hold or mute notes for good.
    const isConsumed = this.interceptor?.(controller, value) ?? false;
    const isPedalDown = !isConsumed && value >= PEDAL_THRESHOLD;
    const channel = this.bank.channels[channelIndex];
    if (channel.setContinuousController(controller, isConsumed ? null : value)) {
      this.bank.publishChannel(channelIndex);
    } else if (controller === CC_SUSTAIN) {
      channel.isSustainDown = isPedalDown;
      this.notes.endUnheldNotes();
    } else if (controller === CC_SOSTENUTO) {
      this.setSostenuto(channelIndex, isPedalDown);
    } else if (isConsumed) {
      return;
    } else if (controller === CC_DATA_ENTRY_MSB || controller === CC_DATA_ENTRY_LSB) {
      this.handleDataEntry(channelIndex, controller, value);
    } else if (controller >= CC_ALL_SOUND_OFF) {
      this.handleModeMessage(channelIndex, controller);
    } else {
      channel.selectParameter(controller, value);
    }
  }

  private createScopePredicate(channelIndex: number): ChannelPredicate {
    return noteChannelIndex => this.bank.zones.isControlledBy(noteChannelIndex, channelIndex);
  }

  private setSostenuto(channelIndex: number, isDown: boolean): void {
    const channel = this.bank.channels[channelIndex];
    if (isDown && !channel.isSostenutoDown) {
      this.notes.pressSostenuto(channelIndex, this.createScopePredicate(channelIndex));
    } else if (!isDown) {
      this.notes.releaseSostenuto(channelIndex);
    }
    channel.isSostenutoDown = isDown;
  }

  private handleDataEntry(channelIndex: number, controller: number, value: number): void {
    const { bank } = this;
    const channel = bank.channels[channelIndex];
    const isMsb = controller === CC_DATA_ENTRY_MSB;
    if (channel.isRpnSelected(RPN_BEND_RANGE)) {
      const cents = Math.min(value, CENTS_PER_SEMITONE - 1);
      const semitones = isMsb
        ? value
        : Math.floor(channel.values.bendRange) + cents / CENTS_PER_SEMITONE;
      bank.setBendRange(channelIndex, Math.min(semitones, MAX_BEND_RANGE));
    } else if (isMsb && channel.isRpnSelected(RPN_MPE_CONFIGURATION)) {
      this.configureZone(channelIndex, value);
    }
  }

  /** Leaves the notes and bend ranges of the channels that keep their role in another zone. */
  private configureZone(managerIndex: number, memberCount: number): void {
    const previousZones = this.bank.zones;
    const zones = previousZones.configure(managerIndex, memberCount);
    if (zones !== previousZones) {
      const isAffected: ChannelPredicate = index =>
        zones.isControlledBy(index, managerIndex) ||
        zones.getManagerIndex(index) !== previousZones.getManagerIndex(index);
      this.notes.releaseNotes(isAffected);
      this.bank.configure(zones, this.profile.bendRange, isAffected);
    }
  }

  private handleModeMessage(channelIndex: number, controller: number): void {
    const isAffected = this.createScopePredicate(channelIndex);
    if (controller === CC_ALL_SOUND_OFF) {
      this.notes.releaseNotes(isAffected);
      this.synth.stopVoices(note => isAffected(note.channelIndex));
    } else if (controller === CC_RESET_ALL_CONTROLLERS) {
      this.bank.channels.forEach((channel, index) => {
        if (isAffected(index)) {
          channel.resetControllers();
          this.notes.releaseSostenuto(index);
        }
      });
      this.bank.publishAllChannels();
    } else if (controller >= CC_ALL_NOTES_OFF) {
      // The omni, mono and poly mode messages above CC123 imply it.
      this.notes.releaseKeys(isAffected);
    }
  }
}
