"""Finds the text lines of a photo and rotates it so that they read from left to right."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from labelight.labels.geometry import FloatArray, TextCurve
from labelight.labels.ocr.models import DETECTION_MODEL, ORIENTATION_MODEL, OcrModel
from labelight.labels.ocr.strips import extract_strip, get_uniform_columns
from labelight.labels.ocr.tracing import find_text_regions, trace_curves

INPUT_SIDE_MULTIPLE = 32
MAX_INPUT_SIDE = 2560
INITIAL_PIXEL_COUNT = 500_000
MAX_PIXEL_COUNT = 2_000_000
# Line heights in the detector's input: below the minimum, detection is repeated at the target.
MIN_LINE_HEIGHT = 13
TARGET_LINE_HEIGHT = 20
MAX_SKEW_DEGREES = 7
ORIENTATION_SAMPLE_COUNT = 12
ORIENTATION_SAMPLE_WIDTH = 192


class TextDetector:
    def __init__(self, thread_count: int) -> None:
        self._detection_model = OcrModel(DETECTION_MODEL, thread_count)
        self._orientation_model = OcrModel(ORIENTATION_MODEL, thread_count=1)

    def detect_lines(self, image: MatLike) -> tuple[MatLike, list[TextCurve]]:
        """Return the upright image and its lines."""
        scale = _get_scale(image, INITIAL_PIXEL_COUNT)
        probabilities = self._compute_probabilities(image, scale)
        angle = _estimate_text_angle(probabilities)
        if abs(angle) > MAX_SKEW_DEGREES:
            image = _rotate_image(image, angle)
            probabilities = self._compute_probabilities(image, scale)
        curves = _trace_image_curves(probabilities, image)
        if self._is_upside_down(image, curves):
            image = _rotate_image(image, 180)
            curves = _trace_image_curves(self._compute_probabilities(image, scale), image)
        if curves and (height := _get_small_print_height(curves)) * scale < MIN_LINE_HEIGHT:
            probabilities = self._compute_probabilities(image, TARGET_LINE_HEIGHT / height)
            curves = _trace_image_curves(probabilities, image)
        return image, curves

    def _compute_probabilities(self, image: MatLike, scale: float) -> FloatArray:
        scale = min(scale, _get_scale(image, MAX_PIXEL_COUNT))
        height, width = (
            max(round(side * scale / INPUT_SIDE_MULTIPLE), 1) * INPUT_SIDE_MULTIPLE
            for side in image.shape[:2]
        )
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        resized = cv2.resize(image, (width, height), interpolation=interpolation)
        return self._detection_model.run_inference(resized).squeeze(axis=0)

    def _is_upside_down(self, image: MatLike, curves: list[TextCurve]) -> bool:
        """Sum the classifier's output over the longest lines: it is unreliable on a single one."""
        score = 0.0
        longest = sorted(curves, key=lambda curve: curve.height / curve.width)
        for curve in longest[:ORIENTATION_SAMPLE_COUNT]:
            columns = get_uniform_columns(curve)
            start = max((len(columns) - ORIENTATION_SAMPLE_WIDTH) // 2, 0)
            sample_columns = np.linspace(
                columns[start], columns[-start - 1], ORIENTATION_SAMPLE_WIDTH
            )
            sample = extract_strip(image, curve, sample_columns)
            score += self._orientation_model.run_inference(sample)[1]
            score -= self._orientation_model.run_inference(sample[::-1, ::-1])[1]
        return score > 0


def _get_scale(image: MatLike, pixel_count: int) -> float:
    height, width = map(int, image.shape[:2])
    return min(math.sqrt(pixel_count / (height * width)), MAX_INPUT_SIDE / max(height, width))


def _estimate_text_angle(probabilities: FloatArray) -> float:
    """Return the dominant direction of the lines in degrees, clockwise, from -90 to 90."""
    # Angles are doubled, so that opposite directions add up instead of cancelling.
    direction = 0j
    for mask, _, _ in find_text_regions(probabilities):
        moments = cv2.moments(mask.astype(np.uint8), binaryImage=True)
        direction += complex(moments["mu20"] - moments["mu02"], 2 * moments["mu11"]) / mask.sum()
    return math.degrees(math.atan2(direction.imag, direction.real)) / 2


def _rotate_image(image: MatLike, degrees: float) -> MatLike:
    return np.asarray(Image.fromarray(image).rotate(degrees, Image.Resampling.BICUBIC, expand=True))


def _trace_image_curves(probabilities: FloatArray, image: MatLike) -> list[TextCurve]:
    scale_y = image.shape[0] / probabilities.shape[0]
    scale_x = image.shape[1] / probabilities.shape[1]
    return [
        TextCurve(
            (curve.xs + 0.5) * scale_x - 0.5,
            (curve.ys + 0.5) * scale_y - 0.5,
            curve.height * scale_y,
        )
        for curve in trace_curves(probabilities)
    ]


def _get_small_print_height(curves: list[TextCurve]) -> float:
    """Return the line height below which a quarter of the text is printed."""
    heights = [curve.height for curve in curves]
    lengths = [curve.width / curve.height for curve in curves]
    return float(np.quantile(heights, 0.25, weights=lengths, method="inverted_cdf"))
