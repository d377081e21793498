"""Finds headings such as "Ingredients:", also when they are misread or partly out of view."""

import re

from rapidfuzz.distance import Levenshtein

from labelight.labels.extraction.cues import CueType, find_cues, get_phrases
from labelight.labels.vocabulary import WORD_PATTERN, fold_text

LETTERS_PER_ALLOWED_ERROR = 4
MIN_TRUNCATED_LENGTH = 5
# A colon, optionally after a note in brackets: "Ingredients (INCI):".
COLON_PATTERN = re.compile(r"\s*(\([^()]{1,20}\)\s*)?[:;]")
SENTENCE_START_PATTERN = re.compile(r"(^\W*(\w{1,2}\W+)?|[./|]\s*)$")


def find_headings(paragraph: str) -> list[range]:
    """Return the index range of each heading in `paragraph`, with its colon."""
    false_headings = find_cues(CueType.FALSE_HEADING, paragraph)
    headings = []
    for word in WORD_PATTERN.finditer(fold_text(paragraph)):
        if not _is_heading_word(word[0]) or any(word.start() in cue for cue in false_headings):
            continue
        if colon := COLON_PATTERN.match(paragraph, word.end()):
            headings.append(range(word.start(), colon.end()))
        elif SENTENCE_START_PATTERN.search(paragraph[: word.start()]):
            headings.append(range(*word.span()))
    return headings


def _is_heading_word(word: str) -> bool:
    return any(
        Levenshtein.distance(word, heading) <= (len(heading) - 1) // LETTERS_PER_ALLOWED_ERROR
        or (len(word) >= max(MIN_TRUNCATED_LENGTH, len(heading) / 2) and heading.endswith(word))
        for heading in get_phrases(CueType.HEADING)
    )
