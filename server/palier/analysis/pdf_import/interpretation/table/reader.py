"""Reads the entries of a table."""

import re
from itertools import pairwise
from statistics import median

from palier.analysis.pdf_import.interpretation.conditions import Legend
from palier.analysis.pdf_import.interpretation.entries import (
    ATTRIBUTE_LABEL,
    Entry,
    is_caption,
    is_unfinished,
    join_wrapped_text,
)
from palier.analysis.pdf_import.interpretation.free_text import read_free_text
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.table.cells import read_row
from palier.analysis.pdf_import.interpretation.table.columns import MATRIX_ROLES, Column
from palier.analysis.pdf_import.interpretation.table.matrices import read_matrix_row
from palier.analysis.pdf_import.interpretation.table.rows import Row, group_rows
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SURFACE_KEYS,
    clean_room_name,
    count_letters,
    find_leading_item,
    fold_text,
    is_category,
    parse_room_name,
)
from palier.analysis.pdf_import.page import Page, TextBox, merge_boxes

_MAX_NAME_WORD_COUNT = 10
_NOT_AN_ITEM = re.compile(
    r"(?:autres? )?(?:commentaires?|observations?|remarques?"
    r"|comments?|notes?|photos?|total|legende)\b"
)


def read_table(lines: list[Line], columns: list[Column], page: Page, legend: Legend) -> list[Entry]:
    """The part of a row that a page break separated from its name is an entry without a name."""
    rows = group_rows(lines, columns, page, legend)
    roles = {column.role for column in columns}
    if roles.intersection(MATRIX_ROLES):
        return [e for row in rows if row.names for e in read_matrix_row(row, columns, legend)]

    room_cells = _find_room_cells(rows, page) if "name" in roles else []
    entries = [Entry("")]
    for row in rows:
        name = join_wrapped_text([box.text for box in row.names])
        if "name" not in roles and (listed := _read_listed_items(row, columns, page, legend)):
            listed[0].room_name = clean_room_name(name)
            entries += listed
            continue
        if ATTRIBUTE_LABEL.match(fold_text(name)):
            texts = [phrase.text for column, phrase in row.cells if column.role != "room"]
            entries[-1].add_note(" ".join([name, *(box.text for box in row.notes), *texts]))
            continue
        entry = read_row(row, columns, page, legend)
        if "name" not in roles:
            entry.room_name = clean_room_name(entry.name)
        elif room_cells and row.names:
            above = [text for top, text in room_cells if top <= row.names[0].centre_y]
            entry.room_name = clean_room_name(above[-1]) if above else None
        if not name or _is_item(entry, row):
            entries.append(entry)
        elif row.is_note and not (
            _NOT_AN_ITEM.match(fold_text(name))
            or row.names[0].is_bold
            or name.isupper()
            or row.cells
        ):
            entries[-1].add_note(" ".join([name, *entry.details]))
    return entries


def _read_listed_items(row: Row, columns: list[Column], page: Page, legend: Legend) -> list[Entry]:
    """The items that a room's row lists inside its last filled cell."""
    for column in reversed(columns):
        lines = [Line([phrase]) for phrase in row.get_phrases(column)]
        entries = read_free_text(lines, page, legend)[1:] if lines else []
        if any(entry.rating and find_leading_item(entry.name) for entry in entries):
            return entries
    return []


def _is_item(entry: Entry, row: Row) -> bool:
    if count_letters(entry.name) < 2 or len(entry.name.split()) > _MAX_NAME_WORD_COUNT:
        return False
    if _NOT_AN_ITEM.match(fold_text(entry.name)) or is_caption(entry.name):
        return False
    if entry.rating or (row.cells and entry.is_filled and not row.is_note):
        return True
    is_title = is_category(entry.name) and (row.names[0].is_bold or entry.name.isupper())
    if row.is_note or is_title or fold_text(entry.name) in ("autre", "autres"):
        return False
    return bool(find_leading_item(entry.name) or (row.top_rule and row.bottom_rule))


def _find_room_cells(rows: list[Row], page: Page) -> list[tuple[float, str]]:
    """The top and the text of each cell of the room column, which may span many rows."""
    phrases = [phrase for row in rows for column, phrase in row.cells if column.role == "room"]
    cells: list[TextBox] = []
    for phrase in phrases:
        is_wrapped = cells and phrase.top - cells[-1].bottom < 0.4 * phrase.height
        if is_wrapped and (
            phrase.text[0].islower()
            or is_unfinished(cells[-1].text)
            or not parse_room_name(phrase.text)
        ):
            cells[-1] = merge_boxes([cells[-1], phrase])
        else:
            cells.append(phrase)
    tops = []
    for above, cell in zip([None, *cells], cells, strict=False):
        rules = page.find_horizontal_rules(
            cell.left, above.bottom if above else 0, cell.left + 30, cell.top + 1
        )
        tops.append(rules[-1] if rules else cell.top - 2)
    tops = _find_centred_tops(cells, rows) or tops
    return [(top, cell.text) for top, cell in zip(tops, cells, strict=True)]


def _find_centred_tops(cells: list[TextBox], rows: list[Row]) -> list[float] | None:
    """The top of each cell, if each is centred on its rows: they then end with the last row."""
    names = [name for row in rows for name in row.names]
    if len(cells) < 2 or len(names) < 2 * len(cells) or cells[0].top < names[0].bottom:
        return None
    level_items = (
        find_leading_item(name.text)
        for name in names
        for cell in cells
        if abs(name.top - cell.top) < 3
    )
    if sum(bool(item and item.key in SURFACE_KEYS) for item in level_items) == len(cells):
        return None  # Each is beside the first item of its room.
    margin = median(below.top - above.bottom for above, below in pairwise(names)) / 2
    tops = [names[0].top - margin]
    for cell in cells:
        tops.append(2 * cell.centre_y - tops[-1])
    return tops[:-1] if abs(tops[-1] - names[-1].bottom - margin) < names[-1].height else None
