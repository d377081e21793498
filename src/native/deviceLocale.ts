import { findBestLanguageTag, getCountry } from 'react-native-localize';
import { createObservable } from '../helpers/observable.helper';
import { type DeviceLocale, LANGUAGES } from '../types/locale.type';
import type { Observable } from '../types/observable.type';

function readDeviceLocale(): DeviceLocale {
  const language = findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en';
  const countryCode = getCountry();
  // `getCountry` returns `UN` for Latin America, whose BCP 47 region is `419`.
  const region = countryCode === 'UN' ? '419' : countryCode;
  return { language, countryCode, formatTag: `${language}-${region}` };
}

/** Reads the locale again on each return to the foreground, since it changes in Settings. */
export function observeDeviceLocale(
  isForeground: Observable<boolean>,
): Observable<DeviceLocale> {
  const locale = createObservable(readDeviceLocale());

  isForeground.subscribe(() => {
    if (!isForeground.getValue()) return;
    const currentLocale = readDeviceLocale();
    if (currentLocale.formatTag !== locale.getValue().formatTag) {
      locale.setValue(currentLocale);
    }
  });

  return locale;
}
