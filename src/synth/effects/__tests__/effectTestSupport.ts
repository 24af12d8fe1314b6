import type { z } from 'zod';
import { createAudioHarness, type AudioHarness } from '../../../../test/audioEngine/harness';
import { playImpulse, playSine } from '../../../../test/audioEngine/testSignals';
import { runAllSteps } from '../../../utilities/steps';
import { effectSchema } from '../../soundSettings';
import { buildEffectChain } from '../effectChain';

export type EffectInput = z.input<typeof effectSchema>;

let harness: AudioHarness | undefined;

afterEach(() => harness?.dispose());

/** Connects a chain to the output, without the limiter. Omitted parameters take their defaults. */
export async function createTestChain(effects: EffectInput[], sampleRate?: number) {
  await harness?.dispose();
  harness = await createAudioHarness({ sampleRate });
  const { engine, render } = harness;
  const parseEffects = (inputs: EffectInput[]) => inputs.map(input => effectSchema.parse(input));
  const chain = runAllSteps(buildEffectChain(engine, parseEffects(effects)));
  chain.output.connect(engine.context.destination);
  return {
    chain,
    render,
    update: (nextEffects: EffectInput[]) => chain.update(parseEffects(nextEffects)),
    playImpulse: () => playImpulse(engine.context, chain.input),
    playSine: (options?: Parameters<typeof playSine>[2]) =>
      playSine(engine.context, chain.input, options),
  };
}
