"""Assigns the phrases of a table's lines to its columns."""

from collections import Counter
from dataclasses import dataclass
from itertools import pairwise
from math import inf

from palier.analysis.pdf_import.interpretation.conditions import Legend, parse_rating
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.styles import split_leading_run
from palier.analysis.pdf_import.interpretation.table.columns import Column, find_column
from palier.analysis.pdf_import.interpretation.ticks import is_tick
from palier.analysis.pdf_import.page import TextBox, merge_boxes


@dataclass
class TableLine:
    box: TextBox
    name: TextBox | None
    cells: list[tuple[Column, TextBox]]
    has_value: bool
    is_note: bool = False
    """True when `name` is not printed as the other names are: a remark, caption or category."""


def build_table_lines(lines: list[Line], columns: list[Column], legend: Legend) -> list[TableLine]:
    name_column = next(c for role in ("name", "room") for c in columns if c.role == role)
    table_lines = [_assign_columns(line, columns, name_column, legend) for line in lines]
    if any(line.name for line in table_lines):
        _mark_notes(table_lines, columns[columns.index(name_column) + 1 :])
    return table_lines


def _assign_columns(
    line: Line, columns: list[Column], name_column: Column, legend: Legend
) -> TableLine:
    phrases = [part for phrase in line.phrases for part in _split_at_columns(phrase, columns)]
    cells = [(find_column(phrase, columns), phrase) for phrase in phrases]
    names = [phrase for column, phrase in cells if column is name_column]
    cells = [(column, phrase) for column, phrase in cells if column is not name_column]
    has_value = any(_is_value(column, phrase.text, legend) for column, phrase in cells)
    return TableLine(line.box, merge_boxes(names) if names else None, cells, has_value)


def _is_value(column: Column, text: str, legend: Legend) -> bool:
    """The first line of a rating that wraps, such as "État", is a value. "d'usage" is not."""
    if column.role == "condition" and (text[0].isupper() or text.startswith(("d'", "d’"))):
        return text[0].isupper()
    return column.role != "description" and bool(is_tick(text) or parse_rating(text, legend))


def _split_at_columns(phrase: TextBox, columns: list[Column]) -> list[TextBox]:
    """Split a phrase in which a widely spaced word starts exactly where a column does."""
    parts = [list(phrase.words[:1]) or [phrase]]
    for previous, word in pairwise(phrase.words):
        is_spaced = word.left - previous.right > 0.3 * word.height
        if is_spaced and any(
            abs(word.left - column.left) < 1.5
            or (column.left_rule and previous.right - 1 < column.left_rule < word.left + 1)
            or (column.role == "tick" and (is_tick(word.text) or is_tick(previous.text)))
            for column in columns
        ):
            parts.append([])
        parts[-1].append(word)
    return [merge_boxes(part) for part in parts]


def _mark_notes(lines: list[TableLine], later_columns: list[Column]) -> None:
    """A text in the name column is a note if it has another style, or runs into other columns."""
    names = [line.name for line in lines if line.name and line.has_value] or [
        line.name for line in lines if line.name
    ]
    styles = Counter(split_leading_run(name)[0].style for name in names)
    name_style = max(styles, key=lambda style: (styles[style], style.size))
    limit = min(
        (column.left_rule or column.left for column in later_columns),
        default=inf,
    )
    for line in lines:
        if line.name:
            style = split_leading_run(line.name)[0].style
            is_smaller = style.size < 0.8 * name_style.size
            line.is_note = style.differs_from(name_style) or (
                not line.cells and (line.name.right > limit + 8 or is_smaller)
            )
