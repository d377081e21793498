"""Groups the sentences of a block into ingredient lists and allergen statements."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from labelight.labels.extraction.cues import CueType, match_cue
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
# A list can resume after this many sentences that are illegible or belong to a neighbouring column.
MAX_INTERRUPTION_LENGTH = 2


class PassageType(Enum):
    LIST_WITH_HEADING = auto()
    LIST_WITHOUT_HEADING = auto()
    STATEMENT = auto()


@dataclass(frozen=True)
class Passage:
    text: str
    type: PassageType


def find_passages(sentences: list[Sentence]) -> list[Passage]:
    passages = []
    index = 0
    while index < len(sentences):
        sentence = sentences[index]
        index += 1
        passage_type = _get_passage_type(sentence)
        if passage_type is None:
            continue
        text = "" if sentence.type is SentenceType.HEADING else sentence.text
        while length := _measure_continuation(text, passage_type, sentences[index:]):
            *skipped, resumed = sentences[index : index + length]
            illegible = [item.text for item in skipped if item.type is SentenceType.UNMARKED]
            text = " ".join([text, *illegible, resumed.text]).strip()
            index += length
        passages.append(Passage(text, passage_type))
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


def _measure_continuation(text: str, passage_type: PassageType, following: list[Sentence]) -> int:
    """Return how many `following` sentences lead up to the next part of the passage, or 0."""
    if following and _is_continuation(text, following[0]):
        return 1
    if passage_type is PassageType.STATEMENT:
        return 0
    for index, sentence in enumerate(following[: MAX_INTERRUPTION_LENGTH + 1]):
        if next_type := _get_passage_type(sentence):
            is_resumed = index == 0 or not text.endswith(".") or is_long_list(sentence.text)
            return index + 1 if next_type is PassageType.LIST_WITHOUT_HEADING and is_resumed else 0
    return 0


def _is_continuation(text: str, sentence: Sentence) -> bool:
    if sentence.type is SentenceType.HEADING:
        return False
    if not text:
        return not match_cue(CueType.SECTION, sentence.text)
    if sentence.type is not SentenceType.UNMARKED:
        return False
    is_cue_at_end = any(cue.stop == len(text) for cue in find_statement_cues(text))
    if text.endswith(":") or is_cue_at_end:
        return True
    share = measure_ingredient_share(sentence.text)
    if not text.endswith("."):
        return share >= MIN_LIST_SHARE
    # The full stop may be a misread comma. A title or a table cell has no punctuation of its own.
    is_punctuated = sentence.text.endswith(".") or "," in sentence.text
    return is_punctuated and share >= MIN_CERTAIN_SHARE
