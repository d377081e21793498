"""Returns a fixed ingredient list for every photo, for tests that do not need real OCR."""

from PIL.Image import Image

from labelight.schemas import Language

FAKE_INGREDIENTS_TEXT = (
    "Wheat flour, sugar, palm oil, skimmed milk powder, emulsifier (soy lecithin), salt. "
    "May contain peanuts."
)


class FakeOcrEngine:
    def read_ingredients(self, _photo: Image, _language: Language, /) -> str:
        return FAKE_INGREDIENTS_TEXT
