import { engineParamsSchema, type EngineParams } from '../synth/engineParams';
import type { CatalogSound } from './catalogTypes';

const engineParamsBySound = new WeakMap<CatalogSound, EngineParams | null>();

/**
 * Parses a sound on first use, which keeps start-up short. Returns null when the sound needs a
 * newer app version.
 */
export function getEngineParams(sound: CatalogSound): EngineParams | null {
  let engineParams = engineParamsBySound.get(sound);
  if (engineParams === undefined) {
    engineParams =
      engineParamsSchema.safeParse(sound.engineParams).data ??
      engineParamsSchema.safeParse(sound.bundledEngineParams).data ??
      null;
    engineParamsBySound.set(sound, engineParams);
  }
  return engineParams;
}
