"""Reads the name of an item, which may span several phrases."""

from collections.abc import Sequence
from dataclasses import replace

from palier.analysis.dictation import unknown_items
from palier.analysis.dictation.components import SURFACE_KEYS, can_belong_to
from palier.analysis.dictation.lexicon import capitalize_first
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import (
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
    get_phrase,
    join_text,
    skip_kinds,
)
from palier.catalog.lookup import normalize_text
from palier.schemas import Language


def read_covering(phrases: Sequence[Phrase], index: int) -> tuple[Mention, int]:
    """Read "parquet" as a floor, and "peinture du plafond" as a ceiling."""
    covering = phrases[index]
    owner_index = skip_kinds(
        phrases, index + 1, {Kind.OF, Kind.ON, Kind.DETERMINER, Kind.ATTRIBUTE, Kind.COVERING}
    )
    owner = get_phrase(phrases, owner_index)
    has_owner = owner.kind == Kind.ITEM and can_belong_to(covering, owner.item_key)
    item = owner if has_owner else covering
    mention = Mention(item.item_name or "", item.item_key)
    materials = phrases[index:owner_index] if has_owner else [covering]
    mention.body = [
        replace(phrase, kind=Kind.ATTRIBUTE)
        for phrase in materials
        if phrase.kind in {Kind.COVERING, Kind.ATTRIBUTE}
        and phrase.normalized != normalize_text(mention.name)
    ]
    return mention, owner_index + 1 if has_owner else index + 1


def extends_english_name(noun: Phrase, following: Phrase) -> bool:
    """True for a component, as in "oven door", and for an agent noun, as in "towel warmer"."""
    if following.kind == Kind.WORD:
        return following.text.islower() and following.text.endswith("er")
    return following.kind in {Kind.ITEM, Kind.PART} and can_belong_to(following, noun.item_key)


def find_compound_end(phrases: Sequence[Phrase], index: int, language: Language) -> int:
    """Return the index after "porte du four" or "oven door", which are not the room's door."""
    noun, following = phrases[index], find_next(phrases, index)
    if noun.item_key in SURFACE_KEYS:
        return index + 1
    link = following.normalized
    is_topic = find_previous(phrases, index, {Kind.DETERMINER}).kind == Kind.TOPIC
    if following.kind == Kind.OF or (link in unknown_items.PURPOSE_LINKS and not is_topic):
        owner_index = skip_kinds(phrases, index + 2, {Kind.DETERMINER})
        if get_phrase(phrases, owner_index).kind in NOUNS:
            return owner_index + 1
    if language == "en":
        is_compound = not noun.is_plural and extends_english_name(noun, following)
        return index + 2 if is_compound else index + 1
    has_complement = link in {"de", "d"} and find_next(phrases, index + 1).kind == Kind.WORD
    return index + 3 if has_complement else index + 1


def read_name(phrases: Sequence[Phrase], index: int, language: Language) -> tuple[Mention, int]:
    """Return the mention whose name starts at `index`, and the index after that name."""
    noun = phrases[index]
    if noun.kind == Kind.COVERING:
        return read_covering(phrases, index)
    if noun.kind == Kind.WORD:
        end = unknown_items.find_unknown_name_end(phrases, index)
    else:
        end = find_compound_end(phrases, index, language)
    if end == index + 1 and noun.item_name:
        return Mention(noun.item_name, noun.item_key, noun.is_plural, bool(noun.item_key)), end
    is_plural = phrases[index if language == "fr" else end - 1].is_plural
    name = capitalize_first(join_text(phrases[index:end]))
    owner_key = phrases[end - 1].item_key or noun.item_key
    return Mention(name, owner_key, is_plural, is_catalog_name=False), end
