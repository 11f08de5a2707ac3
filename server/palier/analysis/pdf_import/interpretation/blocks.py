"""Puts rooms and items that are printed side by side into reading order."""

from dataclasses import dataclass, replace
from itertools import takewhile

from palier.analysis.pdf_import.interpretation.conditions import (
    Legend,
    extract_rating,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.gutters import (
    MIN_COLUMN_WIDTH,
    DividedLine,
    are_aligned,
    divide_lines,
    find_divided_range,
    find_gutter,
)
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.styles import ItemStyle
from palier.analysis.pdf_import.interpretation.table.columns import find_role
from palier.analysis.pdf_import.interpretation.ticks import is_tick
from palier.analysis.pdf_import.interpretation.vocabulary import (
    PART_KEYS,
    SURFACE_KEYS,
    find_leading_item,
    find_section_kind,
    parse_room_name,
)
from palier.analysis.pdf_import.page import Page, TextBox


@dataclass
class Block:
    """Consecutive lines in one column of a page."""

    page: Page
    lines: list[Line]
    gutter: float | None = None
    """For a block beside another, the x between them."""

    @property
    def left(self) -> float:
        return min(line.box.left for line in self.lines)


class BlockSplitter:
    def __init__(self, item_style: ItemStyle, legend: Legend) -> None:
        self._style = item_style
        self._legend = legend

    def split_pages(self, pages: list[Block]) -> list[Block]:
        blocks: list[Block] = []
        for page in pages:
            lines = page.lines
            if gutter := self._find_open_gutter(blocks):
                # Each of two rooms that the page break cut continues in its own column.
                continued = list(takewhile(self._continues_rooms, divide_lines(lines, gutter)))
                left, right = _create_columns(page.page, continued, gutter)
                blocks[-1:] = [block for block in (left, blocks[-1], right) if block.lines]
                lines = lines[len(continued) :]
            blocks += self._split_block(Block(page.page, lines))
        return blocks

    def _find_open_gutter(self, blocks: list[Block]) -> float | None:
        """The gutter of the last two blocks, if they end with rooms that start side by side."""
        if len(blocks) < 2 or not blocks[-1].gutter or blocks[-1].gutter != blocks[-2].gutter:
            return None
        left_tops, right_tops = (
            [line.box.top for line in block.lines if self._style.is_room_title(line.phrases[0])]
            for block in blocks[-2:]
        )
        is_pair = left_tops and right_tops and abs(left_tops[-1] - right_tops[-1]) < 3
        return blocks[-1].gutter if is_pair else None

    def _continues_rooms(self, line: DividedLine) -> bool:
        has_title = any(map(self._style.is_room_title, line.left + line.right))
        return not (has_title or line.is_crossed or find_section_kind(line.first.text))

    def _split_block(self, block: Block) -> list[Block]:
        if not block.lines:
            return []
        names = [box for line in block.lines for box in line.phrases if self._style.is_name(box)]
        min_left = block.left + MIN_COLUMN_WIDTH
        tried: list[TextBox] = []
        for name in sorted(names, key=lambda name: (round(name.left / 40), name.top)):
            if name.left < min_left or name in tried:
                continue
            gutter = find_gutter(block.lines, name, names)
            divided = divide_lines(block.lines, gutter)
            indices = find_divided_range(divided, name, self._style)
            lines = divided[indices.start : indices.stop]
            aligned = [box for line in lines for box in line.right if are_aligned(box, name)]
            tried += aligned
            if self._are_independent(lines, aligned):
                parts = [
                    replace(block, lines=block.lines[: indices.start]),
                    *_create_columns(block.page, lines, gutter),
                    replace(block, lines=block.lines[indices.stop :]),
                ]
                return [result for part in parts for result in self._split_block(part)]
        return [block]

    def _are_independent(self, lines: list[DividedLine], aligned: list[TextBox]) -> bool:
        """Whether each side lists items of its own. Materials and remarks also start with items.

        `aligned` holds the phrases of the right side that could be its item names.
        """
        names = list(filter(self._style.is_name, aligned))
        keys = {item.key for name in names if (item := find_leading_item(name.text))}
        # At the foot of a page, two rooms may have a single row each.
        min_count = 1 if names and self._has_title_pair(lines) else 2
        if (
            len(keys.difference(PART_KEYS)) < min_count
            or self._count_names_beside(lines, names) < min_count
        ):
            return False
        left_count = sum(self._has_value(line.left) for line in lines)
        right_count = sum(self._has_value(line.right) for line in lines)
        is_balanced = min(left_count, right_count) >= 0.2 * max(left_count, right_count)
        has_surfaces = len(keys.intersection(SURFACE_KEYS)) >= 2
        if self._has_own_heading(lines, names[0]):
            return is_balanced or has_surfaces
        if self._is_tile_grid(lines, names):
            return False
        if has_surfaces:
            return is_balanced
        texts = [box for box in aligned if box in names or self._may_be_unknown_name(box)]
        is_rated = min(left_count, right_count) >= 0.6 * len(names)
        return len(keys) >= 3 and len(names) >= 0.6 * len(texts) and is_rated

    def _count_names_beside(self, lines: list[DividedLine], right_names: list[TextBox]) -> int:
        top, bottom = right_names[0].top - 40, right_names[-1].bottom + 40
        return sum(
            top < box.top < bottom and self._style.is_name(box) and not parse_room_name(box.text)
            for line in lines
            for box in line.left[:2]
        )

    def _has_title_pair(self, lines: list[DividedLine]) -> bool:
        return any(
            all(side and self._style.is_room_title(side[0]) for side in (line.left, line.right))
            for line in lines
        )

    def _has_own_heading(self, lines: list[DividedLine], name: TextBox) -> bool:
        """Whether the right side has a room heading, or repeats the left side's header."""
        starts = [
            line.right[0] for line in lines if line.right and not self._style.is_name(line.right[0])
        ]
        has_title = any(
            self._style.is_room_title(box) and box.centre_x > name.left for box in starts
        )
        has_left_header = any(line.left and find_role(line.first.text) == "name" for line in lines)
        return has_title or (has_left_header and any(find_role(b.text) == "name" for b in starts))

    def _is_tile_grid(self, lines: list[DividedLine], names: list[TextBox]) -> bool:
        """The tiles of one room are read row by row, and need no splitting."""
        rows = [line for line in lines if any(name in line.right for name in names)]
        is_level = all(line.left for line in rows)
        cells = [box.text for line in rows for box in line.right]
        has_cells = any(is_tick(text) or parse_rating(text, self._legend) for text in cells)
        has_heading = any(self._style.is_room_title(line.first) for line in lines)
        is_rated = any(self._has_value(line.right) for line in lines)
        return is_level and is_rated and not (has_cells or has_heading)

    def _may_be_unknown_name(self, phrase: TextBox) -> bool:
        is_styled = not phrase.style.differs_from(self._style.style)
        return is_styled and phrase.text[0].isupper() and not extract_rating(phrase.text, {})[0]

    def _has_value(self, phrases: list[TextBox]) -> bool:
        return any(
            is_tick(box.text) or extract_rating(box.text, self._legend)[0] for box in phrases
        )


def _create_columns(page: Page, lines: list[DividedLine], gutter: float) -> tuple[Block, Block]:
    return (
        Block(page, [Line(line.left) for line in lines if line.left], gutter),
        Block(page, [Line(line.right) for line in lines if line.right], gutter),
    )
