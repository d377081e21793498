import { z } from 'zod';

const PHONE_SETTINGS_KEY = 'phoneSettings';

const phoneSettingsSchema = z.object({
  /** Scopes this phone's faults and request log on the product server. */
  clientId: z.string().default(() => Math.random().toString(36).slice(2)),
  /** `prompt_grants` and `prompt_denies`: the user has not been asked yet. */
  cameraState: z
    .enum(['granted', 'prompt_grants', 'prompt_denies', 'denied', 'absent'])
    .catch('granted'),
  isOffline: z.boolean().catch(false),
  /** The panel sends these two faults to the product server. */
  isProviderDown: z.boolean().catch(false),
  isSearchDown: z.boolean().catch(false),
  isStorageFailing: z.boolean().catch(false),
  sampleLabel: z.enum(['food', 'cosmetic', 'blank']).catch('food'),
  /** A BCP 47 tag; `null` follows the browser. */
  languageTag: z.string().nullable().catch(null),
});

/** The simulated phone's state outside the app. It survives a restart of the app. */
export type PhoneSettings = z.infer<typeof phoneSettingsSchema>;
export type CameraState = PhoneSettings['cameraState'];

export function readPhoneSettings(): PhoneSettings {
  const json = localStorage.getItem(PHONE_SETTINGS_KEY) ?? '{}';
  return phoneSettingsSchema.parse(JSON.parse(json));
}

export function writePhoneSettings(settings: PhoneSettings): void {
  localStorage.setItem(PHONE_SETTINGS_KEY, JSON.stringify(settings));
}
