"""Reads the text along each detected curve."""

from dataclasses import replace

import numpy as np
from cv2.typing import MatLike

from labelight.labels.geometry import FloatArray, TextCurve, TextLine
from labelight.labels.ocr.decoding import TextDecoder, Transcription
from labelight.labels.ocr.models import RECOGNITION_MODEL, OcrModel
from labelight.labels.ocr.strips import extract_strip, find_strokes, get_equalized_columns
from labelight.labels.vocabulary import count_ingredient_letters

# In strip columns. The model emits one symbol per 8 columns and drops letters that are denser.
STROKE_PITCH = 14
CHARACTER_PITCH = 21
RETRY_HEIGHT_FACTOR = 0.85
MIN_RETRY_LENGTH = 8
MAX_RETRY_CONFIDENCE = 0.96
MIN_CONFIDENCE = 0.55


class TextRecognizer:
    def __init__(self, thread_count: int) -> None:
        self._model = OcrModel(RECOGNITION_MODEL, thread_count)
        self._decoder = TextDecoder(self._model.get_metadata("character").splitlines())

    def recognize_lines(self, image: MatLike, curves: list[TextCurve]) -> list[TextLine]:
        lines = []
        for curve in curves:
            transcription = self._recognize_line(image, curve)
            if transcription.text and transcription.confidence >= MIN_CONFIDENCE:
                lines.append(TextLine(transcription.text, curve))
        return lines

    def _recognize_line(self, image: MatLike, curve: TextCurve) -> Transcription:
        """Read a line, and read it again with other proportions if the result is uncertain."""
        columns = get_equalized_columns(curve, find_strokes(image, curve), STROKE_PITCH)
        first = self._transcribe_strip(image, curve, columns)
        if first.confidence > MAX_RETRY_CONFIDENCE or len(first.text) < MIN_RETRY_LENGTH:
            return first
        character_xs = np.quantile(columns, first.character_positions)
        second = self._transcribe_strip(
            image,
            replace(curve, height=curve.height * RETRY_HEIGHT_FACTOR),
            get_equalized_columns(curve, character_xs, CHARACTER_PITCH),
        )
        return max(first, second, key=_score_transcription)

    def _transcribe_strip(
        self, image: MatLike, curve: TextCurve, columns: FloatArray
    ) -> Transcription:
        strip = extract_strip(image, curve, columns)
        return self._decoder.decode_text(self._model.run_inference(strip))


def _score_transcription(transcription: Transcription) -> float:
    text = transcription.text
    return transcription.confidence * (len(text) + count_ingredient_letters(text))
