from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from psycopg.rows import DictRow
from sqlmodel import select

from palier.auth.models import Account, DeviceSession
from palier.auth.tokens import TokenClaims, decode_token
from palier.database import DatabaseSession
from palier.errors import ApiError
from palier.read_pool import ReadPool, get_read_pool
from palier.teams.models import TeamRole

bearer_scheme = HTTPBearer(auto_error=False)

SELECT_ACCESS = """
    SELECT device_session.user_id, membership.role
    FROM device_session LEFT JOIN membership
        ON membership.user_id = device_session.user_id
        AND membership.team_id = $1 AND membership.deleted_at IS NULL
    WHERE device_session.id = $2
"""
"""The parameters are a token's team id and session id. `check_access` interprets the result."""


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


def check_access(row: DictRow | None) -> DictRow:
    """Return `row`, which has the columns of `SELECT_ACCESS`, if it shows a current member."""
    if row is None:
        raise build_revoked_error()
    if row["role"] is None:
        raise ApiError(401, "membership_ended", "The user is not a member of the team.")
    return row


async def authenticate_member(read_pool: ReadPool, claims: TokenClaims) -> Member:
    row = check_access(await read_pool.fetch_row(SELECT_ACCESS, claims.team_id, claims.session_id))
    return Member(row["user_id"], claims.team_id, row["role"])


async def get_token_claims(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> TokenClaims:
    if credentials is None:
        raise ApiError(401, "invalid_token", "The Authorization header is missing.")
    return decode_token(credentials.credentials)


VerifiedClaims = Annotated[TokenClaims, Depends(get_token_claims)]
"""The claims of an unexpired token, whose session or membership may have ended."""


async def get_current_member(request: Request, claims: VerifiedClaims) -> Member:
    return await authenticate_member(get_read_pool(request), claims)


CurrentMember = Annotated[Member, Depends(get_current_member)]


def build_owner_required_error() -> ApiError:
    return ApiError(403, "owner_required", "Only the team's owner may do this.")


async def get_current_owner(member: CurrentMember) -> Member:
    if member.role != "owner":
        raise build_owner_required_error()
    return member


CurrentOwner = Annotated[Member, Depends(get_current_owner)]


def get_current_device(claims: VerifiedClaims, session: DatabaseSession) -> SignedInDevice:
    """Authenticate an account route, and lock the account to serialise such requests."""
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
