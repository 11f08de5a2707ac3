"""Hands queued mail to the SMTP relay."""

import asyncio
import logging
from base64 import urlsafe_b64encode
from datetime import timedelta
from uuid import UUID

import aiosmtplib
from cryptography.fernet import Fernet, InvalidToken
from email_validator import validate_email
from sqlmodel import select

from palier.auth.keys import derive_key
from palier.columns import get_current_time
from palier.database import open_transaction
from palier.mail.models import OutgoingMail
from palier.mail.rendering import build_message
from palier.mail.schemas import Mail
from palier.settings import get_settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_EXPONENT = 8


def create_outbox_cipher() -> Fernet:
    """Queued mail holds codes and download links, so it is stored encrypted."""
    return Fernet(urlsafe_b64encode(derive_key("mail outbox")))


def encode_address(address: str) -> str:
    """Write an accented domain in ASCII, since many relays lack SMTPUTF8."""
    return validate_email(address, check_deliverability=False).ascii_email or address


def send_over_smtp(mail: Mail) -> None:
    settings = get_settings()
    recipient = encode_address(mail.recipient)
    asyncio.run(
        aiosmtplib.send(
            build_message(mail, recipient),
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            start_tls=settings.smtp_start_tls,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )


def deliver_mail(mail_id: UUID) -> None:
    """Send one queued mail if it is due. The row lock keeps two workers from both sending it."""
    now = get_current_time()
    with open_transaction() as session:
        row = session.exec(
            select(OutgoingMail)
            .where(OutgoingMail.id == mail_id, OutgoingMail.next_attempt_at <= now)
            .with_for_update(skip_locked=True)
        ).first()
        if row is None:
            return
        if row.expires_at <= now:
            logger.error("Mail %s expired after %d attempts", row.id, row.attempt_count)
            session.delete(row)
            return
        try:
            content = create_outbox_cipher().decrypt(row.encrypted_mail)
            send_over_smtp(Mail.model_validate_json(content))
        except (aiosmtplib.SMTPException, OSError, ValueError, InvalidToken) as error:
            # The error's text can quote the recipient's address.
            logger.warning("Mail %s was not sent: %s", row.id, type(error).__name__)
            delay = FIRST_RETRY_DELAY * 2 ** min(row.attempt_count, MAX_RETRY_EXPONENT)
            row.next_attempt_at = min(now + delay, row.expires_at)
            row.attempt_count += 1
        else:
            session.delete(row)
