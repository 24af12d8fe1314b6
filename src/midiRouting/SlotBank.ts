import { PARAMETERS, type ParameterDefinition } from '../synth/parameters';
import { CROSSFADE_SECONDS, type Part } from '../synth/Part';
import type { PlayableSound } from '../synth/playableSound';
import { effectSchema, type Effect, type SoundSettings } from '../synth/soundSettings';
import type { Synth } from '../synth/Synth';
import { clamp } from '../utilities/clamp';
import { createListenerSet } from '../utilities/listenerSet';
import type { QuickControls, SlotSound } from './MidiRouter';

const QUICK_CONTROL_RANGES: Record<keyof QuickControls, ParameterDefinition> = {
  cutoffHz: PARAMETERS.filter.cutoffHz,
  reverbWet: PARAMETERS.effect.wet,
  volume: PARAMETERS.slot.volume,
};
const NEUTRAL_QUICK_CONTROLS: QuickControls = {
  cutoffHz: PARAMETERS.filter.cutoffHz.defaultValue,
  reverbWet: 0,
  volume: PARAMETERS.slot.volume.defaultValue,
};
const DRY_REVERB = effectSchema.parse({ type: 'reverb', wet: 0 });

/** Where new notes go. */
export interface NoteTarget {
  readonly part: Part;
  readonly transpose: number;
}

interface Slot extends NoteTarget {
  /** The position in the effects of the reverb that the quick control moves. */
  readonly reverbIndex: number;
  quickControls: QuickControls;
}

function ensureReverb(effects: Effect[]): Effect[] {
  return effects.some(({ type }) => type === 'reverb') ? effects : [...effects, DRY_REVERB];
}

/** Chooses the sound that takes new notes: the active slot of a setup, or else the selected sound. */
export class SlotBank {
  readonly slotChangeListeners = createListenerSet<number>();
  private selection: NoteTarget | null = null;
  private slots: readonly (Slot | null)[] | null = null;
  private activeSlot: Slot | null = null;

  constructor(private readonly synth: Synth) {}

  getTarget(): NoteTarget | null {
    return this.slots === null ? this.selection : this.activeSlot;
  }

  selectSound(sound: PlayableSound | null): void {
    this.selection?.part.close();
    this.selection = sound && { part: this.synth.createPart(sound, 1), transpose: 0 };
    if (this.slots === null) {
      this.selection?.part.activate(0);
    }
  }

  updateSettings(settings: SoundSettings): void {
    const { envelope, filter, effects, groove, voiceMode, glideSeconds } = settings;
    this.selection?.part.setSettings({
      envelope,
      filter,
      effects,
      groove,
      voiceMode,
      glideSeconds,
    });
  }

  loadSlots(slotSounds: readonly (SlotSound | null)[], activeIndex: number): void {
    this.unloadSlots();
    this.selection?.part.deactivate();
    this.slots = slotSounds.map(slotSound => slotSound && this.createSlot(slotSound));
    this.activeSlot = this.slots[activeIndex] ?? null;
    this.activeSlot?.part.activate(0);
    if (this.activeSlot === null) {
      this.selectSlot(this.slots.findIndex(slot => slot !== null));
    }
  }

  unloadSlots(): void {
    this.slots?.forEach(slot => slot?.part.close());
    this.slots = null;
    this.activeSlot = null;
    this.selection?.part.activate(0);
  }

  selectSlot(index: number): void {
    const slot = this.slots?.[index];
    if (slot && slot !== this.activeSlot) {
      this.activeSlot?.part.deactivate();
      this.activeSlot = slot;
      slot.part.activate(CROSSFADE_SECONDS);
      this.slotChangeListeners.emit(index);
    }
  }

  getQuickControls(): QuickControls {
    return this.activeSlot?.quickControls ?? NEUTRAL_QUICK_CONTROLS;
  }

  setQuickControl(name: keyof QuickControls, requestedValue: number): void {
    if (Number.isNaN(requestedValue)) {
      throw new RangeError(`The quick control ${name} must be a number, got ${requestedValue}`);
    }
    const slot = this.activeSlot;
    if (slot === null) {
      return;
    }
    const { part, reverbIndex } = slot;
    const { minimum, maximum } = QUICK_CONTROL_RANGES[name];
    const value = clamp(requestedValue, minimum, maximum);
    slot.quickControls = { ...slot.quickControls, [name]: value };
    switch (name) {
      case 'cutoffHz':
        part.setSettings({ filter: { ...part.params.filter, cutoffHz: value } });
        break;
      case 'reverbWet':
        part.setSettings({
          effects: part.params.effects.map((effect, index) =>
            index === reverbIndex ? { ...effect, wet: value } : effect,
          ),
        });
        break;
      case 'volume':
        part.setVolume(value);
        break;
    }
  }

  private createSlot({ sound, volume, transpose }: SlotSound): Slot {
    const effects = ensureReverb(sound.engineParams.effects);
    const engineParams = { ...sound.engineParams, effects };
    const part = this.synth.createPart({ ...sound, engineParams }, volume);
    const reverbIndex = effects.map(({ type }) => type).lastIndexOf('reverb');
    const { cutoffHz } = engineParams.filter;
    const quickControls = { cutoffHz, reverbWet: effects[reverbIndex].wet, volume };
    return { part, transpose, reverbIndex, quickControls };
  }
}
