"""Receives a file one segment at a time, in order. Repeating a segment has no effect."""

import hmac
from dataclasses import dataclass
from uuid import UUID

from cryptography.exceptions import InvalidTag
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session

from palier.columns import get_current_time
from palier.errors import ApiError
from palier.media.files import create_cipher, read_file, wrap_key, write_print_jpeg
from palier.media.images import IMAGE_FORMATS, render_print_jpeg
from palier.media.models import Media, StoredFile
from palier.media.schemas import UploadMimeType, UploadStatus
from palier.media.segments import SEGMENT_BYTE_COUNT, FileCipher, compute_digest, count_segments
from palier.media.volume import get_segment_path, write_atomically
from palier.sync.cursor import lock_team, save_synced_row

MAX_IMAGE_BYTE_COUNT = 32 * 1024**2
MAX_VIDEO_BYTE_COUNT = 1024**3

_WEBM_SIGNATURE = b"\x1a\x45\xdf\xa3"
_FIRST_BOX_TYPES = (b"ftyp", b"moov", b"mdat", b"wide", b"free")


@dataclass(frozen=True)
class SegmentHeader:
    cipher: FileCipher
    index: int
    mime_type: UploadMimeType


def validate_header(header: SegmentHeader) -> None:
    """Apply the limits that need no body."""
    is_image = header.mime_type in IMAGE_FORMATS
    max_byte_count = MAX_IMAGE_BYTE_COUNT if is_image else MAX_VIDEO_BYTE_COUNT
    if header.cipher.segment_count > count_segments(max_byte_count):
        raise ApiError(
            413,
            "photo_too_large" if is_image else "video_too_large",
            f"The file exceeds the limit of {max_byte_count} bytes for {header.mime_type}.",
        )
    if header.index >= header.cipher.segment_count:
        raise ApiError(422, "invalid_segment", "X-Segment-Index must be below X-Segment-Count.")


def get_upload_status(session: Session, team_id: UUID, file_id: UUID) -> UploadStatus:
    file = session.get(StoredFile, file_id)
    if file is None:
        return UploadStatus(received_segment_count=0, remote_key=None)
    _refuse_other_team(file, team_id)
    return _build_status(file)


def store_segment(
    session: Session, team_id: UUID, header: SegmentHeader, segment: bytes
) -> UploadStatus:
    plaintext = _decrypt_segment(header, segment)
    file = _lock_file(session, team_id, header)
    path = get_segment_path(file, header.index)
    if header.index > len(file.digests):
        raise ApiError(409, "segment_out_of_order", f"Expected segment {len(file.digests)}.")
    if header.index < len(file.digests):
        if compute_digest(plaintext) != file.digests[header.index]:
            raise _build_mismatch_error(file)
        # A volume restored from an older backup than the database lacks recorded segments.
        if not path.exists():
            write_atomically(path, segment)
        return _build_status(file)

    is_last_segment = header.index == file.segment_count - 1
    if is_last_segment and file.mime_type in IMAGE_FORMATS:
        write_print_jpeg(file, render_print_jpeg(read_file(file) + plaintext, file.mime_type))
    write_atomically(path, segment)
    file.digests = [*file.digests, compute_digest(plaintext)]
    file.byte_count += len(plaintext)
    if is_last_segment:
        _complete_file(session, file)
    return _build_status(file)


def _refuse_other_team(row: StoredFile | Media, team_id: UUID) -> None:
    if row.team_id != team_id:
        raise ApiError(404, "file_not_found", f"The team has no file {row.id}.")


def _decrypt_segment(header: SegmentHeader, segment: bytes) -> bytes:
    try:
        plaintext = header.cipher.decrypt_segment(header.index, segment)
    except InvalidTag as error:
        raise ApiError(422, "invalid_segment", "The segment fails authentication.") from error
    if header.index < header.cipher.segment_count - 1 and len(plaintext) != SEGMENT_BYTE_COUNT:
        raise ApiError(
            422,
            "invalid_segment",
            f"Only the last segment may be under {SEGMENT_BYTE_COUNT} bytes.",
        )
    is_video = header.mime_type not in IMAGE_FORMATS
    if is_video and header.index == 0 and not _has_video_signature(plaintext, header.mime_type):
        raise ApiError(422, "invalid_media", f"The content is not valid {header.mime_type}.")
    return plaintext


def _has_video_signature(first_segment: bytes, mime_type: str) -> bool:
    if mime_type == "video/webm":
        return first_segment.startswith(_WEBM_SIGNATURE)
    return first_segment[4:8] in _FIRST_BOX_TYPES


def _lock_file(session: Session, team_id: UUID, header: SegmentHeader) -> StoredFile:
    """Create the file's row if needed, and lock it to serialise concurrent retries."""
    cipher = header.cipher
    # A media row reserves its id, or a former member could take it before the upload starts.
    if media := session.get(Media, cipher.file_id):
        _refuse_other_team(media, team_id)
    new_file = StoredFile(
        id=cipher.file_id,
        team_id=team_id,
        mime_type=header.mime_type,
        wrapped_key=wrap_key(cipher.file_id, cipher.key),
        segment_count=cipher.segment_count,
    )
    session.exec(insert(StoredFile).values(new_file.model_dump()).on_conflict_do_nothing())
    file = session.get_one(StoredFile, cipher.file_id, with_for_update=True)
    _refuse_other_team(file, team_id)
    has_same_key = hmac.compare_digest(create_cipher(file).key, cipher.key)
    if not has_same_key or (file.segment_count, file.mime_type) != (
        cipher.segment_count,
        header.mime_type,
    ):
        raise _build_mismatch_error(file)
    return file


def _complete_file(session: Session, file: StoredFile) -> None:
    # The team lock orders this against the sync transaction that creates the media row,
    # so whichever commits second sees the other and sets `remote_key`.
    lock_team(session, file.team_id)
    file.completed_at = get_current_time()
    media = session.get(Media, file.id, populate_existing=True)
    if media is not None and media.team_id == file.team_id:
        media.remote_key = file.remote_key
        save_synced_row(session, media)


def _build_status(file: StoredFile) -> UploadStatus:
    recorded_count = len(file.digests)
    missing_indexes = (i for i in range(recorded_count) if not get_segment_path(file, i).exists())
    received_count = next(missing_indexes, recorded_count)
    return UploadStatus(
        received_segment_count=received_count,
        remote_key=file.remote_key if received_count == file.segment_count else None,
    )


def _build_mismatch_error(file: StoredFile) -> ApiError:
    return ApiError(409, "file_mismatch", f"File {file.id} exists with another key or content.")
