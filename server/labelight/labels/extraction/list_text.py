"""Tells the text of an ingredient list from prose, by its words and punctuation."""

import re

from labelight.labels.extraction.sentences import is_nutrition_text
from labelight.labels.vocabulary import count_letters

# A full stop before a lower-case letter is a misread comma.
SEPARATOR_PATTERN = re.compile(r"[,;](?!\d)|[•·(]| - |\. (?=[a-zà-ÿ])")
MIN_LIST_SEPARATOR_COUNT = 2
MIN_LONG_LIST_SEPARATOR_COUNT = 5
MIN_LIST_SHARE = 0.5
MIN_CERTAIN_SHARE = 0.75
MAX_PROSE_SHARE = 0.25


def is_list(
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


def is_long_list(text: str) -> bool:
    """Return whether `text` is an ingredient list, whatever its context suggests."""
    return is_list(text, MIN_LONG_LIST_SEPARATOR_COUNT, MIN_CERTAIN_SHARE)


def split_items(text: str) -> list[str]:
    return SEPARATOR_PATTERN.split(text)
