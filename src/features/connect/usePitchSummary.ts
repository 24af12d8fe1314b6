import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { findNearestNote } from '../../midi/pitch';
import type { PitchReading } from '../../midiRouting/MidiRouter';
import { useRuntime } from '../../runtime/RuntimeContext';

/** Text that changes faster cannot be read, and each render shares the thread with the notes. */
const SAMPLE_INTERVAL_MS = 100;

export interface PitchSummary {
  readonly note: number;
  /** An integer from -50 to 50. */
  readonly cents: number;
  readonly midiChannel: number;
  readonly isHeld: boolean;
}

function summarizeReading({ pitch, midiChannel, isHeld }: PitchReading): PitchSummary {
  const { note, cents } = findNearestNote(pitch);
  return { note, cents: Math.round(cents), midiChannel, isHeld };
}

/** Samples the instrument's last note while the screen has focus. Call it in a leaf component. */
export function usePitchSummary(): PitchSummary | null {
  const { midiRouter } = useRuntime();
  const [summary, setSummary] = useState<PitchSummary | null>(null);

  useFocusEffect(
    useCallback(() => {
      const interval = setInterval(() => {
        const reading = midiRouter.getPitchReading();
        const nextSummary = reading && summarizeReading(reading);
        setSummary(previous => (shallow(previous, nextSummary) ? previous : nextSummary));
      }, SAMPLE_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [midiRouter]),
  );
  return summary;
}
