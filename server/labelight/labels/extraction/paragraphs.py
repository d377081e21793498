"""Converts a block of rows to paragraphs of continuous text."""

import re
from itertools import pairwise
from statistics import median

from labelight.labels.extraction.headings import starts_with_heading
from labelight.labels.geometry import TextLine, measure_offset
from labelight.labels.vocabulary import count_letters, is_known_word

MAX_SPACING_RATIO = 1.35
MAX_HEIGHT_RATIO = 1.45
MIN_FULL_ROW_SHARE = 0.85
# A row whose share of prose words exceeds the previous row's by this much has another subject.
MAX_PROSE_SHARE_INCREASE = 0.35
LEADING_WORD_COUNT = 3
MAX_CONJUNCTION_LENGTH = 3
# Punctuation, or a preposition or conjunction of up to two letters, which is not a unit.
UNFINISHED_ROW_PATTERN = re.compile(r"([-,;(&]|[^\d\s] [A-Za-z]{1,2})$")
LAST_WORD_PATTERN = re.compile(r"([^\W\d_]+)(-?)$")
FIRST_WORD_PATTERN = re.compile(r"[^\W\d_]+")


def split_paragraphs(block: list[TextLine]) -> list[str]:
    spacings = [measure_offset(above.curve, below.curve) for above, below in pairwise(block)]
    paragraphs = [block[0].text]
    for index, (above, below) in enumerate(pairwise(block)):
        start = max(index - 2, 0)
        is_spaced = spacings[index] > MAX_SPACING_RATIO * median(spacings[start : index + 2])
        column_width = max(row.curve.width for row in block[start : index + 2])
        is_unfinished = UNFINISHED_ROW_PATTERN.search(above.text)
        if not is_unfinished and (is_spaced or _is_last_row(above, below, column_width)):
            paragraphs.append(below.text)
        else:
            paragraphs[-1] = append_row(paragraphs[-1], below.text)
    return paragraphs


def _is_last_row(row: TextLine, next_row: TextLine, column_width: float) -> bool:
    if next_row.text[0].islower():
        return False
    min_height, max_height = sorted((row.curve.height, next_row.curve.height))
    next_word_width = next_row.curve.width * len(next_row.text.split()[0]) / len(next_row.text)
    return (
        max_height > MAX_HEIGHT_RATIO * min_height
        or row.curve.width + next_word_width < MIN_FULL_ROW_SHARE * column_width
        or starts_with_heading(next_row.text, row.text)
        or _starts_prose(next_row.text, row.text)
    )


def _starts_prose(text: str, previous_text: str) -> bool:
    """Return False if `text` starts with ingredients, since they can be the end of a list."""
    increase = count_letters(text).prose_share - count_letters(previous_text).prose_share
    first_words = " ".join(text.split()[:LEADING_WORD_COUNT])
    return increase > MAX_PROSE_SHARE_INCREASE and count_letters(first_words).ingredient_share < 1


def append_row(text: str, row_text: str) -> str:
    """Append `row_text` to `text`, and rejoin a word that the line break has split."""
    last_word, first_word = LAST_WORD_PATTERN.search(text), FIRST_WORD_PATTERN.match(row_text)
    if not last_word or not first_word:
        return f"{text} {row_text}"
    head, hyphen = last_word.groups()
    tail = first_word[0]
    are_two_words = is_known_word(head) and is_known_word(tail)
    if not hyphen:
        is_one_word = is_known_word(head + tail) and not are_two_words
        return text + row_text if is_one_word else f"{text} {row_text}"
    if is_known_word(head + tail) or not are_two_words:
        return text.removesuffix("-") + row_text
    # The hyphen is part of the spelling: "mono- and diglycerides", "glucose-fructose".
    return f"{text} {row_text}" if len(tail) <= MAX_CONJUNCTION_LENGTH else text + row_text
