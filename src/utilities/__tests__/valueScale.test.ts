import { convertPositionToValue, convertValueToPosition, getAdjacentValue } from '../valueScale';

const FREQUENCY_RANGE = { minimum: 20, maximum: 20000, scale: 'logarithmic' } as const;

test('gives each decade of a logarithmic range the same travel', () => {
  expect(
    [0, 1 / 3, 2 / 3, 1].map(position => convertPositionToValue(position, FREQUENCY_RANGE)),
  ).toEqual([20, 200, 2000, 20000]);
});

test.each([0, 0.25, 2])('round-trips %d in a logarithmic range that starts at 0', value => {
  const range = { minimum: 0, maximum: 2, scale: 'logarithmic' } as const;

  expect(convertPositionToValue(convertValueToPosition(value, range), range)).toBe(value);
});

test('rounds to the step without floating-point residue', () => {
  expect(convertPositionToValue(0.571, { minimum: 0, maximum: 1, step: 0.01 })).toBe(0.57);
});

test('steps an integer range by one', () => {
  expect(getAdjacentValue(0, -1, { minimum: -24, maximum: 24, step: 1 })).toBe(-1);
});

test('does not step past the maximum', () => {
  expect(getAdjacentValue(20000, 1, FREQUENCY_RANGE)).toBe(20000);
});
