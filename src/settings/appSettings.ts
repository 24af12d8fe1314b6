import { z } from 'zod';
import type { KeyValueStorage } from '../platform/storage';
import type { ParameterDefinition } from '../synth/parameters';
import { loadStoredState, type StoredState } from './storedState';

export const SETTING_RANGES = {
  a4Hz: { minimum: 415, maximum: 466, defaultValue: 440, unit: 'hertz' },
  metronomeBpm: { minimum: 20, maximum: 300, defaultValue: 120, unit: 'factor' },
  beatsPerBar: { minimum: 1, maximum: 12, defaultValue: 4, unit: 'factor' },
  metronomeVolume: { minimum: 0, maximum: 1, defaultValue: 0.8, unit: 'ratio' },
} as const satisfies Record<string, ParameterDefinition>;

/** The key of the instrument for which the tuner names notes. */
export const TUNER_KEYS = ['C', 'Bb', 'Eb', 'F'] as const;

function restrictToRange(schema: z.ZodNumber, range: ParameterDefinition): z.ZodCatch<z.ZodNumber> {
  return schema.min(range.minimum).max(range.maximum).catch(range.defaultValue);
}

const appSettingsSchema = z.object({
  a4Hz: restrictToRange(z.number(), SETTING_RANGES.a4Hz),
  tunerKey: z.enum(TUNER_KEYS).catch('C'),
  metronomeBpm: restrictToRange(z.int(), SETTING_RANGES.metronomeBpm),
  beatsPerBar: restrictToRange(z.int(), SETTING_RANGES.beatsPerBar),
  metronomeVolume: restrictToRange(z.number(), SETTING_RANGES.metronomeVolume),
  isAccentEnabled: z.boolean().catch(true),
  lastSetupId: z.string().nullable().catch(null),
  hasCompletedOnboarding: z.boolean().catch(false),
});

export type AppSettings = z.infer<typeof appSettingsSchema>;
export type SettingsService = StoredState<AppSettings>;

export const APP_SETTINGS_KEY = 'appSettings';

export function loadAppSettings(storage: KeyValueStorage): Promise<SettingsService> {
  return loadStoredState(storage, APP_SETTINGS_KEY, appSettingsSchema);
}
