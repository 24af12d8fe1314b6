import { z } from 'zod';
import { CHANNEL_COUNT, DEFAULT_BEND_RANGE } from '../midi/constants';

export const BEND_RANGE_LIMITS = { minimum: 1, maximum: 24 } as const;
export const SMOOTHING_LIMITS = { minimum: 0, maximum: 100 } as const;
export const MIDI_CHANNEL_LIMITS = { minimum: 1, maximum: CHANNEL_COUNT } as const;
/** In the order of their wire values. */
export const SENSITIVITY_CURVES = ['soft', 'linear', 'hard'] as const;

function createIntegerSchema(limits: { minimum: number; maximum: number }): z.ZodNumber {
  return z.number().int().min(limits.minimum).max(limits.maximum);
}

export const instrumentSettingsSchema = z.object({
  bendRange: createIntegerSchema(BEND_RANGE_LIMITS),
  smoothing: createIntegerSchema(SMOOTHING_LIMITS),
  curve: z.enum(SENSITIVITY_CURVES),
  midiChannel: createIntegerSchema(MIDI_CHANNEL_LIMITS),
});

/** The settings of one smart instrument. */
export type InstrumentSettings = Readonly<z.infer<typeof instrumentSettingsSchema>>;

export const DEFAULT_INSTRUMENT_SETTINGS: InstrumentSettings = {
  bendRange: DEFAULT_BEND_RANGE,
  smoothing: 10,
  curve: 'linear',
  midiChannel: 1,
};
