"""Straightens a curved line into the horizontal strip that the recogniser reads."""

import cv2
import numpy as np
from cv2.typing import MatLike

from labelight.labels.geometry import FloatArray, TextCurve

STRIP_HEIGHT = 48
MIN_STRIP_WIDTH = 16
MAX_STRIP_WIDTH = 4000
# In strip columns. The model emits one symbol per 8 columns and drops letters that are denser.
STROKE_PITCH = 15
MIN_STRETCH = 0.7
MAX_STRETCH = 3.0
DENSITY_SMOOTHING_COLUMNS = 120


def get_uniform_columns(curve: TextCurve, stretch: float = 1.0) -> FloatArray:
    """Return the image x coordinate of each strip column; `stretch` 1 keeps the aspect ratio."""
    width = round(stretch * STRIP_HEIGHT * curve.width / curve.height)
    return np.linspace(curve.left, curve.right, min(max(width, MIN_STRIP_WIDTH), MAX_STRIP_WIDTH))


def extract_strip(image: MatLike, curve: TextCurve, columns: FloatArray) -> MatLike:
    """Sample `image` along `curve` at the x coordinates in `columns`.

    Sampling is vertical, not along the curve's normal, because letters on a cylinder stay upright.
    """
    # Sampling large text at its own resolution before the reduction avoids aliasing.
    oversampling = min(max(round(curve.height / STRIP_HEIGHT), 1), 4)
    indexes = np.linspace(0, len(columns) - 1, len(columns) * oversampling)
    xs = np.interp(indexes, np.arange(len(columns)), columns)
    offsets = np.linspace(-curve.height / 2, curve.height / 2, STRIP_HEIGHT * oversampling)
    map_y = (np.interp(xs, curve.xs, curve.ys) + offsets[:, np.newaxis]).astype(np.float32)
    map_x = np.tile(xs.astype(np.float32), (len(offsets), 1))
    strip = cv2.remap(image, map_x, map_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    return cv2.resize(strip, (len(columns), STRIP_HEIGHT), interpolation=cv2.INTER_AREA)


def get_stroke_columns(image: MatLike, curve: TextCurve) -> FloatArray:
    """Return columns that give the letters of an unread line a width that suits the recogniser."""
    return get_equalized_columns(curve, _find_strokes(image, curve), STROKE_PITCH)


def _find_strokes(image: MatLike, curve: TextCurve) -> FloatArray:
    """Return the x coordinate of each letter stroke that crosses the middle of the line."""
    columns = get_uniform_columns(curve, stretch=1.5)
    strip = cv2.cvtColor(extract_strip(image, curve, columns), cv2.COLOR_BGR2GRAY)
    middle_rows = strip[STRIP_HEIGHT // 2 - 3 : STRIP_HEIGHT // 2 + 5]
    profile = middle_rows.mean(axis=0, keepdims=True)
    contrast = (cv2.GaussianBlur(profile, (0, 0), 1) - cv2.GaussianBlur(profile, (0, 0), 4))[0]
    is_distinct = np.abs(contrast) > 0.25 * contrast.std()
    is_rising_edge = np.diff(np.sign(contrast[is_distinct]), append=-1) > 0
    return np.asarray(columns[is_distinct][is_rising_edge])


def get_equalized_columns(curve: TextCurve, mark_xs: FloatArray, pitch: float) -> FloatArray:
    """Return columns that put the strokes or characters at `mark_xs` about `pitch` columns apart.

    This widens condensed type, and the letters that a cylinder compresses towards its edges.
    """
    columns = get_uniform_columns(curve)
    histogram = np.histogram(mark_xs, bins=columns)[0].astype(np.float32)[np.newaxis]
    density = cv2.GaussianBlur(histogram, (0, 1), DENSITY_SMOOTHING_COLUMNS)[0]
    positions = np.cumsum([0, *np.clip(density * pitch, MIN_STRETCH, MAX_STRETCH)])
    width = min(max(round(positions[-1]), MIN_STRIP_WIDTH), MAX_STRIP_WIDTH)
    return np.asarray(np.interp(np.linspace(0, positions[-1], width), positions, columns))
