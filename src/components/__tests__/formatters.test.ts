import {
  formatByteCount,
  formatDuration,
  formatFrequency,
  formatSignedInteger,
} from '../formatters';

test.each([
  [0.8, '0.8 Hz'],
  [500, '500 Hz'],
  [999.7, '1 kHz'],
  [2430, '2.4 kHz'],
])('formats %d Hz as "%s"', (value, expectedText) => {
  expect(formatFrequency(value)).toBe(expectedText);
});

test.each([
  [0.42, '420 ms'],
  [0.9999, '1 s'],
  [1.23, '1.2 s'],
])('formats %d seconds as "%s"', (value, expectedText) => {
  expect(formatDuration(value)).toBe(expectedText);
});

test.each([
  [7, '+7'],
  [-12, '−12'],
  [-0.2, '0'],
])('formats the offset %d as "%s"', (value, expectedText) => {
  expect(formatSignedInteger(value)).toBe(expectedText);
});

test.each([
  [640_000, '640 KB'],
  [999_900, '1 MB'],
  [14_200_000, '14 MB'],
])('formats %d bytes as "%s"', (value, expectedText) => {
  expect(formatByteCount(value)).toBe(expectedText);
});
