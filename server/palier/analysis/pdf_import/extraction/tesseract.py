"""Recognizes fragments of a page. Tesseract reads and writes pipes, so nothing reaches the disk."""

import csv
import io
import os
import subprocess
from bisect import bisect
from dataclasses import dataclass

from PIL import Image, ImageDraw, ImageFont

from palier.analysis.pdf_import.extraction.segmentation import Region

_TIMEOUT_SECONDS = 60
_LEGIBLE_CONFIDENCE = 70
_MARGIN = 16
_MAX_SHEET_HEIGHT = 30_000
"""Tesseract refuses an image of more than 32,767 pixels."""
_CONTEXT_WORD = "Note"


@dataclass
class RecognizedWord:
    text: str
    region: Region
    """Relative to the word's fragment."""
    confidence: float
    line_number: int

    @property
    def is_legible(self) -> bool:
        """A page that is read sideways gives tall, narrow words."""
        is_upright = self.region.width > self.region.height
        return self.confidence >= _LEGIBLE_CONFIDENCE and len(self.text) >= 2 and is_upright


def recognize_fragments(fragments: list[Image.Image], dpi: int) -> list[list[RecognizedWord]]:
    """The words of each fragment. One image holds them all, each on a line of its own.

    On the page itself, Tesseract would merge the lines of cells that are not level.
    """
    if not fragments:
        return []
    tops = [_MARGIN]
    for fragment in fragments:
        tops.append(tops[-1] + fragment.height + _MARGIN + min(fragment.height, 40) // 2)
    if tops[-1] > _MAX_SHEET_HEIGHT:
        middle = len(fragments) // 2
        halves = fragments[:middle], fragments[middle:]
        return [words for half in halves for words in recognize_fragments(half, dpi)]

    sheet = Image.new("L", (max(fragment.width for fragment in fragments) + 300, tops[-1]), 255)
    lefts = [_paste_fragment(sheet, *pair) for pair in zip(fragments, tops, strict=False)]
    words: list[list[RecognizedWord]] = [[] for _ in fragments]
    for row in _run_tesseract(sheet, dpi):
        left, top, width, height = (int(row[key]) for key in ("left", "top", "width", "height"))
        index = min(max(0, bisect(tops, top + height / 2) - 1), len(fragments) - 1)
        left, top = left - lefts[index], top - tops[index]
        if left + width / 2 > 0:
            region = Region(left, top, left + width, top + height)
            text = row["text"].strip(" |_")
            words[index].append(
                RecognizedWord(text, region, float(row["conf"]), int(row["line_num"]))
            )
    return words


def _paste_fragment(sheet: Image.Image, fragment: Image.Image, top: int) -> int:
    """Returns the fragment's left. Tesseract drops a lone letter, so a word is put before it."""
    left = _MARGIN
    if fragment.width < 2.6 * fragment.height and 10 < fragment.height < 50:
        font = ImageFont.load_default(1.4 * fragment.height)
        origin = left, top + fragment.height
        ImageDraw.Draw(sheet).text(origin, _CONTEXT_WORD, 0, font, anchor="ls")
        left += round(font.getlength(_CONTEXT_WORD) + 0.7 * fragment.height)
    sheet.paste(fragment, (left, top))
    return left


def _run_tesseract(image: Image.Image, dpi: int) -> list[dict[str, str]]:
    encoded_image = io.BytesIO()
    image.save(encoded_image, "PPM")
    options = ["-l", "fra", "--psm", "6", "--dpi", str(dpi), "-c", "tessedit_do_invert=0"]
    result = subprocess.run(
        ["tesseract", "stdin", "stdout", *options, "tsv"],
        input=encoded_image.getvalue(),
        capture_output=True,
        check=True,
        timeout=_TIMEOUT_SECONDS,
        env=os.environ | {"OMP_THREAD_LIMIT": "1"},
    )
    rows = csv.DictReader(
        io.StringIO(result.stdout.decode()), delimiter="\t", quoting=csv.QUOTE_NONE
    )
    return [row for row in rows if row["text"].strip(" |_[]")]
