from datetime import timedelta
from typing import Any

from celery import Celery
from celery.schedules import crontab
from sqlmodel import col, select

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.media.models import StoredFile
from palier.media.orphans import remove_orphans
from palier.media.retention import delete_unretained_files
from palier.teams.models import Team
from palier.worker import celery_app

ABANDONED_UPLOAD_AGE = timedelta(days=30)
ORPHAN_AGE = timedelta(days=30)
"""Leaves time to notice that the database was restored from the wrong backup."""


@celery_app.task
def delete_abandoned_uploads() -> None:
    """Free the segments of incomplete files. A device that returns starts again from index 0."""
    with open_transaction() as session:
        delete_unretained_files(
            session,
            col(StoredFile.completed_at).is_(None),
            col(StoredFile.created_at) < get_current_time() - ABANDONED_UPLOAD_AGE,
        )


@celery_app.task
def remove_orphaned_files() -> None:
    """Visit only the database's teams, so that a wrong DATABASE_URL cannot empty the volume."""
    with open_transaction() as session:
        team_ids = session.exec(select(Team.id)).all()
    for team_id in team_ids:
        remove_orphans(team_id, get_current_time() - ORPHAN_AGE)


@celery_app.on_after_finalize.connect
def schedule_media_tasks(sender: Celery, **_: Any) -> None:
    sender.add_periodic_task(crontab(hour=3, minute=20), delete_abandoned_uploads.s())
    sender.add_periodic_task(crontab(hour=3, minute=40), remove_orphaned_files.s())
