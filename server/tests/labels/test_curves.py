import numpy as np
import pytest

from labelight.labels.geometry import TextCurve
from labelight.labels.ocr.extension import extend_curves
from labelight.labels.ocr.tracing import trace_curves


def build_curve(left, right, y):
    return TextCurve(np.array([left, right]), np.array([y, y]), height=20)


def test_separates_lines_that_touch():
    probabilities = np.zeros((60, 300))
    probabilities[10:17, 20:280] = probabilities[30:37, 20:280] = 1
    probabilities[10:37, 150:154] = 1

    curves = trace_curves(probabilities)

    assert sorted(curve.get_y(150) for curve in curves) == pytest.approx([13, 33])


def test_ignores_a_region_of_low_probability():
    probabilities = np.zeros((60, 300))
    probabilities[10:17, 20:280] = 0.35

    assert trace_curves(probabilities) == []


def test_extends_a_line_to_the_margins_of_its_paragraph():
    _, extended = extend_curves([build_curve(0, 400, 0), build_curve(30, 350, 20)])

    assert (extended.left, extended.right) == (0, 400)


def test_does_not_extend_a_line_into_the_next_column():
    curves = [build_curve(0, 600, 0), build_curve(0, 350, 20), build_curve(400, 600, 20)]

    assert extend_curves(curves)[1].right == 350
