import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import type { CatalogSound, SoundPack } from '../../../src/catalog/catalogTypes';
import {
  decodeSampleSet,
  readPackIndex,
  type AudioDecoder,
  type ByteReader,
} from '../../../src/packs/packFile';
import { engineParamsSchema, getSampleSetId } from '../../../src/synth/engineParams';
import type { PlayableSound } from '../../../src/synth/playableSound';
import { SERVER_DIRECTORY, requireServerPython } from '../serverPython';

export interface ExportedCatalog {
  readonly packs: readonly SoundPack[];
  readonly sounds: readonly CatalogSound[];
  /** The absolute path of each sampled pack's file, by pack id. */
  readonly packFiles: Readonly<Record<string, string>>;
}

/** Builds `soundIds`, or every sound, from server/catalog/. It needs no database. */
export function exportCatalog(soundIds?: readonly string[]): ExportedCatalog {
  const selection = soundIds ? [`--sound=${soundIds.join(',')}`] : [];
  const { status, stdout, stderr } = spawnSync(
    requireServerPython(),
    ['-m', 'versine.catalog', 'export', ...selection],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8', maxBuffer: Infinity },
  );
  if (status !== 0) {
    throw new Error(stderr.trim());
  }
  return JSON.parse(stdout);
}

/** Samples are read from the pack file and decoded as on the phone. */
export async function loadCatalogSound(
  catalog: ExportedCatalog,
  soundId: string,
  decoder: AudioDecoder,
): Promise<PlayableSound> {
  const sound = catalog.sounds.find(({ id }) => id === soundId);
  if (!sound) {
    throw new Error(`No sound has the id ${soundId}`);
  }
  const engineParams = engineParamsSchema.parse(sound.engineParams);
  const sampleSetId = getSampleSetId(engineParams);
  if (!sampleSetId) {
    return { engineParams, sampleZones: [] };
  }
  const packBytes = fs.readFileSync(catalog.packFiles[sound.packId]);
  const readBytes: ByteReader = async (offset, byteLength) =>
    Uint8Array.from(packBytes.subarray(offset, offset + byteLength)).buffer;
  const index = await readPackIndex(readBytes);
  return {
    engineParams,
    sampleZones: await decodeSampleSet(readBytes, index, sampleSetId, decoder),
  };
}
