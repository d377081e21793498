import pytest

from labelight.labels.ocr.spelling import copy_case, repair_notation


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("palma ylo soya", "palma y/o soya"),
        ("Cl 77491", "CI 77491"),
        ("E5OO, INS 33o", "E500, INS 330"),
        ("E150d, NaCl, xylose", "E150d, NaCl, xylose"),
    ],
)
def test_repairs_only_misread_notation(text, expected):
    assert repair_notation(text) == expected


@pytest.mark.parametrize(
    ("original", "correction", "expected"),
    [("MlLK", "MiLK", "MILK"), ("lodized", "Iodized", "Iodized"), ("mllk", "mIlk", "milk")],
)
def test_gives_a_correction_the_case_of_the_printed_word(original, correction, expected):
    assert copy_case(original, correction) == expected
