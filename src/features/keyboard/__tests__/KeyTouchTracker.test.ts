import { createKeyFrames, findNoteAtPoint } from '../keyboardLayout';
import { KeyTouchTracker } from '../KeyTouchTracker';

function createTracker() {
  const events: string[] = [];
  const router = {
    pressKey: (note: number) => events.push(`on ${note}`),
    releaseKey: (note: number) => events.push(`off ${note}`),
  };
  return { events, tracker: new KeyTouchTracker(router, () => {}) };
}

test('starts the next note of a glissando before it releases the last', () => {
  const { events, tracker } = createTracker();

  [60, 60, 62, null].forEach(note => tracker.moveTouch(1, note));

  expect(events).toEqual(['on 60', 'on 62', 'off 60', 'off 62']);
});

test('holds a key while a second touch is still on it', () => {
  const { events, tracker } = createTracker();
  tracker.moveTouch(1, 60);
  tracker.moveTouch(2, 60);

  tracker.moveTouch(1, null);

  expect(events).toEqual(['on 60']);
});

test('releases every note of a chord', () => {
  const { events, tracker } = createTracker();
  tracker.moveTouch(1, 60);
  tracker.moveTouch(2, 64);

  tracker.releaseAll();

  expect(events).toEqual(['on 60', 'on 64', 'off 60', 'off 64']);
});

test.each([
  ['a black key', 0.9, 0.2, 61],
  ['the white key below a black key', 0.9, 0.9, 60],
  ['the boundary of E and F', 2.95, 0.2, 64],
  ['a point above the keys', 0.5, -0.1, null],
  ['a point past the last key', 8.1, 0.5, null],
])('finds the note at %s', (_description, x, y, expectedNote) => {
  expect(findNoteAtPoint(createKeyFrames(60, 8), x, y)).toBe(expectedNote);
});
