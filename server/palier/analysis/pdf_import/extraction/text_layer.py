"""Words of a page's text layer."""

import ctypes
import math
import re

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from palier.analysis.pdf_import.extraction.coordinates import PageTransform
from palier.analysis.pdf_import.extraction.letters import Letter, group_letters
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, TextBox, TextStyle

# The private-use characters are the boxes, ticks and bullets of the Wingdings and Symbol fonts.
GLYPHS = str.maketrans(
    dict.fromkeys("☑☒⊠⌧✓✔✗✘✕✖✅❌◉⦿\uf0fe\uf0fd\uf0fc\uf0fb\uf078\uf052\uf053\uf054", CHECKED_BOX)
    | dict.fromkeys("□▢◻❏❐❑❒○◯⬜\uf0a8\uf06f\uf070\uf071\uf072\uf0a3\uf0a1", EMPTY_BOX)
    | dict.fromkeys("\uf0b7\uf0a7\uf0d8\uf076▪◦‣►▸➢", "•")
    | dict.fromkeys("\uf0e0\uf0e8➔➜⇒⟶", "→")
    | dict.fromkeys("\x02\ufffe\xad‐‑", "-")
    | dict.fromkeys("\x00_|│", " ")
)
_WINGDINGS_GLYPHS = str.maketrans(
    dict.fromkeys("þýüûx", CHECKED_BOX) | dict.fromkeys("¨opqr", EMPTY_BOX) | {"§": "•"}
)
_DOT_LEADER = re.compile(r"[.…·]{3,}|…{2,}|(?:\. ){3,}\.?|[─━═]+")
_WORD = re.compile(f"[{CHECKED_BOX}{EMPTY_BOX}•]|[^\\s{CHECKED_BOX}{EMPTY_BOX}•]+")
_BOLD_FONT_NAME = re.compile(r"bold|black|heavy|demi", re.IGNORECASE)
_MAX_DIAGONAL_FONT_SIZE = 18


def extract_text_words(page: pdfium.PdfPage, transform: PageTransform) -> list[TextBox]:
    text_page = page.get_textpage()
    code_points = (
        pdfium_c.FPDFText_GetUnicode(text_page.raw, index)
        for index in range(text_page.count_chars())
    )
    text = "".join(
        " " if 0xD800 <= code_point <= 0xDFFF or code_point > 0x10FFFF else chr(code_point)
        for code_point in code_points
    )
    text = _DOT_LEADER.sub(lambda match: " " * len(match[0]), text.translate(GLYPHS))
    letters: list[Letter] = []
    end = 0
    for match in _WORD.finditer(text):
        follows_space = _has_written_space(text_page, range(end, match.start()))
        end = match.end()
        is_delimited = follows_space and _has_written_space(
            text_page, range(end, min(end + 1, len(text)))
        )
        if boxes := _read_boxes(text_page, match, transform, is_delimited):
            letters += [Letter(boxes[0], follows_space, not follows_space), *map(Letter, boxes[1:])]
    text_page.close()
    return group_letters(letters)


def _has_written_space(text_page: pdfium.PdfTextPage, indices: range) -> bool:
    return any(not pdfium_c.FPDFText_IsGenerated(text_page.raw, index) for index in indices)


def _read_boxes(
    text_page: pdfium.PdfTextPage, match: re.Match[str], transform: PageTransform, is_word: bool
) -> list[TextBox]:
    """One box per character of `match`, or a single one if `is_word`. None for a watermark."""
    angle = math.degrees(pdfium_c.FPDFText_GetCharAngle(text_page.raw, match.start()))
    angle = (angle + transform.rotation) % 180
    is_rotated = 25 < angle < 155
    style = _read_style(text_page, match.start(), transform)
    if is_rotated and abs(angle - 90) > 10 and style.size > _MAX_DIAGONAL_FONT_SIZE:
        return []
    text = match[0].translate(_WINGDINGS_GLYPHS) if "Wingdings" in style.face else match[0]
    rectangle = pdfium_c.FS_RECTF()
    origin = ctypes.c_double(), ctypes.c_double()

    def read_box(offset: int) -> TextBox:
        pdfium_c.FPDFText_GetLooseCharBox(text_page.raw, match.start() + offset, rectangle)
        box = transform.create_box(text[offset], rectangle)
        box.style, box.is_rotated = style, is_rotated
        if not is_rotated and 0.3 < box.height / max(style.size, 0.1) < 2:
            # Fonts declare very different heights, and some declare none.
            pdfium_c.FPDFText_GetCharOrigin(text_page.raw, match.start() + offset, *origin)
            baseline = transform.map_point(origin[0].value, origin[1].value)[1]
            box.set_baseline(baseline, style.size)
        return box

    if is_word and not is_rotated:
        first, last = read_box(0), read_box(len(text) - 1)
        if (
            0 < last.right - first.left < len(text) * style.size
            and abs(last.bottom - first.bottom) < 3
        ):
            first.text, first.right = text, last.right
            return [first]
    return [read_box(offset) for offset in range(len(text))]


def _read_style(text_page: pdfium.PdfTextPage, index: int, transform: PageTransform) -> TextStyle:
    buffer = ctypes.create_string_buffer(128)
    pdfium_c.FPDFText_GetFontInfo(text_page.raw, index, buffer, len(buffer), None)
    font_name = buffer.value.decode(errors="ignore").rpartition("+")[2]
    channels = [ctypes.c_uint() for _ in "rgba"]
    pdfium_c.FPDFText_GetFillColor(text_page.raw, index, *channels)
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(text_page.raw, index, matrix)
    size = pdfium_c.FPDFText_GetFontSize(text_page.raw, index) * math.hypot(matrix.c, matrix.d)
    return TextStyle(
        round(abs(size) * transform.units_per_point, 1),
        bool(_BOLD_FONT_NAME.search(font_name)),
        f"{font_name} {[channel.value for channel in channels]}",
    )
