"""Warps a photo so that its lines are horizontal.

The detector misses parts of dense, curved paragraphs, and finds them once they are flat.
"""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.polynomial.legendre import legvander2d

from labelight.labels.geometry import FloatArray, TextCurve

# The degrees in x and y of the polynomial that gives the slope of the text at each point.
SLOPE_DEGREES = [5, 2]
MIN_SAMPLE_COUNT = 20
REGULARIZATION = 0.05
FIT_ITERATION_COUNT = 4
OUTLIER_SLOPE_ERROR = 0.08
MAX_SLOPE = 1.0
GRID_SIZE = 65


class SlopeField:
    """A smooth function that is fitted to the slopes at sample points."""

    def __init__(self, xs: FloatArray, ys: FloatArray, slopes: FloatArray) -> None:
        self._x_range = (xs.min(), xs.max() + 1)
        self._y_range = (ys.min(), ys.max() + 1)
        terms = self._compute_terms(xs, ys)
        degrees = np.indices([degree + 1 for degree in SLOPE_DEGREES]).sum(axis=0).ravel()
        penalty = REGULARIZATION * np.diag(degrees**3)
        weights = np.ones(len(slopes))
        for _ in range(FIT_ITERATION_COUNT):
            weighted = terms.T * weights
            self._coefficients = np.linalg.solve(weighted @ terms + penalty, weighted @ slopes)
            weights = 1 / (1 + ((terms @ self._coefficients - slopes) / OUTLIER_SLOPE_ERROR) ** 2)

    def trace_streamlines(self, xs: FloatArray, middle_ys: FloatArray) -> FloatArray:
        """Return the y at each of `xs` (columns) of the line through each of `middle_ys` (rows)."""
        middle = len(xs) // 2
        grid = np.tile(middle_ys[:, np.newaxis], len(xs))
        for index in [*range(middle + 1, len(xs)), *reversed(range(middle))]:
            previous = index - 1 if index > middle else index + 1
            ys = grid[:, previous]
            terms = self._compute_terms(np.full_like(ys, (xs[index] + xs[previous]) / 2), ys)
            slopes = np.clip(terms @ self._coefficients, -MAX_SLOPE, MAX_SLOPE)
            grid[:, index] = ys + slopes * (xs[index] - xs[previous])
        return grid

    def _compute_terms(self, xs: FloatArray, ys: FloatArray) -> FloatArray:
        # `interp` clamps the coordinates, so the polynomial is never extrapolated.
        unit_xs = np.interp(xs, self._x_range, (-1, 1))
        unit_ys = np.interp(ys, self._y_range, (-1, 1))
        return np.asarray(legvander2d(unit_xs, unit_ys, SLOPE_DEGREES))


def flatten_image(image: MatLike, curves: list[TextCurve]) -> MatLike:
    """Shift each column of `image` vertically so that `curves` become horizontal."""
    samples = np.hstack([np.empty((3, 0)), *map(_sample_slopes, curves)])
    if samples.shape[1] < MIN_SAMPLE_COUNT:
        return image
    field = SlopeField(*samples)
    height, width = image.shape[:2]
    xs = (np.arange(GRID_SIZE) + 0.5) * width / GRID_SIZE
    # Extend the result by the rows that the warp moves beyond the top and bottom edges.
    top_ys, bottom_ys = field.trace_streamlines(xs, np.array([0.0, height]))
    top = -min(top_ys.max(), height / 2)
    flat_height = round(height + min(height - bottom_ys.min(), height / 2) - top)
    grid = field.trace_streamlines(xs, top + (np.arange(GRID_SIZE) + 0.5) * flat_height / GRID_SIZE)
    shifts = (grid - grid[:, [GRID_SIZE // 2]] + top).astype(np.float32)
    map_y, map_x = np.indices((flat_height, width), dtype=np.float32)
    map_y += cv2.resize(shifts, (width, flat_height))
    return cv2.remap(image, map_x, map_y, cv2.INTER_CUBIC)


def _sample_slopes(curve: TextCurve) -> FloatArray:
    """Return rows of x, y and slope. The end points are left out because they are extrapolated."""
    xs, ys = curve.xs[1:-1], curve.ys[1:-1]
    return np.array([(xs[1:] + xs[:-1]) / 2, (ys[1:] + ys[:-1]) / 2, np.diff(ys) / np.diff(xs)])
