"""Renders a signed report as PDF/A-3b."""

import gc
import logging
import os
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import IO, Any
from uuid import UUID

import pydyf
from weasyprint import HTML, Attachment
from weasyprint.text.fonts import FontConfiguration
from weasyprint.urls import FatalURLFetchingError, URLFetcher, URLFetcherResponse

from palier.documents import typography
from palier.documents.rendering import render_template
from palier.documents.seal import Seal, build_seal_context, format_video_file_name
from palier.documents.signed_report import SignedReport
from palier.media import files

FILE_URL_PREFIX = "palier-file:"
SNAPSHOT_FILE_NAME = "snapshot.json"

ImageReader = Callable[[UUID], bytes]


class RenderingError(Exception):
    pass


class DocumentFetcher(URLFetcher):  # type: ignore[misc]
    """Serves the report's images and nothing else."""

    def __init__(self, read_image: ImageReader) -> None:
        super().__init__(allowed_protocols=(), fail_on_errors=True)
        self.read_image = read_image

    def fetch(self, url: str, headers: object = None) -> URLFetcherResponse:
        if not url.startswith(FILE_URL_PREFIX):
            raise ValueError(f"The document may not load {url}.")
        return URLFetcherResponse(url, self.read_image(UUID(url.removeprefix(FILE_URL_PREFIX))))


class RaisingLogHandler(logging.Handler):
    def emit(self, record: logging.LogRecord) -> None:
        raise RenderingError(record.getMessage())


@contextmanager
def raise_rendering_errors() -> Iterator[None]:
    """WeasyPrint only logs an image that it cannot decode, and then leaves it out."""
    logger, handler = logging.getLogger("weasyprint"), RaisingLogHandler(logging.ERROR)
    logger.addHandler(handler)
    try:
        yield
    except FatalURLFetchingError as error:
        raise RenderingError(str(error)) from error
    finally:
        logger.removeHandler(handler)


@contextmanager
def pause_garbage_collection() -> Iterator[None]:
    """Layout allocates millions of objects that live to its end; scanning them is wasted time."""
    gc.disable()
    try:
        yield
    finally:
        gc.enable()


def load_bundled_fonts() -> FontConfiguration:
    """Fontconfig takes the path of its configuration from the environment only."""
    previous_path = os.environ.get("FONTCONFIG_FILE")
    os.environ["FONTCONFIG_FILE"] = str(typography.FONT_CONFIGURATION_PATH)
    try:
        return FontConfiguration()
    finally:
        if previous_path is None:
            del os.environ["FONTCONFIG_FILE"]
        else:
            os.environ["FONTCONFIG_FILE"] = previous_path


def render_html(report: SignedReport, seal: Seal) -> str:
    seal_context = build_seal_context(seal, report.snapshot.language)
    html = render_template("report.mustache", report, seal_context)
    return typography.replace_unprintable_characters(html)


def build_attachments(report: SignedReport, seal: Seal) -> list[Attachment]:
    videos = [
        Attachment(
            string=files.read_file(video.file),
            name=format_video_file_name(video.number, video.file),
            relationship="Supplement",
        )
        for video in seal.videos
        if video.is_attached
    ]
    content = report.content.encode()
    return [Attachment(string=content, name=SNAPSHOT_FILE_NAME, relationship="Source"), *videos]


def store_videos_uncompressed(_document: Any, pdf: pydyf.PDF) -> None:
    """Deflating a video is slow and saves nothing."""
    for pdf_object in pdf.objects:
        is_stream = isinstance(pdf_object, pydyf.Stream)
        if is_stream and str(pdf_object.extra.get("Subtype")).startswith("/video"):
            pdf_object.compress = False


def write_pdf(report: SignedReport, seal: Seal, read_image: ImageReader, output: IO[bytes]) -> int:
    """Return the page count. Raises `RenderingError` if an image is missing or corrupt."""
    with raise_rendering_errors(), pause_garbage_collection():
        html = HTML(string=render_html(report, seal), url_fetcher=DocumentFetcher(read_image))
        document = html.render(font_config=load_bundled_fonts())
        document.write_pdf(
            output,
            pdf_variant="pdf/a-3b",
            attachments=build_attachments(report, seal),
            finisher=store_videos_uncompressed,
        )
    return len(document.pages)
