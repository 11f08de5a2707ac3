"""The schema of catalog.json."""

from functools import cache
from pathlib import Path

from palier.reports.models import Condition, ItemCategory
from palier.schemas import ApiModel, Language


class LocalizedText(ApiModel):
    fr: str
    en: str

    def get_text(self, language: Language) -> str:
        return self.fr if language == "fr" else self.en


class Synonyms(ApiModel):
    fr: list[str] = []
    en: list[str] = []


class CatalogEntry(ApiModel):
    key: str
    name: LocalizedText
    synonyms: Synonyms = Synonyms()


class CatalogRoomType(CatalogEntry):
    is_indoor: bool
    """Finalising requires a floor, walls and a ceiling in indoor rooms."""
    default_items: list[str]
    furniture_items: list[str] = []
    """Added to `default_items` in a furnished property."""


class CatalogItem(CatalogEntry):
    category: ItemCategory
    has_working_order: bool = False
    materials: list[str] = []
    defects: list[str] = []
    room_types: list[str] = []
    """Where the item is plausible. Empty means in any room."""


class CatalogCondition(CatalogEntry):
    key: Condition
    short_name: LocalizedText


class CatalogKeyType(CatalogEntry):
    purpose: LocalizedText


class FurnishedRequirement(CatalogEntry):
    """Equipment that décret 2015-981 requires. Any one of `items` satisfies it."""

    items: list[str]


class Catalog(ApiModel):
    room_types: list[CatalogRoomType]
    items: list[CatalogItem]
    materials: list[CatalogEntry]
    defects: list[CatalogEntry]
    conditions: list[CatalogCondition]
    key_types: list[CatalogKeyType]
    furnished_requirements: list[FurnishedRequirement]


@cache
def get_catalog() -> Catalog:
    return Catalog.model_validate_json(Path(__file__).with_name("catalog.json").read_bytes())
