"""The per-team change counter."""

from uuid import UUID

from sqlalchemy import update
from sqlmodel import Session, col, select

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.sync.hints import publish_cursor
from palier.sync.rows import SyncedRow
from palier.teams.models import Team


def read_team_cursor(team_id: UUID) -> int:
    with open_transaction() as session:
        return session.exec(select(Team.change_counter).where(Team.id == team_id)).first() or 0


def lock_team(session: Session, team_id: UUID) -> int:
    """Increment the team's counter under a row lock, once per transaction, and return it.

    Call it before reading rows that the transaction will change. The lock lasts until the
    commit, so do no network or PDF work while holding it.
    """
    cursors: dict[UUID, int] = session.info.setdefault("team_cursors", {})
    if team_id not in cursors:
        cursors[team_id] = session.exec(
            update(Team)
            .where(col(Team.id) == team_id)
            .values(change_counter=Team.change_counter + 1)
            .returning(col(Team.change_counter))
        ).scalar_one()
        publish_cursor(session, team_id, cursors[team_id])
    return cursors[team_id]


def save_synced_row(session: Session, row: SyncedRow) -> None:
    """Store a row that the server created or changed, so that devices pull it."""
    with session.no_autoflush:
        row.cursor = lock_team(session, row.team_id)
    row.version += 1
    row.updated_at = get_current_time()
    session.add(row)
