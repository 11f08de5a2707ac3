"""Reads the entries of a table."""

import re
from itertools import pairwise
from math import inf

from palier.analysis.pdf_import.interpretation.cells import read_mixed_cells, read_row
from palier.analysis.pdf_import.interpretation.columns import Column
from palier.analysis.pdf_import.interpretation.conditions import (
    CONDITION_LABEL,
    Legend,
    extract_rating,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.entries import (
    ATTRIBUTE_LABEL,
    Entry,
    create_entry,
    join_wrapped_text,
)
from palier.analysis.pdf_import.interpretation.free_text import read_free_text
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.rows import Row, group_rows
from palier.analysis.pdf_import.interpretation.vocabulary import (
    clean_room_name,
    find_leading_item,
    fold_text,
    is_category,
    parse_room_name,
)
from palier.analysis.pdf_import.page import Page, TextBox, merge_boxes

_MAX_NAME_WORD_COUNT = 10
_REMARKS_LABEL = re.compile(
    r"(?:autres? )?(?:commentaires?|observations?|remarques?|comments?|photos?|total|legende)\b"
)


def infer_columns(lines: list[Line], legend: Legend) -> list[Column] | None:
    """The columns of a table that has no header: names on the left, and all other cells."""
    boundary = _find_rating_boundary(lines, legend) or _find_name_gutter(lines, legend)
    if boundary is None:
        return None
    left = min(line.box.left for line in lines)
    right = max(line.box.right for line in lines)
    return [
        Column("name", TextBox("", left, 0, boundary, 0), left_rule=0.1, right_rule=boundary),
        Column("mixed", TextBox("", boundary, 0, right, 0), left_rule=boundary, right_rule=inf),
    ]


def _find_rating_boundary(lines: list[Line], legend: Legend) -> float | None:
    """The x before the second cell of the lines that have a rating in a cell of its own."""
    rows = [
        line.phrases
        for line in lines
        if any(parse_rating(phrase.text, legend) for phrase in line.phrases[1:])
        and not ATTRIBUTE_LABEL.match(fold_text(line.phrases[0].text + " :"))
        and not _is_option_line(line)
    ]
    if len(rows) < max(1, 0.2 * len(lines)):
        return None
    left = min(row[0].left for row in rows)
    rows = [row for row in rows if row[0].left < left + 60]
    boundary = min(row[1].left for row in rows) - 3
    # In a list with dot leaders, a value starts wherever its label ends.
    is_list = any(row[0].text.endswith(":") and row[0].right > boundary for row in rows)
    return None if is_list else boundary


def _find_name_gutter(lines: list[Line], legend: Legend) -> float | None:
    """The x of a blank strip between item names and the text that describes them."""
    phrases = [phrase for line in lines for phrase in line.phrases]
    left = min(phrase.left for phrase in phrases)
    names = [phrase for phrase in phrases if phrase.left < left + 3]
    values = [phrase for phrase in phrases if phrase.left >= left + 3]
    if not any(find_leading_item(name.text) for name in names) or any(map(_is_option_line, lines)):
        return None
    if not any(extract_rating(value.text, legend)[0] for value in values):
        return None
    gutter = min(value.left for value in values) - 3
    return gutter if all(name.right < gutter for name in names) else None


def _is_option_line(line: Line) -> bool:
    """In "Sol : ☐ Bon ☐ Moyen ☐ Mauvais", the options start wherever the name ends."""
    return ":" in line.phrases[0].text and len(CONDITION_LABEL.findall(fold_text(line.text))) >= 3


def read_table(
    lines: list[Line], columns: list[Column], page: Page, legend: Legend, previous: Entry | None
) -> list[Entry]:
    """The part of a row that a page break separated from its name is an entry without a name."""
    rows = group_rows(lines, columns, page, legend)
    roles = {column.role for column in columns}
    if roles & {"room_cell", "item_cell"}:
        return [entry for row in rows if row.names for entry in _read_matrix(row, columns, legend)]

    room_cells = _find_room_cells(rows, page) if "name" in roles else []
    entries: list[Entry] = []
    for row in rows:
        name = join_wrapped_text([box.text for box in row.names])
        attribute = ATTRIBUTE_LABEL.match(fold_text(name))
        if "name" not in roles and (listed := _read_listed_items(row, columns, page, legend)):
            listed[0].room_name = clean_room_name(name)
            entries += listed
            continue
        if not name and row.cells:
            entries.append(read_row(row, columns, page, legend))
            continue
        if not name or attribute:
            if target := entries[-1] if entries else previous:
                texts = [phrase.text for column, phrase in row.cells if column.role != "room"]
                target.add_detail(" ".join([name[attribute.end() :] if attribute else "", *texts]))
            continue
        if _REMARKS_LABEL.match(fold_text(name)):
            continue
        entry = read_row(row, columns, page, legend)
        if "name" not in roles:
            entry.room_name = clean_room_name(entry.name)
        elif room_cells:
            above = [text for top, text in room_cells if top <= row.names[0].centre_y]
            entry.room_name = clean_room_name(above[-1]) if above else None
        if _is_item(entry, row):
            entries.append(entry)
    return entries


def _read_listed_items(row: Row, columns: list[Column], page: Page, legend: Legend) -> list[Entry]:
    """The items that a room's row lists inside its last filled cell."""
    for column in reversed(columns):
        lines = [Line([phrase]) for phrase in row.get_phrases(column)]
        entries = read_free_text(lines, page, legend, None) if lines else []
        if any(entry.rating and find_leading_item(entry.name) for entry in entries):
            return entries
    return []


def _is_item(entry: Entry, row: Row) -> bool:
    if sum(character.isalpha() for character in entry.name) < 2:
        return False
    if len(entry.name.split()) > _MAX_NAME_WORD_COUNT:
        return False
    if entry.is_filled:
        return True
    if is_category(entry.name) and (row.names[0].is_bold or entry.name.isupper()):
        return False
    return bool(find_leading_item(entry.name) or (row.top_rule and row.bottom_rule))


def _find_room_cells(rows: list[Row], page: Page) -> list[tuple[float, str]]:
    """The top and the text of each cell of the room column, which may span many rows."""
    phrases = [phrase for row in rows for column, phrase in row.cells if column.role == "room"]
    cells: list[TextBox] = []
    for phrase in phrases:
        is_wrapped = cells and phrase.top - cells[-1].bottom < 0.4 * phrase.height
        if is_wrapped and not parse_room_name(phrase.text):
            cells[-1] = merge_boxes([cells[-1], phrase])
        else:
            cells.append(phrase)
    result = []
    for above, cell in pairwise([None, *cells]):
        assert cell is not None
        limit = above.bottom if above else 0
        rules = page.find_horizontal_rules(cell.left, limit, cell.left + 30, cell.top + 1)
        result.append((rules[-1] if rules else cell.top - 2, cell.text))
    return result


def _read_matrix(row: Row, columns: list[Column], legend: Legend) -> list[Entry]:
    row_label = join_wrapped_text([box.text for box in row.names])
    entries = []
    for column in columns:
        if column.role not in ("room_cell", "item_cell"):
            continue
        labels = row_label, column.label.text
        item_name, room_name = labels if column.role == "room_cell" else labels[::-1]
        entry = create_entry(item_name)
        entry.room_name = clean_room_name(room_name)
        ratings = read_mixed_cells(entry, row.get_phrases(column), legend)
        entry.rating = ratings[-1] if ratings else None
        if entry.is_filled:
            entries.append(entry)
    return entries
