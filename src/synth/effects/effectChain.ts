import type { AudioNode } from 'react-native-audio-api';
import type { AudioTiming } from '../../audio/AudioEngine';
import { createAudioThrottle, setAudioTimeout } from '../../audio/audioTimer';
import type { SmoothedParam } from '../../audio/SmoothedParam';
import type { Effect } from '../soundSettings';
import { FADE_SECONDS, FADE_TIME_CONSTANT_SECONDS } from './EffectProcessor';
import {
  createEffectStage,
  createFader,
  getEffectTailSeconds,
  type EffectStage,
} from './effectStage';
import { NodeGroup } from './NodeGroup';

const CLEAR_TIME_CONSTANT_SECONDS = 0.002;

/** Effects in series. The chain renders only while `output` is connected to a rendering node. */
export interface EffectChain {
  readonly input: AudioNode;
  readonly output: AudioNode;
  /** Moves parameters smoothly. A change of the effects or their order crossfades to new nodes. */
  update(effects: readonly Effect[]): void;
  /** Returns the time from the end of the input until the output has fallen by 80 dB. */
  getTailSeconds(): number;
  /** Silences every tail within 20 ms, by crossfading to new nodes. */
  clearTails(): void;
  dispose(): void;
}

/** The nodes of one order of effects. */
interface EffectSeries {
  readonly nodes: NodeGroup;
  readonly stages: readonly EffectStage[];
  readonly level: SmoothedParam;
}

function getTotalTailSeconds(effects: readonly Effect[]): number {
  return effects.reduce((sum, effect) => sum + getEffectTailSeconds(effect), 0);
}

export function createEffectChain(
  timing: AudioTiming,
  initialEffects: readonly Effect[],
): EffectChain {
  const chainNodes = new NodeGroup(timing);
  const input = chainNodes.createGain();
  const output = chainNodes.createGain();
  // The engine disables a node when its last input ends, which would freeze filters and detectors.
  const silence = timing.context.createConstantSource();
  silence.offset.value = 0;
  chainNodes.startSource(silence).connect(input);

  let effects = initialEffects;
  let series = createSeries(false);
  const fadingSeries = new Set<EffectSeries>();

  function createSeries(isFadingIn: boolean): EffectSeries {
    const nodes = new NodeGroup(timing);
    const stages: EffectStage[] = [];
    let lastNode: AudioNode = input;
    for (const effect of effects) {
      const stage = createEffectStage(nodes, lastNode, effect, isFadingIn);
      stages.push(stage);
      lastNode = stage.output;
    }
    const fader = createFader(nodes, 1, isFadingIn);
    nodes.connectInput(lastNode, fader.node);
    fader.node.connect(output);
    return { nodes, stages, level: fader.level };
  }

  function replaceSeries(timeConstantSeconds: number): void {
    const previousSeries = series;
    series = createSeries(true);
    previousSeries.level.setTarget(0, timeConstantSeconds);
    fadingSeries.add(previousSeries);
    const cancelDisposal = setAudioTimeout(timing, FADE_SECONDS, () => {
      fadingSeries.delete(previousSeries);
      previousSeries.nodes.dispose();
    });
    previousSeries.nodes.addCleanup(cancelDisposal);
  }

  function updateStages(): boolean {
    const { stages } = series;
    const hasSameOrder =
      stages.length === effects.length &&
      stages.every((stage, index) => stage.type === effects[index].type);
    if (hasSameOrder) {
      stages.forEach((stage, index) => stage.update(effects[index]));
    }
    return hasSameOrder;
  }

  // At most two series render at once, however fast the order changes.
  const rebuild = createAudioThrottle(timing, FADE_SECONDS, () => {
    if (!updateStages()) {
      replaceSeries(FADE_TIME_CONSTANT_SECONDS);
    }
  });

  return {
    input,
    output,
    update(nextEffects) {
      effects = nextEffects;
      if (!updateStages()) {
        rebuild.request();
      }
    },
    getTailSeconds: () => getTotalTailSeconds(effects),
    clearTails() {
      replaceSeries(CLEAR_TIME_CONSTANT_SECONDS);
    },
    dispose() {
      rebuild.cancel();
      [series, ...fadingSeries].forEach(({ nodes }) => nodes.dispose());
      chainNodes.dispose();
    },
  };
}
