"""Starts, reports and cancels the issuing of a report. `pipeline` does the work."""

from uuid import UUID

from sqlmodel import Session, select

from palier.billing import payments
from palier.billing.models import Payment
from palier.database import run_after_commit
from palier.documents.models import IssuedDocument, IssuingJob
from palier.documents.schemas import IssuingStatus
from palier.documents.signed_report import (
    check_files_readable,
    get_report,
    load_files,
    load_signed_report,
)
from palier.documents.tasks import dispatch_issuing
from palier.errors import ApiError
from palier.reports.lifecycle import PAID_STATUSES
from palier.reports.models import Report
from palier.sync.cursor import lock_team


def capture_report(session: Session, report: Report) -> None:
    """Check that the PDF can be built, then charge for it, unless another request just did."""
    signed_report = load_signed_report(session, report)
    check_files_readable(load_files(session, signed_report))

    lock_team(session, report.team_id)
    session.refresh(report)
    if report.status in PAID_STATUSES:
        return
    payments.require_same_snapshot(session, report, signed_report.sha256)
    payments.capture_payment(session, report)
    session.add(IssuingJob(report_id=report.id, team_id=report.team_id))
    run_after_commit(session, lambda: dispatch_issuing(report.id))


def request_issuing(session: Session, team_id: UUID, report_id: UUID) -> IssuingStatus:
    report = get_report(session, team_id, report_id)
    if report.status not in PAID_STATUSES:
        capture_report(session, report)
    documents = select(IssuedDocument).where(
        IssuedDocument.team_id == team_id, IssuedDocument.report_id == report_id
    )
    document = session.exec(documents).first()
    return IssuingStatus(status="issued" if document else "paid", document=document)


def cancel_issuing(session: Session, report_id: UUID) -> Payment:
    """Refund a paid report. The job's lock waits for a running attempt, which may issue it."""
    job = session.get(IssuingJob, report_id, with_for_update=True)
    if job is None:
        raise ApiError(409, "report_not_paid", f"Report {report_id} is not waiting to be issued.")
    lock_team(session, job.team_id)
    session.delete(job)
    return payments.refund_payment(session, get_report(session, job.team_id, report_id))
