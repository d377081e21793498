import { LANGUAGES, type DeviceLocale } from '../../../src/types/locale.type';

export function resolveLocale(languageTag: string): DeviceLocale {
  const locale = new Intl.Locale(languageTag).maximize();
  const language = LANGUAGES.find(code => code === locale.language) ?? 'en';
  const countryCode = locale.region ?? 'US';
  return { language, countryCode, formatTag: `${language}-${countryCode}` };
}
