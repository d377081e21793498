import math

from labelight.labels.ocr.word_search import BLANK, WordSearch

SEARCH = WordSearch({"leche": 500, "de": 2000, "suero": 200, "salt": 900, "es": 900, "sabor": 300})


def correct_word(word, alternatives=None):
    """`alternatives` maps the index of a letter to another symbol and its probability."""
    frames = []
    for index, letter in enumerate(word):
        frame = {letter: 0.0}
        if alternatives and index in alternatives:
            symbol, probability = alternatives[index]
            frame = {letter: -math.log(1 - probability), symbol: -math.log(probability)}
        frames += [frame, {BLANK: 0.0}]
    return SEARCH.correct_word(word, frames)


def test_replaces_an_uncertain_letter():
    assert correct_word("LEGHE", {2: ("C", 0.2)}) == "LECHE"


def test_removes_an_uncertain_letter():
    assert correct_word("lechie", {4: (BLANK, 0.3)}) == "leche"


def test_keeps_a_clearly_printed_word_that_resembles_a_known_one():
    assert correct_word("malt") == "malt"


def test_restores_a_missing_space():
    assert correct_word("deleche") == "de leche"


def test_does_not_split_off_a_plural_ending():
    assert correct_word("sabores") == "sabores"
