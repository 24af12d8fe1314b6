import type { PitchEstimate } from './pitchEstimate';

/** Four frames span about one cycle of vibrato, which their mean cancels. */
const AVERAGED_FRAME_COUNT = 4;
/** A reading outlives this many frames that do not support it. */
const MAXIMUM_UNSUPPORTED_FRAME_COUNT = 3;
/** The two frames that confirm a new note may be this far apart. */
const CONFIRMATION_FRAME_COUNT = 5;
/** A note needs more clarity to appear than to stay. */
const MINIMUM_NEW_NOTE_CLARITY = 0.65;
const MINIMUM_CLARITY = 0.4;
/** Once sound fills the analysis window, one frame this clear may replace the dash. */
const UNCONFIRMED_NOTE = { minimumClarity: 0.85, minimumSoundFrameCount: 6 };
const SAME_NOTE_CENTS = 70;
const CONFIRMATION_CENTS = 30;
const STEADY_CENTS = 0.4;
const STALE_CENTS = 2;

function isWithinCents(firstHz: number, secondHz: number | null, cents: number): boolean {
  return secondHz !== null && Math.abs(1200 * Math.log2(firstHz / secondHz)) <= cents;
}

/** Turns per-frame estimates into a steady reading that still follows a new note promptly. */
export class PitchSmoother {
  private acceptedHz: number[] = [];
  /** One entry a frame, from the last accepted frame onwards. Null is a frame without a pitch. */
  private recentHz: (number | null)[] = [];
  private unsupportedFrameCount = 0;
  private soundFrameCount = 0;

  getFrequency(): number | null {
    const { acceptedHz } = this;
    return acceptedHz.length === 0
      ? null
      : acceptedHz.reduce((sum, frequencyHz) => sum + frequencyHz, 0) / acceptedHz.length;
  }

  addEstimate(estimate: PitchEstimate | null): void {
    this.soundFrameCount++;
    const isUsable = estimate !== null && estimate.clarity >= MINIMUM_CLARITY;
    if (isUsable && this.acceptEstimate(estimate)) {
      this.unsupportedFrameCount = 0;
      this.recentHz = [];
    } else if (++this.unsupportedFrameCount > MAXIMUM_UNSUPPORTED_FRAME_COUNT) {
      this.acceptedHz = [];
    }
    this.recentHz = [...this.recentHz, isUsable ? estimate.frequencyHz : null].slice(
      -CONFIRMATION_FRAME_COUNT,
    );
  }

  /** Clears the reading at once. */
  addSilence(): void {
    this.addEstimate(null);
    this.soundFrameCount = 0;
    this.acceptedHz = [];
  }

  private acceptEstimate(estimate: PitchEstimate): boolean {
    const estimateHz = estimate.frequencyHz;
    const { recentHz } = this;
    if (isWithinCents(estimateHz, this.getFrequency(), SAME_NOTE_CENTS)) {
      // Once two frames agree closely, earlier frames that differ belong to the attack or a slide.
      const isSteady = isWithinCents(estimateHz, recentHz[recentHz.length - 1], STEADY_CENTS);
      const retainedHz = isSteady
        ? this.acceptedHz.filter(frequencyHz => isWithinCents(frequencyHz, estimateHz, STALE_CENTS))
        : this.acceptedHz;
      this.acceptedHz = [...retainedHz, estimateHz].slice(-AVERAGED_FRAME_COUNT);
      return true;
    }
    if (this.isNewNote(estimate)) {
      this.acceptedHz = [estimateHz];
      return true;
    }
    return false;
  }

  /** Replacing a note needs two frames that agree, so that one wrong frame cannot disturb it. */
  private isNewNote({ frequencyHz, clarity }: PitchEstimate): boolean {
    if (
      this.recentHz.some(earlierHz => isWithinCents(frequencyHz, earlierHz, CONFIRMATION_CENTS))
    ) {
      return clarity >= MINIMUM_NEW_NOTE_CLARITY;
    }
    return (
      this.acceptedHz.length === 0 &&
      this.soundFrameCount >= UNCONFIRMED_NOTE.minimumSoundFrameCount &&
      clarity >= UNCONFIRMED_NOTE.minimumClarity
    );
  }
}
