from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlmodel import Field

from palier.columns import text_field, timestamp_field
from palier.schemas import ApiModel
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
    byte_count: int
    recipient_count: int


class IssuedDocument(IssuedDocumentFields, SyncedRow, table=True):
    __tablename__ = "issued_document"
