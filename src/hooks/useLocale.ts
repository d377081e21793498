import { useServices } from '../context/ServicesContext';
import { type Formatters, getFormatters } from '../helpers/format.helper';
import type { DeviceLocale } from '../types/locale.type';
import { useObservable } from './useObservable';

export function useLocale(): DeviceLocale & Formatters {
  const locale = useObservable(useServices().device.locale);
  return { ...locale, ...getFormatters(locale.formatTag) };
}
