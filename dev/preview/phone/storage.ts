import type {
  KeyValueStorage,
  TokenStorage,
} from '../../../src/types/device.type';

const TOKEN_KEY = 'sessionToken';

export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

/** Wraps `storage` so that its writes reject while `isWriteFailing` returns true. */
export function createFailableStorage(
  storage: KeyValueStorage,
  isWriteFailing: () => boolean,
): KeyValueStorage {
  async function runWrite(write: () => Promise<void>): Promise<void> {
    if (isWriteFailing()) {
      throw new Error('Storage write failed: isWriteFailing returned true');
    }
    await write();
  }

  return {
    getMany: keys => storage.getMany(keys),
    getAllKeys: () => storage.getAllKeys(),
    setMany: entries => runWrite(() => storage.setMany(entries)),
    removeMany: keys => runWrite(() => storage.removeMany(keys)),
  };
}
