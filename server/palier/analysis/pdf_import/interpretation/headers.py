"""Detects table headers, which may wrap, be rotated, or group columns under a phase."""

import re
from dataclasses import dataclass, replace
from itertools import combinations

from palier.analysis.pdf_import.interpretation.columns import (
    Column,
    ColumnRole,
    attach_rules,
    parse_column,
    resolve_lone_tick,
    resolve_reversed_phases,
)
from palier.analysis.pdf_import.interpretation.conditions import Legend, Rating, parse_rating
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.vocabulary import (
    find_leading_item,
    is_category,
    is_report_title,
    parse_room_name,
)
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, Page, TextBox, merge_boxes
from palier.catalog.lookup import find_item, normalize_text

_MAX_HEADER_LINE_COUNT = 6
_DATE = re.compile(r"(?:du |le )?\(?\d\d[/.-]\d\d[/.-]\d{2,4}\)?")
_UNFINISHED_LABEL = re.compile(r"(?: (?:de|du|des|à|la|et|/|at|of))+$", re.IGNORECASE)
_LABEL_FRAGMENTS = {"tres", "hors", "service", "d", "de", "a", "l", "la", "very", "move", "check"}


@dataclass
class Header:
    columns: list[Column]
    line_count: int
    title: TextBox | None = None
    """A room name or another heading, printed in place of the name column's label."""


def detect_header(lines: list[Line], index: int, page: Page, legend: Legend) -> Header | None:
    if matrix := _detect_matrix_header(lines[index], legend):
        attach_rules(matrix.columns, page)
        return matrix
    band: list[Line] = []
    for line in lines[index : index + _MAX_HEADER_LINE_COUNT]:
        labels = Line(_split_labels(line, legend))
        is_wrapped = band and all(phrase.text[0].islower() for phrase in line.phrases)
        if not (is_wrapped or _has_only_labels(labels, legend)) or (
            band and not _continues_band(band, labels, page, legend)
        ):
            break
        band.append(labels)
    if not band or _repeats_options(lines, index, legend):
        return None

    columns: list[Column] = []
    title = None
    for position, label in enumerate(_stack_labels(band, legend)):
        column = parse_column(label, legend)
        is_entrance = position == 0 and normalize_text(label.text) == "entree"
        if position == 0 and (column is None or (is_entrance and label.left < 0.25 * page.width)):
            title, column = label, Column("name", label)
        columns.append(column or Column("description", label))
    columns = _resolve_roles(columns)
    resolve_reversed_phases(columns, [phrase for line in band for phrase in line.phrases])
    is_other_text = title and (title.text[0].islower() or is_report_title(title.text))
    name_label = columns[0].label.text
    is_item = " " in name_label and find_item(name_label) and not (title or is_category(name_label))
    if is_other_text or is_item or not _is_table(columns, has_title=title is not None):
        return None
    has_name_label = title is None and columns[0].label.text and columns[0].role != "condition"
    has_ticks = any(column.role == "tick" for column in columns)
    if not (has_name_label or has_ticks) and _is_wrapped_rating(lines, index, legend):
        return None
    attach_rules(columns, page)
    return Header(columns, len(band), title)


def _is_wrapped_rating(lines: list[Line], index: int, legend: Legend) -> bool:
    """Whether the line's "État" is part of a cell that wraps, as in "État / d'usage"."""
    phrases = [phrase for line in lines[max(0, index - 2) : index + 3] for phrase in line.phrases]
    return any(
        -2 < below.top - above.bottom < 0.3 * above.height
        and below.measure_overlap(above.left, above.right) > 0
        and parse_rating(f"{above.text} {below.text}", legend)
        for above, below in combinations(phrases, 2)
        if above in lines[index].phrases or below in lines[index].phrases
    )


def _split_labels(line: Line, legend: Legend) -> list[TextBox]:
    """Separate condition labels that are printed close together, as in "TB B M"."""
    labels = []
    for phrase in line.phrases:
        words = list(phrase.words)
        parts: list[TextBox] = []
        while words and not phrase.is_rotated:
            for count in range(min(3, len(words)), 0, -1):
                column = parse_column(merge_boxes(words[:count]), legend)
                is_last = count == len(words) and parts
                if column and (column.role == "tick" or is_last):
                    parts.append(column.label)
                    words = words[count:]
                    break
            else:
                break
        labels += parts if len(parts) >= 2 and not words else [phrase]
    return labels


def _has_only_labels(line: Line, legend: Legend) -> bool:
    if CHECKED_BOX in line.text or EMPTY_BOX in line.text:
        return False
    if any(p.text.isdigit() and p.text not in legend for p in line.phrases):
        return False
    unknown = [
        phrase
        for phrase in line.phrases
        if not parse_column(replace(phrase, text=_UNFINISHED_LABEL.sub("", phrase.text)), legend)
        and not _DATE.fullmatch(phrase.text)
        and not set(normalize_text(phrase.text).split()) <= _LABEL_FRAGMENTS
    ]
    first = line.phrases[0]
    rating_count = sum(parse_rating(phrase.text, legend) is not None for phrase in line.phrases)
    if (rating_count == 1 or (rating_count == 2 and " " in first.text)) and find_leading_item(
        first.text
    ):
        return False
    roles = [column and column.role for column in (parse_column(p, legend) for p in line.phrases)]
    if roles[0] == "name" and "condition" in roles and not rating_count:
        return True  # Whatever the other columns are called.
    if first in unknown and len(line.phrases) > 1:
        is_title = parse_room_name(first.text) or (
            is_category(first.text) and (first.is_bold or not rating_count)
        )
        if find_leading_item(first.text) and not is_title and not first.is_rotated:
            return False
        unknown.remove(first)
    return len(unknown) <= (len(line.phrases) - 1) // 3


def _continues_band(band: list[Line], line: Line, page: Page, legend: Legend) -> bool:
    above = merge_boxes([other.box for other in band])
    gap = line.box.top - above.bottom
    height = min(line.box.height, 12)
    columns = [column for phrase in line.phrases if (column := parse_column(phrase, legend))]
    ratings = {column.rating for column in columns if column.role == "tick"}
    is_second_level = len(ratings) >= 3 or sum(column.role != "tick" for column in columns) >= 2
    if is_second_level:
        return gap < 1.5 * height
    if gap < 0:
        return True
    left, right = line.box.left - 3, line.box.right + 3
    return gap < 0.45 * height and not page.find_horizontal_rules(
        left, above.bottom - 1.5, right, line.box.top + 1.5
    )


def _repeats_options(lines: list[Line], index: int, legend: Legend) -> bool:
    """Whether this is one of several rows that each print the conditions to choose from."""

    def get_ratings(line: Line) -> list[Rating]:
        labels = _split_labels(line, legend)
        return [rating for label in labels if (rating := parse_rating(label.text, legend))]

    ratings = get_ratings(lines[index])
    neighbours = lines[max(0, index - 1) : index] + lines[index + 1 : index + 2]
    return len(ratings) >= 3 and any(get_ratings(line) == ratings for line in neighbours)


def _stack_labels(band: list[Line], legend: Legend) -> list[TextBox]:
    """Join the lines of each label, and drop the labels that span several columns."""
    labels: list[TextBox] = []
    for line in sorted(band, key=lambda line: -line.box.bottom):
        lower_labels = list(labels)
        for phrase in line.phrases:
            below = [
                label
                for label in lower_labels
                if phrase.measure_overlap(label.left, label.right) > 0
            ]
            if not below:
                labels.append(phrase)
            elif len(below) == 1 and below[0] in labels:
                merged = merge_boxes([phrase, below[0]])
                lower = parse_column(below[0], legend)
                column = parse_column(merged, legend)
                if not lower or (column and (lower.role != "tick" or column.role == "tick")):
                    labels[labels.index(below[0])] = merged
    return sorted(labels, key=lambda label: label.centre_x)


def _resolve_roles(columns: list[Column]) -> list[Column]:
    ticks = [column for column in columns if column.role == "tick"]
    if len(ticks) >= 2:
        tick_top = min(column.label.top for column in ticks)
        columns = [
            column
            for column in columns
            if column.role != "condition"
            or not (column.label.is_rotated or column.label.bottom <= tick_top + 2)
        ]
        _resolve_ticks(ticks)
    elif ticks and columns[0].role == "name" and parse_column(columns[0].label, {}):
        resolve_lone_tick(ticks[0])
    names = [column for column in columns if column.role == "name"]
    for column in names[1:]:
        column.role = "description"
    if columns and not names:
        first = next((column for column in columns if column.role != "ignored"), columns[0])
        following = columns[columns.index(first) + 1 :]
        if first.role == "description":
            first.role = "name"
        elif first.role == "room":
            if len(following) > 1 and following[0].role == "description":
                following[0].role = "name"
        else:
            left = columns[0].label
            columns.insert(0, Column("name", TextBox("", 0, left.top, left.left - 25, left.bottom)))
    return columns


def _resolve_ticks(ticks: list[Column]) -> None:
    """A repeated label starts the move-out group. "M" means what the other labels leave."""
    seen_labels: list[Rating | None] = []
    for column in ticks:
        column.phase = seen_labels.count(column.rating)
        seen_labels.append(column.rating)
    has_poor = any(column.rating and column.rating.condition == "poor" for column in ticks)
    for column in ticks:
        column.rating = column.rating or Rating("fair" if has_poor else "poor")


def _is_table(columns: list[Column], has_title: bool) -> bool:
    roles = [column.role for column in columns if column.label.text]
    ratings = {column.rating for column in columns if column.role == "tick"}
    if ratings:
        labels = [column.label for column in columns if column.role == "tick"]
        is_one_row = max(label.top for label in labels) < min(label.bottom for label in labels)
        is_labelled = not has_title and "name" in roles
        return is_one_row and len(ratings) >= (2 if is_labelled else 3)
    is_labelled = not has_title and ("name" in roles or "room" in roles)
    value_count = sum(role in ("condition", "description", "quantity") for role in roles)
    return len(roles) >= 2 and value_count >= 1 and (is_labelled or "condition" in roles)


def _detect_matrix_header(line: Line, legend: Legend) -> Header | None:
    """A header that has one column per room, or one column per item."""
    if len(line.phrases) < 3:
        return None
    first = parse_column(line.phrases[0], legend)
    has_corner = first is not None and first.role in ("name", "room")
    labels = line.phrases[1:] if has_corner else line.phrases
    corner = TextBox("", 0, line.box.top, labels[0].left - 25, line.box.bottom)
    items = [find_leading_item(label.text) for label in labels]
    room_count = sum(bool(parse_room_name(label.text)) for label in labels)
    if room_count >= max(3 - has_corner, len(labels) - 1) and "sortie" not in line.text.lower():
        columns = [Column("name", line.phrases[0] if has_corner else corner)]
        return Header(
            columns + [_parse_matrix_column(box, "room_cell", legend) for box in labels], 1
        )
    if {"floor", "walls", "ceiling"} <= {item.key for item in items if item}:
        columns = [Column("room", line.phrases[0] if has_corner else corner)]
        return Header(
            columns + [_parse_matrix_column(box, "item_cell", legend) for box in labels], 1
        )
    return None


def _parse_matrix_column(label: TextBox, role: ColumnRole, legend: Legend) -> Column:
    column = parse_column(label, legend)
    is_remark = column is not None and column.role == "description"
    return Column("ignored" if is_remark and not find_leading_item(label.text) else role, label)
