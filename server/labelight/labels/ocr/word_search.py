"""Finds the vocabulary words that best explain the recogniser's output for an unknown word.

The search only follows letters to which the recogniser gave some probability, so a clearly
printed word is never replaced by a similar one. Costs are negative log probabilities.
"""

import heapq
import math
from collections.abc import Iterator, Mapping, Sequence
from typing import NamedTuple

from labelight.labels.vocabulary import fold_text

# The CTC symbol of a frame that starts no character.
BLANK = ""
BEAM_WIDTH = 24
WORD_FREQUENCY_WEIGHT = 0.35
MISSING_SPACE_COST = 5.0
UNKNOWN_WORD_COST = 6.0
UNKNOWN_LETTER_COST = 0.4
# Also words or abbreviations, but splitting them off would break an unknown plural or feminine.
SUFFIXES = {"a", "e", "n", "s", "as", "er", "es", "os"}

# The cost of each plausible symbol in one frame.
Frame = Mapping[str, float]


class Hypothesis(NamedTuple):
    cost: float
    text: str
    word_prefix: str
    last_symbol: str


class WordSearch:
    def __init__(self, word_counts: Mapping[str, int]) -> None:
        total_count = sum(word_counts.values())
        self._word_costs = {
            word: WORD_FREQUENCY_WEIGHT * math.log(total_count / (count + 1))
            for word, count in word_counts.items()
            if word not in SUFFIXES
        }
        self._prefixes = {word[: index + 1] for word in word_counts for index in range(len(word))}

    def correct_word(self, word: str, frames: Sequence[Frame]) -> str:
        """Return the known words that fit `frames`, or `word` if an unknown word is likelier."""
        max_cost = (
            sum(min(frame.values()) for frame in frames)
            + UNKNOWN_WORD_COST
            + UNKNOWN_LETTER_COST * len(word)
        )
        beam = [Hypothesis(0.0, "", "", BLANK)]
        for frame in frames:
            beam = self._advance_beam(beam, frame)
        results = [
            (hypothesis.cost + self._word_costs[hypothesis.word_prefix], hypothesis.text)
            for hypothesis in beam
            if hypothesis.word_prefix in self._word_costs
        ]
        return min([(max_cost, word), *results])[1]

    def _advance_beam(self, beam: list[Hypothesis], frame: Frame) -> list[Hypothesis]:
        successors = [
            successor
            for hypothesis in beam
            for symbol, cost in frame.items()
            for successor in self._append_symbol(hypothesis, symbol, cost)
        ]
        # Of the hypotheses that share a state, the cheapest is stored last.
        cheapest = {
            (successor.word_prefix, successor.last_symbol): successor
            for successor in sorted(successors, reverse=True)
        }
        return heapq.nsmallest(BEAM_WIDTH, cheapest.values())

    def _append_symbol(
        self, hypothesis: Hypothesis, symbol: str, symbol_cost: float
    ) -> Iterator[Hypothesis]:
        cost, text, prefix, last_symbol = hypothesis
        cost += symbol_cost
        letter = fold_text(symbol)
        if letter in (BLANK, last_symbol):
            yield Hypothesis(cost, text, prefix, letter)
            return
        if prefix + letter in self._prefixes:
            yield Hypothesis(cost, text + symbol, prefix + letter, letter)
        if prefix in self._word_costs:
            cost += self._word_costs[prefix]
            if letter == " ":
                yield Hypothesis(cost, f"{text} ", "", letter)
            elif letter in self._prefixes:
                yield Hypothesis(cost + MISSING_SPACE_COST, f"{text} {symbol}", letter, letter)
