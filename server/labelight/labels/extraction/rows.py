"""Joins the parts of a printed row, without joining across columns."""

from labelight.labels.extraction.cues import CueType, match_cue
from labelight.labels.extraction.sentences import is_nutrition_text
from labelight.labels.geometry import (
    TextCurve,
    TextLine,
    join_lines,
    measure_offset,
    measure_overlap,
)

# Distances are in line heights.
MAX_ROW_OFFSET = 0.45
MIN_GUTTER_WIDTH = 0.2
MAX_WORD_GAP = 1.0
MAX_JUSTIFIED_GAP = 8.0
MAX_FRAGMENT_OVERLAP = 2.0
MAX_NEIGHBOUR_OFFSET = 2.0
GUTTER_SEARCH_DISTANCE = 6.0
MAX_COLUMN_INDENT = 2.0
MAX_HEIGHT_RATIO = 1.8
MIN_COLUMN_ROW_COUNT = 4


def join_rows(lines: list[TextLine]) -> list[TextLine]:
    """Return `lines` with the widely spaced words of justified text joined into one line."""
    rows = sorted(lines, key=lambda line: float(line.curve.ys.mean()))
    for row in list(rows):
        neighbour = find_right_neighbour(row, rows) if row in rows else None
        if neighbour and _is_same_row(row, neighbour, rows):
            rows[rows.index(row)] = join_lines(row, neighbour)
            rows.remove(neighbour)
    # A joined row can span the gaps of the rows above and below it, which then join too.
    return rows if len(rows) == len(lines) else join_rows(rows)


def find_right_neighbour(row: TextLine, rows: list[TextLine]) -> TextLine | None:
    curve = row.curve
    candidates = [
        other
        for other in rows
        if other.curve.left > max(curve.left, curve.right - MAX_FRAGMENT_OVERLAP * curve.height)
        and other.curve.left < curve.right + MAX_JUSTIFIED_GAP * curve.height
        and abs(measure_offset(curve, other.curve)) < MAX_ROW_OFFSET * curve.height
    ]
    return min(candidates, key=lambda other: other.curve.left, default=None)


def _is_same_row(left: TextLine, right: TextLine, rows: list[TextLine]) -> bool:
    min_height, height = sorted((left.curve.height, right.curve.height))
    is_other_subject = match_cue(CueType.SECTION, right.text) or is_nutrition_text(right.text)
    if is_other_subject or height > MAX_HEIGHT_RATIO * min_height:
        return False
    gap = (right.curve.left - left.curve.right) / height
    if gap < MIN_GUTTER_WIDTH:
        return True
    others = [row.curve for row in rows if row is not left and row is not right]
    is_spanned = any(_spans_gap(other, left.curve, right.curve) for other in others)
    if is_spanned and len(right.text.split()) == 1:
        return True
    return (is_spanned or gap < MAX_WORD_GAP) and not _is_gutter(left.curve, right.curve, others)


def _spans_gap(other: TextCurve, left: TextCurve, right: TextCurve) -> bool:
    """Return whether `other` is an adjacent row that runs along both `left` and `right`."""
    return (
        measure_overlap(other, left) > left.height
        and measure_overlap(other, right) > min(right.height, right.width / 2)
        and abs(measure_offset(left, other)) < MAX_NEIGHBOUR_OFFSET * left.height
    )


def _is_gutter(left: TextCurve, right: TextCurve, others: list[TextCurve]) -> bool:
    """Return whether the gap continues vertically along the left edge of several lines."""
    height = left.height
    x = max((left.right + right.left) / 2, right.left - MAX_COLUMN_INDENT * height)
    y = right.get_y(x)
    top, bottom = y - GUTTER_SEARCH_DISTANCE * height, y + GUTTER_SEARCH_DISTANCE * height
    # A curve extends beyond its text, so it only blocks the gutter if it clearly crosses it.
    margin = height / 2
    blocking_ys = [
        other.get_y(x) for other in others if other.left + margin < x < other.right - margin
    ]
    top = max([top, *(other_y for other_y in blocking_ys if other_y < y)])
    bottom = min([bottom, *(other_y for other_y in blocking_ys if other_y > y)])
    row_count = 1 + sum(
        x - margin <= other.left < right.left + MAX_COLUMN_INDENT * height
        and top < other.get_y(x) < bottom
        for other in others
    )
    has_left_column = any(
        other.right - margin <= x
        and measure_overlap(left, other) > 0
        and top < y + measure_offset(left, other) < bottom
        for other in others
    )
    return has_left_column and row_count >= MIN_COLUMN_ROW_COUNT
