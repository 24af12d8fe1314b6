import { engineParamsSchema, getSampleSetId } from '../engineParams';
import { getPartialAmplitudes } from '../partialAmplitudes';

const SINE = { type: 'wave', shape: 'sine' };
const SAMPLE = { type: 'sample', sampleSetId: 'piano' };

function parseParams(overrides) {
  return engineParamsSchema.parse({ schemaVersion: 1, sources: [SINE], ...overrides });
}

describe('engineParamsSchema', () => {
  test('fills in omitted defaults', () => {
    expect(parseParams({})).toMatchObject({
      level: 1,
      sources: [{ level: 1, unison: { voiceCount: 1 } }],
      envelope: { attackSeconds: 0.005, sustainLevel: 1, releaseSeconds: 0.15 },
      effects: [],
    });
  });

  test.each([
    ['another schema version', { schemaVersion: 2 }],
    ['an unknown key', { modulation: { lfoo: {} } }],
    ['a value out of range', { filter: { cutoffHz: 0 } }],
    ['a fractional unison count', { sources: [{ ...SINE, unison: { voiceCount: 2.5 } }] }],
    ['no source', { sources: [] }],
    ['two sampled sources', { sources: [SAMPLE, SAMPLE] }],
    ['a layered drum kit', { sources: [{ type: 'drums' }, SINE] }],
    ['an unknown drum piece', { sources: [{ type: 'drums', pieces: { gong: {} } }] }],
  ])('rejects %s', (_, overrides) => {
    expect(() => parseParams(overrides)).toThrow();
  });
});

test('getSampleSetId finds the sampled source among the layers', () => {
  expect(getSampleSetId(parseParams({ sources: [SINE, SAMPLE] }))).toBe('piano');
});

describe('getPartialAmplitudes', () => {
  const sawtooth = { type: 'wave', shape: 'sawtooth' };

  test.each([
    [sawtooth, [1, 0.5, 0.33, 0.25]],
    [{ ...SINE, semitones: 12 }, [0, 1, 0, 0]],
    [{ type: 'fm', ratio: 3, index: 1 }, [1, 0.58, 0, 0.58]],
    [{ type: 'harmonics', amplitudes: [0] }, [0, 0, 0, 0]],
  ])('gives the spectrum of %j', (source, expectedAmplitudes) => {
    const amplitudes = getPartialAmplitudes(parseParams({ sources: [source] }), 4);

    expect(amplitudes).toEqual(expectedAmplitudes.map(value => expect.closeTo(value, 2)));
  });

  test('applies the filter', () => {
    const params = parseParams({ sources: [sawtooth], filter: { cutoffHz: 100 } });

    expect(getPartialAmplitudes(params, 2)[1]).toBeCloseTo(0.5 / 4, 2);
  });
});
