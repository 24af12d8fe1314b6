import { z } from 'zod';
import { soundSettingsSchema, type SoundSettings } from '../synth/soundSettings';
import { nameSchema } from '../utilities/documentName';

export const presetSchema = z.object({
  id: z.string(),
  name: nameSchema,
  baseSoundId: z.string().min(1),
  ...soundSettingsSchema.shape,
  updatedAt: z.string(),
});

export type Preset = z.infer<typeof presetSchema>;

/** Returns only the editable fields of a preset or of `engineParams`. */
export function pickSoundSettings(source: SoundSettings): SoundSettings {
  const { envelope, filter, effects, groove, voiceMode, glideSeconds } = source;
  return { envelope, filter, effects, groove, voiceMode, glideSeconds };
}

/** The schemas fix the key order, so equal settings serialise identically. */
export function areSettingsEqual(first: SoundSettings, second: SoundSettings): boolean {
  return JSON.stringify(pickSoundSettings(first)) === JSON.stringify(pickSoundSettings(second));
}
