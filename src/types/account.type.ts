import type { Language } from './locale.type';
import type { Observable } from './observable.type';

export type AccountState =
  | { status: 'signed_out'; wasDeletedElsewhere: boolean }
  /** `expired`: the data and the queue are kept until the user signs in again. */
  | { status: 'signed_in' | 'expired'; email: string };

/** Methods reject with the request's error; see `classifyRequestError`. */
export interface AccountService {
  state: Observable<AccountState>;
  requestCode(email: string, language: Language): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  /** Erases the account's local copy, unsent edits included. Works offline. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Clears `wasDeletedElsewhere` once the user has read the notice. */
  acknowledgeDeletion(): Promise<void>;
}

export interface SyncStatus {
  phase: 'idle' | 'syncing' | 'offline' | 'retrying';
  unsentEditCount: number;
  /** Records that the server refused, which exist on this phone only. */
  refusedRecordCount: number;
  lastSyncedAt: string | null;
}

export interface SyncService {
  status: Observable<SyncStatus>;
  /** Sends the queue and pulls changes now. A failure shows in `status`. */
  syncNow(): Promise<void>;
}
