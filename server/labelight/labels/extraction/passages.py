"""Groups the sentences of a block into ingredient lists and allergen statements."""

import re
from dataclasses import dataclass
from enum import Enum, auto
from functools import cached_property
from itertools import pairwise

from labelight.labels.extraction.cues import detect_languages
from labelight.labels.extraction.sentences import (
    Sentence,
    SentenceType,
    find_statement_cues,
    is_bracketed,
    is_nutrition_text,
)
from labelight.labels.vocabulary import measure_ingredient_share

SEPARATOR_PATTERN = re.compile(r"[,;](?!\d)|[•·(]| - ")
MIN_LIST_SEPARATOR_COUNT = 2
MIN_LONG_LIST_SEPARATOR_COUNT = 5
MIN_LIST_SHARE = 0.6
MIN_CERTAIN_SHARE = 0.85
# A sentence with this ingredient share is evidence neither for nor against continuing a passage.
NEUTRAL_SHARE = 0.6
INTERRUPTION_COST = 12


class PassageType(Enum):
    LIST_WITH_HEADING = auto()
    LIST_WITHOUT_HEADING = auto()
    STATEMENT = auto()


@dataclass(frozen=True)
class Passage:
    text: str
    type: PassageType

    @cached_property
    def languages(self) -> set[str]:
        return detect_languages(self.text)


def find_passages(sentences: list[Sentence]) -> list[Passage]:
    passages = []
    start = 0
    while start < len(sentences):
        end = start + 1
        if passage_type := _get_passage_type(sentences[start]):
            end = start + _measure_passage(sentences[start:], passage_type)
            texts = [item.text for item in sentences[start:end] if _is_content(item)]
            passages.append(Passage(" ".join(texts), passage_type))
        start = end
    return passages


def find_trailing_statement(passage: Passage) -> Passage | None:
    """Return the statement that a list runs into when the full stop between them is missing."""
    text = passage.text
    starts = [cue.start for cue in find_statement_cues(text) if not is_bracketed(text, cue.start)]
    return Passage(text[min(starts) :], PassageType.STATEMENT) if starts else None


def is_long_list(text: str) -> bool:
    """Return whether `text` is an ingredient list, whatever its context suggests."""
    return _is_list(text, MIN_LONG_LIST_SEPARATOR_COUNT, MIN_CERTAIN_SHARE)


def _is_list(
    text: str,
    min_separator_count: int = MIN_LIST_SEPARATOR_COUNT,
    min_share: float = MIN_LIST_SHARE,
) -> bool:
    return (
        len(SEPARATOR_PATTERN.findall(text)) >= min_separator_count
        and measure_ingredient_share(text) >= min_share
        and not is_nutrition_text(text)
    )


def _get_passage_type(sentence: Sentence) -> PassageType | None:
    """Return the type of the passage that `sentence` can start."""
    match sentence.type:
        case SentenceType.HEADING:
            return PassageType.LIST_WITH_HEADING
        case SentenceType.STATEMENT:
            # Lists use the same phrases: "cream (contains milk)", "contains 2% or less of".
            cue_start = min(cue.start for cue in find_statement_cues(sentence.text))
            is_inside_list = _is_list(sentence.text[:cue_start], min_separator_count=1)
            return PassageType.LIST_WITHOUT_HEADING if is_inside_list else PassageType.STATEMENT
        case SentenceType.UNMARKED:
            return PassageType.LIST_WITHOUT_HEADING if _is_list(sentence.text) else None
        case SentenceType.OTHER_SUBJECT:
            return PassageType.LIST_WITHOUT_HEADING if is_long_list(sentence.text) else None


def _is_content(sentence: Sentence) -> bool:
    """Return False for a heading, and for text of a neighbouring column within a passage."""
    if sentence.type is SentenceType.OTHER_SUBJECT:
        return _is_list(sentence.text, min_separator_count=1)
    return sentence.type is not SentenceType.HEADING


def _measure_passage(sentences: list[Sentence], passage_type: PassageType) -> int:
    """Return the number of sentences in the passage that the first of `sentences` starts.

    A full stop can be a misread comma and a row can be illegible, so the passage does not end at
    the first doubtful sentence. It ends where the sum of the sentences' scores is highest.
    """
    languages = detect_languages(sentences[0].text)
    totals = [0.0]
    for previous, sentence in pairwise(sentences):
        languages &= detect_languages(sentence.text)
        if not languages or _starts_next_passage(sentence, passage_type):
            break
        totals.append(totals[-1] + _score_continuation(previous, sentence))
    return 1 + totals.index(max(totals))


def _starts_next_passage(sentence: Sentence, current_type: PassageType) -> bool:
    if current_type is PassageType.STATEMENT and is_long_list(sentence.text):
        return True
    return _get_passage_type(sentence) in (PassageType.LIST_WITH_HEADING, PassageType.STATEMENT)


def _score_continuation(previous: Sentence, sentence: Sentence) -> float:
    """Return the evidence, in letters, that `sentence` continues the passage of `previous`."""
    if not _is_content(sentence):
        return -INTERRUPTION_COST
    text = sentence.text
    score = sum(map(str.isalpha, text)) * (measure_ingredient_share(text) - NEUTRAL_SHARE)
    if _is_introduction(previous):
        return max(score, 1)
    if sentence.type is SentenceType.OTHER_SUBJECT:
        return score - INTERRUPTION_COST
    if not previous.text.endswith("."):
        return score
    # A title or a table cell can consist of ingredient words, but it has no punctuation.
    if sentence.starts_paragraph and not text.endswith(".") and "," not in text:
        return -INTERRUPTION_COST
    return score


def _is_introduction(sentence: Sentence) -> bool:
    """Return whether `sentence` is incomplete without the text that follows it."""
    return sentence.type is SentenceType.HEADING or any(
        cue.stop >= len(sentence.text.rstrip(": ")) for cue in find_statement_cues(sentence.text)
    )
