import { formatNoteName } from '../../midi/noteNames';
import { createReading, getWrittenNote } from '../tunerReading';

function getDetunedA4(cents) {
  return 440 * 2 ** (cents / 1200);
}

test('reads 445 Hz as A4, about 20 cents sharp', () => {
  expect(createReading(445, 440)).toMatchObject({ note: 69, cents: expect.closeTo(19.56) });
});

test('measures against the reference pitch', () => {
  expect(createReading(415, 415)).toMatchObject({ note: 69, cents: 0 });
});

test.each([
  [-2.9, true],
  [2.9, true],
  [3.5, false],
])('a new note %f cents off has isInTune %s', (cents, isInTune) => {
  expect(createReading(getDetunedA4(cents), 440).isInTune).toBe(isInTune);
});

test('stays in tune just past the boundary', () => {
  const previous = createReading(440, 440);

  expect(createReading(getDetunedA4(3.5), 440, previous).isInTune).toBe(true);
});

test.each([
  ['C', 60],
  ['Bb', 58],
  ['Eb', 51],
  ['F', 53],
] as const)('an instrument in %s reads concert note %i as C4', (tunerKey, concertNote) => {
  expect(formatNoteName(getWrittenNote(concertNote, tunerKey))).toBe('C4');
});
