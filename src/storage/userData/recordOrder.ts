import { toTimestamp } from './userRecord';

type Comparator<Item> = (first: Item, second: Item) => number;

/** Compares code units, so that every phone sorts alike whatever its locale. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function sortByCreation<Item extends { id: string; createdAt: string }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort(
    (first, second) =>
      compareText(first.createdAt, second.createdAt) ||
      compareText(first.id, second.id),
  );
}

/** Returns a creation time that sorts after `items`, even when the clock is slow. */
export function getNextCreatedAt(
  items: readonly { createdAt: string }[],
  now: number,
): string {
  const minTimes = items.map(({ createdAt }) => Date.parse(createdAt) + 1);
  return toTimestamp(Math.max(now, ...minTimes));
}

/** Inserts `newItems` into `sortedItems` in one pass, without sorting the long list again. */
export function insertSorted<Item>(
  sortedItems: readonly Item[],
  newItems: readonly Item[],
  compare: Comparator<Item>,
): Item[] {
  const stack = [...newItems].sort(compare).reverse();
  const merged: Item[] = [];
  let newItem = stack.pop();
  for (const item of sortedItems) {
    while (newItem && compare(newItem, item) < 0) {
      merged.push(newItem);
      newItem = stack.pop();
    }
    merged.push(item);
  }
  return newItem ? [...merged, newItem, ...stack.reverse()] : merged;
}
