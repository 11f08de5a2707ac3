from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, StringConstraints

from palier.schemas import ApiModel, Language, remove_unstorable_characters
from palier.teams.models import TeamRole

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 20_000
MAX_NAME_LENGTH = 200

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
Password = Annotated[str, StringConstraints(max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
Name = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_NAME_LENGTH),
    BeforeValidator(remove_unstorable_characters),
]


class CodeRequest(ApiModel):
    email: EmailAddress
    language: Language = "fr"


class CodeSignIn(CodeRequest):
    code: Annotated[str, StringConstraints(pattern="^[0-9]{6}$")]
    password: NewPassword | None = None
    """Sets or resets the password, and signs out the account's other devices."""
    device_name: Name = ""


class PasswordSignIn(ApiModel):
    email: EmailAddress
    password: Password
    device_name: Name = ""


class TokenRequest(ApiModel):
    team_id: UUID | None = None


class SessionGrant(ApiModel):
    token: str
    user_id: UUID
    team_id: UUID


class DeviceSessionSummary(ApiModel):
    id: UUID
    device_name: str
    created_at: datetime
    renewed_at: datetime
    is_current: bool


class TeamSummary(ApiModel):
    id: UUID
    name: str
    role: TeamRole
    owner_name: str
    member_count: int


class InvitationSummary(ApiModel):
    id: UUID
    team_name: str
    owner_name: str


class AccountProfile(ApiModel):
    email: str
    full_name: str
    language: Language
    has_password: bool
    teams: list[TeamSummary]
    invitations: list[InvitationSummary]


class ProfileUpdate(ApiModel):
    full_name: Name | None = None
    language: Language | None = None


class PasswordUpdate(ApiModel):
    current_password: Password = ""
    new_password: NewPassword


class DeletionRequest(ApiModel):
    email: EmailAddress
    """The account's address, typed again as the confirmation."""
