import { CanceledError, type AxiosInstance } from 'axios';
import type { UserDatabase } from '../../storage/userData/userDatabase';

/** One push and pull, for one token. */
export interface SyncCycle {
  database: UserDatabase;
  serverClient: AxiosInstance;
  /** Aborted when the token changes, so that no data passes from one account to another. */
  signal: AbortSignal;
}

/** Runs `task` under the database's lock, and rejects instead when the cycle is aborted. */
export function runInCycle<Result>(
  { database, signal }: SyncCycle,
  task: () => Promise<Result>,
): Promise<Result> {
  return database.runExclusive(() => {
    if (signal.aborted) throw new CanceledError();
    return task();
  });
}
