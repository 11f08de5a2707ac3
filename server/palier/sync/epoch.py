"""The sync epoch tells devices that the server may have lost data that it had confirmed."""

from datetime import UTC, datetime

from sqlmodel import Session, func, select

from palier.columns import get_current_time
from palier.sync.models import DatabaseRestore
from palier.sync.timestamps import format_timestamp

INITIAL_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


_SELECT_LAST_RESTORE = select(func.max(DatabaseRestore.restored_at))


def format_sync_epoch(restored_at: datetime | None) -> str:
    return format_timestamp(restored_at or INITIAL_EPOCH)


def get_sync_epoch(session: Session) -> str:
    return format_sync_epoch(session.connection().scalar(_SELECT_LAST_RESTORE))


def start_sync_epoch(session: Session) -> str:
    restore = DatabaseRestore(restored_at=get_current_time())
    session.add(restore)
    return format_sync_epoch(restore.restored_at)
