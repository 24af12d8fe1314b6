import type { SimulatedAudioSession } from '../../dev/standIns/simulatedAudioSession';
import type { AudioEngine } from '../../src/audio/AudioEngine';
import { createAudioEngine } from '../../src/audio/createAudioEngine';
import { createHostAudio } from './hostAudio';
import { renderQuanta, renderSeconds, type RenderedAudio } from './hostContext';

export interface AudioHarness {
  readonly engine: AudioEngine;
  readonly session: SimulatedAudioSession;
  /** Clock ticks and `onEnded` callbacks run synchronously, between the quanta of a render. */
  render(seconds: number): RenderedAudio;
  renderQuanta(quantumCount: number): RenderedAudio;
  dispose(): Promise<void>;
}

/** Starts the app's AudioEngine on the phone's engine. Only the newest harness can render. */
export async function createAudioHarness(
  options: { sampleRate?: number } = {},
): Promise<AudioHarness> {
  const audio = createHostAudio(options.sampleRate);
  const engine = createAudioEngine(audio);
  await engine.start();
  return {
    engine,
    session: audio.session,
    render: seconds => renderSeconds(engine.context, seconds),
    renderQuanta: quantumCount => renderQuanta(engine.context, quantumCount),
    dispose: () => engine.dispose(),
  };
}
