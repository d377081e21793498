"""Finds headings such as "Ingredients:", also when they are misread or partly out of view."""

import re

from rapidfuzz.distance import Levenshtein

from labelight.labels.extraction.cues import CueType, find_cues, load_phrases
from labelight.labels.vocabulary import WORD_PATTERN, count_letters, fold_text

# Edits per letter after the first two, so that a very short heading must match exactly.
MAX_ERROR_RATE = 0.25
MAX_ERROR_RATE_BEFORE_COLON = 0.45
LIST_SAMPLE_LENGTH = 50
MAX_LIST_PROSE_SHARE = 0.25
MIN_TRUNCATED_LENGTH = 5
# A colon, optionally after a note in brackets: "Ingredients (INCI):".
COLON_PATTERN = re.compile(r"\s*(\([^()]{1,20}\)\s*)?[:;]")
SENTENCE_START_PATTERN = re.compile(r"(^\W*(\w{1,2}\W+)?|[./|]\s*)$")


def find_headings(paragraph: str) -> list[range]:
    """Return the index range of each heading in `paragraph`, with its colon."""
    false_headings = find_cues(CueType.FALSE_HEADING, paragraph)
    headings = []
    for word in WORD_PATTERN.finditer(fold_text(paragraph)):
        colon = COLON_PATTERN.match(paragraph, word.end())
        max_error_rate = MAX_ERROR_RATE_BEFORE_COLON if colon else MAX_ERROR_RATE
        is_false_heading = any(word.start() in cue for cue in false_headings)
        if is_false_heading or not _is_heading_word(word[0], max_error_rate):
            continue
        if colon:
            headings.append(range(word.start(), colon.end()))
        elif _is_heading_position(paragraph, word):
            headings.append(range(*word.span()))
    return headings


def starts_with_heading(row: str, previous_row: str) -> bool:
    is_false_heading = any(
        len(previous_row) in cue
        for cue in find_cues(CueType.FALSE_HEADING, f"{previous_row} {row}")
    )
    is_heading = any(heading.start == 0 for heading in find_headings(row))
    return is_heading and row[0].isupper() and not is_false_heading


def _is_heading_position(paragraph: str, word: re.Match[str]) -> bool:
    """Without a colon, a heading starts a sentence or is a capitalised word before a list."""
    if SENTENCE_START_PATTERN.search(paragraph[: word.start()]):
        return True
    following = paragraph[word.end() :][:LIST_SAMPLE_LENGTH]
    is_before_list = (
        "," in following[2:] and count_letters(following).prose_share <= MAX_LIST_PROSE_SHARE
    )
    return paragraph[word.start()].isupper() and is_before_list


def _is_heading_word(word: str, max_error_rate: float) -> bool:
    return any(
        Levenshtein.distance(word, heading) <= max_error_rate * (len(heading) - 2)
        or (len(word) >= max(MIN_TRUNCATED_LENGTH, len(heading) / 2) and heading.endswith(word))
        for heading in load_phrases(CueType.HEADING)
    )
