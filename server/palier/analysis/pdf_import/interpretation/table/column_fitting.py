"""Gives columns their position from the cells that they hold."""

from dataclasses import replace
from itertools import pairwise
from math import inf

from palier.analysis.pdf_import.interpretation.conditions import Legend, extract_rating
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.table.column_roles import (
    measure_share,
    resolve_roles,
)
from palier.analysis.pdf_import.interpretation.table.columns import (
    MATRIX_ROLES,
    Column,
    find_column,
)
from palier.analysis.pdf_import.interpretation.vocabulary import find_leading_item
from palier.analysis.pdf_import.page import CHECKED_BOX, TextBox

Extent = tuple[float, float]


def fit_columns(header_columns: list[Column], lines: list[Line], legend: Legend) -> list[Column]:
    """A copy of `header_columns` in which the cells of `lines` complete what the labels say."""
    columns = [replace(column, extent=None) for column in header_columns]
    extents = _find_extents(lines)
    _attach_extents(columns, extents)
    if not any(column.role in MATRIX_ROLES for column in columns):
        _insert_unlabelled_name_column(columns, extents, lines)
        resolve_roles(columns, lines, legend)
    return columns


def infer_columns(lines: list[Line], legend: Legend) -> list[Column] | None:
    """The columns of a table that has no header. All cells right of the names are one column."""
    extents = _find_extents(lines)
    if len(extents) < 2:
        return None
    columns = [
        Column("unknown", TextBox("", left, 0, right, 0), extent=(left, right))
        for left, right in extents
    ]
    texts = [phrase.text for line in lines for phrase in line.phrases]
    if not any(CHECKED_BOX in text or extract_rating(text, legend)[0] for text in texts):
        return None
    resolve_roles(columns, lines, legend)
    name_count = next((i + 1 for i, column in enumerate(columns) if column.role == "name"), 0)
    if name_count in (0, len(columns)):
        return columns if name_count else None
    left, right = extents[name_count][0] - 3, extents[-1][1]
    mixed = Column("mixed", TextBox("", left, 0, right, 0), left_rule=left, right_rule=inf)
    return [*columns[:name_count], mixed]


def _find_extents(lines: list[Line]) -> list[Extent]:
    """The horizontal ranges that blank strips separate, in the lines that have several cells."""
    rows = [line.phrases for line in lines if len(line.phrases) >= 2] or _pair_offset_lines(lines)
    phrases = [phrase for row in rows for phrase in row]

    def spans_cells(phrase: TextBox) -> bool:
        """A caption or a merged cell covers two cells of most other rows."""
        covered_counts = (
            sum(other.measure_overlap(phrase.left, phrase.right) > 0 for other in row)
            for row in rows[:30]
        )
        return sum(count >= 2 for count in covered_counts) > 0.4 * min(30, len(rows))

    extents: list[Extent] = []
    for phrase in sorted(phrases, key=lambda phrase: phrase.left):
        if phrase.right - phrase.left > 40 and spans_cells(phrase):
            continue
        if extents and phrase.left < extents[-1][1]:
            extents[-1] = extents[-1][0], max(extents[-1][1], phrase.right)
        else:
            extents.append((phrase.left, phrase.right))
    return extents


def _pair_offset_lines(lines: list[Line]) -> list[list[TextBox]]:
    """A name that is vertically centred in its row may fall between two lines of the next cell."""
    return [
        [above.box, below.box]
        for above, below in pairwise(lines)
        if below.box.top < above.box.bottom - 0.3 * above.box.height
        and above.box.measure_overlap(below.box.left, below.box.right) < 0
    ]


def _attach_extents(columns: list[Column], extents: list[Extent]) -> None:
    """Short cells may not reach a label that is centred over their column."""
    overlaps = [
        [column for column in columns if column.label.measure_overlap(*extent) > 0]
        for extent in extents
    ]
    free_columns = [c for c in columns if not any(c in overlapped for overlapped in overlaps)]
    for extent, overlapped in zip(extents, overlaps, strict=True):
        if len(overlapped) == 1:
            known = overlapped[0].extent or extent
            overlapped[0].extent = known[0], extent[1]
        elif not overlapped:
            following = next((c for c in columns if c.label.left >= extent[1]), None)
            if following in free_columns and following and following.role != "tick":
                following.extent = following.extent or extent


def _insert_unlabelled_name_column(
    columns: list[Column], extents: list[Extent], lines: list[Line]
) -> None:
    """The label above the item names may be blank, or be over a column of categories."""
    extent = next((extent for extent in extents[:3] if _holds_items(extent, lines)), None)
    if extent is None:
        return
    left, right = extent
    label = TextBox("", left, 0, right, 0)
    is_claimed = any(c.extent and c.extent[0] <= left and right <= c.extent[1] for c in columns)
    if is_claimed or (extent == extents[0] and find_column(label, columns).role == "name"):
        return
    for column in columns:
        if column.role == "name":
            column.role = "unknown"
        if column.right_rule and column.label.right < left < column.right_rule:
            column.right_rule = left - 2
        if column.left_rule and column.left_rule < left and right < column.label.left:
            column.left_rule = None
    columns.append(Column("name", label, extent=extent))
    columns.sort(key=lambda column: column.label.centre_x)


def _holds_items(extent: Extent, lines: list[Line]) -> bool:
    left, right = extent
    texts = [b.text for line in lines for b in line.phrases if left <= b.left and b.right <= right]
    row_count = sum(len(line.phrases) >= 2 for line in lines)
    return len(texts) >= 0.4 * row_count and measure_share(texts, find_leading_item) >= 0.3
