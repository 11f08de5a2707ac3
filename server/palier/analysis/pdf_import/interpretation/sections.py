"""Walks through a document's blocks, and gives the lines under each heading to a reader."""

from dataclasses import dataclass, field
from itertools import dropwhile

from palier.analysis.pdf_import.interpretation.blocks import Block
from palier.analysis.pdf_import.interpretation.bodies import read_body, read_rooms_of_item
from palier.analysis.pdf_import.interpretation.conditions import Legend
from palier.analysis.pdf_import.interpretation.entries import Entry
from palier.analysis.pdf_import.interpretation.free_text import read_free_text
from palier.analysis.pdf_import.interpretation.headings import (
    Context,
    Heading,
    HeadingClassifier,
    HeadingKind,
)
from palier.analysis.pdf_import.interpretation.legend import is_legend_line
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.styles import ItemStyle
from palier.analysis.pdf_import.interpretation.table.columns import Column, find_column
from palier.analysis.pdf_import.interpretation.table.headers import Header, HeaderFinder
from palier.analysis.pdf_import.interpretation.vocabulary import (
    clean_room_name,
    find_section_kind,
    is_category,
    parse_room_name,
)
from palier.analysis.pdf_import.page import TextBox

_MAX_INTRODUCTION_LINE_COUNT = 3


@dataclass
class Section:
    """The content under one heading. A room without a name holds the items under no heading."""

    kind: HeadingKind
    name: str | None = None
    entries: list[Entry] = field(default_factory=list)
    lines: list[Line] = field(default_factory=list)
    has_condition_column: bool = False
    is_summary: bool = False
    """The entries are used only if no other section has a rating, since they may repeat it."""


class SectionReader:
    def __init__(self, blocks: list[Block], item_style: ItemStyle, legend: Legend) -> None:
        lines = [line for block in blocks for line in block.lines]
        self._blocks = blocks
        self._legend = legend
        self._item_style = item_style
        self._headings = HeadingClassifier(lines, self._item_style, legend)
        self._sections = [Section("room")]
        self._columns: list[Column] | None = None
        self._columns_left = 0.0
        self._was_beside_another = False
        self._has_rooms_in_headers = False

    def read_sections(self) -> list[Section]:
        for block in self._blocks:
            self._read_block(block)
        return self._sections

    def _read_block(self, block: Block) -> None:
        self._move_columns(block)
        headers = {
            block.lines.index(header.lines[0]): header
            for header in HeaderFinder(block, self._item_style, self._legend).find_headers()
        }
        header_lines = {line for header in headers.values() for line in header.lines}
        body: list[Line] = []
        for index, line in enumerate(block.lines):
            if header := headers.get(index):
                if _is_table_caption(body):
                    self._sections[-1].lines += body
                else:
                    self._read_body(body, block)
                body = []
                self._start_table(header)
            elif line in header_lines:
                continue
            elif heading := self._find_heading(line, headers.get(index + 1), body):
                self._read_body(body, block)
                body = [Line(heading.content)] if heading.content else []
                self._sections.append(Section(heading.kind, heading.name, lines=[line]))
            else:
                body.append(line)
        self._read_body(body, block)

    def _find_heading(
        self, line: Line, next_header: Header | None, body: list[Line]
    ) -> Heading | None:
        section, room = self._sections[-1], self._find_open_room()
        context = Context(
            precedes_table=next_header is not None and next_header.has_condition_column,
            room_lines=room.lines + body if room else [],
            follows_item_heading=section.kind == "item",
        )
        heading = self._headings.classify_line(line, context)
        if heading and heading.kind == "room" and not next_header:
            return (
                None if section.kind == "item" or self._is_room_cell(line.phrases[0]) else heading
            )
        return heading

    def _find_open_room(self) -> Section | None:
        """The current room. It may go on after a few lines of remarks under their own heading."""
        *earlier, section = self._sections
        if section.name:
            return section
        is_short_note = (
            section.kind == "other" and len(section.lines) <= _MAX_INTRODUCTION_LINE_COUNT
        )
        return earlier[-1] if is_short_note and earlier[-1].name else None

    def _is_room_cell(self, phrase: TextBox) -> bool:
        """A cell of a room column is not a heading, even when it is alone on its line."""
        if not self._columns or phrase.style.size > 1.3 * self._item_style.style.size:
            return False
        column = find_column(phrase, self._columns)
        later_columns = self._columns[self._columns.index(column) + 1 :]
        return column.role == "room" and all(
            phrase.right < (other.left_rule or other.label.centre_x) for other in later_columns
        )

    def _move_columns(self, block: Block) -> None:
        """A table that continues in another column of the page keeps its proportions."""
        offset = block.left - self._columns_left
        if self._columns and abs(offset) > 120 and (block.gutter or self._was_beside_another):
            self._columns = [column.shift(offset) for column in self._columns]
        self._columns_left = block.left
        self._was_beside_another = block.gutter is not None

    def _start_table(self, header: Header) -> None:
        section = self._sections[-1]
        is_first_table = len(section.lines) <= _MAX_INTRODUCTION_LINE_COUNT and not section.entries
        if heading := self._classify_title(header, is_first_table):
            section = Section(heading.kind, heading.name)
            self._sections.append(section)
        elif _starts_rooms(header, section, is_first_table):
            room = self._find_open_room()
            name = room.name if room and (is_first_table or room is not section) else None
            section = Section("room", name, is_summary=section.kind == "summary")
            self._sections.append(section)
        self._columns = header.columns if section.kind in ("room", "item") else None
        section.lines += header.lines
        section.has_condition_column |= header.has_condition_column

    def _classify_title(self, header: Header, is_first_table: bool) -> Heading | None:
        if header.title is None:
            return None
        text = header.title.text
        if name := parse_room_name(text):
            self._has_rooms_in_headers = True
            return Heading("room", name)
        if kind := find_section_kind(text):
            return Heading(kind)
        is_in_room = self._sections[-1].name is not None
        is_room = self._has_rooms_in_headers and header.has_condition_column and not is_first_table
        if is_room and not (is_in_room and is_category(text)):
            return Heading("room", clean_room_name(text))
        return None

    def _read_body(self, lines: list[Line], block: Block) -> None:
        section = self._sections[-1]
        section.lines += lines
        follows_break = bool(lines) and len(section.lines) > len(lines)
        lines = [line for line in lines if not is_legend_line(line)]
        if section.kind == "other" and lines:
            self._read_inline_rooms(lines, block)
        if section.kind == "item" and section.name and lines:
            section.entries += read_rooms_of_item(
                section.name, lines, self._columns, block.page, self._legend
            )
        if section.kind != "room" or not lines:
            return
        entries = read_body(lines, self._columns, self._item_style.style, block.page, self._legend)
        entries = [entry for entry in entries if entry.name or entry.is_filled]
        if entries:
            entries[0].follows_break = follows_break
        section.entries += entries

    def _read_inline_rooms(self, lines: list[Line], block: Block) -> None:
        """Paragraphs that each start with a room's name may follow any heading."""
        entries = read_free_text(lines, block.page, self._legend)
        entries = list(dropwhile(lambda entry: entry.room_name is None, entries))
        if any(entry.rating for entry in entries):
            self._sections.append(Section("room", entries=entries, is_summary=True))


def _is_table_caption(lines: list[Line]) -> bool:
    """Whether `lines`, which precede a header, only name a category such as "Équipements"."""
    return len(lines) == 1 and is_category(lines[0].text)


def _starts_rooms(header: Header, section: Section, is_first_table: bool) -> bool:
    """Whether the table of `header` rates items that do not belong to `section`."""
    is_own_table = section.kind == "item" or (section.kind in ("keys", "meters") and is_first_table)
    if is_own_table or not header.has_condition_column:
        return False
    if any(column.role in ("room", "room_cell") for column in header.columns):
        # The header is only repeated if earlier rows have named their rooms.
        return not any(entry.room_name for entry in section.entries)
    return section.kind != "room"
