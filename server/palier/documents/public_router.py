"""Routes for people without an account: the verification page and the mailed links."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Response
from fastapi.responses import StreamingResponse
from sqlmodel import col, select

from palier.database import DatabaseSession
from palier.documents.archive import get_version, list_versions
from palier.documents.delivery import hash_link_token
from palier.documents.models import ArchivedVideo, DownloadLink, IssuedDocument
from palier.documents.rendering import get_messages
from palier.documents.seal import format_video_file_name
from palier.documents.verification_page import render_verification_page
from palier.media import files
from palier.media.models import StoredFile
from palier.schemas import Language

router = APIRouter(include_in_schema=False)


def get_page_language(accept_language: Annotated[str, Header()] = "fr") -> Language:
    return "en" if accept_language.lower().startswith("en") else "fr"


PageLanguage = Annotated[Language, Depends(get_page_language)]


def build_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
        "X-Robots-Tag": "noindex",
    }


def stream_download(file: StoredFile, file_name: str) -> StreamingResponse:
    headers = build_download_headers(file_name) | {"Content-Length": str(file.byte_count)}
    return StreamingResponse(files.stream_file(file), headers=headers, media_type=file.mime_type)


@router.get("/verify/{document_id}")
def show_verification_page(
    document_id: str, language: PageLanguage, session: DatabaseSession
) -> Response:
    # People retype this address from paper, so a malformed id gets the page and not a 422.
    try:
        parsed_id = UUID(document_id)
    except ValueError:
        return render_verification_page([], language)
    return render_verification_page(list_versions(session, parsed_id), language)


@router.get("/verify/{document_id}/tokens/{number}")
def download_timestamp_token(document_id: UUID, number: int, session: DatabaseSession) -> Response:
    token = get_version(session, document_id, number).timestamp_token
    headers = build_download_headers("document.tst")
    return Response(token, headers=headers, media_type="application/octet-stream")


@router.get("/documents/{token}")
def download_document(
    token: str, language: PageLanguage, session: DatabaseSession, version: int = 1
) -> Response:
    link = session.get(DownloadLink, hash_link_token(token))
    if link is None:
        return render_verification_page([], language)
    document = session.get_one(IssuedDocument, link.document_id)
    file_id = get_version(session, document.id, version).file_id
    name = get_messages(link.language)["fileName"].format(date=document.issued_at.date())
    return stream_download(files.get_file(session, document.team_id, file_id), f"{name}.pdf")


@router.get("/documents/{token}/videos/{number}")
def download_archived_video(
    token: str, number: int, language: PageLanguage, session: DatabaseSession
) -> Response:
    videos = session.exec(
        select(ArchivedVideo)
        .join(DownloadLink, col(DownloadLink.document_id) == col(ArchivedVideo.document_id))
        .where(DownloadLink.token_sha256 == hash_link_token(token))
    )
    for video in videos:
        if video.number == number:
            file = session.get_one(StoredFile, video.file_id)
            return stream_download(file, format_video_file_name(number, file))
    return render_verification_page([], language)
