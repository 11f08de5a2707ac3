"""Puts rooms that are printed side by side into reading order."""

import re
from dataclasses import dataclass
from statistics import median

from palier.analysis.pdf_import.interpretation.columns import parse_column
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.vocabulary import (
    find_leading_item,
    find_section_kind,
    parse_room_name,
)
from palier.analysis.pdf_import.page import Page, TextBox
from palier.catalog.lookup import normalize_text

_MIN_COLUMN_WIDTH = 130
_NEARBY_LINE_COUNT = 16
_SURFACE_LABEL = re.compile(r"\W*(?:sols?|murs?|plafonds?)\s*(?::|$)", re.IGNORECASE)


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
            if phrase.left < min_gutter or not _may_start_column(phrase, line, block.page):
                continue
            nearby_lines = block.lines[
                max(0, index - _NEARBY_LINE_COUNT) : index + _NEARBY_LINE_COUNT
            ]
            gutter = _find_gutter(nearby_lines, phrase, min_gutter)
            if gutter and (parts := _split_at_gutter(block, index, gutter)):
                return [result for part in parts for result in split_into_blocks(part)]
    return [block]


def _may_start_column(phrase: TextBox, line: Line, page: Page) -> bool:
    if _SURFACE_LABEL.match(phrase.text) or _repeats_name_label(phrase, line):
        return True
    is_centred_title = len(line.phrases) == 1 and abs(phrase.centre_x - page.width / 2) < 15
    is_move_in_label = normalize_text(phrase.text) == "entree" and "sortie" in line.text.lower()
    return bool(parse_room_name(phrase.text)) and not is_centred_title and not is_move_in_label


def _repeats_name_label(phrase: TextBox, line: Line) -> bool:
    """True for the second "Élément" of a header that lists two items per row."""
    column = parse_column(phrase, {}) if phrase.text == line.phrases[0].text else None
    return column is not None and column.role == "name"


def _find_gutter(lines: list[Line], start: TextBox, min_gutter: float) -> float | None:
    """The x before the item names that are listed in the column of `start`."""
    names = [
        (phrase, item)
        for line in lines
        for phrase in line.phrases
        if max(min_gutter, start.left - 170) < phrase.left < min(start.right + 20, start.left + 90)
        and (item := find_leading_item(phrase.text))
    ]
    if not names:
        return None
    typical_left = median(name.left for name, _ in names)
    aligned = [(name, item) for name, item in names if abs(name.left - typical_left) < 40]
    # A column of remarks also starts with item names, but hardly with several different ones.
    if len({item.key for _, item in aligned}) < (3 if _SURFACE_LABEL.match(start.text) else 2):
        return None
    return min(start.left, *(name.left for name, _ in aligned)) - 3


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

    right_phrases = [phrase for line in lines for phrase in get_side(line, is_right=True)]
    has_rooms_on_right = any(
        parse_room_name(phrase.text) and not find_leading_item(phrase.text)
        for phrase in right_phrases
    )

    def is_boundary(line: Line) -> bool:
        """A room heading with nothing beside it also heads a right column that has none."""
        return is_crossed(line) or (
            not has_rooms_on_right
            and parse_room_name(line.text) is not None
            and any(phrase.top > line.box.bottom for phrase in right_phrases)
            and not any(
                abs(phrase.centre_y - line.box.centre_y) < 1.2 * line.box.height
                for phrase in right_phrases
            )
        )

    if is_crossed(lines[heading_index]):
        return None
    start = heading_index
    for index in range(heading_index - 1, -1, -1):
        if is_boundary(lines[index]):
            break
        right_side = get_side(lines[index], is_right=True)
        if starts_entry(right_side) and right_side[0].left < gutter + 40:
            start = index
    end = heading_index + 1
    while end < len(lines) and not is_boundary(lines[end]):
        end += 1
    # The columns end at the first heading on the left that has no entry beside or below it.
    last_right_index = max(
        index
        for index in range(heading_index, end)
        if starts_entry(get_side(lines[index], True)) or index == heading_index
    )
    is_flowing = not parse_room_name(get_side(lines[start], is_right=True)[0].text)
    for index in range(last_right_index + 1, end):
        text = lines[index].text
        if find_section_kind(text) or (parse_room_name(text) and not is_flowing):
            end = index
            break

    left, right = (
        [Line(phrases) for line in lines[start:end] if (phrases := get_side(line, is_right))]
        for is_right in (False, True)
    )
    if sum(bool(find_leading_item(line.phrases[0].text)) for line in left) < 2:
        return None
    return [
        Block(block.page, lines[:start], block.is_beside_another),
        Block(block.page, left, is_beside_another=True),
        Block(block.page, right, is_beside_another=True),
        Block(block.page, lines[end:], block.is_beside_another),
    ]
