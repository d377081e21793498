import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { StorageSeed } from '../../dev/storageSeed';
import type { PhoneState } from '../support/launchPhone';
import type { Phone } from '../support/Phone';

interface TourContext {
  phone: Phone;
  page: Page;
  /** Translates into the phone's language. */
  t: TFunction;
  /** Called for each screen and state, once `readyText` shows. */
  inspectState(name: string, readyText: string | RegExp): Promise<void>;
}

/** A walk through screens and states that works in either language. */
export interface Tour {
  name: string;
  /** Absent for a fresh install. */
  seed?: StorageSeed;
  phoneState?: PhoneState;
  visitStates(context: TourContext): Promise<void>;
}
