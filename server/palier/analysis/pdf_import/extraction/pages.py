"""Chooses between the text layer and recognition for each page."""

import os
from collections import deque
from concurrent.futures import Future, ThreadPoolExecutor

import numpy as np
import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from palier.analysis.pdf_import.extraction.annotations import extract_annotation_words
from palier.analysis.pdf_import.extraction.coordinates import PageTransform
from palier.analysis.pdf_import.extraction.ocr import recognize_page
from palier.analysis.pdf_import.extraction.text_layer import extract_text_words
from palier.analysis.pdf_import.limits import MAX_SCANNED_PAGE_COUNT
from palier.analysis.pdf_import.page import SHORT_SIDE_LENGTH, Page, TextBox
from palier.errors import ApiError

_TEXT_PIXELS_PER_UNIT = 1.4
_SCAN_PIXELS_PER_UNIT = 3.4
_MAX_PIXEL_COUNT = 8_000_000
_MAX_STAMP_WORD_COUNT = 30
"""A scanner or a signature service may add a line of text to a page image."""
_OCR_THREAD_COUNT = min(4, os.cpu_count() or 1)


def extract_pages(document: pdfium.PdfDocument) -> list[Page]:
    """`document` must have its forms initialised."""
    words_by_page = [_extract_words(document, index) for index in range(len(document))]
    scanned_indices = [index for index, words in enumerate(words_by_page) if words is None]
    if len(scanned_indices) > MAX_SCANNED_PAGE_COUNT:
        raise ApiError(
            413,
            "pdf_too_many_scanned_pages",
            f"The PDF has {len(scanned_indices)} scanned pages; "
            f"the limit is {MAX_SCANNED_PAGE_COUNT}.",
        )
    pages = _recognize_pages(document, scanned_indices)
    for index, words in enumerate(words_by_page):
        if words is not None:
            image, pixels_per_unit = _render_page(document[index], _TEXT_PIXELS_PER_UNIT)
            pages[index] = Page(words, np.asarray(image), pixels_per_unit)
    return [pages[index] for index in range(len(document))]


def _get_units_per_point(page: pdfium.PdfPage) -> float:
    return float(SHORT_SIDE_LENGTH / max(1, min(page.get_size())))


def _extract_words(document: pdfium.PdfDocument, index: int) -> list[TextBox] | None:
    """None for a page that needs recognition."""
    page = document[index]
    transform = PageTransform(page, _get_units_per_point(page))
    words = extract_text_words(page, transform) + extract_annotation_words(
        document, page, transform
    )
    words = [word for word in words if word.height > 1]
    is_scanned = _is_scanned(page, words)
    page.close()
    return None if is_scanned else words


def _is_scanned(page: pdfium.PdfPage, words: list[TextBox]) -> bool:
    if len(words) > _MAX_STAMP_WORD_COUNT and not _has_only_invisible_text(page):
        return False
    if not words:
        # Text converted to outlines needs recognition too. An empty page does not.
        return bool(pdfium_c.FPDFPage_CountObjects(page) > 0)
    image_bounds = (image.get_bounds() for image in page.get_objects([pdfium_c.FPDF_PAGEOBJ_IMAGE]))
    image_area = sum((right - left) * (top - bottom) for left, bottom, right, top in image_bounds)
    return bool(image_area > 0.8 * page.get_width() * page.get_height())


def _has_only_invisible_text(page: pdfium.PdfPage) -> bool:
    """A scanner's own recognition is ignored: it is not deskewed, and it garbles tick grids."""
    return all(
        pdfium_c.FPDFTextObj_GetTextRenderMode(text) == pdfium_c.FPDF_TEXTRENDERMODE_INVISIBLE
        for text in page.get_objects([pdfium_c.FPDF_PAGEOBJ_TEXT])
    )


def _render_page(
    page: pdfium.PdfPage, pixels_per_unit: float, draws_forms: bool = False
) -> tuple[Image.Image, float]:
    units_per_point = _get_units_per_point(page)
    area = max(1, page.get_width() * page.get_height() * units_per_point**2)
    pixels_per_unit = min(pixels_per_unit, (_MAX_PIXEL_COUNT / area) ** 0.5)
    bitmap = page.render(
        scale=pixels_per_unit * units_per_point, grayscale=True, may_draw_forms=draws_forms
    )
    image = bitmap.to_pil().convert("L")
    page.close()
    return image, pixels_per_unit


def _recognize_pages(document: pdfium.PdfDocument, indices: list[int]) -> dict[int, Page]:
    """PDFium is not thread-safe: pages are rendered here, at most one ahead of the threads."""
    futures: dict[int, Future[Page]] = {}
    running: deque[Future[Page]] = deque()
    with ThreadPoolExecutor(_OCR_THREAD_COUNT) as executor:
        for index in indices:
            image, pixels_per_unit = _render_page(
                document[index], _SCAN_PIXELS_PER_UNIT, draws_forms=True
            )
            if len(running) >= _OCR_THREAD_COUNT:
                running.popleft().result()
            futures[index] = executor.submit(recognize_page, image, pixels_per_unit)
            running.append(futures[index])
    return {index: future.result() for index, future in futures.items()}
