"""Weighs whether a sentence continues the list or statement before it."""

import re
from itertools import accumulate

from labelight.labels.extraction.sentences import (
    Sentence,
    SentenceType,
    find_statement_cues,
    is_nutrition_text,
)
from labelight.labels.vocabulary import count_letters

# A comma, or "and" in the languages of the cues.
ITEM_BOUNDARY_PATTERN = re.compile(r"[,.] | (?:and|y|et|und|e) ", re.IGNORECASE)
# One letter of an ingredient word scores 1.
PROSE_LETTER_COST = 2
UNKNOWN_LETTER_COST = 0.3
INTERRUPTION_COST = 35
MID_SENTENCE_INTERRUPTION_COST = 15
COMPLETION_BONUS = 10


def score_continuation(previous: Sentence, sentence: Sentence) -> float:
    """Return the evidence, in letters, that `sentence` continues the passage of `previous`."""
    if sentence.type is SentenceType.OTHER_SUBJECT:
        return _score_other_subject(previous, sentence)
    text = sentence.text
    score = _score_items(text)
    if _is_introduction(previous):
        return max(score, 1)
    if not previous.is_terminated:
        if previous.text.endswith(",") or not sentence.starts_paragraph:
            score = max(score, _score_first_words(text))
        return score + COMPLETION_BONUS if sentence.is_terminated else score
    # A title or a table cell can consist of ingredient words, but it has no punctuation.
    is_punctuated = sentence.is_terminated or "," in text
    return score if is_punctuated or not sentence.starts_paragraph else -INTERRUPTION_COST


def is_unrelated(previous: Sentence, sentence: Sentence) -> bool:
    """Return whether `sentence`, which lies within a passage, has none of the passage's words."""
    return (
        sentence.type is SentenceType.OTHER_SUBJECT
        and previous.is_terminated
        and sentence.is_terminated
        and _score_later_items(sentence.text) == 0
    )


def _score_other_subject(previous: Sentence, sentence: Sentence) -> float:
    """In mid-sentence, another subject can be a neighbouring column's, and the list can resume."""
    score = _score_later_items(sentence.text)
    if previous.is_terminated:
        return score - INTERRUPTION_COST
    if sentence.is_terminated and not sentence.starts_paragraph:
        score = max(score, _score_words(sentence.text.split()[-1]))
    return score if score > 0 else -MID_SENTENCE_INTERRUPTION_COST


def _score_later_items(text: str) -> float:
    """Return the score, at least 0, of the ingredients that follow the first item of `text`."""
    items = ITEM_BOUNDARY_PATTERN.split(text)[1:]
    return sum(max(_score_words(item), 0) for item in items if not is_nutrition_text(item))


def _score_items(text: str) -> float:
    """Prose in some items of `text` does not cancel the ingredients in the others."""
    scores = [_score_words(item) for item in ITEM_BOUNDARY_PATTERN.split(text)]
    positive_scores = [score for score in scores if score > 0]
    return sum(positive_scores) if positive_scores else max(scores)


def _score_first_words(text: str) -> float:
    """Without its full stop, the last item of a list runs into the next subject."""
    return max(accumulate(map(_score_words, text.split())))


def _score_words(text: str) -> float:
    ingredient, prose, unknown = count_letters(text)
    return ingredient - PROSE_LETTER_COST * prose - UNKNOWN_LETTER_COST * unknown


def _is_introduction(sentence: Sentence) -> bool:
    """Return whether `sentence` is incomplete without the text that follows it."""
    return sentence.type is SentenceType.HEADING or any(
        cue.stop >= len(sentence.text.rstrip(": ")) for cue in find_statement_cues(sentence.text)
    )
