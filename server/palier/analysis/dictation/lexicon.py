"""The terms of one language, from the catalog and the vocabulary files."""

import re
import tomllib
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from pydantic import BaseModel

from palier.analysis.dictation.phrases import CONDITIONS, DEFECTS, Kind, Phrase
from palier.catalog.lookup import build_lookup_key, normalize_text
from palier.catalog.models import CatalogEntry, get_catalog
from palier.reports.models import Condition
from palier.schemas import Language

ITEM_LIKE_ROOM_KEYS = {"staircase", "dressing_room"}
FEMININE_KINDS = {Kind.ATTRIBUTE, Kind.PRENOMINAL, Kind.STRONG_CORRECTION, *DEFECTS, *CONDITIONS}


class Vocabulary(BaseModel):
    parts: list[str]
    """Components of an item that are not catalog items."""
    uncatalogued_items: list[str]
    """Names outside the catalog that the grammar would misread, such as "dessous de plat"."""
    colloquial_names: list[str]
    """Catalog synonyms that a proposal replaces with the item's name."""
    terms: dict[Kind, list[str]]
    synonyms: dict[str, list[str]] = {}
    """By item key. Absent from the catalog, where PDF import would match them in room headings."""
    coverings: dict[str, list[str]]
    """By the key of the item that they imply."""
    conditions: dict[Kind, dict[Condition, list[str]]]
    numbers: dict[str, int]
    """Quantities that text2num does not read."""
    misrecognitions: dict[str, str]
    """What speech recognisers write, and the homophone that was said."""


@dataclass(frozen=True)
class Lexicon:
    accented_words: dict[str, Phrase]
    """Separates the words that differ only by an accent, such as "grillé" and "grille"."""
    exact_terms: dict[str, Phrase]
    """By `normalize_text`."""
    inflected_terms: dict[str, Phrase]
    """By `build_lookup_key`, with feminine and plural forms."""
    item_words: list[str]
    """Single-word item names, the candidates of fuzzy matching."""
    misrecognitions: dict[str, str]


def list_terms(entry: CatalogEntry, language: Language) -> list[str]:
    return [entry.name.get_text(language), *getattr(entry.synonyms, language)]


def is_unaccented(term: str) -> bool:
    return all(character.isascii() for character in term if character.isalpha())


def separate_digits(term: str) -> str:
    """Split "RJ45" into two words, as `split_tokens` does."""
    return re.sub(r"(?<=[A-Za-z])(?=\d)", " ", term)


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def generate_item_terms(vocabulary: Vocabulary, language: Language) -> Iterator[tuple[str, Phrase]]:
    """A synonym keeps the speaker's word, which is often more precise than the catalog name."""
    colloquial_keys = {build_lookup_key(name) for name in vocabulary.colloquial_names}
    for item in get_catalog().items:
        name = item.name.get_text(language)
        for term in (*list_terms(item, language), *vocabulary.synonyms.get(item.key, [])):
            uses_name = build_lookup_key(term) in {build_lookup_key(name), *colloquial_keys}
            item_name = name if uses_name else capitalize_first(term)
            if term == "wc":
                item_name = "WC"
            yield term, Phrase(Kind.ITEM, item_key=item.key, item_name=item_name)


def generate_terms(vocabulary: Vocabulary, language: Language) -> Iterator[tuple[str, Phrase]]:
    """Yield terms in increasing order of precedence."""
    catalog = get_catalog()
    indoor_rooms = [
        room
        for room in catalog.room_types
        if room.is_indoor and room.key not in ITEM_LIKE_ROOM_KEYS
    ]
    for kind, entries in (
        (Kind.ROOM, indoor_rooms),
        (Kind.ATTRIBUTE, catalog.materials),
        (Kind.DEFECT, catalog.defects),
    ):
        for entry in entries:
            yield from ((term, Phrase(kind)) for term in list_terms(entry, language))
    yield from ((term, Phrase(Kind.PART)) for term in vocabulary.parts)
    for term in vocabulary.uncatalogued_items:
        yield term, Phrase(Kind.ITEM, item_name=capitalize_first(term))
    yield from generate_item_terms(vocabulary, language)
    item_names = {item.key: item.name.get_text(language) for item in catalog.items}
    for key, terms in vocabulary.coverings.items():
        covering = Phrase(Kind.COVERING, item_key=key, item_name=item_names[key])
        yield from ((term, covering) for term in terms)
    for kind, terms in vocabulary.terms.items():
        yield from ((term, Phrase(kind)) for term in terms)
    for kind, terms_by_condition in vocabulary.conditions.items():
        for condition, terms in terms_by_condition.items():
            yield from ((term, Phrase(kind, condition=condition)) for term in terms)
    for term, number in vocabulary.numbers.items():
        yield term, Phrase(Kind.NUMBER, number=number)


def list_inflected_keys(term: str, kind: Kind, language: Language) -> list[str]:
    key = build_lookup_key(term)
    if language == "fr" and kind in FEMININE_KINDS:
        plural_verbs = [f"{key}nt"] if kind == Kind.DEFECT and term.endswith("e") else []
        return [key, build_lookup_key(f"{term}e"), *plural_verbs]
    if language == "en" and term.endswith(("s", "x", "ch", "sh")):
        return [key, build_lookup_key(f"{term}es")]
    return [key]


@cache
def load_lexicon(language: Language) -> Lexicon:
    path = Path(__file__).parent / "vocabulary" / f"{language}.toml"
    vocabulary = Vocabulary.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
    # Unaccented terms come last, so that they keep the keys that accented ones would share.
    terms = sorted(
        ((separate_digits(term), phrase) for term, phrase in generate_terms(vocabulary, language)),
        key=lambda entry: is_unaccented(entry[0]),
    )
    inflected_terms = {
        key: phrase
        for term, phrase in terms
        for key in list_inflected_keys(term, phrase.kind, language)
    }
    return Lexicon(
        accented_words={term.lower(): phrase for term, phrase in terms if not is_unaccented(term)},
        exact_terms={normalize_text(term): phrase for term, phrase in terms},
        inflected_terms=inflected_terms,
        item_words=[
            key for key, phrase in inflected_terms.items() if phrase.item_key and " " not in key
        ],
        misrecognitions=vocabulary.misrecognitions,
    )
