import { SETTING_RANGES } from '../settings/appSettings';
import { clamp } from '../utilities/clamp';

const AVERAGED_TAP_COUNT = 4;
const RESET_TIMEOUT_MS = 2000;
const MS_PER_MINUTE = 60000;

/** Returns a function that records a tap and returns the tempo, or null for the first tap. */
export function createTapTempo(): (timeMs: number) => number | null {
  let tapTimesMs: number[] = [];
  return timeMs => {
    const intervalMs = timeMs - (tapTimesMs[tapTimesMs.length - 1] ?? -Infinity);
    const isContinuation = intervalMs > 0 && intervalMs <= RESET_TIMEOUT_MS;
    if (!isContinuation) {
      tapTimesMs = [timeMs];
      return null;
    }
    tapTimesMs = [...tapTimesMs, timeMs].slice(-AVERAGED_TAP_COUNT);
    const meanIntervalMs = (timeMs - tapTimesMs[0]) / (tapTimesMs.length - 1);
    const { minimum, maximum } = SETTING_RANGES.metronomeBpm;
    return clamp(Math.round(MS_PER_MINUTE / meanIntervalMs), minimum, maximum);
  };
}
