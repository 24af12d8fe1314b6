import { LIMITER_KNEE } from '../../../src/audio/masterBus';
import type { CatalogSound } from '../../../src/catalog/catalogTypes';
import { engineParamsSchema } from '../../../src/synth/engineParams';
import { createFingerprint, measureDistance, type Fingerprint } from './fingerprint';
import { measureLoudness } from './loudness';
import { measurePitchError } from './pitchError';
import { isDrumKit, type Recording, type SoundRecordings } from './recordSound';
import { hasEndClick, hasStartClick, measureDcOffset, measurePeak } from './waveformChecks';

export const TARGET_LOUDNESS_LUFS = -25;

const LOUDNESS_TOLERANCE_LU = 3;
/** How far one register may be from the target, since real instruments are not even. */
const REGISTER_TOLERANCE_LU = 6;
/** How much loudness the suggested level gives up to keep the chord below the limiter's knee. */
const MAX_HEADROOM_CUT_LU = 2.5;
const SILENCE_PEAK = 0.003;
const MAX_DC_OFFSET = 0.002;
const MAX_PITCH_ERROR_CENTS = 5;
const FULL_SCALE = 1;
/**
 * Two sounds are near-duplicates when they are closer than both of these. Raising the cutoff by
 * 10 % moves the catalogue's most resonant sounds almost this far.
 */
const MIN_SPECTRUM_DISTANCE_DB = 4;
const MIN_ENVELOPE_DISTANCE_DB = 2.75;
/** Both the bass and the other sounds play these notes. */
const FINGERPRINT_NOTES = [48, 60];

export type AuditedSound = Pick<CatalogSound, 'id' | 'category' | 'tags' | 'engineParams'>;

export interface AuditFailure {
  readonly soundId: string;
  readonly check: 'nan' | 'silence' | 'dc' | 'pitch' | 'loudness' | 'peak' | 'click' | 'duplicate';
  readonly message: string;
}

export interface SoundReport {
  readonly soundId: string;
  /** The mean of the played recordings. */
  readonly loudnessLufs: number;
  readonly chordPeak: number;
  /** The worst of the dry notes; null for a sound that is exempt. */
  readonly pitchErrorCents: number | null;
  readonly suggestedLevel: number;
  readonly fingerprint: Fingerprint;
  readonly failures: readonly AuditFailure[];
}

type Finding = Omit<AuditFailure, 'soundId'>;

function isPitched({ category, tags }: AuditedSound): boolean {
  return category !== 'drums' && category !== 'fx' && !tags.includes('unpitched');
}

function* checkWaveform(recording: Recording, isDry: boolean): Generator<Finding> {
  const { label, audio } = recording;
  const peak = measurePeak(audio);
  if (!Number.isFinite(peak)) {
    yield { check: 'nan', message: `${label} has a sample that is not finite` };
    return;
  }
  if (peak < SILENCE_PEAK) {
    yield { check: 'silence', message: `${label} peaks at ${peak.toFixed(4)}` };
    return;
  }
  const dcOffset = measureDcOffset(audio);
  if (dcOffset > MAX_DC_OFFSET) {
    yield { check: 'dc', message: `${label} has an offset of ${dcOffset.toFixed(4)}` };
  }
  if (isDry && hasStartClick(recording, peak)) {
    yield { check: 'click', message: `${label} clicks at its start` };
  }
  if (isDry && hasEndClick(recording, peak)) {
    yield { check: 'click', message: `${label} clicks at its end` };
  }
}

function* checkLoudness(label: string, lufs: number, toleranceLu: number): Generator<Finding> {
  if (Math.abs(lufs - TARGET_LOUDNESS_LUFS) > toleranceLu) {
    const expected = `${TARGET_LOUDNESS_LUFS} ± ${toleranceLu}`;
    yield { check: 'loudness', message: `${label} is ${lufs.toFixed(1)} LUFS, not ${expected}` };
  }
}

function* checkPitch(label: string, errorCents: number): Generator<Finding> {
  if (!Number.isFinite(errorCents)) {
    yield { check: 'pitch', message: `${label} lacks the partials of its key` };
  } else if (Math.abs(errorCents) > MAX_PITCH_ERROR_CENTS) {
    yield { check: 'pitch', message: `${label} is ${errorCents.toFixed(1)} cents out` };
  }
}

function* checkChordPeak(peak: number): Generator<Finding> {
  if (peak > FULL_SCALE) {
    yield { check: 'peak', message: `the chord peaks at ${peak.toFixed(2)} before the limiter` };
  }
}

function getSuggestedLevel(level: number, loudnessLufs: number, chordPeak: number): number {
  const targetGain = 10 ** ((TARGET_LOUDNESS_LUFS - loudnessLufs) / 20);
  const minGain = targetGain * 10 ** (-MAX_HEADROOM_CUT_LU / 20);
  const gain = Math.max(minGain, Math.min(targetGain, LIMITER_KNEE / chordPeak));
  return Math.floor(100 * level * gain) / 100;
}

/** Runs every check that needs only one sound; docs/sound-audit.md describes them. */
export function auditSound(
  sound: AuditedSound,
  { played, dry, chord }: SoundRecordings,
): SoundReport {
  const params = engineParamsSchema.parse(sound.engineParams);
  const loudnesses = played.map(({ audio }) => measureLoudness(audio));
  const loudnessLufs = loudnesses.reduce((sum, lufs) => sum + lufs) / loudnesses.length;
  const pitchErrors = isPitched(sound) ? dry.map(measurePitchError) : [];
  const chordPeak = measurePeak(chord.audio);
  const findings = [
    ...[...played, chord].map(recording => checkWaveform(recording, false)),
    ...dry.map(recording => checkWaveform(recording, true)),
    ...pitchErrors.map((errorCents, index) => checkPitch(dry[index].label, errorCents)),
    checkLoudness('the mean', loudnessLufs, LOUDNESS_TOLERANCE_LU),
    ...played.map(({ label }, index) =>
      checkLoudness(label, loudnesses[index], REGISTER_TOLERANCE_LU),
    ),
    checkChordPeak(chordPeak),
  ].flatMap(generator => Array.from(generator));
  return {
    soundId: sound.id,
    loudnessLufs,
    chordPeak,
    pitchErrorCents: isPitched(sound) ? Math.max(...pitchErrors.map(Math.abs)) : null,
    suggestedLevel: getSuggestedLevel(params.level, loudnessLufs, chordPeak),
    fingerprint: createFingerprint(
      isDrumKit(params) ? played : played.filter(({ note }) => FINGERPRINT_NOTES.includes(note)),
    ),
    failures: findings.map(finding => ({ soundId: sound.id, ...finding })),
  };
}

/** Reports the later sound of each pair that is nearly identical by spectrum and envelope. */
export function findDuplicates(reports: readonly SoundReport[]): AuditFailure[] {
  return reports.flatMap(({ soundId, fingerprint }, index) =>
    reports.slice(0, index).flatMap((other): AuditFailure[] => {
      const { spectrumDb, envelopeDb } = measureDistance(fingerprint, other.fingerprint);
      const message =
        `differs from ${other.soundId} by ${spectrumDb.toFixed(1)} dB in spectrum ` +
        `and ${envelopeDb.toFixed(1)} dB in envelope`;
      return spectrumDb < MIN_SPECTRUM_DISTANCE_DB && envelopeDb < MIN_ENVELOPE_DISTANCE_DB
        ? [{ soundId, check: 'duplicate', message }]
        : [];
    }),
  );
}
