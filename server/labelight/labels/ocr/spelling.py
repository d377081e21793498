"""Repairs misreadings that the vocabulary cannot express."""

import re

NOTATION_REPAIRS = [
    # "and/or", whose slash is read as a letter.
    (re.compile(r"\b(y|and|et)[li1](o|or|ou)\b", re.IGNORECASE), r"\1/\2"),
    # Colour Index numbers.
    (re.compile(r"\bC[l1](?= ?\d{5}\b)"), "CI"),
]
ADDITIVE_CODE_PATTERN = re.compile(r"\b(E-?|INS ?)\d[\dOo]{2}")


def repair_notation(text: str) -> str:
    for pattern, replacement in NOTATION_REPAIRS:
        text = pattern.sub(replacement, text)
    return ADDITIVE_CODE_PATTERN.sub(lambda code: code[0].upper().replace("O", "0"), text)


def copy_case(original: str, correction: str) -> str:
    """Return `correction` in the letter case of `original`."""
    if sum(map(str.isupper, original)) > len(original) / 2:
        return correction.upper()
    return correction.capitalize() if correction[0].isupper() else correction.lower()
