"""An issued document is kept for ten years, even if its team is deleted, and no longer."""

from datetime import UTC, date, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, or_
from sqlmodel import Session, col, select

from palier.columns import get_current_time
from palier.documents.models import ArchivedVideo, DocumentVersion, DownloadLink, IssuedDocument
from palier.media.retention import delete_file
from palier.sync.cursor import save_synced_row
from palier.teams.models import Team

RETENTION_YEAR_COUNT = 10


def compute_retention_date(issued_at: datetime) -> date:
    """29 February gives 1 March, so that the period is never short."""
    issued_on = issued_at.astimezone(UTC).date()
    month_start = date(issued_on.year + RETENTION_YEAR_COUNT, issued_on.month, 1)
    return month_start + timedelta(days=issued_on.day - 1)


def list_expired_document_ids(session: Session) -> list[UUID]:
    """A purged document's tombstone is listed again once its team is erased."""
    has_team = exists().where(col(Team.id) == IssuedDocument.team_id)
    document_ids = select(IssuedDocument.id).where(
        IssuedDocument.retain_until < get_current_time().date(),
        or_(col(IssuedDocument.deleted_at).is_(None), ~has_team),
    )
    return list(session.exec(document_ids))


def purge_document(session: Session, document_id: UUID) -> None:
    """Delete an expired document. A team that still exists keeps its videos, which are media."""
    document = session.get_one(IssuedDocument, document_id)
    has_team = session.get(Team, document.team_id) is not None
    session.exec(delete(DownloadLink).where(col(DownloadLink.document_id) == document_id))
    for table in (DocumentVersion, ArchivedVideo):
        deletion = delete(table).where(col(table.document_id) == document_id)
        for file_id in session.exec(deletion.returning(col(table.file_id))).scalars().all():
            if table is DocumentVersion or not has_team:
                delete_file(session, document.team_id, file_id)
    if has_team:
        document.deleted_at = get_current_time()
        save_synced_row(session, document)
    else:
        session.delete(document)
