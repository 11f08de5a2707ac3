from typing import Protocol

from PIL.Image import Image

from palier.analysis.schemas import ItemProposal
from palier.catalog.models import CatalogRoomType
from palier.schemas import Language


class AnalyzerError(Exception):
    """The analyzer gave no usable result. The message never quotes the photo or a reply."""


class PhotoAnalyzer(Protocol):
    def analyze_photo(
        self, image: Image, language: Language, room_type: CatalogRoomType | None
    ) -> list[ItemProposal]: ...
