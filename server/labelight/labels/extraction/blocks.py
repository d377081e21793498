"""Chains rows into blocks: columns of text in reading order."""

import math

from labelight.labels.geometry import TextCurve, TextLine, measure_offset, measure_overlap

# In line heights.
MIN_ROW_SPACING = 0.4
MAX_ROW_SPACING = 3.0
MAX_MISALIGNMENT = 4.0


def build_blocks(rows: list[TextLine]) -> list[list[TextLine]]:
    """Link each row to at most one row below it, starting with the best-fitting pairs."""
    links = [(row, below) for row in rows for below in _find_rows_below(row, rows)]
    links.sort(key=lambda link: _compute_link_cost(link[0].curve, link[1].curve))
    block_by_row = {row: [row] for row in rows}
    for above, below in links:
        upper_block, lower_block = block_by_row[above], block_by_row[below]
        if upper_block[-1] is above and lower_block[0] is below and upper_block is not lower_block:
            upper_block.extend(lower_block)
            block_by_row.update(dict.fromkeys(lower_block, upper_block))
    return [block for row, block in block_by_row.items() if block[0] is row]


def _find_rows_below(row: TextLine, rows: list[TextLine]) -> list[TextLine]:
    """Return the rows under `row` that have no other row in between."""
    candidates = [other for other in rows if _is_above(row.curve, other.curve)]
    return [
        candidate
        for candidate in candidates
        if not any(_is_above(other.curve, candidate.curve) for other in candidates)
    ]


def _is_above(upper: TextCurve, lower: TextCurve) -> bool:
    height = (upper.height + lower.height) / 2
    return (
        measure_overlap(upper, lower) > height
        and MIN_ROW_SPACING < measure_offset(upper, lower) / height < MAX_ROW_SPACING
    )


def _compute_link_cost(upper: TextCurve, lower: TextCurve) -> float:
    height = (upper.height + lower.height) / 2
    left_shift, right_shift = lower.left - upper.left, lower.right - upper.right
    # Text is aligned either on the left or on the centre.
    misalignment = min(abs(left_shift), abs(left_shift + right_shift) / 2) / height
    return (
        measure_offset(upper, lower) / height
        + min(misalignment / MAX_MISALIGNMENT, 1)
        + abs(math.log(upper.height / lower.height))
        - measure_overlap(upper, lower) / max(upper.width, lower.width)
    )
