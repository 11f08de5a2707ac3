from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from palier.columns import get_current_time, timestamp_field


class OutgoingMail(SQLModel, table=True):
    """A mail that the SMTP relay has not accepted yet. The row is deleted once it has."""

    __tablename__ = "outgoing_mail"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    encrypted_mail: bytes
    attempt_count: int = 0
    next_attempt_at: datetime = timestamp_field(default_factory=get_current_time)
    expires_at: datetime = timestamp_field()
