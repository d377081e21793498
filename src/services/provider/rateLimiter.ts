import { millisecondsInMinute } from 'date-fns/constants';

export interface RateLimiter {
  /** Milliseconds until a request is allowed; 0 when it is allowed now. */
  getWaitMs(): number;
  recordRequest(): void;
  /** Allows no request for one minute. */
  startBackOff(): void;
}

/** A sliding window of one minute. */
export function createRateLimiter(requestsPerMinute: number): RateLimiter {
  let requestTimes: number[] = [];

  return {
    getWaitMs: () => {
      const now = Date.now();
      // A time after `now` means that the phone's clock was set back.
      requestTimes = requestTimes.filter(
        time => time <= now && now - time < millisecondsInMinute,
      );
      if (requestTimes.length < requestsPerMinute) return 0;
      return Math.min(...requestTimes) + millisecondsInMinute - now;
    },
    recordRequest: () => {
      requestTimes.push(Date.now());
    },
    startBackOff: () => {
      requestTimes = new Array<number>(requestsPerMinute).fill(Date.now());
    },
  };
}
