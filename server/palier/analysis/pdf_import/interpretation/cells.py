"""Reads the cells of one row into an entry."""

import re
from itertools import pairwise

from palier.analysis.pdf_import.interpretation.columns import Column
from palier.analysis.pdf_import.interpretation.conditions import Legend, Rating, parse_rating
from palier.analysis.pdf_import.interpretation.entries import (
    ATTRIBUTE_LABEL,
    Entry,
    create_entry,
    join_wrapped_text,
    parse_count,
)
from palier.analysis.pdf_import.interpretation.rows import Row
from palier.analysis.pdf_import.interpretation.ticks import (
    find_inked_region,
    is_tick,
    read_options,
)
from palier.analysis.pdf_import.interpretation.vocabulary import (
    fold_text,
)
from palier.analysis.pdf_import.page import Page, TextBox, merge_boxes

_MISREAD_CODES = {"0": "O", "[e)": "O", "[e]": "O", "(e)": "O", "8": "B", "T8": "TB"}
"""What Tesseract returns for a code that is alone in its cell."""
_RATING_FRAGMENT = re.compile(r"etat|tres|hors|.*→")
_UNCHANGED = re.compile(r"idem|identique|inchange|conforme|same|=|\"")


def read_row(row: Row, columns: list[Column], page: Page, legend: Legend) -> Entry:
    # Regular lines under a bold name describe the item.
    name_lines = [box.text for box in row.names if box.is_bold or not row.names[0].is_bold]
    entry = create_entry(join_wrapped_text(name_lines))
    entry.add_detail(join_wrapped_text([box.text for box in row.names[len(name_lines) :]]))
    ratings = _read_ticks(row, columns, page) if row.names else []
    remarks: list[tuple[int, str]] = []
    latest_details: list[str] = []
    for column in columns:
        phrases = row.get_phrases(column)
        if column.role in ("condition", "mixed") and (
            options := read_options(phrases, page, legend)
        ):
            chosen, phrases = options[0], [merge_boxes(options[1])] if options[1] else []
            ratings += [(column.phase, chosen)] if chosen else []
        text = join_wrapped_text([phrase.text for phrase in phrases])
        if not text or column.role in ("ignored", "room"):
            continue
        if column.role == "quantity" and parse_count(text) is not None:
            entry.quantity = parse_count(text)
        elif column.role == "flag":
            is_set = is_tick(text) or fold_text(text) in ("oui", "yes", "ok")
            entry.add_detail(column.label.text if is_set else _label_value(column, text))
        elif column.role == "tick":
            remarks += [(0, text)] if len(text) > 3 else []
        elif column.role == "condition":
            cell = _read_condition_cell(phrases, legend)
            ratings += [(column.phase, cell.rating)] if cell.rating else []
            if not _UNCHANGED.fullmatch(fold_text(text)):
                if cell.rating is None and _RATING_FRAGMENT.fullmatch(fold_text(text)):
                    ratings = []  # The rest of the latest rating is on another page.
                latest_details = cell.details or latest_details
        elif column.role == "mixed":
            ratings += [(0, rating) for rating in read_mixed_cells(entry, phrases, legend)]
        else:
            remarks.append((column.phase, text))

    entry.rating = max(reversed(ratings), key=lambda pair: pair[0])[1] if ratings else None
    entry.details += latest_details
    has_rating_column = any(column.role in ("condition", "tick") for column in columns)
    for _, text in sorted(remarks, key=lambda pair: 0 if has_rating_column else -pair[0]):
        if has_rating_column and (entry.rating or not parse_rating(text, legend)):
            entry.add_detail(text)
        else:
            entry.add_text(text, legend)
    return entry


def _read_condition_cell(phrases: list[TextBox], legend: Legend) -> Entry:
    """The rating may have the first or the last lines of the cell, and a remark the others."""
    texts = [phrase.text for phrase in phrases]
    if len(texts) == 1 and texts[0] not in legend and _MISREAD_CODES.get(texts[0]) in legend:
        texts = [_MISREAD_CODES[texts[0]]]
    cell = Entry("")
    if ATTRIBUTE_LABEL.match(fold_text(join_wrapped_text(texts))):
        cell.add_attributes(join_wrapped_text(texts), legend)
        if cell.rating:
            return cell
    splits = [(texts[:count], texts[count:]) for count in (3, 2, 1)]
    splits += [(texts[-count:], texts[:-count]) for count in (2, 1)]
    *remark_words, last_word = " ".join(texts).split(" ")
    if last_word in legend and not last_word.isdigit():
        splits.append(([last_word], remark_words))
    cell = Entry("")
    for label_lines, remark_lines in splits:
        if rating := parse_rating(join_wrapped_text(label_lines), legend):
            cell.rating, texts = rating, remark_lines
            break
    cell.add_text(join_wrapped_text(texts), legend)
    return cell


def _label_value(column: Column, text: str) -> str:
    is_ambiguous = fold_text(text) in ("non", "no") or parse_rating(text, {})
    return f"{column.label.text} : {text}" if is_ambiguous else text


def read_mixed_cells(entry: Entry, phrases: list[TextBox], legend: Legend) -> list[Rating]:
    """Store the quantity and the description in `entry`, and return the ratings."""
    cells: list[list[TextBox]] = []
    for phrase in phrases:
        above = (
            cell for cell in cells if phrase.measure_overlap(cell[-1].left, cell[-1].right) > 0
        )
        if cell := next(above, None):
            cell.append(phrase)
        else:
            cells.append([phrase])
    labelled_ratings, quoted_ratings = [], []
    for cell in sorted(cells, key=lambda cell: cell[0].left):
        text = join_wrapped_text([phrase.text for phrase in cell])
        if rating := parse_rating(text, legend):
            labelled_ratings.append(rating)
        elif text.isdigit() and entry.quantity is None:
            entry.quantity = parse_count(text)
        else:
            content = _read_condition_cell(cell, legend)
            is_only_rating = content.rating is not None and not labelled_ratings
            quoted_ratings += [content.rating] if content.rating else []
            entry.add_detail(" ".join(content.details) if is_only_rating else text)
    return labelled_ratings or quoted_ratings[:1]


def _read_ticks(row: Row, columns: list[Column], page: Page) -> list[tuple[int, Rating]]:
    ticks = [column for column in columns if column.role == "tick"]
    ratings = []
    for phase in sorted({column.phase for column in ticks}):
        group = [column for column in ticks if column.phase == phase]
        texts = [" ".join(phrase.text for phrase in row.get_phrases(column)) for column in group]
        ticked = [index for index, text in enumerate(texts) if is_tick(text) or text.isdigit()]
        if len(ticked) == 1 and not page.is_scanned:
            index: int | None = ticked[0]
        else:
            regions = _get_tick_regions(row, group)
            is_overwritten = not page.is_scanned and any(
                len(phrase.text) > 4
                and phrase.measure_overlap(regions[0].left, regions[-1].right) > 1
                for phrase in [*row.names, *(phrase for _, phrase in row.cells)]
            )
            index = None if is_overwritten else find_inked_region(page, regions)
        if index is not None and (rating := group[index].rating):
            ratings.append((phase, rating))
    return ratings


def _get_tick_regions(row: Row, group: list[Column]) -> list[TextBox]:
    name = merge_boxes(row.names)
    top = max(row.top_rule + 1.5, name.top - 25) if row.top_rule else name.top - 2
    bottom = min(row.bottom_rule - 1.5, name.bottom + 25) if row.bottom_rule else name.bottom + 2
    pitch = min((b.label.centre_x - a.label.centre_x for a, b in pairwise(group)), default=20)
    return [
        TextBox("", column.left_rule + 2, top, column.right_rule - 2, bottom)
        if column.left_rule
        and column.right_rule
        and column.right_rule - column.left_rule < 3 * pitch
        else TextBox(
            "",
            min(column.label.left - 1, column.label.centre_x - pitch / 2 + 1),
            top,
            column.label.centre_x + pitch / 2 - 1,
            bottom,
        )
        for column in group
    ]
