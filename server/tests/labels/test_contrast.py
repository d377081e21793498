import numpy as np

from labelight.labels.ocr.contrast import normalize_contrast


def build_stripes(dark, light):
    image = np.full((100, 200, 3), light, dtype=np.uint8)
    image[:, ::2] = dark
    return image


def test_amplifies_a_faint_area_beside_a_clear_one():
    image = np.hstack([build_stripes(0, 255), build_stripes(235, 255)])

    assert np.ptp(normalize_contrast(image)[:, 300:]) > 80


def test_does_not_change_clear_print():
    image = build_stripes(20, 230)

    np.testing.assert_allclose(normalize_contrast(image), image, atol=1)
