"""Gives columns their role from the cells that they hold, where labels do not tell it."""

from collections.abc import Callable
from itertools import pairwise

from palier.analysis.pdf_import.interpretation.conditions import (
    CONDITION_LABEL,
    Legend,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.table.columns import Column, find_column, has_phase
from palier.analysis.pdf_import.interpretation.vocabulary import (
    count_letters,
    find_leading_item,
    fold_text,
    is_category,
    is_room_only,
    parse_room_name,
)
from palier.analysis.pdf_import.page import EMPTY_BOX

Cells = dict[Column, list[str]]


def resolve_roles(columns: list[Column], lines: list[Line], legend: Legend) -> None:
    """Afterwards no role is "unknown", and one column names the rows."""
    cells: Cells = {column: [] for column in columns}
    for line in lines:
        for phrase in line.phrases:
            cells[find_column(phrase, columns)].append(phrase.text)
    _resolve_conditions(cells, legend)
    _resolve_rooms_and_categories(cells)
    name_column = _choose_name_column(cells)
    name_index = columns.index(name_column)
    if name_column.role != "room":
        name_column.role = "name"
    for column in columns[:name_index]:
        if column.role in ("name", "unknown"):
            column.role = "ignored"
    for column in columns[name_index + 1 :]:
        is_location = column.role == "room" and not any(map(is_room_only, cells[column]))
        if is_location or column.role in ("name", "unknown"):
            column.role = "description"


def measure_share(texts: list[str], test: Callable[[str], object]) -> float:
    return sum(bool(test(text)) for text in texts) / max(1, len(texts))


def _resolve_conditions(cells: Cells, legend: Legend) -> None:
    """A column of ratings is the condition, unless the labelled ones cover both phases or none."""
    labelled = [column for column in cells if column.role in ("condition", "tick")]
    if labelled and not (len(labelled) == 1 and has_phase(labelled[0].label.text)):
        return

    def is_rating(text: str) -> bool:
        is_option_list = len(text) < 80 and len(CONDITION_LABEL.findall(fold_text(text))) >= 2
        return is_option_list or bool(parse_rating(text.strip(EMPTY_BOX + " "), legend))

    for index, (column, texts) in enumerate(cells.items()):
        is_open = column.role in ("unknown", "description", "name")
        if is_open and measure_share(texts, is_rating) > 0.5:
            # Where the codes are digits, row numbers look like ratings.
            is_counter = index == 0 and all(map(str.isdigit, texts))
            column.role = "ignored" if is_counter else "condition"


def _list_text_columns(cells: Cells) -> list[Column]:
    return [
        column
        for column, texts in cells.items()
        if column.role in ("name", "room")
        or (
            column.role in ("unknown", "description")
            and measure_share(texts, lambda text: count_letters(text) >= 2) > 0.4
        )
    ]


def _resolve_rooms_and_categories(cells: Cells) -> None:
    """Either may be listed on the left of the item names."""
    for column, following in pairwise(_list_text_columns(cells)):
        texts = cells[column]
        has_rooms = measure_share(texts, parse_room_name) >= 0.5 and any(map(is_room_only, texts))
        precedes_items = (
            following.role == "name" or measure_share(cells[following], find_leading_item) >= 0.3
        )
        is_sparse = len(set(texts)) <= 0.6 * len(set(cells[following]))
        if precedes_items and (has_rooms or column.role == "room"):
            column.role, following.role = "room", "name"
        elif column.role == "room" and not has_rooms and any(map(find_leading_item, texts)):
            column.role = "name"
        elif (
            precedes_items and is_sparse and (not texts or measure_share(texts, is_category) >= 0.4)
        ):
            column.role = "ignored"
            continue
        return


def _choose_name_column(cells: Cells) -> Column:
    candidates = _list_text_columns(cells) or list(cells)
    first = candidates[0]
    labelled = next((column for column in candidates if column.role == "name"), first)
    is_first_named = (
        first.role == "unknown"
        and len(cells[first]) >= 0.5 * len(cells[labelled])
        and measure_share(cells[first], find_leading_item) >= 0.4
    )
    return first if is_first_named else labelled
