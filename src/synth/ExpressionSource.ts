import type { AudioTiming } from '../audio/AudioEngine';
import { createAudioThrottle, type AudioThrottle } from '../audio/audioTimer';

/** One update can reach every voice, so faster changes are coalesced. */
export const UPDATE_INTERVAL_SECONDS = 0.005;
/** The messages of one packet arrive together, and its last must not wait for the next packet. */
const UPDATE_BURST_COUNT = 12;

/** The continuous controls of a note, in the synth's units. */
export interface Expression {
  readonly bendCents: number;
  /** The largest bend that the player can reach. */
  readonly bendRangeSemitones: number;
  /** The time constant with which the pitch follows `bendCents`. */
  readonly smoothingSeconds: number;
  readonly vibratoCents: number;
  /** A linear gain. */
  readonly level: number;
  /** 0 to 1. A sound's `breathToCutoffOctaves` turns it into brightness. */
  readonly breath: number;
  readonly cutoffOctaves: number;
}

function areExpressionsEqual(first: Expression, second: Expression): boolean {
  return (Object.keys(first) as (keyof Expression)[]).every(key => first[key] === second[key]);
}

/** The expression of a MIDI channel or of one MPE note, which its voices follow. */
export class ExpressionSource {
  readonly listeners = new Set<(expression: Expression) => void>();
  private readonly notification: AudioThrottle;

  constructor(timing: AudioTiming, public expression: Expression) {
    this.notification = createAudioThrottle(
      timing,
      UPDATE_INTERVAL_SECONDS,
      () => this.listeners.forEach(listener => listener(this.expression)),
      UPDATE_BURST_COUNT,
    );
  }

  setExpression(expression: Expression): void {
    if (areExpressionsEqual(expression, this.expression)) {
      return;
    }
    this.expression = expression;
    if (this.listeners.size > 0) {
      this.notification.request();
    }
  }
}
