"""Validates, hashes and stores a timestamped PDF, at issuing and at each renewal."""

import hashlib
from datetime import date
from functools import partial
from io import BytesIO
from uuid import UUID

from sqlmodel import Session

from palier.documents import timestamps
from palier.documents.authority import TimestampAuthority
from palier.documents.models import DocumentVersion
from palier.media import files
from palier.media.segments import SEGMENT_BYTE_COUNT


def store_pdf(session: Session, team_id: UUID, pdf: BytesIO, retain_until: date) -> UUID:
    byte_count = pdf.getbuffer().nbytes
    pdf.seek(0)
    chunks = iter(partial(pdf.read, SEGMENT_BYTE_COUNT), b"")
    file = files.write_file(session, team_id, "application/pdf", chunks, byte_count)
    file.retain_until = retain_until
    return file.id


def build_version(pdf: BytesIO, authority: TimestampAuthority) -> DocumentVersion:
    """Return the proof of the finished file. The caller sets the `ArchiveRow` fields."""
    embedded = timestamps.validate_document_timestamp(pdf)
    digest = hashlib.sha256(pdf.getbuffer()).digest()
    token, detached = timestamps.request_detached_token(digest, authority)
    if detached.level != embedded.level:
        message = f"The PDF's timestamp is {embedded.level}, but the token is {detached.level}."
        raise timestamps.InvalidTimestampError(message)
    return DocumentVersion(
        sha256=digest.hex(),
        timestamp_token=token,
        timestamp_level=embedded.level,
        timestamped_at=detached.time,
        certificate_expires_at=embedded.certificate_expires_at,
    )
