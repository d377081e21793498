"""Converts the recogniser's symbol probabilities, one row per frame, to text."""

import re
from dataclasses import dataclass

import numpy as np

from labelight.labels.geometry import FloatArray
from labelight.labels.ocr.spelling import copy_case, repair_notation
from labelight.labels.ocr.word_search import BLANK, Frame, WordSearch
from labelight.labels.vocabulary import count_letters, is_known_word, load_vocabulary

# The model also knows 18,000 symbols of other scripts, which it reports for logos and textures.
LATIN_SYMBOL_PATTERN = re.compile(r"[\x20-\u017f\u2013\u2014\u2018\u2019\u201c\u201d•€™]?")
# 0 and 1 are included because they are confused with O, I and l.
CORRECTABLE_WORD_PATTERN = re.compile(r"(?:(?<!\d)[01](?=[^\W\d_]{2})|[^\W\d_]){3,}")
MIN_SYMBOL_PROBABILITY = 3e-4
MAX_SYMBOLS_PER_FRAME = 8
# Many typefaces print these pairs alike, however certain the model is.
HOMOGLYPHS = {"l": "I", "I": "l", "1": "I", "0": "O"}


@dataclass(frozen=True)
class Transcription:
    text: str
    # The mean probability of the characters.
    confidence: float
    # The position of each uncorrected character, as a fraction of the strip's width.
    character_positions: FloatArray

    @property
    def legibility(self) -> float:
        """A score for comparing readings of one line, in which known words count twice."""
        letters = count_letters(self.text)
        return self.confidence * (len(self.text) + letters.ingredient + letters.prose)


class TextDecoder:
    def __init__(self, characters: list[str]) -> None:
        symbols = [BLANK, *characters, " "]
        self._symbol_indexes = [
            index for index, symbol in enumerate(symbols) if LATIN_SYMBOL_PATTERN.fullmatch(symbol)
        ]
        self._symbols = [symbols[index] for index in self._symbol_indexes]
        self._word_search = WordSearch(
            {word: entry.product_count for word, entry in load_vocabulary().items()}
        )

    def decode_text(self, model_output: FloatArray) -> Transcription:
        probabilities = model_output[:, self._symbol_indexes]
        best_symbols = probabilities.argmax(axis=1)
        frame_indexes = np.flatnonzero((best_symbols > 0) & (np.diff(best_symbols, prepend=0) != 0))
        text = "".join(self._symbols[index] for index in best_symbols[frame_indexes])

        def correct_match(match: re.Match[str]) -> str:
            if is_known_word(match[0]):
                return match[0]
            # The blank frames on either side can hide a dropped letter.
            start, end = frame_indexes[match.start()], frame_indexes[match.end() - 1] + 1
            while start > 0 and best_symbols[start - 1] == 0:
                start -= 1
            while end < len(best_symbols) and best_symbols[end] in (0, best_symbols[end - 1]):
                end += 1
            return self._correct_word(match[0], probabilities[start:end])

        corrected_text = CORRECTABLE_WORD_PATTERN.sub(correct_match, text)
        return Transcription(
            " ".join(repair_notation(corrected_text).split()),
            float(probabilities[frame_indexes].max(axis=1).mean()) if text else 0.0,
            (frame_indexes + 0.5) / len(probabilities),
        )

    def _correct_word(self, word: str, probabilities: FloatArray) -> str:
        frames = [self._get_symbol_costs(row) for row in probabilities]
        correction = self._word_search.correct_word(word, frames)
        return word if correction == word else copy_case(word, correction)

    def _get_symbol_costs(self, probabilities: FloatArray) -> Frame:
        best_indexes = np.argsort(-probabilities)[:MAX_SYMBOLS_PER_FRAME]
        costs = {
            self._symbols[index]: -float(np.log(max(probabilities[index], MIN_SYMBOL_PROBABILITY)))
            for index in best_indexes
            if probabilities[index] > MIN_SYMBOL_PROBABILITY or index == best_indexes[0]
        }
        best_symbol = self._symbols[best_indexes[0]]
        return {**costs, HOMOGLYPHS.get(best_symbol, best_symbol): costs[best_symbol]}
