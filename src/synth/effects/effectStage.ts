import type { AudioNode } from 'react-native-audio-api';
import { setAudioTimeout } from '../../audio/audioTimer';
import type { SmoothedParam } from '../../audio/SmoothedParam';
import type { Effect, EffectType } from '../soundSettings';
import { chorus } from './chorus';
import { compressor } from './compressor';
import { delay } from './delay';
import { distortion } from './distortion';
import { FADE_SECONDS, FADE_TIME_CONSTANT_SECONDS, type EffectDefinition } from './EffectProcessor';
import type { NodeGroup } from './NodeGroup';
import { reverb } from './reverb';

const DEFINITIONS: Record<EffectType, EffectDefinition<Effect['params']>> = {
  reverb,
  delay,
  chorus,
  distortion,
  compressor,
};

/** One effect with its dry and wet mix. */
export interface EffectStage {
  readonly type: EffectType;
  readonly output: AudioNode;
  /** `effect` has this stage's type. */
  update(effect: Effect): void;
}

export function getEffectTailSeconds(effect: Effect): number {
  return effect.wet > 0 ? DEFINITIONS[effect.type].getTailSeconds(effect.params) : 0;
}

function getMixGains({ type, wet }: Effect): { dry: number; wet: number } {
  return DEFINITIONS[type].mixLaw === 'linear'
    ? { dry: 1 - wet, wet }
    : { dry: Math.sin(((1 - wet) * Math.PI) / 2), wet: Math.sin((wet * Math.PI) / 2) };
}

/** Returns a gain at `gain`, or one that rises to it when a note may already be sounding. */
export function createFader(
  nodes: NodeGroup,
  gain: number,
  isFadingIn: boolean,
): { node: AudioNode; level: SmoothedParam } {
  const node = nodes.createGain();
  const level = nodes.smooth(node.gain, isFadingIn ? 0 : gain);
  level.setTarget(gain, FADE_TIME_CONSTANT_SECONDS);
  return { node, level };
}

/** At wet 0 the wet path is built but disconnected: it costs no render time and starts at once. */
export function createEffectStage(
  nodes: NodeGroup,
  input: AudioNode,
  initialEffect: Effect,
  isInputSounding: boolean,
): EffectStage {
  const definition = DEFINITIONS[initialEffect.type];
  const initialGains = getMixGains(initialEffect);
  const output = nodes.createGain();
  const dry = createFader(nodes, initialGains.dry, false);
  nodes.connectInput(input, dry.node);
  dry.node.connect(output);

  // Without a fade at the send, a delay line would replay the abrupt start of its input as a click.
  const send = createFader(nodes, initialEffect.wet > 0 ? 1 : 0, isInputSounding);
  nodes.connectInput(input, send.node);
  const processor = definition.createProcessor(nodes, send.node, initialEffect.params);
  const wet = createFader(nodes, initialGains.wet, false);
  processor.output.connect(wet.node);

  let isWetPathConnected = false;
  let cancelDisconnection: (() => void) | null = null;

  function connectWetPath(): void {
    cancelDisconnection?.();
    cancelDisconnection = null;
    if (!isWetPathConnected) {
      wet.node.connect(output);
      isWetPathConnected = true;
    }
  }

  /** A path that stopped rendering before its tail had ended would resume that tail later. */
  function disconnectWetPathAfterTail(params: Effect['params']): void {
    cancelDisconnection?.();
    const delaySeconds = FADE_SECONDS + definition.getTailSeconds(params);
    cancelDisconnection = setAudioTimeout(nodes.timing, delaySeconds, () => {
      wet.node.disconnect(output);
      isWetPathConnected = false;
    });
  }

  if (initialEffect.wet > 0) {
    connectWetPath();
  }
  nodes.addCleanup(() => cancelDisconnection?.());

  return {
    type: initialEffect.type,
    output,
    update(effect) {
      if (effect.wet > 0) {
        connectWetPath();
      } else if (isWetPathConnected) {
        disconnectWetPathAfterTail(effect.params);
      }
      const gains = getMixGains(effect);
      dry.level.setTarget(gains.dry, FADE_TIME_CONSTANT_SECONDS);
      wet.level.setTarget(gains.wet, FADE_TIME_CONSTANT_SECONDS);
      send.level.setTarget(effect.wet > 0 ? 1 : 0, FADE_TIME_CONSTANT_SECONDS);
      processor.update(effect.params);
    },
  };
}
