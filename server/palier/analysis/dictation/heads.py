"""Decides whether a noun names a new item, or belongs to the description of the current one."""

from collections.abc import Sequence

from palier.analysis.dictation.components import SURFACE_KEYS, can_belong_to
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import (
    ARTICLES,
    BREAKS,
    CONDITIONS,
    DEFECTS,
    LOCATIONS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.catalog.lookup import normalize_text

MODIFIERS = {Kind.ATTRIBUTE, Kind.PRENOMINAL, Kind.POSITION, Kind.INTENSIFIER}
PREDICATE_LINKS = {*MODIFIERS, Kind.COPULA, Kind.NEGATION, Kind.PAUSE, Kind.OF, Kind.ON, Kind.ROOM}
MAX_NAME_LENGTH = 5
COMPLEMENT_LINKS = {"de", "d", "a", "of"}
PURPOSE_LINKS = {"pour", "for"}
COMPLEMENTS = {Kind.WORD, Kind.ROOM, Kind.ITEM, Kind.PART, Kind.CHATTER}
DECISIVE_CONDITIONS = {Kind.GRADE, Kind.SHORT_GRADE}


def find_own_condition(phrases: Sequence[Phrase], index: int) -> Phrase | None:
    """Return the condition that is said of the noun at `index`, if any."""
    links = {*PREDICATE_LINKS, *DEFECTS, Kind.WORD, Kind.DETERMINER}
    end = skip_kinds(phrases, index + 1, links)
    if get_phrase(phrases, end).kind == Kind.NUMBER and find_next(phrases, end).kind in DEFECTS:
        end = skip_kinds(phrases, end + 1, links)
    if get_phrase(phrases, end).kind == Kind.COVERING and can_belong_to(
        phrases[end], phrases[index].item_key
    ):
        end = skip_kinds(phrases, end + 1, links)
    if get_phrase(phrases, end).kind == Kind.CONJUNCTION:
        end = skip_kinds(phrases, end + 1, {*links, *NOUNS, Kind.NUMBER})
    is_said_of_next = find_next(phrases, end).kind == Kind.TOPIC
    phrase = get_phrase(phrases, end)
    return phrase if phrase.kind in CONDITIONS and not is_said_of_next else None


def find_governor_index(phrases: Sequence[Phrase], index: int) -> int:
    """Return the index of the phrase before the noun's article and modifiers."""
    adjectives = {Kind.PRENOMINAL, Kind.ATTRIBUTE, Kind.POSITION, Kind.STATE, Kind.DEFECT_ADJECTIVE}
    start = skip_kinds(phrases, index - 1, adjectives, -1)
    article = get_phrase(phrases, start)
    has_article = article.kind == Kind.DETERMINER or normalize_text(article.text) in {"a", "an"}
    is_position = find_previous(phrases, index).kind == Kind.POSITION
    if not has_article or is_position:
        start = skip_kinds(phrases, index - 1, {Kind.PRENOMINAL}, -1)
    if get_phrase(phrases, start).kind in ARTICLES:
        start -= 1
    is_compound_preposition = get_phrase(phrases, start).kind == Kind.OF and find_previous(
        phrases, start
    ).kind in {*LOCATIONS, Kind.NEGATION}
    return start - 1 if is_compound_preposition else start


def is_separately_graded(phrases: Sequence[Phrase], index: int, current: Mention) -> bool:
    condition = find_own_condition(phrases, index)
    if condition is None or not current.condition_count:
        return False
    is_item_working = phrases[index].kind == Kind.ITEM and condition.condition == "good"
    is_negated = find_next(phrases, index, {Kind.COPULA}).kind == Kind.NEGATION
    return condition.kind in DECISIVE_CONDITIONS or (is_item_working and not is_negated)


def is_location_head(
    phrases: Sequence[Phrase], index: int, governor_index: int, current: Mention | None
) -> bool:
    """The object of a preposition is an item only when nothing else can be the subject."""
    has_article = find_previous(phrases, index).kind in {*ARTICLES, Kind.OF}
    if phrases[governor_index].kind == Kind.NEAR and has_article:
        return False
    subject = find_previous(phrases, governor_index, {*MODIFIERS, Kind.OF, Kind.WORD})
    if current is None:
        is_described = find_own_condition(phrases, index) or phrases[index].item_key in SURFACE_KEYS
        return phrases[governor_index].kind == Kind.ON and bool(
            subject.kind in DEFECTS or is_described
        )
    if is_separately_graded(phrases, index, current):
        return find_previous(phrases, governor_index).kind != Kind.SUBSET
    surfaces = {phrases[index].item_key, current.item_key}
    is_other_surface = len(surfaces) == 2 and surfaces <= {"floor", "walls", "ceiling"}
    return phrases[governor_index].kind == Kind.ON and subject.kind in DEFECTS and is_other_surface


def is_second_landmark(phrases: Sequence[Phrase], index: int, governor_index: int) -> bool:
    """True for "the desk" in "between the bed and the desk"."""
    if get_phrase(phrases, governor_index).kind != Kind.CONJUNCTION:
        return False
    first_governor = get_phrase(phrases, find_governor_index(phrases, governor_index - 1))
    return (
        find_previous(phrases, governor_index).kind in NOUNS
        and first_governor.kind == Kind.NEAR
        and find_previous(phrases, index).kind != Kind.NUMBER
        and find_own_condition(phrases, index) is None
    )


def is_known_head(phrases: Sequence[Phrase], index: int, current: Mention | None) -> bool:
    noun = phrases[index]
    governor_index = find_governor_index(phrases, index)
    governor = get_phrase(phrases, governor_index)
    if governor.kind == Kind.NEGATION:
        return False
    if governor.kind in LOCATIONS:
        return is_location_head(phrases, index, governor_index, current)
    if is_second_landmark(phrases, index, governor_index):
        return False
    if current is None:
        return True
    owner = find_next(phrases, index, {Kind.OF, Kind.DETERMINER})
    is_owned = noun.kind == Kind.COVERING and find_next(phrases, index).kind == Kind.OF
    if is_owned and owner.kind == Kind.ITEM and owner.item_key != current.item_key:
        return True  # "La peinture du plafond", after the walls.
    is_complement = governor.kind == Kind.OF and find_previous(phrases, governor_index).kind in {
        *(*NOUNS, *DEFECTS, Kind.WORD, Kind.POSITION, Kind.SUBSET, Kind.ATTRIBUTE, Kind.NUMBER)
    }
    is_material = noun.kind == Kind.COVERING and normalize_text(governor.text) == "en"
    if is_complement or is_material:
        return False
    if noun.kind == Kind.ITEM and noun.item_key == current.item_key:
        is_apposed = (
            governor.kind in {Kind.ATTRIBUTE, Kind.BOUNDARY} and not current.condition_count
        )
        is_counted = find_previous(phrases, index).kind == Kind.NUMBER
        is_variant = (
            noun.item_name != current.name and bool(current.body) and (is_counted or not is_apposed)
        )
        is_other_side = find_previous(phrases, index).kind == Kind.POSITION and any(
            phrase.kind == Kind.POSITION for phrase in current.prefix
        )
        is_distinct = is_variant or is_other_side or is_separately_graded(phrases, index, current)
        return is_distinct and governor.kind not in {Kind.SUBSET, Kind.ACCOMPANIMENT}
    if not can_belong_to(noun, current.item_key):
        return True
    if governor.kind == Kind.CONJUNCTION and len(current.body) <= 2 and noun.kind == Kind.ITEM:
        return current.body[0].kind == Kind.CONJUNCTION
    if governor.kind in {Kind.SUBSET, Kind.ACCOMPANIMENT}:
        return False
    return is_separately_graded(phrases, index, current)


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
        is_graded = find_next(phrases, end - 1, description_kinds).kind == Kind.GRADE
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
    return (predicate.kind == Kind.STATE and is_apart) or (
        is_enumerated and governor.kind == Kind.CONJUNCTION
    )
