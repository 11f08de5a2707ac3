"""Reads the ticks of one row of a grid."""

import re
from itertools import pairwise

from palier.analysis.pdf_import.interpretation.conditions import Rating
from palier.analysis.pdf_import.interpretation.table.columns import Column
from palier.analysis.pdf_import.interpretation.table.rows import Row
from palier.analysis.pdf_import.interpretation.ticks import find_inked_region, is_tick
from palier.analysis.pdf_import.page import EMPTY_BOX, Page, TextBox, merge_boxes


def read_ticks(row: Row, columns: list[Column], page: Page) -> list[tuple[int, Rating]]:
    """The phase and the rating of each group of tick columns that has a tick."""
    ticks = [column for column in columns if column.role == "tick"]
    ratings = []
    for phase in sorted({column.phase for column in ticks}):
        group = [column for column in ticks if column.phase == phase]
        # Recognition is reliable for checkboxes, and not for bare crosses.
        has_boxes = any(box.text == EMPTY_BOX for other, box in row.cells if other in group)
        column = _find_typed_tick(row, group) if has_boxes or not page.is_scanned else None
        column = column or _find_drawn_tick(row, group, page)
        if column and column.rating:
            ratings.append((phase, column.rating))
    return ratings


def _find_typed_tick(row: Row, group: list[Column]) -> Column | None:
    """An inventory counts its pieces in place of ticks. With a line per phase, the lower wins."""
    cells = [(column, phrase) for column, phrase in row.cells if column in group]
    marks = [(column, box) for column, box in cells if is_tick(box.text) or box.text.isdigit()]
    # Some forms mark each phase with its initial, and "S" is the later one.
    marks = marks or [
        (column, box) for column, box in cells if re.fullmatch(r"(?:E\W?)?S", box.text)
    ]
    last_top = max((phrase.top for _, phrase in marks), default=0)
    columns = {column for column, phrase in marks if phrase.top > last_top - 5}
    return columns.pop() if len(columns) == 1 else None


def _find_drawn_tick(row: Row, group: list[Column], page: Page) -> Column | None:
    phrases = [*row.names, *(phrase for _, phrase in row.cells)]
    regions = _get_tick_regions(row, merge_boxes(row.names or phrases), group)
    is_overwritten = not page.is_scanned and any(
        len(phrase.text) > 4 and phrase.measure_overlap(regions[0].left, regions[-1].right) > 1
        for phrase in phrases
    )
    index = None if is_overwritten else find_inked_region(page, regions)
    return None if index is None else group[index]


def _get_tick_regions(row: Row, name: TextBox, group: list[Column]) -> list[TextBox]:
    top = max(row.top_rule + 1.5, name.top - 25) if row.top_rule else name.top - 2
    bottom = min(row.bottom_rule - 1.5, name.bottom + 25) if row.bottom_rule else name.bottom + 2
    pitch = min((b.label.centre_x - a.label.centre_x for a, b in pairwise(group)), default=20)
    regions = []
    for column in group:
        left, right, label = column.left_rule, column.right_rule, column.label
        if left and right and right - left < 3 * pitch:
            left, right = left + 2, right - 2
        else:
            left = min(label.left - 1, label.centre_x - pitch / 2 + 1)
            right = label.centre_x + pitch / 2 - 1
        regions.append(TextBox("", left, top, right, bottom))
    return regions
