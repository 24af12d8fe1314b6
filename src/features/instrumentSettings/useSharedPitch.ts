import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { formatCents, getNoteName } from '../../midi/noteNames';
import { findNearestNote } from '../../midi/pitch';
import type { PitchReading } from '../../midiRouting/MidiRouter';
import { useRuntime } from '../../runtime/RuntimeContext';

export interface PitchDisplay {
  readonly letter: string;
  readonly octave: string;
  readonly isSharp: boolean;
  readonly cents: number;
  readonly centsText: string;
  readonly isHeld: boolean;
}

const EMPTY_DISPLAY: PitchDisplay = {
  letter: '—',
  octave: '',
  isSharp: false,
  cents: 0,
  centsText: '',
  isHeld: false,
};

function createDisplay({ pitch, isHeld }: PitchReading): PitchDisplay {
  const { note, cents } = findNearestNote(pitch);
  const { letter, isSharp, octave } = getNoteName(note);
  return { letter, octave: String(octave), isSharp, cents, centsText: formatCents(cents), isHeld };
}

/** Samples the instrument's pitch on each frame while `isActive`, without a React render. */
export function useSharedPitch(isActive: boolean): SharedValue<PitchDisplay> {
  const { midiRouter } = useRuntime();
  const display = useSharedValue(EMPTY_DISPLAY);

  useFocusEffect(
    useCallback(() => {
      display.value = EMPTY_DISPLAY;
      if (!isActive) {
        return;
      }
      let lastReading: PitchReading | null = null;
      let frameId = requestAnimationFrame(function samplePitch() {
        const reading = midiRouter.getPitchReading();
        if (!shallow(reading, lastReading)) {
          lastReading = reading && { ...reading };
          display.value = reading ? createDisplay(reading) : EMPTY_DISPLAY;
        }
        frameId = requestAnimationFrame(samplePitch);
      });
      return () => cancelAnimationFrame(frameId);
    }, [display, isActive, midiRouter]),
  );
  return display;
}
