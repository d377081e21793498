import { createObservable } from '../../src/helpers/observable.helper';
import type { HapticsAdapter } from '../../src/types/device.type';

export class FakeHaptics implements HapticsAdapter {
  readonly pulseCounter = createObservable(0);

  get pulseCount(): number {
    return this.pulseCounter.getValue();
  }

  readonly triggerAlertPulse = (): void => {
    this.pulseCounter.setValue(this.pulseCount + 1);
  };
}
