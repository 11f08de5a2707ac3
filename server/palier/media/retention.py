"""Deletes stored files, except those whose retention date has not passed."""

from collections.abc import Collection
from datetime import date
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, or_, update
from sqlmodel import Session, col

from palier.columns import get_current_time
from palier.database import run_after_commit
from palier.media.models import StoredFile
from palier.media.orphans import remove_erased_team_directory
from palier.media.volume import get_file_directory, remove_directory


def retain_files(
    session: Session, team_id: UUID, file_ids: Collection[UUID], retain_until: date
) -> None:
    """Forbid deletion until `retain_until`, inclusive. An existing retention is never shortened."""
    session.exec(
        update(StoredFile)
        .where(col(StoredFile.team_id) == team_id, col(StoredFile.id).in_(file_ids))
        .values(retain_until=func.greatest(StoredFile.retain_until, retain_until))
    )


def delete_file(session: Session, team_id: UUID, file_id: UUID) -> None:
    """Delete the file, unless it is retained."""
    delete_unretained_files(
        session, col(StoredFile.team_id) == team_id, col(StoredFile.id) == file_id
    )


def delete_team_files(session: Session, team_id: UUID) -> None:
    """Delete every file of an erased team that is not retained."""
    delete_unretained_files(session, col(StoredFile.team_id) == team_id)
    run_after_commit(session, partial(remove_erased_team_directory, team_id))


def delete_unretained_files(session: Session, *conditions: ColumnElement[bool]) -> None:
    """Delete the rows, and with them the keys. The segments are removed after the commit."""
    retain_until = col(StoredFile.retain_until)
    is_unretained = or_(retain_until.is_(None), retain_until < get_current_time().date())
    statement = delete(StoredFile).where(is_unretained, *conditions).returning(StoredFile)
    for file in session.exec(statement).scalars():
        run_after_commit(session, partial(remove_directory, get_file_directory(file)))
