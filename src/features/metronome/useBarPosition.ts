import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime/RuntimeContext';

const STOPPED_POSITION = -1;

/** Samples the metronome's audio-clock position on every display frame while `isVisible`. */
export function useBarPosition(isVisible: boolean): SharedValue<number> {
  const { metronome } = useRuntime();
  const isRunning = useStore(metronome.store, state => state.isRunning);
  const position = useSharedValue(STOPPED_POSITION);

  useEffect(() => {
    if (!isRunning || !isVisible) {
      return;
    }
    let frameId = requestAnimationFrame(function samplePosition() {
      position.value = metronome.getBarPosition() ?? STOPPED_POSITION;
      frameId = requestAnimationFrame(samplePosition);
    });
    return () => {
      cancelAnimationFrame(frameId);
      position.value = STOPPED_POSITION;
    };
  }, [metronome, position, isRunning, isVisible]);

  return position;
}
