"""Finds the phrases of `data/cues/*.toml`, which tell the parts of a label apart.

Each file holds one language. A phrase is a regular expression that matches whole words of folded
text (lower case, no accents). A space in it is optional, because OCR drops spaces.
"""

import re
import tomllib
from enum import StrEnum
from functools import cache
from pathlib import Path

from labelight.labels.vocabulary import fold_text

CUES_DIRECTORY = Path(__file__).parent.parent / "data" / "cues"
WORD_END = "(?<![a-z])|(?![a-z])"
# A long word of a statement also counts when the space after it is missing: "CONTIENELECHE".
LONG_WORD_END = "(?<=[a-z]{8})"


class CueType(StrEnum):
    # Single words that introduce a list. They are matched with tolerance for OCR errors.
    HEADING = "headings"
    # Uses of a heading's word that introduce no list.
    FALSE_HEADING = "false_headings"
    CONTAINS = "contains"
    MAY_CONTAIN = "may_contain"
    # Uses of a statement's phrase that declare nothing, such as negations.
    FALSE_STATEMENT = "false_statements"
    # The start of another subject, even where the punctuation before it is missing.
    SECTION = "sections"
    # The start of another subject only at the start of a sentence, since lists contain it too.
    NOTE = "notes"
    NUTRIENT = "nutrients"


@cache
def load_phrases(cue_type: CueType) -> list[str]:
    """Return the phrases of `cue_type` in all languages."""
    return [
        phrase
        for path in sorted(CUES_DIRECTORY.glob("*.toml"))
        for phrase in tomllib.loads(path.read_text(encoding="utf-8")).get(cue_type, [])
    ]


@cache
def _compile_pattern(cue_type: CueType) -> re.Pattern[str]:
    alternatives = "|".join(phrase.replace(" ", r"\s*") for phrase in load_phrases(cue_type))
    is_statement = cue_type in (CueType.CONTAINS, CueType.MAY_CONTAIN)
    end = f"{WORD_END}|{LONG_WORD_END}" if is_statement else WORD_END
    # The lookahead lets matches overlap.
    return re.compile(rf"(?<![a-z])(?=({alternatives})(?:{end}))")


def find_cues(cue_type: CueType, text: str) -> list[range]:
    """Return the index range in `text` of each phrase of `cue_type`."""
    return [range(*match.span(1)) for match in _compile_pattern(cue_type).finditer(fold_text(text))]


def match_cue(cue_type: CueType, text: str) -> bool:
    """Return whether the first word of `text` starts a phrase of `cue_type`."""
    return bool(_compile_pattern(cue_type).match(re.sub(r"^\W+", "", fold_text(text))))
