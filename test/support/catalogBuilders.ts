import { createHash } from 'node:crypto';
import type { CatalogSound, SoundPack } from '../../src/catalog/catalogTypes';

export function buildPack(overrides: Partial<SoundPack> = {}): SoundPack {
  return {
    id: 'test-pack',
    name: 'Test Pack',
    description: 'Sounds for tests.',
    productId: null,
    free: true,
    sizeBytes: 0,
    sha256: null,
    version: 1,
    withdrawn: false,
    ...overrides,
  };
}

export function buildSound(overrides: Partial<CatalogSound> = {}): CatalogSound {
  return {
    id: 'test-sound',
    packId: 'test-pack',
    name: 'Test Sound',
    category: 'synth',
    tags: [],
    engineParams: { schemaVersion: 1, sources: [{ type: 'wave', shape: 'sawtooth' }] },
    sampleUrl: null,
    sampleRootNote: null,
    version: 1,
    withdrawn: false,
    ...overrides,
  };
}

/** The sound's sample set has the sound's id. */
export function buildSampledSound(id: string, overrides: Partial<CatalogSound> = {}): CatalogSound {
  return buildSound({
    id,
    engineParams: { schemaVersion: 1, sources: [{ type: 'sample', sampleSetId: id }] },
    sampleUrl: `/previews/${id}`,
    sampleRootNote: 60,
    ...overrides,
  });
}

/** Returns a pack file with one zone a sample set, whose audio bytes are the given text. */
export function buildPackFile(audioBySampleSetId: Record<string, string>): Uint8Array<ArrayBuffer> {
  let offset = 0;
  const sampleSets = Object.entries(audioBySampleSetId).map(([id, audio]) => {
    const range = { lowNote: 0, highNote: 127, lowVelocity: 1, highVelocity: 127 };
    const zone = { ...range, rootNote: 60, loop: null, offset, byteLength: audio.length };
    offset += audio.length;
    return [id, { zones: [zone] }];
  });
  const index = JSON.stringify({ sampleSets: Object.fromEntries(sampleSets) });
  const file = Buffer.from(`VPK1....${index}${Object.values(audioBySampleSetId).join('')}`);
  file.writeUInt32LE(index.length, 4);
  return new Uint8Array(file);
}

export function describePackFile(file: Uint8Array): Pick<SoundPack, 'sizeBytes' | 'sha256'> {
  return { sizeBytes: file.length, sha256: createHash('sha256').update(file).digest('hex') };
}
