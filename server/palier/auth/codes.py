"""Six-digit codes that prove control of an e-mail address."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from palier.auth.keys import derive_key
from palier.auth.models import SignInCode
from palier.auth.rate_limits import AddressAttempt
from palier.columns import get_current_time
from palier.database import open_transaction
from palier.errors import ApiError
from palier.settings import get_settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def hash_code(email: str, code: str) -> str:
    """The hash is keyed, because a plain hash of six digits is reversed by enumeration."""
    return hmac.digest(derive_key("sign-in code"), f"{email}:{code}".encode(), "sha256").hex()


def create_code(session: Session, attempt: AddressAttempt, invitation_id: UUID | None) -> str:
    """Return a new code for `attempt.email`. It replaces the previous one."""
    attempt.enforce_limit(get_settings().mail_rate_limit, "code_mail")
    code = f"{secrets.randbelow(10**6):06}"
    values = {
        "code_hash": hash_code(attempt.email, code),
        "attempt_count": 0,
        "invitation_id": invitation_id,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    session.exec(
        insert(SignInCode)
        .values(email=attempt.email, **values)
        .on_conflict_do_update(index_elements=["email"], set_=values)
    )
    return code


def consume_code(attempt: AddressAttempt, code: str) -> SignInCode:
    """Delete a valid code or count a wrong one, in a transaction that a refusal does not undo."""
    settings = get_settings()
    attempt.enforce_limit(settings.guess_rate_limit, "code_guess")
    with open_transaction() as session:
        row = session.get(SignInCode, attempt.email, with_for_update=True)
        if (
            not row
            or row.expires_at <= get_current_time()
            or row.attempt_count >= MAX_ATTEMPT_COUNT
        ):
            raise ApiError(400, "code_expired", "The code is expired or used up.")
        is_valid = hmac.compare_digest(row.code_hash, hash_code(attempt.email, code))
        if is_valid:
            session.delete(row)
        else:
            row.attempt_count += 1
    if not is_valid:
        raise ApiError(400, "invalid_code", "The code is wrong.")
    attempt.reset_limit(settings.guess_rate_limit, "code_guess")
    attempt.reset_limit(settings.guess_rate_limit, "password_guess")
    attempt.reset_limit(settings.mail_rate_limit, "code_mail")
    return row
