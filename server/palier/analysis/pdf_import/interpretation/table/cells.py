"""Reads the cells of one row into an entry."""

import re
from dataclasses import replace

from palier.analysis.pdf_import.interpretation.conditions import (
    Legend,
    Rating,
    extract_rating,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.entries import (
    ATTRIBUTE_LABEL,
    QUANTITY_FIELD,
    Entry,
    create_entry,
    join_wrapped_text,
    parse_count,
)
from palier.analysis.pdf_import.interpretation.styles import split_leading_run
from palier.analysis.pdf_import.interpretation.table.columns import Column, has_phase
from palier.analysis.pdf_import.interpretation.table.grids import read_ticks
from palier.analysis.pdf_import.interpretation.table.rows import Row
from palier.analysis.pdf_import.interpretation.ticks import is_tick, read_options
from palier.analysis.pdf_import.interpretation.vocabulary import count_letters, fold_text
from palier.analysis.pdf_import.page import Page, TextBox, merge_boxes

_MISREAD_CODES = {
    "0": "O",
    "8": "B",
    "T8": "TB",
    "7B": "TB",
    "l": "1",
    "I": "1",
    "O": "D",
    "S": "5",
    "Cc": "C",
}
"""What Tesseract returns for a code that is alone in its cell."""
_RATING_FRAGMENT = re.compile(r"etat|tres|hors|.*→")
_NO_DEFECT = re.compile(r"ok|r\.?a\.?s\.?|rien a signaler|conforme|fonctionne|fonctionnel(?:le)?")
_UNCHANGED = re.compile(
    r"idem|identique|inchange|conforme|same|as (?:at )?check.in|no change|unchanged|=|\""
)


def read_row(row: Row, columns: list[Column], page: Page, legend: Legend) -> Entry:
    entry = _read_name_cell(row)
    ratings = read_ticks(row, columns, page) if row.names or row.has_value else []
    remarks: list[tuple[int, str]] = []
    latest_details: list[str] = []
    for column in columns:
        phrases = row.get_phrases(column)
        may_have_options = column.role in ("condition", "mixed", "description")
        if may_have_options and (options := read_options(phrases, page, legend)):
            chosen, phrases = options[0], [merge_boxes(options[1])] if options[1] else []
            ratings += [(column.phase, chosen)] if chosen else []
        text = join_wrapped_text([phrase.text for phrase in phrases])
        if not text or column.role in ("ignored", "room"):
            continue
        if column.role == "quantity" and parse_count(text) is not None:
            entry.quantity = parse_count(text)
        elif column.role == "flag":
            entry.add_detail(_describe_flag(column, text))
        elif column.role == "tick":
            remarks += [(0, text)] if len(text) > 3 else []
        elif column.role == "condition":
            if ratings and _UNCHANGED.fullmatch(fold_text(text)):
                continue
            cell = _read_condition_cell(_select_latest_phase(row, column, phrases), legend)
            if cell.rating:
                ratings.append((column.phase, cell.rating))
                entry.is_move_out = cell.is_move_out or _find_move_out_label(row) is not None
            elif _NO_DEFECT.fullmatch(fold_text(text)) and not ratings:
                ratings.append((column.phase, Rating("good")))
            elif _RATING_FRAGMENT.fullmatch(fold_text(text)):
                ratings = []  # The rest of the latest rating is on another page.
            latest_details = cell.details or latest_details
        elif column.role == "mixed":
            ratings += [(0, rating) for rating in read_mixed_cells(entry, phrases, legend)]
        else:
            remarks.append((column.phase, text))

    entry.rating = _choose_latest_rating(ratings, remarks)
    entry.details += latest_details
    _add_remarks(entry, remarks, columns, legend)
    return entry


def _choose_latest_rating(
    ratings: list[tuple[int, Rating]], remarks: list[tuple[int, str]]
) -> Rating | None:
    """A move-out remark may be the only place that states the later condition."""
    if not ratings:
        return None
    rated_phase, rating = max(reversed(ratings), key=lambda pair: pair[0])
    later = (extract_rating(text, {})[0] for phase, text in remarks if phase > rated_phase)
    return next(filter(None, later), rating)


def _add_remarks(
    entry: Entry, remarks: list[tuple[int, str]], columns: list[Column], legend: Legend
) -> None:
    """In a table without a condition column, the latest remark gives the rating."""
    if not any(column.role in ("condition", "tick") for column in columns):
        for _, text in sorted(remarks, key=lambda pair: -pair[0]):
            entry.add_text(text, legend)
        return
    for _, text in remarks:
        if parse_rating(text, legend):
            entry.add_text(text, legend)
        else:
            entry.add_detail(text)


def _select_latest_phase(row: Row, column: Column, phrases: list[TextBox]) -> list[TextBox]:
    """One cell may hold both phases: on a line labelled "Sortie", or on each side of a slash."""
    if "/" in column.label.text and has_phase(column.label.text):
        return [replace(phrase, text=phrase.text.replace("/", "→")) for phrase in phrases]
    label = _find_move_out_label(row)
    move_out_phrases = [
        box for box in phrases if label and box is not label and box.centre_y > label.top
    ]
    return move_out_phrases or phrases


def _find_move_out_label(row: Row) -> TextBox | None:
    labels = (box for _, box in row.cells if fold_text(box.text).strip(" :") in ("sortie", "s"))
    return next(labels, None)


def _read_name_cell(row: Row) -> Entry:
    """Words in another style after the name, and the lines under it, describe the item."""
    if not row.names:
        return Entry("")
    cell = merge_boxes(row.names)
    name, suffix = split_leading_run(cell)
    has_suffix = suffix and count_letters(name.text) >= 3 and not QUANTITY_FIELD.search(cell.text)
    entry = create_entry(
        name.text if has_suffix else join_wrapped_text([b.text for b in row.names])
    )
    entry.add_detail(suffix.text if suffix and has_suffix else "")
    entry.add_note(join_wrapped_text([box.text for box in row.notes]))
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
    if not has_phase(" ".join(texts)):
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


def _describe_flag(column: Column, text: str) -> str:
    if is_tick(text) or fold_text(text) in ("oui", "yes", "ok"):
        return column.label.text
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
            if content.rating and has_phase(text.partition(":")[0]) and ":" in text:
                labelled_ratings.append(content.rating)
                continue
            is_only_rating = content.rating is not None and not labelled_ratings
            quoted_ratings += [content.rating] if content.rating else []
            entry.add_detail(" ".join(content.details) if is_only_rating else text)
    return labelled_ratings or quoted_ratings[:1]
