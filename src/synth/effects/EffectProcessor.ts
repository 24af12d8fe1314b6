import type { AudioNode } from 'react-native-audio-api';
import type { Effect, EffectType } from '../soundSettings';
import type { NodeGroup } from './NodeGroup';

/** A tail ends when it has fallen by this much. */
export const TAIL_ATTENUATION_DB = 80;
export const FADE_TIME_CONSTANT_SECONDS = 0.008;
/** A fade is below -80 dB after this time. */
export const FADE_SECONDS = 0.08;

export type EffectParams<Type extends EffectType> = Extract<Effect, { type: Type }>['params'];

/** The wet path of one effect. */
export interface EffectProcessor<Params> {
  readonly output: AudioNode;
  update(params: Params): void;
}

export interface EffectDefinition<Params> {
  /** `equalPower` keeps the level of an uncorrelated wet signal, `linear` of a correlated one. */
  readonly mixLaw: 'equalPower' | 'linear';
  getTailSeconds(params: Params): number;
  createProcessor(nodes: NodeGroup, input: AudioNode, params: Params): EffectProcessor<Params>;
}
