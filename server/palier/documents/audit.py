"""Rechecks the archive against its records."""

import base64
import hashlib
from collections.abc import Iterator

from cryptography.exceptions import InvalidTag
from sqlmodel import Session, select

from palier.documents.archive import list_versions
from palier.documents.models import ArchivedVideo, DocumentVersion, IssuedDocument
from palier.documents.timestamps import is_token_intact
from palier.errors import ApiError
from palier.media import files
from palier.media.segments import compute_digest


def find_version_damage(
    session: Session, document: IssuedDocument, version: DocumentVersion
) -> str | None:
    checksum = hashlib.sha256()
    for segment in files.stream_file(files.get_file(session, document.team_id, version.file_id)):
        checksum.update(segment)
    if checksum.hexdigest() != version.sha256:
        return "The file does not match its recorded SHA-256."
    if not is_token_intact(version.timestamp_token, checksum.digest()):
        return "The timestamp token does not match the file."
    proof = (version.sha256, base64.b64encode(version.timestamp_token).decode())
    if version.number == 1 and proof != (document.sha256, document.timestamp_token):
        return "The document's record does not match the file."
    return None


def find_video_damage(
    session: Session, document: IssuedDocument, video: ArchivedVideo
) -> str | None:
    segments = files.stream_file(files.get_file(session, document.team_id, video.file_id))
    if [compute_digest(segment) for segment in segments] != video.digests:
        return "The file does not match its recorded digests."
    return None


def find_damage(session: Session, document: IssuedDocument) -> Iterator[str]:
    """Yield one line for each damaged file of the document."""
    name = f"document {document.id} (report {document.report_id})"
    versions = list_versions(session, document.id)
    videos = session.exec(select(ArchivedVideo).where(ArchivedVideo.document_id == document.id))
    if not any(version.number == 1 for version in versions):
        yield f"{name}: The issued version has no record."
    for row in [*versions, *videos]:
        try:
            if isinstance(row, ArchivedVideo):
                damage = find_video_damage(session, document, row)
            else:
                damage = find_version_damage(session, document, row)
        except InvalidTag:
            damage = "MASTER_KEY does not decrypt the file's key."
        except (ApiError, OSError, ValueError) as error:
            damage = str(error) or repr(error)
        if damage:
            yield f"{name}, file {row.file_id}: {damage}"
