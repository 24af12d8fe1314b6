import type { Haptics } from '../../src/platform/haptics';
import type { KeepAwake } from '../../src/platform/keepAwake';

export class SimulatedHaptics implements Haptics {
  impactCount = 0;

  triggerImpact(): void {
    this.impactCount++;
  }
}

export class SimulatedKeepAwake implements KeepAwake {
  isEnabled = false;

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
  }
}
