from datetime import timedelta
from typing import Any

from celery import Celery
from celery.schedules import crontab
from sqlmodel import col

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.media.files import delete_unretained_files
from palier.media.models import StoredFile
from palier.worker import celery_app

ABANDONED_UPLOAD_AGE = timedelta(days=30)


@celery_app.task
def delete_abandoned_uploads() -> None:
    """Free the segments of incomplete files. A device that returns starts again from index 0."""
    with open_transaction() as session:
        delete_unretained_files(
            session,
            col(StoredFile.completed_at).is_(None),
            col(StoredFile.created_at) < get_current_time() - ABANDONED_UPLOAD_AGE,
        )


@celery_app.on_after_finalize.connect
def schedule_tasks(sender: Celery, **_: Any) -> None:
    sender.add_periodic_task(crontab(hour=3, minute=20), delete_abandoned_uploads.s())
