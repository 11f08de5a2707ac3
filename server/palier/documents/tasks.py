"""The API imports this module to send jobs, so the PDF libraries load inside the tasks."""

from typing import Any
from uuid import UUID

from celery import Celery
from celery.schedules import crontab
from sqlmodel import col, select

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.documents import delivery, retention
from palier.documents.models import IssuingJob, SignedCopy
from palier.worker import DOCUMENT_QUEUE, celery_app

REQUEUE_INTERVAL_SECONDS = 10
TIME_LIMIT_SECONDS = 30 * 60


@celery_app.task(time_limit=TIME_LIMIT_SECONDS)
def issue_document(report_id: str) -> None:
    from palier.documents import pipeline

    pipeline.issue_report(UUID(report_id))


def dispatch_issuing(report_id: UUID) -> None:
    issue_document.apply_async((str(report_id),), queue=DOCUMENT_QUEUE)


@celery_app.task
def mail_signed_copy(snapshot_id: str) -> None:
    with open_transaction() as session:
        delivery.queue_signed_copy_mails(session, UUID(snapshot_id))


@celery_app.task
def requeue_due_jobs() -> None:
    """Resend what a crash, a failure or an empty broker left undone."""
    with open_transaction() as session:
        report_ids = session.exec(
            select(IssuingJob.report_id)
            .where(IssuingJob.next_attempt_at <= get_current_time())
            .with_for_update(skip_locked=True)
        ).all()
        snapshot_ids = session.exec(
            select(SignedCopy.snapshot_id).where(col(SignedCopy.is_sent).is_(False))
        ).all()
    for report_id in report_ids:
        dispatch_issuing(report_id)
    for snapshot_id in snapshot_ids:
        mail_signed_copy.delay(str(snapshot_id))


@celery_app.task(time_limit=TIME_LIMIT_SECONDS)
def renew_document(document_id: str) -> None:
    from palier.documents import renewal

    with open_transaction() as session:
        renewal.renew_document(session, UUID(document_id))


@celery_app.task
def renew_due_documents() -> None:
    from palier.documents import renewal

    for document_id in renewal.list_renewable_document_ids():
        renew_document.apply_async((str(document_id),), queue=DOCUMENT_QUEUE)


@celery_app.task
def purge_expired_documents() -> None:
    with open_transaction() as session:
        document_ids = retention.list_expired_document_ids(session)
    for document_id in document_ids:
        with open_transaction() as session:
            retention.purge_document(session, document_id)


@celery_app.on_after_finalize.connect
def schedule_document_tasks(sender: Celery, **_: Any) -> None:
    sender.add_periodic_task(REQUEUE_INTERVAL_SECONDS, requeue_due_jobs.s())
    sender.add_periodic_task(
        crontab(hour=2, minute=0), renew_due_documents.s(), queue=DOCUMENT_QUEUE
    )
    sender.add_periodic_task(crontab(hour=3, minute=0), purge_expired_documents.s())
