"""The interface between the API and the code that reads a photo."""

from typing import Protocol

from PIL.Image import Image

from labelight.schemas import Language


class OcrEngine(Protocol):
    def read_ingredients(self, photo: Image, language: Language, /) -> str:
        """Return the ingredient list and allergen statements of an RGB `photo`, or "" if none.

        Of several translations, the one in `language` is preferred.
        Blocks the calling thread. Several threads can call it at once.
        """
        ...
