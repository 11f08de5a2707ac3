"""Reads tables that have one column per room, or one column per item."""

from dataclasses import replace

from palier.analysis.pdf_import.interpretation.conditions import Legend, extract_rating
from palier.analysis.pdf_import.interpretation.entries import Entry, create_entry, join_wrapped_text
from palier.analysis.pdf_import.interpretation.table.cells import read_mixed_cells
from palier.analysis.pdf_import.interpretation.table.columns import Column, ColumnRole, find_role
from palier.analysis.pdf_import.interpretation.table.rows import Row
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SURFACE_KEYS,
    clean_room_name,
    find_leading_item,
    is_room_only,
    parse_room_name,
)
from palier.analysis.pdf_import.page import TextBox

_MIN_CORNER_WIDTH = 70


def build_matrix_columns(
    top_labels: list[TextBox], all_labels: list[TextBox]
) -> list[Column] | None:
    """Each room or item of `top_labels` may have several columns under it."""
    if len(top_labels) < 3 or any("sortie" in label.text.lower() for label in top_labels):
        return None
    if any(extract_rating(label.text, {})[0] for label in top_labels):
        return None
    first = top_labels[0]
    has_corner = not (parse_room_name(first.text) or find_leading_item(first.text))
    groups = top_labels[has_corner:]
    lower_labels = [label for label in all_labels if label not in top_labels]
    lower_labels = [
        label for label in lower_labels if find_role(label.text) not in ("name", "room")
    ]
    left = min(label.left for label in groups + lower_labels)
    corner = first if has_corner else TextBox("", 0, first.top, left - 25, first.bottom)
    is_labelled = find_role(corner.text) in ("name", "room")
    room_count = len({label.text for label in groups if parse_room_name(label.text)})
    item_keys = {item.key for label in groups if (item := find_leading_item(label.text))}
    has_surfaces = len(item_keys.intersection(SURFACE_KEYS)) >= 2
    if room_count >= max(2 if is_labelled else 3, 0.6 * len(groups)):
        return [Column("name", corner), *_build_columns(groups, lower_labels, "room_cell")]
    if has_surfaces and (is_labelled or (len(item_keys) >= 3 and left > _MIN_CORNER_WIDTH)):
        return [Column("room", corner), *_build_columns(groups, lower_labels, "item_cell")]
    return None


def _build_columns(
    groups: list[TextBox], lower_labels: list[TextBox], role: ColumnRole
) -> list[Column]:
    columns = []
    count, remainder = divmod(len(lower_labels), len(groups))
    for index, group in enumerate(groups):
        nearest = [
            label
            for label in lower_labels
            if group is min(groups, key=lambda other: abs(other.centre_x - label.centre_x))
        ]
        own_labels = nearest if remainder else lower_labels[index * count : (index + 1) * count]
        is_remark = find_role(group.text) == "description" and not find_leading_item(group.text)
        columns += [
            Column("ignored" if is_remark else role, label, group=group.text)
            for label in own_labels or [group]
        ]
    return columns


def read_matrix_row(row: Row, columns: list[Column], legend: Legend) -> list[Entry]:
    row_label = join_wrapped_text([box.text for box in row.names])
    row_role = find_role(row_label)
    entries: dict[str, Entry] = {}
    for column in columns:
        if column.role == "room_cell":
            entry = replace(create_entry(row_label), room_name=clean_room_name(column.group))
        elif column.role == "item_cell" and row_role == "condition" and not is_room_only(row_label):
            entry = create_entry(column.group)  # The table is that of one room.
        elif column.role == "item_cell" and row_role in (None, "condition"):
            entry = replace(create_entry(column.group), room_name=clean_room_name(row_label))
        else:
            continue
        entry = entries.setdefault(column.group, entry)
        ratings = read_mixed_cells(entry, row.get_phrases(column), legend)
        entry.rating = ratings[-1] if ratings else entry.rating
    return [entry for entry in entries.values() if entry.is_filled]
