import type { CatalogSound, Category } from '../catalog/catalogTypes';
import {
  createSearchText,
  normalizeSearchText,
  searchItems,
  type SearchText,
} from '../catalog/search';
import type { Preset } from './preset';
import { getBaseSound, type SoundInventory, type SoundOrPreset } from './soundInventory';

export interface SoundFilter {
  readonly query: string;
  readonly category?: Category | null;
  /** When set, only these sounds and presets match. */
  readonly favoriteIds?: ReadonlySet<string> | null;
}

type CatalogMaps = Pick<SoundInventory, 'sounds' | 'packs'>;

const searchTextByItem = new WeakMap<SoundOrPreset, SearchText>();
const sortKeyByPreset = new WeakMap<Preset, string>();

function getKeywords({ packs }: CatalogMaps, sound: CatalogSound): string[] {
  return [sound.name, sound.category, packs.get(sound.packId)?.name ?? '', ...sound.tags];
}

/** A preset is also found by the name, category, pack and tags of its base sound. */
function getSearchText(catalog: CatalogMaps, item: SoundOrPreset): SearchText {
  let searchText = searchTextByItem.get(item);
  if (!searchText) {
    const baseSound = getBaseSound(catalog.sounds, item);
    searchText = createSearchText(item.name, baseSound ? getKeywords(catalog, baseSound) : []);
    if (baseSound) {
      searchTextByItem.set(item, searchText);
    }
  }
  return searchText;
}

export function filterSounds<Item extends SoundOrPreset>(
  catalog: CatalogMaps,
  items: readonly Item[],
  { query, category, favoriteIds }: SoundFilter,
): readonly Item[] {
  let matches = items;
  if (favoriteIds) {
    matches = matches.filter(item => favoriteIds.has(item.id));
  }
  if (category) {
    matches = matches.filter(item => getBaseSound(catalog.sounds, item)?.category === category);
  }
  return searchItems(matches, query, item => getSearchText(catalog, item));
}

/** Pads numbers, so that "Song 2" sorts before "Song 10". `localeCompare` is far slower on Hermes. */
function getSortKey(preset: Preset): string {
  let sortKey = sortKeyByPreset.get(preset);
  if (sortKey === undefined) {
    const name = normalizeSearchText(preset.name).replace(/\d+/g, digits =>
      digits.padStart(8, '0'),
    );
    sortKey = `${name}\0${preset.id}`;
    sortKeyByPreset.set(preset, sortKey);
  }
  return sortKey;
}

/** Sorts by name, ignoring case and accents. */
export function sortPresets(presets: ReadonlyMap<string, Preset>): Preset[] {
  return [...presets.values()]
    .map(preset => ({ preset, sortKey: getSortKey(preset) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(entry => entry.preset);
}
