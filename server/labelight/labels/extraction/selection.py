"""Chooses the passages that make up the response, in one language."""

from statistics import fmean

from labelight.labels.extraction.blocks import build_blocks
from labelight.labels.extraction.cues import CueType
from labelight.labels.extraction.paragraphs import split_paragraphs
from labelight.labels.extraction.passages import (
    MIN_CERTAIN_SHARE,
    Passage,
    PassageType,
    find_passages,
    find_trailing_statement,
    is_long_list,
)
from labelight.labels.extraction.rows import join_rows
from labelight.labels.extraction.sentences import (
    Sentence,
    SentenceType,
    find_statement_cues,
    split_sentences,
)
from labelight.labels.geometry import TextLine
from labelight.labels.vocabulary import count_ingredient_letters, measure_ingredient_share

# The app's own languages are chosen unless another translation is clearly more complete.
LANGUAGE_WEIGHTS = {"en": 1.4, "es": 1.3, "other": 0.5}
HEADING_WEIGHT = 2
MIN_CROP_ASPECT_RATIO = 3


def extract_ingredients(lines: list[TextLine], aspect_ratio: float) -> str:
    """Return the ingredient list and its allergen statements, or "" if `lines` have no list.

    `aspect_ratio` is the width of the upright photo divided by its height.
    """
    blocks = [
        [sentence for text in split_paragraphs(block) for sentence in split_sentences(text)]
        for block in build_blocks(join_rows(lines))
    ]
    passages = [passage for block in blocks for passage in find_passages(block) if passage.text]
    statements = [passage for passage in passages if passage.type is PassageType.STATEMENT]
    lists = [passage for passage in passages if passage.type is not PassageType.STATEMENT]
    lists = lists or _find_cropped_list(blocks, aspect_ratio)
    if not lists:
        return ""
    main_list = max(lists, key=_score_list)
    selected = _select_lists(lists, main_list)
    rejected = [passage for passage in lists if passage not in selected]
    statements += filter(None, map(find_trailing_statement, rejected))
    selected += _select_statements(statements, main_list.languages)
    return _join_texts(list(dict.fromkeys(passage.text for passage in selected)))


def _find_cropped_list(blocks: list[list[Sentence]], aspect_ratio: float) -> list[Passage]:
    """Accept one or two ingredients without a heading if the photo shows no other text.

    A product's name on the front has the same words, but neither punctuation nor a narrow crop.
    """
    texts = [item.text for block in blocks for item in block if item.type is SentenceType.UNMARKED]
    if (
        len(blocks) != 1
        or len(texts) != 1
        or measure_ingredient_share(texts[0]) < MIN_CERTAIN_SHARE
    ):
        return []
    if aspect_ratio < MIN_CROP_ASPECT_RATIO and not set(texts[0]) & set(".,%"):
        return []
    return [Passage(texts[0], PassageType.LIST_WITHOUT_HEADING)]


def _score_list(passage: Passage) -> float:
    weight = fmean(LANGUAGE_WEIGHTS.get(language, 1) for language in passage.languages)
    if passage.type is PassageType.LIST_WITH_HEADING:
        weight *= HEADING_WEIGHT
    return weight * count_ingredient_letters(passage.text) * measure_ingredient_share(passage.text)


def _select_lists(lists: list[Passage], main_list: Passage) -> list[Passage]:
    """Keep the lists of a multipack and the rest of a list in another column, not translations."""
    selected = [
        passage
        for passage in lists
        if passage is main_list
        or (
            passage.languages & main_list.languages
            and (passage.type is PassageType.LIST_WITH_HEADING or is_long_list(passage.text))
        )
    ]
    return sorted(selected, key=lambda passage: passage.type is PassageType.LIST_WITHOUT_HEADING)


def _select_statements(statements: list[Passage], languages: set[str]) -> list[Passage]:
    """Drop a statement in another language only if one of its type is in the list's `languages`."""
    native = [passage for passage in statements if passage.languages <= languages]
    native_types = {cue_type for passage in native for cue_type in _get_statement_types(passage)}
    return [
        passage
        for passage in statements
        if passage.languages & languages or not _get_statement_types(passage) <= native_types
    ]


def _get_statement_types(statement: Passage) -> set[CueType]:
    # "May contain" also matches "contain". Both end at the same index, where the later type wins.
    type_by_end = {
        cue.stop: cue_type
        for cue_type in (CueType.CONTAINS, CueType.MAY_CONTAIN)
        for cue in find_statement_cues(statement.text, cue_type)
    }
    return set(type_by_end.values())


def _join_texts(texts: list[str]) -> str:
    """Put a full stop between passages, so that the app does not parse two of them as one."""
    return " ".join([*(f"{text.rstrip('.,; ')}." for text in texts[:-1]), texts[-1]])
