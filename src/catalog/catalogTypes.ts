import { z } from 'zod';

export const CATEGORIES = ['keys', 'synth', 'strings', 'pads', 'drums', 'fx'] as const;
export type Category = (typeof CATEGORIES)[number];

export const catalogSoundSchema = z.object({
  id: z.string().min(1),
  packId: z.string().min(1),
  name: z.string().min(1),
  category: z.enum(CATEGORIES),
  tags: z.array(z.string()),
  /** Validated on first use, by `getEngineParams`. */
  engineParams: z.unknown(),
  /** The one public sample of a sampled sound, relative to the API address. */
  sampleUrl: z.string().nullable(),
  sampleRootNote: z.number().nullable(),
  version: z.number(),
  /** A withdrawn sound is not offered, but presets based on it keep working. */
  withdrawn: z.boolean(),
});

export const soundPackSchema = z.object({
  // The id and checksum become part of a file name.
  id: z.string().regex(/^[\w-]+$/),
  name: z.string().min(1),
  description: z.string(),
  productId: z.string().nullable(),
  free: z.boolean(),
  /** 0 when the pack has no samples, and so nothing to download. */
  sizeBytes: z.int().min(0),
  sha256: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .nullable(),
  version: z.int().min(0),
  withdrawn: z.boolean(),
});

export interface CatalogSound extends z.infer<typeof catalogSoundSchema> {
  /** What this app version shipped with, for when the server's `engineParams` are too new for it. */
  readonly bundledEngineParams?: unknown;
}

export type SoundPack = z.infer<typeof soundPackSchema>;

const recordsSchema = z.array(z.looseObject({ id: z.string() }));

/** The body of `GET /catalog`. Each record is validated later, on its own. */
export const catalogChangesSchema = z.object({
  version: z.int().min(0),
  packs: recordsSchema,
  sounds: recordsSchema,
});

export type CatalogChanges = z.infer<typeof catalogChangesSchema>;
