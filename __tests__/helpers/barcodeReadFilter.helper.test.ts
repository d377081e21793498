import {
  createBarcodeReadFilter,
  OUT_OF_VIEW_TIMEOUT_MS,
  type BarcodeReadFilter,
} from '../../src/helpers/barcodeReadFilter.helper';
import { setUpDateNow } from '../support/setUpDateNow';

const SPREAD = '3017620422003';
const COLA = '5449000000996';

const advanceClock = setUpDateNow();
let filter: BarcodeReadFilter;
beforeEach(() => {
  filter = createBarcodeReadFilter();
});

/** Reads `values` in turn at 10 frames per second and returns the accepted codes. */
function readFrames(frameCount: number, ...values: string[]) {
  return Array.from({ length: frameCount }, () => values)
    .flat()
    .flatMap(value => {
      advanceClock(100);
      return filter.acceptRead({ value, format: 'ean-13' })?.code ?? [];
    });
}

it('accepts a code on its second read', () => {
  expect(readFrames(1, SPREAD)).toEqual([]);
  expect(readFrames(1, SPREAD)).toEqual([SPREAD]);
});

it('does not pair two reads that are far apart', () => {
  readFrames(1, SPREAD);
  advanceClock(OUT_OF_VIEW_TIMEOUT_MS);
  expect(readFrames(1, SPREAD)).toEqual([]);
});

it('accepts a code in 100 frames once', () => {
  expect(readFrames(100, SPREAD)).toEqual([SPREAD]);
});

it('accepts only the first of two codes that come into view together', () => {
  expect(readFrames(4, SPREAD, COLA)).toEqual([SPREAD]);
});

it('accepts each of two alternating codes once', () => {
  expect(readFrames(100, SPREAD, COLA)).toEqual([SPREAD, COLA]);
});

it('accepts a code again after it has left the view', () => {
  readFrames(5, SPREAD);
  advanceClock(OUT_OF_VIEW_TIMEOUT_MS);
  expect(readFrames(5, SPREAD)).toEqual([SPREAD]);
});

describe('after a pause', () => {
  beforeEach(() => {
    readFrames(2, SPREAD);
    advanceClock(60_000);
    filter.resumeTracking();
  });

  it('ignores the code that is still in view', () => {
    expect(readFrames(100, SPREAD)).toEqual([]);
  });

  it('accepts another code at once', () => {
    expect(readFrames(2, COLA)).toEqual([COLA]);
  });

  it('accepts the same code after it has left the view', () => {
    advanceClock(OUT_OF_VIEW_TIMEOUT_MS);
    expect(readFrames(2, SPREAD)).toEqual([SPREAD]);
  });

  it('does not block a code that left the view before a second pause', () => {
    advanceClock(60_000);
    filter.resumeTracking();
    expect(readFrames(2, SPREAD)).toEqual([SPREAD]);
  });
});
