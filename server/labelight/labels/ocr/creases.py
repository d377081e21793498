"""Removes the local waves that remain in the lines of a flattened photo.

The detector predicts straight lines, so its curves miss the waves of a creased bag. Their slope is
measured on the pixels instead: a paragraph that is blurred along its lines is a pattern of stripes.
"""

import cv2
import numpy as np
from cv2.typing import MatLike

# Distances are in pixels of a copy in which the lines have this height.
LINE_HEIGHT = 8
STRIPE_BLUR_X = 3.0
STRIPE_BLUR_Y = 0.8
SLOPE_BLUR_X = 8
SLOPE_BLUR_Y = 12
# Shifts fade over this distance, so that the edges of a picture do not distort text beside it.
SHIFT_RANGE = 80
# Pulls the slope of areas without stripes towards 0.
REGULARIZATION = 0.03
NOISE_VARIANCE = 4
MAX_SLOPE = 0.3
ITERATION_COUNT = 4


def remove_creases(image: MatLike, line_height: float) -> MatLike:
    """Shift the pixels of `image` vertically so that its nearly horizontal lines are straight."""
    height, width = image.shape[:2]
    scale = min(LINE_HEIGHT / line_height, 1)
    size = (max(round(width * scale), 2), max(round(height * scale), 2))
    gray = cv2.resize(cv2.cvtColor(image, cv2.COLOR_BGR2GRAY), size, interpolation=cv2.INTER_AREA)
    detail = _normalize_detail(gray.astype(np.float32))
    shifts = np.zeros(detail.shape, dtype=np.float32)
    for _ in range(ITERATION_COUNT):
        step = np.cumsum(_measure_slopes(_shift_pixels(detail, shifts)), axis=1)
        shifts += step - cv2.blur(step, (2 * SHIFT_RANGE + 1, 1))
    return _shift_pixels(image, cv2.resize(shifts / scale, (width, height)))


def _normalize_detail(gray: MatLike) -> MatLike:
    """Give faint and strong edges the same weight."""
    detail = gray - _blur_image(gray, LINE_HEIGHT / 2, LINE_HEIGHT / 2)
    variance = _blur_image(detail**2, LINE_HEIGHT, LINE_HEIGHT)
    return np.asarray(detail / np.sqrt(variance + NOISE_VARIANCE))


def _measure_slopes(detail: MatLike) -> MatLike:
    """Return the least-squares slope of the stripes around each pixel."""
    gradient_y, gradient_x = np.gradient(_blur_image(detail, STRIPE_BLUR_X, STRIPE_BLUR_Y))
    covariance = _blur_image(gradient_x * gradient_y, SLOPE_BLUR_X, SLOPE_BLUR_Y)
    variance = _blur_image(gradient_y**2, SLOPE_BLUR_X, SLOPE_BLUR_Y)
    return np.clip(-covariance / (variance + REGULARIZATION), -MAX_SLOPE, MAX_SLOPE)


def _blur_image(image: MatLike, sigma_x: float, sigma_y: float) -> MatLike:
    return cv2.GaussianBlur(image, (0, 0), sigmaX=sigma_x, sigmaY=sigma_y)


def _shift_pixels(image: MatLike, shifts: MatLike) -> MatLike:
    height, width = shifts.shape
    map_y, map_x = np.indices((height, width), dtype=np.float32)
    map_y += shifts
    return cv2.remap(image, map_x, map_y, cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
