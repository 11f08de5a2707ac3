"""Finds the chosen option, whether it is a character, a field, a drawing or a pen stroke."""

import re
from itertools import pairwise
from statistics import median

import numpy as np

from palier.analysis.pdf_import.interpretation.conditions import (
    CONDITION_LABEL,
    Legend,
    Rating,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.vocabulary import fold_text
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, Page, TextBox, merge_boxes

_TICK = re.compile(rf"[\[(]?\s*[{CHECKED_BOX}xX×√●•■◼⬛vV]\s*[\])]?")
_UNTICKED = re.compile(rf"{EMPTY_BOX}|\[\s*\]|\(\s*\)")
_MIN_TICK_AREA = 3.5
"""In square units of full black. A cross of 6 points has about 8."""


def is_tick(text: str) -> bool:
    return bool(_TICK.fullmatch(text))


def _measure_ink(page: Page, region: TextBox, ignores_lines: bool = True) -> tuple[float, float]:
    """The area of ink in `region`, in square units of full black, and its background level."""
    crop = page.crop(region.left, region.top, region.right, region.bottom)
    if min(crop.shape) < 2:
        return 0, 255
    background = float(np.percentile(crop, 75))
    darkness = (background - crop).clip(0)
    darkness[darkness < (45 if page.is_scanned else 15)] = 0
    if ignores_lines:
        is_dark = darkness > 0
        darkness[is_dark.mean(axis=1) > 0.9] = 0
        darkness[:, is_dark.mean(axis=0) > 0.95] = 0
    return float(darkness.sum()) / 255 / page.pixels_per_unit**2, background


def find_inked_region(page: Page, regions: list[TextBox]) -> int | None:
    """The index of the only region with clearly more ink than the others, such as empty boxes."""
    if len(regions) < 2:
        return None
    areas, backgrounds = zip(*(_measure_ink(page, region) for region in regions), strict=True)
    best = int(np.argmax(areas))
    others = areas[:best] + areas[best + 1 :]
    if areas[best] - max(others) > max(_MIN_TICK_AREA, 0.2 * median(others)):
        return best
    shaded = [index for index, level in enumerate(backgrounds) if level < max(backgrounds) - 25]
    return shaded[0] if len(shaded) == 1 and len(regions) >= 3 else None


def _find_marked_label(page: Page, labels: list[TextBox]) -> int | None:
    """The index of the label that has a ticked box before it, or that is circled."""
    gap = min([13, *(b.left - a.right for a, b in pairwise(labels) if b.left > a.right)])

    def get_margin(label: TextBox, left: float, right: float) -> TextBox:
        return TextBox("", left, label.top - 1.5, right, label.bottom + 1.5)

    boxes = [get_margin(label, label.left - gap, label.left - 0.5) for label in labels]
    if all(_measure_ink(page, box)[0] > _MIN_TICK_AREA for box in boxes):
        return find_inked_region(page, boxes)
    width = min(gap - 1, 8)
    circled = [
        index
        for index, label in enumerate(labels)
        if all(
            _measure_ink(page, get_margin(label, left, left + width), ignores_lines=False)[0] > 2
            for left in (label.left - 0.7 - width, label.right + 0.7)
        )
    ]
    return circled[0] if len(circled) == 1 else None


def _find_highlighted_label(labels: list[TextBox]) -> int | None:
    """The index of the only label whose weight or colour differs from that of the others."""
    counts = [sum(a.style.differs_from(b.style) for b in labels) for a in labels]
    is_unique = len(labels) >= 3 and sorted(counts) == [1] * (len(labels) - 1) + [len(labels) - 1]
    return counts.index(max(counts)) if is_unique else None


def read_options(
    phrases: list[TextBox], page: Page, legend: Legend
) -> tuple[Rating | None, list[TextBox]] | None:
    """Read printed choices such as "☐ Bon ☒ Moyen ☐ Mauvais".

    Returns the chosen rating and the words that are not options, or None without such choices.
    """
    words = [word for phrase in phrases for word in phrase.words or [phrase]]
    options: list[tuple[Rating | None, int, int]] = []
    index = 0
    while index < len(words):
        for count in range(min(3, len(words) - index), 0, -1):
            parts = words[index : index + count]
            text = " ".join(word.text for word in parts)
            is_label = count == 1 or CONDITION_LABEL.fullmatch(fold_text(text))
            is_spaced = any(b.left - a.right > 0.6 * a.height for a, b in pairwise(parts))
            rating = parse_rating(text, legend) if is_label and not is_spaced else None
            if rating or text == "M":
                options.append((rating, index, index + count))
                index += count - 1
                break
        index += 1

    marks = {
        index: is_tick(word.text)
        for index, word in enumerate(words)
        if is_tick(word.text) or _UNTICKED.fullmatch(word.text)
    }
    is_contiguous = all(b[1] - a[2] <= 2 for a, b in pairwise(options))
    label_count = len({rating for rating, _, _ in options})
    has_boxes = sum(start - 1 in marks or end in marks for _, start, end in options) >= 2
    if label_count < 2 or not (has_boxes or (label_count >= 3 and is_contiguous)):
        return None

    first_start, last_end = options[0][1], options[-1][2]
    is_mark_after = last_end in marks and first_start - 1 not in marks
    chosen = [
        rating for rating, start, end in options if marks.get(end if is_mark_after else start - 1)
    ]
    unboxed = [
        rating
        for rating, start, end in options
        if (end if is_mark_after else start - 1) not in marks
    ]
    if not chosen and len(unboxed) == 1 and len(options) >= 3 and page.is_scanned:
        chosen = unboxed  # A pen stroke that overflows its box hides the box.
    if not chosen and not has_boxes:
        labels = [merge_boxes(words[start:end]) for _, start, end in options]
        marked_index = _find_highlighted_label(labels)
        if marked_index is None:
            marked_index = _find_marked_label(page, labels)
        chosen = [] if marked_index is None else [options[marked_index][0]]
    rest = [
        word
        for index, word in enumerate(words)
        if not first_start <= index < last_end and index not in marks and word.text not in "[]"
    ]
    return (chosen[-1] if chosen else None), rest
