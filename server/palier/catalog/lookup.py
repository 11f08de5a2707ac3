"""Catalog lookups that ignore case, accents, punctuation and plural endings."""

import re
import unicodedata
from collections.abc import Iterable, Mapping
from functools import cache
from typing import TypeVar

from rapidfuzz import fuzz, process

from palier.catalog.models import (
    CatalogCondition,
    CatalogEntry,
    CatalogItem,
    CatalogRoomType,
    get_catalog,
)
from palier.reports.models import Condition

EntryT = TypeVar("EntryT", bound=CatalogEntry)

MIN_FUZZY_SCORE = 88


def normalize_text(text: str) -> str:
    """Return lower-case ASCII words separated by one space: "Salle d’Eau" is "salle d eau"."""
    decomposed = unicodedata.normalize("NFKD", text.casefold().replace("œ", "oe"))
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(re.findall("[a-z0-9]+", unaccented))


def strip_plural(word: str) -> str:
    return word[:-1] if len(word) > 3 and word[-1] in "sx" else word


def build_lookup_key(text: str) -> str:
    return " ".join(strip_plural(word) for word in normalize_text(text).split())


def index_entries(entries: Iterable[EntryT]) -> dict[str, EntryT]:
    """Index by names and synonyms in both languages. A name takes precedence over a synonym."""
    by_name: dict[str, EntryT] = {}
    by_synonym: dict[str, EntryT] = {}
    for entry in entries:
        for name in (entry.name.fr, entry.name.en):
            by_name.setdefault(build_lookup_key(name), entry)
        for synonym in (*entry.synonyms.fr, *entry.synonyms.en):
            by_synonym.setdefault(build_lookup_key(synonym), entry)
    return by_synonym | by_name


def find_entry(index: Mapping[str, EntryT], text: str) -> EntryT | None:
    """Return the entry that the whole of `text` names, allowing for a typing or OCR error."""
    key = build_lookup_key(text)
    if key in index:
        return index[key]
    match = process.extractOne(key, index.keys(), scorer=fuzz.ratio, score_cutoff=MIN_FUZZY_SCORE)
    return index[match[0]] if match else None


@cache
def get_item_index() -> Mapping[str, CatalogItem]:
    return index_entries(get_catalog().items)


@cache
def get_room_type_index() -> Mapping[str, CatalogRoomType]:
    return index_entries(get_catalog().room_types)


@cache
def get_items_by_key() -> Mapping[str, CatalogItem]:
    return {item.key: item for item in get_catalog().items}


def find_item(text: str) -> CatalogItem | None:
    return find_entry(get_item_index(), text)


def find_room_type(text: str) -> CatalogRoomType | None:
    """Return the room type that `text` names, ignoring a number as in "Chambre n° 2"."""
    return find_entry(get_room_type_index(), re.sub(r"( no?)? \d+$", "", normalize_text(text)))


def find_condition(text: str) -> Condition | None:
    """Match exactly: a fuzzy match could read a negated condition as its opposite."""
    condition = _get_condition_index().get(build_lookup_key(text))
    return condition.key if condition else None


@cache
def _get_condition_index() -> Mapping[str, CatalogCondition]:
    return index_entries(get_catalog().conditions)
