"""Validates, hashes and stores a timestamped PDF, at issuing and at each renewal."""

import hashlib
from dataclasses import asdict, dataclass
from datetime import date, datetime
from functools import partial
from io import BytesIO
from uuid import UUID

from sqlmodel import Session

from palier.documents import timestamps
from palier.documents.authority import TimestampAuthority
from palier.documents.models import DocumentVersion, IssuedDocument, TimestampLevel
from palier.media import files
from palier.media.segments import SEGMENT_BYTE_COUNT


@dataclass(frozen=True)
class Proof:
    """The checksum and the detached token of a finished file."""

    sha256: str
    timestamp_token: bytes
    timestamp_level: TimestampLevel
    timestamped_at: datetime
    certificate_expires_at: datetime


def create_proof(pdf: BytesIO, authority: TimestampAuthority) -> Proof:
    embedded = timestamps.validate_document_timestamp(pdf)
    digest = hashlib.sha256(pdf.getbuffer()).digest()
    token, detached = timestamps.request_detached_token(digest, authority)
    if detached.level != embedded.level:
        message = f"The PDF's timestamp is {embedded.level}, but the token is {detached.level}."
        raise timestamps.InvalidTimestampError(message)
    return Proof(
        digest.hex(), token, embedded.level, detached.time, embedded.certificate_expires_at
    )


def store_pdf(session: Session, team_id: UUID, pdf: BytesIO, retain_until: date) -> UUID:
    byte_count = pdf.getbuffer().nbytes
    pdf.seek(0)
    chunks = iter(partial(pdf.read, SEGMENT_BYTE_COUNT), b"")
    file = files.write_file(session, team_id, "application/pdf", chunks, byte_count)
    file.retain_until = retain_until
    return file.id


def build_version(
    document: IssuedDocument, number: int, file_id: UUID, proof: Proof
) -> DocumentVersion:
    return DocumentVersion(
        document_id=document.id,
        number=number,
        file_id=file_id,
        retain_until=document.retain_until,
        **asdict(proof),
    )
