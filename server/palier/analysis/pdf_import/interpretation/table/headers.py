"""Finds table headers, from the labels that they have and from the cells under them."""

import re
from dataclasses import dataclass

from palier.analysis.pdf_import.interpretation.blocks import Block
from palier.analysis.pdf_import.interpretation.conditions import Legend, parse_rating
from palier.analysis.pdf_import.interpretation.dates import DATE
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.styles import ItemStyle
from palier.analysis.pdf_import.interpretation.table.columns import (
    MATRIX_ROLES,
    Column,
    ColumnRole,
    attach_rules,
    find_role,
    has_phase,
    parse_column,
)
from palier.analysis.pdf_import.interpretation.table.header_columns import build_columns
from palier.analysis.pdf_import.interpretation.table.header_rows import group_label_rows
from palier.analysis.pdf_import.interpretation.table.matrices import build_matrix_columns
from palier.analysis.pdf_import.interpretation.ticks import is_tick
from palier.analysis.pdf_import.interpretation.vocabulary import (
    count_letters,
    find_leading_item,
    fold_text,
    is_category,
    is_report_title,
    parse_room_name,
)
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, TextBox

_MAX_LEVEL_GAP = 18
_MIN_GROUP_INDENT = 30
_NEARBY_ROW_COUNT = 4
_MAX_LABEL_WORD_COUNT = 7
_MAIN_ROLES: tuple[ColumnRole, ...] = ("name", "room", "quantity", "condition", "description")
_LABEL_ROLES: tuple[ColumnRole, ...] = (*_MAIN_ROLES, "flag", "ignored")


@dataclass
class Header:
    columns: list[Column]
    lines: list[Line]
    title: TextBox | None = None
    """A room name or another text, printed in place of the name column's label or above it."""

    @property
    def has_condition_column(self) -> bool:
        return any(
            column.role in ("condition", "tick", *MATRIX_ROLES)
            or re.search(r"\betat\b(?! des lieux)", fold_text(column.label.text))
            for column in self.columns
        )


class HeaderFinder:
    def __init__(self, block: Block, item_style: ItemStyle, legend: Legend) -> None:
        self._rows = group_label_rows(block.lines, block.page, legend)
        self._labels = [row.labels for row in self._rows]
        self._page = block.page
        self._item_style = item_style
        self._legend = legend

    def find_headers(self) -> list[Header]:
        headers = []
        min_index = 0
        for index in range(len(self._rows)):
            if index < min_index or not self._is_header_row(index):
                continue
            start, end = index, index + 1
            while start > min_index and self._is_upper_level(start - 1):
                start -= 1
            while end < len(self._rows) and self._is_lower_level(end):
                end += 1
            if header := self._build_header(start, end):
                attach_rules(header.columns, self._page)
                headers.append(header)
                min_index = end
        return headers

    def _build_header(self, start: int, end: int) -> Header | None:
        labels = [label for row in self._rows[start:end] for label in row.labels]
        lines = [line for row in self._rows[start:end] for line in row.lines]
        if columns := build_matrix_columns(self._labels[start], labels):
            return Header(columns, lines)
        columns = build_columns(labels, self._legend)
        if len(columns) < 2 or self._describes_one_item(columns, start, end):
            return None
        return Header(columns, lines, _find_title(self._labels[start][0], columns))

    def _is_header_row(self, index: int) -> bool:
        labels = self._labels[index]
        if len(labels) < 2 or self._has_values(labels):
            return False
        is_matrix = build_matrix_columns(labels, labels) is not None
        return is_matrix or self._is_scale(index) or self._has_column_labels(index)

    def _has_values(self, labels: list[TextBox]) -> bool:
        for label in labels:
            if re.search(rf"[{CHECKED_BOX}{EMPTY_BOX}]|:\s*[^\W\d]", label.text):
                return True
            # On a scan, a digit or a cross may be a misread code.
            is_mark = not self._page.is_scanned and (label.text.isdigit() or is_tick(label.text))
            if is_mark and not parse_rating(label.text, self._legend):
                return True
        return False

    def _is_scale(self, index: int) -> bool:
        """Whether the row's conditions label tick columns, and are not values or options."""
        labels = self._labels[index]
        columns = [parse_column(label, self._legend) for label in labels]
        ticks = [column for column in columns if column and column.role == "tick"]
        has_name_label = _count_roles(labels, "name", "description") and not self._is_item(
            labels[0]
        )
        if len({tick.rating for tick in ticks}) < (2 if has_name_label else 3):
            return False
        scale = [tick.label for tick in ticks]
        if scale[0].is_rotated:
            return True

        above = self._labels[max(0, index - _NEARBY_ROW_COUNT) : index]
        below = self._labels[index + 1 : index + 1 + _NEARBY_ROW_COUNT]
        is_under_phases = above and [has_phase(box.text) for box in above[-1]].count(True) == 2
        is_labelled = has_name_label or is_under_phases or self._item_style.is_room_title(labels[0])
        rated_cells = [
            cell
            for cell in _select_cells(above + below, scale)
            if parse_rating(cell.text, self._legend)
            and not (is_tick(cell.text) or (self._page.is_scanned and len(cell.text) <= 2))
        ]
        if is_labelled:
            # The header of a short table above or below has the same scale.
            texts = [label.text for label in scale]
            rated_cells = [c for c in rated_cells if c.top > scale[0].top and c.text not in texts]
        words = [cell for cell in _select_cells(below[:2], scale) if count_letters(cell.text) > 5]
        has_names = len(_select_cells(below, scale)) < sum(map(len, below))
        return len(rated_cells) < 2 and len(words) < 2 and bool(has_names if below else is_labelled)

    def _has_column_labels(self, index: int) -> bool:
        labels = self._labels[index]
        if self._is_item(labels[0]) or self._has_rating(labels):
            return False
        if any(
            len(b.text.split()) > _MAX_LABEL_WORD_COUNT and not find_role(b.text) for b in labels
        ):
            return False
        if len(labels) == 2 and labels[0].text[0].isupper() and labels[1].text[0].islower():
            return False  # The second is the last line of a cell, as in "Bon / état".
        is_styled = self._has_header_style(labels)
        is_emphasised = all(map(self._item_style.is_emphasised, labels))
        if not is_emphasised and not _count_roles(labels, "name", "room", "condition"):
            return len(labels) >= 3 and is_styled and self._heads_ratings(index)
        main_count = _count_roles(labels, *_MAIN_ROLES)
        known_count = _count_roles(labels, *_LABEL_ROLES)
        if main_count >= 1 and known_count >= 2:
            return main_count >= 2 or is_styled or 2 * known_count >= len(labels) - 1
        is_pair = len(labels) == 2 and find_role(labels[1].text) == "condition"
        return (
            (is_styled or is_pair)
            and not is_report_title(labels[0].text)
            and self._heads_ratings(index)
        )

    def _has_rating(self, labels: list[TextBox]) -> bool:
        """Beside "Élément" and "État", a word such as "Vétusté" is another label."""
        first = labels[0].text
        if (
            find_role(first) == "name"
            and " " not in first
            and not is_category(first)
            and _count_roles(labels, "condition")
        ):
            return False
        return any(
            parse_rating(label.text, self._legend) and find_role(label.text) not in _MAIN_ROLES
            for label in labels
        )

    def _has_header_style(self, labels: list[TextBox]) -> bool:
        first = labels[0]
        is_uniform = all(label.style.matches(first.style) for label in labels)
        is_distinct = first.style.differs_from(self._item_style.style) or all(
            map(self._item_style.is_emphasised, labels)
        )
        return is_uniform and is_distinct and not first.text[0].islower()

    def _is_item(self, label: TextBox) -> bool:
        is_label = is_category(label.text) or (find_role(label.text) and " " not in label.text)
        is_title = parse_room_name(label.text) or self._item_style.is_emphasised(label)
        return bool(find_leading_item(label.text)) and not (is_label or is_title)

    def _heads_ratings(self, index: int) -> bool:
        """Whether several cells under one label of the row are ratings."""
        rows = self._labels[index + 1 : index + 1 + 2 * _NEARBY_ROW_COUNT]
        cells = [cell for row in rows for cell in row[1:] if parse_rating(cell.text, self._legend)]
        for label in self._labels[index][1:]:
            under = [cell for cell in cells if cell.measure_overlap(label.left, label.right) > -20]
            if not (label.is_bold or find_role(label.text) == "condition"):
                # A text in the style of the ratings is one more value of their column.
                under = [cell for cell in under if not cell.style.matches(label.style)]
            if len(under) >= 2:
                return True
        return False

    def _describes_one_item(self, columns: list[Column], start: int, end: int) -> bool:
        """On a card, the item's name is above the labels of its attributes."""
        style = self._item_style.style
        if not style.is_bold or any(c.role in ("name", "room") and c.label.text for c in columns):
            return False
        is_under_name = start == 0 or self._labels[start - 1][0].style.matches(style)
        is_over_names = any(cell.is_bold for row in self._labels[end : end + 1] for cell in row)
        return is_under_name and not is_over_names

    def _is_upper_level(self, index: int) -> bool:
        """Whether the row names groups of the columns that the next row labels."""
        labels, lower_left = self._labels[index], self._labels[index + 1][0].left
        if not self._is_near_next(index) or self._has_values(labels) or self._is_item(labels[0]):
            return False
        phase_count = sum(has_phase(label.text) for label in labels[-1:] + labels[1:-1])
        if phase_count == 1 and parse_room_name(labels[-1].text) and len(labels) <= 2:
            return False  # "Entrée" is the heading of the entrance.
        is_indented = labels[0].left > lower_left + _MIN_GROUP_INDENT
        if len(labels) == 1:
            role = find_role(labels[0].text)
            return role is not None and (
                is_indented or (role == "name" and labels[0].right < lower_left)
            )
        has_corner = labels[0].right < lower_left
        groups = labels[has_corner:]
        has_phases = any(has_phase(label.text) for label in groups)
        known_count = sum(bool(has_phase(label.text) or find_role(label.text)) for label in groups)
        return (
            (has_phases or ((has_corner or is_indented) and _count_roles(labels, *_MAIN_ROLES) > 0))
            and known_count >= len(groups) / 2
            and not self._has_rating(labels)
        )

    def _is_lower_level(self, index: int) -> bool:
        labels = self._labels[index]
        if not self._is_near_next(index - 1):
            return False
        if len(labels) == 1:
            # The label of the names may be centred between two levels.
            is_name_label = find_role(labels[0].text) == "name" and index + 1 < len(self._rows)
            return is_name_label and self._is_lower_level(index + 1)
        if self._has_values(labels) or self._is_item(labels[0]):
            return False
        is_known = _count_roles(labels, *_LABEL_ROLES) >= max(2, len(labels) - 1)
        return (
            (is_known and _count_roles(labels, *_MAIN_ROLES) > 0)
            or all(DATE.search(label.text) for label in labels)
            or self._is_scale(index)
        )

    def _is_near_next(self, index: int) -> bool:
        return self._rows[index + 1].box.top - self._rows[index].box.bottom < _MAX_LEVEL_GAP


def _count_roles(labels: list[TextBox], *roles: ColumnRole) -> int:
    return sum(find_role(label.text) in roles for label in labels)


def _select_cells(rows: list[list[TextBox]], labels: list[TextBox]) -> list[TextBox]:
    """The cells of `rows` that are in the column of one of `labels`."""
    return [
        cell
        for row in rows
        for cell in row
        if any(cell.left > label.left - 15 and cell.centre_x < label.right + 10 for label in labels)
    ]


def _find_title(corner: TextBox, columns: list[Column]) -> TextBox | None:
    first = columns[0]
    is_above_names = (
        corner.bottom < first.label.top + 2 and corner.left < columns[1].label.left - 20
    )
    if (
        is_above_names
        and first.role != "tick"
        and first.label.text
        and parse_room_name(corner.text)
    ):
        return corner
    return first.label if first.role == "unknown" or is_category(first.label.text) else None
