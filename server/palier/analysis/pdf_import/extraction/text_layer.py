"""Words of a page's text layer, form fields and typed annotations."""

import ctypes
import math
import re
from collections.abc import Callable, Iterator

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, TextBox, merge_boxes

# The private-use characters are the boxes, ticks and bullets of the Wingdings and Symbol fonts.
_GLYPHS = str.maketrans(
    dict.fromkeys("☑☒⊠⌧✓✔✗✘✕✖✅❌◉⦿\uf0fe\uf0fd\uf0fc\uf0fb\uf078\uf052\uf053\uf054", CHECKED_BOX)
    | dict.fromkeys("□▢◻❏❐❑❒○◯⬜\uf0a8\uf06f\uf070\uf071\uf072\uf0a3\uf0a1", EMPTY_BOX)
    | dict.fromkeys("\uf0b7\uf0a7\uf0d8\uf076▪◦‣►▸➢", "•")
    | dict.fromkeys("\x02\ufffe\xad‐‑", "-")
    | dict.fromkeys("\x00_|│", " ")
)
_DOT_LEADER = re.compile(r"[.…]{3,}|…{2,}")
_WORD = re.compile(f"[{CHECKED_BOX}{EMPTY_BOX}•]|[^\\s{CHECKED_BOX}{EMPTY_BOX}•]+")
_BOLD_FONT_NAME = re.compile(rb"bold|black|heavy|demi", re.IGNORECASE)
_MAX_DIAGONAL_TEXT_HEIGHT = 24
_FIELD_LINE_HEIGHT = 10
_FIELD_CHARACTER_WIDTH = 4.5


class PageTransform:
    """Maps PDF coordinates to those of the displayed page, with its rotation and crop box."""

    def __init__(self, page: pdfium.PdfPage, units_per_point: float) -> None:
        self.rotation: int = page.get_rotation()
        self._bounds: tuple[float, float, float, float] = page.get_bbox()
        self._units_per_point = units_per_point

    def create_box(self, text: str, rectangle: pdfium_c.FS_RECTF) -> TextBox:
        x0, y0 = self._map_point(rectangle.left, rectangle.top)
        x1, y1 = self._map_point(rectangle.right, rectangle.bottom)
        return TextBox(text, min(x0, x1), min(y0, y1), max(x0, x1), max(y0, y1))

    def _map_point(self, x: float, y: float) -> tuple[float, float]:
        left, bottom, right, top = self._bounds
        match self.rotation:
            case 90:
                x, y = y - bottom, x - left
            case 180:
                x, y = right - x, y - bottom
            case 270:
                x, y = top - y, right - x
            case _:
                x, y = x - left, top - y
        return x * self._units_per_point, y * self._units_per_point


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
    text = _DOT_LEADER.sub(lambda match: " " * len(match[0]), text.translate(_GLYPHS))
    words = [
        word for match in _WORD.finditer(text) for word in _read_words(text_page, match, transform)
    ]
    text_page.close()
    return words


def _read_words(
    text_page: pdfium.PdfTextPage, match: re.Match[str], transform: PageTransform
) -> Iterator[TextBox]:
    """Yield the run of characters in `match`, split where it jumps to another line or cell."""
    angle = math.degrees(pdfium_c.FPDFText_GetCharAngle(text_page.raw, match.start()))
    angle = (angle + transform.rotation) % 180
    is_rotated = 25 < angle < 155
    is_diagonal = is_rotated and abs(angle - 90) > 10
    font_name = ctypes.create_string_buffer(128)
    pdfium_c.FPDFText_GetFontInfo(text_page.raw, match.start(), font_name, len(font_name), None)

    runs: list[list[TextBox]] = []
    rectangle = pdfium_c.FS_RECTF()
    for index, character in enumerate(match[0], match.start()):
        pdfium_c.FPDFText_GetLooseCharBox(text_page.raw, index, rectangle)
        box = transform.create_box(character, rectangle)
        if runs and _are_adjacent(runs[-1][-1], box):
            runs[-1].append(box)
        else:
            runs.append([box])

    for run in runs:
        is_watermark = is_diagonal and run[0].height > _MAX_DIAGONAL_TEXT_HEIGHT
        if is_watermark:
            continue
        word = merge_boxes(run)
        word.text = "".join(box.text for box in run)
        word.words = ()
        word.is_bold = bool(_BOLD_FONT_NAME.search(font_name.value))
        word.is_rotated = is_rotated
        yield word


def _are_adjacent(first: TextBox, second: TextBox) -> bool:
    tolerance = 0.4 * max(first.height, first.right - first.left, 5)
    vertical_gap = max(first.top, second.top) - min(first.bottom, second.bottom)
    return -first.measure_overlap(second.left, second.right) < tolerance > vertical_gap


def extract_annotation_words(
    document: pdfium.PdfDocument, page: pdfium.PdfPage, transform: PageTransform
) -> list[TextBox]:
    """One word per filled field or typed annotation, placed at the start of its rectangle."""
    words = []
    for index in range(pdfium_c.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium_c.FPDFPage_GetAnnot(page, index)
        is_hidden = pdfium_c.FPDFAnnot_GetFlags(annotation) & pdfium_c.FPDF_ANNOT_FLAG_HIDDEN
        text = " ".join(_read_annotation_text(document, annotation).translate(_GLYPHS).split())
        rectangle = pdfium_c.FS_RECTF()
        pdfium_c.FPDFAnnot_GetRect(annotation, rectangle)
        pdfium_c.FPDFPage_CloseAnnot(annotation)
        if not text or is_hidden:
            continue
        word = transform.create_box(text, rectangle)
        if text not in (CHECKED_BOX, EMPTY_BOX):
            word.left += 2
            word.right = min(word.right - 2, word.left + len(text) * _FIELD_CHARACTER_WIDTH)
        word.top = min(word.centre_y - _FIELD_LINE_HEIGHT / 2, word.top + _FIELD_LINE_HEIGHT)
        word.bottom = word.top + _FIELD_LINE_HEIGHT
        words.append(word)
    return words


def _read_annotation_text(
    document: pdfium.PdfDocument, annotation: pdfium_c.FPDF_ANNOTATION
) -> str:
    subtype = pdfium_c.FPDFAnnot_GetSubtype(annotation)
    if subtype == pdfium_c.FPDF_ANNOT_FREETEXT:
        return _read_string(pdfium_c.FPDFAnnot_GetStringValue, annotation, b"Contents")
    if subtype != pdfium_c.FPDF_ANNOT_WIDGET or not document.formenv:
        return ""
    field_type = pdfium_c.FPDFAnnot_GetFormFieldType(document.formenv, annotation)
    if field_type in (pdfium_c.FPDF_FORMFIELD_CHECKBOX, pdfium_c.FPDF_FORMFIELD_RADIOBUTTON):
        is_checked = pdfium_c.FPDFAnnot_IsChecked(document.formenv, annotation)
        return CHECKED_BOX if is_checked else EMPTY_BOX
    return _read_string(pdfium_c.FPDFAnnot_GetFormFieldValue, document.formenv, annotation)


def _read_string(function: Callable[..., int], *arguments: object) -> str:
    """Call a PDFium function that fills a UTF-16 buffer and returns its byte count."""
    byte_count = function(*arguments, None, 0)
    buffer = ctypes.create_string_buffer(byte_count)
    function(*arguments, ctypes.cast(buffer, ctypes.POINTER(pdfium_c.FPDF_WCHAR)), byte_count)
    return buffer.raw[:-2].decode("utf-16-le", errors="ignore")
