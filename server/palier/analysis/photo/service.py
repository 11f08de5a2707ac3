"""The handler of a photo analysis job."""

import logging
from functools import cache
from io import BytesIO
from pathlib import Path

from PIL import Image, ImageOps

from palier.analysis.photo.analyzer import AnalyzerError, PhotoAnalyzer
from palier.analysis.photo.litert_analyzer import LiteRtAnalyzer
from palier.analysis.photo.vision_analyzer import VisionLanguageAnalyzer
from palier.analysis.schemas import ItemProposals
from palier.catalog.lookup import find_room_type
from palier.catalog.models import CatalogRoomType, get_catalog
from palier.errors import ApiError
from palier.schemas import Language
from palier.settings import get_settings

logger = logging.getLogger(__name__)

MAX_PIXEL_COUNT = 50_000_000
MAX_SIZE = (1600, 1600)


def decode_photo(content: bytes) -> Image.Image:
    too_large = ApiError(413, "photo_too_large", f"The photo exceeds {MAX_PIXEL_COUNT} pixels.")
    try:
        image = Image.open(BytesIO(content), formats=["JPEG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise too_large
        image.thumbnail(MAX_SIZE)
        return ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError:
        raise too_large from None
    except OSError:
        raise ApiError(422, "invalid_photo", "The body is not a complete JPEG image.") from None


def resolve_room_type(room_type_name: str | None) -> CatalogRoomType | None:
    """Accept a catalog key or a room's name."""
    room_types = {room_type.key: room_type for room_type in get_catalog().room_types}
    return room_types.get(room_type_name or "") or find_room_type(room_type_name or "")


@cache
def load_default_analyzer(model_directory: Path | None) -> PhotoAnalyzer:
    return LiteRtAnalyzer(model_directory)


def create_vision_analyzer() -> PhotoAnalyzer | None:
    settings = get_settings()
    if not settings.vision_url:
        return None
    api_key = settings.vision_api_key.get_secret_value() if settings.vision_api_key else None
    return VisionLanguageAnalyzer(
        settings.vision_url, settings.vision_model, api_key, settings.vision_timeout_seconds
    )


def propose_items(content: bytes, language: Language, room_type_name: str | None) -> ItemProposals:
    image, room_type = decode_photo(content), resolve_room_type(room_type_name)
    if vision_analyzer := create_vision_analyzer():
        try:
            return ItemProposals(items=vision_analyzer.analyze_photo(image, language, room_type))
        except AnalyzerError as error:
            logger.warning("Falling back to the default photo analyzer: %s", error)
    try:
        analyzer = load_default_analyzer(get_settings().model_directory)
    except AnalyzerError as error:
        logger.error("Cannot load the default photo analyzer: %s", error)
        raise ApiError(503, "analysis_unavailable", "The photo models are unavailable.") from None
    return ItemProposals(items=analyzer.analyze_photo(image, language, room_type))
