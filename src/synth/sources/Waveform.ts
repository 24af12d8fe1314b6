import FFT from 'fft.js';
import type { AudioContext, PeriodicWave } from 'react-native-audio-api';
import { getHarmonicAmplitude, type WaveSpectrum } from '../waveSpectrum';

const MAX_TABLE_HARMONIC_COUNT = 512;
const MIN_TABLE_LENGTH = 256;
const MAX_TABLE_LENGTH = 4096;
/** The power of all interpolation images, relative to the power of the wave: -70 dB. */
const MAX_IMAGE_POWER = 1e-7;

const transforms = new Map<number, FFT>();

function getTransform(length: number): FFT {
  const transform = transforms.get(length) ?? new FFT(length);
  transforms.set(length, transform);
  return transform;
}

/** Linear interpolation leaves an image of harmonic h at (h / length)^2 of its amplitude. */
function chooseTableLength(amplitudes: Float32Array): number {
  const imageWeight = amplitudes.reduce(
    (sum, amplitude, harmonic) => sum + (amplitude * harmonic * harmonic) ** 2,
    0,
  );
  let length = MIN_TABLE_LENGTH;
  while (
    length < MAX_TABLE_LENGTH &&
    (length < 2 * amplitudes.length || imageWeight / length ** 4 > MAX_IMAGE_POWER)
  ) {
    length *= 2;
  }
  return length;
}

/** Returns the amplitudes by harmonic number, without trailing zeros, at the power of a unit sine. */
function computeAmplitudes(spectrum: WaveSpectrum): Float32Array {
  const amplitudes = [0];
  let power = 0;
  let highestHarmonic = 1;
  for (let harmonic = 1; harmonic <= MAX_TABLE_HARMONIC_COUNT; harmonic++) {
    const amplitude = getHarmonicAmplitude(spectrum, harmonic);
    amplitudes.push(amplitude);
    power += amplitude * amplitude;
    highestHarmonic = amplitude === 0 ? highestHarmonic : harmonic;
  }
  const scale = power > 0 ? 1 / Math.sqrt(power) : 0;
  return Float32Array.from(amplitudes.slice(0, highestHarmonic + 1), value => value * scale);
}

/** One periodic wave, as band-limited single-cycle tables or as an oscillator's PeriodicWave. */
export class Waveform {
  readonly harmonicCount: number;
  private readonly amplitudes: Float32Array;
  /** A pulse is a cosine series; every other wave is a sine series, which starts at zero. */
  private readonly isCosineSeries: boolean;
  private readonly tables = new Map<number, Float32Array>();
  private periodicWave: PeriodicWave | null = null;

  constructor(private readonly context: AudioContext, spectrum: WaveSpectrum) {
    this.amplitudes = computeAmplitudes(spectrum);
    this.harmonicCount = this.amplitudes.length - 1;
    this.isCosineSeries = spectrum.type === 'wave' && spectrum.shape === 'pulse';
  }

  /** Returns one cycle of the first `harmonicCount` harmonics. */
  getTable(harmonicCount: number): Float32Array {
    const table = this.tables.get(harmonicCount) ?? this.computeTable(harmonicCount);
    this.tables.set(harmonicCount, table);
    return table;
  }

  getPeriodicWave(): PeriodicWave {
    if (this.periodicWave === null) {
      const zeros = new Float32Array(this.amplitudes.length);
      this.periodicWave = this.context.createPeriodicWave(
        this.isCosineSeries ? this.amplitudes : zeros,
        this.isCosineSeries ? zeros : this.amplitudes,
        { disableNormalization: true },
      );
    }
    return this.periodicWave;
  }

  private computeTable(harmonicCount: number): Float32Array {
    const amplitudes = this.amplitudes.subarray(0, harmonicCount + 1);
    const length = chooseTableLength(amplitudes);
    const input = new Float32Array(length);
    input.set(amplitudes);
    // The transform of the amplitudes is the cosine series minus i times the sine series.
    const output = new Float64Array(2 * length);
    getTransform(length).realTransform(output, input);
    const table = new Float32Array(length);
    for (let index = 0; index <= length / 2; index++) {
      const sample = this.isCosineSeries ? output[2 * index] : -output[2 * index + 1];
      table[(length - index) % length] = this.isCosineSeries ? sample : -sample;
      table[index] = sample;
    }
    return table;
  }
}
