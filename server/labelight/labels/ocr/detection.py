"""Finds the centre line of each line of text."""

import math

import cv2
from cv2.typing import MatLike

from labelight.labels.geometry import TextCurve
from labelight.labels.ocr.contrast import normalize_contrast
from labelight.labels.ocr.models import DETECTION_MODEL, OcrModel
from labelight.labels.ocr.orientation import estimate_text_angle, rotate_image
from labelight.labels.ocr.tracing import trace_curves

INPUT_SIDE_MULTIPLE = 32
MAX_INPUT_SIDE = 2560
MAX_INPUT_PIXEL_COUNT = 1_500_000
MIN_FINE_SCALE_RATIO = 0.8
# The height in pixels to which fine detection scales the small print.
TARGET_LINE_HEIGHT = 24
MAX_SKEW_DEGREES = 10


class TextDetector:
    def __init__(self, thread_count: int) -> None:
        self._model = OcrModel(DETECTION_MODEL, thread_count)

    def detect_coarse_lines(
        self, photo: MatLike, pixel_count: int
    ) -> tuple[MatLike, list[TextCurve]]:
        """Return `photo` rotated so that its lines are about horizontal, and those lines."""
        probabilities = self._compute_probabilities(photo, _get_scale(photo, pixel_count))
        if abs(angle := estimate_text_angle(probabilities)) > MAX_SKEW_DEGREES:
            photo, probabilities = rotate_image(photo, angle), rotate_image(probabilities, angle)
        return photo, _trace_image_curves(probabilities, photo)

    def detect_fine_lines(
        self, image: MatLike, line_height: float, coarse_pixel_count: int
    ) -> list[TextCurve]:
        """Return the lines of `image`, detected at the scale that suits `line_height`."""
        scale = max(
            TARGET_LINE_HEIGHT / line_height,
            MIN_FINE_SCALE_RATIO * _get_scale(image, coarse_pixel_count),
        )
        return _trace_image_curves(self._compute_probabilities(image, scale), image)

    def _compute_probabilities(self, image: MatLike, scale: float) -> MatLike:
        """Return the probability of text at each pixel of `image`, resized by `scale`."""
        scale = min(scale, _get_scale(image, MAX_INPUT_PIXEL_COUNT))
        size = [math.ceil(side * scale) for side in image.shape[1::-1]]
        input_size = [math.ceil(side / INPUT_SIDE_MULTIPLE) * INPUT_SIDE_MULTIPLE for side in size]
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        model_input = normalize_contrast(cv2.resize(image, input_size, interpolation=interpolation))
        return cv2.resize(self._model.run_inference(model_input).squeeze(axis=0), size)


def _get_scale(image: MatLike, pixel_count: int) -> float:
    height, width = map(int, image.shape[:2])
    return min(math.sqrt(pixel_count / (height * width)), MAX_INPUT_SIDE / max(height, width))


def _trace_image_curves(probabilities: MatLike, image: MatLike) -> list[TextCurve]:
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
