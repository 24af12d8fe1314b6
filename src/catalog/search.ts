/** An item's text, normalised once so that a keystroke only compares strings. */
export interface SearchText {
  /** Each word is preceded by a space, so that a word prefix is a substring. */
  readonly name: string;
  readonly nameWithoutSpaces: string;
  readonly keywords: string;
}

interface SearchTerm {
  readonly text: string;
  readonly wordPrefix: string;
}

/** Letters that Unicode does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['‘’]/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u2015“”]+/g;
const MIN_PLURAL_LENGTH = 4;

function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(/[ßæœøłđı]/g, letter => LETTER_REPLACEMENTS[letter]);
}

/** Returns lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  const lowercaseText = NON_ASCII_PATTERN.test(text) ? removeAccents(text) : text.toLowerCase();
  return lowercaseText.replace(APOSTROPHE_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').trim();
}

export function createSearchText(name: string, keywords: readonly string[]): SearchText {
  const normalizedName = normalizeSearchText(name);
  return {
    name: ` ${normalizedName}`,
    nameWithoutSpaces: normalizedName.replace(/ /g, ''),
    keywords: ` ${normalizeSearchText(keywords.join(' '))}`,
  };
}

/** Terms match as prefixes, so dropping a final "s" lets "pianos" find "piano". */
function parseTerms(query: string): SearchTerm[] {
  return normalizeSearchText(query)
    .split(' ')
    .filter(Boolean)
    .map(term => (term.length >= MIN_PLURAL_LENGTH ? term.replace(/([^s])s$/, '$1') : term))
    .map(text => ({ text, wordPrefix: ` ${text}` }));
}

function matchTerms(searchText: SearchText, terms: readonly SearchTerm[]): 'name' | 'other' | null {
  let isNameMatch = true;
  // An index loop: without a JIT, an iterator or a callback costs more than the comparisons.
  for (let index = 0; index < terms.length; index++) {
    const { text, wordPrefix } = terms[index];
    if (searchText.nameWithoutSpaces.includes(text)) {
      isNameMatch &&= searchText.name.includes(wordPrefix);
    } else if (searchText.keywords.includes(wordPrefix)) {
      isNameMatch = false;
    } else {
      return null;
    }
  }
  return isNameMatch ? 'name' : 'other';
}

/**
 * Returns the items that match every word of `query`, in any order. Items whose name has a word
 * beginning with each term come first; the order of `items` is otherwise kept.
 */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getSearchText: (item: Item) => SearchText,
): readonly Item[] {
  const terms = parseTerms(query);
  if (terms.length === 0) {
    return items;
  }
  const nameMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const item of items) {
    const match = matchTerms(getSearchText(item), terms);
    if (match !== null) {
      (match === 'name' ? nameMatches : otherMatches).push(item);
    }
  }
  return nameMatches.concat(otherMatches);
}
