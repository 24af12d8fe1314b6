import type { AudioBuffer, AudioContext } from 'react-native-audio-api';
import { IncrementalValue, type Steps } from '../../utilities/steps';
import { createLfoTable, type LfoShape } from '../lfoTables';
import type { WaveSpectrum } from '../waveSpectrum';
import { generateNoise, NOISE_KINDS, type NoiseKind } from './noise';
import { Waveform } from './Waveform';

const SINE_LENGTH = 256;

/** The buffers and waveforms that do not depend on a sound, each computed on first use. */
export class SharedBuffers {
  private readonly waveforms = new Map<string, Waveform>();
  private readonly lfoBuffers = new Map<LfoShape, AudioBuffer>();
  private readonly noiseBuffers = new Map<NoiseKind, IncrementalValue<AudioBuffer>>();
  private cosineBuffer: AudioBuffer | null = null;

  constructor(private readonly context: AudioContext) {}

  createBuffer(channels: readonly Float32Array<ArrayBuffer>[]): AudioBuffer {
    const { context } = this;
    const buffer = context.createBuffer(channels.length, channels[0].length, context.sampleRate);
    channels.forEach((samples, channelIndex) => buffer.copyToChannel(samples, channelIndex));
    return buffer;
  }

  /** Only the fixed shapes are kept, so the cache does not grow with the catalogue. */
  getWaveform(spectrum: WaveSpectrum): Waveform {
    if (spectrum.type === 'harmonics' || spectrum.shape === 'pulse') {
      return new Waveform(this.context, spectrum);
    }
    const waveform = this.waveforms.get(spectrum.shape) ?? new Waveform(this.context, spectrum);
    this.waveforms.set(spectrum.shape, waveform);
    return waveform;
  }

  getCosine(): AudioBuffer {
    this.cosineBuffer ??= this.createBuffer([
      new Float32Array(SINE_LENGTH).map((_, index) =>
        Math.cos((2 * Math.PI * index) / SINE_LENGTH),
      ),
    ]);
    return this.cosineBuffer;
  }

  getLfo(shape: LfoShape): AudioBuffer {
    const buffer = this.lfoBuffers.get(shape) ?? this.createBuffer([createLfoTable(shape)]);
    this.lfoBuffers.set(shape, buffer);
    return buffer;
  }

  getNoise(kind: NoiseKind): AudioBuffer {
    return this.getNoiseValue(kind).getValue();
  }

  *prepareNoise(kinds: readonly NoiseKind[] = NOISE_KINDS): Steps {
    for (const kind of kinds) {
      const noise = this.getNoiseValue(kind);
      while (noise.value === null) {
        noise.runStep();
        yield;
      }
    }
  }

  private getNoiseValue(kind: NoiseKind): IncrementalValue<AudioBuffer> {
    const noise = this.noiseBuffers.get(kind) ?? new IncrementalValue(this.buildNoise(kind));
    this.noiseBuffers.set(kind, noise);
    return noise;
  }

  private *buildNoise(kind: NoiseKind): Steps<AudioBuffer> {
    return this.createBuffer([yield* generateNoise(kind)]);
  }
}
