/** Freezes `Date.now` in each test, with real timers. The returned function advances it. */
export function setUpDateNow() {
  let now: number;
  beforeEach(() => {
    now = Date.parse('2027-01-05T10:00:00Z');
    jest.spyOn(Date, 'now').mockImplementation(() => now);
  });
  afterEach(() => jest.restoreAllMocks());

  return function advanceClock(milliseconds: number) {
    now += milliseconds;
  };
}
