"""The production OCR engine: PP-OCRv6 on the CPU, followed by list extraction."""

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL.Image import Image

from labelight.labels.extraction.selection import extract_ingredients
from labelight.labels.geometry import measure_small_print_height
from labelight.labels.ocr.creases import remove_creases
from labelight.labels.ocr.detection import MAX_INPUT_PIXEL_COUNT, TextDetector
from labelight.labels.ocr.flattening import flatten_image
from labelight.labels.ocr.orientation import is_upside_down
from labelight.labels.ocr.recognition import TextRecognizer
from labelight.schemas import DEFAULT_LANGUAGE, Language

THREAD_COUNT = 2
COARSE_PIXEL_COUNT = 500_000


class PpOcrEngine:
    """Loads the models on construction. Create one instance per process."""

    def __init__(self) -> None:
        # OpenCV's operations here are too small to gain from its process-wide thread pool.
        cv2.setNumThreads(1)
        self._detector = TextDetector(THREAD_COUNT)
        self._recognizer = TextRecognizer(THREAD_COUNT)

    def read_ingredients(self, photo: Image, language: Language = DEFAULT_LANGUAGE, /) -> str:
        image = cv2.cvtColor(np.asarray(photo), cv2.COLOR_RGB2BGR)
        text = self._read_image(image, COARSE_PIXEL_COUNT, language)
        if text or photo.width * photo.height <= COARSE_PIXEL_COUNT:
            return text
        # Very small print is invisible to the detector at the usual resolution.
        return self._read_image(image, MAX_INPUT_PIXEL_COUNT, language)

    def _read_image(self, image: MatLike, coarse_pixel_count: int, language: Language) -> str:
        image, coarse_curves = self._detector.detect_coarse_lines(image, coarse_pixel_count)
        if not coarse_curves:
            return ""
        line_height = measure_small_print_height(coarse_curves)
        flat_image = remove_creases(flatten_image(image, coarse_curves), line_height)
        if is_upside_down(self._recognizer, image, coarse_curves):
            flat_image = cv2.rotate(flat_image, cv2.ROTATE_180)
        curves = self._detector.detect_fine_lines(flat_image, line_height, coarse_pixel_count)
        lines = self._recognizer.recognize_lines(flat_image, curves)
        height, width = image.shape[:2]
        return extract_ingredients(lines, aspect_ratio=width / height, language=language)
