"""Finds the blank strip between two columns of items, and the lines that it divides."""

from dataclasses import dataclass
from statistics import median

from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.styles import ItemStyle
from palier.analysis.pdf_import.interpretation.table.columns import find_role
from palier.analysis.pdf_import.interpretation.vocabulary import (
    count_letters,
    find_section_kind,
    is_room_note,
    is_room_only,
    parse_room_name,
)
from palier.analysis.pdf_import.page import TextBox

MIN_COLUMN_WIDTH = 110
_ALIGNMENT_TOLERANCE = 8
_MAX_HEADER_LINE_COUNT = 7


@dataclass
class DividedLine:
    left: list[TextBox]
    right: list[TextBox]
    is_crossed: bool
    """True when a phrase runs across the gutter."""

    @property
    def first(self) -> TextBox:
        return (self.left + self.right)[0]


def divide_lines(lines: list[Line], gutter: float) -> list[DividedLine]:
    divided = []
    for line in lines:
        left = [phrase for phrase in line.phrases if phrase.left < gutter]
        is_crossed = any(phrase.right > gutter + 12 for phrase in left)
        divided.append(DividedLine(left, line.phrases[len(left) :], is_crossed))
    return divided


def are_aligned(first: TextBox, second: TextBox) -> bool:
    is_centred = abs(first.centre_x - second.centre_x) < 2
    return is_centred or abs(first.left - second.left) < _ALIGNMENT_TOLERANCE


def find_gutter(lines: list[Line], name: TextBox, names: list[TextBox]) -> float:
    """The x at which the column of `name` starts: it is indented as the left column is."""
    margin = min(line.box.left for line in lines)
    left_names = [other.left for other in names if other.left < margin + MIN_COLUMN_WIDTH]
    indent = median(left_names) - margin if left_names else 0
    names_left = min(other.left for other in names if are_aligned(other, name))
    gutter = max(names_left - indent - 6, margin + MIN_COLUMN_WIDTH - 10)
    if indent >= 60:
        return gutter
    # The last cells of the left column may start inside a narrow indent.
    cell_lefts = [
        phrase.left + 1
        for line in lines
        if abs(line.box.top - name.top) < 150
        for phrase in line.phrases
        if phrase.left < names_left - 25
        and count_letters(phrase.text)
        and not parse_room_name(phrase.text)
    ]
    return max([gutter, *cell_lefts])


def find_divided_range(lines: list[DividedLine], name: TextBox, style: ItemStyle) -> range:
    """The indices of the lines that are in two columns, around `name` in the right one."""
    index = next(index for index, line in enumerate(lines) if name in line.left + line.right)
    boundaries = _find_boundaries(lines, style)
    if lines[index].is_crossed or name not in lines[index].right:
        return range(0)
    start = max((other + 1 for other in boundaries if other < index), default=0)
    end = min((other for other in boundaries if other > index), default=len(lines))
    entry_indices = [
        other
        for other in range(start, end)
        for phrase in lines[other].right[:2]
        if style.is_room_title(phrase) or (style.is_name(phrase) and are_aligned(phrase, name))
    ] or [index]
    first, last = entry_indices[0], entry_indices[-1]

    if style.is_room_title(lines[first].right[0]):
        # The rooms are side by side. A later one with nothing beside it has the whole width.
        full_width_indices = (
            other
            for other in range(last + 1, end)
            if style.is_room_title(lines[other].first)
            and not any(line.right for line in lines[other : other + 2])
        )
        return range(first, next(full_width_indices, end))
    # The right column continues the left one. Other tables may be above them.
    follows_other_content = (
        find_section_kind(lines[start - 1].first.text) if start else first > _MAX_HEADER_LINE_COUNT
    )
    return range(_find_header_start(lines, first, start) if follows_other_content else start, end)


def _find_boundaries(lines: list[DividedLine], style: ItemStyle) -> list[int]:
    """The indices of the lines that concern both columns."""
    right_phrases = [phrase for line in lines for phrase in line.right]
    has_right_titles = any(
        style.is_room_title(phrase) and (is_room_only(phrase.text) or not style.is_name(phrase))
        for line in lines
        for phrase in line.right[:1]
    )

    def heads_both_columns(title: TextBox) -> bool:
        """A heading with nothing beside it also heads a right column that has none."""
        return (
            not has_right_titles
            and style.is_emphasised(title)
            and any(box.top > title.bottom and style.is_name(box) for box in right_phrases)
            and not any(
                abs(box.centre_y - title.centre_y) < 1.2 * title.height
                and not is_room_note(box.text)
                for box in right_phrases
            )
        )

    def starts_section(line: DividedLine) -> bool:
        return bool(find_section_kind(line.first.text)) and not any(map(style.is_name, line.right))

    return [
        index
        for index, line in enumerate(lines)
        if line.is_crossed
        or (line.left and (starts_section(line) or heads_both_columns(line.first)))
    ]


def _find_header_start(lines: list[DividedLine], index: int, min_index: int) -> int:
    """The first line above `index` that has a table header on its right, or else `index`."""
    for other in range(max(min_index, index - _MAX_HEADER_LINE_COUNT), index):
        if any(find_role(phrase.text) in ("name", "condition") for phrase in lines[other].right):
            return other
    return index
