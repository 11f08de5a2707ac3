from typing import Literal

from palier.schemas import ApiModel

UploadMimeType = Literal["image/jpeg", "image/png", "video/mp4", "video/quicktime", "video/webm"]


class UploadStatus(ApiModel):
    received_segment_count: int
    """Also the index of the next segment to send."""
    remote_key: str | None
    """Set once the file is complete."""
