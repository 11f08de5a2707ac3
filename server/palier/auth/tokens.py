from datetime import timedelta
from uuid import UUID

import jwt

from palier.columns import get_current_time
from palier.settings import get_settings

TOKEN_LIFETIME = timedelta(hours=1)


def create_token(user_id: UUID, team_id: UUID) -> str:
    claims = {"sub": str(user_id), "team": str(team_id), "exp": get_current_time() + TOKEN_LIFETIME}
    return jwt.encode(claims, get_settings().token_secret.get_secret_value(), "HS256")
