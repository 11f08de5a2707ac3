"""Groups the lines of a table into rows, with or without ruling lines."""

from dataclasses import dataclass, field
from itertools import pairwise
from statistics import median

from palier.analysis.pdf_import.interpretation.conditions import Legend
from palier.analysis.pdf_import.interpretation.entries import is_unfinished
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.table.columns import Column
from palier.analysis.pdf_import.interpretation.table.table_lines import TableLine, build_table_lines
from palier.analysis.pdf_import.page import Page, TextBox


@dataclass
class Row:
    names: list[TextBox] = field(default_factory=list)
    """The lines of the name cell. Empty for the part of a row whose name is on another page."""
    notes: list[TextBox] = field(default_factory=list)
    """The lines in another style under the name."""
    is_note: bool = False
    cells: list[tuple[Column, TextBox]] = field(default_factory=list)
    top_rule: float | None = None
    bottom_rule: float | None = None
    has_value: bool = False

    def get_phrases(self, column: Column) -> list[TextBox]:
        return [phrase for other, phrase in self.cells if other is column]

    def add_lines(self, lines: list[TableLine]) -> None:
        self.cells += [cell for line in lines for cell in line.cells]
        self.has_value |= any(line.has_value for line in lines)


@dataclass
class _Step:
    """The lines from one name to the next, both included, and the rules between the two."""

    lines: list[TableLine]
    upper_name: TextBox
    name: TextBox
    rules: list[float]

    @property
    def gap(self) -> float:
        return self.lines[-1].box.top - self.lines[-2].box.bottom


def group_rows(lines: list[Line], columns: list[Column], page: Page, legend: Legend) -> list[Row]:
    """The first and the last row have no name if a page break cut them."""
    table_lines = build_table_lines(lines, columns, legend)
    named = [(index, line.name) for index, line in enumerate(table_lines) if line.name]
    rows = [Row()]
    if not named:
        rows[0].add_lines(table_lines)
        return rows
    left = min(name.left for _, name in named)
    right = max(left + 100, columns[-1].label.left)

    def find_rules(top: float, bottom: float) -> list[float]:
        return page.find_horizontal_rules(left, top, right, bottom)

    first_index, first_name = named[0]
    rules_above = find_rules(table_lines[0].box.top - 25, first_name.centre_y)
    start = _find_first_row_start(table_lines[: first_index + 1], rules_above)
    rows[0].add_lines(table_lines[:start])
    rows.append(_start_row(table_lines[start : first_index + 1], rules_above))

    steps = [
        _Step(table_lines[i : j + 1], upper, name, find_rules(upper.centre_y, name.centre_y))
        for (i, upper), (j, name) in pairwise(named)
    ]
    _add_steps(rows, steps)

    last_index, last_name = named[-1]
    rules_below = find_rules(last_name.centre_y, table_lines[-1].box.bottom + 25)
    rows[-1].bottom_rule = rules_below[0] if rules_below else None
    _add_last_lines(rows, table_lines[last_index:], page)
    return rows


def _start_row(lines: list[TableLine], rules_above: list[float]) -> Row:
    """The name is on the last of `lines`."""
    assert lines[-1].name is not None
    top_rule = rules_above[-1] if rules_above else None
    row = Row([lines[-1].name], is_note=lines[-1].is_note, top_rule=top_rule)
    row.add_lines(lines)
    return row


def _add_steps(rows: list[Row], steps: list[_Step]) -> None:
    ruled_steps = [step for step in steps if step.rules]
    is_ruled = len(ruled_steps) > len(steps) / 2
    row_gap = median([step.gap for step in (ruled_steps if is_ruled else steps)] or [0])
    for step in steps:
        row, (*between, last) = rows[-1], step.lines[1:]
        if step.rules:
            row.bottom_rule = step.rules[0]
            row.add_lines([line for line in between if line.box.centre_y < step.rules[0]])
            lower_lines = [line for line in between if line.box.centre_y > step.rules[-1]]
            rows.append(_start_row([*lower_lines, last], step.rules))
        elif last.is_note and _is_note_of_row(row, step, is_ruled):
            row.notes.append(step.name)
            row.add_lines(step.lines[1:])
        elif _is_wrapped_name(row, step, is_ruled, row_gap):
            row.names.append(step.name)
            row.add_lines(step.lines[1:])
        else:
            cut = _find_widest_gap(step.lines)
            row.add_lines(step.lines[1:cut])
            rows.append(_start_row(step.lines[cut:], []))


def _add_last_lines(rows: list[Row], lines: list[TableLine], page: Page) -> None:
    """`lines` start with the last name. A page break may separate values from the next name."""
    row = rows[-1]
    is_page_end = lines[-1].box.bottom > 0.85 * page.height
    for index, (above, line) in enumerate(pairwise(lines), 1):
        gap = line.box.top - above.box.bottom
        is_outside = (
            line.box.centre_y > row.bottom_rule if row.bottom_rule else gap > line.box.height
        )
        if is_outside or (is_page_end and line.has_value and row.has_value and gap > 3):
            if is_page_end:
                rows.append(Row())
                rows[-1].add_lines(lines[index:])
            return
        row.add_lines([line])


def _find_first_row_start(lines: list[TableLine], rules_above: list[float]) -> int:
    if rules_above:
        return sum(line.box.centre_y < rules_above[-1] for line in lines[:-1])
    is_top_aligned = len(lines) > 1 and lines[-1].box.top >= lines[-2].box.bottom + 3
    return len(lines) - 1 if is_top_aligned else 0


def _find_widest_gap(lines: list[TableLine]) -> int:
    """The index of the line after the widest gap. Evenly spaced lines belong to the upper row."""
    gaps = [below.box.top - above.box.bottom for above, below in pairwise(lines)]
    return max(index for index, gap in enumerate(gaps, 1) if gap > max(gaps) - 1.5)


def _is_note_of_row(row: Row, step: _Step, is_ruled: bool) -> bool:
    line, note = step.lines[-1], step.name
    is_title = note.is_bold and not step.upper_name.is_bold
    if is_title or (row.has_value and line.has_value) or (row.is_note and line.cells):
        return False
    return note.top - step.upper_name.bottom < (1.2 if is_ruled else 0.9) * note.height


def _is_wrapped_name(row: Row, step: _Step, is_ruled: bool, row_gap: float) -> bool:
    """`row_gap` is the usual gap between two rows, which is wider than that inside a cell."""
    line, name = step.lines[-1], step.name
    gap = name.top - step.upper_name.bottom
    if row.notes or row.is_note != line.is_note or gap > (1.2 if is_ruled else 0.7) * name.height:
        return False
    if is_unfinished(step.upper_name.text):
        return True
    is_lower_case = name.text[0].islower() or name.text[0] == "(" or name.text.isdigit()
    is_continuation = is_lower_case and row.names[0].text[0].isupper()
    if row.has_value and line.has_value:
        return is_continuation and is_ruled
    if is_continuation:
        return True
    if is_ruled and gap < 0.5 * name.height:
        return gap < 0.2 * name.height or gap < row_gap - 1 or row.has_value or line.has_value
    return gap < 0.35 * name.height and gap < row_gap - 2.5
