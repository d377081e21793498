"""Groups the sentences of a block into ingredient lists and allergen statements."""

import re
from dataclasses import dataclass, replace
from enum import Enum, auto
from functools import cached_property
from itertools import accumulate, pairwise

from labelight.labels.extraction.cues import CueType, match_cue
from labelight.labels.extraction.sentences import (
    Sentence,
    SentenceType,
    find_statement_cues,
    is_bracketed,
    is_nutrition_text,
)
from labelight.labels.vocabulary import count_letters, detect_languages

SEPARATOR_PATTERN = re.compile(r"[,;](?!\d)|[•·(]| - ")
MIN_LIST_SEPARATOR_COUNT = 2
MIN_LONG_LIST_SEPARATOR_COUNT = 5
MIN_LIST_SHARE = 0.5
MIN_CERTAIN_SHARE = 0.75
MAX_PROSE_SHARE = 0.25
# One letter of an ingredient word scores 1.
PROSE_LETTER_COST = 2
UNKNOWN_LETTER_COST = 0.3
INTERRUPTION_COST = 35
COMPLETION_BONUS = 10


class PassageType(Enum):
    LIST_WITH_HEADING = auto()
    LIST_WITHOUT_HEADING = auto()
    STATEMENT = auto()


@dataclass(frozen=True)
class Passage:
    text: str
    type: PassageType
    heading: str = ""

    @cached_property
    def languages(self) -> set[str]:
        return detect_languages(f"{self.heading} {self.text}")


def find_passages(sentences: list[Sentence]) -> list[Passage]:
    sentences = _unmark_list_starts(sentences)
    passages = []
    end = 0
    for index, sentence in enumerate(sentences):
        passage_type = _get_passage_type(sentence)
        if index < end or passage_type is None:
            continue
        start = index
        if passage_type is PassageType.LIST_WITHOUT_HEADING:
            while start > end and _is_earlier_item(sentences[start - 1], sentences[start]):
                start -= 1
        end = index + _measure_passage(sentences[index:], passage_type)
        text = " ".join(item.text for item in sentences[start:end] if _is_content(item))
        heading = sentence.text if sentence.type is SentenceType.HEADING else ""
        passages.append(Passage(text, passage_type, heading))
    return passages


def find_trailing_statement(passage: Passage, languages: set[str]) -> Passage | None:
    """Return the statement that a list runs into when the full stop between them is missing.

    Unless the list is in one of `languages`, a phrase in brackets only translates an ingredient.
    """
    text = passage.text
    starts = [
        cue.start
        for cue in find_statement_cues(text)
        if passage.languages & languages or not is_bracketed(text, cue.start)
    ]
    return Passage(text[min(starts) :], PassageType.STATEMENT) if starts else None


def is_long_list(text: str) -> bool:
    """Return whether `text` is an ingredient list, whatever its context suggests."""
    return _is_list(text, MIN_LONG_LIST_SEPARATOR_COUNT, MIN_CERTAIN_SHARE)


def _unmark_list_starts(sentences: list[Sentence]) -> list[Sentence]:
    """After a heading, a sentence that starts like a note is the list: "Gluten-free oats"."""
    return sentences[:1] + [
        replace(sentence, type=SentenceType.UNMARKED)
        if previous.type is SentenceType.HEADING
        and sentence.type is not SentenceType.HEADING
        and not match_cue(CueType.SECTION, sentence.text)
        else sentence
        for previous, sentence in pairwise(sentences)
    ]


def _is_list(
    text: str,
    min_separator_count: int = MIN_LIST_SEPARATOR_COUNT,
    min_share: float = MIN_LIST_SHARE,
) -> bool:
    letters = count_letters(text)
    return (
        len(SEPARATOR_PATTERN.findall(text)) >= min_separator_count
        and letters.ingredient_share >= min_share
        and letters.prose_share <= MAX_PROSE_SHARE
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
        # The list can resume after the other column's words.
        return _is_list(sentence.text.partition(", ")[2])
    return sentence.type is not SentenceType.HEADING


def _is_earlier_item(sentence: Sentence, list_start: Sentence) -> bool:
    """Return whether only a misread comma separates `sentence` from the list that follows it."""
    return (
        sentence.type is SentenceType.UNMARKED
        and not list_start.starts_paragraph
        and count_letters(sentence.text).ingredient_share >= MIN_LIST_SHARE
    )


def _measure_passage(sentences: list[Sentence], passage_type: PassageType) -> int:
    """Return the number of sentences in the passage that the first of `sentences` starts.

    A full stop can be a misread comma and a row can be illegible, so the passage does not end at
    the first doubtful sentence. It ends where the sum of the sentences' scores is highest.
    """
    text = sentences[0].text
    totals = [0.0]
    for previous, sentence in pairwise(sentences):
        if _is_translation(sentence, text) or _starts_next_passage(sentence, passage_type):
            break
        totals.append(totals[-1] + _score_continuation(previous, sentence))
        text += f" {sentence.text}"
    return 1 + totals.index(max(totals))


def _is_translation(sentence: Sentence, preceding_text: str) -> bool:
    """The language of a few words is too uncertain to end a list within its paragraph."""
    if not preceding_text.endswith(".") or not sentence.starts_paragraph:
        return False
    return detect_languages(preceding_text).isdisjoint(detect_languages(sentence.text))


def _starts_next_passage(sentence: Sentence, current_type: PassageType) -> bool:
    if current_type is PassageType.STATEMENT and is_long_list(sentence.text):
        return True
    return _get_passage_type(sentence) in (PassageType.LIST_WITH_HEADING, PassageType.STATEMENT)


def _score_continuation(previous: Sentence, sentence: Sentence) -> float:
    """Return the evidence, in letters, that `sentence` continues the passage of `previous`."""
    if not _is_content(sentence):
        return -INTERRUPTION_COST
    text = sentence.text
    # The sentence can start with the last items and go on with another subject.
    score = max(accumulate(map(_score_words, text.split(", "))))
    if _is_introduction(previous):
        return max(score, 1)
    if not previous.text.endswith("."):
        return score + COMPLETION_BONUS * text.endswith(".")
    if sentence.type is SentenceType.OTHER_SUBJECT:
        return score - INTERRUPTION_COST
    # A title or a table cell can consist of ingredient words, but it has no punctuation.
    is_unpunctuated = sentence.starts_paragraph and not text.endswith(".") and "," not in text
    return -INTERRUPTION_COST if is_unpunctuated else score


def _score_words(text: str) -> float:
    ingredient, prose, unknown = count_letters(text)
    return ingredient - PROSE_LETTER_COST * prose - UNKNOWN_LETTER_COST * unknown


def _is_introduction(sentence: Sentence) -> bool:
    """Return whether `sentence` is incomplete without the text that follows it."""
    return sentence.type is SentenceType.HEADING or any(
        cue.stop >= len(sentence.text.rstrip(": ")) for cue in find_statement_cues(sentence.text)
    )
