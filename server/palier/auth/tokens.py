"""A token names a device session and a team. Each request checks both in the database."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt

from palier.auth.keys import derive_key
from palier.columns import get_current_time
from palier.errors import ApiError

TOKEN_LIFETIME = timedelta(days=90)
ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 10_000


@dataclass(frozen=True)
class TokenClaims:
    session_id: UUID
    team_id: UUID
    expires_at: datetime = field(compare=False)


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(derive_key("session token"), ALGORITHM)


def create_token(session_id: UUID, team_id: UUID, lifetime: timedelta = TOKEN_LIFETIME) -> str:
    claims = {"sid": str(session_id), "team": str(team_id), "exp": get_current_time() + lifetime}
    return jwt.encode(claims, load_signing_key(), ALGORITHM)


def decode_token(token: str) -> TokenClaims:
    claims = _verify_token(token)
    if claims.expires_at <= get_current_time():
        raise _build_invalid_token_error()
    return claims


@lru_cache(maxsize=VERIFIED_TOKEN_CACHE_SIZE)
def _verify_token(token: str) -> TokenClaims:
    """A device sends one token many times. The result is cached, so it may have expired since."""
    try:
        claims = jwt.decode(token, load_signing_key(), [ALGORITHM])
    except (jwt.InvalidTokenError, UnicodeError) as error:
        raise _build_invalid_token_error() from error
    expires_at = datetime.fromtimestamp(claims["exp"], UTC)
    return TokenClaims(UUID(claims["sid"]), UUID(claims["team"]), expires_at)


def _build_invalid_token_error() -> ApiError:
    return ApiError(401, "invalid_token", "The token is invalid or expired.")
