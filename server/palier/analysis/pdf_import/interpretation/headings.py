"""Tells headings from items. "Bureau" and "WC" are both, so the type style decides."""

import re
from collections.abc import Iterable
from statistics import median
from typing import Literal

from palier.analysis.pdf_import.interpretation.conditions import DEFAULT_LEGEND, extract_rating
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SectionKind,
    clean_room_name,
    find_leading_item,
    find_section_kind,
    fold_text,
    is_category,
    is_report_title,
    parse_room_name,
    remove_numbering,
)
from palier.analysis.pdf_import.page import TextBox, merge_boxes

Heading = tuple[SectionKind | Literal["room"], str | None]

_HEADING_NOTE = re.compile(r"\W*(?:\d+(?:[.,]\d+)? ?m|surface|etat general|\d+ (?:photo|element))")


class HeadingClassifier:
    def __init__(self, lines: list[Line]) -> None:
        names = [line.phrases[0] for line in lines if find_leading_item(line.phrases[0].text)]
        names = [name for name in names if not parse_room_name(name.text)]
        self._body_height = median(name.height for name in names) if names else 0
        self._is_body_bold = sum(name.is_bold for name in names) > len(names) / 2
        self._is_body_upper_case = sum(name.text.isupper() for name in names) > len(names) / 2
        self._room_headings = self._select_room_titles(filter(None, map(_get_title, lines)))
        self._leading_rooms = self._select_room_titles(line.phrases[0] for line in lines)

    def _select_room_titles(self, titles: Iterable[TextBox]) -> list[TextBox]:
        return [
            title
            for title in titles
            if parse_room_name(title.text)
            and not find_leading_item(clean_room_name(title.text))
            and self._is_emphasised(title)
            and not title.text[0].islower()
        ]

    def classify(self, line: Line, precedes_table: bool, is_in_room: bool) -> Heading | None:
        title = _get_title(line)
        if title is None:
            return self._classify_section(line, is_in_room)
        is_emphasised = self._is_emphasised(title)
        has_room_style = is_emphasised and _has_style(title, self._room_headings)
        if room_name := parse_room_name(title.text):
            if find_leading_item(room_name):
                is_room = has_room_style if self._room_headings else is_emphasised
                is_plain_heading = not self._room_headings and title.text.endswith(":")
                heads_table = precedes_table and (is_emphasised or not self._room_headings)
                return ("room", room_name) if is_room or heads_table or is_plain_heading else None
            is_wrapped_text = title.text[0].islower() or title.text.endswith(".")
            if is_wrapped_text:
                is_room = has_room_style or (precedes_table and not self._room_headings)
            else:
                is_room = is_emphasised or precedes_table or not self._room_headings
            return ("room", room_name) if is_room else None
        if find_section_kind(title.text):
            return self._classify_section(line, is_in_room)

        name = clean_room_name(title.text)
        is_short = 0 < len(name.split()) <= 6 and not re.search(r"[:=]", name)
        if (
            not is_short
            or name[0].islower()
            or is_report_title(name)
            or sum(map(str.isalpha, name)) < 3
        ):
            return None
        if has_room_style and (precedes_table or not find_leading_item(name)):
            return "room", name
        is_subheading = is_in_room and (is_category(name) or find_leading_item(name))
        if precedes_table and is_emphasised and not is_subheading and not self._room_headings:
            return "room", name
        if precedes_table and is_emphasised and not is_in_room:
            return "room", name
        return None

    def find_embedded_room(self, line: Line) -> TextBox | None:
        """An emphasised room name that shares its line with other text."""
        if len(line.phrases) < 2:
            return None
        for phrase in (line.phrases[0], line.phrases[-1]):
            name = parse_room_name(phrase.text)
            if not name or phrase.is_rotated or not self._is_emphasised(phrase):
                continue
            if not find_leading_item(name) or _has_style(phrase, self._leading_rooms):
                return phrase
        return None

    def _classify_section(self, line: Line, is_in_room: bool) -> Heading | None:
        label = line.phrases[0]
        kind = find_section_kind(label.text)
        if kind is None or label.text[0].islower() or extract_rating(line.text, DEFAULT_LEGEND)[0]:
            return None
        # "Clés" may be a row in the table of the entrance.
        is_row = is_in_room and self._room_headings and not self._is_emphasised(label)
        return (
            None
            if is_row and kind in ("keys", "meters") and ":" not in label.text
            else (kind, None)
        )

    def _is_emphasised(self, title: TextBox) -> bool:
        return (
            title.height > 1.14 * self._body_height
            or (title.is_bold and not self._is_body_bold)
            or (title.text.isupper() and len(title.text) > 3 and not self._is_body_upper_case)
        )


def _has_style(title: TextBox, examples: list[TextBox]) -> bool:
    return any(
        abs(title.height - other.height) < 0.08 * other.height
        and title.is_bold == other.is_bold
        and (abs(title.left - other.left) < 12 or abs(title.centre_x - other.centre_x) < 12)
        and (title.text.isupper() == other.text.isupper() or len(remove_numbering(title.text)) <= 5)
        for other in examples
    )


def _get_title(line: Line) -> TextBox | None:
    """The line's text when it has a single cell, apart from numbering and a floor area."""
    phrases = line.phrases
    if len(phrases) > 1 and re.fullmatch(
        r"\W*\d*\W*|(?:piece|room)\W*\d*\W*", fold_text(phrases[0].text)
    ):
        phrases = [merge_boxes(phrases[:2]), *phrases[2:]]
    has_only_notes = all(_HEADING_NOTE.match(fold_text(phrase.text)) for phrase in phrases[1:])
    return phrases[0] if has_only_notes and not phrases[0].is_rotated else None
