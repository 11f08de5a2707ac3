"""Removes running headers and footers."""

import re
from collections import Counter

from palier.analysis.pdf_import.interpretation.conditions import CONDITION_LABEL
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.table.columns import parse_column
from palier.analysis.pdf_import.interpretation.vocabulary import (
    count_letters,
    find_leading_item,
    find_trailing_room,
    fold_text,
    parse_room_name,
)
from palier.analysis.pdf_import.page import Page

_MARGIN_RATIO = 0.12
_PAGE_NUMBER = re.compile(
    r"\bp(?:age|\.) ?\d+|^\W*\d+\s*(?:/|sur|of)\s*\d+\W*$|^(?:paraphes?|initials)\b"
)


def remove_running_lines(pages: list[Page], lines_by_page: list[list[Line]]) -> list[list[Line]]:
    """Remove page numbers, and margin lines that repeat on other pages."""
    keys_by_page = [
        {line: _build_key(line) for line in lines if _is_in_margin(line, page)}
        for page, lines in zip(pages, lines_by_page, strict=True)
    ]
    page_counts = Counter(key for keys in keys_by_page for key in set(keys.values()))
    body_keys = {
        _build_key(line)
        for lines, keys in zip(lines_by_page, keys_by_page, strict=True)
        for line in lines
        if line not in keys
    }

    def is_running(line: Line, key: str | None) -> bool:
        if key is None:
            return False
        if _PAGE_NUMBER.search(fold_text(line.text)):
            return True
        is_repeated = page_counts[key] >= 2 and key not in body_keys
        is_long = len(key) > 12 or count_letters(key) == 0
        return is_repeated and is_long and not _is_content(line)

    return [
        [line for line in lines if not is_running(line, keys.get(line))]
        for lines, keys in zip(lines_by_page, keys_by_page, strict=True)
    ]


def _is_content(line: Line) -> bool:
    """A table header, a room heading or a first row may also open several pages."""
    return bool(
        (
            find_leading_item(line.phrases[0].text)
            and len(line.phrases[0].text.split()) <= 4
            and not re.search(r"\d{3}", line.text)
        )
        or any(parse_room_name(p.text) or find_trailing_room(p.text) for p in line.phrases)
        or CONDITION_LABEL.search(fold_text(line.text))
        or sum(parse_column(phrase, {}) is not None for phrase in line.phrases) >= 2
    )


def _is_in_margin(line: Line, page: Page) -> bool:
    return not _MARGIN_RATIO < line.box.centre_y / page.height < 1 - _MARGIN_RATIO


def _build_key(line: Line) -> str:
    return re.sub(r"\d+", "0", fold_text(line.text))
