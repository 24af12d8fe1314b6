import { z } from 'zod';
import { PARAMETERS, type ParameterDefinition } from './parameters';
import {
  createParameterSchema,
  createParameterShape,
  FILTER_TYPES,
  soundSettingsSchema,
} from './soundSettings';

const MAX_SOURCE_COUNT = 6;
const MAX_HARMONIC_COUNT = 64;
const WAVE_SHAPES = ['sine', 'triangle', 'sawtooth', 'square', 'pulse'] as const;
const NOISE_COLORS = ['white', 'pink', 'brown'] as const;
export const LFO_SHAPES = ['sine', 'triangle', 'square', 'rampUp', 'rampDown', 'random'] as const;
export const DRUM_PIECE_NAMES = [
  'kick',
  'snare',
  'rim',
  'clap',
  'tom',
  'closedHat',
  'openHat',
  'crash',
  'ride',
  'cowbell',
  'tambourine',
  'conga',
  'timbale',
  'shaker',
  'woodblock',
  'guiro',
  'whistle',
  'triangle',
] as const;

function createNumberSchema({ minimum, maximum, unit }: ParameterDefinition): z.ZodNumber {
  const schema = z.number().min(minimum).max(maximum);
  return unit === 'count' ? schema.int() : schema;
}

/** Returns a shape without defaults, for values that override another table. */
function createOverrideShape<Name extends string>(
  group: Record<Name, ParameterDefinition>,
): Record<Name, z.ZodOptional<z.ZodNumber>> {
  const entries = Object.entries<ParameterDefinition>(group).map(([name, definition]) => [
    name,
    createNumberSchema(definition).optional(),
  ]);
  return Object.fromEntries(entries);
}

const sourceEnvelopeSchema = z.strictObject(createParameterShape(PARAMETERS.sourceEnvelope));

const layerShape = {
  ...createParameterShape(PARAMETERS.source),
  envelope: sourceEnvelopeSchema.optional(),
  filter: z
    .strictObject({
      type: z.enum(FILTER_TYPES).default('bandpass'),
      ...createParameterShape(PARAMETERS.sourceFilter),
    })
    .optional(),
};

const unisonSchema = z
  .strictObject({
    ...createParameterShape(PARAMETERS.unison),
    voiceCount: createNumberSchema(PARAMETERS.unison.voiceCount).default(
      PARAMETERS.unison.voiceCount.defaultValue,
    ),
  })
  .prefault({});

const drumPieceSchema = z.strictObject({
  ...createOverrideShape(PARAMETERS.drumPiece),
  noiseFilterType: z.enum(FILTER_TYPES).optional(),
});

const sourceSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('wave'),
    shape: z.enum(WAVE_SHAPES),
    pulseWidth: createParameterSchema(PARAMETERS.wave.pulseWidth),
    unison: unisonSchema,
    ...layerShape,
  }),
  z.strictObject({
    type: z.literal('harmonics'),
    amplitudes: z
      .array(createNumberSchema(PARAMETERS.harmonic.amplitude))
      .min(1)
      .max(MAX_HARMONIC_COUNT),
    unison: unisonSchema,
    ...layerShape,
  }),
  z.strictObject({
    type: z.literal('fm'),
    ...createParameterShape(PARAMETERS.fm),
    indexEnvelope: sourceEnvelopeSchema.optional(),
    ...layerShape,
  }),
  z.strictObject({
    type: z.literal('noise'),
    color: z.enum(NOISE_COLORS).default('white'),
    ...layerShape,
  }),
  z.strictObject({
    type: z.literal('sample'),
    sampleSetId: z.string().min(1),
    ...layerShape,
  }),
  z.strictObject({
    type: z.literal('drums'),
    pieces: z.partialRecord(z.enum(DRUM_PIECE_NAMES), drumPieceSchema).default({}),
  }),
]);

const modulationSchema = z.strictObject({
  ...createParameterShape(PARAMETERS.tracking),
  filterEnvelope: z.strictObject(createParameterShape(PARAMETERS.filterEnvelope)).optional(),
  pitchEnvelope: z.strictObject(createParameterShape(PARAMETERS.pitchEnvelope)).optional(),
  lfo: z
    .strictObject({
      shape: z.enum(LFO_SHAPES).default('sine'),
      ...createParameterShape(PARAMETERS.lfo),
    })
    .optional(),
});

/** The complete description of a sound; docs/sound-design.md is its reference. */
export const engineParamsSchema = z.strictObject({
  schemaVersion: z.literal(1),
  sources: z
    .array(sourceSchema)
    .min(1)
    .max(MAX_SOURCE_COUNT)
    .refine(sources => sources.filter(source => source.type === 'sample').length <= 1, {
      message: 'sources must contain at most one source of type "sample"',
    })
    .refine(sources => sources.length === 1 || sources.every(source => source.type !== 'drums'), {
      message: 'a source of type "drums" must be the only entry of sources',
    }),
  modulation: modulationSchema.prefault({}),
  level: createParameterSchema(PARAMETERS.output.level),
  ...soundSettingsSchema.shape,
});

export type EngineParams = z.infer<typeof engineParamsSchema>;
/** `EngineParams` with its defaults omitted, as the catalogue stores it. */
export type EngineParamsInput = z.input<typeof engineParamsSchema>;
export type Modulation = EngineParams['modulation'];
export type Source = z.infer<typeof sourceSchema>;
export type SourceOfType<Type extends Source['type']> = Extract<Source, { type: Type }>;
/** A source that follows the key, as opposed to a drum kit. */
export type LayerSource = Exclude<Source, { type: 'drums' }>;
export type DrumPieceName = (typeof DRUM_PIECE_NAMES)[number];

/** Returns the id of the sound's sample set, or null for a synthesised sound. */
export function getSampleSetId(engineParams: EngineParams): string | null {
  return engineParams.sources.find(source => source.type === 'sample')?.sampleSetId ?? null;
}
