from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from palier.columns import get_current_time, text_field, timestamp_field
from palier.schemas import Language


class Account(SQLModel, table=True):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    password_hash: str | None = None
    language: Language = text_field(default="fr")
    created_at: datetime = timestamp_field(default_factory=get_current_time)
