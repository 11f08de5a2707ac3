"""The page model. Coordinates start at the top left, and the shorter side is 595 units (A4)."""

from collections.abc import Sequence
from dataclasses import dataclass, field

import numpy as np
from numpy.typing import NDArray

SHORT_SIDE_LENGTH = 595
CHECKED_BOX = "☒"
EMPTY_BOX = "☐"

Pixels = NDArray[np.uint8]


@dataclass(frozen=True, slots=True)
class TextStyle:
    size: float = 9
    is_bold: bool = False
    face: str = ""
    """The font's name and colour. Empty for a scan, whose `size` and `is_bold` are estimates."""

    def matches(self, other: "TextStyle") -> bool:
        tolerance = 0.02 if self.face else 0.14
        is_same_size = abs(self.size - other.size) <= tolerance * max(self.size, other.size)
        return is_same_size and (self.is_bold, self.face) == (other.is_bold, other.face)

    def differs_from(self, other: "TextStyle") -> bool:
        """Unlike `not matches`, this is false when either style is an estimate."""
        return bool(self.face and other.face) and not self.matches(other)


@dataclass(slots=True, eq=False)
class TextBox:
    """A word, or a phrase made of `words`."""

    text: str
    left: float
    top: float
    right: float
    bottom: float
    style: TextStyle = TextStyle()
    is_rotated: bool = False
    words: Sequence["TextBox"] = ()
    follows_space: bool = True
    """False when the producer wrote no space before the word, as at the start of a cell."""

    @property
    def centre_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def centre_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def is_bold(self) -> bool:
        return self.style.is_bold

    def set_baseline(self, baseline: float, font_size: float) -> None:
        self.top, self.bottom = baseline - 0.95 * font_size, baseline + 0.25 * font_size

    def measure_overlap(self, left: float, right: float) -> float:
        """The horizontal overlap with a range. A negative value is the gap to it."""
        return min(self.right, right) - max(self.left, left)


def merge_boxes(boxes: Sequence[TextBox]) -> TextBox:
    """The result has the style of the longest of `boxes`."""
    return TextBox(
        " ".join([box.text for box in boxes]),
        min([box.left for box in boxes]),
        min([box.top for box in boxes]),
        max([box.right for box in boxes]),
        max([box.bottom for box in boxes]),
        max(boxes, key=lambda box: len(box.text)).style,
        boxes[0].is_rotated,
        [word for box in boxes for word in box.words or [box]],
    )


@dataclass(eq=False)
class Page:
    """Ruling lines and drawn ticks are measured on `pixels`, whatever produced them."""

    words: list[TextBox]
    pixels: Pixels = field(repr=False)
    """The page in greyscale."""
    pixels_per_unit: float
    is_scanned: bool = False

    @property
    def width(self) -> float:
        return float(self.pixels.shape[1] / self.pixels_per_unit)

    @property
    def height(self) -> float:
        return float(self.pixels.shape[0] / self.pixels_per_unit)

    def crop(self, left: float, top: float, right: float, bottom: float) -> NDArray[np.int16]:
        x0, y0, x1, y1 = (
            max(0, round(value * self.pixels_per_unit)) for value in (left, top, right, bottom)
        )
        return self.pixels[y0:y1, x0:x1].astype(np.int16)

    def find_vertical_rules(
        self, left: float, top: float, right: float, bottom: float
    ) -> list[float]:
        """The x of each ruling line or change of shading that crosses the whole region."""
        offsets = self._find_edges(self.crop(left, top, right, bottom).T, min_coverage=0.92)
        return [max(0, left) + offset for offset in offsets]

    def find_horizontal_rules(
        self, left: float, top: float, right: float, bottom: float
    ) -> list[float]:
        offsets = self._find_edges(self.crop(left, top, right, bottom), min_coverage=0.85)
        return [max(0, top) + offset for offset in offsets]

    def _find_edges(self, region: NDArray[np.int16], min_coverage: float) -> list[float]:
        if region.shape[0] < 3 or region.shape[1] == 0:
            return []
        is_edge = np.abs(region[2:] - region[:-2]) > (24 if self.is_scanned else 5)
        if self.is_scanned:
            # A deskewed line still drifts by a pixel.
            is_edge[1:] |= is_edge[:-1].copy()
        indices = np.flatnonzero(is_edge.mean(axis=1) >= min_coverage)
        if indices.size == 0:
            return []
        groups = np.split(indices, np.flatnonzero(np.diff(indices) > 3) + 1)
        return [(float(group.mean()) + 1.5) / self.pixels_per_unit for group in groups]
