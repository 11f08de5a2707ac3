"""A token names a device session and a team. Each request checks both in the database."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

import jwt

from palier.auth.keys import derive_key
from palier.columns import get_current_time
from palier.errors import ApiError

TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    team_id: UUID


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(derive_key("session token"), ALGORITHM)


def create_token(session_id: UUID, team_id: UUID, lifetime: timedelta = TOKEN_LIFETIME) -> str:
    claims = {"sid": str(session_id), "team": str(team_id), "exp": get_current_time() + lifetime}
    return jwt.encode(claims, load_signing_key(), ALGORITHM)


def decode_token(token: str) -> TokenClaims:
    try:
        claims = jwt.decode(token, load_signing_key(), [ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise ApiError(401, "invalid_token", "The token is invalid or expired.") from error
    return TokenClaims(UUID(claims["sid"]), UUID(claims["team"]))
