import { encodePackets } from '../../src/midi/encodePackets';
import type { MidiMessage } from '../../src/midi/messages';
import { PacketDecoder } from '../../src/midi/PacketDecoder';
import { convertFrequencyToPitch, convertPitchToFrequency } from '../../src/midi/pitch';
import { createMidiRouter } from '../../src/midiRouting/createMidiRouter';
import type { MidiRouter, SlotSound } from '../../src/midiRouting/MidiRouter';
import { engineParamsSchema, type EngineParamsInput } from '../../src/synth/engineParams';
import type { PlayableSound, SampleZone } from '../../src/synth/playableSound';
import { VOICE_LEVEL } from '../../src/synth/voices/Voice';
import { getPeak } from '../audioEngine/analysis';
import { createAudioHarness, type AudioHarness } from '../audioEngine/harness';
import type { RenderedAudio } from '../audioEngine/hostContext';
import { computeSpectrum, getAmplitudeAt, measureFrequency } from '../audioEngine/spectrum';

const SILENCE_THRESHOLD = 1e-5;

export type SoundOptions = Partial<EngineParamsInput>;

export interface SynthHarness extends AudioHarness {
  readonly router: MidiRouter;
  readonly decoder: PacketDecoder;
  /** Sends the messages as BLE packets, with no audio rendered between them. */
  send(...messages: MidiMessage[]): void;
  /** Renders past attacks, releases and smoothing, then returns the next half second. */
  renderSettled(): RenderedAudio;
}

/** Returns a sine with the default settings, changed by `options`. */
export function buildSound(
  options: SoundOptions = {},
  sampleZones: readonly SampleZone[] = [],
): PlayableSound {
  const defaults = { schemaVersion: 1, sources: [{ type: 'wave', shape: 'sine' }] };
  return { engineParams: engineParamsSchema.parse({ ...defaults, ...options }), sampleZones };
}

export function buildSlot(options: SoundOptions = {}, slot: Partial<SlotSound> = {}): SlotSound {
  return { sound: buildSound(options), volume: 1, transpose: 0, ...slot };
}

/** The real note path, from BLE packets to the phone's engine, with `options` as the selected sound. */
export async function createSynthHarness(
  options: SoundOptions = {},
  sampleRate?: number,
): Promise<SynthHarness> {
  const audio = await createAudioHarness({ sampleRate });
  const router = createMidiRouter(audio.engine);
  const decoder = new PacketDecoder(message => router.receiveMessage(message));
  router.selectSound(buildSound(options));
  audio.render(0.05);
  return {
    ...audio,
    router,
    decoder,
    send(...messages) {
      encodePackets(messages).forEach(packet => decoder.decodePacket(packet));
    },
    renderSettled() {
      audio.render(0.3);
      return audio.render(0.5);
    },
    async dispose() {
      router.dispose();
      await audio.dispose();
    },
  };
}

/** Returns a `createSynthHarness` whose harnesses are disposed after each test of the file. */
export function createHarnessFactory(): typeof createSynthHarness {
  let harness: SynthHarness | null = null;
  afterEach(async () => {
    await harness?.dispose();
    harness = null;
  });
  return async (...parameters) => {
    await harness?.dispose();
    harness = await createSynthHarness(...parameters);
    return harness;
  };
}

/** Returns the fractional MIDI note number of the strongest partial. */
export function measurePitch({ left, sampleRate }: RenderedAudio): number {
  return convertFrequencyToPitch(measureFrequency(left, sampleRate));
}

/** Returns the amplitude of the partial at `frequencyHz`; a sine at full velocity reads 1. */
export function measurePartial({ left, sampleRate }: RenderedAudio, frequencyHz: number): number {
  return getAmplitudeAt(computeSpectrum(left, sampleRate), frequencyHz) / VOICE_LEVEL;
}

/** Returns the peak; a sine at full velocity reads 1. */
export function measureLevel({ left }: RenderedAudio): number {
  return getPeak(left) / VOICE_LEVEL;
}

/** Returns the MIDI notes at whose frequency the audio has a partial, lowest first. */
export function findSoundingNotes({ left, sampleRate }: RenderedAudio): number[] {
  const spectrum = computeSpectrum(left, sampleRate);
  return Array.from({ length: 73 }, (_, index) => 48 + index).filter(
    note => getAmplitudeAt(spectrum, convertPitchToFrequency(note)) > 0.05 * VOICE_LEVEL,
  );
}

export function isSilent({ left, right }: RenderedAudio): boolean {
  return getPeak(left) < SILENCE_THRESHOLD && getPeak(right) < SILENCE_THRESHOLD;
}
