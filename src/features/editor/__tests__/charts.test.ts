import { soundSettingsSchema } from '../../../synth/soundSettings';
import { createEnvelopeChart, createFilterChart } from '../charts';

const { envelope, filter } = soundSettingsSchema.parse({});

test('moves the envelope peak right for a longer attack', () => {
  const [fastPeak] = createEnvelopeChart(envelope).markers;
  const [slowPeak] = createEnvelopeChart({ ...envelope, attackSeconds: 2 }).markers;

  expect(slowPeak.x).toBeGreaterThan(fastPeak.x);
});

test('draws the sustain at its level', () => {
  const { markers } = createEnvelopeChart({ ...envelope, sustainLevel: 0.4 });

  expect(markers.map(marker => marker.y)).toEqual([1, 0.4, 0.4, 0]);
});

test('peaks at the cutoff of a resonant filter', () => {
  const { line, markers } = createFilterChart({ ...filter, cutoffHz: 632.5, resonance: 1 });

  expect(markers[0].x).toBeCloseTo(0.5);
  expect(markers[0].y).toBeCloseTo(Math.max(...line.map(point => point.y)));
});
