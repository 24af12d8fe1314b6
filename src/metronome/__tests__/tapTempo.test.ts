import { createTapTempo } from '../tapTempo';

function getTempoAfterTaps(timesMs) {
  return timesMs.map(createTapTempo()).at(-1);
}

test('gives no tempo for one tap', () => {
  expect(getTempoAfterTaps([0])).toBeNull();
});

test('gives 120 BPM for four taps half a second apart', () => {
  expect(getTempoAfterTaps([0, 500, 1000, 1500])).toBe(120);
});

test('averages uneven taps and rounds the tempo', () => {
  expect(getTempoAfterTaps([0, 400, 900, 1310])).toBe(137);
});

test('uses only the last four taps', () => {
  expect(getTempoAfterTaps([0, 1500, 2000, 2500, 3000])).toBe(120);
});

test('continues after a pause of exactly 2 s', () => {
  expect(getTempoAfterTaps([0, 2000])).toBe(30);
});

test('starts again after a pause of more than 2 s', () => {
  expect(getTempoAfterTaps([0, 500, 2501, 3501])).toBe(60);
});

test('limits the tempo to 300 BPM', () => {
  expect(getTempoAfterTaps([0, 50])).toBe(300);
});

test('starts again when the clock is set back', () => {
  expect(getTempoAfterTaps([5000, 5500, 1000])).toBeNull();
});
