from typing import Annotated

from limits import parse_many
from pydantic import AfterValidator, SecretStr, field_validator
from pydantic_settings import BaseSettings

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 12
PLACEHOLDER_MARKERS = ("change", "example", "password", "placeholder", "replace", "secret")


def validate_rate_limit(value: str) -> str:
    parse_many(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]


class AuthSettings(BaseSettings):
    token_secret: SecretStr
    """Signs session tokens. Generate it with `openssl rand -base64 32`."""
    client_rate_limit: RateLimit = "30/minute;300/hour"
    """Sign-in requests allowed from one IP address."""
    mail_rate_limit: RateLimit = "5/15 minutes;10/day"
    """Codes, and separately invitations, that one client may send to one e-mail address."""
    guess_rate_limit: RateLimit = "10/15 minutes;15/day"
    """Wrong codes, and separately wrong passwords, allowed from one client for one address."""
    invitation_rate_limit: RateLimit = "100/day"
    """Invitations that one user may send."""
    signed_copy_rate_limit: RateLimit = "500/day"
    """Mails with a signed copy, for all the reports that one user finalised."""

    @field_validator("token_secret", "master_key", check_fields=False)
    @classmethod
    def refuse_placeholder_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError("is a placeholder or too short; use `openssl rand -base64 32`")
        return secret
