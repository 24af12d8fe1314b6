/** A frequency in hertz, or null for a frame that shows a dash. */
type Reading = number | null;

const MAINS_HUM_FREQUENCIES_HZ = [50, 60, 100, 120];
const MAINS_HUM_TOLERANCE_HZ = 0.25;
/** Fewer frames than this may be the attack of a note that is itself at a mains frequency. */
const MINIMUM_NOTE_FRAME_COUNT = 6;
/** The analysis window overlaps the end of a note for this many frames, which blurs the reading. */
const BLURRED_FRAME_COUNT = 5;
const ATTACK_FRAME_COUNT = 5;

function isSameNote(reading: Reading | undefined, frequencyHz: number): boolean {
  return !!reading && Math.abs(12 * Math.log2(reading / frequencyHz)) < 1;
}

function isMainsHum(frequencyHz: number): boolean {
  return MAINS_HUM_FREQUENCIES_HZ.some(
    humHz => Math.abs(frequencyHz - humHz) < MAINS_HUM_TOLERANCE_HZ,
  );
}

/** Blanks mains hum that outlasts a note. Hum alone is a tone like any other. */
function removeTrailingHum(readings: readonly Reading[]): readonly Reading[] {
  const lastHz = readings.filter(Boolean).at(-1);
  if (!lastHz || !isMainsHum(lastHz)) {
    return readings;
  }
  const otherReadings = readings.map(reading => (isSameNote(reading, lastHz) ? null : reading));
  const hasOtherNote = otherReadings.filter(Boolean).length >= MINIMUM_NOTE_FRAME_COUNT;
  return hasOtherNote ? otherReadings : readings;
}

/** Returns the frequency of the last note in the tuner's readings, one a frame. */
export function selectLastNote(allReadings: readonly Reading[]): Reading {
  const readings = removeTrailingHum(allReadings);
  const lastIndex = readings.map(Boolean).lastIndexOf(true);
  const lastHz = readings[lastIndex] ?? null;
  if (lastHz === null || lastIndex === readings.length - 1) {
    return lastHz;
  }
  const steadyIndex = lastIndex - BLURRED_FRAME_COUNT;
  const hasSteadyReading =
    isSameNote(readings[steadyIndex], lastHz) &&
    isSameNote(readings[steadyIndex - ATTACK_FRAME_COUNT], lastHz);
  return hasSteadyReading ? readings[steadyIndex] : lastHz;
}
