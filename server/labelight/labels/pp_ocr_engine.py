"""The production OCR engine: PP-OCRv6 on the CPU, followed by list extraction."""

import cv2
import numpy as np
from PIL.Image import Image

from labelight.labels.extraction.selection import extract_ingredients
from labelight.labels.ocr.detection import TextDetector
from labelight.labels.ocr.recognition import TextRecognizer

THREAD_COUNT = 2


class PpOcrEngine:
    """Loads the models on construction. Create one instance per process."""

    def __init__(self) -> None:
        # OpenCV's operations here are too small to gain from its process-wide thread pool.
        cv2.setNumThreads(1)
        self._detector = TextDetector(THREAD_COUNT)
        self._recognizer = TextRecognizer(THREAD_COUNT)

    def read_ingredients(self, photo: Image, /) -> str:
        image = cv2.cvtColor(np.asarray(photo), cv2.COLOR_RGB2BGR)
        upright_image, curves = self._detector.detect_lines(image)
        lines = self._recognizer.recognize_lines(upright_image, curves)
        height, width = upright_image.shape[:2]
        return extract_ingredients(lines, aspect_ratio=width / height)
