"""The shape and position of a printed line."""

from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.floating]

# The slope at the end of a curve is measured over this many line heights.
SLOPE_WINDOW_HEIGHTS = 3.0


@dataclass(frozen=True, eq=False)
class TextCurve:
    """The centre line of left-to-right text, in pixels. `xs` is increasing."""

    xs: FloatArray
    ys: FloatArray
    height: float

    @cached_property
    def left(self) -> float:
        return float(self.xs[0])

    @cached_property
    def right(self) -> float:
        return float(self.xs[-1])

    @property
    def width(self) -> float:
        return self.right - self.left

    def get_y(self, x: float) -> float:
        """Return the y coordinate at `x`, extrapolating along the tangent beyond either end."""
        nearest_x = min(max(x, self.left), self.right)
        y = float(np.interp(nearest_x, self.xs, self.ys))
        if x == nearest_x:
            return y
        window = SLOPE_WINDOW_HEIGHTS * self.height
        inner_x = nearest_x + (window if x < nearest_x else -window)
        return y + (y - float(np.interp(inner_x, self.xs, self.ys))) * abs(x - nearest_x) / window


@dataclass(frozen=True, eq=False)
class TextLine:
    """Recognised text and its position in the upright photo."""

    text: str
    curve: TextCurve


def measure_overlap(first: TextCurve, second: TextCurve) -> float:
    """Return the width of the shared x range; a negative value is the gap between the curves."""
    return min(first.right, second.right) - max(first.left, second.left)


def measure_offset(first: TextCurve, second: TextCurve) -> float:
    """Return how far `second` is below `first`, in the middle of their overlap or gap."""
    x = (min(first.right, second.right) + max(first.left, second.left)) / 2
    return second.get_y(x) - first.get_y(x)


def join_curves(curves: list[TextCurve]) -> TextCurve:
    """Return one curve through all `curves`, which are parts of the same printed line."""
    xs, indexes = np.unique(np.concatenate([curve.xs for curve in curves]), return_index=True)
    ys = np.concatenate([curve.ys for curve in curves])[indexes]
    height = np.average(
        [curve.height for curve in curves], weights=[curve.width for curve in curves]
    )
    return TextCurve(xs, ys, float(height))


def join_lines(left: TextLine, right: TextLine) -> TextLine:
    return TextLine(f"{left.text} {right.text}", join_curves([left.curve, right.curve]))


def measure_small_print_height(curves: list[TextCurve]) -> float:
    """Return the line height below which a quarter of the text is printed."""
    heights = [curve.height for curve in curves]
    widths = [curve.width for curve in curves]
    return float(np.quantile(heights, 0.25, weights=widths, method="inverted_cdf"))
