"""Reads the lines under a heading with each layout reader, and keeps the best reading."""

import re
from collections.abc import Iterator
from dataclasses import replace
from statistics import median

from palier.analysis.pdf_import.interpretation.cards import read_cards
from palier.analysis.pdf_import.interpretation.conditions import (
    CONDITION_LABEL,
    Legend,
    is_material,
)
from palier.analysis.pdf_import.interpretation.entries import Entry
from palier.analysis.pdf_import.interpretation.free_text import read_free_text
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.table.column_fitting import (
    fit_columns,
    infer_columns,
)
from palier.analysis.pdf_import.interpretation.table.columns import Column, find_role
from palier.analysis.pdf_import.interpretation.table.reader import read_table
from palier.analysis.pdf_import.interpretation.vocabulary import (
    clean_room_name,
    find_leading_item,
    fold_text,
)
from palier.analysis.pdf_import.page import Page, TextStyle

_MAX_NAME_WORD_COUNT = 7
_MAX_CARD_LINE_WORD_COUNT = 10
_REQUIRED_GAIN = 1.15
"""How much better a reading must score than an earlier one, which relied on more structure."""


def read_body(
    lines: list[Line],
    header_columns: list[Column] | None,
    item_style: TextStyle,
    page: Page,
    legend: Legend,
) -> list[Entry]:
    """`header_columns` are those of the last header, which may belong to another table."""
    readings = _list_readings(lines, header_columns, item_style, page, legend)
    best = next(readings)
    for reading in readings:
        if _score_reading(reading) > _get_required_score(_score_reading(best)):
            best = reading
    return best


def read_rooms_of_item(
    item_name: str, lines: list[Line], columns: list[Column] | None, page: Page, legend: Legend
) -> list[Entry]:
    """Read rows that are named after rooms, under a heading that names their item."""
    if columns:
        columns = [replace(c, role="name") if c.role == "room" else c for c in columns]
        entries = read_table(lines, fit_columns(columns, lines, legend), page, legend)
    else:
        entries = read_body(lines, None, lines[0].phrases[0].style, page, legend)
    return [
        replace(entry, name=item_name, room_name=entry.room_name or clean_room_name(entry.name))
        for entry in entries
        if (entry.name or entry.room_name) and entry.is_filled
    ]


def _list_readings(
    lines: list[Line],
    header_columns: list[Column] | None,
    item_style: TextStyle,
    page: Page,
    legend: Legend,
) -> Iterator[list[Entry]]:
    if header_columns:
        columns = fit_columns(header_columns, lines, legend)
        entries = read_table(lines, columns, page, legend)
        yield entries
        if _is_complete(entries, columns):
            return
    if columns_without_header := infer_columns(lines, legend):
        yield read_table(lines, columns_without_header, page, legend)
    if item_style.is_bold:
        yield read_cards(lines, item_style, page, legend)
    yield read_free_text(lines, page, legend)
    is_prose = median(len(line.box.words) for line in lines) > _MAX_CARD_LINE_WORD_COUNT
    if not item_style.is_bold and not is_prose:
        yield read_cards(lines, item_style, page, legend)


def _get_required_score(score: float) -> float:
    """An item that a page break cuts must not be enough to change the reading."""
    return max(0, score * _REQUIRED_GAIN, min(score + 1, 2 * score))


def _is_complete(entries: list[Entry], columns: list[Column]) -> bool:
    """Whether the rows sit under a labelled condition column, so that a blank cell is blank."""
    named = [entry for entry in entries if entry.name]
    is_labelled = any(column.role in ("condition", "tick") for column in columns)
    plausible_count = sum(map(_has_plausible_name, named))
    rated_count = sum(entry.rating is not None for entry in named)
    return (
        is_labelled
        and plausible_count >= 0.8 * len(named)
        and rated_count >= max(1, 0.5 * len(named))
    )


def _has_plausible_name(entry: Entry) -> bool:
    name = fold_text(entry.name)
    is_label = find_role(name) not in (None, "name") and not find_leading_item(name)
    return len(name.split()) <= _MAX_NAME_WORD_COUNT and not (
        is_label or CONDITION_LABEL.search(name) or re.search("[:|=]", name)
    )


def _score_reading(entries: list[Entry]) -> float:
    return sum(_score_entry(entry) for entry in entries if entry.name)


def _score_entry(entry: Entry) -> float:
    """A wrong reading tends to name items after labels, ratings or materials."""
    if not _has_plausible_name(entry):
        return -0.5
    is_known = find_leading_item(entry.name) is not None
    if not entry.rating:
        return 0.01 if is_known else 0
    if is_known or entry.room_name:
        return 1
    return 0.3 if is_material(entry.name) else 0.7
