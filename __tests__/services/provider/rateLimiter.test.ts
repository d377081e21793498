import { createRateLimiter } from '../../../src/services/provider/rateLimiter';
import { setUpDateNow } from '../../support/setUpDateNow';

const advanceClock = setUpDateNow();

it('waits until the oldest request leaves the window', () => {
  const limiter = createRateLimiter(2);
  limiter.recordRequest();
  advanceClock(45_000);
  limiter.recordRequest();
  expect(limiter.getWaitMs()).toBe(15_000);
  advanceClock(15_000);
  expect(limiter.getWaitMs()).toBe(0);
});

it('does not extend a back-off when the clock is set back', () => {
  const limiter = createRateLimiter(2);
  limiter.startBackOff();
  advanceClock(-3_600_000);
  expect(limiter.getWaitMs()).toBe(0);
});
