import pytest
from PIL import ExifTags, Image

from labelight.errors import ApiError
from labelight.labels.photo import MAX_DECODED_SIDE, decode_photo
from tests.labels.rendering import encode_image

NOISE = Image.effect_noise((200, 100), 50)


def get_error_code(content):
    with pytest.raises(ApiError) as error:
        decode_photo(content)
    return error.value.code


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "L"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "1"), ("WEBP", "RGB")],
)
def test_converts_each_format_to_rgb(image_format, mode):
    photo = decode_photo(encode_image(NOISE.convert(mode), image_format))

    assert (photo.mode, photo.size) == ("RGB", NOISE.size)


def test_applies_the_exif_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert decode_photo(encode_image(NOISE, exif=exif)).size == (100, 200)


def test_shows_transparent_pixels_as_white():
    photo = decode_photo(encode_image(Image.new("RGBA", (8, 8)), "PNG"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


def test_reduces_a_large_photo():
    content = encode_image(Image.new("L", (2 * MAX_DECODED_SIDE, 200)))

    assert decode_photo(content).size == (MAX_DECODED_SIDE, 100)


@pytest.mark.parametrize("side", [6000, 15000])
def test_refuses_too_many_pixels_from_the_header_alone(side):
    header = encode_image(Image.new("1", (side, side)), "PNG", compress_level=1)[:100]

    assert get_error_code(header) == "too_many_pixels"


@pytest.mark.parametrize(
    "content",
    [
        b"",
        encode_image(NOISE)[:2000],
        encode_image(NOISE, "PNG")[:2000],
        encode_image(NOISE, "TIFF"),
    ],
    ids=["empty", "truncated JPEG", "truncated PNG", "unsupported format"],
)
def test_refuses_undecodable_content(content):
    assert get_error_code(content) == "not_an_image"


def test_refuses_corrupt_exif_data():
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"})
    # Renumber the Make tag to XResolution, whose value must be a number.
    content = encode_image(NOISE, exif=exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a"))

    assert get_error_code(content) == "not_an_image"
