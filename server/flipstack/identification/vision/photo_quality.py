"""Explains why a pair of photos could not be read."""

import cv2
import numpy as np

from flipstack.identification.interfaces import Identification
from flipstack.identification.vision.geometry import Image

MAX_DARK_BRIGHTNESS = 45
MIN_EDGE_CONTRAST = 12
MIN_SHARPNESS = 0.24
EDGE_PERCENTILE = 99.5


def find_photo_problem(identification: Identification, front: Image, back: Image) -> str | None:
    """Return the seller's next step when the photos are at fault. Sides are straightened cards."""
    for name, card in (("front", front), ("back", back)):
        gray = cv2.cvtColor(card, cv2.COLOR_BGR2GRAY)
        if np.percentile(gray, EDGE_PERCENTILE) < MAX_DARK_BRIGHTNESS:
            return f"The photo of the {name} is too dark to read. Retake it in better light."
        if is_blurred(gray):
            return f"The photo of the {name} is blurry. Retake it, holding the phone still."
    readings = (identification.year, identification.set_name, identification.sport)
    if not any(reading.value for reading in readings):
        return "This doesn't look like a sports card. Retake the photos, or enter its details."
    return None


def is_blurred(gray: Image) -> bool:
    """Compare the strongest edges over one pixel and over eight: blur spreads them out."""
    for pixels in (gray, cv2.transpose(gray)):
        fine, coarse = (
            np.percentile(cv2.absdiff(pixels[span:], pixels[:-span]), EDGE_PERCENTILE)
            for span in (1, 8)
        )
        if coarse >= MIN_EDGE_CONTRAST and fine < MIN_SHARPNESS * coarse:
            return True
    return False
