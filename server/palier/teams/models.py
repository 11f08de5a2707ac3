from typing import Literal
from uuid import UUID

from sqlmodel import Field

from palier.columns import big_integer_field, text_field
from palier.schemas import ApiModel, Sha256Hex, UserText
from palier.sync.rows import SyncedRow

TeamRole = Literal["owner", "member"]
MembershipStatus = Literal["invited", "active"]


class TeamFields(ApiModel):
    name: UserText = text_field()
    address: UserText = text_field(default="")
    logo_file_id: UUID | None = None
    logo_sha256: Sha256Hex | None = text_field(default=None)


class Team(TeamFields, SyncedRow, table=True):
    """A team's `team_id` is its own `id`."""

    change_counter: int = big_integer_field(default=0)


class MembershipFields(ApiModel):
    user_id: UUID | None = Field(default=None, index=True)
    email: str = Field(index=True)
    full_name: UserText = text_field(default="")
    role: TeamRole = text_field()
    status: MembershipStatus = text_field()


class Membership(MembershipFields, SyncedRow, table=True):
    pass
