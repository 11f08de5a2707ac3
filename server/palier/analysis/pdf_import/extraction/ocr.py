"""Words of a scanned page. Tesseract reads and writes pipes, so no page reaches the disk."""

import csv
import io
import os
import re
import subprocess
from dataclasses import dataclass
from itertools import groupby, pairwise
from statistics import median

import numpy as np
from PIL import Image

from palier.analysis.pdf_import.extraction.scan_image import (
    deskew_image,
    erase_rules,
    flatten_background,
)
from palier.analysis.pdf_import.page import Page, TextBox

_TIMEOUT_SECONDS = 60
_RELIABLE_CONFIDENCE = 70
_MIN_CONFIDENCE = 15
_STORED_IMAGE_REDUCTION = 2


@dataclass
class RecognizedWord:
    box: TextBox
    confidence: float


def recognize_page(image: Image.Image, pixels_per_unit: float) -> Page:
    """Recognize a page, trying the other orientations when the upright one is illegible."""
    image = flatten_background(image)
    attempts = []
    for degrees in (0, 270, 90, 180):
        upright = deskew_image(image.rotate(degrees, expand=True))
        text_image = Image.fromarray(erase_rules(np.asarray(upright), pixels_per_unit))
        words = _run_tesseract(text_image, pixels_per_unit)
        attempts.append((_count_reliable_words(words), words, upright, text_image))
        if not words or _count_reliable_words(words) >= 0.25 * len(words):
            break
    _, words, upright, text_image = max(attempts, key=lambda attempt: attempt[0])
    page = Page(
        [word.box for word in words if word.confidence >= _MIN_CONFIDENCE],
        np.asarray(upright.reduce(_STORED_IMAGE_REDUCTION)),
        pixels_per_unit / _STORED_IMAGE_REDUCTION,
        is_scanned=True,
    )
    _recognize_rotated_headers(page, text_image, pixels_per_unit)
    return page


def _count_reliable_words(words: list[RecognizedWord]) -> int:
    return sum(
        word.confidence >= _RELIABLE_CONFIDENCE
        and len(word.box.text) >= 3
        and word.box.right - word.box.left > word.box.height
        for word in words
    )


def _run_tesseract(image: Image.Image, pixels_per_unit: float) -> list[RecognizedWord]:
    encoded_image = io.BytesIO()
    image.save(encoded_image, "PPM")
    resolution = str(round(72 * pixels_per_unit))
    result = subprocess.run(
        ["tesseract", "stdin", "stdout", "-l", "fra", "--psm", "6", "--dpi", resolution, "tsv"],
        input=encoded_image.getvalue(),
        capture_output=True,
        check=True,
        timeout=_TIMEOUT_SECONDS,
        env=os.environ | {"OMP_THREAD_LIMIT": "1"},
    )
    rows = csv.DictReader(
        io.StringIO(result.stdout.decode()), delimiter="\t", quoting=csv.QUOTE_NONE
    )
    word_rows = [row for row in rows if row["text"].strip(" |_[]")]
    words = []
    for _, line_rows in groupby(word_rows, lambda row: (row["par_num"], row["line_num"])):
        line = [_parse_word(row, pixels_per_unit) for row in line_rows]
        _align_word_heights([word.box for word in line])
        words += line
    return words


def _parse_word(row: dict[str, str], pixels_per_unit: float) -> RecognizedWord:
    left, top, width, height = (
        int(row[name]) / pixels_per_unit for name in ("left", "top", "width", "height")
    )
    box = TextBox(row["text"].strip(" |_"), left, top, left + width, top + height)
    return RecognizedWord(box, float(row["conf"]))


def _align_word_heights(words: list[TextBox]) -> None:
    """Replace the tight boxes of one line by boxes of the font's height, as a text layer has."""
    long_words = [word for word in words if sum(map(str.isalpha, word.text)) >= 3] or words
    font_size = median(_estimate_font(word)[0] for word in long_words)
    line_baseline = median(_estimate_font(word)[1] for word in long_words)
    for word in words:
        baseline = _estimate_font(word)[1]
        if abs(baseline - line_baseline) < 0.45 * font_size:
            baseline = line_baseline
        word.top, word.bottom = baseline - 0.95 * font_size, baseline + 0.25 * font_size


def _estimate_font(word: TextBox) -> tuple[float, float]:
    """The font size and the baseline, from the ascenders and descenders that `word` has."""
    has_ascender = re.search(r"[^acegmnopqrsuvwxyz.,:;-]", word.text)
    ascent = 0.93 if re.search("[ÀÂÉÈÊÎÔ]", word.text) else 0.75 if has_ascender else 0.55
    descent = (
        0.2 if re.search("[gjpqyç]", word.text) else 0.12 if re.search("[,;()Q]", word.text) else 0
    )
    font_size = word.height / (ascent + descent)
    return font_size, word.bottom - descent * font_size


def _recognize_rotated_headers(page: Page, text_image: Image.Image, pixels_per_unit: float) -> None:
    """Replace the words in runs of tall, narrow cells by their text read sideways."""
    for cells in _find_tall_cell_runs(page):
        crops = [
            text_image.crop(
                (
                    round(cell.left * pixels_per_unit),
                    round(cell.top * pixels_per_unit),
                    round(cell.right * pixels_per_unit),
                    round(cell.bottom * pixels_per_unit),
                )
            )
            for cell in cells
        ]
        if sum(np.asarray(crop).min() < 128 for crop in crops) < 3:
            continue
        texts = _read_sideways(crops, pixels_per_unit)
        if sum(len(text) >= 3 for text in texts) < 2:
            continue
        region = cells[0].left, cells[-1].right
        page.words = [
            word
            for word in page.words
            if not (
                region[0] < word.centre_x < region[1]
                and cells[0].top < word.centre_y < cells[0].bottom
            )
        ]
        page.words += [
            TextBox(text, cell.left + 3, cell.top + 2, cell.right - 3, cell.bottom - 2, False, True)
            for cell, text in zip(cells, texts, strict=True)
            if text
        ]


def _find_tall_cell_runs(page: Page) -> list[list[TextBox]]:
    rule_positions = {
        round(y / 3) * 3: y
        for fraction in (0.2, 0.5, 0.7)
        for y in page.find_horizontal_rules(
            page.width * fraction, 0, page.width * (fraction + 0.15), page.height
        )
    }
    runs = []
    for top, bottom in pairwise(sorted(rule_positions.values())):
        if not 28 <= bottom - top <= 130:
            continue
        cells = [
            TextBox("", left, top, right, bottom)
            for left, right in pairwise(
                page.find_vertical_rules(0, top + 3, page.width, bottom - 3)
            )
            if 9 <= right - left <= min(50, (bottom - top) / 1.15)
        ]
        if len(cells) >= 3:
            runs.append(cells)
    return runs


def _read_sideways(crops: list[Image.Image], pixels_per_unit: float) -> list[str]:
    """Read all crops in one image, in which each has a row of its own."""
    row_height = max(crop.width for crop in crops) + 20
    words: list[RecognizedWord] = []
    for degrees in (270, 90):
        sheet = Image.new(
            "L", (max(crop.height for crop in crops) + 40, row_height * len(crops)), 255
        )
        for index, crop in enumerate(crops):
            sheet.paste(crop.rotate(degrees, expand=True), (20, index * row_height + 10))
        words = _run_tesseract(sheet, pixels_per_unit)
        if _count_reliable_words(words) >= 2:
            break
    else:
        return [""] * len(crops)
    return [
        " ".join(
            word.box.text
            for word in words
            if int(word.box.centre_y * pixels_per_unit // row_height) == index
        )
        for index in range(len(crops))
    ]
