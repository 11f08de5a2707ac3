"""Walks through a document's blocks, and gives the lines under each heading to a reader."""

from dataclasses import dataclass, field
from itertools import dropwhile
from typing import Literal

from palier.analysis.pdf_import.interpretation.blocks import Block
from palier.analysis.pdf_import.interpretation.columns import Column, find_column
from palier.analysis.pdf_import.interpretation.conditions import (
    Legend,
    extract_rating,
    parse_legend,
)
from palier.analysis.pdf_import.interpretation.entries import Entry
from palier.analysis.pdf_import.interpretation.free_text import read_free_text
from palier.analysis.pdf_import.interpretation.headers import Header, detect_header
from palier.analysis.pdf_import.interpretation.headings import HeadingClassifier
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.tables import infer_columns, read_table
from palier.analysis.pdf_import.interpretation.ticks import is_tick
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SectionKind,
    find_leading_item,
    fold_text,
    is_category,
    parse_room_name,
)
from palier.analysis.pdf_import.page import TextBox
from palier.catalog.lookup import normalize_text

_LOOKAHEAD_LINE_COUNT = 4


@dataclass
class Section:
    """The content under one heading. A room without a name holds the items under no heading."""

    kind: SectionKind | Literal["room"]
    name: str | None = None
    entries: list[Entry] = field(default_factory=list)
    lines: list[Line] = field(default_factory=list)
    has_condition_column: bool = False
    is_summary: bool = False
    """The entries are used only if no other section has a rating, since they may repeat it."""


class SectionReader:
    def __init__(self, blocks: list[Block], legend: Legend) -> None:
        self._blocks = blocks
        self._legend = legend
        self._headings = HeadingClassifier([line for block in blocks for line in block.lines])
        self._sections = [Section("room")]
        self._columns: list[Column] | None = None
        self._columns_left = 0.0

    def read_sections(self) -> list[Section]:
        for block in self._blocks:
            self._read_block(block)
        return self._sections

    def _read_block(self, block: Block) -> None:
        self._move_columns(block)
        body: list[Line] = []
        index = 0
        while index < len(block.lines):
            line = block.lines[index]
            header = detect_header(block.lines, index, block.page, self._legend)
            next_header = None
            if len(line.phrases) <= 2 and index + 1 < len(block.lines):
                next_header = detect_header(block.lines, index + 1, block.page, self._legend)
            heading = self._headings.classify(
                line,
                precedes_table=next_header is not None and _has_condition_column(next_header),
                is_in_room=self._sections[-1].name is not None,
            )
            if header and not (heading and next_header):
                self._read_body(body, block)
                body = []
                self._start_table(header, block.lines[index : index + header.line_count])
                index += header.line_count
                continue
            if heading and (next_header or heading[0] != "room" or not self._is_room_cell(line)):
                self._read_body(body, block)
                body = []
                self._sections.append(Section(*heading, lines=[line]))
            elif room := self._find_embedded_room(block, index):
                self._read_body(body, block)
                rest = [phrase for phrase in line.phrases if phrase is not room]
                body = [Line(rest)] if find_leading_item(rest[0].text) else []
                self._sections.append(Section("room", parse_room_name(room.text), lines=[line]))
            else:
                body.append(line)
            index += 1
        self._read_body(body, block)

    def _find_embedded_room(self, block: Block, index: int) -> TextBox | None:
        """A room name beside other text is a heading if rated items follow it."""
        room = self._headings.find_embedded_room(block.lines[index])
        if room is None or any(column.role == "room" for column in self._columns or []):
            return None
        following = block.lines[index : index + _LOOKAHEAD_LINE_COUNT]
        texts = [phrase.text for line in following for phrase in line.phrases if phrase is not room]
        if fold_text(room.text).startswith("entree") and "sortie" in map(normalize_text, texts):
            return None  # It labels the move-in value.
        has_rating = any(extract_rating(text, self._legend)[0] or is_tick(text) for text in texts)
        return room if has_rating and any(map(find_leading_item, texts)) else None

    def _is_room_cell(self, line: Line) -> bool:
        """A cell that spans the rows of a room may be centred between two of them."""
        return bool(self._columns and find_column(line.phrases[0], self._columns).role == "room")

    def _move_columns(self, block: Block) -> None:
        """A table that continues in another column of the page keeps its proportions."""
        offset = block.left - self._columns_left
        if self._columns and abs(offset) > 120:
            self._columns = [column.shift(offset) for column in self._columns]
        self._columns_left = block.left

    def _start_table(self, header: Header, lines: list[Line]) -> None:
        section = self._sections[-1]
        is_subheading = header.title and section.name and is_category(header.title.text)
        title = None if is_subheading else header.title
        heading = title and self._headings.classify(
            Line([title]), precedes_table=True, is_in_room=section.name is not None
        )
        has_rooms = any(column.role in ("room", "room_cell") for column in header.columns)
        is_repeated = has_rooms and any(entry.room_name for entry in section.entries)
        if heading:
            self._sections.append(Section(*heading))
        elif (
            _has_condition_column(header)
            and not is_repeated
            and (has_rooms or section.kind in ("other", "summary"))
        ):
            name = section.name if has_rooms else None
            self._sections.append(Section("room", name, is_summary=section.kind == "summary"))
        self._columns = header.columns
        self._sections[-1].lines += lines
        self._sections[-1].has_condition_column |= _has_condition_column(header)

    def _read_body(self, lines: list[Line], block: Block) -> None:
        section = self._sections[-1]
        section.lines += lines
        lines = [line for line in lines if not self._is_legend(line)]
        if section.kind == "other" and lines:
            self._read_inline_rooms(lines, block)
        if section.kind != "room" or not lines:
            return
        previous = section.entries[-1] if section.entries else None
        columns = self._columns if self._fits_columns(lines) else None
        if columns := columns or infer_columns(lines, self._legend):
            section.entries += read_table(lines, columns, block.page, self._legend, previous)
        else:
            section.entries += read_free_text(lines, block.page, self._legend, previous)

    def _read_inline_rooms(self, lines: list[Line], block: Block) -> None:
        """Paragraphs that each start with a room's name may follow any heading."""
        entries = read_free_text(lines, block.page, self._legend, None)
        entries = list(dropwhile(lambda entry: entry.room_name is None, entries))
        if any(entry.rating for entry in entries):
            self._sections.append(Section("room", entries=entries, is_summary=True))

    def _is_legend(self, line: Line) -> bool:
        return line.text.count("=") >= 2 or (len(parse_legend([line.text])) >= 3)

    def _fits_columns(self, lines: list[Line]) -> bool:
        """False for a list or prose that follows a table: its lines run across the columns."""
        if not self._columns:
            return False
        if self._columns[0].role == "room" and self._columns[0].right_rule:
            boundary = self._columns[0].right_rule
            return not any(
                line.phrases[0].left < boundary < line.phrases[0].right for line in lines
            )
        first, second = self._columns[0].label, self._columns[1].label
        spanning_lines = [
            line
            for line in lines
            if line.phrases[0].left < first.right
            and (
                line.phrases[0].right > second.centre_x
                or (
                    len(line.phrases) == 1 and ":" in line.text and extract_rating(line.text, {})[0]
                )
            )
        ]
        return len(spanning_lines) <= 0.5 * len(lines)


def _has_condition_column(header: Header) -> bool:
    return any(
        column.role in ("condition", "tick", "room_cell", "item_cell")
        or "etat" in fold_text(column.label.text)
        for column in header.columns
    )
