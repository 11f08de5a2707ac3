"""Reads the labels that a scanned table prints sideways, in tall and narrow cells."""

from itertools import pairwise

import numpy as np
from PIL import Image, ImageOps

from palier.analysis.pdf_import.extraction.tesseract import recognize_fragments
from palier.analysis.pdf_import.page import Page, TextBox


def recognize_rotated_labels(page: Page, text_image: Image.Image, pixels_per_unit: float) -> None:
    """Replace the words in runs of tall, narrow cells by their text read sideways."""
    for cells in _find_tall_cell_runs(page) + _find_side_cells(page):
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
        min_count = min(2, len(cells))
        if sum(np.asarray(crop).min() < 128 for crop in crops) < min(3, len(cells)):
            continue
        texts = _read_sideways(crops, pixels_per_unit)
        if sum(len(text) >= 2 for text in texts) < min_count:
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
            TextBox(
                text, cell.left + 3, cell.top + 5, cell.right - 3, cell.bottom - 5, is_rotated=True
            )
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


def _find_side_cells(page: Page) -> list[list[TextBox]]:
    """The cells that span many rows at the left edge of a table. Each is a run of its own."""
    cells: dict[int, TextBox] = {}
    for x in range(15, round(0.15 * page.width), 5):
        for top, bottom in pairwise(page.find_horizontal_rules(x, 0, x + 8, page.height)):
            if bottom - top < 50:
                continue
            rules = page.find_vertical_rules(0, top + 3, x + 45, bottom - 3)
            if len(rules) >= 2 and rules[0] < x < rules[1] < rules[0] + 40:
                cells[round(top / 10)] = TextBox("", rules[0], top, rules[1], bottom)
    return [[cell] for cell in cells.values()]


def _read_sideways(crops: list[Image.Image], pixels_per_unit: float) -> list[str]:
    crops = [crop.crop(ImageOps.invert(crop).getbbox()) for crop in crops]
    for degrees in (270, 90):
        rotated = [crop.rotate(degrees, expand=True) for crop in crops]
        words_by_crop = recognize_fragments(rotated, round(72 * pixels_per_unit))
        if sum(word.is_legible for words in words_by_crop for word in words) >= min(2, len(crops)):
            return [" ".join(word.text for word in words) for words in words_by_crop]
    return [""] * len(crops)
