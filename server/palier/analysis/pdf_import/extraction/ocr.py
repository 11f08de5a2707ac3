"""Words of a scanned page."""

from dataclasses import dataclass

import numpy as np
from PIL import Image

from palier.analysis.pdf_import.extraction.rotated_labels import recognize_rotated_labels
from palier.analysis.pdf_import.extraction.scan_image import (
    deskew_image,
    erase_rules,
    flatten_background,
)
from palier.analysis.pdf_import.extraction.scan_words import build_checkbox, build_words
from palier.analysis.pdf_import.extraction.segmentation import (
    Mask,
    Region,
    find_checkboxes,
    find_fragments,
    find_outlines,
)
from palier.analysis.pdf_import.extraction.tesseract import RecognizedWord, recognize_fragments
from palier.analysis.pdf_import.page import Page, Pixels

_INK_LEVEL = 175
_STORED_IMAGE_REDUCTION = 2


@dataclass
class _Recognition:
    upright_image: Image.Image
    text_pixels: Pixels
    """Without ruling lines and checkboxes."""
    checkboxes: list[tuple[Region, bool]]
    fragments: dict[Region, list[RecognizedWord]]

    @property
    def words(self) -> list[RecognizedWord]:
        return [word for words in self.fragments.values() for word in words]

    @property
    def legible_count(self) -> int:
        return sum(word.is_legible for word in self.words)


def recognize_page(image: Image.Image, pixels_per_unit: float) -> Page:
    """Recognize a page, trying the other orientations when the upright one is illegible."""
    image = flatten_background(image)
    attempts = []
    for degrees in (0, 270, 90, 180):
        attempt = _recognize(deskew_image(image.rotate(degrees, expand=True)), pixels_per_unit)
        attempts.append(attempt)
        if attempt.legible_count >= 0.25 * len(attempt.words):
            break
    best = max(attempts, key=lambda attempt: attempt.legible_count)
    page_pixels = np.asarray(best.upright_image)
    page = Page(
        build_words(best.fragments, page_pixels, best.text_pixels, pixels_per_unit)
        + [build_checkbox(*checkbox, pixels_per_unit) for checkbox in best.checkboxes],
        np.asarray(best.upright_image.reduce(_STORED_IMAGE_REDUCTION)),
        pixels_per_unit / _STORED_IMAGE_REDUCTION,
        is_scanned=True,
    )
    recognize_rotated_labels(page, Image.fromarray(best.text_pixels), pixels_per_unit)
    return page


def _recognize(image: Image.Image, pixels_per_unit: float) -> _Recognition:
    pixels = erase_rules(np.asarray(image), pixels_per_unit)
    ink = pixels < _INK_LEVEL
    fragments = find_fragments(ink, pixels_per_unit)
    checkboxes = [
        box for region in fragments for box in find_checkboxes(ink, region, pixels_per_unit)
    ]
    for box, _ in checkboxes:
        pixels[_pad_region(box).slices] = 255
    for fragment in fragments:
        for region, outline in find_outlines(ink, fragment, pixels_per_unit):
            pixels[region.slices][outline] = 255
    regions = [
        _pad_region(region)
        for region in find_fragments(pixels < _INK_LEVEL, pixels_per_unit)
        if not _is_picture(ink[region.slices], pixels_per_unit)
    ]
    crops = [Image.fromarray(pixels[region.slices]) for region in regions]
    words = recognize_fragments(crops, round(72 * pixels_per_unit))
    return _Recognition(image, pixels, checkboxes, dict(zip(regions, words, strict=True)))


def _pad_region(region: Region) -> Region:
    """Include the light edges of the strokes."""
    return Region(
        max(0, region.left - 1), max(0, region.top - 1), region.right + 1, region.bottom + 1
    )


def _is_picture(ink: Mask, pixels_per_unit: float) -> bool:
    return bool(min(ink.shape) > 30 * pixels_per_unit and ink.mean() > 0.35)
