import type { AudioBuffer, AudioNode } from 'react-native-audio-api';
import { convertPitchToFrequency, SEMITONES_PER_OCTAVE } from '../../midi/pitch';
import type { SourceOfType } from '../engineParams';
import { getPanCompensation, getPanGains } from '../pan';
import type { SynthEnvironment } from '../SynthEnvironment';
import type { VoiceGraph } from '../voices/VoiceGraph';
import { ALIAS_FREE_RANGE_SEMITONES, getMaxPartialHz } from './bandLimit';
import type { SoundSource } from './SoundSource';

type PeriodicParams = SourceOfType<'wave' | 'harmonics'>;

/** One table serves this many keys. */
const BAND_SEMITONES = 6;
/** The top pitch of each band of an 88-key keyboard, the most played first. */
const PREPARED_PITCHES = [60, 66, 72, 54, 78, 48, 84, 42, 90, 36, 96, 30, 102, 24, 108];
/** Uneven spacing keeps the beats of the unison voices from repeating together. */
const DETUNE_EXPONENT = 1.3;

interface UnisonVoice {
  readonly cents: number;
  readonly pan: number;
  /** By harmonic count. Each has the level and pan in its samples, which saves two nodes a note. */
  readonly buffers: Map<number, AudioBuffer>;
}

function createUnisonVoices({ unison, pan }: PeriodicParams): UnisonVoice[] {
  return Array.from({ length: unison.voiceCount }, (_, index) => {
    const position = unison.voiceCount === 1 ? 0 : (2 * index) / (unison.voiceCount - 1) - 1;
    const spread = position * unison.stereoSpread;
    return {
      cents: Math.sign(position) * Math.abs(position) ** DETUNE_EXPONENT * unison.detuneCents,
      pan: pan + spread * (1 - Math.abs(pan)),
      buffers: new Map(),
    };
  });
}

function scaleSamples(samples: Float32Array, gain: number): Float32Array<ArrayBuffer> {
  const scaled = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    scaled[index] = samples[index] * gain;
  }
  return scaled;
}

/**
 * Plays a classic or harmonic-table wave, and applies the layer's level and pan itself. A looped
 * table renders fastest, but is band-limited for one pitch; a note that can move far from its pitch
 * uses an OscillatorNode, which changes table as it moves.
 */
export function createPeriodicSource(
  { context, buffers, getRandom }: SynthEnvironment,
  params: PeriodicParams,
): SoundSource {
  const waveform = buffers.getWaveform(params);
  const unisonVoices = createUnisonVoices(params);
  const level = params.level / Math.sqrt(unisonVoices.length);
  const maxPartialHz = getMaxPartialHz(context.sampleRate);

  function getHarmonicCount(pitch: number): number {
    const bandTopHz = convertPitchToFrequency(Math.ceil(pitch / BAND_SEMITONES) * BAND_SEMITONES);
    return Math.min(waveform.harmonicCount, Math.max(1, Math.floor(maxPartialHz / bandTopHz)));
  }

  function getBuffer(voice: UnisonVoice, harmonicCount: number): AudioBuffer {
    let buffer = voice.buffers.get(harmonicCount);
    if (buffer === undefined) {
      const table = waveform.getTable(harmonicCount);
      const gains = voice.pan === 0 ? [1] : getPanGains(voice.pan);
      buffer = buffers.createBuffer(gains.map(gain => scaleSamples(table, gain * level)));
      voice.buffers.set(harmonicCount, buffer);
    }
    return buffer;
  }

  function addOscillator(
    graph: VoiceGraph,
    voice: UnisonVoice,
    frequencyHz: number,
    phase: number,
    destination: AudioNode,
  ): void {
    const output = graph.addLevel(
      level * getPanCompensation(voice.pan),
      graph.addPanner(voice.pan, destination),
    );
    // An oscillator has no phase control, so a later start stands in for one.
    const oscillator = graph.addOscillator(frequencyHz, voice.cents, output, phase / frequencyHz);
    oscillator.setPeriodicWave(waveform.getPeriodicWave());
  }

  return {
    *prepare() {
      for (const pitch of PREPARED_PITCHES) {
        const harmonicCount = getHarmonicCount(pitch + params.semitones);
        for (const voice of unisonVoices) {
          if (!voice.buffers.has(harmonicCount)) {
            getBuffer(voice, harmonicCount);
            yield;
          }
        }
      }
      // An oscillator plays a sine only at the top of the keyboard.
      if (waveform.harmonicCount > 1) {
        waveform.getPeriodicWave();
      }
    },

    render(graph, { pitch, pitchRangeSemitones }, destination) {
      const frequencyHz = convertPitchToFrequency(pitch);
      if (frequencyHz > maxPartialHz) {
        return null;
      }
      const highestHz = frequencyHz * 2 ** (pitchRangeSemitones / SEMITONES_PER_OCTAVE);
      const canUseTable =
        pitchRangeSemitones <= ALIAS_FREE_RANGE_SEMITONES ||
        highestHz * waveform.harmonicCount <= maxPartialHz;
      const harmonicCount = getHarmonicCount(pitch);
      unisonVoices.forEach((voice, index) => {
        const phase = index === 0 ? 0 : getRandom();
        if (canUseTable) {
          const buffer = getBuffer(voice, harmonicCount);
          graph.addWavetable(buffer, frequencyHz, voice.cents, phase, destination);
        } else {
          addOscillator(graph, voice, frequencyHz, phase, destination);
        }
      });
      return null;
    },
  };
}
