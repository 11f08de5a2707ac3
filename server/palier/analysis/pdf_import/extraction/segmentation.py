"""Cuts a scanned page into fragments of text, and finds the checkboxes among them."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
from numpy.typing import ArrayLike, NDArray

from palier.analysis.pdf_import.extraction.scan_image import dilate_both_axes

Mask = NDArray[np.bool_]

_MAX_ACCENT_HEIGHT = 2.8
_MIN_CELL_GAP = 5
_MAX_LINE_HEIGHT = 16
_MAX_OUTLINE_HEIGHT = 25
_MIN_BOX_SIDE = 4.5


@dataclass(frozen=True)
class Region:
    """A rectangle in pixels."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.bottom), slice(self.left, self.right)


def find_fragments(ink: Mask, pixels_per_unit: float) -> list[Region]:
    """Cut along blank rows and wide blank columns until each part is one line of one cell."""
    fragments = []
    pending = [Region(0, 0, ink.shape[1], ink.shape[0])]
    while pending:
        region = pending.pop()
        parts = [
            part
            for band in _cut_rows(ink, region, pixels_per_unit)
            for part in _cut_columns(ink, band, _get_min_gap(band, pixels_per_unit))
        ]
        if parts != [region]:
            pending += reversed(parts)
        elif max(region.width, region.height) > _MAX_ACCENT_HEIGHT * pixels_per_unit:
            fragments.append(region)
    return fragments


def _get_min_gap(band: Region, pixels_per_unit: float) -> float:
    is_one_line = band.height < _MAX_LINE_HEIGHT * pixels_per_unit
    return max(_MIN_CELL_GAP * pixels_per_unit, 0.8 * band.height * is_one_line)


def _find_runs(is_set: ArrayLike, min_gap: float) -> list[tuple[int, int]]:
    indices = np.flatnonzero(is_set)
    groups = np.split(indices, np.flatnonzero(np.diff(indices) > min_gap) + 1)
    return [(int(group[0]), int(group[-1]) + 1) for group in groups if group.size]


def _cut_rows(ink: Mask, region: Region, pixels_per_unit: float) -> list[Region]:
    bands: list[tuple[int, int]] = []
    for top, bottom in _find_runs(ink[region.slices].any(axis=1), 1):
        is_under_accent = (
            bands
            and bands[-1][1] - bands[-1][0] < _MAX_ACCENT_HEIGHT * pixels_per_unit
            and top - bands[-1][1] < 2 * pixels_per_unit
        )
        bands.append((bands.pop()[0] if is_under_accent else top, bottom))
    return [
        Region(region.left, region.top + top, region.right, region.top + bottom)
        for top, bottom in bands
    ]


def _cut_columns(ink: Mask, region: Region, min_gap: float) -> list[Region]:
    return [
        Region(region.left + left, region.top, region.left + right, region.bottom)
        for left, right in _find_runs(ink[region.slices].any(axis=0), min_gap)
    ]


def find_checkboxes(
    ink: Mask, fragment: Region, pixels_per_unit: float
) -> Iterator[tuple[Region, bool]]:
    """Yield each square of `fragment`, and whether it is ticked or filled."""
    columns = _cut_columns(ink, fragment, 1)
    for column in columns:
        # A bold "m" is nearly a square too, but letters are close together.
        is_apart = all(
            max(other.left - column.right, column.left - other.right) > column.width / 6
            for other in columns
            if other is not column
        )
        if not (is_apart and _MIN_BOX_SIDE < column.width / pixels_per_unit < _MAX_LINE_HEIGHT):
            continue
        for top, bottom in _find_runs(ink[column.slices].any(axis=1), 1):
            box = Region(column.left, column.top + top, column.right, column.top + bottom)
            if 0.87 < box.width / box.height < 1.15 and _has_four_sides(ink[box.slices]):
                margin = round(box.width / 4)
                yield box, bool(ink[box.slices][margin:-margin, margin:-margin].mean() > 0.12)


def _has_four_sides(glyph: Mask) -> bool:
    """A bold "B" or "O" is nearly square too, but its corners are blank."""
    depth = max(2, round(len(glyph) / 12))
    sides = (glyph[:depth], glyph[-depth:], glyph.T[:depth], glyph.T[-depth:])
    return all(side.any(axis=0).mean() > 0.88 for side in sides)


def find_outlines(
    ink: Mask, fragment: Region, pixels_per_unit: float
) -> Iterator[tuple[Region, Mask]]:
    """Yield each badge or pen circle around a label, as a mask of the region that holds it."""
    if fragment.height > _MAX_OUTLINE_HEIGHT * pixels_per_unit:
        return
    wide_glyphs = [
        glyph for glyph in _cut_columns(ink, fragment, 1) if glyph.width > 0.9 * fragment.height
    ]
    for region in {fragment, *wide_glyphs}:
        if (outline := _find_outline(ink[region.slices], pixels_per_unit)) is not None:
            yield region, dilate_both_axes(outline)


def _find_outline(glyphs: Mask, pixels_per_unit: float) -> Mask | None:
    """A whole ring, or its two ends once the straight lines between them are erased."""
    left, right = (_grow_component(glyphs, column) for column in (0, -1))
    outline = left | right
    rows = np.flatnonzero(
        (glyphs & ~outline)[:, glyphs.shape[1] // 4 : -glyphs.shape[1] // 4].any(axis=1)
    )
    if rows.size < 3 * pixels_per_unit:
        return None
    margin = 0.6 * pixels_per_unit
    for end in (left, right):
        end_rows = np.flatnonzero(end.any(axis=1))
        if end_rows.size == 0 or min(rows[0] - end_rows[0], end_rows[-1] - rows[-1]) < margin:
            return None
    return outline


def _grow_component(glyphs: Mask, column: int) -> Mask:
    """The ink that is connected to `column` of `glyphs`."""
    component = np.zeros_like(glyphs)
    component[:, column] = glyphs[:, column]
    while not np.array_equal(grown := dilate_both_axes(component) & glyphs, component):
        component = grown
    return component
