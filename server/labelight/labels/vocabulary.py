"""The words that occur in ingredient lists. `benchmarks.label_vocabulary` generates the file."""

import re
import unicodedata
from functools import cache
from pathlib import Path
from typing import NamedTuple

VOCABULARY_PATH = Path(__file__).parent / "data" / "vocabulary.tsv"
LANGUAGES = ("de", "en", "es", "fr", "it", "pt", "other")
WORD_PATTERN = re.compile(r"[^\W\d_]+")
MIN_CONTENT_WORD_LENGTH = 3


class VocabularyEntry(NamedTuple):
    product_count: int
    # False for the words of advice and addresses, which are no evidence of a list.
    is_ingredient: bool
    languages: list[str]


class LetterCounts(NamedTuple):
    """The number of letters of a text that are in each kind of word."""

    ingredient: int
    prose: int
    unknown: int

    @property
    def ingredient_share(self) -> float:
        return self.ingredient / max(sum(self), 1)

    @property
    def prose_share(self) -> float:
        return self.prose / max(sum(self), 1)


def fold_text(text: str) -> str:
    """Remove case and accents. Each character keeps its index."""
    return "".join(map(_fold_character, text))


@cache
def _fold_character(character: str) -> str:
    return unicodedata.normalize("NFD", character.lower())[0]


def split_words(text: str) -> list[str]:
    """Return the folded words of `text`, without numbers."""
    return WORD_PATTERN.findall(fold_text(text))


@cache
def load_vocabulary() -> dict[str, VocabularyEntry]:
    """Return the entry of each folded word."""
    lines = VOCABULARY_PATH.read_text(encoding="utf-8").splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {
        word: VocabularyEntry(int(count), flag == "1", languages)
        for word, count, flag, *languages in rows
    }


def is_known_word(word: str) -> bool:
    return fold_text(word) in load_vocabulary()


def count_letters(text: str) -> LetterCounts:
    vocabulary = load_vocabulary()
    words = [word for word in split_words(text) if len(word) >= MIN_CONTENT_WORD_LENGTH]
    known_words = [word for word in words if word in vocabulary]
    return LetterCounts(
        ingredient=sum(len(word) for word in known_words if vocabulary[word].is_ingredient),
        prose=sum(len(word) for word in known_words if not vocabulary[word].is_ingredient),
        unknown=sum(len(word) for word in words if word not in vocabulary),
    )


def detect_languages(text: str) -> set[str]:
    """Return the languages in which `text` can be written: all of them if it gives no evidence."""
    vocabulary = load_vocabulary()
    words = vocabulary.keys() & split_words(text)
    matches = {
        language: {word for word in words if language in vocabulary[word].languages}
        for language in LANGUAGES
    }
    best = max(matches.values(), key=len)
    # Related languages share many words, so only the words that differ are compared.
    return {
        language
        for language, matched in matches.items()
        if len(best - matched) < 2 * (len(matched - best) + 1)
    }
