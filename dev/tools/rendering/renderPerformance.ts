import { RENDER_QUANTUM_FRAMES } from '../../../src/audio/renderQuantum';
import { PacketDecoder } from '../../../src/midi/PacketDecoder';
import { createMidiRouter } from '../../../src/midiRouting/createMidiRouter';
import type { AudioDecoder } from '../../../src/packs/packFile';
import type { PlayableSound } from '../../../src/synth/playableSound';
import { runAllSteps } from '../../../src/utilities/steps';
import { createAudioHarness } from '../../../test/audioEngine/harness';
import { collectGarbage, type RenderedAudio } from '../../../test/audioEngine/hostContext';
import type { Performance } from './performance';

export const SAMPLE_RATE = 48000;

const DEFAULT_TAIL_SECONDS = 3;
const MAX_BLOCK_QUANTA = 375;
const PACKETS_PER_COLLECTION = 500;

export interface RenderOptions {
  readonly performance: Performance;
  /** One sound is selected; several are the slots of a live setup. */
  loadSounds(decoder: AudioDecoder): Promise<PlayableSound[]>;
  /** Receives the output in order, at most a second at a time. */
  onAudio(audio: RenderedAudio): void;
  readonly tailSeconds?: number;
}

/** A packet takes effect at the next quantum boundary, as it does on a phone. */
function getQuantumIndex(timeSeconds: number): number {
  return Math.ceil(Math.round(timeSeconds * SAMPLE_RATE) / RENDER_QUANTUM_FRAMES);
}

/** Plays a performance through the app's note path, on the phone's audio engine. */
export async function renderPerformance({
  performance,
  loadSounds,
  onAudio,
  tailSeconds = DEFAULT_TAIL_SECONDS,
}: RenderOptions): Promise<void> {
  const harness = await createAudioHarness({ sampleRate: SAMPLE_RATE });
  const router = createMidiRouter(harness.engine);
  const packetDecoder = new PacketDecoder(router.receiveMessage);
  let renderedQuantumCount = 0;

  function renderUntil(timeSeconds: number): void {
    const endQuantumIndex = getQuantumIndex(timeSeconds);
    while (renderedQuantumCount < endQuantumIndex) {
      const quantumCount = Math.min(MAX_BLOCK_QUANTA, endQuantumIndex - renderedQuantumCount);
      onAudio(harness.renderQuanta(quantumCount));
      renderedQuantumCount += quantumCount;
    }
  }

  try {
    const sounds = await loadSounds(harness.engine.context);
    if (sounds.length === 1) {
      router.selectSound(sounds[0]);
    } else {
      const slots = sounds.map(sound => ({ sound, volume: 1, transpose: 0 }));
      router.loadSlots(slots, 0);
    }
    runAllSteps(router.prepareSounds());

    for (const [index, { timeSeconds, bytes }] of performance.packets.entries()) {
      renderUntil(timeSeconds);
      packetDecoder.decodePacket(bytes);
      if ((index + 1) % PACKETS_PER_COLLECTION === 0) {
        await collectGarbage();
      }
    }
    renderUntil(performance.durationSeconds + tailSeconds);
  } finally {
    router.dispose();
    await harness.dispose();
  }
}
