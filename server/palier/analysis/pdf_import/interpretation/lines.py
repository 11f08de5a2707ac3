"""Groups words into phrases and lines, and removes running headers and footers."""

import re
from collections import Counter
from dataclasses import dataclass, replace
from functools import cached_property

from palier.analysis.pdf_import.interpretation.conditions import CONDITION_LABEL
from palier.analysis.pdf_import.interpretation.vocabulary import (
    correct_room_word,
    find_leading_item,
    fold_text,
    parse_room_name,
)
from palier.analysis.pdf_import.page import Page, TextBox, merge_boxes

_PHRASE_GAP = 0.62
"""In line heights. A wider gap between two words separates two cells."""
_MAX_ROTATED_LINE_WIDTH = 18
_MARGIN_RATIO = 0.12
_PAGE_NUMBER = re.compile(r"\bpage \d+|^\W*\d+\s*(?:/|sur|of)\s*\d+\W*$|^paraphes?\b")


@dataclass(eq=False)
class Line:
    phrases: list[TextBox]

    @cached_property
    def box(self) -> TextBox:
        return merge_boxes(self.phrases)

    @property
    def text(self) -> str:
        return self.box.text


def build_lines(page: Page) -> list[Line]:
    words = _remove_overprinted_words(page.words)
    if page.is_scanned:
        words = [replace(word, text=correct_room_word(word.text)) for word in words]
    rows = _group_by_row([word for word in words if not word.is_rotated])
    lines = [Line(_build_phrases(row, page)) for row in rows]
    lines += _build_rotated_lines([word for word in words if word.is_rotated], page)
    return sorted(lines, key=lambda line: line.box.centre_y)


def _remove_overprinted_words(words: list[TextBox]) -> list[TextBox]:
    """Some producers imitate bold type by printing a word twice."""
    unique = {(word.text, round(word.left / 3), round(word.top / 3)): word for word in words}
    return list(unique.values())


def _group_by_row(words: list[TextBox]) -> list[list[TextBox]]:
    rows: list[list[TextBox]] = []
    for word in sorted(words, key=lambda word: word.centre_y):
        first = rows[-1][0] if rows else None
        if first and word.centre_y - first.centre_y < 0.4 * min(word.height, first.height):
            rows[-1].append(word)
        else:
            rows.append([word])
    return [sorted(row, key=lambda word: word.left) for row in rows]


def _build_phrases(row: list[TextBox], page: Page) -> list[TextBox]:
    groups = [[row[0]]]
    for word in row[1:]:
        previous = groups[-1][-1]
        gap = word.left - previous.right
        height = max(previous.height, word.height)
        is_new_cell = gap > _PHRASE_GAP * height or (
            gap > 0.3 * height
            and page.find_vertical_rules(
                previous.right, word.top - 1, word.left + 0.5, word.bottom + 1
            )
        )
        if is_new_cell and not (len(groups[-1]) == 1 and previous.text in "•-–*"):
            groups.append([word])
        else:
            groups[-1].append(word)
    return [merge_boxes(group) for group in groups]


def _build_rotated_lines(words: list[TextBox], page: Page) -> list[Line]:
    """Rotated words are in reading order, so a phrase is a run of neighbouring words."""
    phrases: list[TextBox] = []
    for word in words:
        if phrases and _is_same_rotated_line(phrases[-1], word):
            phrases[-1] = merge_boxes([phrases[-1], word])
        else:
            phrases.append(word)

    for phrase in phrases:
        # A diagonal label belongs to the column in which it starts.
        phrase.right = min(phrase.right, phrase.left + _MAX_ROTATED_LINE_WIDTH)

    lines: list[Line] = []
    bands: list[list[TextBox]] = []
    for phrase in sorted(phrases, key=lambda phrase: phrase.top):
        if phrase.left < 0.2 * page.width and parse_room_name(phrase.text):
            lines.append(_convert_side_label(phrase, page))
        elif bands and phrase.top < max(other.bottom for other in bands[-1]):
            bands[-1].append(phrase)
        else:
            bands.append([phrase])
    return lines + [Line(_merge_wrapped_labels(band, page)) for band in bands]


def _is_same_rotated_line(phrase: TextBox, word: TextBox) -> bool:
    last = (phrase.words or [phrase])[-1]
    vertical_gap = max(last.top, word.top) - min(last.bottom, word.bottom)
    is_vertical_neighbour = abs(last.centre_x - word.centre_x) < 2 and vertical_gap < 8
    is_diagonal_neighbour = word.bottom < last.bottom - 5 and (
        abs(word.left - last.right) < 9 and abs(word.bottom - last.top) < 9
    )
    return is_vertical_neighbour or is_diagonal_neighbour


def _merge_wrapped_labels(band: list[TextBox], page: Page) -> list[TextBox]:
    labels: list[TextBox] = []
    for phrase in sorted(band, key=lambda phrase: phrase.left):
        previous = labels[-1] if labels else None
        if (
            previous
            and phrase.left - previous.right < 5
            and not all(CONDITION_LABEL.search(fold_text(box.text)) for box in (previous, phrase))
            and not page.find_vertical_rules(
                previous.right - 2, phrase.top - 2, phrase.left + 2, phrase.bottom + 2
            )
        ):
            labels[-1] = merge_boxes([previous, phrase])
        else:
            labels.append(phrase)
    return labels


def _convert_side_label(label: TextBox, page: Page) -> Line:
    """Turn a room name printed sideways along its rows into a heading at the top of its cell."""
    rules = page.find_horizontal_rules(label.left - 1, 0, label.right + 1, label.top - 1)
    top = rules[-1] if rules else label.top
    return Line([TextBox(label.text, label.left, top - 5, label.right, top + 5, is_bold=True)])


def remove_running_lines(pages: list[Page], lines_by_page: list[list[Line]]) -> list[list[Line]]:
    """Remove page numbers, and margin lines that repeat on other pages."""
    keys_by_page = [
        {line: _build_margin_key(line) for line in lines if _is_in_margin(line, page)}
        for page, lines in zip(pages, lines_by_page, strict=True)
    ]
    page_counts = Counter(key for keys in keys_by_page for key in set(keys.values()))

    def is_running(line: Line, key: tuple[str, int] | None) -> bool:
        if key is None:
            return False
        if _PAGE_NUMBER.search(fold_text(line.text)):
            return True
        first_text = line.phrases[0].text
        is_content = (
            find_leading_item(first_text)
            or any(parse_room_name(phrase.text) for phrase in line.phrases)
            or CONDITION_LABEL.search(key[0])
            or re.search(
                r"\betat\b(?! des lieux)|observation|commentaire|condition(?! rep)", key[0]
            )
        )
        return (
            page_counts[key] >= 2
            and (len(key[0]) > 12 or key[0].strip("- ") == "0")
            and not is_content
        )

    return [
        [line for line in lines if not is_running(line, keys.get(line))]
        for lines, keys in zip(lines_by_page, keys_by_page, strict=True)
    ]


def _is_in_margin(line: Line, page: Page) -> bool:
    return not _MARGIN_RATIO < line.box.centre_y / page.height < 1 - _MARGIN_RATIO


def _build_margin_key(line: Line) -> tuple[str, int]:
    return re.sub(r"\d+", "0", fold_text(line.text)), round(line.box.centre_y / 20)
