"""Finds where the words about an item begin, when some of them precede its name."""

from collections.abc import Sequence

from palier.analysis.dictation.phrases import (
    ARTICLES,
    BREAKS,
    CONDITIONS,
    DEFECTS,
    LOCATIONS,
    Kind,
    Phrase,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.catalog.lookup import normalize_text
from palier.schemas import Language

CLAUSE_OPENERS = {*BREAKS, *CONDITIONS, Kind.ITEM, Kind.CONJUNCTION, Kind.INTRODUCTION}
MODIFIERS: dict[Language, set[Kind]] = {
    "fr": {Kind.PRENOMINAL},
    "en": {
        *(Kind.PRENOMINAL, Kind.ATTRIBUTE, Kind.POSITION, Kind.INTENSIFIER, Kind.COVERING),
        *(Kind.DEFECT_ADJECTIVE, Kind.WORD, Kind.ROOM, *CONDITIONS),
    },
}


def is_own_article(before: Sequence[Phrase], index: int, noun: Phrase) -> bool:
    article = get_phrase(before, index)
    if article.kind not in ARTICLES:
        return False
    if index == len(before) - 1:
        is_room_number = find_previous(before, index).kind == Kind.ROOM and not noun.is_plural
        return not is_room_number or article.number == 1
    if normalize_text(article.text) in {"a", "an"}:
        return not noun.is_plural
    disagrees = article.number is not None and (article.number > 1) != noun.is_plural
    return not disagrees and find_previous(before, index).kind not in {*LOCATIONS, Kind.SUBSET}


def find_noun_phrase_start(
    before: Sequence[Phrase], noun: Phrase, language: Language, is_first: bool, is_closed: bool
) -> int:
    """`is_closed` tells that the previous item has a condition, so modifiers go to this one."""
    opener_index = skip_kinds(before, len(before) - 1, MODIFIERS[language], -1)
    opener = get_phrase(before, opener_index)
    if is_own_article(before, opener_index, noun):
        return opener_index
    starts_clause = opener.kind == Kind.STOP or (opener.kind == Kind.BOUNDARY and is_first)
    follows_clause = opener.kind in {Kind.PAUSE, Kind.CONJUNCTION} and (is_closed or is_first)
    if starts_clause or follows_clause:
        return opener_index + 1
    adjectives = MODIFIERS[language] & {Kind.PRENOMINAL, Kind.ATTRIBUTE, Kind.COVERING, Kind.ROOM}
    if language == "en":
        adjectives.add(Kind.POSITION)
    if find_previous(before, len(before), {Kind.DEFECT_ADJECTIVE}).condition in {"new", "good"}:
        adjectives.add(Kind.DEFECT_ADJECTIVE)  # A defect is less likely on the sound item.
    start = skip_kinds(before, len(before) - 1, adjectives, -1) + 1
    follows_condition = get_phrase(before, start - 1).kind in CONDITIONS
    return start if follows_condition else len(before)


def find_leading_condition_start(before: Sequence[Phrase], start: int, is_spare: bool) -> int:
    """Extend `start` over a condition, as in "bon état pour les murs".

    `is_spare` tells that no earlier item needs that condition.
    """
    index = skip_kinds(before, start - 1, {Kind.TOPIC, Kind.OF, Kind.PAUSE, Kind.ON}, -1)
    if get_phrase(before, index).kind not in {Kind.GRADE, Kind.STATE, Kind.OPERATION}:
        return start
    opener_index = skip_kinds(before, index - 1, {Kind.INTENSIFIER, Kind.COPULA, Kind.NEGATION}, -1)
    opener = get_phrase(before, opener_index)
    if opener.kind == Kind.STOP or (is_spare and opener.kind in CLAUSE_OPENERS):
        return opener_index + 1
    return start


def find_leading_defect_start(before: Sequence[Phrase], start: int) -> int:
    """Extend `start` over a defect, as in "three holes in the wall"."""
    links = {Kind.ON, Kind.OF, Kind.ATTRIBUTE, Kind.WORD, Kind.POSITION}
    index = skip_kinds(before, start - 1, links, -1)
    if get_phrase(before, index).kind not in DEFECTS:
        return start
    modifiers = {*DEFECTS, *ARTICLES, Kind.OF, Kind.PRENOMINAL, Kind.NEGATION}
    return skip_kinds(before, index, modifiers, -1) + 1
