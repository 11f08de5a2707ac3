"""Groups the lines of a table into rows, with or without ruling lines."""

import re
from dataclasses import dataclass, field
from itertools import pairwise
from statistics import median

from palier.analysis.pdf_import.interpretation.columns import Column, find_column
from palier.analysis.pdf_import.interpretation.conditions import Legend, parse_rating
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.ticks import is_tick
from palier.analysis.pdf_import.page import Page, TextBox, merge_boxes

_UNFINISHED_NAME = re.compile(r"(?:[/,(&+-]|\b(?:de|du|des|et|ou|à|au|aux|en|of|and|d['’]))$", re.I)


@dataclass
class Row:
    names: list[TextBox] = field(default_factory=list)
    """The lines of the name cell. Empty for the part of a row whose name is on another page."""
    cells: list[tuple[Column, TextBox]] = field(default_factory=list)
    top_rule: float | None = None
    bottom_rule: float | None = None

    def get_phrases(self, column: Column) -> list[TextBox]:
        return [phrase for other, phrase in self.cells if other is column]


@dataclass
class _TableLine:
    box: TextBox
    name: TextBox | None
    cells: list[tuple[Column, TextBox]]
    has_value: bool


def group_rows(lines: list[Line], columns: list[Column], page: Page, legend: Legend) -> list[Row]:
    name_column = next(
        column for role in ("name", "room") for column in columns if column.role == role
    )
    table_lines = [_assign_columns(line, columns, name_column, legend) for line in lines]
    named = [(index, line.name) for index, line in enumerate(table_lines) if line.name]
    if not named:
        return [Row(cells=[cell for line in table_lines for cell in line.cells])]
    left = min(name.left for _, name in named)
    right = max(left + 100, columns[-1].label.left)

    def find_rules(top: float, bottom: float) -> list[float]:
        return page.find_horizontal_rules(left, top, right, bottom)

    rules_by_gap = [find_rules(a.centre_y, b.centre_y) for (_, a), (_, b) in pairwise(named)]
    is_ruled = sum(map(bool, rules_by_gap)) > 0.5 * len(rules_by_gap)
    line_gaps = [table_lines[i].box.top - table_lines[i - 1].box.bottom for i, _ in named[1:]]
    row_gap = median(line_gaps) if line_gaps else 0

    first_index, first_name = named[0]
    rules_above = find_rules(table_lines[0].box.top - 25, first_name.centre_y)
    rows = [Row(), Row([first_name], top_rule=rules_above[-1] if rules_above else None)]
    start = _find_first_row_start(table_lines[: first_index + 1], rules_above)
    _add_lines(rows[0], table_lines[:start])
    _add_lines(rows[1], table_lines[start : first_index + 1])

    for ((above_index, _), (index, name)), rules in zip(pairwise(named), rules_by_gap, strict=True):
        span = table_lines[above_index : index + 1]
        if rules:
            _add_lines(rows[-1], [line for line in span[1:-1] if line.box.centre_y < rules[0]])
            rows[-1].bottom_rule = rules[0]
            rows.append(Row([name], top_rule=rules[-1]))
            _add_lines(rows[-1], [line for line in span[1:] if line.box.centre_y > rules[-1]])
        elif _is_wrapped_name(rows[-1].names, span, is_ruled, row_gap):
            rows[-1].names.append(name)
            _add_lines(rows[-1], span[1:])
        else:
            cut = _find_widest_gap(span)
            _add_lines(rows[-1], span[1:cut])
            rows.append(Row([name]))
            _add_lines(rows[-1], span[cut:])

    last_index, last_name = named[-1]
    rules_below = find_rules(last_name.centre_y, table_lines[-1].box.bottom + 25)
    rows[-1].bottom_rule = rules_below[0] if rules_below else None
    is_last_row_complete = table_lines[last_index].has_value
    for above, line in pairwise(table_lines[last_index:]):
        is_page_end = line is table_lines[-1] and line.box.bottom > 0.8 * page.height
        if line.has_value and is_last_row_complete and is_page_end:
            # The page break fell between this row's values and its name.
            return [*rows, Row(cells=line.cells)]
        is_far = line.box.top - above.box.bottom > line.box.height
        if line.box.centre_y > rules_below[0] if rules_below else is_far:
            break
        _add_lines(rows[-1], [line])
    return rows


def _assign_columns(
    line: Line, columns: list[Column], name_column: Column, legend: Legend
) -> _TableLine:
    phrases = [part for phrase in line.phrases for part in _split_at_columns(phrase, columns)]
    cells = [(find_column(phrase, columns), phrase) for phrase in phrases]
    names = [phrase for column, phrase in cells if column is name_column]
    cells = [(column, phrase) for column, phrase in cells if column is not name_column]
    has_value = any(
        column.role != "description" and (is_tick(phrase.text) or parse_rating(phrase.text, legend))
        for column, phrase in cells
    )
    return _TableLine(line.box, merge_boxes(names) if names else None, cells, has_value)


def _split_at_columns(phrase: TextBox, columns: list[Column]) -> list[TextBox]:
    """Split a phrase in which a widely spaced word starts exactly where a column does."""
    parts = [list(phrase.words[:1]) or [phrase]]
    for previous, word in pairwise(phrase.words):
        is_spaced = word.left - previous.right > 0.3 * word.height
        if is_spaced and any(
            abs(word.left - column.label.left) < 1.5
            or (column.left_rule and previous.right - 1 < column.left_rule < word.left + 1)
            or (column.role == "tick" and (is_tick(word.text) or is_tick(previous.text)))
            for column in columns
        ):
            parts.append([])
        parts[-1].append(word)
    return [merge_boxes(part) for part in parts]


def _add_lines(row: Row, lines: list[_TableLine]) -> None:
    row.cells += [cell for line in lines for cell in line.cells]


def _find_first_row_start(lines: list[_TableLine], rules_above: list[float]) -> int:
    if rules_above:
        return sum(line.box.centre_y < rules_above[-1] for line in lines)
    is_top_aligned = len(lines) > 1 and lines[-1].box.top >= lines[-2].box.bottom + 3
    return len(lines) - 1 if is_top_aligned else 0


def _find_widest_gap(lines: list[_TableLine]) -> int:
    """The index of the line after the widest gap. Evenly spaced lines belong to the upper row."""
    gaps = [below.box.top - above.box.bottom for above, below in pairwise(lines)]
    return max(index for index, gap in enumerate(gaps, 1) if gap > max(gaps) - 1.5)


def _is_wrapped_name(
    names: list[TextBox], span: list[_TableLine], is_ruled: bool, row_gap: float
) -> bool:
    """Whether the name on the last line of `span` continues `names`, which end on its first."""
    name = span[-1].name
    assert name is not None
    is_unfinished = _UNFINISHED_NAME.search(names[-1].text)
    if span[0].has_value and span[-1].has_value and not is_unfinished:
        return False
    gap = name.top - names[-1].bottom
    if gap > (1.2 if is_ruled else 0.7) * name.height:
        return False
    starts_in_lower_case = name.text[0].islower() or name.text[0] == "("
    return bool(
        is_ruled
        or (names[0].is_bold and not name.is_bold and span[0].has_value)
        or is_unfinished
        or (starts_in_lower_case and names[0].text[0].isupper())
        or (gap < 0.35 * name.height and gap < row_gap - 2.5)
    )
