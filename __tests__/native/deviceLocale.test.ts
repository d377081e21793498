import { findBestLanguageTag, getCountry } from 'react-native-localize';
import { createObservable } from '../../src/helpers/observable.helper';
import { observeDeviceLocale } from '../../src/native/deviceLocale';

jest.mock('react-native-localize', () => ({
  findBestLanguageTag: jest.fn(),
  getCountry: jest.fn(),
}));

function setSystemLocale(languageTag: string | null, countryCode: string) {
  jest
    .mocked(findBestLanguageTag)
    .mockReturnValue(languageTag ? { languageTag, isRTL: false } : undefined);
  jest.mocked(getCountry).mockReturnValue(countryCode);
}

test.each([
  ['es', 'MX', 'es', 'es-MX'],
  ['es', 'UN', 'es', 'es-419'],
  [null, 'FR', 'en', 'en-FR'],
])(
  'language %p in %s gives %s with the format tag %s',
  (systemLanguage, countryCode, language, formatTag) => {
    setSystemLocale(systemLanguage, countryCode);

    const locale = observeDeviceLocale(createObservable(true));

    expect(locale.getValue()).toEqual({ language, countryCode, formatTag });
  },
);

test('reads a changed locale on return to the foreground', () => {
  setSystemLocale('en', 'ES');
  const isForeground = createObservable(false);
  const locale = observeDeviceLocale(isForeground);

  setSystemLocale('es', 'ES');
  isForeground.setValue(true);

  expect(locale.getValue().language).toBe('es');
});

test('keeps the reference of an unchanged locale', () => {
  setSystemLocale('en', 'GB');
  const isForeground = createObservable(false);
  const locale = observeDeviceLocale(isForeground);
  const initialLocale = locale.getValue();

  isForeground.setValue(true);

  expect(locale.getValue()).toBe(initialLocale);
});
