from uuid import UUID

from fastapi import APIRouter

from palier.auth.dependencies import CurrentMember
from palier.database import DatabaseSession
from palier.documents import issuing, public_router
from palier.documents.schemas import IssuingStatus
from palier.documents.signed_report import get_report, load_signed_report
from palier.documents.snapshot import ReportSnapshot

router = APIRouter(tags=["documents"])
router.include_router(public_router.router)


@router.get("/reports/{report_id}/snapshot")
def get_snapshot(
    report_id: UUID, member: CurrentMember, session: DatabaseSession
) -> ReportSnapshot:
    """Return the content of a signed report."""
    return load_signed_report(session, get_report(session, member.team_id, report_id)).snapshot


@router.post("/reports/{report_id}/issue")
def issue_report(report_id: UUID, member: CurrentMember, session: DatabaseSession) -> IssuingStatus:
    """Capture the approved payment once and start building the PDF. Repeat it to poll."""
    return issuing.request_issuing(session, member.team_id, report_id)
