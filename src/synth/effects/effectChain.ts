import type { AudioNode } from 'react-native-audio-api';
import type { AudioTiming } from '../../audio/AudioEngine';
import { createAudioThrottle, setAudioTimeout } from '../../audio/audioTimer';
import type { SmoothedParam } from '../../audio/SmoothedParam';
import { runAllSteps, type Steps } from '../../utilities/steps';
import type { Effect } from '../soundSettings';
import { FADE_SECONDS, FADE_TIME_CONSTANT_SECONDS } from './EffectProcessor';
import {
  createEffectStage,
  createFader,
  getEffectTailSeconds,
  type EffectStage,
} from './effectStage';
import { NodeGroup } from './NodeGroup';

/** Effects in series. The chain renders only while `output` is connected to a rendering node. */
export interface EffectChain {
  readonly input: AudioNode;
  readonly output: AudioNode;
  /** Moves parameters smoothly. A change of the effects or their order crossfades to new nodes. */
  update(effects: readonly Effect[]): void;
  /** Returns the time from the end of the input until the output has fallen by 80 dB. */
  getTailSeconds(): number;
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

/** Builds one effect a step. */
export function* buildEffectChain(
  timing: AudioTiming,
  initialEffects: readonly Effect[],
): Steps<EffectChain> {
  const chainNodes = new NodeGroup(timing);
  const input = chainNodes.createGain();
  const output = chainNodes.createGain();
  // The engine disables a node when its last input ends, which would freeze filters and detectors.
  const silence = timing.context.createConstantSource();
  silence.offset.value = 0;
  chainNodes.startSource(silence).connect(input);

  let effects = initialEffects;
  let series = yield* buildSeries(false);
  const fadingSeries = new Set<EffectSeries>();

  function* buildSeries(isFadingIn: boolean): Steps<EffectSeries> {
    const nodes = new NodeGroup(timing);
    const stages: EffectStage[] = [];
    let lastNode: AudioNode = input;
    for (const effect of effects) {
      const stage = createEffectStage(nodes, lastNode, effect, isFadingIn);
      stages.push(stage);
      lastNode = stage.output;
      yield;
    }
    const fader = createFader(nodes, 1, isFadingIn);
    nodes.connectInput(lastNode, fader.node);
    fader.node.connect(output);
    return { nodes, stages, level: fader.level };
  }

  function replaceSeries(): void {
    const previousSeries = series;
    series = runAllSteps(buildSeries(true));
    previousSeries.level.setTarget(0, FADE_TIME_CONSTANT_SECONDS);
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
      replaceSeries();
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
    dispose() {
      rebuild.cancel();
      [series, ...fadingSeries].forEach(({ nodes }) => nodes.dispose());
      chainNodes.dispose();
    },
  };
}
