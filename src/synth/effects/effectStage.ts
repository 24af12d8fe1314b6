import type { AudioNode } from 'react-native-audio-api';
import { setAudioTimeout } from '../../audio/audioTimer';
import type { SmoothedParam } from '../../audio/SmoothedParam';
import type { Effect, EffectType } from '../soundSettings';
import { chorus } from './chorus';
import { compressor } from './compressor';
import { delay } from './delay';
import { distortion } from './distortion';
import {
  FADE_SECONDS,
  FADE_TIME_CONSTANT_SECONDS,
  type EffectDefinition,
  type EffectProcessor,
} from './EffectProcessor';
import { NodeGroup } from './NodeGroup';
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

interface WetPath {
  readonly nodes: NodeGroup;
  readonly processor: EffectProcessor<Effect['params']>;
  readonly level: SmoothedParam;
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

/** The wet path exists only while `wet` is above 0, so a dry effect costs two gain nodes. */
export function createEffectStage(
  nodes: NodeGroup,
  input: AudioNode,
  initialEffect: Effect,
  isInputSounding: boolean,
): EffectStage {
  const output = nodes.createGain();
  const dry = createFader(nodes, getMixGains(initialEffect).dry, false);
  nodes.connectInput(input, dry.node);
  dry.node.connect(output);
  let wetPath = initialEffect.wet > 0 ? createWetPath(initialEffect, isInputSounding) : null;
  let cancelRemoval: (() => void) | null = null;

  function createWetPath(effect: Effect, isFadingIn: boolean): WetPath {
    const wetNodes = new NodeGroup(nodes.timing);
    // Without this fade, a delay line would replay the abrupt start of its input as a click.
    const send = createFader(wetNodes, 1, isFadingIn).node;
    const processor = DEFINITIONS[effect.type].createProcessor(wetNodes, send, effect.params);
    const { node, level } = createFader(wetNodes, getMixGains(effect).wet, isFadingIn);
    processor.output.connect(node).connect(output);
    wetNodes.connectInput(input, send);
    return { nodes: wetNodes, processor, level };
  }

  function keepWetPath(): void {
    cancelRemoval?.();
    cancelRemoval = null;
  }

  function removeWetPath(): void {
    keepWetPath();
    wetPath?.nodes.dispose();
    wetPath = null;
  }

  nodes.addCleanup(removeWetPath);

  return {
    type: initialEffect.type,
    output,
    update(effect) {
      if (effect.wet > 0) {
        keepWetPath();
        wetPath ??= createWetPath(effect, true);
      } else if (wetPath) {
        cancelRemoval ??= setAudioTimeout(nodes.timing, FADE_SECONDS, removeWetPath);
      }
      const gains = getMixGains(effect);
      dry.level.setTarget(gains.dry, FADE_TIME_CONSTANT_SECONDS);
      wetPath?.level.setTarget(gains.wet, FADE_TIME_CONSTANT_SECONDS);
      wetPath?.processor.update(effect.params);
    },
  };
}
