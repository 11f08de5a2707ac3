from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam
from sqlmodel import and_, col, select

from palier.auth.models import Account, DeviceSession
from palier.auth.tokens import decode_token
from palier.database import DatabaseSession, get_read_engine
from palier.errors import ApiError
from palier.teams.models import Membership, TeamRole

bearer_scheme = HTTPBearer(auto_error=False)

_IS_CURRENT_MEMBERSHIP = and_(
    Membership.user_id == DeviceSession.user_id,
    Membership.team_id == bindparam("team_id"),
    col(Membership.deleted_at).is_(None),
)
_SELECT_ROLE = (
    select(DeviceSession.user_id, col(Membership.role))
    .outerjoin(Membership, _IS_CURRENT_MEMBERSHIP)
    .where(DeviceSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Member:
    """The authenticated user, acting in one team."""

    user_id: UUID
    team_id: UUID
    role: TeamRole


@dataclass(frozen=True)
class SignedInDevice:
    """A live session. Its user may have been removed from the team `team_id`."""

    account: Account
    device_session: DeviceSession
    team_id: UUID


def build_revoked_error() -> ApiError:
    return ApiError(401, "invalid_token", "The token's session was revoked.")


def authenticate_token(token: str) -> Member:
    claims = decode_token(token)
    parameters = {"session_id": claims.session_id, "team_id": claims.team_id}
    with get_read_engine().connect() as connection:
        row = connection.execute(_SELECT_ROLE, parameters).first()
    if row is None:
        raise build_revoked_error()
    user_id, role = row
    if not role:
        raise ApiError(401, "membership_ended", "The user is not a member of the team.")
    return Member(user_id, claims.team_id, role)


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise ApiError(401, "invalid_token", "The Authorization header is missing.")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_current_member(token: BearerToken) -> Member:
    return authenticate_token(token)


CurrentMember = Annotated[Member, Depends(get_current_member)]


def build_owner_required_error() -> ApiError:
    return ApiError(403, "owner_required", "Only the team's owner may do this.")


async def get_current_owner(member: CurrentMember) -> Member:
    if member.role != "owner":
        raise build_owner_required_error()
    return member


CurrentOwner = Annotated[Member, Depends(get_current_owner)]


def get_current_device(token: BearerToken, session: DatabaseSession) -> SignedInDevice:
    """Authenticate an account route, and lock the account to serialise such requests."""
    claims = decode_token(token)
    row = session.exec(
        select(Account, DeviceSession)
        .join(DeviceSession)
        .where(DeviceSession.id == claims.session_id)
        .with_for_update()
    ).first()
    if row is None:
        raise build_revoked_error()
    account, device_session = row
    return SignedInDevice(account, device_session, claims.team_id)


CurrentDevice = Annotated[SignedInDevice, Depends(get_current_device)]
