import { z } from 'zod';
import { createMutex } from '../helpers/mutex.helper';
import { createObservable } from '../helpers/observable.helper';
import type { TokenStorage } from '../types/device.type';
import type { Observable } from '../types/observable.type';

/** The keychain cannot join a storage transaction, so a token names its own account. */
const credentialsSchema = z.object({
  accountId: z.string(),
  token: z.string(),
});

type Credentials = z.infer<typeof credentialsSchema>;

/** No method rejects: when the keychain fails, credentials last until the app closes. */
export interface CredentialStore extends Observable<Credentials | null> {
  loadCredentials(): Promise<void>;
  saveCredentials(credentials: Credentials): Promise<void>;
  deleteCredentials(): Promise<void>;
}

export function createCredentialStore(
  tokenStorage: TokenStorage,
): CredentialStore {
  const current = createObservable<Credentials | null>(null);
  const runExclusive = createMutex();

  async function accessKeychain(operation: () => Promise<void>): Promise<void> {
    await Promise.allSettled([runExclusive(operation)]);
  }

  return {
    getValue: current.getValue,
    subscribe: current.subscribe,
    loadCredentials: () =>
      accessKeychain(async () => {
        const json = await tokenStorage.readToken();
        if (json) current.setValue(credentialsSchema.parse(JSON.parse(json)));
      }),
    saveCredentials(credentials) {
      current.setValue(credentials);
      return accessKeychain(() =>
        tokenStorage.writeToken(JSON.stringify(credentials)),
      );
    },
    deleteCredentials() {
      current.setValue(null);
      return accessKeychain(() => tokenStorage.deleteToken());
    },
  };
}
