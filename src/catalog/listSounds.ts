import type { CatalogState } from './Catalog';
import { CATEGORIES, type CatalogSound } from './catalogTypes';

/** Returns the sounds on offer by category, free ones first, and otherwise in catalogue order. */
export function listSounds({
  sounds,
  packs,
}: Pick<CatalogState, 'sounds' | 'packs'>): CatalogSound[] {
  const listedSounds = [...sounds.values()].filter(sound => !sound.withdrawn);
  const isFree = (sound: CatalogSound): boolean => packs.get(sound.packId)?.free === true;
  const orderedSounds = listedSounds
    .filter(isFree)
    .concat(listedSounds.filter(sound => !isFree(sound)));
  return CATEGORIES.flatMap(category => orderedSounds.filter(sound => sound.category === category));
}
