import openApi from '../../server/openapi.json';
import { PARAMETERS } from '../../src/synth/parameters';
import {
  ARPEGGIATOR_MODES,
  ARPEGGIATOR_RATES,
  EFFECT_TYPES,
  FILTER_TYPES,
  MAX_EFFECT_COUNT,
  soundSettingsSchema,
  VOICE_MODES,
} from '../../src/synth/soundSettings';
import { MAX_SLOT_COUNT } from '../../src/setups/liveSetup';
import { MAX_NAME_LENGTH } from '../../src/utilities/documentName';

const { schemas } = openApi.components;

/** The server's schemas for each group of the parameter table that presets and setups store. */
const SCHEMAS_BY_GROUP = {
  envelope: [schemas.Envelope],
  filter: [schemas.Filter],
  groove: [schemas.Groove],
  voice: [schemas.PresetContent],
  effect: [
    schemas.ReverbEffect,
    schemas.DelayEffect,
    schemas.ChorusEffect,
    schemas.DistortionEffect,
    schemas.CompressorEffect,
  ],
  reverb: [schemas.ReverbParams],
  delay: [schemas.DelayParams],
  chorus: [schemas.ChorusParams],
  distortion: [schemas.DistortionParams],
  compressor: [schemas.CompressorParams],
  slot: [schemas.LiveSlot],
} satisfies Partial<Record<keyof typeof PARAMETERS, unknown>>;

function getRanges(fields: object) {
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, field]) => 'minimum' in field)
      .map(([name, { minimum, maximum }]) => [name, { minimum, maximum }]),
  );
}

test.each(Object.keys(SCHEMAS_BY_GROUP) as (keyof typeof SCHEMAS_BY_GROUP)[])(
  'the server has the same %s ranges as the app',
  group => {
    for (const schema of SCHEMAS_BY_GROUP[group]) {
      expect(getRanges(schema.properties)).toEqual(getRanges(PARAMETERS[group]));
    }
  },
);

test('the server has the same choices as the app', () => {
  const { effects, voiceMode } = schemas.PresetContent.properties;

  expect(schemas.Filter.properties.type.enum).toEqual(FILTER_TYPES);
  expect(schemas.Groove.properties.arpeggiatorMode.enum).toEqual(ARPEGGIATOR_MODES);
  expect(schemas.Groove.properties.rate.enum).toEqual(ARPEGGIATOR_RATES);
  expect(voiceMode.enum).toEqual(VOICE_MODES);
  expect(new Set(Object.keys(effects.items.discriminator.mapping))).toEqual(new Set(EFFECT_TYPES));
});

test('the server has the same length limits as the app', () => {
  expect(schemas.PresetContent.properties.name.maxLength).toBe(MAX_NAME_LENGTH);
  expect(schemas.PresetContent.properties.effects.maxItems).toBe(MAX_EFFECT_COUNT);
  expect(schemas.LiveSetupContent.properties.name.maxLength).toBe(MAX_NAME_LENGTH);
  expect(schemas.LiveSetupContent.properties.slots.maxItems).toBe(MAX_SLOT_COUNT);
});

test('the server stores every sound setting', () => {
  expect(schemas.PresetContent.required).toEqual(
    expect.arrayContaining(Object.keys(soundSettingsSchema.shape)),
  );
});
