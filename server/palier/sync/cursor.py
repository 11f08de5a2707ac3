"""The per-team change counter."""

from uuid import UUID

from sqlmodel import Session

from palier.columns import get_current_time
from palier.database import execute_sql
from palier.errors import ApiError
from palier.read_pool import ReadPool
from palier.sync.hints import publish_cursor
from palier.sync.rows import SyncedRow

_INCREMENT_COUNTER = """
    UPDATE team SET change_counter = change_counter + 1 WHERE id = $1 RETURNING change_counter
"""


async def read_team_cursor(read_pool: ReadPool, team_id: UUID) -> int:
    row = await read_pool.fetch_row("SELECT change_counter FROM team WHERE id = $1", team_id)
    return int(row["change_counter"]) if row else 0


def lock_team(session: Session, team_id: UUID) -> int:
    """Increment the team's counter under a row lock, once per transaction, and return it.

    Call it before reading rows that the transaction will change. The lock lasts until the
    commit, so do no network or PDF work while holding it.
    """
    cursors: dict[UUID, int] = session.info.setdefault("team_cursors", {})
    if team_id not in cursors:
        if (row := execute_sql(session, _INCREMENT_COUNTER, team_id).fetchone()) is None:
            raise ApiError(401, "membership_ended", f"Team {team_id} was erased.")
        cursors[team_id] = row["change_counter"]
        publish_cursor(session, team_id, cursors[team_id])
    return cursors[team_id]


def save_synced_row(session: Session, row: SyncedRow) -> None:
    """Store a row that the server created or changed, so that devices pull it."""
    row.cursor = lock_team(session, row.team_id)
    row.version += 1
    row.updated_at = get_current_time()
    session.add(row)
