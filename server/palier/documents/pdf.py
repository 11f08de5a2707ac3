"""Renders a signed report as PDF/A-3b: PlutoPrint lays out the pages and pikepdf completes them."""

import re
from io import BytesIO
from typing import BinaryIO
from uuid import UUID

import plutoprint
from pikepdf import Name, Pdf

from palier.documents import bookmarks, pdf_a, typography
from palier.documents.content import SignedReport
from palier.documents.image_proxies import FileReader, ImageProxies
from palier.documents.rendering import PACKAGE_DIRECTORY, render_template
from palier.documents.seal import Seal, build_seal_context, format_video_file_name

FILE_URL_PREFIX = "palier-file:"
IMAGE_SOURCE_PATTERN = re.compile(f'src="{FILE_URL_PREFIX}([0-9a-f-]{{36}})"')
BASE_URL = "https://document.invalid/"
"""Only resolves the links within the document."""
SNAPSHOT_FILE_NAME = "snapshot.json"
PAGE_STYLE = (PACKAGE_DIRECTORY / "pdf.css").read_text("utf-8")

plutoprint.plutobook_set_fontconfig_path(typography.FONT_DIRECTORY)


class DocumentFetcher(plutoprint.ResourceFetcher):
    """Serves the report's images and nothing else."""

    def __init__(self, read_image: FileReader) -> None:
        self.read_image = read_image

    def fetch_url(self, url: str) -> plutoprint.ResourceData:
        if not url.startswith(FILE_URL_PREFIX):
            raise ValueError(f"The document may not load {url}.")
        content = self.read_image(UUID(url.removeprefix(FILE_URL_PREFIX)))
        return plutoprint.ResourceData(content, "image/jpeg")


def render_html(report: SignedReport, seal: Seal) -> str:
    seal_context = build_seal_context(seal, report.snapshot.language)
    html = render_template("report.mustache", report, seal_context)
    return typography.replace_unprintable_characters(html)


def lay_out_pages(html: str, proxies: ImageProxies) -> BytesIO:
    book, output = plutoprint.Book(), BytesIO()
    book.custom_resource_fetcher = DocumentFetcher(proxies.get_proxy)
    book.load_html(bookmarks.add_heading_links(html), user_style=PAGE_STYLE, base_url=BASE_URL)
    book.write_to_pdf_stream(output)
    return output


def build_attachments(
    report: SignedReport, seal: Seal, read_file: FileReader
) -> list[pdf_a.Attachment]:
    snapshot = pdf_a.Attachment(
        SNAPSHOT_FILE_NAME, "application/json", Name.Source, report.content.encode()
    )
    videos = [
        pdf_a.Attachment(
            format_video_file_name(video.number, video.file),
            video.file.mime_type,
            Name.Supplement,
            read_file(video.file.id),
        )
        for video in seal.videos
        if video.is_attached
    ]
    return [snapshot, *videos]


def write_pdf(report: SignedReport, seal: Seal, read_file: FileReader, output: BinaryIO) -> int:
    """Return the page count. Raises `RenderingError` if an image is missing or corrupt."""
    html = render_html(report, seal)
    proxies = ImageProxies(set(map(UUID, IMAGE_SOURCE_PATTERN.findall(html))), read_file)
    with Pdf.open(lay_out_pages(html, proxies)) as document:
        proxies.restore_originals(document)
        bookmarks.add_bookmarks(document, html)
        document.docinfo.Creator = "Palier"
        document.Root.Lang = report.snapshot.language
        pdf_a.attach_files(document, build_attachments(report, seal, read_file))
        pdf_a.convert_document(document)
        # The pages are already compressed, and deflating a video is slow and saves nothing.
        document.save(output, compress_streams=False)
        return len(document.pages)
