"""Lists the texts of a line that could be a heading."""

import re
from dataclasses import dataclass, replace

from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.styles import split_leading_run
from palier.analysis.pdf_import.interpretation.vocabulary import (
    clean_room_name,
    fold_text,
    is_room_note,
    parse_room_name,
)
from palier.analysis.pdf_import.page import TextBox, merge_boxes

_NUMBER_CELL = re.compile(r"\W*[\d.]*\W*|[ivx]{1,4}\W|(?:piece|room|local)\W*(?:n\W*)?\d*\W*")


@dataclass
class Title:
    box: TextBox
    line: Line
    rest: list[TextBox]
    """The other phrases of `line`, except notes about the room such as its floor area."""

    @property
    def text(self) -> str:
        return self.box.text

    def has_style_of(self, other: "Title") -> bool:
        """On a scan, where styles are estimates, the two must also be aligned."""
        first, second = self.box, other.box
        is_aligned = (
            abs(first.left - second.left) < 12 or abs(first.centre_x - second.centre_x) < 12
        )
        names = clean_room_name(first.text), clean_room_name(second.text)
        is_same_case = names[0].isupper() == names[1].isupper() or min(map(len, names)) <= 5
        return (
            first.style.matches(second.style)
            and is_same_case
            and bool(first.style.face or is_aligned)
        )


def list_titles(line: Line) -> list[Title]:
    """The first phrase, its leading words if they have their own style, and the last phrase."""
    first, *others = _merge_numbering(line.phrases)
    if first.is_rotated:
        return []
    first = _remove_misread_bullet(first)
    others = [phrase for phrase in others if not is_room_note(phrase.text)]
    titles = [Title(first, line, others)]
    run, rest = split_leading_run(first)
    if rest:
        titles.insert(0 if parse_room_name(run.text) else 1, Title(run, line, [rest, *others]))
    if others and parse_room_name(others[-1].text):
        titles.append(Title(others[-1], line, [first, *others[:-1]]))
    return titles


def _merge_numbering(phrases: list[TextBox]) -> list[TextBox]:
    if len(phrases) > 1 and _NUMBER_CELL.fullmatch(fold_text(phrases[0].text)):
        return [replace(merge_boxes(phrases[:2]), style=phrases[1].style), *phrases[2:]]
    if len(phrases) > 1 and phrases[1].text.isdigit() and parse_room_name(phrases[0].text):
        is_own_number = phrases[1].left - phrases[0].right < 1.2 * phrases[0].height
        return [merge_boxes(phrases[:2]), *phrases[2:]] if is_own_number else phrases
    return phrases


def _remove_misread_bullet(phrase: TextBox) -> TextBox:
    """Recognition turns a bullet or an icon before a room's name into a letter or two."""
    if phrase.style.face or len(phrase.words) < 2 or len(phrase.words[0].text) > 2:
        return phrase
    rest = merge_boxes(phrase.words[1:])
    return rest if parse_room_name(rest.text) and not parse_room_name(phrase.text) else phrase
