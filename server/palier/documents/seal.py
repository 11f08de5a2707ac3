"""What the server adds to the signed content: the timestamp label, the QR code, the videos."""

from dataclasses import dataclass
from uuid import UUID

import segno

from palier.documents.models import TimestampLevel
from palier.documents.rendering import get_labels
from palier.documents.snapshot import ReportSnapshot, list_media
from palier.media.models import StoredFile
from palier.schemas import Language

MAX_ATTACHED_VIDEO_BYTE_COUNT = 200_000_000
VIDEO_EXTENSIONS = {"video/mp4": "mp4", "video/quicktime": "mov", "video/webm": "webm"}


@dataclass(frozen=True)
class DocumentVideo:
    number: int
    file: StoredFile
    is_attached: bool


@dataclass(frozen=True)
class Seal:
    verification_url: str
    timestamp_level: TimestampLevel
    videos: list[DocumentVideo]


def format_video_file_name(number: int, file: StoredFile) -> str:
    return f"video-{number}.{VIDEO_EXTENSIONS.get(file.mime_type, 'mp4')}"


def list_videos(
    snapshot: ReportSnapshot, stored_files: dict[UUID, StoredFile]
) -> list[DocumentVideo]:
    """Attach, in document order, each video that still fits within the limit."""
    videos = []
    remaining_byte_count = MAX_ATTACHED_VIDEO_BYTE_COUNT
    for media in list_media(snapshot):
        if media.is_video:
            file = stored_files[media.id]
            is_attached = file.byte_count <= remaining_byte_count
            if is_attached:
                remaining_byte_count -= file.byte_count
            videos.append(DocumentVideo(media.number, file, is_attached))
    return videos


def build_seal_context(seal: Seal, language: Language) -> dict[str, object]:
    matrix = segno.make_qr(seal.verification_url, error="m").matrix
    return {
        "timestampText": get_labels(language)["timestampLevel"][seal.timestamp_level],
        "verificationUrl": seal.verification_url,
        "qrCodeSize": len(matrix),
        "qrCodePath": "".join(
            f"M{x} {y}h1v1h-1z"
            for y, row in enumerate(matrix)
            for x, is_dark in enumerate(row)
            if is_dark
        ),
        "videos": [
            {
                "number": video.number,
                "fileName": format_video_file_name(video.number, video.file),
                "isAttached": video.is_attached,
                "digests": video.file.digests,
            }
            for video in seal.videos
        ],
    }
