"""Image validation, and the print-size JPEG that documents embed."""

from io import BytesIO
from threading import BoundedSemaphore

from PIL import ExifTags, Image, ImageOps

from palier.errors import ApiError

IMAGE_FORMATS = {"image/jpeg": "JPEG", "image/png": "PNG"}
MAX_PIXEL_COUNT = 50_000_000
MAX_PRINT_EDGE = 1200
MAX_PRINT_BYTE_COUNT = 150_000
"""Keeps a document of 100 photos under 20 MB."""
PRINT_QUALITY = 72

# A decoded image takes up to 200 MB.
_decoding_semaphore = BoundedSemaphore(2)


def render_print_jpeg(content: bytes, mime_type: str) -> bytes:
    """Return an upright JPEG without metadata. Raise `ApiError` if `content` is not valid."""
    with _decoding_semaphore:
        image = _decode_image(content, mime_type)
    while True:
        output = BytesIO()
        image.save(output, "JPEG", quality=PRINT_QUALITY, optimize=True)
        if output.tell() <= MAX_PRINT_BYTE_COUNT:
            return output.getvalue()
        reduced_edge = int(max(image.size) * 0.85)
        image.thumbnail((reduced_edge, reduced_edge))


def _decode_image(content: bytes, mime_type: str) -> Image.Image:
    too_large_error = ApiError(
        413, "photo_too_large", f"The image exceeds the limit of {MAX_PIXEL_COUNT} pixels."
    )
    try:
        with Image.open(BytesIO(content), formats=[IMAGE_FORMATS[mime_type]]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise too_large_error
            image.thumbnail((MAX_PRINT_EDGE, MAX_PRINT_EDGE))
            orientation = _read_orientation(image)
            opaque = _convert_to_rgb(image)
    except Image.DecompressionBombError as error:
        raise too_large_error from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError(422, "invalid_media", f"The content is not valid {mime_type}.") from error
    # Only the orientation is copied: `exif_transpose` rewrites every tag, and fails on a bad one.
    opaque.getexif()[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(opaque)


def _read_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except IndexError:
        # Pillow raises it for a tag that holds no value.
        return None


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return a copy without metadata, on a white background."""
    if image.mode == "I;16":
        # `convert` clips 16-bit grey instead of scaling it.
        image = image.point(lambda value: value / 256)
    transparent = image.convert("RGBA")
    opaque = Image.new("RGB", image.size, "white")
    opaque.paste(transparent, mask=transparent)
    return opaque
