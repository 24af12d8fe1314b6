import type { AudioNode } from 'react-native-audio-api';
import type { Note } from '../Note';
import type { VoiceGraph } from '../voices/VoiceGraph';

export interface SourceRequest {
  readonly note: Note;
  /** The fractional MIDI note number, after the transpose and the A4 reference. */
  readonly pitch: number;
  /** How far bends, glides and envelopes can move the pitch while the voice sounds. */
  readonly pitchRangeSemitones: number;
  /** Multiplies every decay time. */
  readonly decayScale: number;
}

/** Describes a voice that ignores the release of its key. */
export interface OneShot {
  readonly durationSeconds: number;
  /** A voice stops the earlier voices of its group. */
  readonly chokeGroup: string | null;
}

export interface SoundSource {
  /** Computes the buffers that `render` would otherwise compute on demand, one each iteration. */
  prepare(): Iterable<void>;
  /** Adds the nodes of one voice to `graph`. At level 1, a source is as loud as a full-scale sine. */
  render(graph: VoiceGraph, request: SourceRequest, destination: AudioNode): OneShot | null;
}
