from datetime import date, datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from palier.columns import (
    big_integer_field,
    get_current_time,
    json_field,
    text_field,
    timestamp_field,
)
from palier.schemas import ApiModel, Language
from palier.sync.rows import SyncedRow

TimestampLevel = Literal["qualified", "standard", "test"]


class IssuedDocumentFields(ApiModel):
    report_id: UUID = Field(unique=True)
    pdf_key: str
    sha256: str
    timestamp_token: str
    timestamp_level: TimestampLevel = text_field()
    issued_at: datetime = timestamp_field()
    retain_until: date
    page_count: int
    photo_count: int
    byte_count: int = big_integer_field()
    recipient_count: int


class IssuedDocument(IssuedDocumentFields, SyncedRow, table=True):
    """Triggers refuse changes to this table and to `ArchiveRow` tables before `retain_until`."""

    __tablename__ = "issued_document"


class ArchiveRow(SQLModel):
    """An archived file. It has no team id, so that it outlives its team."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    document_id: UUID = Field(foreign_key="issued_document.id", index=True)
    number: int
    file_id: UUID = Field(index=True)
    retain_until: date


class DocumentVersion(ArchiveRow, table=True):
    """Number 1 is the issued file. Each renewal appends a timestamp to the previous version."""

    __tablename__ = "document_version"
    __table_args__ = (UniqueConstraint("document_id", "number"),)

    sha256: str
    timestamp_token: bytes
    timestamp_level: TimestampLevel = text_field()
    timestamped_at: datetime = timestamp_field()
    certificate_expires_at: datetime = timestamp_field()


class ArchivedVideo(ArchiveRow, table=True):
    """A video that is too large to attach. `number` is the one printed in the PDF."""

    __tablename__ = "archived_video"

    digests: list[str] = json_field()


class DownloadLink(SQLModel, table=True):
    __tablename__ = "download_link"

    token_sha256: str = Field(primary_key=True)
    document_id: UUID = Field(foreign_key="issued_document.id", index=True)
    language: Language = text_field()


class IssuingJob(SQLModel, table=True):
    """Exists from capture until the report is issued or refunded. A running attempt locks it."""

    __tablename__ = "issuing_job"

    report_id: UUID = Field(primary_key=True)
    team_id: UUID
    attempt_count: int = 0
    next_attempt_at: datetime = timestamp_field(default_factory=get_current_time)


class SignedCopy(SQLModel, table=True):
    """Records that the plain-text copy of a snapshot is due or was mailed."""

    __tablename__ = "signed_copy"

    snapshot_id: UUID = Field(primary_key=True)
    team_id: UUID
    is_sent: bool = False
