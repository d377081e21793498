import { isAxiosError, type AxiosInstance } from 'axios';
import { z } from 'zod';
import type { CodeRequest, VerifyRequest, VerifyResponse } from '../api/schema';
import { formatAuthorization } from '../config/serverClient';
import { deriveObservable } from '../helpers/derivedObservable.helper';
import { getServerErrorCode } from '../helpers/serverError.helper';
import type { CredentialStore } from '../storage/credentialStore';
import {
  assignDataset,
  eraseDataset,
} from '../storage/userData/datasetOwnership';
import type { UserDatabase } from '../storage/userData/userDatabase';
import type { AccountService, AccountState } from '../types/account.type';
import type { Observable } from '../types/observable.type';

const verifyResponseSchema: z.ZodType<VerifyResponse> = z.object({
  token: z.string(),
  accountId: z.string(),
  email: z.string(),
});

interface AccountDependencies {
  database: UserDatabase;
  credentials: CredentialStore;
  token: Observable<string | null>;
  serverClient: AxiosInstance;
}

/** Resolves to the token of the account that owns the local data. No other token is used. */
export async function loadAccountToken(
  { session }: UserDatabase,
  credentials: CredentialStore,
): Promise<Observable<string | null>> {
  const token = deriveObservable([session, credentials], () => {
    const { accountId, token = null } = credentials.getValue() ?? {};
    return accountId === session.getValue().account?.id ? token : null;
  });
  if (session.getValue().account) await credentials.loadCredentials();
  // The iOS keychain outlives an installation.
  else void credentials.deleteCredentials();
  return token;
}

export function createAccountService({
  database,
  credentials,
  token,
  serverClient,
}: AccountDependencies): AccountService {
  const { session } = database;
  let isDeletingAccount = false;

  function getState(): AccountState {
    const { account, wasDeletedElsewhere } = session.getValue();
    if (!account) return { status: 'signed_out', wasDeletedElsewhere };
    const status = token.getValue() ? 'signed_in' : 'expired';
    return { status, email: account.email };
  }

  async function eraseAccount({ wasDeletedElsewhere = false } = {}) {
    await eraseDataset(database, { wasDeletedElsewhere });
    await credentials.deleteCredentials();
  }

  function wasSentWithCurrentToken(error: unknown): boolean {
    const currentToken = token.getValue();
    return (
      currentToken !== null &&
      isAxiosError(error) &&
      error.config?.headers.Authorization === formatAuthorization(currentToken)
    );
  }

  serverClient.interceptors.response.use(null, async (error: unknown) => {
    if (!wasSentWithCurrentToken(error)) throw error;
    const code = getServerErrorCode(error);
    if (code === 'invalid_token') await credentials.deleteCredentials();
    if (code === 'account_deleted') {
      await eraseAccount({ wasDeletedElsewhere: !isDeletingAccount });
    }
    throw error;
  });

  return {
    state: deriveObservable([session, token], getState),

    async requestCode(email, language) {
      const body: CodeRequest = { email: email.trim(), language };
      await serverClient.post('/auth/request', body);
    },

    async verifyCode(email, code) {
      const body: VerifyRequest = { email: email.trim(), code };
      const response = await serverClient.post('/auth/verify', body);
      const verified = verifyResponseSchema.parse(response.data);
      const { accountId } = verified;
      await credentials.saveCredentials({ accountId, token: verified.token });
      await assignDataset(database, { id: accountId, email: verified.email });
    },

    async signOut() {
      const revokedToken = token.getValue();
      await eraseAccount();
      if (!revokedToken) return;
      // Signing out neither waits for the server nor depends on its answer.
      const headers = { Authorization: formatAuthorization(revokedToken) };
      serverClient
        .post('/auth/sign-out', undefined, { headers })
        .catch(() => {});
    },

    async deleteAccount() {
      isDeletingAccount = true;
      try {
        await serverClient.delete('/account');
        await eraseAccount();
      } catch (error) {
        // An earlier attempt succeeded, and the interceptor has erased the local copy.
        if (getServerErrorCode(error) !== 'account_deleted') throw error;
      } finally {
        isDeletingAccount = false;
      }
    },

    acknowledgeDeletion: () =>
      database.runExclusive(() =>
        database.commitWrites([
          session.stageUpdate({ wasDeletedElsewhere: false }),
        ]),
      ),
  };
}
