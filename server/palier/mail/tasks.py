from typing import Any
from uuid import UUID

from celery import Celery
from sqlmodel import select

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.mail.delivery import deliver_mail
from palier.mail.models import OutgoingMail
from palier.worker import celery_app

RETRY_INTERVAL_SECONDS = 15


@celery_app.task
def send_mail(mail_id: str) -> None:
    deliver_mail(UUID(mail_id))


@celery_app.task
def retry_due_mail() -> None:
    with open_transaction() as session:
        mail_ids = session.exec(
            select(OutgoingMail.id).where(OutgoingMail.next_attempt_at <= get_current_time())
        ).all()
    for mail_id in mail_ids:
        send_mail.delay(str(mail_id))


@celery_app.on_after_finalize.connect
def schedule_mail_retry(sender: Celery, **_: Any) -> None:
    sender.add_periodic_task(RETRY_INTERVAL_SECONDS, retry_due_mail.s())
