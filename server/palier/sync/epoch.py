"""The sync epoch tells devices that the server may have lost data that it had confirmed."""

from datetime import UTC, datetime

from sqlmodel import Session

from palier.columns import get_current_time
from palier.sync.models import DatabaseRestore
from palier.sync.timestamps import format_timestamp

INITIAL_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
SELECT_LAST_RESTORE = "SELECT max(restored_at) AS restored_at FROM database_restore"


def format_sync_epoch(restored_at: datetime | None) -> str:
    return format_timestamp(restored_at or INITIAL_EPOCH)


def start_sync_epoch(session: Session) -> str:
    restore = DatabaseRestore(restored_at=get_current_time())
    session.add(restore)
    return format_sync_epoch(restore.restored_at)
