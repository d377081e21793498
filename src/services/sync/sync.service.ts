import type { AxiosInstance } from 'axios';
import { deriveObservable } from '../../helpers/derivedObservable.helper';
import { createMutex } from '../../helpers/mutex.helper';
import { createObservable } from '../../helpers/observable.helper';
import type { UserDatabase } from '../../storage/userData/userDatabase';
import type { SyncService, SyncStatus } from '../../types/account.type';
import type { Observable } from '../../types/observable.type';
import { pullChanges } from './pullChanges';
import { pushQueue } from './pushQueue';

interface SyncDependencies {
  database: UserDatabase;
  serverClient: AxiosInstance;
  token: Observable<string | null>;
  isOnline: Observable<boolean>;
}

export function createSyncService({
  database,
  serverClient,
  token,
  isOnline,
}: SyncDependencies): SyncService {
  const { queue, progress } = database;
  const cyclePhase = createObservable<SyncStatus['phase']>('idle');
  const runExclusive = createMutex();
  let nextCycle: Promise<void> | null = null;

  function getPhase(): SyncStatus['phase'] {
    if (token.getValue() === null) return 'idle';
    return isOnline.getValue() ? cyclePhase.getValue() : 'offline';
  }

  function getStatus(): SyncStatus {
    return {
      phase: getPhase(),
      unsentEditCount: queue.length.getValue(),
      refusedRecordCount: progress.getValue().refusedRecordIds.length,
      lastSyncedAt: progress.getValue().lastSyncedAt,
    };
  }

  async function runCycle(): Promise<void> {
    if (token.getValue() === null || !isOnline.getValue()) return;
    const controller = new AbortController();
    const unsubscribe = token.subscribe(() => controller.abort());
    const cycle = { database, serverClient, signal: controller.signal };
    cyclePhase.setValue('syncing');
    try {
      await pushQueue(cycle);
      await pullChanges(cycle);
      cyclePhase.setValue('idle');
    } catch {
      cyclePhase.setValue(controller.signal.aborted ? 'idle' : 'retrying');
    } finally {
      unsubscribe();
    }
  }

  return {
    status: deriveObservable(
      [token, isOnline, cyclePhase, queue.length, progress],
      getStatus,
    ),
    // All calls that arrive during a cycle share the one that follows it.
    syncNow() {
      nextCycle ??= runExclusive(() => {
        nextCycle = null;
        return runCycle();
      });
      return nextCycle;
    },
  };
}
