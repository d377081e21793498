"""The words that occur in ingredient lists. `benchmarks.label_vocabulary` generates the file."""

import re
import unicodedata
from functools import cache
from pathlib import Path
from typing import NamedTuple

VOCABULARY_PATH = Path(__file__).parent / "data" / "vocabulary.tsv"
WORD_PATTERN = re.compile(r"[^\W\d_]+")
MIN_CONTENT_WORD_LENGTH = 3


class VocabularyEntry(NamedTuple):
    product_count: int
    # False for the words of advice and addresses, which are no evidence of a list.
    is_ingredient: bool


def fold_text(text: str) -> str:
    """Remove case and accents. Each character keeps its index."""
    return "".join(unicodedata.normalize("NFD", character.lower())[0] for character in text)


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`, without numbers."""
    return WORD_PATTERN.findall(fold_text(text))


@cache
def load_vocabulary() -> dict[str, VocabularyEntry]:
    """Return the entry of each folded word."""
    lines = VOCABULARY_PATH.read_text(encoding="utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {word: VocabularyEntry(int(count), flag == "1") for word, count, flag in rows}


def is_known_word(word: str) -> bool:
    return fold_text(word) in load_vocabulary()


def count_ingredient_letters(text: str) -> int:
    """Return the total length of the words in `text` that are common in ingredient lists."""
    vocabulary = load_vocabulary()
    return sum(
        len(word)
        for word in _split_content_words(text)
        if word in vocabulary and vocabulary[word].is_ingredient
    )


def measure_ingredient_share(text: str) -> float:
    """Return the share, from 0 to 1, of the letters in `text` that are in ingredient words."""
    return count_ingredient_letters(text) / max(sum(map(len, _split_content_words(text))), 1)


def _split_content_words(text: str) -> list[str]:
    return [word for word in split_words(text) if len(word) >= MIN_CONTENT_WORD_LENGTH]
