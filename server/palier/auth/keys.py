import hmac

from palier.settings import get_settings


def derive_key(purpose: str) -> bytes:
    """Return a 32-byte key for `purpose`, derived from the token secret."""
    secret = get_settings().token_secret.get_secret_value()
    return hmac.digest(secret.encode(), purpose.encode(), "sha256")
