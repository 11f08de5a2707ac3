"""Puts rooms that are printed side by side into reading order."""

from dataclasses import dataclass
from statistics import median

from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.vocabulary import (
    find_leading_item,
    find_section_kind,
    parse_room_name,
)
from palier.analysis.pdf_import.page import Page, TextBox
from palier.catalog.lookup import normalize_text

_MIN_COLUMN_WIDTH = 130
_LOOKAHEAD_LINE_COUNT = 16


@dataclass
class Block:
    """Consecutive lines in one column of a page."""

    page: Page
    lines: list[Line]
    is_beside_another: bool = False

    @property
    def left(self) -> float:
        return min(line.box.left for line in self.lines)


def split_into_blocks(block: Block) -> list[Block]:
    if not block.lines:
        return []
    min_gutter = block.left + _MIN_COLUMN_WIDTH
    for index, line in enumerate(block.lines):
        for phrase in line.phrases:
            if phrase.left < min_gutter or not parse_room_name(phrase.text):
                continue
            if _is_move_in_column(phrase, line):
                continue
            gutter = _find_gutter(block.lines[index:], phrase, min_gutter)
            if gutter and (parts := _split_at_gutter(block, index, gutter)):
                return [result for part in parts for result in split_into_blocks(part)]
    return [block]


def _is_move_in_column(phrase: TextBox, line: Line) -> bool:
    return normalize_text(phrase.text) == "entree" and "sortie" in normalize_text(line.text)


def _find_gutter(lines: list[Line], heading: TextBox, min_gutter: float) -> float | None:
    """The x before the item names that are listed under `heading`."""
    names = [
        phrase
        for line in lines[1 : _LOOKAHEAD_LINE_COUNT + 1]
        for phrase in line.phrases
        if max(min_gutter, heading.left - 170) < phrase.left < heading.right + 20
        and find_leading_item(phrase.text.lstrip("•-– "))
    ]
    if len(names) < 2:
        return None
    typical_left = median(name.left for name in names)
    aligned = [name.left for name in names if abs(name.left - typical_left) < 40]
    return min(heading.left, *aligned) - 3 if len(aligned) >= 2 else None


def _split_at_gutter(block: Block, heading_index: int, gutter: float) -> list[Block] | None:
    lines = block.lines

    def is_crossed(line: Line) -> bool:
        return any(
            phrase.left < gutter - 12 and phrase.right > gutter + 4 for phrase in line.phrases
        )

    def get_side(line: Line, is_right: bool) -> list[TextBox]:
        return [phrase for phrase in line.phrases if (phrase.left >= gutter - 12) == is_right]

    def starts_entry(phrases: list[TextBox]) -> bool:
        return bool(phrases) and bool(
            find_leading_item(phrases[0].text) or parse_room_name(phrases[0].text)
        )

    if is_crossed(lines[heading_index]):
        return None
    start = heading_index
    for index in range(heading_index - 1, -1, -1):
        if is_crossed(lines[index]):
            break
        right_side = get_side(lines[index], is_right=True)
        if starts_entry(right_side) and right_side[0].left < gutter + 40:
            start = index
    end = heading_index + 1
    while end < len(lines) and not is_crossed(lines[end]):
        end += 1
    # The columns end at the first heading on the left that has no entry beside or below it.
    last_right_index = max(
        index
        for index in range(heading_index, end)
        if starts_entry(get_side(lines[index], True)) or index == heading_index
    )
    for index in range(last_right_index + 1, end):
        if find_section_kind(lines[index].text) or parse_room_name(lines[index].text):
            end = index
            break

    left, right = (
        [Line(phrases) for line in lines[start:end] if (phrases := get_side(line, is_right))]
        for is_right in (False, True)
    )
    if sum(starts_entry(line.phrases) for line in left) < 2:
        return None
    return [
        Block(block.page, lines[:start], block.is_beside_another),
        Block(block.page, left, is_beside_another=True),
        Block(block.page, right, is_beside_another=True),
        Block(block.page, lines[end:], block.is_beside_another),
    ]
