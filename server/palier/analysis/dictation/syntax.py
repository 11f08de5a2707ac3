"""Finds the words that govern a noun, and the condition that is said of it."""

from collections.abc import Sequence

from palier.analysis.dictation.components import can_belong_to
from palier.analysis.dictation.phrases import (
    ARTICLES,
    CONDITIONS,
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

MODIFIERS = {Kind.ATTRIBUTE, Kind.PRENOMINAL, Kind.POSITION, Kind.INTENSIFIER}
NOUN_LINKS = {*LOCATIONS, Kind.OF, Kind.CONJUNCTION, Kind.ACCOMPANIMENT}
PREDICATE_ENDS = {Kind.STOP, Kind.CHATTER, Kind.TOPIC}
MAX_PREDICATE_LENGTH = 16


def find_governor_index(phrases: Sequence[Phrase], index: int) -> int:
    """Return the index of the phrase before the noun's article and modifiers."""
    adjectives = {Kind.PRENOMINAL, Kind.ATTRIBUTE, Kind.POSITION, Kind.STATE, Kind.DEFECT_ADJECTIVE}
    start = skip_kinds(phrases, index - 1, adjectives, -1)
    article = get_phrase(phrases, start)
    has_article = article.kind == Kind.DETERMINER or article.normalized in {"a", "an"}
    is_position = find_previous(phrases, index).kind == Kind.POSITION
    if not has_article or is_position:
        start = skip_kinds(phrases, index - 1, {Kind.PRENOMINAL}, -1)
    if get_phrase(phrases, start).kind in ARTICLES:
        start -= 1
    takes_of = find_previous(phrases, start).kind in {*LOCATIONS, Kind.NEGATION}
    is_compound_preposition = takes_of and get_phrase(phrases, start).kind == Kind.OF
    return start - 1 if is_compound_preposition else start


def find_governor(phrases: Sequence[Phrase], index: int) -> Phrase:
    return get_phrase(phrases, find_governor_index(phrases, index))


def starts_other_subject(phrases: Sequence[Phrase], index: int, subject: Phrase) -> bool:
    """False for a landmark, an owner, a component or a coordinated noun of `subject`."""
    phrase = phrases[index]
    is_counted_word = phrase.kind == Kind.WORD and find_previous(phrases, index).kind == Kind.NUMBER
    if phrase.kind not in NOUNS and not is_counted_word:
        return False
    is_component = (
        phrase.kind in {Kind.PART, Kind.COVERING}
        and subject.kind != Kind.PART
        and can_belong_to(phrase, subject.item_key)
    )
    links = NOUN_LINKS - {Kind.ON} if subject.kind == Kind.PART else NOUN_LINKS
    return not is_component and find_governor(phrases, index).kind not in links


def find_own_condition(phrases: Sequence[Phrase], index: int) -> Phrase | None:
    """Return the condition that is said of the noun at `index`, if any.

    An item's grade takes precedence over an earlier condition, as in "cassée, mauvais état".
    """
    subject, first_condition = phrases[index], None
    for next_index in range(index + 1, min(len(phrases), index + MAX_PREDICATE_LENGTH)):
        phrase = phrases[next_index]
        if phrase.kind in PREDICATE_ENDS or starts_other_subject(phrases, next_index, subject):
            break
        if phrase.kind not in CONDITIONS or find_next(phrases, next_index).kind == Kind.TOPIC:
            continue
        if phrase.kind in GRADES or subject.kind == Kind.PART:
            return phrase
        first_condition = first_condition or phrase
    return first_condition
