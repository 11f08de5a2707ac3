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
from palier.documents.content import SignedReport
from palier.documents.rendering import render_template
from palier.documents.seal import VIDEO_EXTENSIONS, Seal, build_seal_context, format_video_file_name

FILE_URL_PREFIX = "palier-file:"
SNAPSHOT_FILE_NAME = "snapshot.json"

FileReader = Callable[[UUID], bytes]


class RenderingError(Exception):
    pass


class DocumentFetcher(URLFetcher):  # type: ignore[misc]
    """Serves the report's images and nothing else."""

    def __init__(self, read_file: FileReader) -> None:
        super().__init__(allowed_protocols=(), fail_on_errors=True)
        self.read_file = read_file

    def fetch(self, url: str, headers: object = None) -> URLFetcherResponse:
        if not url.startswith(FILE_URL_PREFIX):
            raise ValueError(f"The document may not load {url}.")
        return URLFetcherResponse(url, self.read_file(UUID(url.removeprefix(FILE_URL_PREFIX))))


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


def build_attachments(report: SignedReport, seal: Seal, read_file: FileReader) -> list[Attachment]:
    videos = [
        Attachment(
            string=read_file(video.file.id),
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
    subtypes = [pydyf.name(mime_type) for mime_type in VIDEO_EXTENSIONS]
    for pdf_object in pdf.objects:
        if isinstance(pdf_object, pydyf.Stream) and pdf_object.extra.get("Subtype") in subtypes:
            pdf_object.compress = False


def render_pages(report: SignedReport, seal: Seal, read_file: FileReader, output: IO[bytes]) -> int:
    html = HTML(string=render_html(report, seal), url_fetcher=DocumentFetcher(read_file))
    document = html.render(font_config=load_bundled_fonts())
    document.write_pdf(
        output,
        pdf_variant="pdf/a-3b",
        attachments=build_attachments(report, seal, read_file),
        finisher=store_videos_uncompressed,
    )
    return len(document.pages)


def write_pdf(report: SignedReport, seal: Seal, read_file: FileReader, output: IO[bytes]) -> int:
    """Return the page count. Raises `RenderingError` if an image is missing or corrupt."""
    # The layout is unreachable when collection resumes, so the first pass frees it.
    with raise_rendering_errors(), pause_garbage_collection():
        return render_pages(report, seal, read_file, output)
