"""Finds the direction in which the text of a photo runs."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike

from labelight.labels.geometry import TextCurve
from labelight.labels.ocr.models import OcrModel
from labelight.labels.ocr.strips import extract_strip, get_uniform_columns
from labelight.labels.ocr.tracing import find_text_regions

SAMPLE_COUNT = 12
SAMPLE_WIDTH = 192


def estimate_text_angle(probabilities: MatLike) -> float:
    """Return the dominant direction of the lines in degrees, clockwise, from -90 to 90."""
    # Angles are doubled, so that opposite directions add up instead of cancelling.
    direction = 0j
    for mask, _, _ in find_text_regions(probabilities):
        moments = cv2.moments(mask.astype(np.uint8), binaryImage=True)
        direction += complex(moments["mu20"] - moments["mu02"], 2 * moments["mu11"]) / mask.sum()
    return math.degrees(math.atan2(direction.imag, direction.real)) / 2


def is_upside_down(model: OcrModel, image: MatLike, curves: list[TextCurve]) -> bool:
    """Sum the output of `model` over the longest lines, since it is unreliable on a single one."""
    score = 0.0
    for curve in sorted(curves, key=lambda curve: curve.height / curve.width)[:SAMPLE_COUNT]:
        columns = get_uniform_columns(curve)
        start = max((len(columns) - SAMPLE_WIDTH) // 2, 0)
        sample_columns = np.linspace(columns[start], columns[-start - 1], SAMPLE_WIDTH)
        sample = extract_strip(image, curve, sample_columns)
        score += model.run_inference(sample)[1] - model.run_inference(sample[::-1, ::-1])[1]
    return score > 0


def rotate_image(image: MatLike, degrees: float) -> MatLike:
    """Rotate `image` anticlockwise on a canvas that is large enough for all of it."""
    size = np.array(image.shape[1::-1])
    matrix = cv2.getRotationMatrix2D(((size - 1) / 2).tolist(), degrees, 1)
    rotated_size = np.rint(np.abs(matrix[:, :2]) @ size).astype(int)
    matrix[:, 2] += (rotated_size - size) / 2
    return cv2.warpAffine(image, matrix, rotated_size.tolist(), flags=cv2.INTER_CUBIC)
