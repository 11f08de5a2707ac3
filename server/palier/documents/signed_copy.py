"""The free plain-text copy that each party receives at signature (décret 2016-382, article 3)."""

from sqlmodel import Session

from palier.reports.models import Report


def send_signed_copy(session: Session, report: Report) -> None:
    """Queue the copy of `report.snapshot_id`, once per snapshot and address."""
