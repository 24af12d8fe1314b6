import type { QuickControls } from '../midiRouting/MidiRouter';
import { PARAMETERS, type ParameterDefinition } from '../synth/parameters';

export type QuickControlName = keyof QuickControls;

export const QUICK_CONTROL_NAMES = ['cutoffHz', 'reverbWet', 'volume'] as const;

export const QUICK_CONTROL_PARAMETERS: Record<QuickControlName, ParameterDefinition> = {
  cutoffHz: PARAMETERS.filter.cutoffHz,
  reverbWet: PARAMETERS.effect.wet,
  volume: PARAMETERS.slot.volume,
};
