import type { CropRegion } from '../types/device.type';

/** Edges as fractions of the photo's width and height. */
export interface CropBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const CROP_CORNERS = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;

export type CropCorner = keyof typeof CROP_CORNERS;

/** The default keeps everything, so that no allergen statement is cut off unnoticed. */
export const FULL_CROP_BOX: CropBox = { left: 0, top: 0, right: 1, bottom: 1 };

const MIN_CROP_FRACTION = 0.1;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves a corner by fractions of the photo, keeping the box inside the photo. */
export function moveCropCorner(
  box: CropBox,
  corner: CropCorner,
  deltaX: number,
  deltaY: number,
): CropBox {
  const movedEdges: CropBox = {
    left: clampValue(box.left + deltaX, 0, box.right - MIN_CROP_FRACTION),
    right: clampValue(box.right + deltaX, box.left + MIN_CROP_FRACTION, 1),
    top: clampValue(box.top + deltaY, 0, box.bottom - MIN_CROP_FRACTION),
    bottom: clampValue(box.bottom + deltaY, box.top + MIN_CROP_FRACTION, 1),
  };
  const [xEdge, yEdge] = CROP_CORNERS[corner];
  return { ...box, [xEdge]: movedEdges[xEdge], [yEdge]: movedEdges[yEdge] };
}

export function getCropRegion(
  box: CropBox,
  { width, height }: Size,
): CropRegion {
  const x = Math.floor(box.left * width);
  const y = Math.floor(box.top * height);
  return {
    x,
    y,
    width: Math.ceil(box.right * width) - x,
    height: Math.ceil(box.bottom * height) - y,
  };
}

/** Returns the largest size inside `bounds` that has the aspect ratio of `content`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(
    bounds.width / content.width,
    bounds.height / content.height,
  );
  return { width: content.width * scale, height: content.height * scale };
}
