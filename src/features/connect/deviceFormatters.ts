const DAY_MS = 86_400_000;
const DAYS_PER_WEEK = 7;
/** The signal strength, in dBm, at which each bar after the first appears. */
const SIGNAL_BAR_THRESHOLDS = [-85, -72, -58];

/** Returns 1 to 4. */
export function getSignalBarCount(rssi: number): number {
  return 1 + SIGNAL_BAR_THRESHOLDS.filter(threshold => rssi >= threshold).length;
}

function getLocalMidnightMs(date: Date): number {
  return new Date(date.getFullYear(), date.getMonth(), date.getDate()).getTime();
}

export function formatLastPlayed(isoDate: string, currentTimeMs: number): string {
  const date = new Date(isoDate);
  // Rounding absorbs the 23- and 25-hour days of daylight saving.
  const dayCount = Math.round(
    (getLocalMidnightMs(new Date(currentTimeMs)) - getLocalMidnightMs(date)) / DAY_MS,
  );
  if (dayCount <= 0) {
    return 'Last played today';
  }
  if (dayCount === 1) {
    return 'Last played yesterday';
  }
  const format: Intl.DateTimeFormatOptions =
    dayCount < DAYS_PER_WEEK
      ? { weekday: 'long' }
      : { day: 'numeric', month: 'short', year: 'numeric' };
  return `Last played on ${date.toLocaleDateString('en-GB', format)}`;
}
