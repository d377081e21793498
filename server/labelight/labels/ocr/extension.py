"""Extends lines to the margins of their paragraph.

The detector often stops early where a pack curves away or reflects light, although the recogniser
can still read the text there. An extension over blank space adds no text.
"""

import numpy as np

from labelight.labels.geometry import TextCurve, measure_offset, measure_overlap

# In line heights.
MIN_LINE_WIDTH = 8
MAX_EXTENSION = 4
MAX_NEIGHBOUR_OFFSET = 3.5
MAX_ROW_OFFSET = 0.7


def extend_curves(curves: list[TextCurve]) -> list[TextCurve]:
    extended = list(curves)
    for index, curve in enumerate(curves):
        if curve.width > MIN_LINE_WIDTH * curve.height:
            extended[index] = _extend_curve(curve, extended[:index] + extended[index + 1 :])
    return extended


def _extend_curve(curve: TextCurve, others: list[TextCurve]) -> TextCurve:
    offsets = {other: abs(measure_offset(curve, other)) / curve.height for other in others}
    paragraph = [curve] + [
        other
        for other in others
        if offsets[other] < MAX_NEIGHBOUR_OFFSET and measure_overlap(curve, other) > curve.width / 2
    ]
    same_row = [other for other in others if offsets[other] < MAX_ROW_OFFSET]
    reach = MAX_EXTENSION * curve.height
    left = max(min(other.left for other in paragraph), curve.left - reach)
    right = min(max(other.right for other in paragraph), curve.right + reach)
    # The gap to other text in the row is kept, because it tells columns apart.
    if any(left - reach < other.right and other.left < curve.left for other in same_row):
        left = curve.left
    if any(right + reach > other.left and other.right > curve.right for other in same_row):
        right = curve.right
    xs = np.unique([left, *curve.xs, right])
    return TextCurve(xs, np.array([curve.get_y(x) for x in xs]), curve.height)
