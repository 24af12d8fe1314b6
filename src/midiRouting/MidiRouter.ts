import type { PlayableSound } from '../synth/playableSound';
import type { SoundSettings } from '../synth/soundSettings';
import type { Steps } from '../utilities/steps';

export type SensitivityCurve = 'soft' | 'linear' | 'hard';

/** How to interpret the connected device. */
export interface InputProfile {
  /** Another id discards the bend ranges, MPE zones and volumes that the previous device sent. */
  readonly deviceId: string | null;
  /** Semitones, until the device sends RPN 0. */
  readonly bendRange: number;
  /** 0 to 100 percent; 100 is a time constant of 100 ms. */
  readonly smoothing: number;
  readonly curve: SensitivityCurve;
  /** 1 to 16, or null to hear every channel. */
  readonly midiChannel: number | null;
  readonly isMpeEnabled: boolean;
}

export interface SlotSound {
  readonly sound: PlayableSound;
  readonly volume: number;
  readonly transpose: number;
}

/** Overrides of the active slot. They act on sounding notes and never change a preset. */
export interface QuickControls {
  readonly cutoffHz: number;
  readonly reverbWet: number;
  readonly volume: number;
}

export interface PitchReading {
  /** The fractional MIDI note number of the most recent note, including its pitch bend. */
  readonly pitch: number;
  /** 1 to 16. */
  readonly midiChannel: number;
  readonly isHeld: boolean;
}

/** Returns true to consume the control change, so that it does not reach the synth. */
export type ControllerInterceptor = (controller: number, value: number) => boolean;

/** The entry to the note path. Every method is synchronous. */
export interface MidiRouter {
  /** Takes one complete MIDI message from the connected device. */
  receiveMessage(message: readonly number[]): void;
  setInputProfile(profile: InputProfile): void;
  /** Releases the device's notes, pedals and arpeggio, and centres its bend. */
  resetInput(): void;
  setControllerInterceptor(interceptor: ControllerInterceptor | null): void;
  /** Returns null until the device has played a note. */
  getPitchReading(): PitchReading | null;

  /** Plays a note from the on-screen keyboard. `velocity` is 1 to 127. */
  pressKey(note: number, velocity: number): void;
  releaseKey(note: number): void;
  /** Stops every voice, arpeggio and effect tail. */
  silenceAll(): void;

  /** Sets the sound that plays while no slots are loaded; null plays nothing. Held notes ring out. */
  selectSound(sound: PlayableSound | null): void;
  /** Edits the selected sound, including its held notes. */
  updateSettings(settings: SoundSettings): void;

  /** Overrides the selected sound until `unloadSlots`. Null is an empty slot. */
  loadSlots(slots: readonly (SlotSound | null)[], activeIndex: number): void;
  unloadSlots(): void;
  /** Builds the buffers and effects of every loaded sound, so that no note or switch has to. */
  prepareSounds(onProgress?: (fraction: number) => void): Steps;
  /** Computes the noise that all sounds share, so that no later selection has to. */
  prepareNoise(): Steps;
  /** Ignores an empty or out-of-range slot. A program change has the same effect. */
  selectSlot(index: number): void;
  /** `listener` runs inside the note path, so it must defer any store write or render. */
  subscribeToSlotChange(listener: (index: number) => void): () => void;
  getQuickControls(): QuickControls;
  setQuickControl(name: keyof QuickControls, value: number): void;

  setReferencePitch(a4Hz: number): void;
  /** `beatTime` is the audio-clock time of any beat of the running metronome, or null when it is stopped. */
  setTempo(bpm: number, beatTime: number | null): void;
  dispose(): void;
}
