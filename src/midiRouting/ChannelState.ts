import {
  BEND_CENTER,
  CC_BREATH,
  CC_EXPRESSION,
  CC_MODULATION,
  CC_NRPN_LSB,
  CC_NRPN_MSB,
  CC_RPN_LSB,
  CC_RPN_MSB,
  CC_TIMBRE,
  CC_VOLUME,
  MAX_DATA_VALUE,
  RPN_NULL,
} from '../midi/constants';
import { createControllerValues } from './controllerValues';

const TIMBRE_CENTER = 64;

/** What one MIDI channel has been sent. */
export class ChannelState {
  readonly values = createControllerValues();
  isSustainDown = false;
  isSostenutoDown = false;
  private readonly keyPressures = new Map<number, number>();
  private rpnMsb = RPN_NULL;
  private rpnLsb = RPN_NULL;

  /** A null `value` is the initial state. Returns false when `controller` is not a continuous control. */
  setContinuousController(controller: number, value: number | null): boolean {
    const ratio = value === null ? null : value / MAX_DATA_VALUE;
    switch (controller) {
      case CC_MODULATION:
        this.values.modulation = ratio ?? 0;
        return true;
      case CC_BREATH:
        this.values.breath = ratio;
        return true;
      case CC_VOLUME:
        this.values.volume = ratio ?? 1;
        return true;
      case CC_EXPRESSION:
        this.values.expression = ratio;
        return true;
      case CC_TIMBRE:
        this.values.timbre = ((value ?? TIMBRE_CENTER) - TIMBRE_CENTER) / TIMBRE_CENTER;
        return true;
      default:
        return false;
    }
  }

  setPressure(value: number): void {
    this.values.pressure = value / MAX_DATA_VALUE;
  }

  /** The key that is pressed hardest sets the pressure of the channel. */
  setKeyPressure(key: number, value: number): void {
    this.keyPressures.set(key, value);
    this.setPressure(Math.max(...this.keyPressures.values()));
  }

  /** Returns true when the key had a pressure. */
  clearKeyPressure(key: number): boolean {
    if (!this.keyPressures.delete(key)) {
      return false;
    }
    this.setPressure(Math.max(0, ...this.keyPressures.values()));
    return true;
  }

  /** Follows the controllers that select an RPN or an NRPN, and ignores any other. */
  selectParameter(controller: number, value: number): void {
    if (controller === CC_RPN_MSB) {
      this.rpnMsb = value;
    } else if (controller === CC_RPN_LSB) {
      this.rpnLsb = value;
    } else if (controller === CC_NRPN_MSB || controller === CC_NRPN_LSB) {
      this.deselectRpn();
    }
  }

  isRpnSelected(rpn: number): boolean {
    return this.rpnMsb === 0 && this.rpnLsb === rpn;
  }

  releasePedals(): void {
    this.isSustainDown = false;
    this.isSostenutoDown = false;
  }

  /** CC121. Volume, breath, timbre and the bend range stay. */
  resetControllers(): void {
    Object.assign(this.values, {
      bend: BEND_CENTER,
      modulation: 0,
      expression: null,
      pressure: null,
    });
    this.keyPressures.clear();
    this.releasePedals();
    this.deselectRpn();
  }

  private deselectRpn(): void {
    this.rpnMsb = RPN_NULL;
    this.rpnLsb = RPN_NULL;
  }
}
