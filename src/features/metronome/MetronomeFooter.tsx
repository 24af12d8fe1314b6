import { useRef, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { PageFooter } from '../../components';
import { useRuntime } from '../../runtime/RuntimeContext';

const FAILURE_MESSAGES = {
  interrupted: 'A call or another app stopped the click.',
  audioUnavailable: 'Sound isn’t available. End any call, then start again.',
};

export function MetronomeFooter(): ReactElement {
  const { metronome, platform } = useRuntime();
  const { isRunning, failure } = useStore(metronome.store);
  // The beat is where the finger lands. A screen reader sends a press without a touch-down.
  const touchDownTimeMsRef = useRef<number | null>(null);

  function recordTouchDown(): void {
    touchDownTimeMsRef.current = Date.now();
    platform.haptics.triggerImpact();
  }

  function tapTempo(): void {
    metronome.tapTempo(touchDownTimeMsRef.current ?? Date.now());
    touchDownTimeMsRef.current = null;
  }

  return (
    <PageFooter
      primaryAction={{ label: isRunning ? 'Stop' : 'Start', onPress: () => metronome.toggle() }}
      secondaryAction={{ label: 'Tap tempo', onPressIn: recordTouchDown, onPress: tapTempo }}
      message={failure && FAILURE_MESSAGES[failure]}
    />
  );
}
