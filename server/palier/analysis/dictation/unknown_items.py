"""Decides whether words outside the lexicon name an item."""

from collections.abc import Sequence

from palier.analysis.dictation.components import SURFACE_KEYS
from palier.analysis.dictation.heads import PREDICATE_LINKS
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import (
    ARTICLES,
    BREAKS,
    CONDITIONS,
    DEFECTS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.catalog.lookup import normalize_text

MAX_NAME_LENGTH = 5
COMPLEMENT_LINKS = {"de", "d", "a", "of"}
PURPOSE_LINKS = {"pour", "for"}
COMPLEMENTS = {Kind.WORD, Kind.ROOM, Kind.ITEM, Kind.PART, Kind.CHATTER}


def skip_landmark(phrases: Sequence[Phrase], index: int) -> int:
    """Return the index after "au-dessus de la porte", or `index` when no landmark starts there."""
    noun_index = skip_kinds(phrases, index + 1, {Kind.OF, Kind.DETERMINER})
    is_location = (
        get_phrase(phrases, index).kind == Kind.NEAR
        and get_phrase(phrases, noun_index).kind in NOUNS
    )
    return noun_index + 1 if is_location else index


def find_unknown_name_end(phrases: Sequence[Phrase], index: int) -> int:
    """Return the index after a name such as "cave à vin" or "wine cooler"."""
    end = skip_kinds(phrases, index, {Kind.WORD, Kind.PART, Kind.UNIT})
    for links in (COMPLEMENT_LINKS, PURPOSE_LINKS):
        is_link = normalize_text(get_phrase(phrases, end).text) in links
        if is_link and find_next(phrases, end).kind in COMPLEMENTS:
            end = skip_kinds(phrases, end + 2, {Kind.WORD})
    return end


def is_unknown_head(phrases: Sequence[Phrase], index: int, current: Mention | None) -> bool:
    """Words outside the lexicon name an item when they are counted, described or graded."""
    start = skip_kinds(phrases, index - 1, {Kind.PRENOMINAL, Kind.ATTRIBUTE, Kind.STATE}, -1)
    article = get_phrase(phrases, start)
    has_article = article.kind in ARTICLES
    governor = find_previous(phrases, start) if has_article else article
    openers = {*BREAKS, *CONDITIONS, Kind.CONJUNCTION, Kind.INTRODUCTION, Kind.TOPIC, Kind.ROOM}
    if has_article or (current and current.condition_count):
        openers |= {*NOUNS, *DEFECTS, Kind.POSITION}
    if has_article:
        openers |= {Kind.ATTRIBUTE, Kind.WORD}
    follows_state = find_previous(phrases, index, {Kind.ATTRIBUTE}).kind == Kind.STATE
    end = find_unknown_name_end(phrases, index)
    if (governor.kind not in openers and not follows_state) or end - index > MAX_NAME_LENGTH:
        return False
    if get_phrase(phrases, end).kind == Kind.ITEM:
        return False  # The words modify a catalog item, as in "shoe cupboard".

    predicate = get_phrase(phrases, skip_kinds(phrases, end, {*PREDICATE_LINKS, Kind.COVERING}))
    is_counted = article.kind == Kind.NUMBER
    if current is None:
        is_prefixed = any(
            phrase.kind in CONDITIONS for phrase in phrases[max(0, index - 2) : index]
        )
        is_described = predicate.kind in {*CONDITIONS, *DEFECTS} - {Kind.SHORT_GRADE}
        is_listed = is_counted and (governor.kind in {*BREAKS, Kind.INTRODUCTION, Kind.ROOM})
        description_kinds = {*PREDICATE_LINKS, *DEFECTS, Kind.STATE, Kind.PART, Kind.WORD}
        grade_index = skip_landmark(phrases, skip_kinds(phrases, end, description_kinds))
        is_graded = get_phrase(phrases, grade_index).kind == Kind.GRADE
        is_described = is_described or (is_graded and get_phrase(phrases, end).kind != Kind.CHATTER)
        is_prefixed = is_prefixed and governor.kind != Kind.SHORT_GRADE
        return is_described or ((is_listed or is_prefixed) and predicate.kind != Kind.CHATTER)
    if not (current.condition_count or has_article or governor.kind == Kind.CONJUNCTION):
        return False
    is_accessory = any(
        phrase.kind == Kind.ACCOMPANIMENT for phrase in current.body[-MAX_NAME_LENGTH:]
    )
    is_detail = article.kind == Kind.DETERMINER and governor.kind in DEFECTS
    if (is_accessory or is_detail) and not current.condition_count:
        return False  # "An oven with a rack and a drip pan."
    if predicate.kind in {Kind.GRADE, Kind.OPERATION}:
        return True
    if predicate.kind == Kind.SHORT_GRADE:
        return get_phrase(phrases, end).kind != Kind.COPULA
    is_enumerated = is_counted and not current.condition_count and bool(current.prefix)
    is_apart = is_counted or governor.kind == Kind.STOP or current.item_key in SURFACE_KEYS
    is_juxtaposed = len(current.body) == 1 and current.item_key is None
    return (predicate.kind == Kind.STATE and is_apart) or (
        is_enumerated and (governor.kind == Kind.CONJUNCTION or is_juxtaposed)
    )
