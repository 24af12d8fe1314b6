/** Four frames span about one cycle of vibrato, which their mean cancels. */
const AVERAGED_FRAME_COUNT = 4;
/** A reading outlives this many frames that do not support it. */
const MAXIMUM_UNSUPPORTED_FRAME_COUNT = 3;
const SAME_NOTE_CENTS = 70;
const CONFIRMATION_CENTS = 35;
const STEADY_CENTS = 0.4;
const STALE_CENTS = 2;

function isWithinCents(firstHz: number, secondHz: number, cents: number): boolean {
  return Math.abs(1200 * Math.log2(firstHz / secondHz)) <= cents;
}

/** Turns per-frame estimates into a steady reading that still follows a new note promptly. */
export class PitchSmoother {
  private acceptedHz: number[] = [];
  private previousHz: number | null = null;
  private unsupportedFrameCount = 0;

  getFrequency(): number | null {
    const { acceptedHz } = this;
    return acceptedHz.length === 0
      ? null
      : acceptedHz.reduce((sum, frequencyHz) => sum + frequencyHz, 0) / acceptedHz.length;
  }

  /** `estimateHz` is null for a frame without a clear pitch. */
  addEstimate(estimateHz: number | null): void {
    if (estimateHz !== null && this.acceptEstimate(estimateHz)) {
      this.unsupportedFrameCount = 0;
    } else if (++this.unsupportedFrameCount > MAXIMUM_UNSUPPORTED_FRAME_COUNT) {
      this.acceptedHz = [];
    }
    this.previousHz = estimateHz;
  }

  reset(): void {
    this.acceptedHz = [];
    this.previousHz = null;
  }

  private acceptEstimate(estimateHz: number): boolean {
    const { previousHz } = this;
    const currentHz = this.getFrequency();
    if (currentHz !== null && isWithinCents(estimateHz, currentHz, SAME_NOTE_CENTS)) {
      // Once two frames agree closely, earlier frames that differ belong to the attack or a slide.
      const isSteady = previousHz !== null && isWithinCents(estimateHz, previousHz, STEADY_CENTS);
      const retainedHz = isSteady
        ? this.acceptedHz.filter(frequencyHz => isWithinCents(frequencyHz, estimateHz, STALE_CENTS))
        : this.acceptedHz;
      this.acceptedHz = [...retainedHz, estimateHz].slice(-AVERAGED_FRAME_COUNT);
      return true;
    }
    // A new note needs two consecutive frames, so that one wrong frame is never shown.
    if (previousHz !== null && isWithinCents(estimateHz, previousHz, CONFIRMATION_CENTS)) {
      this.acceptedHz = [estimateHz];
      return true;
    }
    return false;
  }
}
