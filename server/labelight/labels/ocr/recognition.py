"""Reads the text along each detected curve."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from functools import partial

import numpy as np
from cv2.typing import MatLike

from labelight.labels.geometry import FloatArray, TextCurve, TextLine
from labelight.labels.ocr.decoding import TextDecoder, Transcription
from labelight.labels.ocr.extension import extend_curves
from labelight.labels.ocr.models import RECOGNITION_MODEL, OcrModel
from labelight.labels.ocr.strips import extract_strip, get_equalized_columns, get_stroke_columns
from labelight.labels.vocabulary import count_letters

# About 12,000 characters. More would occupy a worker beyond the app's timeout.
MAX_TOTAL_STRIP_WIDTH = 200_000
MIN_CONFIDENCE = 0.45
# A line is read again below this confidence, or below the higher one if it has an unknown word.
RETRY_CONFIDENCE = 0.92
UNKNOWN_WORD_RETRY_CONFIDENCE = 0.98
MIN_RETRY_LETTER_COUNT = 4
MAX_RETRY_PROSE_SHARE = 0.35
# In strip columns.
RETRY_CHARACTER_PITCH = 21
RETRY_HEIGHT_FACTOR = 0.85


class TextRecognizer:
    def __init__(self, thread_count: int) -> None:
        # One line per thread scales better than several threads per line.
        self._thread_count = thread_count
        self._model = OcrModel(RECOGNITION_MODEL, thread_count=1)
        self._decoder = TextDecoder(self._model.get_metadata("character").splitlines())

    def recognize_lines(self, image: MatLike, curves: list[TextCurve]) -> list[TextLine]:
        """Return the legible lines. Too much text gives none, since a partial list is unsafe."""
        extended_curves = extend_curves(curves)
        columns = [get_stroke_columns(image, curve) for curve in extended_curves]
        if sum(map(len, columns)) > MAX_TOTAL_STRIP_WIDTH:
            return []
        with ThreadPoolExecutor(self._thread_count) as executor:
            texts = executor.map(partial(self._recognize_line, image), extended_curves, columns)
        return [TextLine(text, curve) for text, curve in zip(texts, curves, strict=True) if text]

    def transcribe_strip(self, strip: MatLike) -> Transcription:
        return self._decoder.decode_text(self._model.run_inference(strip))

    def _recognize_line(self, image: MatLike, curve: TextCurve, columns: FloatArray) -> str:
        """Read a line, and read it again with other proportions if the result is uncertain."""
        best = self.transcribe_strip(extract_strip(image, curve, columns))
        if _needs_retry(best):
            character_xs = np.quantile(columns, best.character_positions)
            columns = get_equalized_columns(curve, character_xs, RETRY_CHARACTER_PITCH)
            resized_curve = replace(curve, height=curve.height * RETRY_HEIGHT_FACTOR)
            retry = self.transcribe_strip(extract_strip(image, resized_curve, columns))
            best = max(best, retry, key=lambda transcription: transcription.legibility)
        return best.text if best.confidence > MIN_CONFIDENCE else ""


def _needs_retry(transcription: Transcription) -> bool:
    """Numbers and prose are not worth a second reading, since the response leaves them out."""
    letters = count_letters(transcription.text)
    if sum(letters) < MIN_RETRY_LETTER_COUNT or letters.prose_share > MAX_RETRY_PROSE_SHARE:
        return False
    threshold = UNKNOWN_WORD_RETRY_CONFIDENCE if letters.unknown else RETRY_CONFIDENCE
    return transcription.confidence < threshold
