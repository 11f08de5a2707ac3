"""Groups words into phrases and lines, in reading order."""

import re
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise
from statistics import median

from palier.analysis.pdf_import.interpretation.conditions import CODE, CONDITION_LABEL
from palier.analysis.pdf_import.interpretation.vocabulary import fold_text, parse_room_name
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, Page, TextBox, merge_boxes

_MAX_SPACE = 0.62
"""In line heights. A wider gap between two words separates two cells."""
_MIN_JUSTIFIED_WORD_COUNT = 5
"""Of lower-case words. The labels of a header, which may be evenly spaced, are capitalized."""
_GAP_TOLERANCE = 1
_MAX_ROTATED_LINE_WIDTH = 18


@dataclass(eq=False)
class Line:
    phrases: list[TextBox]

    @cached_property
    def box(self) -> TextBox:
        return merge_boxes(self.phrases)

    @property
    def text(self) -> str:
        return self.box.text

    @property
    def delimited_text(self) -> str:
        """The text with a bar between phrases, unless their gaps come from justification."""
        gaps = [b.left - a.right for a, b in pairwise(self.box.words)]
        if len(gaps) >= 5 and sum(gap > 0.4 * self.box.height for gap in gaps) > len(gaps) / 2:
            return self.text
        text = " | ".join(phrase.text for phrase in self.phrases)
        return re.sub(r"(?<=[:=,;/(\[→–—-]) \||\| (?=[:=,;/)\]→–—-])", "", text)


def build_lines(page: Page) -> list[Line]:
    words = _remove_overprinted_words(page.words)
    rows = _group_by_row([word for word in words if not word.is_rotated])
    max_space = _estimate_max_space(rows) if page.is_scanned else _MAX_SPACE
    lines = [Line(_build_phrases(row, page, max_space)) for row in rows]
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


def _estimate_max_space(rows: list[list[TextBox]]) -> float:
    """A scan does not tell a space from a narrow gap between cells, but most gaps are spaces."""
    gaps = [(b.left - a.right) / a.height for row in rows for a, b in pairwise(row)]
    spaces = [gap for gap in gaps if gap < 1]
    return max(0.48, 1.6 * median(spaces)) if len(spaces) >= 10 else _MAX_SPACE


def _build_phrases(row: list[TextBox], page: Page, max_space: float) -> list[TextBox]:
    if _is_justified_text(row):
        return [merge_boxes(row)]
    groups = [[row[0]]]
    for previous, word in pairwise(row):
        is_bullet = previous.text == "•" or (previous is row[0] and previous.text in "-–*")
        is_bulleted = is_bullet and word.left - previous.right < 2.5 * word.height
        if not is_bulleted and _starts_cell(previous, word, page, max_space):
            groups.append([])
        groups[-1].append(word)
    return [merge_boxes(group) for group in groups]


def _is_justified_text(row: list[TextBox]) -> bool:
    """Justification widens all spaces of a line equally, up to the width of a gap between cells."""
    lower_case_count = sum(word.text[0].islower() for word in row)
    if lower_case_count < _MIN_JUSTIFIED_WORD_COUNT:
        return False
    gaps = [b.left - a.right for a, b in pairwise(row)]
    return max(gaps) - min(gaps) < _GAP_TOLERANCE


def _starts_cell(previous: TextBox, word: TextBox, page: Page, max_space: float) -> bool:
    gap = (word.left - previous.right) / max(previous.height, word.height)
    # Headings are often set with wide spaces.
    may_be_heading = word.text.isupper() or (word.text.isdigit() and previous.is_bold)
    if gap > (max(max_space, _MAX_SPACE) if may_be_heading else max_space):
        return True
    if gap <= (0.15 if word.text[0].isupper() and not page.is_scanned else 0.3):
        return False
    if gap > 0.3 and not word.follows_space and previous.text not in (CHECKED_BOX, EMPTY_BOX):
        return True
    return bool(
        page.find_vertical_rules(previous.right, word.top - 1, word.left + 0.5, word.bottom + 1)
    )


def _build_rotated_lines(words: list[TextBox], page: Page) -> list[Line]:
    """Rotated words are in reading order, so a phrase is a run of neighbouring words."""
    phrases: list[TextBox] = []
    for word in words:
        if phrases and _is_same_rotated_line(phrases[-1], word):
            phrases[-1] = merge_boxes([phrases[-1], word])
        else:
            phrases.append(merge_boxes([word]))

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
            and not all(map(_is_whole_label, (previous, phrase)))
            and not page.find_vertical_rules(
                previous.right - 2, phrase.top - 2, phrase.left + 2, phrase.bottom + 2
            )
        ):
            labels[-1] = merge_boxes([previous, phrase])
        else:
            labels.append(phrase)
    return labels


def _is_whole_label(box: TextBox) -> bool:
    return bool(CONDITION_LABEL.search(fold_text(box.text)) or re.fullmatch(CODE, box.text))


def _convert_side_label(label: TextBox, page: Page) -> Line:
    """Turn a room name printed sideways along its rows into a heading at the top of its cell."""
    rules = page.find_horizontal_rules(label.left - 1, 0, label.right + 1, label.top - 1)
    top = rules[-1] if rules else label.top
    style = replace(label.style, is_bold=True)
    return Line(
        [merge_boxes([TextBox(label.text, label.left, top - 5, label.right, top + 5, style)])]
    )
