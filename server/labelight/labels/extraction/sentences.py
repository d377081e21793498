"""Splits a paragraph into sentences and classifies each by its cues."""

import re
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import pairwise

from labelight.labels.extraction.cues import CueType, find_cues, match_cue
from labelight.labels.extraction.headings import find_headings

# A full stop that is not part of a number or of a one-letter abbreviation.
SENTENCE_END_PATTERN = re.compile(r"""(?<![ .][A-Za-z])\.["”]?\s*(?=[^\d\s,;:.)\]])""")
BRACKETS_PATTERN = re.compile(r"[(\[][^()\[\].]*[)\]]")
AMOUNT_PATTERN = re.compile(r"[^\d,;(]{0,20}\d[\d.,]*\s*(m?g|kcal|kj)\b", re.IGNORECASE)
MIN_NUTRITION_SHARE = 0.45
SENTENCE_START_CUES = (CueType.CONTAINS, CueType.MAY_CONTAIN, CueType.SECTION)


class SentenceType(Enum):
    HEADING = auto()
    # Has a "contains" or "may contain" phrase.
    STATEMENT = auto()
    # Storage advice, nutrition, an address and the like.
    OTHER_SUBJECT = auto()
    UNMARKED = auto()


@dataclass(frozen=True)
class Sentence:
    text: str
    type: SentenceType
    starts_paragraph: bool = False

    @property
    def is_terminated(self) -> bool:
        return self.text.endswith(".")


def split_sentences(paragraph: str) -> list[Sentence]:
    headings = find_headings(paragraph)
    boundaries = {
        0,
        len(paragraph),
        *_find_sentence_starts(paragraph),
        *(index for heading in headings for index in (heading.start, heading.stop)),
        *_find_section_starts(paragraph),
    }
    sentences = []
    for start, end in pairwise(sorted(boundaries)):
        text = paragraph[start:end].strip()
        if range(start, end) in headings:
            sentences.append(Sentence(text, SentenceType.HEADING))
        elif any(character.isalnum() for character in text):
            sentences += _classify_text(text)
    return [replace(item, starts_paragraph=index == 0) for index, item in enumerate(sentences)]


def find_statement_cues(text: str, *cue_types: CueType) -> list[range]:
    """Return the ranges of the statement phrases in `text`, by default of both types."""
    false_statements = find_cues(CueType.FALSE_STATEMENT, text)
    return [
        cue
        for cue_type in cue_types or (CueType.CONTAINS, CueType.MAY_CONTAIN)
        for cue in find_cues(cue_type, text)
        if not any(cue.start in false_statement for false_statement in false_statements)
    ]


def is_nutrition_text(text: str) -> bool:
    """Return whether `text` consists mostly of nutrients with their amounts."""
    indexes = {
        index
        for nutrient in find_cues(CueType.NUTRIENT, text)
        if (amount := AMOUNT_PATTERN.match(text, nutrient.stop))
        for index in range(nutrient.start, amount.end())
    }
    return len(indexes) > MIN_NUTRITION_SHARE * len(text)


def is_bracketed(text: str, index: int) -> bool:
    pairs = (range(*match.span()) for match in BRACKETS_PATTERN.finditer(text))
    return text[:index].endswith("(") or any(index in pair for pair in pairs)


def _find_sentence_starts(paragraph: str) -> list[int]:
    """Before a lower-case word that starts no cue, a full stop is a misread comma."""
    starts = [match.end() for match in SENTENCE_END_PATTERN.finditer(paragraph)]
    return [
        start
        for start in starts
        if not paragraph[start].islower()
        or any(match_cue(cue_type, paragraph[start:]) for cue_type in SENTENCE_START_CUES)
    ]


def _find_section_starts(paragraph: str) -> list[int]:
    statement_cues = find_statement_cues(paragraph)
    return [
        cue.start
        for cue in find_cues(CueType.SECTION, paragraph)
        if not paragraph[cue.start].islower()
        and not is_bracketed(paragraph, cue.start)
        and not any(cue.start in statement_cue for statement_cue in statement_cues)
    ]


def _classify_text(text: str) -> list[Sentence]:
    """Return one sentence, or two if a statement follows another subject without a full stop."""
    is_other_subject = (
        match_cue(CueType.SECTION, text) or match_cue(CueType.NOTE, text) or is_nutrition_text(text)
    )
    statement_start = min((cue.start for cue in find_statement_cues(text)), default=None)
    if statement_start is None:
        sentence_type = SentenceType.OTHER_SUBJECT if is_other_subject else SentenceType.UNMARKED
        return [Sentence(text, sentence_type)]
    if is_other_subject and statement_start > 0:
        return [
            Sentence(text[:statement_start].strip(), SentenceType.OTHER_SUBJECT),
            Sentence(text[statement_start:], SentenceType.STATEMENT),
        ]
    return [Sentence(text, SentenceType.STATEMENT)]
