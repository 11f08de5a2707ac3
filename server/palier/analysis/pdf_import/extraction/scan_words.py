"""Gives recognized words the boxes and the styles that a text layer would give them."""

import re
from dataclasses import replace
from itertools import dropwhile, groupby
from statistics import median

import numpy as np

from palier.analysis.pdf_import.extraction.segmentation import Region
from palier.analysis.pdf_import.extraction.spelling import correct_spelling
from palier.analysis.pdf_import.extraction.tesseract import RecognizedWord
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, Pixels, TextBox, TextStyle

_MIN_CONFIDENCE = 15
_MIN_BOLD_RATIO = 1.2
"""Of a line's stroke weight to that of the page's regular text."""
_DARK_BAND_LEVEL = 150
_RULE_REMNANTS = (":", ";", "!", "‘", "'", "{", "}")
"""What a faint ruling line before a cell's text is recognized as."""


def build_words(
    fragments: dict[Region, list[RecognizedWord]],
    page_pixels: Pixels,
    text_pixels: Pixels,
    pixels_per_unit: float,
) -> list[TextBox]:
    """`text_pixels` is the page as it was recognized: dark text on white."""
    lines = [
        (line, region)
        for region, words in fragments.items()
        for line in _build_lines(words, region, pixels_per_unit)
    ]
    # Strokes widen more slowly than letters grow, since the scan's blur adds to them.
    weights = [
        _measure_stroke_width(text_pixels[region.slices]) / line[0].style.size ** 0.6
        for line, region in lines
    ]
    word_weights = sorted(w for (line, _), w in zip(lines, weights, strict=True) for _ in line)
    for (line, region), weight in zip(lines, weights, strict=True):
        is_heavy = weight > _MIN_BOLD_RATIO * word_weights[len(word_weights) // 3]
        is_on_band = np.median(page_pixels[region.slices]) < _DARK_BAND_LEVEL
        for word in line:
            word.style = replace(word.style, is_bold=bool(is_heavy or is_on_band))
    return [word for line, _ in lines for word in line]


def build_checkbox(region: Region, is_ticked: bool, pixels_per_unit: float) -> TextBox:
    centre_y = (region.top + region.bottom) / 2 / pixels_per_unit
    left, right = region.left / pixels_per_unit, region.right / pixels_per_unit
    return TextBox(
        CHECKED_BOX if is_ticked else EMPTY_BOX, left, centre_y - 5, right, centre_y + 5.5
    )


def _build_lines(
    words: list[RecognizedWord], fragment: Region, pixels_per_unit: float
) -> list[list[TextBox]]:
    kept = [word for word in words if word.confidence >= _MIN_CONFIDENCE or len(word.text) >= 5]
    kept = list(dropwhile(lambda word: word.text in _RULE_REMNANTS, kept))
    lines = [
        [_build_word(word, fragment, pixels_per_unit) for word in line_words]
        for _, line_words in groupby(kept, lambda word: word.line_number)
    ]
    for line in lines:
        _align_word_heights(line)
    return lines


def _build_word(word: RecognizedWord, fragment: Region, pixels_per_unit: float) -> TextBox:
    """Tesseract's box may be larger than the word's ink, so it is clipped to `fragment`."""
    top = min(max(1, word.region.top), fragment.height - 2)
    bottom = max(top + 1, min(fragment.height - 1, word.region.bottom))
    return TextBox(
        correct_spelling(word.text, word.confidence),
        (fragment.left + max(0, word.region.left)) / pixels_per_unit,
        (fragment.top + top) / pixels_per_unit,
        (fragment.left + min(fragment.width, word.region.right)) / pixels_per_unit,
        (fragment.top + bottom) / pixels_per_unit,
    )


def _measure_stroke_width(pixels: Pixels) -> float:
    """In pixels: the area of the ink over half the length of its outline."""
    ink = pixels < (255 + int(pixels.min())) / 2
    outline = np.count_nonzero(ink[1:] != ink[:-1]) + np.count_nonzero(ink[:, 1:] != ink[:, :-1])
    return float(2 * ink.sum() / max(1, outline))


def _align_word_heights(words: list[TextBox]) -> None:
    """Replace the tight boxes of one line by boxes of the font's height, as a text layer has."""
    long_words = [word for word in words if sum(map(str.isalpha, word.text)) >= 3] or words
    font_size = median(_estimate_font(word)[0] for word in long_words)
    line_baseline = median(_estimate_font(word)[1] for word in long_words)
    for word in words:
        baseline = _estimate_font(word)[1]
        if abs(baseline - line_baseline) < 0.45 * font_size:
            baseline = line_baseline
        word.set_baseline(baseline, font_size)
        word.style = TextStyle(font_size)


def _estimate_font(word: TextBox) -> tuple[float, float]:
    """The font size and the baseline, from the ascenders and descenders that `word` has."""
    has_ascender = re.search(r"[^acegmnopqrsuvwxyz.,:;-]", word.text)
    ascent = 0.93 if re.search("[ÀÂÉÈÊÎÔ]", word.text) else 0.75 if has_ascender else 0.55
    descent = (
        0.2 if re.search("[gjpqyç]", word.text) else 0.12 if re.search("[,;()Q]", word.text) else 0
    )
    font_size = word.height / (ascent + descent)
    return font_size, word.bottom - descent * font_size
