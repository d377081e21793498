const FIRST_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff. The jitter spreads the phones that lost the server together. */
export function getRetryDelayMs(retryCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
