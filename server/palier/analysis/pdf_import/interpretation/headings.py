"""Tells headings from items. "Bureau" and "WC" are both, so style and position decide."""

import re
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from itertools import takewhile
from typing import Literal

from palier.analysis.pdf_import.interpretation.conditions import Legend, extract_rating
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.styles import ItemStyle
from palier.analysis.pdf_import.interpretation.table.columns import find_role
from palier.analysis.pdf_import.interpretation.ticks import is_tick
from palier.analysis.pdf_import.interpretation.titles import Title, list_titles
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SURFACE_KEYS,
    SectionKind,
    clean_room_name,
    count_letters,
    find_entered_room,
    find_leading_item,
    find_section_kind,
    find_trailing_room,
    fold_text,
    is_category,
    is_report_title,
    is_room_only,
    parse_room_name,
    remove_numbering,
)
from palier.analysis.pdf_import.page import TextBox

HeadingKind = SectionKind | Literal["room", "item"]

_LOOKAHEAD_LINE_COUNT = 9
_MAX_TITLE_WORD_COUNT = 7
_ROOM_LABEL = re.compile(r"\W*(?:piece|room)\b.*[:–—-]")


@dataclass
class Heading:
    kind: HeadingKind
    name: str | None = None
    content: list[TextBox] = field(default_factory=list)
    """The text beside the heading, when it is the room's first item."""


@dataclass
class Context:
    """What surrounds the line to classify."""

    precedes_table: bool
    room_lines: list[Line]
    """The lines of the current room so far. Empty outside a room."""
    follows_item_heading: bool


class HeadingClassifier:
    def __init__(self, lines: list[Line], item_style: ItemStyle, legend: Legend) -> None:
        self._lines = lines
        self._indices = {line: index for index, line in enumerate(lines)}
        self._text_counts = Counter(line.phrases[0].text for line in lines)
        self._item_style = item_style
        self._legend = legend
        self._room_titles = self._find_room_titles()

    def _find_room_titles(self) -> list[Title]:
        """The headings that are rooms beyond doubt. Their style identifies the others."""
        titles = [
            title
            for line in self._lines
            for title in list_titles(line)
            if is_room_only(title.text)
            and self._is_emphasised(title)
            and not title.text[0].islower()
            and self._introduces_items(title)
        ]
        counts = [
            len({other.text for other in titles if title.has_style_of(other)}) for title in titles
        ]
        return [
            title for title, count in zip(titles, counts, strict=True) if 3 * count > max(counts)
        ]

    def classify_line(self, line: Line, context: Context) -> Heading | None:
        if self._is_item_heading(line, context):
            return Heading("item", remove_numbering(line.text))
        if not self._room_titles and (name := find_entered_room(line.text)):
            return Heading("room", name, line.phrases)
        titles = list_titles(line)
        for title in titles:
            if parse_room_name(title.text) and self._is_room_heading(title, context):
                return _create_room_heading(title)
        if name := self._find_plain_room(line, context):
            return Heading("room", name)
        if titles and (kind := self._find_section_kind(titles[0], context)):
            return Heading(kind)
        for title in titles:
            if self._is_unknown_room(title, context):
                return _create_room_heading(title)
        return None

    def _is_room_heading(self, title: Title, context: Context) -> bool:
        """Whether `title`, which names a room, is a heading and not an item or a remark."""
        if not title.rest and _ROOM_LABEL.match(fold_text(title.text)):
            return True
        is_emphasised, has_room_style = self._is_emphasised(title), self._has_room_style(title)
        looks_like_item = not is_emphasised and title.box.style.matches(self._item_style.style)
        if title.rest:
            is_styled = has_room_style if self._room_titles else is_emphasised
            return is_styled and not looks_like_item and self._introduces_items(title)
        is_unambiguous = is_room_only(title.text)
        if looks_like_item and not is_unambiguous and self._overlaps_neighbour(title.line):
            return False
        if (has_room_style and is_emphasised) or self._restarts_list(title.line, context):
            return True

        is_wrapped_text = title.text[0].islower() or (
            title.text.endswith(".") and " " in title.text
        )
        if is_wrapped_text and (self._room_titles or not context.precedes_table):
            return False
        if self._room_titles and title.box.style.differs_from(self._room_titles[0].box.style):
            return is_emphasised and is_unambiguous and self._introduces_items(title)
        if context.precedes_table or self._precedes_surface(title.line) or has_room_style:
            return True
        if self._room_titles:
            return is_emphasised and is_unambiguous
        return is_emphasised or is_unambiguous or title.text.endswith(":")

    def _find_plain_room(self, line: Line, context: Context) -> str | None:
        """Where no heading stands out, any room name right before a list of items is one."""
        if self._room_titles or not (context.precedes_table or self._precedes_surface(line)):
            return None
        if self._has_rating(line.text) or find_leading_item(line.text):
            return None
        names = (parse_room_name(box.text) or find_trailing_room(box.text) for box in line.phrases)
        return next(filter(None, names), None)

    def _find_section_kind(self, title: Title, context: Context) -> SectionKind | None:
        kind = find_section_kind(title.text)
        if kind is None or title.text[0].islower() or self._has_rating(title.line.text):
            return None
        # "Clés" may be a row in the table of the entrance.
        is_plain = self._room_titles and not self._is_emphasised(title) and ":" not in title.text
        return None if is_plain and context.room_lines and kind in ("keys", "meters") else kind

    def _is_unknown_room(self, title: Title, context: Context) -> bool:
        """Whether `title` heads a room whose name is not in the vocabulary."""
        name = clean_room_name(title.text)
        if not (self._is_emphasised(title) and _may_name_room(name)):
            return False
        is_subheading = context.room_lines and (is_category(name) or find_leading_item(name))
        # A title that several rooms have is a category or a column label.
        is_repeated = self._text_counts[title.line.phrases[0].text] > 2
        is_measured = bool(title.box.style.face)
        if title.rest:
            is_first = title.box.left <= title.line.box.left + 30
            is_styled = is_measured and is_first and self._has_room_style(title)
            return (
                is_styled and not (is_subheading or is_repeated) and self._introduces_items(title)
            )
        if self._has_room_style(title):
            is_large = is_measured and title.box.style.size > 1.2 * self._item_style.style.size
            return is_large or not (is_subheading or is_repeated)
        if is_subheading:
            return False
        if self._restarts_list(title.line, context):
            return not is_repeated
        precedes_items = context.precedes_table or (
            self._precedes_surface(title.line)
            and not is_category(name)
            and not find_leading_item(name)
        )
        return precedes_items and not (context.room_lines and self._room_titles)

    def _is_item_heading(self, line: Line, context: Context) -> bool:
        """In a report that is arranged by item, "Murs" heads one row per room."""
        is_title = len(line.phrases) == 1 and (line.box.is_bold or line.text.isupper())
        is_item = find_leading_item(remove_numbering(line.text)) and not parse_room_name(line.text)
        if self._room_titles or not is_title or not (is_item or context.follows_item_heading):
            return False
        if self._has_rating(line.text) or self._overlaps_neighbour(line):
            return False
        rows = [
            row for row in self._get_next_lines(line, 2) if find_role(row.phrases[0].text) != "room"
        ]
        return any(
            parse_room_name(row.phrases[0].text.partition(":")[0])
            and (len(row.phrases) > 1 or ":" in row.text)
            for row in rows[:1]
        )

    def _introduces_items(self, title: Title) -> bool:
        following = self._get_next_lines(title.line, _LOOKAHEAD_LINE_COUNT)
        neighbours = [*title.rest, *(line.phrases[0] for line in following[:1])]
        if fold_text(title.text).startswith("entree") and any(
            re.match(r"(?:a la )?sortie", fold_text(box.text)) for box in neighbours
        ):
            return False  # It labels the move-in value.
        if not title.rest:
            return any(find_leading_item(w.text) for line in following for w in line.box.words)
        if len(following) >= 2 and all(
            parse_room_name(line.phrases[0].text) for line in following[:2]
        ):
            return False  # It is a row in a list of rooms.
        phrases = title.rest + [phrase for line in following for phrase in line.phrases]
        is_rated = any(self._has_rating(box.text) or is_tick(box.text) for box in phrases)
        return _has_item(phrases) and (is_rated or not _has_item(title.rest))

    def _restarts_list(self, line: Line, context: Context) -> bool:
        """Whether the next lines list the floor, walls or ceiling that the current room has."""
        following = takewhile(
            lambda other: not parse_room_name(other.phrases[0].text), self._get_next_lines(line, 6)
        )
        return len(_collect_surfaces(following) & _collect_surfaces(context.room_lines)) >= 2

    def _precedes_surface(self, line: Line) -> bool:
        """The list of a room nearly always starts with its floor, walls or ceiling."""
        return bool(_collect_surfaces(self._get_next_lines(line, 1)))

    def _overlaps_neighbour(self, line: Line) -> bool:
        """The cells of a row are on several lines when some of them wrap."""
        index = self._indices[line]
        return any(
            other is not line
            and abs(other.box.centre_y - line.box.centre_y) < 0.7 * line.box.height
            for other in self._lines[max(0, index - 1) : index + 2]
        )

    def _get_next_lines(self, line: Line, count: int) -> list[Line]:
        start = self._indices[line] + 1
        return self._lines[start : start + count]

    def _is_emphasised(self, title: Title) -> bool:
        return self._item_style.is_emphasised(title.box)

    def _has_room_style(self, title: Title) -> bool:
        return any(map(title.has_style_of, self._room_titles))

    def _has_rating(self, text: str) -> bool:
        return extract_rating(text, self._legend)[0] is not None


def _create_room_heading(title: Title) -> Heading:
    return Heading("room", clean_room_name(title.text), title.rest if _has_item(title.rest) else [])


def _may_name_room(name: str) -> bool:
    return (
        count_letters(name) >= 3
        and len(name.split()) <= _MAX_TITLE_WORD_COUNT
        and not name[0].islower()
        and not re.search(r"[:=]", name)
        and not (is_report_title(name) or find_role(name) == "condition")
        and not extract_rating(name, {})[0]
    )


def _has_item(phrases: list[TextBox]) -> bool:
    return any(find_leading_item(word.text) for phrase in phrases for word in phrase.words[:3])


def _collect_surfaces(lines: Iterable[Line]) -> set[str]:
    items = (find_leading_item(line.phrases[0].text) for line in lines)
    return {item.key for item in items if item and item.key in SURFACE_KEYS}
