from uuid import UUID

from fastapi import APIRouter

from palier.auth.dependencies import CurrentMember
from palier.database import DatabaseSession
from palier.documents.snapshot import ReportSnapshot, parse_snapshot
from palier.errors import ApiError
from palier.reports.models import Report, Snapshot

router = APIRouter(tags=["documents"])


@router.get("/reports/{report_id}/snapshot")
def get_snapshot(
    report_id: UUID, member: CurrentMember, session: DatabaseSession
) -> ReportSnapshot:
    report = session.get(Report, report_id)
    snapshot = session.get(Snapshot, report.snapshot_id) if report and report.snapshot_id else None
    if snapshot is None or snapshot.team_id != member.team_id:
        raise ApiError(404, "not_found", "The report has no snapshot.")
    return parse_snapshot(snapshot.content)
