"""The encrypted file store. Plaintext exists in memory only, one segment at a time."""

from collections.abc import Collection, Iterable, Iterator
from pathlib import Path
from uuid import UUID, uuid4

from cryptography.exceptions import InvalidTag
from sqlalchemy import event
from sqlalchemy.orm import SessionTransaction
from sqlmodel import Session, col, select

from palier.columns import get_current_time
from palier.errors import ApiError
from palier.media.images import render_print_jpeg
from palier.media.master_key import decrypt_with_master_key, encrypt_with_master_key
from palier.media.models import StoredFile
from palier.media.segments import (
    FileCipher,
    compute_digest,
    count_segments,
    decrypt_message,
    encrypt_message,
    generate_key,
    split_into_segments,
)
from palier.media.volume import (
    get_file_directory,
    get_segment_path,
    remove_directory,
    write_atomically,
)


class DamagedFileError(ApiError):
    def __init__(self, file: StoredFile) -> None:
        super().__init__(500, "file_damaged", f"File {file.id} is missing or altered on disk.")


def wrap_key(file_id: UUID, key: bytes) -> bytes:
    return encrypt_with_master_key(key, file_id.bytes)


def create_cipher(file: StoredFile) -> FileCipher:
    key = decrypt_with_master_key(file.wrapped_key, file.id.bytes)
    return FileCipher(file.id, key, file.segment_count)


def write_file(
    session: Session, team_id: UUID, mime_type: str, chunks: Iterable[bytes], byte_count: int
) -> StoredFile:
    """Encrypt and store `chunks`, whose lengths must add up to `byte_count`."""
    cipher = FileCipher(uuid4(), generate_key(), count_segments(byte_count))
    file = StoredFile(
        id=cipher.file_id,
        team_id=team_id,
        mime_type=mime_type,
        wrapped_key=wrap_key(cipher.file_id, cipher.key),
        segment_count=cipher.segment_count,
    )
    session.add(file)
    _remove_on_rollback(session, get_file_directory(file))
    for index, plaintext in enumerate(split_into_segments(chunks)):
        write_atomically(get_segment_path(file, index), cipher.encrypt_segment(index, plaintext))
        file.digests = [*file.digests, compute_digest(plaintext)]
        file.byte_count += len(plaintext)
    if file.byte_count != byte_count:
        raise ValueError(f"byte_count is {byte_count}, but chunks has {file.byte_count} bytes.")
    file.completed_at = get_current_time()
    return file


def _remove_on_rollback(session: Session, directory: Path) -> None:
    """Keep `directory` once a commit starts: one that raises may still have been applied."""
    is_pending = True

    @event.listens_for(session, "before_commit")
    def keep_segments(_: Session) -> None:
        nonlocal is_pending
        is_pending = False

    @event.listens_for(session, "after_transaction_end")
    def remove_segments(_: Session, transaction: SessionTransaction) -> None:
        if is_pending and transaction.parent is None:
            remove_directory(directory)


def write_bytes(session: Session, team_id: UUID, mime_type: str, content: bytes) -> StoredFile:
    return write_file(session, team_id, mime_type, [content], len(content))


def find_files(
    session: Session, team_id: UUID, file_ids: Collection[UUID]
) -> dict[UUID, StoredFile]:
    """Return the team's complete files among `file_ids`."""
    files = session.exec(
        select(StoredFile).where(
            StoredFile.team_id == team_id,
            col(StoredFile.id).in_(file_ids),
            col(StoredFile.completed_at).is_not(None),
        )
    )
    return {file.id: file for file in files}


def get_file(session: Session, team_id: UUID, file_id: UUID) -> StoredFile:
    file = find_files(session, team_id, [file_id]).get(file_id)
    if file is None:
        raise ApiError(404, "file_not_found", f"The team has no complete file {file_id}.")
    return file


def stream_file(file: StoredFile) -> Iterator[bytes]:
    """Yield each plaintext segment. It needs no database session."""
    cipher = create_cipher(file)
    for index in range(len(file.digests)):
        try:
            yield cipher.decrypt_segment(index, get_segment_path(file, index).read_bytes())
        except (FileNotFoundError, InvalidTag) as error:
            raise DamagedFileError(file) from error


def read_file(file: StoredFile) -> bytes:
    return b"".join(stream_file(file))


def _get_print_path(file: StoredFile) -> Path:
    return get_file_directory(file) / "print"


def _build_print_associated_data(file: StoredFile) -> bytes:
    return f"{file.id}:print".encode()


def write_print_jpeg(file: StoredFile, print_jpeg: bytes) -> None:
    key = create_cipher(file).key
    message = encrypt_message(key, print_jpeg, _build_print_associated_data(file))
    write_atomically(_get_print_path(file), message)


def read_print_jpeg(file: StoredFile) -> bytes:
    """Return the image's print-size copy, prepared at upload or else rendered now."""
    if not _get_print_path(file).exists():
        return render_print_jpeg(read_file(file), file.mime_type)
    message = _get_print_path(file).read_bytes()
    try:
        return decrypt_message(create_cipher(file).key, message, _build_print_associated_data(file))
    except InvalidTag as error:
        raise DamagedFileError(file) from error
