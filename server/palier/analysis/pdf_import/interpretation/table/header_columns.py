"""Turns the lines of a header into columns: labels may wrap, or span several columns."""

from itertools import pairwise

from palier.analysis.pdf_import.interpretation.conditions import Legend, Rating, parse_rating
from palier.analysis.pdf_import.interpretation.table.columns import (
    Column,
    find_role,
    has_phase,
    is_move_out,
    parse_column,
    resolve_lone_tick,
    resolve_reversed_phases,
)
from palier.analysis.pdf_import.page import TextBox, merge_boxes
from palier.catalog.lookup import normalize_text
from palier.reports.models import Condition

_SCALE: list[Condition] = ["new", "good", "fair", "poor", "broken"]
_MAX_NAME_LABEL_LEFT = 130


def build_columns(phrases: list[TextBox], legend: Legend) -> list[Column]:
    labels = _select_column_labels(phrases, legend)
    columns = [parse_column(label, legend) or Column("unknown", label) for label in labels]
    has_move_out = any(is_move_out(phrase.text) for phrase in phrases)
    is_name_label = labels[0].left < _MAX_NAME_LABEL_LEFT or not has_move_out
    if is_name_label and normalize_text(labels[0].text) == "entree":
        columns[0].role = "unknown"  # It is the room, and not the move-in column.
    _fill_scale_gaps(columns)
    ticks = [column for column in columns if column.role == "tick"]
    if len(ticks) >= 2:
        tick_top = min(column.label.top for column in ticks)
        columns = [
            column
            for column in columns
            if column.role != "condition"
            or not (column.label.is_rotated or column.label.bottom <= tick_top + 2)
        ]
        _resolve_ticks(ticks, [phrase for phrase in phrases if phrase.bottom <= tick_top + 2])
    elif ticks:
        resolve_lone_tick(ticks[0])
    _apply_group_labels(columns, [phrase for phrase in phrases if phrase not in labels], legend)
    resolve_reversed_phases(columns, phrases)
    if columns[0].role in ("tick", "condition") and not any(c.role == "name" for c in columns):
        first = columns[0].label
        columns.insert(0, Column("name", TextBox("", 0, first.top, first.left - 25, first.bottom)))
    return columns


def _fill_scale_gaps(columns: list[Column]) -> None:
    """An unknown or misread label between "Neuf" and "Usagé" can only mean good."""
    for before, column, after in zip(columns, columns[1:], columns[2:], strict=False):
        if column.role == "unknown" and before.rating and after.rating:
            low, high = sorted(
                _SCALE.index(other.condition) for other in (before.rating, after.rating)
            )
            is_very_good = bool(before.rating.note or after.rating.note)
            if high - low == 2 or (high - low == 1 and is_very_good and high == 2):
                column.role, column.rating = "tick", Rating(_SCALE[high - 1])


def _apply_group_labels(columns: list[Column], group_labels: list[TextBox], legend: Legend) -> None:
    """Under "Nombre" or "Propreté", the "Entrée" and "Sortie" columns hold no condition.

    Under a condition, they hold its ticks.
    """
    for column in columns:
        if column.role == "condition" and has_phase(column.label.text) and group_labels:
            group = min(group_labels, key=lambda label: abs(label.centre_x - column.label.centre_x))
            role = find_role(group.text)
            if role in ("quantity", "flag", "description"):
                column.role = role
            elif role is None and (rating := parse_rating(group.text, legend)):
                column.role, column.rating = "tick", rating


def _select_column_labels(labels: list[TextBox], legend: Legend) -> list[TextBox]:
    """The lowest label of each column. One that is alone under another is read with it."""
    selected: list[TextBox] = []
    for label in sorted(labels, key=lambda label: -label.bottom):
        if _names_group(label, selected, legend):
            continue
        below = [other for other in selected if label.measure_overlap(other.left, other.right) > 0]
        if not below:
            selected.append(label)
        elif len(below) == 1:
            merged = merge_boxes([label, below[0]])
            lower = parse_column(below[0], legend)
            if not lower or (lower.role not in ("tick", "name") and find_role(merged.text)):
                selected[selected.index(below[0])] = merged
    return sorted(selected, key=lambda label: label.centre_x)


def _names_group(label: TextBox, lower_labels: list[TextBox], legend: Legend) -> bool:
    """Whether `label` is centred over columns, even though it overlaps none of their labels."""
    lower = [other for other in lower_labels if other.top > label.bottom - 2]
    lower.sort(key=lambda box: box.centre_x)
    neighbours = [(a, b) for a, b in pairwise(lower) if a.centre_x < label.centre_x < b.centre_x]
    if not neighbours:
        return False
    left, right = neighbours[0]
    if has_phase(label.text):
        columns = [parse_column(box, legend) for box in lower]
        return any(column and column.role in ("condition", "tick") for column in columns)
    return has_phase(left.text) and is_move_out(right.text) and not is_move_out(left.text)


def _resolve_ticks(ticks: list[Column], group_labels: list[TextBox]) -> None:
    """A repeated label starts another group. "M" means what the other labels leave."""
    groups: list[list[Column]] = [[]]
    for column in ticks:
        if any(column.label.text == other.label.text for other in groups[-1]):
            groups.append([])
        groups[-1].append(column)
    for phase, group in enumerate(groups):
        has_poor = any(column.rating and column.rating.condition == "poor" for column in group)
        is_flag_group = any(
            find_role(label.text) == "flag"
            and label.measure_overlap(group[0].label.left, group[-1].label.right) > 0
            for label in group_labels
        )
        for column in group:
            column.phase = phase
            column.rating = column.rating or Rating("fair" if has_poor else "poor")
            if is_flag_group and len(groups) > 1:
                column.role = "ignored"
