import { MemoryStorage } from '../../dev/MemoryStorage';
import { createKeyValueStorage } from '../../src/native/keyValueStorage';

/** AsyncStorage with the variable limit of SQLite before 3.32. */
class LimitedDatabase extends MemoryStorage {
  remainingWriteCount = Infinity;

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async getMany(keys: string[]) {
    checkVariableCount(keys);
    return super.getMany(keys);
  }

  async setMany(entries: Record<string, string>) {
    checkVariableCount(Object.keys(entries));
    if (this.remainingWriteCount-- <= 0) throw new Error('disk is full');
    return super.setMany(entries);
  }

  async removeMany(keys: string[]) {
    checkVariableCount(keys);
    return super.removeMany(keys);
  }
}

let mockDatabase: LimitedDatabase;

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

function checkVariableCount(keys: string[]) {
  if (keys.length > 999) throw new Error('too many SQL variables');
}

function buildEntries(entryCount: number) {
  return Object.fromEntries(
    Array.from({ length: entryCount }, (_, index) => [
      `key/${index}`,
      `"ñ" ${index}`,
    ]),
  );
}

beforeEach(() => {
  mockDatabase = new LimitedDatabase();
});

test.each([1, 999, 1000, 50_000])(
  'writes and reads %i keys',
  async entryCount => {
    const storage = createKeyValueStorage();
    const entries = buildEntries(entryCount);

    await storage.setMany(entries);

    expect(await storage.getMany(await storage.getAllKeys())).toEqual(entries);
  },
);

test('removes 50,000 keys', async () => {
  const storage = createKeyValueStorage();
  const entries = buildEntries(50_000);
  await storage.setMany({ ...entries, kept: 'value' });

  await storage.removeMany(Object.keys(entries));

  expect(await storage.getAllKeys()).toEqual(['kept']);
});

test('a rejected large write stores nothing', async () => {
  const storage = createKeyValueStorage();
  mockDatabase.remainingWriteCount = 0;

  await expect(storage.setMany(buildEntries(3000))).rejects.toThrow(
    'disk is full',
  );

  expect(await storage.getAllKeys()).toEqual([]);
});

test('a restart completes a partly applied large write', async () => {
  const storage = createKeyValueStorage();
  const entries = buildEntries(3000);
  await storage.setMany(entries);
  mockDatabase.remainingWriteCount = 1;
  await expect(storage.getAllKeys()).rejects.toThrow('disk is full');
  mockDatabase.remainingWriteCount = Infinity;

  const restartedStorage = createKeyValueStorage();

  expect(await restartedStorage.getMany(Object.keys(entries))).toEqual(entries);
});

test('a later write supersedes a large write that is still pending', async () => {
  const storage = createKeyValueStorage();

  await Promise.all([
    storage.setMany(buildEntries(3000)),
    storage.setMany({ 'key/0': 'later' }),
  ]);

  expect(await storage.getMany(['key/0'])).toEqual({ 'key/0': 'later' });
});

test.each(['[["key', 'null'])(
  'the corrupt journal record %s leaves other keys readable',
  async json => {
    await mockDatabase.setMany({ 'write-journal/0': json, kept: 'value' });

    expect(await createKeyValueStorage().getAllKeys()).toEqual(['kept']);
  },
);
