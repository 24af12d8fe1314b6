import { z } from 'zod';
import { PARAMETERS, type ParameterDefinition } from './parameters';

export const MAX_EFFECT_COUNT = 4;
export const FILTER_TYPES = ['lowpass', 'highpass', 'bandpass'] as const;
export const EFFECT_TYPES = ['reverb', 'delay', 'chorus', 'distortion', 'compressor'] as const;
export const ARPEGGIATOR_MODES = ['off', 'up', 'down', 'random'] as const;
/** Note divisions of the metronome tempo; `T` is a triplet. */
export const ARPEGGIATOR_RATES = ['1/4', '1/8', '1/8T', '1/16', '1/16T', '1/32'] as const;
export const VOICE_MODES = ['poly', 'mono'] as const;

type ParameterSchema = z.ZodDefault<z.ZodNumber>;

export function createParameterSchema(definition: ParameterDefinition): ParameterSchema {
  return z
    .number()
    .min(definition.minimum)
    .max(definition.maximum)
    .default(definition.defaultValue);
}

export function createParameterShape<Name extends string>(
  group: Record<Name, ParameterDefinition>,
): Record<Name, ParameterSchema> {
  const entries = Object.entries<ParameterDefinition>(group).map(([name, definition]) => [
    name,
    createParameterSchema(definition),
  ]);
  return Object.fromEntries(entries);
}

const wet = createParameterSchema(PARAMETERS.effect.wet);

export const effectSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('reverb'),
    wet,
    params: z.strictObject(createParameterShape(PARAMETERS.reverb)).prefault({}),
  }),
  z.strictObject({
    type: z.literal('delay'),
    wet,
    params: z.strictObject(createParameterShape(PARAMETERS.delay)).prefault({}),
  }),
  z.strictObject({
    type: z.literal('chorus'),
    wet,
    params: z.strictObject(createParameterShape(PARAMETERS.chorus)).prefault({}),
  }),
  z.strictObject({
    type: z.literal('distortion'),
    wet,
    params: z.strictObject(createParameterShape(PARAMETERS.distortion)).prefault({}),
  }),
  z.strictObject({
    type: z.literal('compressor'),
    wet,
    params: z.strictObject(createParameterShape(PARAMETERS.compressor)).prefault({}),
  }),
]);

/** The part of a sound that a player edits and a preset stores. Parsing fills in defaults. */
export const soundSettingsSchema = z.object({
  envelope: z.strictObject(createParameterShape(PARAMETERS.envelope)).prefault({}),
  filter: z
    .strictObject({
      type: z.enum(FILTER_TYPES).default('lowpass'),
      ...createParameterShape(PARAMETERS.filter),
    })
    .prefault({}),
  effects: z.array(effectSchema).max(MAX_EFFECT_COUNT).default([]),
  groove: z
    .strictObject({
      arpeggiatorMode: z.enum(ARPEGGIATOR_MODES).default('off'),
      rate: z.enum(ARPEGGIATOR_RATES).default('1/8'),
      ...createParameterShape(PARAMETERS.groove),
    })
    .prefault({}),
  voiceMode: z.enum(VOICE_MODES).default('poly'),
  ...createParameterShape(PARAMETERS.voice),
});

export type SoundSettings = z.infer<typeof soundSettingsSchema>;
export type Effect = z.infer<typeof effectSchema>;
export type EffectType = Effect['type'];
