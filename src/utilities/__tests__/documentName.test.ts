import { getNameError, nameSchema } from '../documentName';

test('counts code points, not UTF-16 units', () => {
  expect(getNameError('🎹'.repeat(40))).toBeNull();
});

test('refuses 41 characters with the length message', () => {
  expect(getNameError('x'.repeat(41))).toBe('That name is too long. Use 40 characters or fewer.');
});

test('refuses a name of only spaces', () => {
  expect(getNameError('  \u00a0 ')).toBe('Enter a name.');
});

test.each(['a\u0000b', 'a\ud800b'])('refuses the unstorable name %j', name => {
  expect(getNameError(name)).toBe('That name has a hidden character. Type it again.');
});

test('stores decomposed accents and stray spaces as clean input', () => {
  expect(nameSchema.parse('  Cafe\u0301 \t Pad ')).toBe('Café Pad');
});
