import { formatLastPlayed, getSignalBarCount } from '../deviceFormatters';

const SUNDAY_MORNING_MS = new Date(2027, 0, 10, 0, 30).getTime();

test.each([
  [new Date(2027, 0, 10, 0, 5), 'Last played today'],
  [new Date(2027, 0, 9, 23, 55), 'Last played yesterday'],
  [new Date(2027, 0, 8, 20), 'Last played on Friday'],
  [new Date(2027, 0, 3, 20), 'Last played on 3 Jan 2027'],
])('formats %s as "%s"', (date, expected) => {
  expect(formatLastPlayed(date.toISOString(), SUNDAY_MORNING_MS)).toBe(expected);
});

test.each([
  [-100, 1],
  [-80, 2],
  [-62, 3],
  [-40, 4],
])('shows %i dBm as %i bars', (rssi, expected) => {
  expect(getSignalBarCount(rssi)).toBe(expected);
});
