"""Words of a page's form fields and typed annotations."""

import ctypes
from collections.abc import Callable

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from palier.analysis.pdf_import.extraction.coordinates import PageTransform
from palier.analysis.pdf_import.extraction.text_layer import GLYPHS
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, TextBox

_FIELD_LINE_HEIGHT = 10
_FIELD_CHARACTER_WIDTH = 4.5


def extract_annotation_words(
    document: pdfium.PdfDocument, page: pdfium.PdfPage, transform: PageTransform
) -> list[TextBox]:
    """One word per filled field or typed annotation, placed at the start of its rectangle."""
    words = []
    for index in range(pdfium_c.FPDFPage_GetAnnotCount(page)):
        annotation = pdfium_c.FPDFPage_GetAnnot(page, index)
        is_hidden = pdfium_c.FPDFAnnot_GetFlags(annotation) & pdfium_c.FPDF_ANNOT_FLAG_HIDDEN
        text = " ".join(_read_annotation_text(document, annotation).translate(GLYPHS).split())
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
