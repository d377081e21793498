"""Rejoins the rows that a streak of glare has cut in two.

On a can, the streak runs down the whole list and looks like the gutter between two columns. Unlike
a gutter, it cuts through words, and both of its sides are list text in the same language.
"""

from typing import NamedTuple

from labelight.labels.extraction.headings import starts_with_heading
from labelight.labels.extraction.list_text import is_list
from labelight.labels.extraction.rows import find_right_neighbour
from labelight.labels.geometry import TextLine, join_lines
from labelight.labels.vocabulary import detect_languages, is_known_word

MIN_CUT_WORD_COUNT = 2
# In line heights.
MAX_STREAK_DRIFT = 2
STREAK_SEARCH_DISTANCE = 10


class Gap(NamedTuple):
    left: TextLine
    right: TextLine

    @property
    def x(self) -> float:
        return self.right.curve.left

    @property
    def y(self) -> float:
        return self.right.curve.get_y(self.x)


def join_rows_across_glare(rows: list[TextLine]) -> list[TextLine]:
    gaps = [Gap(row, right) for row in rows if (right := find_right_neighbour(row, rows))]
    joined_rows = list(rows)
    for gap in gaps:
        is_unjoined = gap.left in joined_rows and gap.right in joined_rows
        if is_unjoined and _is_streak([other for other in gaps if _is_aligned(gap, other)]):
            joined_rows[joined_rows.index(gap.left)] = join_lines(gap.left, gap.right)
            joined_rows.remove(gap.right)
    return joined_rows


def _is_aligned(gap: Gap, other: Gap) -> bool:
    height = gap.right.curve.height
    return (
        abs(other.x - gap.x) < MAX_STREAK_DRIFT * height
        and abs(other.y - gap.y) < STREAK_SEARCH_DISTANCE * height
    )


def _is_streak(aligned_gaps: list[Gap]) -> bool:
    if any(starts_with_heading(right.text, left.text) for left, right in aligned_gaps):
        return False
    gaps = [gap for gap in aligned_gaps if _has_items(f"{gap.left.text} {gap.right.text}")]
    left_text = " ".join(gap.left.text for gap in gaps)
    right_text = " ".join(gap.right.text for gap in gaps)
    return (
        sum(map(_cuts_word, gaps)) >= MIN_CUT_WORD_COUNT
        and _has_items(left_text)
        and _has_items(right_text)
        and not detect_languages(left_text).isdisjoint(detect_languages(right_text))
    )


def _has_items(text: str) -> bool:
    """The rows of a nutrition table have ingredient words and brackets too, but no comma."""
    return "," in text and is_list(text, min_separator_count=1)


def _cuts_word(gap: Gap) -> bool:
    words = (gap.left.text.split()[-1].lstrip("(["), gap.right.text.split()[0].rstrip(",.:;)]"))
    return any(word.isalpha() and not is_known_word(word) for word in words)
