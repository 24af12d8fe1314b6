import type { components } from '../../src/api/generated/schema';
import bundledCatalog from '../../src/catalog/generated/bundledCatalog.json';

type Catalog = components['schemas']['Catalog'];

const PAID_SOUND_COUNT = 3;
const { version, packs, sounds } = bundledCatalog as Catalog;

export const PAID_PACK = {
  ...packs[0],
  id: 'in-memory',
  name: 'In-Memory Pack',
  description: 'Copies of three free sounds, for trying a purchase without the real server.',
  productId: 'in_memory_pack',
  free: false,
};

const paidSounds = sounds.slice(0, PAID_SOUND_COUNT).map(sound => ({
  ...sound,
  id: `${PAID_PACK.id}-${sound.id}`,
  packId: PAID_PACK.id,
  name: `Paid ${sound.name}`,
}));

/** The bundled catalogue and one paid pack. No pack has samples. */
export const FIXED_CATALOG: Catalog = {
  version,
  packs: [...packs, PAID_PACK],
  sounds: [...sounds, ...paidSounds],
};
