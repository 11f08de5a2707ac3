from datetime import timedelta
from uuid import UUID

from kombu.exceptions import OperationalError
from sqlmodel import Session

from palier.columns import get_current_time
from palier.database import run_after_commit
from palier.mail.delivery import create_outbox_cipher, deliver_mail
from palier.mail.models import OutgoingMail
from palier.mail.schemas import Mail
from palier.mail.tasks import send_mail

DEFAULT_LIFETIME = timedelta(days=7)


def dispatch_mail(mail_id: UUID) -> None:
    try:
        send_mail.delay(str(mail_id))
    except OperationalError:
        # The broker is down. Sending from this process keeps sign-in by code available.
        deliver_mail(mail_id)


def queue_mail(session: Session, mail: Mail, lifetime: timedelta = DEFAULT_LIFETIME) -> None:
    """Send `mail` once the transaction commits, retrying for at most `lifetime`."""
    row = OutgoingMail(
        encrypted_mail=create_outbox_cipher().encrypt(mail.model_dump_json().encode()),
        expires_at=get_current_time() + lifetime,
    )
    session.add(row)
    run_after_commit(session, lambda: dispatch_mail(row.id))
