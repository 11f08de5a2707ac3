"""Image validation, and the print-size JPEG that documents embed."""

from io import BytesIO
from threading import BoundedSemaphore

from PIL import Image, ImageOps

from palier.errors import ApiError

IMAGE_FORMATS = {"image/jpeg": "JPEG", "image/png": "PNG"}
MAX_PIXEL_COUNT = 50_000_000
MAX_PRINT_EDGE = 1200
MAX_PRINT_BYTE_COUNT = 150_000
"""Keeps a document of 100 photos under 20 MB."""
PRINT_QUALITY = 72

# A decoded image takes up to 200 MB.
_decoding_slots = BoundedSemaphore(2)


def render_print_jpeg(content: bytes, mime_type: str) -> bytes:
    """Return an upright JPEG without metadata. Raise `ApiError` if `content` is not valid."""
    with _decoding_slots:
        image = _decode_image(content, mime_type)
    while True:
        output = BytesIO()
        image.save(output, "JPEG", quality=PRINT_QUALITY, optimize=True)
        if output.tell() <= MAX_PRINT_BYTE_COUNT:
            return output.getvalue()
        reduced_edge = int(max(image.size) * 0.85)
        image.thumbnail((reduced_edge, reduced_edge))


def _decode_image(content: bytes, mime_type: str) -> Image.Image:
    too_large = ApiError(
        413, "photo_too_large", f"The image exceeds the limit of {MAX_PIXEL_COUNT} pixels."
    )
    try:
        with Image.open(BytesIO(content), formats=[IMAGE_FORMATS[mime_type]]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_large
            image.thumbnail((MAX_PRINT_EDGE, MAX_PRINT_EDGE))
            upright = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_media", f"The content is not valid {mime_type}.") from error
    opaque = Image.new("RGB", upright.size, "white")
    opaque.paste(upright, mask=upright)
    return opaque
