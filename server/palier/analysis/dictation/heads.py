"""Decides whether a noun names a new item, or belongs to the description of the current one."""

from collections.abc import Sequence

from palier.analysis.dictation.components import (
    BEDDING_KEYS,
    CATEGORY_KEYS,
    FITTING_KEYS,
    ROOM_SURFACE_KEYS,
    SURFACE_KEYS,
    can_belong_to,
)
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import (
    ARTICLES,
    DEFECTS,
    GRADES,
    LOCATIONS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.analysis.dictation.prefixes import find_leading_defect_start
from palier.analysis.dictation.syntax import (
    MODIFIERS,
    NOUN_LINKS,
    find_governor,
    find_governor_index,
    find_own_condition,
)

APPOSITION_GOVERNORS = {Kind.ITEM, Kind.ATTRIBUTE, Kind.BOUNDARY}
COMPLEMENTED = {
    *NOUNS,
    *DEFECTS,
    Kind.WORD,
    Kind.POSITION,
    Kind.SUBSET,
    Kind.ATTRIBUTE,
    Kind.NUMBER,
}


def is_separately_graded(phrases: Sequence[Phrase], index: int, current: Mention) -> bool:
    condition = find_own_condition(phrases, index)
    if condition is None or not current.condition_count:
        return False
    noun = phrases[index]
    if condition.kind in GRADES or noun.item_key in FITTING_KEYS:
        return True
    starts_sentence = find_governor(phrases, index).kind == Kind.STOP
    is_negated = find_next(phrases, index, {Kind.COPULA}).kind == Kind.NEGATION
    is_working = condition.condition == "good" and not is_negated
    return noun.kind == Kind.ITEM and (is_working or starts_sentence)


def is_location_head(
    phrases: Sequence[Phrase], index: int, governor_index: int, current: Mention | None
) -> bool:
    """The object of a preposition is an item only when nothing else can be the subject."""
    governor = phrases[governor_index]
    is_definite = find_previous(phrases, index).kind in {Kind.DETERMINER, Kind.OF}
    is_landmark = governor.kind == Kind.NEAR and is_definite
    subject = find_previous(phrases, governor_index, {*MODIFIERS, Kind.OF, Kind.WORD})
    if subject.kind == Kind.CHATTER:
        return find_own_condition(phrases, index) is not None  # "On passe au sol, bon état."
    if current is None:
        is_described = find_own_condition(phrases, index) or phrases[index].item_key in SURFACE_KEYS
        return governor.kind == Kind.ON and bool(subject.kind in DEFECTS or is_described)
    if is_separately_graded(phrases, index, current):
        is_exception = find_previous(phrases, governor_index).kind == Kind.SUBSET
        has_copula = find_next(phrases, index).kind == Kind.COPULA
        return not is_exception and (has_copula or not is_landmark)
    if governor.kind != Kind.ON:
        return False
    if subject.kind == Kind.GRADE:
        return current.condition_count > 1  # "Sol bon état, rien à signaler sur le plafond."
    is_other_surface = phrases[index].item_key in ROOM_SURFACE_KEYS - {current.item_key}
    if subject.kind not in DEFECTS or not is_other_surface:
        return False
    # "Des traces sur le mur" is about the wall, and "frotte au sol" is about the door.
    defect_start = phrases[find_leading_defect_start(phrases, governor_index)]
    is_new_statement = defect_start.kind in {*ARTICLES, Kind.OF} and current.condition_count > 0
    return is_new_statement or current.item_key in ROOM_SURFACE_KEYS


def is_second_landmark(phrases: Sequence[Phrase], index: int, governor_index: int) -> bool:
    """True for "the desk" in "between the bed and the desk"."""
    if get_phrase(phrases, governor_index).kind != Kind.CONJUNCTION:
        return False
    first_governor = find_governor(phrases, governor_index - 1)
    return (
        find_previous(phrases, governor_index).kind in NOUNS
        and first_governor.kind == Kind.NEAR
        and find_previous(phrases, index).kind != Kind.NUMBER
        and find_own_condition(phrases, index) is None
    )


def is_contrasted(phrases: Sequence[Phrase], index: int, current: Mention) -> bool:
    """True for the second noun of "six large plates, four side plates"."""
    qualifiers = {*MODIFIERS, Kind.WORD}
    count_index = skip_kinds(phrases, index - 1, qualifiers, -1)
    is_qualified = count_index < index - 1 or find_next(phrases, index).kind in {
        Kind.ATTRIBUTE,
        Kind.OF,
        Kind.ON,
    }
    is_counted = (
        get_phrase(phrases, count_index).kind == get_phrase(current.prefix, 0).kind == Kind.NUMBER
    )
    return is_counted and is_qualified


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


def is_list_heading(phrases: Sequence[Phrase], index: int) -> bool:
    """True for the first noun of "la vaisselle : douze assiettes, dix verres"."""
    count_index = skip_kinds(phrases, index + 1, {Kind.PAUSE, Kind.INTRODUCTION})
    return (
        phrases[index].item_key in CATEGORY_KEYS
        and find_previous(phrases, index).kind != Kind.NUMBER
        and get_phrase(phrases, count_index).kind == Kind.NUMBER
        and find_next(phrases, count_index, MODIFIERS).kind == Kind.ITEM
    )


def precedes_owner(phrases: Sequence[Phrase], index: int) -> bool:
    """True for the first noun of "deux carreaux fêlés au sol"."""
    link_index = skip_kinds(phrases, index + 1, DEFECTS)
    owner = find_next(phrases, link_index, {Kind.DETERMINER})
    return (
        phrases[index].kind == Kind.PART
        and link_index > index + 1
        and get_phrase(phrases, link_index).kind == Kind.ON
        and owner.kind == Kind.ITEM
        and can_belong_to(phrases[index], owner.item_key)
    )


def is_accessory(phrases: Sequence[Phrase], index: int) -> bool:
    """True for "plafond avec moulures". A catalog item with an article is listed on its own."""
    noun, governor_index = phrases[index], find_governor_index(phrases, index)
    if get_phrase(phrases, governor_index).kind != Kind.ACCOMPANIMENT or noun.kind != Kind.ITEM:
        return False
    has_article = find_next(phrases, governor_index).kind in ARTICLES
    return not noun.item_key or not (has_article or noun.item_key in BEDDING_KEYS)


def is_known_head(phrases: Sequence[Phrase], index: int, current: Mention | None) -> bool:
    noun = phrases[index]
    governor_index = find_governor_index(phrases, index)
    governor = get_phrase(phrases, governor_index)
    ends_verb = find_previous(phrases, index).normalized == "pas"  # A negated noun takes "pas de".
    if governor.kind == Kind.NEGATION and not ends_verb:
        return False
    if governor.kind in LOCATIONS:
        return is_location_head(phrases, index, governor_index, current)
    if is_second_landmark(phrases, index, governor_index) or is_list_heading(phrases, index):
        return False
    if precedes_owner(phrases, index):
        return False
    if current is None:
        return True
    owner = find_next(phrases, index, {Kind.OF, Kind.DETERMINER})
    is_owned = find_next(phrases, index).kind == Kind.OF and governor.kind not in NOUN_LINKS
    if is_owned and owner.kind == Kind.ITEM and owner.item_key != current.item_key:
        return True  # "La peinture du plafond", after the walls.
    is_complement = (
        governor.kind == Kind.OF and find_previous(phrases, governor_index).kind in COMPLEMENTED
    )
    is_material = noun.kind == Kind.COVERING and governor.normalized == "en"
    if is_complement or is_material or is_accessory(phrases, index):
        return False
    if noun.kind == Kind.ITEM and noun.item_key and noun.item_key == current.item_key:
        return is_distinct_instance(phrases, index, governor, current)
    if not can_belong_to(noun, current.item_key, find_previous(phrases, index).number or 1):
        is_graded = current.condition_count > 0 and find_own_condition(phrases, index) is not None
        return noun.kind != Kind.PART or is_graded
    is_counted = find_previous(phrases, index).kind == Kind.NUMBER
    is_countable = noun.kind == Kind.ITEM or (is_counted and current.item_key is None)
    if governor.kind == Kind.CONJUNCTION and len(current.body) <= 2 and is_countable:
        return current.body[0].kind == Kind.CONJUNCTION
    if governor.kind in {Kind.SUBSET, Kind.ACCOMPANIMENT}:
        return False
    return is_separately_graded(phrases, index, current)
