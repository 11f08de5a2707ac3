"""The analysis job that reads a PDF."""

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from palier.analysis.pdf_import.attached_snapshot import read_attached_snapshot
from palier.analysis.pdf_import.extraction.pages import extract_pages
from palier.analysis.pdf_import.interpretation.report import interpret_pages
from palier.analysis.pdf_import.limits import MAX_PAGE_COUNT
from palier.analysis.pdf_import.schemas import ImportedReport
from palier.errors import ApiError
from palier.schemas import Language


def import_pdf(content: bytes, language: Language) -> ImportedReport:
    try:
        with pdfium.PdfDocument(content) as document:
            return _read_document(document, language)
    except pdfium.PdfiumError as error:
        if error.err_code in (pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY):
            raise ApiError(422, "pdf_password_protected", "The PDF needs a password.") from error
        raise ApiError(422, "pdf_damaged", "The body is not a readable PDF.") from error


def _read_document(document: pdfium.PdfDocument, language: Language) -> ImportedReport:
    if report := read_attached_snapshot(document):
        return report
    if len(document) > MAX_PAGE_COUNT:
        raise ApiError(
            413,
            "pdf_too_many_pages",
            f"The PDF has {len(document)} pages; the limit is {MAX_PAGE_COUNT}.",
        )
    document.init_forms()
    return interpret_pages(extract_pages(document), language)
