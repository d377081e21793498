import type { AxiosInstance } from 'axios';
import { formatAuthorization } from '../config/serverClient';
import { createMutex } from '../helpers/mutex.helper';
import { getServerErrorCode } from '../helpers/serverError.helper';
import type { CredentialStore } from '../storage/credentialStore';

/** A token stays in the keychain until the server has revoked it, so a restart retries too. */
export interface TokenRevocationService {
  /** Queues the keychain's token, if there is one. */
  enqueueStoredToken(): void;
  /** Never rejects. A token stays queued when its request fails. */
  revokeQueuedTokens(): Promise<void>;
}

export function createTokenRevocationService(
  credentials: CredentialStore,
  serverClient: AxiosInstance,
): TokenRevocationService {
  const queuedTokens = new Set<string>();
  const runExclusive = createMutex();

  /** Resolves to whether `token` is now invalid. */
  async function revokeToken(token: string): Promise<boolean> {
    try {
      const headers = { Authorization: formatAuthorization(token) };
      await serverClient.post('/auth/sign-out', undefined, { headers });
      return true;
    } catch (error) {
      const code = getServerErrorCode(error);
      return code === 'invalid_token' || code === 'account_deleted';
    }
  }

  return {
    enqueueStoredToken() {
      const stored = credentials.getValue();
      if (stored) queuedTokens.add(stored.token);
    },
    revokeQueuedTokens: () =>
      runExclusive(async () => {
        for (const token of queuedTokens) {
          if (!(await revokeToken(token))) return;
          queuedTokens.delete(token);
          if (credentials.getValue()?.token === token) {
            await credentials.deleteCredentials();
          }
        }
      }),
  };
}
