import type { AudioNode } from 'react-native-audio-api';
import { createAudioThrottle } from '../../audio/audioTimer';
import { FADE_SECONDS, FADE_TIME_CONSTANT_SECONDS } from './EffectProcessor';
import type { NodeGroup } from './NodeGroup';

export interface CrossfadingDelay {
  setDelay(delaySeconds: number): void;
}

/** Changes its time by crossfading two delay lines. Sweeping one line would bend the pitch. */
export function createCrossfadingDelay(
  nodes: NodeGroup,
  route: { input: AudioNode; output: AudioNode },
  initialSeconds: number,
  maxSeconds: number,
): CrossfadingDelay {
  let [audibleLine, mutedLine] = [1, 0].map(initialGain => {
    const delay = nodes.createDelay(initialSeconds, maxSeconds);
    const fader = nodes.createGain();
    route.input.connect(delay).connect(fader).connect(route.output);
    return { delay, gain: nodes.smooth(fader.gain, initialGain) };
  });
  let targetSeconds = initialSeconds;

  const crossfade = createAudioThrottle(nodes.timing, FADE_SECONDS, () => {
    mutedLine.delay.delayTime.value = targetSeconds;
    mutedLine.gain.setTarget(1, FADE_TIME_CONSTANT_SECONDS);
    audibleLine.gain.setTarget(0, FADE_TIME_CONSTANT_SECONDS);
    [audibleLine, mutedLine] = [mutedLine, audibleLine];
  });
  nodes.addCleanup(crossfade.cancel);

  return {
    setDelay(delaySeconds) {
      if (delaySeconds !== targetSeconds) {
        targetSeconds = delaySeconds;
        crossfade.request();
      }
    },
  };
}
