"""Durable writes to the media volume, which holds one directory of segments per file."""

import errno
import os
import shutil
from pathlib import Path
from uuid import UUID, uuid4

from palier.errors import ApiError
from palier.media.models import StoredFile
from palier.settings import get_settings

TEMPORARY_SUFFIX = ".tmp"


def get_team_directory(team_id: UUID) -> Path:
    return get_settings().media_directory / str(team_id)


def get_file_directory(file: StoredFile) -> Path:
    return get_team_directory(file.team_id) / str(file.id)


def get_segment_path(file: StoredFile, index: int) -> Path:
    return get_file_directory(file) / str(index)


def write_atomically(path: Path, content: bytes) -> None:
    """After a crash, `path` holds either its previous content or all of `content`."""
    temporary_path = path.with_name(uuid4().hex + TEMPORARY_SUFFIX)
    try:
        _create_directory(path.parent)
        with temporary_path.open("xb") as output:
            output.write(content)
            output.flush()
            os.fsync(output.fileno())
        temporary_path.replace(path)
        _sync_directory(path.parent)
    except OSError as error:
        temporary_path.unlink(missing_ok=True)
        if error.errno in (errno.ENOSPC, errno.EDQUOT):
            raise ApiError(507, "storage_full", "The server's media volume is full.") from error
        raise


def remove_directory(directory: Path) -> None:
    if directory.exists():
        shutil.rmtree(directory)


def _create_directory(directory: Path) -> None:
    if not directory.exists():
        _create_directory(directory.parent)
        directory.mkdir(exist_ok=True)
        _sync_directory(directory.parent)


def _sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
