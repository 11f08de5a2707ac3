from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from palier.columns import get_current_time, text_field, timestamp_field
from palier.schemas import Language


class Account(SQLModel, table=True):
    """A user. The row exists only once a code has proved `email`."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str = Field(unique=True)
    full_name: str = ""
    password_hash: str | None = None
    language: Language = text_field(default="fr")
    last_team_id: UUID | None = None
    """The team that the next sign-in opens."""
    created_at: datetime = timestamp_field(default_factory=get_current_time)


class DeviceSession(SQLModel, table=True):
    """One sign-in on one device. Deleting the row revokes all of its tokens."""

    __tablename__ = "device_session"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    device_name: str = ""
    created_at: datetime = timestamp_field(default_factory=get_current_time)
    renewed_at: datetime = timestamp_field(default_factory=get_current_time)


class SignInCode(SQLModel, table=True):
    """The newest code that was sent to an address."""

    __tablename__ = "sign_in_code"

    email: str = Field(primary_key=True)
    code_hash: str
    attempt_count: int = 0
    invitation_id: UUID | None = None
    """The invitation that the code's mail announced, which a first sign-in accepts."""
    expires_at: datetime = timestamp_field()
