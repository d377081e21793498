"""Builds recognised lines from plain text, for tests of list extraction that need no OCR."""

import re
from textwrap import dedent

import numpy as np

from labelight.labels.extraction.selection import extract_ingredients
from labelight.labels.geometry import TextCurve, TextLine

CHARACTER_WIDTH = 10
LINE_HEIGHT = 24


def build_lines(page, curvature=0.0):
    """Return a line for each run of words in `page`. Two or more spaces end a run."""
    lines = []
    for row_index, row in enumerate(dedent(page).splitlines()):
        for match in re.finditer(r"\S+( \S+)*", row):
            xs = np.linspace(match.start(), match.end(), 20) * CHARACTER_WIDTH
            ys = row_index * LINE_HEIGHT + curvature * (xs - 200) ** 2
            lines.append(TextLine(match[0], TextCurve(xs, ys, LINE_HEIGHT)))
    return lines


def extract_from_page(page, aspect_ratio=1.0, curvature=0.0, language="en"):
    return extract_ingredients(build_lines(page, curvature), aspect_ratio, language)
