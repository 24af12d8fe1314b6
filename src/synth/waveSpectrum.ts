import type { SourceOfType } from './engineParams';

export type WaveSpectrum =
  | Pick<SourceOfType<'wave'>, 'type' | 'shape' | 'pulseWidth'>
  | Pick<SourceOfType<'harmonics'>, 'type' | 'amplitudes'>;

/** Returns the signed, unnormalised amplitude of a harmonic; `harmonic` 1 is the fundamental. */
export function getHarmonicAmplitude(source: WaveSpectrum, harmonic: number): number {
  if (source.type === 'harmonics') {
    return source.amplitudes[harmonic - 1] ?? 0;
  }
  const isOdd = harmonic % 2 === 1;
  switch (source.shape) {
    case 'sine':
      return harmonic === 1 ? 1 : 0;
    case 'triangle':
      return isOdd ? (harmonic % 4 === 1 ? 1 : -1) / (harmonic * harmonic) : 0;
    case 'sawtooth':
      return (isOdd ? 1 : -1) / harmonic;
    case 'square':
      return isOdd ? 1 / harmonic : 0;
    case 'pulse':
      return Math.sin(Math.PI * harmonic * source.pulseWidth) / harmonic;
  }
}
