"""Groups phrases into one mention per item."""

from collections.abc import Sequence
from dataclasses import replace

from palier.analysis.dictation import heads, prefixes, unknown_items
from palier.analysis.dictation.components import SURFACE_KEYS, can_belong_to
from palier.analysis.dictation.lexicon import capitalize_first
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import (
    CONDITIONS,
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

CHATTER_DISTANCE = 6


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
        and normalize_text(phrase.text) != normalize_text(mention.name)
    ]
    return mention, owner_index + 1 if has_owner else index + 1


def find_compound_end(phrases: Sequence[Phrase], index: int, language: Language) -> int:
    """Return the index after "porte du four" or "oven door", which are not the room's door."""
    noun, following = phrases[index], find_next(phrases, index)
    is_topic = find_previous(phrases, index, {Kind.DETERMINER}).kind == Kind.TOPIC
    has_purpose = normalize_text(following.text) in unknown_items.PURPOSE_LINKS and not is_topic
    if following.kind == Kind.OF or has_purpose:
        owner_index = skip_kinds(phrases, index + 2, {Kind.DETERMINER})
        owner = get_phrase(phrases, owner_index)
        if owner.kind in NOUNS and noun.item_key not in SURFACE_KEYS:
            return owner_index + 1
    is_component = following.kind in {Kind.ITEM, Kind.PART} and can_belong_to(
        following, noun.item_key
    )
    is_agent_noun = following.kind == Kind.WORD and following.text.endswith("er")  # lawn mower
    if (
        language == "en"
        and (is_component or is_agent_noun)
        and not noun.is_plural
        and noun.item_key not in SURFACE_KEYS
    ):
        return index + 2
    if noun.item_key not in SURFACE_KEYS and normalize_text(following.text) in {"de", "d", "a"}:
        is_purpose = language == "fr" and find_next(phrases, index + 1).kind == Kind.WORD
        return index + 3 if is_purpose else index + 1
    return index + 1


def read_head(phrases: Sequence[Phrase], index: int, language: Language) -> tuple[Mention, int]:
    """Return the mention whose name starts at `index`, and the index after that name."""
    noun = phrases[index]
    if noun.kind == Kind.COVERING:
        return read_covering(phrases, index)
    if noun.kind == Kind.WORD:
        end = unknown_items.find_unknown_name_end(phrases, index)
    else:
        end = find_compound_end(phrases, index, language)
    if end == index + 1 and noun.item_name:
        return Mention(noun.item_name, noun.item_key, noun.is_plural), end
    is_plural = phrases[index if language == "fr" else end - 1].is_plural
    return Mention(capitalize_first(join_text(phrases[index:end])), None, is_plural), end


def move_prefix(
    previous: Mention, mention: Mention, has_own_condition: bool, is_first: bool, language: Language
) -> None:
    """Move the end of `previous.body` to `mention.prefix` when it is said of `mention`."""
    before = previous.body
    noun = Phrase(Kind.ITEM, is_plural=mention.is_plural)
    is_closed = previous.condition_count > 0
    start = prefixes.find_noun_phrase_start(before, noun, language, is_first, is_closed)
    if not has_own_condition or is_first:
        is_spare = is_first or previous.condition_count > 1
        start = prefixes.find_leading_condition_start(before, start, is_spare)
    if is_first or get_phrase(before, start - 1).kind == Kind.ON:
        start = prefixes.find_leading_defect_start(before, start)
    mention.prefix = before[start:]
    mention.condition_count = sum(phrase.kind in CONDITIONS for phrase in mention.prefix)
    follows_chatter = any(phrase.kind == Kind.CHATTER for phrase in before[-CHATTER_DISTANCE:])
    follows_verb = is_first and get_phrase(before, start - 1).kind == Kind.WORD
    mention.is_incidental = follows_chatter or follows_verb
    del before[start:]


def is_head(phrases: Sequence[Phrase], index: int, current: Mention | None) -> bool:
    if phrases[index].kind in NOUNS:
        return heads.is_known_head(phrases, index, current)
    return phrases[index].kind == Kind.WORD and unknown_items.is_unknown_head(
        phrases, index, current
    )


def split_mentions(phrases: Sequence[Phrase], language: Language) -> list[Mention]:
    preamble = Mention("", None)
    mentions: list[Mention] = []
    index = 0
    while index < len(phrases):
        current = mentions[-1] if mentions else None
        if is_head(phrases, index, current):
            mention, index = read_head(phrases, index, language)
            has_own_condition = heads.find_own_condition(phrases, index - 1) is not None
            move_prefix(current or preamble, mention, has_own_condition, not mentions, language)
            mentions.append(mention)
        else:
            (current or preamble).append_phrase(phrases[index])
            index += 1
    return mentions
