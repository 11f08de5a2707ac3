"""Layout works on tiny proxy images, and the JPEG files replace them in the finished PDF.

The layout engine decodes every image that it loads, which costs 19 ms and 4 MiB per photo.
"""

from collections.abc import Callable
from fractions import Fraction
from io import BytesIO
from uuid import UUID

from pikepdf import Name, Pdf, Stream
from PIL import Image

MAX_PROXY_EDGE = 200
JPEG_END_MARKER = b"\xff\xd9"

FileReader = Callable[[UUID], bytes]


class RenderingError(Exception):
    pass


def read_jpeg_size(content: bytes) -> tuple[int, int]:
    with Image.open(BytesIO(content), formats=["JPEG"]) as image:
        if image.mode != "RGB" or not content.endswith(JPEG_END_MARKER):
            raise ValueError("The content is not a complete RGB JPEG.")
        return image.size


def compute_proxy_size(width: int, height: int) -> tuple[int, int]:
    """Return a small size of the same aspect ratio, so that annotations stay aligned."""
    ratio = max(Fraction(min(width, height), max(width, height)), Fraction(1, MAX_PROXY_EDGE))
    short_edge, long_edge = ratio.limit_denominator(MAX_PROXY_EDGE).as_integer_ratio()
    return (long_edge, short_edge) if width > height else (short_edge, long_edge)


class ImageProxies:
    def __init__(self, file_ids: set[UUID], read_file: FileReader) -> None:
        """Raise `RenderingError` if an image is missing or corrupt."""
        self._proxies: dict[UUID, bytes] = {}
        self._originals: dict[bytes, bytes] = {}
        for file_id in file_ids:
            try:
                self._add_image(file_id, read_file(file_id))
            except Exception as error:
                raise RenderingError(f"The image {file_id} is missing or corrupt.") from error

    def _add_image(self, file_id: UUID, content: bytes) -> None:
        output = BytesIO()
        proxy = Image.new("RGB", compute_proxy_size(*read_jpeg_size(content)))
        # The comment makes each proxy's bytes unique.
        proxy.save(output, "JPEG", comment=str(file_id))
        self._proxies[file_id] = output.getvalue()
        self._originals[output.getvalue()] = content

    def get_proxy(self, file_id: UUID) -> bytes:
        return self._proxies[file_id]

    def restore_originals(self, document: Pdf) -> None:
        """Raise `RenderingError` unless `document` holds every proxy once, and no other image."""
        for stream in document.objects:
            if isinstance(stream, Stream) and stream.get(Name.Subtype) == Name.Image:
                content = self._originals.pop(stream.read_raw_bytes(), None)
                if content is None:
                    raise RenderingError(f"The PDF object {stream.objgen} is not a proxy image.")
                stream.write(content, filter=Name.DCTDecode)
                stream.Width, stream.Height = read_jpeg_size(content)
                # PDF/A forbids interpolation.
                stream.Interpolate = False
        if self._originals:
            raise RenderingError(f"The layout left out {len(self._originals)} images.")
