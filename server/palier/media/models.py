from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import Field, SQLModel

from palier.columns import (
    MAX_INTEGER,
    big_integer_field,
    get_current_time,
    json_field,
    text_field,
    timestamp_field,
)
from palier.schemas import ApiModel, Sha256Hex, UserText
from palier.sync.rows import SyncedRow

MediaKind = Literal["photo", "video"]
AnnotationShape = Literal["arrow", "rectangle", "ellipse", "text", "freehand"]


class AnnotationPoint(ApiModel):
    """A position in image pixels."""

    x: float
    y: float


class Annotation(ApiModel):
    shape: AnnotationShape
    points: list[AnnotationPoint]
    colour: str = Field(pattern="^#[0-9A-Fa-f]{6}$")
    text: UserText | None = None


class MediaFields(ApiModel):
    """The fields that a device may write. The media id is also the id of its encrypted file."""

    report_id: UUID = Field(index=True)
    room_id: UUID | None = None
    item_id: UUID | None = None
    kind: MediaKind = text_field()
    annotations: list[Annotation] = json_field(default=[])
    captured_at: AwareDatetime = timestamp_field(default_factory=get_current_time)
    width: int = Field(default=0, ge=0, le=MAX_INTEGER)
    height: int = Field(default=0, ge=0, le=MAX_INTEGER)
    byte_count: int = Field(default=0, ge=0, le=MAX_INTEGER)
    mime_type: UserText = text_field(default="image/jpeg")
    duration_seconds: float | None = Field(default=None, ge=0)
    digests: list[Sha256Hex] = json_field(default=[])
    """SHA-256 of each plaintext segment."""
    thumbnail_file_id: UUID | None = None
    """A small JPEG of a photo, or the poster frame of a video."""
    thumbnail_sha256: Sha256Hex | None = text_field(default=None)


class Media(MediaFields, SyncedRow, table=True):
    remote_key: str | None = None


class StoredFile(SQLModel, table=True):
    """An encrypted file on the media volume. It is never replicated to devices."""

    __tablename__ = "stored_file"

    id: UUID = Field(primary_key=True)
    team_id: UUID = Field(index=True)
    mime_type: str
    wrapped_key: bytes = Field(repr=False)
    segment_count: int
    digests: list[str] = json_field(default=[])
    """SHA-256 of each plaintext segment received so far."""
    byte_count: int = big_integer_field(default=0)
    created_at: datetime = timestamp_field(default_factory=get_current_time)
    completed_at: datetime | None = timestamp_field(default=None)
    retain_until: date | None = None
    """The file can be deleted only after this date."""

    @property
    def remote_key(self) -> str:
        """The file's directory, relative to the media volume."""
        return f"{self.team_id}/{self.id}"
