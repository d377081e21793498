import type { AxiosInstance } from 'axios';
import { createServerClient } from '../config/serverClient';
import { createObservable, subscribeToAll } from '../helpers/observable.helper';
import { createCredentialStore } from '../storage/credentialStore';
import { openUserDatabase } from '../storage/userData/userDatabase';
import type { AccountService, SyncService } from '../types/account.type';
import type { EntitlementApi } from '../types/billing.type';
import type { KeyValueStorage, TokenStorage } from '../types/device.type';
import type { Observable } from '../types/observable.type';
import type {
  CollectionService,
  HistoryService,
  LabelResultService,
  ProfileService,
} from '../types/userData.type';
import { createAccountService, loadAccountToken } from './account.service';
import { createCollectionService } from './collection.service';
import { createEntitlementApi } from './entitlementApi.service';
import { createHistoryService } from './history.service';
import { createLabelResultService } from './labelResult.service';
import { createPinnedBarcodeReader } from './pinnedBarcodes.service';
import { createProfileService } from './profile.service';
import { startLiveUpdates } from './sync/liveUpdates';
import { createSyncService } from './sync/sync.service';
import { startSyncScheduler } from './sync/syncScheduler';
import { createTokenRevocationService } from './tokenRevocation.service';

export interface UserDataDependencies {
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  /** `null` makes the app local-only. */
  apiUrl: string | null;
  isOnline: Observable<boolean>;
  isForeground: Observable<boolean>;
  /** The phone's clock, in milliseconds since the epoch. */
  getTime?: () => number;
}

export interface UserDataServices {
  profile: ProfileService;
  history: HistoryService;
  collections: CollectionService;
  labelResults: LabelResultService;
  account: AccountService;
  sync: SyncService;
  entitlementApi: EntitlementApi;
  /** Adds the token, and updates `account.state` when the server refuses it. */
  serverClient: AxiosInstance;
  /** The products that the cache must keep. The first call reads all collections. */
  getPinnedBarcodes(): Promise<Set<string>>;
  /** Starts sync and live updates, and returns the function that stops them. */
  start(): () => void;
}

/** Reads only what the first screen needs: the account, the profile and the newest history. */
export async function createUserDataServices({
  storage,
  tokenStorage,
  apiUrl,
  isOnline,
  isForeground,
  getTime = () => Date.now(),
}: UserDataDependencies): Promise<UserDataServices> {
  const database = await openUserDatabase(storage, getTime);
  const credentials = createCredentialStore(tokenStorage);
  const [token, profile, history] = await Promise.all([
    loadAccountToken(database, credentials),
    createProfileService(database),
    createHistoryService(database),
  ]);
  const collections = createCollectionService(database);
  const labelResults = createLabelResultService(database);

  const serverClient = createServerClient(apiUrl, token);
  const tokenRevocation = createTokenRevocationService(
    credentials,
    serverClient,
  );
  // A token without an account is left by an offline sign-out, or on iOS by an earlier installation.
  if (!database.session.hasAccount()) tokenRevocation.enqueueStoredToken();
  const account = createAccountService({
    database,
    credentials,
    token,
    serverClient,
    tokenRevocation,
  });
  const sync = createSyncService({ database, serverClient, token, isOnline });
  const liveUpdateCount = createObservable(0);

  function start(): () => void {
    // Completes an interrupted erasure. After a failure, the next start tries again.
    database.runExclusive(database.session.removeStaleKeys).catch(() => {});
    if (apiUrl === null) return () => {};

    const stopScheduler = startSyncScheduler(sync, [
      token,
      isOnline,
      isForeground,
      liveUpdateCount,
      database.records.corruptIds,
    ]);
    const stopLiveUpdates = startLiveUpdates({
      apiUrl,
      token,
      isOnline,
      isForeground,
      onChange: () => liveUpdateCount.setValue(liveUpdateCount.getValue() + 1),
      // The error code of a request tells an expired token from a deleted account.
      onTokenRefused: sync.syncNow,
    });
    const stopRevocation = subscribeToAll(
      [isOnline, isForeground],
      tokenRevocation.revokeQueuedTokens,
    );
    void tokenRevocation.revokeQueuedTokens();
    return () => {
      stopRevocation();
      stopScheduler();
      stopLiveUpdates();
    };
  }

  return {
    profile,
    history,
    collections,
    labelResults,
    account,
    sync,
    serverClient,
    entitlementApi: createEntitlementApi({
      serverClient,
      accountState: account.state,
      liveUpdateCount,
    }),
    getPinnedBarcodes: createPinnedBarcodeReader(
      database,
      collections,
      labelResults,
    ),
    start,
  };
}
