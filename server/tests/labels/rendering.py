"""Renders and distorts label photos."""

from io import BytesIO

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

MARGIN = 40


def render_label(*columns, font_size=30, color="black", background="white"):
    """Draw each of `columns`, a text with line breaks, to the right of the previous one."""
    font = ImageFont.load_default(font_size)
    image = Image.new("RGB", (2400, 1600), background)
    draw = ImageDraw.Draw(image)
    left, height = MARGIN, 0
    for text in columns:
        draw.multiline_text((left, MARGIN), text, color, font, spacing=8)
        _, _, right, bottom = draw.multiline_textbbox((left, MARGIN), text, font, spacing=8)
        left, height = right + 2 * MARGIN, max(height, bottom + MARGIN)
    return image.crop((0, 0, left - MARGIN, height))


def wrap_around_cylinder(image, half_angle=1.1, tilt=0.35):
    """Show `image` on a can that is seen from above. `half_angle` is in radians."""
    radius = image.width / 2 / half_angle
    half_width = int(radius * np.sin(half_angle))
    ys, xs = np.mgrid[: image.height + int(tilt * radius), -half_width:half_width]
    angles = np.arcsin(xs / radius)
    map_x = image.width / 2 + radius * angles
    map_y = ys - tilt * radius * np.cos(angles)
    coordinates = np.dstack([map_x, map_y]).astype(np.float32)
    return Image.fromarray(cv2.remap(np.asarray(image), coordinates, None, cv2.INTER_CUBIC))


def crease_image(image, amplitude=15, wavelength=260):
    """Bend the lines of `image` into waves whose phase changes from top to bottom, as on a bag."""
    ys, xs = np.indices((image.height, image.width), dtype=np.float32)
    map_y = ys + amplitude * np.sin(2 * np.pi * (xs + ys / 2) / wavelength)
    pixels = cv2.remap(
        np.asarray(image), xs, map_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE
    )
    return Image.fromarray(pixels)


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
