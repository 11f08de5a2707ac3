import base64
from typing import Annotated
from uuid import UUID

import aiofiles
from fastapi import APIRouter, Depends, Header, Query, Request, Response

from palier.auth.dependencies import CurrentMember
from palier.database import DatabaseSession
from palier.errors import ApiError
from palier.media import files, uploads
from palier.media.models import StoredFile
from palier.media.schemas import UploadMimeType, UploadStatus
from palier.media.segments import OVERHEAD_BYTE_COUNT, SEGMENT_BYTE_COUNT, FileCipher
from palier.media.volume import get_segment_path
from palier.request_body import describe_raw_body, read_limited_body

router = APIRouter(prefix="/media", tags=["media"])

_SEGMENT_MEDIA_TYPE = "application/octet-stream"
_SEGMENT_BODY = describe_raw_body(_SEGMENT_MEDIA_TYPE)
_SEGMENT_RESPONSE = {"content": _SEGMENT_BODY["requestBody"]["content"]}


def parse_segment_header(
    file_id: UUID,
    x_segment_index: Annotated[int, Header(ge=0)],
    x_segment_count: Annotated[int, Header(ge=1)],
    x_file_key: Annotated[str, Header(pattern="^[A-Za-z0-9+/]{43}=$")],
    x_file_type: Annotated[UploadMimeType, Header()],
) -> uploads.SegmentHeader:
    cipher = FileCipher(file_id, base64.b64decode(x_file_key), x_segment_count)
    header = uploads.SegmentHeader(cipher, x_segment_index, x_file_type)
    uploads.validate_header(header)
    return header


ValidHeader = Annotated[uploads.SegmentHeader, Depends(parse_segment_header)]


async def read_segment_body(request: Request, _member: CurrentMember, _: ValidHeader) -> bytes:
    """Depends on the token and the header so that a refused request is never buffered."""
    max_byte_count = SEGMENT_BYTE_COUNT + OVERHEAD_BYTE_COUNT
    return await read_limited_body(request, max_byte_count, "segment_too_large")


def get_requested_file(
    file_id: UUID, member: CurrentMember, session: DatabaseSession
) -> StoredFile:
    return files.get_file(session, member.team_id, file_id)


@router.put("/{file_id}", openapi_extra=_SEGMENT_BODY)
def upload_segment(
    member: CurrentMember,
    header: ValidHeader,
    segment: Annotated[bytes, Depends(read_segment_body)],
    session: DatabaseSession,
) -> UploadStatus:
    """Store one encrypted segment. The last one completes the file and sets `remoteKey`."""
    return uploads.store_segment(session, member.team_id, header, segment)


@router.get("/{file_id}/status")
def get_upload_status(
    file_id: UUID, member: CurrentMember, session: DatabaseSession
) -> UploadStatus:
    """Tell a device from which segment to resume."""
    return uploads.get_upload_status(session, member.team_id, file_id)


@router.get("/{file_id}", response_class=Response, responses={200: _SEGMENT_RESPONSE})
async def download_segment(
    file: Annotated[StoredFile, Depends(get_requested_file, scope="function")],
    index: Annotated[int, Query(alias="segment", ge=0)] = 0,
) -> Response:
    """Return one encrypted segment of a complete file, with the headers of its upload."""
    if index >= file.segment_count:
        raise ApiError(404, "segment_not_found", f"The file has {file.segment_count} segments.")
    try:
        async with aiofiles.open(get_segment_path(file, index), "rb") as source:
            segment = await source.read()
    except FileNotFoundError as error:
        raise files.DamagedFileError(file) from error
    headers = {
        "X-Segment-Count": str(file.segment_count),
        "X-File-Key": base64.b64encode(files.create_cipher(file).key).decode(),
        "X-File-Type": file.mime_type,
    }
    return Response(segment, headers=headers, media_type=_SEGMENT_MEDIA_TYPE)
