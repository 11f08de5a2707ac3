"""Decides whether a noun names a new item, or belongs to the description of the current one."""

from collections.abc import Sequence

from palier.analysis.dictation.components import SURFACE_KEYS, can_belong_to
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import (
    ARTICLES,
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
APPOSITION_GOVERNORS = {Kind.ITEM, Kind.ATTRIBUTE, Kind.BOUNDARY}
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
    is_regraded = (
        get_phrase(phrases, end).kind == Kind.STATE and find_next(phrases, end).kind == Kind.GRADE
    )
    if is_regraded and get_phrase(phrases, index).kind == Kind.ITEM:
        end += 1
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


def is_contrasted(phrases: Sequence[Phrase], index: int, current: Mention) -> bool:
    """True for the second noun of "six large plates, four small plates"."""
    adjectives = {Kind.ATTRIBUTE, Kind.PRENOMINAL}
    own_adjectives, current_adjectives = (
        {normalize_text(phrase.text) for phrase in group if phrase.kind in adjectives}
        for group in (phrases[index - 1 : index + 2], [*current.prefix, *current.body[:1]])
    )
    is_counted = find_previous(phrases, index, adjectives).kind == Kind.NUMBER
    return is_counted and bool(current_adjectives) and bool(own_adjectives - current_adjectives)


def is_distinct_instance(
    phrases: Sequence[Phrase], index: int, governor: Phrase, current: Mention
) -> bool:
    """Tell whether a noun with the catalog key of `current` names a second item."""
    noun, previous = phrases[index], find_previous(phrases, index)
    if governor.kind in {Kind.SUBSET, Kind.ACCOMPANIMENT}:
        return False
    is_apposed = governor.kind in APPOSITION_GOVERNORS and not current.condition_count
    is_component = can_belong_to(noun, current.item_key) and (
        len(current.body) == 1 or find_next(phrases, index, {Kind.COPULA}).kind in DEFECTS
    )
    is_variant = (
        noun.item_name != current.name
        and bool(current.body)
        and (previous.kind == Kind.NUMBER or not is_apposed)
        and not is_component
    )
    is_other_side = previous.kind == Kind.POSITION and any(
        phrase.kind == Kind.POSITION for phrase in current.prefix
    )
    return (
        is_variant
        or is_other_side
        or is_contrasted(phrases, index, current)
        or is_separately_graded(phrases, index, current)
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
    is_accessory = (
        governor.kind == Kind.ACCOMPANIMENT and noun.kind == Kind.ITEM and not noun.item_key
    )
    if is_complement or is_material or is_accessory:
        return False
    if noun.kind == Kind.ITEM and noun.item_key and noun.item_key == current.item_key:
        return is_distinct_instance(phrases, index, governor, current)
    if not can_belong_to(noun, current.item_key, find_previous(phrases, index).number or 1):
        return True
    is_counted = find_previous(phrases, index).kind == Kind.NUMBER
    is_countable = noun.kind == Kind.ITEM or (is_counted and current.item_key is None)
    if governor.kind == Kind.CONJUNCTION and len(current.body) <= 2 and is_countable:
        return current.body[0].kind == Kind.CONJUNCTION
    if governor.kind in {Kind.SUBSET, Kind.ACCOMPANIMENT}:
        return False
    return is_separately_graded(phrases, index, current)
