"""Restores the contrast of text in dim light, in shadow and under glare."""

import cv2
import numpy as np
from cv2.typing import MatLike

# The standard deviation of the grey levels of clearly printed text.
TARGET_DEVIATION = 45
# A higher gain would make the noise of blank areas look like text.
MAX_GAIN = 5
MIDDLE_GRAY = 128
# In pixels: one or two line heights in the input of either model.
WINDOW_SIZE = (49, 49)


def normalize_contrast(image: MatLike) -> MatLike:
    """Amplify the detail of each area whose contrast is below `TARGET_DEVIATION`."""
    pixels = image.astype(np.float32)
    mean = cv2.blur(pixels, WINDOW_SIZE)
    detail = pixels - mean
    variance = cv2.blur(cv2.cvtColor(detail * detail, cv2.COLOR_BGR2GRAY), WINDOW_SIZE)
    gain = np.clip(TARGET_DEVIATION / np.sqrt(variance + 1), 1, MAX_GAIN)[..., np.newaxis]
    # The mean moves towards middle grey, so that the amplified detail is not clipped.
    result = MIDDLE_GRAY + (mean - MIDDLE_GRAY) / np.sqrt(gain) + gain * detail
    return np.asarray(np.clip(result, 0, 255), dtype=np.uint8)
