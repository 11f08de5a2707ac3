from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

import jwt
from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import col, select

from palier.database import open_transaction
from palier.errors import ApiError
from palier.settings import get_settings
from palier.teams.models import Membership, TeamRole

bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class Member:
    """The authenticated user, acting in one team."""

    user_id: UUID
    team_id: UUID
    role: TeamRole


def authenticate_token(token: str) -> Member:
    try:
        claims = jwt.decode(token, get_settings().token_secret.get_secret_value(), ["HS256"])
    except jwt.InvalidTokenError as error:
        raise ApiError(401, "invalid_token", "The token is invalid or expired.") from error
    user_id, team_id = UUID(claims["sub"]), UUID(claims["team"])
    with open_transaction() as session:
        membership = session.exec(
            select(Membership).where(
                Membership.user_id == user_id,
                Membership.team_id == team_id,
                col(Membership.deleted_at).is_(None),
            )
        ).first()
    if membership is None:
        raise ApiError(401, "membership_ended", "The user is not a member of the team.")
    return Member(user_id, team_id, membership.role)


def get_current_member(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> Member:
    if credentials is None:
        raise ApiError(401, "invalid_token", "The Authorization header is missing.")
    return authenticate_token(credentials.credentials)


CurrentMember = Annotated[Member, Depends(get_current_member)]


def get_current_owner(member: CurrentMember) -> Member:
    if member.role != "owner":
        raise ApiError(403, "owner_required", "Only the team's owner may do this.")
    return member


CurrentOwner = Annotated[Member, Depends(get_current_owner)]
