import { formatCents, formatNoteName, formatSpokenNoteName } from '../noteNames';
import {
  convertBendToSemitones,
  convertFrequencyToPitch,
  convertPitchToFrequency,
  findNearestNote,
} from '../pitch';

test('converts middle C to 261.63 Hz', () => {
  expect(convertPitchToFrequency(60)).toBeCloseTo(261.63, 2);
});

test('follows the A4 reference', () => {
  expect(convertPitchToFrequency(81, 415)).toBe(830);
});

test('reads 445 Hz as A4, about 20 cents sharp', () => {
  expect(findNearestNote(convertFrequencyToPitch(445))).toEqual({
    note: 69,
    cents: expect.closeTo(19.56, 2),
  });
});

test.each([
  [0, -2],
  [8192, 0],
  [16383, 2],
])('converts bend %i to %i semitones at a range of 2', (bend, expected) => {
  expect(convertBendToSemitones(bend, 2)).toBeCloseTo(expected, 3);
});

test.each([
  [60, 'C4'],
  [70, 'A#4'],
  [0, 'C-1'],
  [-1, 'B-2'],
])('names note %i %s', (note, expected) => {
  expect(formatNoteName(note)).toBe(expected);
});

test('spells out a sharp for screen readers', () => {
  expect(formatSpokenNoteName(61)).toBe('C sharp 4');
});

test.each([
  [3.2, '+3 cents'],
  [-1, '−1 cent'],
  [-0.02, '0 cents'],
])('formats %d as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});
