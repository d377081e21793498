import { z } from 'zod';
import { MemoryStorage } from '../../dev/MemoryStorage';
import { createVersionedStore } from '../../src/storage/versionedStore';

function createCountStore() {
  const storage = new MemoryStorage();
  const format = { name: 'count', version: 1, schema: z.number() };
  return { storage, store: createVersionedStore(storage, format) };
}

test('reads the value that was written', async () => {
  const { store } = createCountStore();
  await store.writeOne('a', 0);
  expect(await store.readOne('a')).toBe(0);
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a value of the wrong type', '{"version":1,"value":"3"}'],
  ['an unknown version', '{"version":2,"value":3}'],
])('skips only the record with %s', async (_description, json) => {
  const { storage, store } = createCountStore();
  await store.writeOne('valid', 1);
  await storage.setMany({ 'count/corrupt': json });

  expect(await store.readMany(['corrupt', 'valid'])).toEqual(
    new Map([['valid', 1]]),
  );
});

test('lists only the ids of its own format', async () => {
  const { storage, store } = createCountStore();
  await store.writeOne('a', 1);
  await storage.setMany({ 'counter/b': '{}' });

  expect(await store.listIds()).toEqual(['a']);
});
