import type { AudioBuffer, AudioContext } from 'react-native-audio-api';
import { createLfoTable, type LfoShape } from '../lfoTables';
import type { WaveSpectrum } from '../waveSpectrum';
import { generateNoise, type NoiseKind } from './noise';
import { Waveform } from './Waveform';

const SINE_LENGTH = 256;

/** The buffers and waveforms that do not depend on a sound, each computed on first use. */
export class SharedBuffers {
  private readonly waveforms = new Map<string, Waveform>();
  private readonly lfoBuffers = new Map<LfoShape, AudioBuffer>();
  private readonly noiseBuffers = new Map<NoiseKind, AudioBuffer>();
  private readonly noiseGenerators = new Map<NoiseKind, ReturnType<typeof generateNoise>>();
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
    let buffer = this.noiseBuffers.get(kind) ?? null;
    while (buffer === null) {
      buffer = this.advanceNoise(kind);
    }
    return buffer;
  }

  *prepareNoise(kind: NoiseKind): Generator<void> {
    while (!this.noiseBuffers.has(kind)) {
      this.advanceNoise(kind);
      yield;
    }
  }

  /** Runs one step of the computation, and returns the buffer after the last. */
  private advanceNoise(kind: NoiseKind): AudioBuffer | null {
    const generator = this.noiseGenerators.get(kind) ?? generateNoise(kind);
    this.noiseGenerators.set(kind, generator);
    const step = generator.next();
    if (!step.done) {
      return null;
    }
    const buffer = this.createBuffer([step.value]);
    this.noiseBuffers.set(kind, buffer);
    return buffer;
  }
}
