"""The interface between the API and the code that reads a photo."""

from typing import Protocol

from PIL.Image import Image


class OcrEngine(Protocol):
    def read_ingredients(self, photo: Image, /) -> str:
        """Return the ingredient list and allergen statements of an RGB `photo`, or "" if none.

        Blocks the calling thread. Several threads can call it at once.
        """
        ...
