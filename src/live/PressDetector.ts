import { PEDAL_THRESHOLD } from '../midi/constants';

/** Finds the presses in the values of footswitches, buttons and continuous pedals. */
export class PressDetector {
  private readonly lastValues = new Map<number, number>();
  private readonly releasingControllers = new Set<number>();

  /** Records `value`, and returns true if it is a new press of `controller`. */
  detectPress(controller: number, value: number): boolean {
    const lastValue = this.lastValues.get(controller) ?? 0;
    this.lastValues.set(controller, value);
    if (value < PEDAL_THRESHOLD) {
      this.releasingControllers.add(controller);
      return false;
    }
    // Some buttons send the same value for each press, and nothing on release.
    const isRepeatedTrigger = value === lastValue && !this.releasingControllers.has(controller);
    return lastValue < PEDAL_THRESHOLD || isRepeatedTrigger;
  }

  reset(): void {
    this.lastValues.clear();
    this.releasingControllers.clear();
  }
}
