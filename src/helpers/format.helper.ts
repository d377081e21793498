import type { Nutrient } from '../types/product.type';

type Time = Date | string;

export interface Formatters {
  formatNumber(value: number): string;
  formatNutrient(nutrient: Nutrient, value: number): string;
  formatPercent(share: number): string;
  formatPrice(price: number, currency: string): string;
  formatDate(time: Time): string;
  formatTime(time: Time): string;
  formatWeekday(time: Time): string;
}

/** Rounds to the precision that a package label prints. */
export function roundNutrient(nutrient: Nutrient, value: number): number {
  if (nutrient === 'energyKcal') return Math.round(value);
  return Number(value.toFixed(value < 10 ? 2 : 1));
}

/** Defers `create` to the first call: constructing an Intl formatter takes milliseconds. */
function createLazyValue<Value>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}

function createFormatters(formatTag: string): Formatters {
  function createNumberFormatter(
    options: Intl.NumberFormatOptions,
  ): (value: number) => string {
    const getFormat = createLazyValue(
      () => new Intl.NumberFormat(formatTag, options),
    );
    return value => getFormat().format(value);
  }

  function createDateFormatter(
    options: Intl.DateTimeFormatOptions,
  ): (time: Time) => string {
    const getFormat = createLazyValue(
      () => new Intl.DateTimeFormat(formatTag, options),
    );
    return time => getFormat().format(new Date(time));
  }

  const formatNumber = createNumberFormatter({ maximumFractionDigits: 2 });
  return {
    formatNumber,
    formatNutrient: (nutrient, value) =>
      `${formatNumber(roundNutrient(nutrient, value))} ${nutrient === 'energyKcal' ? 'kcal' : 'g'}`,
    formatPercent: createNumberFormatter({ style: 'percent' }),
    formatPrice: (price, currency) =>
      price.toLocaleString(formatTag, { style: 'currency', currency }),
    formatDate: createDateFormatter({
      year: 'numeric',
      month: 'long',
      day: 'numeric',
    }),
    formatTime: createDateFormatter({ hour: 'numeric', minute: '2-digit' }),
    formatWeekday: createDateFormatter({ weekday: 'short' }),
  };
}

const formattersByTag: Record<string, Formatters> = {};

export function getFormatters(formatTag: string): Formatters {
  return (formattersByTag[formatTag] ??= createFormatters(formatTag));
}
