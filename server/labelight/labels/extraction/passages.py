"""Groups the sentences of a block into ingredient lists and allergen statements."""

from dataclasses import dataclass, replace
from enum import Enum, auto
from functools import cached_property
from itertools import pairwise

from labelight.labels.extraction.continuation import is_unrelated, score_continuation
from labelight.labels.extraction.cues import CueType, match_cue
from labelight.labels.extraction.list_text import MIN_LIST_SHARE, is_list, is_long_list
from labelight.labels.extraction.sentences import Sentence, SentenceType, find_statement_cues
from labelight.labels.vocabulary import count_letters, detect_languages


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
        heading = sentence.text if sentence.type is SentenceType.HEADING else ""
        passages.append(Passage(_join_sentences(sentences[start:end]), passage_type, heading))
    return passages


def _unmark_list_starts(sentences: list[Sentence]) -> list[Sentence]:
    """After a heading, a sentence that starts like a note is the list: "Gluten-free oats"."""
    result = sentences[:1]
    for previous, sentence in pairwise(sentences):
        is_list_start = (
            previous.type is SentenceType.HEADING
            and sentence.type is not SentenceType.HEADING
            and not match_cue(CueType.SECTION, sentence.text)
        )
        result.append(replace(sentence, type=SentenceType.UNMARKED) if is_list_start else sentence)
    return result


def _get_passage_type(sentence: Sentence) -> PassageType | None:
    """Return the type of the passage that `sentence` can start."""
    match sentence.type:
        case SentenceType.HEADING:
            return PassageType.LIST_WITH_HEADING
        case SentenceType.STATEMENT:
            # Lists use the same phrases: "cream (contains milk)", "contains 2% or less of".
            cue_start = min(cue.start for cue in find_statement_cues(sentence.text))
            is_inside_list = is_list(sentence.text[:cue_start], min_separator_count=1)
            return PassageType.LIST_WITHOUT_HEADING if is_inside_list else PassageType.STATEMENT
        case SentenceType.UNMARKED:
            return PassageType.LIST_WITHOUT_HEADING if is_list(sentence.text) else None
        case SentenceType.OTHER_SUBJECT:
            return PassageType.LIST_WITHOUT_HEADING if is_long_list(sentence.text) else None


def _join_sentences(sentences: list[Sentence]) -> str:
    kept = sentences[:1] + [
        sentence
        for previous, sentence in pairwise(sentences)
        if not is_unrelated(previous, sentence)
    ]
    return " ".join(sentence.text for sentence in kept if sentence.type is not SentenceType.HEADING)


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
        totals.append(totals[-1] + score_continuation(previous, sentence))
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
