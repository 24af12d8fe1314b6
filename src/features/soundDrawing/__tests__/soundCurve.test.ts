import { engineParamsSchema, type EngineParamsInput } from '../../../synth/engineParams';
import { computeTraces } from '../curveGeometry';
import { createSoundCurve } from '../soundCurve';

function createCurve(overrides: Partial<EngineParamsInput> = {}) {
  const sources = [{ type: 'wave', shape: 'sawtooth' }];
  return createSoundCurve(
    engineParamsSchema.parse({ schemaVersion: 1, sources, ...overrides }),
    'synth',
  );
}

test('draws a sine as a circle', () => {
  const [outline] = computeTraces(createCurve({ sources: [{ type: 'wave', shape: 'sine' }] }), 100);

  const radii = outline.map(({ x, y }) => Math.hypot(x - 50, y - 50));
  expect(Math.max(...radii)).toBeCloseTo(Math.min(...radii));
});

test('shrinks the higher partials when the cutoff falls', () => {
  const filteredCurve = createCurve({ filter: { cutoffHz: 300 } });

  expect(Math.abs(filteredCurve.amplitudes[2])).toBeLessThan(Math.abs(createCurve().amplitudes[2]));
});

test('adds traces for a longer release', () => {
  expect(createCurve({ envelope: { releaseSeconds: 4 } }).traceCount).toBeGreaterThan(
    createCurve().traceCount,
  );
});

test.each(['lowpass', 'highpass', 'bandpass'] as const)(
  'stays inside its square with a resonant %s filter',
  type => {
    const curve = createCurve({ filter: { type, cutoffHz: 900, resonance: 1 } });

    const coordinates = computeTraces(curve, 100)
      .flat()
      .flatMap(({ x, y }) => [x, y]);
    expect(coordinates.every(coordinate => coordinate >= 0 && coordinate <= 100)).toBe(true);
  },
);
