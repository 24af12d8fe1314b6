import { createTracePath } from '../tracePath';

function buildReading(note, cents) {
  return { note, cents, frequencyHz: 440, isInTune: false };
}

test('draws sharp above the centre line and flat below it', () => {
  const history = [buildReading(69, 50), buildReading(69, 0), buildReading(69, -50)];

  expect(createTracePath(history, 100, 42)).toContain('M0.0 1.0L50.0 21.0L100.0 41.0');
});

test('breaks the line at a silence', () => {
  expect(createTracePath([buildReading(69, 0), null, buildReading(69, 0)], 100, 42)).not.toContain(
    'L',
  );
});

test('breaks the line at a new note', () => {
  expect(createTracePath([buildReading(69, 49), buildReading(70, -49)], 100, 42)).not.toContain(
    'L',
  );
});
