import { z } from 'zod';
import { MemoryStorage } from '../../dev/MemoryStorage';
import {
  createBoundedCache,
  MAX_ENTRY_LENGTH,
} from '../../src/storage/boundedCache';

jest.useFakeTimers();

let storage: MemoryStorage;
let getPinnedIds: jest.Mock<Promise<Set<string>>, []>;
beforeEach(() => {
  storage = new MemoryStorage();
  getPinnedIds = jest.fn(async () => new Set<string>());
});

function createCache() {
  const format = { name: 'text', version: 1, schema: z.string() };
  return createBoundedCache(storage, {
    format,
    bucketCount: 1,
    bucketSize: 2,
    getPinnedIds,
  });
}

/** Starts all writes at once on a new instance, as after a restart, then runs eviction. */
async function writeEntries(...ids: string[]) {
  const cache = createCache();
  await Promise.all(ids.map(id => cache.writeEntry(id, `value ${id}`)));
  await jest.runAllTimersAsync();
}

function listStoredIds() {
  return [...storage.entries.keys()]
    .flatMap(key => /^text\/(.+)/.exec(key)?.[1] ?? [])
    .sort();
}

it('evicts the entry that was written longest ago', async () => {
  await writeEntries('a', 'b', 'a', 'c');
  expect(listStoredIds()).toEqual(['a', 'c']);
});

it('keeps a pinned entry in addition to the limit', async () => {
  getPinnedIds.mockResolvedValue(new Set(['a']));
  await writeEntries('a', 'b', 'c', 'd');
  expect(listStoredIds()).toEqual(['a', 'c', 'd']);
});

it('evicts an entry after it is unpinned', async () => {
  getPinnedIds.mockResolvedValueOnce(new Set(['a']));
  await writeEntries('a', 'b', 'c');
  await writeEntries('d');
  expect(listStoredIds()).toEqual(['c', 'd']);
});

it('evicts nothing when the pinned ids cannot be read', async () => {
  getPinnedIds.mockRejectedValue(new Error('I/O error'));
  await writeEntries('a', 'b', 'c');
  expect(listStoredIds()).toEqual(['a', 'b', 'c']);
});

it('does not read the pinned ids during a write', async () => {
  await writeEntries('a', 'b');
  await createCache().writeEntry('c', 'value c');
  expect(getPinnedIds).not.toHaveBeenCalled();
});

it('writes again after a failed write', async () => {
  jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('I/O error'));
  await writeEntries('a', 'b');
  expect(listStoredIds()).toEqual(['b']);
});

it('reads other entries when one entry and the index are corrupt', async () => {
  await writeEntries('a', 'b');
  storage.entries.set('text/a', '{').set('textIndex/0', '{');
  expect(await createCache().readEntry('a')).toBeNull();
  expect(await createCache().readEntry('b')).toBe('value b');
});

it('does not store an entry above the size limit', async () => {
  await createCache().writeEntry('a', 'x'.repeat(MAX_ENTRY_LENGTH));
  expect(listStoredIds()).toEqual([]);
});
