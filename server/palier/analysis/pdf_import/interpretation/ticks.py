"""Finds the chosen option, whether it is a character, a field, a drawing or a pen stroke."""

import re
from dataclasses import dataclass
from itertools import pairwise
from statistics import median

import numpy as np

from palier.analysis.pdf_import.interpretation.conditions import (
    CONDITION_LABEL,
    Legend,
    Rating,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.vocabulary import count_letters, fold_text
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, Page, TextBox, merge_boxes

_TICK = re.compile(rf"[\[(]?\s*[{CHECKED_BOX}xX×√●•■◼⬛vV]\s*[\])]?")
_UNTICKED = re.compile(rf"{EMPTY_BOX}|\[\s*\]|\(\s*\)")
_MIN_TICK_AREA = 3.5
"""In square units of full black. A cross of 6 points has about 8."""
_MAX_UNMARKED_WORD_COUNT = 45


@dataclass
class _Option:
    rating: Rating | None
    start: int
    end: int
    """The range of the label's words."""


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
    marks = {
        index: is_tick(word.text)
        for index, word in enumerate(words)
        if is_tick(word.text) or _UNTICKED.fullmatch(word.text)
    }
    if len(words) < 2 or (not marks and len(words) > _MAX_UNMARKED_WORD_COUNT):
        return None
    options = _find_options(words, legend)
    label_count = len({option.rating for option in options})
    has_boxes = sum(option.start - 1 in marks or option.end in marks for option in options) >= 2
    separators = [word for a, b in pairwise(options) for word in words[a.end : b.start]]
    is_contiguous = all(count_letters(word.text) <= 2 for word in separators)
    if label_count < 2 or not (has_boxes or (label_count >= 3 and is_contiguous)):
        return None

    chosen = _find_ticked_option(options, marks, page)
    if chosen is None and not has_boxes:
        chosen = _find_marked_option(options, words, page)
    rest = [
        word
        for index, word in enumerate(words)
        if not (options[0].start <= index < options[-1].end or index in marks or word.text in "[]")
    ]
    return (chosen.rating if chosen else None), rest


def _find_options(words: list[TextBox], legend: Legend) -> list[_Option]:
    options: list[_Option] = []
    for start in range(len(words)):
        if options and start < options[-1].end:
            continue
        for end in range(min(start + 3, len(words)), start, -1):
            parts = words[start:end]
            text = " ".join(word.text for word in parts)
            is_label = len(parts) == 1 or CONDITION_LABEL.fullmatch(fold_text(text))
            if not is_label or any(b.left - a.right > 0.6 * a.height for a, b in pairwise(parts)):
                continue
            if (rating := parse_rating(text, legend)) or text == "M":
                options.append(_Option(rating, start, end))
                break
    return options


def _find_ticked_option(
    options: list[_Option], marks: dict[int, bool], page: Page
) -> _Option | None:
    """`marks` tells, by word index, whether each box is ticked."""
    is_mark_after = options[-1].end in marks and options[0].start - 1 not in marks
    states = [marks.get(option.end if is_mark_after else option.start - 1) for option in options]
    ticked = [option for option, state in zip(options, states, strict=True) if state]
    if not ticked and page.is_scanned and len(options) >= 3 and states.count(None) == 1:
        return options[states.index(None)]  # A pen stroke that overflows its box hides the box.
    return ticked[-1] if ticked else None


def _find_marked_option(options: list[_Option], words: list[TextBox], page: Page) -> _Option | None:
    labels = [merge_boxes(words[option.start : option.end]) for option in options]
    index = _find_highlighted_label(labels)
    if index is None:
        index = _find_marked_label(page, labels)
    return None if index is None else options[index]
