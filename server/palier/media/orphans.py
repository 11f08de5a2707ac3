"""Removes what a process that died during a write left on the media volume."""

from contextlib import suppress
from datetime import datetime
from pathlib import Path
from uuid import UUID

from sqlmodel import select

from palier.database import open_transaction
from palier.media.models import StoredFile
from palier.media.volume import TEMPORARY_SUFFIX, get_team_directory, remove_directory


def list_orphaned_directories(team_id: UUID) -> list[Path]:
    """Return the team's file directories that have no row, and therefore no key."""
    directories = list(get_team_directory(team_id).glob("*/"))
    with open_transaction() as session:
        file_ids = session.exec(select(StoredFile.id).where(StoredFile.team_id == team_id))
        stored_names = {str(file_id) for file_id in file_ids}
    return [directory for directory in directories if directory.name not in stored_names]


def remove_orphans(team_id: UUID, modified_before: datetime) -> None:
    """Remove orphaned directories and temporary files. A newer one may belong to a live write."""

    def is_stale(path: Path) -> bool:
        return path.stat().st_mtime < modified_before.timestamp()

    for directory in list_orphaned_directories(team_id):
        with suppress(FileNotFoundError):
            if is_stale(directory):
                remove_directory(directory)
    for path in get_team_directory(team_id).glob(f"*/*{TEMPORARY_SUFFIX}"):
        with suppress(FileNotFoundError):
            if is_stale(path):
                path.unlink()


def remove_erased_team_directory(team_id: UUID) -> None:
    """Leave nothing of an erased team on the volume, except its retained files."""
    for directory in list_orphaned_directories(team_id):
        remove_directory(directory)
    team_directory = get_team_directory(team_id)
    if team_directory.exists() and not any(team_directory.iterdir()):
        team_directory.rmdir()
