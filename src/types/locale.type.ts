export const LANGUAGES = ['en', 'es'] as const;

/** A language of the user interface. */
export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

export interface DeviceLocale {
  language: Language;
  /** BCP 47 tag for dates and numbers, such as `es-MX`. */
  formatTag: string;
  /** ISO 3166-1 alpha-2 code of the phone's region, in upper case. */
  countryCode: string;
}
