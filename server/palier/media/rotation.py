"""Wraps every file key under the current master key. The segments do not change."""

from dataclasses import dataclass, field
from uuid import UUID

from cryptography.exceptions import InvalidTag
from sqlmodel import col, select

from palier.database import open_transaction
from palier.media.files import create_cipher, wrap_key
from palier.media.models import StoredFile

BATCH_SIZE = 500


@dataclass
class RotationResult:
    rewrapped_count: int = 0
    unreadable_file_ids: list[UUID] = field(default_factory=list)


def rewrap_file_keys() -> RotationResult:
    """Commit in batches, so that the server keeps running and an interrupted run can repeat."""
    result = RotationResult()
    first_batch = select(StoredFile).order_by(col(StoredFile.id)).limit(BATCH_SIZE)
    statement = first_batch
    while True:
        with open_transaction() as session:
            batch = session.exec(statement.with_for_update()).all()
            for file in batch:
                try:
                    file.wrapped_key = wrap_key(file.id, create_cipher(file).key)
                    result.rewrapped_count += 1
                except InvalidTag:
                    result.unreadable_file_ids.append(file.id)
        if not batch:
            return result
        statement = first_batch.where(StoredFile.id > batch[-1].id)
