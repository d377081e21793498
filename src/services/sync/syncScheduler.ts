import { subscribeToAll } from '../../helpers/observable.helper';
import type { SyncService } from '../../types/account.type';
import type { Observable } from '../../types/observable.type';
import { getRetryDelayMs } from './retryDelay';

/** Lets a few quick edits share one request. */
const EDIT_DELAY_MS = 300;

/**
 * Syncs now, when a trigger changes, after an edit, and with backoff after a failure.
 * Returns the function that stops it.
 */
export function startSyncScheduler(
  sync: SyncService,
  triggers: Observable<unknown>[],
): () => void {
  let timer: ReturnType<typeof setTimeout> | null = null;
  let retryCount = 0;

  function cancelTimer(): void {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function startCycle(): void {
    cancelTimer();
    void sync.syncNow();
  }

  function scheduleCycle(): void {
    const { phase, unsentEditCount } = sync.status.getValue();
    if (phase === 'retrying') {
      timer ??= setTimeout(startCycle, getRetryDelayMs(retryCount++));
    } else if (phase === 'idle') {
      retryCount = 0;
      if (unsentEditCount > 0) timer ??= setTimeout(startCycle, EDIT_DELAY_MS);
    } else {
      cancelTimer();
    }
  }

  const unsubscribeFromStatus = sync.status.subscribe(scheduleCycle);
  const unsubscribeFromTriggers = subscribeToAll(triggers, startCycle);
  startCycle();

  return () => {
    unsubscribeFromStatus();
    unsubscribeFromTriggers();
    cancelTimer();
  };
}
