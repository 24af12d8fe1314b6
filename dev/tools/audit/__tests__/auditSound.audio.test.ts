import { buildSound, type SoundOptions } from '../../../../test/support/synthHarness';
import { auditSound, findDuplicates, TARGET_LOUDNESS_LUFS, type AuditedSound } from '../auditSound';
import { recordSound, type SoundRecordings } from '../recordSound';

const SAWTOOTH = { type: 'wave', shape: 'sawtooth' } as const;
const SINE = { type: 'wave', shape: 'sine' } as const;

interface AuditOptions extends Partial<Pick<AuditedSound, 'id' | 'category' | 'tags'>> {
  /** Adds a defect that no valid `engineParams` can produce. */
  corrupt?(recordings: SoundRecordings): void;
}

async function auditOptions(options: SoundOptions, { corrupt, ...fields }: AuditOptions = {}) {
  const sound = buildSound(options);
  const recordings = await recordSound(async () => sound, false);
  corrupt?.(recordings);
  const { engineParams } = sound;
  return auditSound(
    { id: 'test', category: 'synth', tags: [], engineParams, ...fields },
    recordings,
  );
}

async function listFailedChecks(options: SoundOptions, overrides?: AuditOptions) {
  const { failures } = await auditOptions(options, overrides);
  return [...new Set(failures.map(({ check }) => check))];
}

test('passes a plain sine', async () => {
  expect(await listFailedChecks({})).toEqual([]);
});

describe('the waveform checks', () => {
  test('reject silence', async () => {
    expect(await listFailedChecks({ sources: [{ ...SINE, level: 0 }] })).toContain('silence');
  });

  test('reject a sound that is silent only in its top register', async () => {
    const { failures } = await auditOptions({ sources: [{ ...SINE, semitones: 60 }] });
    const silentNotes = failures.filter(({ check }) => check === 'silence');
    expect(silentNotes.map(({ message }) => message)).toEqual(['note 84 peaks at 0.0000']);
  });

  test('reject a kit with one silent piece', async () => {
    const { failures } = await auditOptions(
      { sources: [{ type: 'drums', pieces: { tambourine: { level: 0 } } }] },
      { category: 'drums' },
    );
    expect(failures).toContainEqual(
      expect.objectContaining({ check: 'silence', message: 'note 54 peaks at 0.0000' }),
    );
  });

  test('reject one NaN sample', async () => {
    const corrupt = ({ chord }: SoundRecordings) => chord.audio.right.fill(NaN, 1000, 1001);
    expect(await listFailedChecks({}, { corrupt })).toEqual(['nan']);
  });

  test('reject a DC offset', async () => {
    const corrupt = ({ played: [{ audio }] }: SoundRecordings) =>
      audio.left.set(audio.left.map(sample => sample + 0.005));
    expect(await listFailedChecks({}, { corrupt })).toEqual(['dc']);
  });

  test('reject a note that starts in the middle of a cycle', async () => {
    const corrupt = ({ dry }: SoundRecordings) =>
      dry.forEach(({ audio }) => audio.left.fill(0, 0, 500));
    const { failures } = await auditOptions({}, { corrupt });
    expect(failures.map(({ message }) => message)).toContain('note 47 clicks at its start');
  });

  test('reject a release that is too short for a dull sound', async () => {
    const { failures } = await auditOptions({ envelope: { releaseSeconds: 0.005 } });
    expect(failures.map(({ message }) => message)).toContainEqual(
      expect.stringContaining('clicks at its end'),
    );
  });

  test('accept a designed noise transient', async () => {
    const hammer = { type: 'noise', envelope: { decaySeconds: 0.03 } } as const;
    expect(await listFailedChecks({ sources: [SINE, hammer], level: 0.7 })).toEqual([]);
  });
});

describe('the pitch check', () => {
  test.each([-7, 6])('rejects a sound that is %d cents out', async cents => {
    const report = await auditOptions({ sources: [{ ...SAWTOOTH, cents }], level: 0.8 });
    expect(report.pitchErrorCents).toBeCloseTo(Math.abs(cents), 0);
    expect(report.failures.map(({ check }) => check)).toContain('pitch');
  });

  test.each([1, 7])('rejects a sound that is %d semitones out', async semitones => {
    expect(await listFailedChecks({ sources: [{ ...SAWTOOTH, semitones }] })).toContain('pitch');
  });

  test('accepts a detuned unison that is centred on the key', async () => {
    const unison = { voiceCount: 2, detuneCents: 20, stereoSpread: 1 };
    expect(await listFailedChecks({ sources: [{ ...SAWTOOTH, unison }] })).not.toContain('pitch');
  });

  test.each<AuditOptions>([{ category: 'fx' }, { tags: ['unpitched'] }])(
    'exempts a sound with %j',
    async fields => {
      expect(await listFailedChecks({ sources: [{ ...SINE, cents: 40 }] }, fields)).toEqual([]);
    },
  );
});

describe('the level checks', () => {
  test.each([0.5, 1.2])('reject a sine at level %d', async level => {
    expect(await listFailedChecks({ level })).toEqual(['loudness']);
  });

  test('reject a sound whose registers are uneven around the right mean', async () => {
    const report = await auditOptions({ sources: [{ ...SINE, keyToLevelDb: -8 }], level: 0.8 });
    expect(report.loudnessLufs).toBeCloseTo(TARGET_LOUDNESS_LUFS, 0);
    expect(report.failures.map(({ check }) => check)).toContain('loudness');
  });

  test('suggest the level that meets the target', async () => {
    const { suggestedLevel } = await auditOptions({ level: 0.2 });
    const { loudnessLufs } = await auditOptions({ level: suggestedLevel });
    expect(loudnessLufs).toBeCloseTo(TARGET_LOUDNESS_LUFS, 0);
  });

  test('reject a chord that only the limiter keeps below full scale', async () => {
    const pluck = { envelope: { decaySeconds: 0.3, sustainLevel: 0 }, level: 3.5 };
    expect(await listFailedChecks(pluck)).toEqual(['peak']);
  });
});

describe('the duplicate check', () => {
  const original = { sources: [SAWTOOTH], filter: { cutoffHz: 1200, resonance: 0.5 } };

  async function listDuplicateIds(changes: SoundOptions) {
    const reports = [
      await auditOptions(original, { id: 'original' }),
      await auditOptions({ ...original, ...changes }, { id: 'copy' }),
    ];
    return findDuplicates(reports).map(({ soundId }) => soundId);
  }

  test.each([0.9, 1.1])('rejects a copy with its cutoff multiplied by %d', async factor => {
    const filter = { ...original.filter, cutoffHz: original.filter.cutoffHz * factor };
    expect(await listDuplicateIds({ filter })).toEqual(['copy']);
  });

  test('rejects a copy at another level', async () => {
    expect(await listDuplicateIds({ level: 0.5 })).toEqual(['copy']);
  });

  test('accepts the same envelope with another spectrum', async () => {
    expect(await listDuplicateIds({ sources: [{ type: 'wave', shape: 'square' }] })).toEqual([]);
  });

  test('accepts the same spectrum with another release', async () => {
    expect(await listDuplicateIds({ envelope: { releaseSeconds: 3 } })).toEqual([]);
  });
});
