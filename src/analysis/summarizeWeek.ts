import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { getLocalDate } from '../helpers/date.helper';
import type { Additive } from '../types/additive.type';
import type { Light, ProductSummary } from '../types/product.type';
import type { HistoryEntry, HistoryState } from '../types/userData.type';
import { getAdditive, isFlaggedRisk } from './additiveCatalog';

const DAY_COUNT = 7;
const TOP_ADDITIVE_COUNT = 3;

export type DayCounts = Record<Light, number> & { date: string };

export interface AdditiveCount {
  additive: Additive;
  productCount: number;
}

export interface WeekSummary {
  /** Oldest first, ending today. */
  days: DayCounts[];
  scanCount: number;
  /** Share of green among the foods that have a verdict; `null` without any. */
  greenShare: number | null;
  topAdditives: AdditiveCount[];
}

function getGreenShare(products: ProductSummary[]): number | null {
  const rated = products.filter(product => product.light !== 'grey');
  if (rated.length === 0) return null;
  return (
    rated.filter(product => product.light === 'green').length / rated.length
  );
}

function findTopAdditives(products: ProductSummary[]): AdditiveCount[] {
  const countsByCode = new Map<string, number>();
  for (const code of products.flatMap(product => product.additives)) {
    countsByCode.set(code, (countsByCode.get(code) ?? 0) + 1);
  }
  return [...countsByCode]
    .map(([code, productCount]) => ({
      additive: getAdditive(code),
      productCount,
    }))
    .filter(({ additive }) => isFlaggedRisk(additive.risk))
    .sort(
      (first, second) =>
        second.productCount - first.productCount ||
        Number(second.additive.risk === 'high') -
          Number(first.additive.risk === 'high'),
    )
    .slice(0, TOP_ADDITIVE_COUNT);
}

function getWeekStart(today: string): number {
  return subDays(parseISO(today), DAY_COUNT - 1).getTime();
}

/** Whether the loaded part of the history holds every entry of the week that ends on `today`. */
export function isWeekLoaded(
  { entries, isComplete }: HistoryState,
  today: string,
): boolean {
  const oldestEntry = entries.at(-1);
  return (
    isComplete ||
    (oldestEntry !== undefined &&
      Date.parse(oldestEntry.scannedAt) < getWeekStart(today))
  );
}

/** Summarises the seven local days that end on `today` (YYYY-MM-DD). */
export function summarizeWeek(
  entries: readonly HistoryEntry[],
  today: string,
): WeekSummary {
  const startOfToday = parseISO(today);
  const weekStart = getWeekStart(today);
  const days = Array.from({ length: DAY_COUNT }, (_, index): DayCounts => ({
    date: getLocalDate(subDays(startOfToday, DAY_COUNT - 1 - index)),
    green: 0,
    orange: 0,
    red: 0,
    grey: 0,
  }));

  const products: ProductSummary[] = [];
  for (const { scannedAt, product } of entries) {
    if (Date.parse(scannedAt) < weekStart) continue;
    const date = getLocalDate(scannedAt);
    const day = days.find(candidate => candidate.date === date);
    if (!day) continue;
    day[product.light] += 1;
    products.push(product);
  }

  return {
    days,
    scanCount: products.length,
    greenShare: getGreenShare(products),
    topAdditives: findTopAdditives(products),
  };
}
