import {
  fitSize,
  FULL_CROP_BOX,
  getCropRegion,
  moveCropCorner,
} from '../../src/helpers/crop.helper';

test('a corner moves only its own two edges', () => {
  expect(moveCropCorner(FULL_CROP_BOX, 'bottomLeft', 0.25, -0.5)).toEqual({
    left: 0.25,
    top: 0,
    right: 1,
    bottom: 0.5,
  });
});

test('a corner stays inside the photo', () => {
  expect(moveCropCorner(FULL_CROP_BOX, 'topRight', 3, -3)).toEqual(
    FULL_CROP_BOX,
  );
});

test('a corner cannot cross the opposite corner', () => {
  expect(moveCropCorner(FULL_CROP_BOX, 'topLeft', 3, 3)).toEqual({
    left: 0.9,
    top: 0.9,
    right: 1,
    bottom: 1,
  });
});

test('the region is in whole pixels inside the photo', () => {
  const box = { left: 0.333, top: 0.5, right: 1, bottom: 1 };
  expect(getCropRegion(box, { width: 101, height: 51 })).toEqual({
    x: 33,
    y: 25,
    width: 68,
    height: 26,
  });
});

test('a fitted size keeps its aspect ratio', () => {
  expect(
    fitSize({ width: 4000, height: 2000 }, { width: 300, height: 500 }),
  ).toEqual({ width: 300, height: 150 });
});
