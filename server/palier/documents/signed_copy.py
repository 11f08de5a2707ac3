"""The free plain-text copy that each party receives at signature (décret 2016-382, article 3)."""

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from palier.database import run_after_commit
from palier.documents.models import SignedCopy
from palier.documents.tasks import mail_signed_copy
from palier.reports.models import Report


def send_signed_copy(session: Session, report: Report) -> None:
    """Mail the copy of `report.snapshot_id` after the commit, once per snapshot."""
    snapshot_id = report.snapshot_id
    row = insert(SignedCopy).values(snapshot_id=snapshot_id, team_id=report.team_id, is_sent=False)
    session.exec(row.on_conflict_do_nothing())
    run_after_commit(session, lambda: mail_signed_copy.delay(str(snapshot_id)))
