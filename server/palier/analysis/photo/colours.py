"""Names the dominant colour of a set of pixels."""

import colorsys
from collections import Counter

import numpy as np
from numpy.typing import NDArray

from palier.schemas import Language

MAX_SAMPLE_COUNT = 500
MIN_DOMINANT_RATIO = 0.5

FRENCH_NAMES = {
    "white": "blanc", "grey": "gris", "black": "noir", "beige": "beige", "brown": "marron",
    "red": "rouge", "yellow": "jaune", "green": "vert", "blue": "bleu", "purple": "violet",
}  # fmt: skip


def classify_colour(red: float, green: float, blue: float) -> str:
    hue, saturation, value = colorsys.rgb_to_hsv(red, green, blue)
    degrees = hue * 360
    if value < 0.16:
        return "black"
    if saturation < 0.15:
        return "white" if value > 0.68 else "grey"
    if degrees < 12 or degrees >= 335:
        return "red" if saturation > 0.6 and value > 0.45 else "brown"
    if degrees < 65:
        if value > 0.55 and saturation < 0.5:
            return "beige"
        return "yellow" if degrees > 43 and value > 0.65 else "brown"
    if degrees < 170:
        return "green"
    return "blue" if degrees < 260 else "purple"


def describe_colour(pixels: NDArray[np.uint8], language: Language) -> str:
    """Return an empty string when no colour covers most of the RGB rows in `pixels`."""
    samples = pixels[:: len(pixels) // MAX_SAMPLE_COUNT + 1] / 255
    name, count = Counter(classify_colour(*rgb) for rgb in samples.tolist()).most_common(1)[0]
    if count / len(samples) < MIN_DOMINANT_RATIO:
        return ""
    return f"Coloris {FRENCH_NAMES[name]}" if language == "fr" else f"{name.capitalize()} colour"
