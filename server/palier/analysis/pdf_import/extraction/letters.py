"""Groups the letters of a text layer into words. PDFium's own spaces are not reliable for it."""

from dataclasses import dataclass, replace
from itertools import pairwise

from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, TextBox, merge_boxes

_MAX_LETTER_SPACING = 0.3
"""In font sizes, like the other gaps of this module."""


@dataclass
class Letter:
    box: TextBox
    """Holds a whole word when written spaces delimit it."""
    follows_written_space: bool = False
    follows_inserted_space: bool = False
    """PDFium inserts spaces between cells, but also between letters that are spaced."""


def group_letters(letters: list[Letter]) -> list[TextBox]:
    # Some producers write no spaces, and only leave gaps between words.
    written_count = sum(letter.follows_written_space for letter in letters)
    has_spaces = written_count > 0.02 * sum(len(letter.box.text) for letter in letters)
    runs = [letters[:1]] if letters else []
    for previous, letter in pairwise(letters):
        if letter.follows_written_space or (
            letter.follows_inserted_space and not _are_contiguous(previous.box, letter.box)
        ):
            runs.append([])
        runs[-1].append(letter)
    words = [word for run in runs for word in _split_run(run)]
    return words if has_spaces else [replace(word, follows_space=True) for word in words]


def _are_contiguous(last: TextBox, box: TextBox) -> bool:
    size = box.style.size
    is_same_line = (
        abs(box.centre_x - last.centre_x) < 1
        if box.is_rotated
        else abs(box.bottom - last.bottom) < 0.3 * size and box.left > last.left
    )
    is_symbol = not {last.text, box.text}.isdisjoint((CHECKED_BOX, EMPTY_BOX, "•"))
    is_close = _measure_gap(last, box) < 0.9 * size
    return box.style == last.style and is_same_line and is_close and not is_symbol


def _split_run(run: list[Letter]) -> list[TextBox]:
    """Split where a gap exceeds the letter spacing, or where the text jumps to another cell."""
    if len(run) == 1:
        run[0].box.follows_space = run[0].follows_written_space
        return [run[0].box]
    size = max(run[0].box.style.size, 1)
    gaps = [_measure_gap(first.box, second.box) / size for first, second in pairwise(run)]
    spacing = max(0, sorted(gaps)[len(gaps) // 3])
    spacing = spacing if spacing < _MAX_LETTER_SPACING else 0
    # In a fixed-width font, a space is as wide as any letter.
    max_space = max(0.36, 1.1 * min(letter.box.right - letter.box.left for letter in run) / size)
    groups = [([run[0].box], run[0].follows_written_space)]
    for letter, gap in zip(run[1:], gaps, strict=True):
        if gap > spacing + (0.14 if letter.follows_inserted_space else 0.45):
            groups.append(([], spacing > 0.05 or gap < max_space))
        groups[-1][0].append(letter.box)
    return [_build_word(boxes, follows_space, spacing * size) for boxes, follows_space in groups]


def _build_word(boxes: list[TextBox], follows_space: bool, spacing: float) -> TextBox:
    word = merge_boxes(boxes)
    word.text, word.words, word.follows_space = (
        "".join(box.text for box in boxes),
        (),
        follows_space,
    )
    if not word.is_rotated:
        word.right += 2 * spacing  # So that the next word is no farther than after a plain space.
    return word


def _measure_gap(first: TextBox, second: TextBox) -> float:
    vertical_gap = max(first.top, second.top) - min(first.bottom, second.bottom)
    return max(vertical_gap, -first.measure_overlap(second.left, second.right))
