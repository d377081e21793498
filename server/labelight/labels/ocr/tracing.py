"""Converts the detector's probability map of roughly horizontal text to one curve per line."""

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from labelight.labels.geometry import TextCurve, join_curves, measure_offset

TEXT_THRESHOLD = 0.3
MIN_MEAN_PROBABILITY = 0.5
MIN_BAND_WIDTH = 4
# The detector marks only a band along the middle of each line.
LINE_HEIGHT_PER_BAND_THICKNESS = 2.6
MAX_CURVE_COUNT = 400
# In line heights. A wider gap can be a column boundary, which the layout analysis decides.
MAX_JOINED_GAP = 0.1
MAX_JOINED_OFFSET = 0.3
MAX_JOINED_HEIGHT_RATIO = 1.6

Mask = NDArray[np.bool_]


def trace_curves(probabilities: MatLike) -> list[TextCurve]:
    """Return the centre line of each text band, in the coordinates of `probabilities`."""
    curves = [
        _trace_band(band, left + band_left, top + band_top)
        for region, left, top in find_text_regions(probabilities)
        for band, band_left, band_top in _find_components(_cut_bridges(region))
    ]
    return _join_fragments(curves)


def find_text_regions(probabilities: MatLike) -> list[tuple[Mask, int, int]]:
    """Return the mask, left and top of each connected region that is probably text."""
    return [
        (mask, left, top)
        for mask, left, top in _find_components(probabilities > TEXT_THRESHOLD)
        if probabilities[top : top + mask.shape[0], left : left + mask.shape[1]][mask].mean()
        > MIN_MEAN_PROBABILITY
    ]


def _find_components(mask: Mask) -> list[tuple[Mask, int, int]]:
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    components = []
    for label in np.argsort(-statistics[1:, cv2.CC_STAT_AREA])[:MAX_CURVE_COUNT] + 1:
        left, top, width, height, _ = statistics[label].tolist()
        if width >= MIN_BAND_WIDTH:
            components.append((labels[top : top + height, left : left + width] == label, left, top))
    return components


def _cut_bridges(region: Mask) -> Mask:
    """Separate lines that touch, by clearing the vertical runs that connect two of them."""
    edges = np.diff(region.T.astype(np.int8), prepend=0, append=0)
    columns, tops = np.nonzero(edges == 1)
    bottoms = np.nonzero(edges == -1)[1]
    thickness = np.median(bottoms - tops)
    if len(columns) - region.shape[1] < thickness:
        return region
    separated = region.copy()
    for column, top, bottom in zip(columns, tops, bottoms, strict=True):
        neighbours = region[top:bottom, max(column - 1, 0) : column + 2].astype(np.int8)
        is_fork = (np.diff(neighbours, axis=0, prepend=0) == 1).sum(axis=0).max() > 1
        if is_fork or bottom - top > 2 * thickness:
            separated[top:bottom, column] = False
    return separated


def _trace_band(band: Mask, left: int, top: int) -> TextCurve:
    thicknesses = band.sum(axis=0)
    centres = np.arange(band.shape[0]) @ band / thicknesses
    thickness = float(np.sort(thicknesses)[len(thicknesses) // 4 : -len(thicknesses) // 4].mean())
    width = band.shape[1]
    # The detector shrinks a line in proportion to its area divided by its perimeter.
    margin = (LINE_HEIGHT_PER_BAND_THICKNESS - 1) / 2 * thickness * width / (width + thickness)
    height = thickness + 2 * margin
    segments = np.array_split(np.arange(width), max(2, round(width / height)))
    core = TextCurve(
        np.array([left + segment.mean() for segment in segments]),
        np.array([top + centres[segment].mean() for segment in segments]),
        height,
    )
    xs = np.array([left - margin, *core.xs, left + width - 1 + margin])
    return TextCurve(xs, np.array([core.get_y(xs[0]), *core.ys, core.get_y(xs[-1])]), height)


def _join_fragments(fragments: list[TextCurve]) -> list[TextCurve]:
    """Join parts of a line that glare, a crease or a cut bridge has separated."""
    curves: list[TextCurve] = []
    for fragment in sorted(fragments, key=lambda curve: curve.left):
        candidates = [curve for curve in curves if _is_continued_by(curve, fragment)]
        if candidates:
            offsets = [abs(measure_offset(curve, fragment)) for curve in candidates]
            previous = candidates[int(np.argmin(offsets))]
            curves[curves.index(previous)] = join_curves([previous, fragment])
        else:
            curves.append(fragment)
    return curves


def _is_continued_by(curve: TextCurve, fragment: TextCurve) -> bool:
    min_height, max_height = sorted((curve.height, fragment.height))
    return (
        -1.5 * max_height < fragment.left - curve.right < MAX_JOINED_GAP * min_height
        and fragment.right > curve.right
        and max_height < MAX_JOINED_HEIGHT_RATIO * min_height
        and abs(measure_offset(curve, fragment)) < MAX_JOINED_OFFSET * min_height
    )
