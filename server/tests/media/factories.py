import base64
from dataclasses import dataclass, field
from io import BytesIO
from uuid import UUID, uuid4

from PIL import ExifTags, Image

from dev.sample_reports.device import Device
from palier.database import open_transaction
from palier.media.files import write_bytes
from palier.media.segments import (
    SEGMENT_BYTE_COUNT,
    FileCipher,
    count_segments,
    generate_key,
    split_into_segments,
)


def encode_image(image, image_format="JPEG", orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    output = BytesIO()
    image.save(output, image_format, exif=exif, quality=90)
    return output.getvalue()


def build_jpeg(size=(64, 48), colour="navy"):
    return encode_image(Image.new("RGB", size, colour))


def build_video(segment_count):
    return b"\0\0\0\x18ftypmp42".ljust((segment_count - 1) * SEGMENT_BYTE_COUNT + 100, b"v")


def store_file(user, content=b"%PDF", mime_type="application/pdf"):
    with open_transaction() as session:
        return write_bytes(session, user.team_id, mime_type, content)


@dataclass
class DeviceFile:
    """A file as a device encrypts and uploads it."""

    content: bytes = field(default_factory=build_jpeg)
    mime_type: str = "image/jpeg"
    id: UUID = field(default_factory=uuid4)
    key: bytes = field(default_factory=generate_key)

    @property
    def cipher(self):
        return FileCipher(self.id, self.key, count_segments(len(self.content)))

    def build_headers(self, user, index):
        return user.headers | {
            "X-Segment-Index": str(index),
            "X-Segment-Count": str(self.cipher.segment_count),
            "X-File-Key": base64.b64encode(self.key).decode(),
            "X-File-Type": self.mime_type,
        }

    def put_segment(self, client, user, index=0, headers=None):
        plaintext = list(split_into_segments([self.content]))[index]
        return client.put(
            f"/media/{self.id}",
            content=self.cipher.encrypt_segment(index, plaintext),
            headers=self.build_headers(user, index) | (headers or {}),
        )

    def upload(self, client, user):
        for index in range(self.cipher.segment_count):
            self.put_segment(client, user, index).raise_for_status()
        return self


def download_file(client, user, file_id):
    return Device(client, user.token).download(str(file_id))
