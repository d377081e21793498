"""Validates and decodes the bytes of a photo."""

from io import BytesIO

from PIL import Image, ImageOps

from labelight.errors import ApiError, ErrorCode

SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 25_000_000
MAX_DECODED_SIDE = 3000


def decode_photo(content: bytes) -> Image.Image:
    """Return an RGB image with its EXIF orientation applied.

    Raises `too_many_pixels` before any pixel is decoded, or `not_an_image`.
    """
    try:
        image = Image.open(BytesIO(content), formats=SUPPORTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.thumbnail((MAX_DECODED_SIDE, MAX_DECODED_SIDE))
        return _convert_to_rgb(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError:
        raise ApiError(
            ErrorCode.TOO_MANY_PIXELS, f"The photo has more than {MAX_PIXEL_COUNT} pixels."
        ) from None
    # Pillow has no common exception type: corrupt EXIF data alone raises five different ones.
    except Exception:  # noqa: BLE001
        raise ApiError(
            ErrorCode.NOT_AN_IMAGE, "The photo is not a complete JPEG, PNG or WebP image."
        ) from None


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")
