import unicodedata
from hashlib import sha512

from passlib.context import CryptContext

from palier.auth.rate_limits import AddressAttempt
from palier.settings import get_settings

password_context = CryptContext(schemes=["bcrypt_sha256"])


def encode_password(password: str) -> str:
    """Give every keyboard's spelling of an accent one form, within passlib's 4,096-byte limit."""
    return sha512(unicodedata.normalize("NFKC", password).encode()).hexdigest()


def hash_password(password: str) -> str:
    return password_context.hash(encode_password(password))


def verify_password(attempt: AddressAttempt, password: str, password_hash: str | None) -> bool:
    """Count a guess and check it. A missing hash takes as long as a real one."""
    guess_limit = get_settings().guess_rate_limit
    attempt.enforce_limit(guess_limit, "password_guess")
    is_valid = password_context.verify(encode_password(password), password_hash)
    if is_valid:
        attempt.reset_limit(guess_limit, "password_guess")
    return is_valid
