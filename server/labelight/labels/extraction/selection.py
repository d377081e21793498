"""Chooses the passages that make up the response, in one language."""

from labelight.labels.extraction.blocks import build_blocks
from labelight.labels.extraction.glare import join_rows_across_glare
from labelight.labels.extraction.list_text import is_long_list
from labelight.labels.extraction.main_list import choose_main_list, find_cropped_list
from labelight.labels.extraction.paragraphs import split_paragraphs
from labelight.labels.extraction.passages import Passage, PassageType, find_passages
from labelight.labels.extraction.rows import join_rows
from labelight.labels.extraction.sentences import split_sentences
from labelight.labels.extraction.statements import select_statements
from labelight.labels.geometry import TextLine
from labelight.schemas import Language


def extract_ingredients(lines: list[TextLine], aspect_ratio: float, language: Language) -> str:
    """Return the ingredient list and its allergen statements, or "" if `lines` have no list.

    `aspect_ratio` is the width of the upright photo divided by its height.
    """
    blocks = [
        [sentence for text in split_paragraphs(block) for sentence in split_sentences(text)]
        for block in build_blocks(join_rows_across_glare(join_rows(lines)))
    ]
    passages = [passage for block in blocks for passage in find_passages(block) if passage.text]
    statements = [passage for passage in passages if passage.type is PassageType.STATEMENT]
    lists = [passage for passage in passages if passage.type is not PassageType.STATEMENT]
    main_list = choose_main_list(lists, blocks, language) or find_cropped_list(blocks, aspect_ratio)
    if main_list is None:
        return ""
    selected = _select_lists(lists, main_list)
    other_lists = [passage for passage in lists if passage not in selected]
    selected += select_statements(statements, other_lists, main_list.languages)
    return _join_texts(list(dict.fromkeys(passage.text for passage in selected)))


def _select_lists(lists: list[Passage], main_list: Passage) -> list[Passage]:
    """Keep the lists of a multipack and the rest of a list in another column, not translations."""
    is_unfinished = main_list.text.endswith((",", ";"))
    selected = [
        passage
        for passage in dict.fromkeys([*lists, main_list])
        if passage == main_list
        or (
            passage.languages & main_list.languages
            and (passage.heading or is_unfinished or is_long_list(passage.text))
        )
    ]
    return sorted(selected, key=lambda passage: passage.type is PassageType.LIST_WITHOUT_HEADING)


def _join_texts(texts: list[str]) -> str:
    """Put a full stop between passages, so that the app does not parse two of them as one."""
    return " ".join([*(f"{text.rstrip('.,; ')}." for text in texts[:-1]), texts[-1]])
