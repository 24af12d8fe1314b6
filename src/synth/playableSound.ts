import type { AudioBuffer } from 'react-native-audio-api';
import type { EngineParams } from './engineParams';

export interface SampleZone {
  readonly rootNote: number;
  readonly lowNote: number;
  readonly highNote: number;
  readonly lowVelocity: number;
  readonly highVelocity: number;
  readonly loop: { readonly startSeconds: number; readonly endSeconds: number } | null;
  /** Mono audio, decoded at the sample rate of the audio context. */
  readonly buffer: AudioBuffer;
}

/** Everything that the synth needs to play a sound without reading the disk or decoding. */
export interface PlayableSound {
  /** For a preset, the `engineParams` of its base sound with the preset's settings spread over it. */
  readonly engineParams: EngineParams;
  /** The zones of the sampled source; empty for a synthesised sound. */
  readonly sampleZones: readonly SampleZone[];
}
