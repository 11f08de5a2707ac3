from typing import Any

from celery import Celery
from sqlmodel import col, delete

from palier.auth.models import DeviceSession, SignInCode
from palier.auth.tokens import TOKEN_LIFETIME
from palier.columns import get_current_time
from palier.database import open_transaction
from palier.worker import celery_app

PURGE_INTERVAL_SECONDS = 600


@celery_app.task
def purge_expired_credentials() -> None:
    now = get_current_time()
    with open_transaction() as session:
        session.exec(delete(SignInCode).where(col(SignInCode.expires_at) < now))
        session.exec(
            delete(DeviceSession).where(col(DeviceSession.renewed_at) < now - TOKEN_LIFETIME)
        )


@celery_app.on_after_finalize.connect
def schedule_credential_purge(sender: Celery, **_: Any) -> None:
    sender.add_periodic_task(PURGE_INTERVAL_SECONDS, purge_expired_credentials.s())
