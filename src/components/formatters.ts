import type { ParameterDefinition, ParameterUnit } from '../synth/parameters';
import type { ValueRange } from '../utilities/valueScale';

const MINUS_SIGN = '−';

function roundToSignificantDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** "+7", "−12" or "0". */
export function formatSignedInteger(value: number): string {
  const integer = Math.round(value);
  if (integer === 0) {
    return '0';
  }
  return `${integer > 0 ? '+' : MINUS_SIGN}${Math.abs(integer)}`;
}

/** "68 %" for 0.68. */
export function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)} %`;
}

/** "500 Hz" or "2.4 kHz". */
export function formatFrequency(frequencyHz: number): string {
  const roundedHz = roundToSignificantDigits(frequencyHz, frequencyHz < 100 ? 2 : 3);
  return roundedHz < 1000 ? `${roundedHz} Hz` : `${Number((roundedHz / 1000).toFixed(1))} kHz`;
}

/** "420 ms" or "1.2 s". */
export function formatDuration(seconds: number): string {
  const milliseconds = Math.round(seconds * 1000);
  return milliseconds < 1000 ? `${milliseconds} ms` : `${Number(seconds.toFixed(1))} s`;
}

/** "640 KB" or "14 MB", in decimal units as the system settings show them. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.round(byteCount / 1000);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  const megabytes = kilobytes / 1000;
  return `${Number(megabytes.toFixed(megabytes < 10 ? 1 : 0))} MB`;
}

/** "1 slot" or "6 slots". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

type SliderFormat = Pick<ValueRange, 'scale' | 'step'> & {
  formatValue: (value: number) => string;
};

const SLIDER_FORMATS: Record<ParameterUnit, SliderFormat> = {
  seconds: { scale: 'logarithmic', formatValue: formatDuration },
  hertz: { scale: 'logarithmic', formatValue: formatFrequency },
  ratio: { step: 0.01, formatValue: formatPercent },
  decibels: { step: 1, formatValue: value => `${formatSignedInteger(value)} dB` },
  cents: { step: 1, formatValue: value => `${formatSignedInteger(value)} cents` },
  semitones: { step: 1, formatValue: formatSignedInteger },
  octaves: { step: 0.1, formatValue: value => `${value} oct` },
  count: { step: 1, formatValue: String },
  factor: { step: 0.01, formatValue: value => value.toFixed(value < 1 ? 2 : 1) },
};

/** Returns the range, scale and formatter of a `ParameterSlider` for a synth parameter. */
export function getParameterSliderProps({
  minimum,
  maximum,
  unit,
}: ParameterDefinition): ValueRange & SliderFormat {
  return { minimum, maximum, ...SLIDER_FORMATS[unit] };
}
