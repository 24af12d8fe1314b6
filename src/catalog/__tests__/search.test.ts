import { createSearchText, searchItems } from '../search';

const SOUNDS = [
  { name: 'Tine Keys', keywords: ['electric piano'] },
  { name: 'Felt Piano', keywords: ['soft'] },
  { name: 'Célesta', keywords: [] },
  { name: 'E-Bow Lead', keywords: ['guitar'] },
  { name: 'Bjørn’s Bass', keywords: [] },
  { name: '夜のパッド', keywords: [] },
];

function findNames(query: string) {
  return searchItems(SOUNDS, query, sound => createSearchText(sound.name, sound.keywords)).map(
    sound => sound.name,
  );
}

test.each([
  ['any letter case', 'FELT', 'Felt Piano'],
  ['words in any order', 'piano felt', 'Felt Piano'],
  ['extra spaces', '  felt \t piano ', 'Felt Piano'],
  ['an unfinished word', 'fe pia', 'Felt Piano'],
  ['a name and a tag together', 'soft piano', 'Felt Piano'],
  ['a query without the accent', 'celesta', 'Célesta'],
  ['a query with an accent that the name lacks', 'tîne', 'Tine Keys'],
  ['a decomposed accent', 'ce\u0301lesta', 'Célesta'],
  ['a letter that has no decomposition', 'bjorn', 'Bjørn’s Bass'],
  ['a straight apostrophe', "bjorn's", 'Bjørn’s Bass'],
  ['a name typed without its hyphen', 'ebow', 'E-Bow Lead'],
  ['a plural', 'guitars', 'E-Bow Lead'],
  ['another script', 'パッド', '夜のパッド'],
])('matches %s', (_description, query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

test('ranks a name match before a tag match', () => {
  expect(findNames('piano')).toEqual(['Felt Piano', 'Tine Keys']);
});

test('requires every word to match', () => {
  expect(findNames('felt guitar')).toEqual([]);
});

test('returns everything for a blank query', () => {
  expect(findNames('  ')).toHaveLength(SOUNDS.length);
});

test('treats pattern characters as separators', () => {
  expect(findNames('(felt.*')).toEqual(['Felt Piano']);
});
