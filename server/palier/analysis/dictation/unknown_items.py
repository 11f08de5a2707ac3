"""Decides whether words outside the lexicon name an item."""

from collections.abc import Sequence

from palier.analysis.dictation.components import SURFACE_KEYS
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import (
    ARTICLES,
    BREAKS,
    CONDITIONS,
    DEFECTS,
    GRADES,
    NOUNS,
    Kind,
    Phrase,
    count_conditions,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.analysis.dictation.syntax import MODIFIERS, find_own_condition

MAX_NAME_LENGTH = 5
COMPLEMENT_LINKS = {"de", "d", "a", "of"}
PURPOSE_LINKS = {"pour", "for"}
CLAUSE_OPENERS = {*BREAKS, *CONDITIONS, Kind.CONJUNCTION, Kind.INTRODUCTION, Kind.TOPIC, Kind.ROOM}
PREDICATE_LINKS = {*MODIFIERS, Kind.COPULA, Kind.NEGATION, Kind.PAUSE, Kind.OF, Kind.ON, Kind.ROOM}
COMPLEMENTS = {Kind.WORD, Kind.ROOM, Kind.ITEM, Kind.PART, Kind.CHATTER}


def find_unknown_name_end(phrases: Sequence[Phrase], index: int) -> int:
    """Return the index after a name such as "cave à vin" or "wine cooler"."""
    end = skip_kinds(phrases, index, {Kind.WORD, Kind.PART, Kind.UNIT})
    for links in (COMPLEMENT_LINKS, PURPOSE_LINKS):
        link = get_phrase(phrases, end)
        is_link = link.kind != Kind.NUMBER and link.normalized in links
        if is_link and find_next(phrases, end).kind in COMPLEMENTS:
            end = skip_kinds(phrases, end + 2, {Kind.WORD})
    return end


def find_article_and_governor(phrases: Sequence[Phrase], index: int) -> tuple[Kind | None, Kind]:
    """Return the kinds of the article of the word at `index`, and of the phrase before both."""
    start = skip_kinds(phrases, index - 1, {Kind.PRENOMINAL, Kind.ATTRIBUTE, Kind.STATE}, -1)
    kind = get_phrase(phrases, start).kind
    return (kind, find_previous(phrases, start).kind) if kind in ARTICLES else (None, kind)


def find_predicate(phrases: Sequence[Phrase], name_end: int) -> Kind:
    return find_next(phrases, name_end - 1, {*PREDICATE_LINKS, Kind.COVERING}).kind


def is_graded(phrases: Sequence[Phrase], index: int) -> bool:
    condition = find_own_condition(phrases, index)
    return condition is not None and condition.kind == Kind.GRADE


def is_at_clause_start(phrases: Sequence[Phrase], index: int, current: Mention | None) -> bool:
    """Tell whether a noun phrase can begin at the word at `index`, or at its article."""
    if find_previous(phrases, index, {Kind.ATTRIBUTE}).kind == Kind.STATE:
        return True
    article, governor = find_article_and_governor(phrases, index)
    openers = set(CLAUSE_OPENERS)
    if article or (current and current.condition_count):
        openers |= {*NOUNS, *DEFECTS, Kind.POSITION}
    if article:
        openers |= {Kind.ATTRIBUTE, Kind.WORD}
    if article == Kind.NUMBER and is_graded(phrases, index):
        openers.add(Kind.CHATTER)
    return governor in openers


def is_first_item(phrases: Sequence[Phrase], index: int, end: int) -> bool:
    """Tell an item from chatter, for the name from `index` to `end`."""
    article, governor = find_article_and_governor(phrases, index)
    predicate = find_predicate(phrases, end)
    following = get_phrase(phrases, end).kind
    if predicate == Kind.SHORT_GRADE:
        starts_sentence = governor in {*BREAKS, Kind.ROOM}
        if starts_sentence and following != Kind.COPULA:
            return True
    elif predicate in {*CONDITIONS, *DEFECTS}:
        return True
    if is_graded(phrases, end - 1):
        return True
    is_listed = article == Kind.NUMBER and governor in {*BREAKS, Kind.INTRODUCTION, Kind.ROOM}
    follows_condition = count_conditions(phrases[max(0, index - 2) : index]) > 0
    is_prefixed = follows_condition and governor != Kind.SHORT_GRADE
    return (is_listed or is_prefixed) and predicate != Kind.CHATTER


def is_next_item(phrases: Sequence[Phrase], index: int, end: int, current: Mention) -> bool:
    """Tell an item from a description of `current`, for the name from `index` to `end`."""
    article, governor = find_article_and_governor(phrases, index)
    if not current.condition_count:
        is_accessory = any(
            phrase.kind == Kind.ACCOMPANIMENT for phrase in current.body[-MAX_NAME_LENGTH:]
        )
        is_detail = article == Kind.DETERMINER and governor in DEFECTS
        if is_accessory or is_detail or not (article or governor == Kind.CONJUNCTION):
            return False  # "An oven with a rack and a drip pan."
    predicate = find_predicate(phrases, end)
    if predicate in {Kind.GRADE, Kind.OPERATION}:
        return True
    if predicate == Kind.SHORT_GRADE:
        return get_phrase(phrases, end).kind != Kind.COPULA
    if governor in GRADES and is_graded(phrases, end - 1):
        return True
    is_counted = article == Kind.NUMBER
    is_apart = is_counted or governor == Kind.STOP or current.item_key in SURFACE_KEYS
    if predicate == Kind.STATE and is_apart:
        return True
    is_enumerated = is_counted and not current.condition_count and bool(current.prefix)
    is_juxtaposed = len(current.body) == 1 and current.item_key is None
    return is_enumerated and (governor == Kind.CONJUNCTION or is_juxtaposed)


def is_unknown_head(phrases: Sequence[Phrase], index: int, current: Mention | None) -> bool:
    """Words outside the lexicon name an item when they are counted, described or graded."""
    end = find_unknown_name_end(phrases, index)
    modifies_item = get_phrase(phrases, end).kind == Kind.ITEM  # "Shoe cupboard."
    if (
        modifies_item
        or end - index > MAX_NAME_LENGTH
        or not is_at_clause_start(phrases, index, current)
    ):
        return False
    if current is None:
        return is_first_item(phrases, index, end)
    return is_next_item(phrases, index, end, current)
