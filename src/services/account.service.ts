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
import type { TokenRevocationService } from './tokenRevocation.service';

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
  tokenRevocation: TokenRevocationService;
}

/** Resolves to the token of the account that owns the local data. No other token is used. */
export async function loadAccountToken(
  { session }: UserDatabase,
  credentials: CredentialStore,
): Promise<Observable<string | null>> {
  await credentials.loadCredentials();
  return deriveObservable([session, credentials], () => {
    const stored = credentials.getValue();
    const { account } = session.getValue();
    return stored && stored.accountId === account?.id ? stored.token : null;
  });
}

export function createAccountService({
  database,
  credentials,
  token,
  serverClient,
  tokenRevocation,
}: AccountDependencies): AccountService {
  const { session } = database;
  let isDeletingAccount = false;

  function getState(): AccountState {
    const { account, wasDeletedElsewhere } = session.getValue();
    // A deletion is reported first, also when a new account has replaced the deleted one.
    if (!account || wasDeletedElsewhere)
      return { status: 'signed_out', wasDeletedElsewhere };
    const status = token.getValue() ? 'signed_in' : 'expired';
    return { status, email: account.email };
  }

  async function eraseAccount({
    wasDeletedElsewhere = false,
  } = {}): Promise<void> {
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
      void tokenRevocation.revokeQueuedTokens();
    },

    async signOut() {
      await eraseDataset(database, { wasDeletedElsewhere: false });
      tokenRevocation.enqueueStoredToken();
      void tokenRevocation.revokeQueuedTokens();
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
