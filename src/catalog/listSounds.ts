import { CATEGORIES, type CatalogSound } from './catalogTypes';

/** Returns the sounds on offer, grouped by category and otherwise in catalogue order. */
export function listSounds(sounds: ReadonlyMap<string, CatalogSound>): CatalogSound[] {
  const listedSounds = [...sounds.values()].filter(sound => !sound.withdrawn);
  return CATEGORIES.flatMap(category => listedSounds.filter(sound => sound.category === category));
}
