"""Chooses the allergen statements to return: all except redundant translations."""

from labelight.labels.extraction.cues import CueType
from labelight.labels.extraction.list_text import split_items
from labelight.labels.extraction.passages import Passage, PassageType
from labelight.labels.extraction.sentences import find_statement_cues, is_bracketed


def select_statements(
    statements: list[Passage], other_lists: list[Passage], languages: set[str]
) -> list[Passage]:
    """Drop a statement in another language only if it is also legible in one of `languages`.

    `other_lists` are left out of the response, but they can end in a statement.
    """
    trailing = [_find_trailing_statement(passage, languages) for passage in other_lists]
    candidates = statements + [statement for statement in trailing if statement]
    originals = [passage for passage in candidates if passage.languages <= languages]
    return [
        passage
        for passage in candidates
        if passage.languages & languages or not _is_translation(passage, originals)
    ]


def _find_trailing_statement(passage: Passage, languages: set[str]) -> Passage | None:
    """Return the statement that a list runs into when the full stop between them is missing.

    Unless the list is in one of `languages`, a phrase in brackets only translates an ingredient.
    """
    text = passage.text
    starts = [
        cue.start
        for cue in find_statement_cues(text)
        if passage.languages & languages or not is_bracketed(text, cue.start)
    ]
    return Passage(text[min(starts) :], PassageType.STATEMENT) if starts else None


def _is_translation(statement: Passage, originals: list[Passage]) -> bool:
    """Originals with fewer items than `statement` are partly illegible, and cannot replace it."""
    types = _get_statement_types(statement)
    matches = [original for original in originals if _get_statement_types(original) & types]
    matched_types = {cue_type for match in matches for cue_type in _get_statement_types(match)}
    item_count = sum(len(split_items(match.text)) for match in matches)
    return types <= matched_types and len(split_items(statement.text)) <= item_count


def _get_statement_types(statement: Passage) -> set[CueType]:
    # "May contain" also matches "contain". Both end at the same index, where the later type wins.
    type_by_end = {
        cue.stop: cue_type
        for cue_type in (CueType.CONTAINS, CueType.MAY_CONTAIN)
        for cue in find_statement_cues(statement.text, cue_type)
    }
    return set(type_by_end.values())
