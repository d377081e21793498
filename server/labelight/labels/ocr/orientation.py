"""Finds the direction in which the text of a photo runs."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike

from labelight.labels.geometry import TextCurve
from labelight.labels.ocr.recognition import TextRecognizer
from labelight.labels.ocr.strips import extract_strip, get_stroke_columns
from labelight.labels.ocr.tracing import find_text_regions

MAX_SAMPLE_COUNT = 8
SAMPLE_WIDTH = 320
DECISIVE_LEAD = 20
# The model partly reads inverted text too, but not with this confidence.
DECISIVE_CONFIDENCE = 0.96


def estimate_text_angle(probabilities: MatLike) -> float:
    """Return the dominant direction of the lines in degrees, clockwise, from -90 to 90."""
    # Angles are doubled, so that opposite directions add up instead of cancelling.
    direction = 0j
    for mask, _, _ in find_text_regions(probabilities):
        moments = cv2.moments(mask.astype(np.uint8), binaryImage=True)
        direction += complex(moments["mu20"] - moments["mu02"], 2 * moments["mu11"]) / mask.sum()
    return math.degrees(math.atan2(direction.imag, direction.real)) / 2


def is_upside_down(recognizer: TextRecognizer, image: MatLike, curves: list[TextCurve]) -> bool:
    """Read parts of the longest lines both ways up, until one way is clearly more legible."""
    upright_lead = 0.0
    for curve in sorted(curves, key=lambda curve: -curve.width)[:MAX_SAMPLE_COUNT]:
        columns = get_stroke_columns(image, curve)
        start = max((len(columns) - SAMPLE_WIDTH) // 2, 0)
        sample = extract_strip(image, curve, columns[start : start + SAMPLE_WIDTH])
        upright = recognizer.transcribe_strip(sample)
        if upright.confidence > DECISIVE_CONFIDENCE and upright.legibility > DECISIVE_LEAD:
            return False
        upright_lead += upright.legibility
        upright_lead -= recognizer.transcribe_strip(sample[::-1, ::-1]).legibility
        if abs(upright_lead) > DECISIVE_LEAD:
            break
    return upright_lead < 0


def rotate_image(image: MatLike, degrees: float) -> MatLike:
    """Rotate `image` anticlockwise on a canvas that is large enough for all of it."""
    size = np.array(image.shape[1::-1])
    matrix = cv2.getRotationMatrix2D(((size - 1) / 2).tolist(), degrees, 1)
    rotated_size = np.rint(np.abs(matrix[:, :2]) @ size).astype(int)
    matrix[:, 2] += (rotated_size - size) / 2
    return cv2.warpAffine(image, matrix, rotated_size.tolist(), flags=cv2.INTER_CUBIC)
