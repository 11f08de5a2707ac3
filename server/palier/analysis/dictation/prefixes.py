"""Finds where the words about an item begin, when some of them precede its name."""

from collections.abc import Sequence

from palier.analysis.dictation.components import SURFACE_KEYS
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
    count_conditions,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.schemas import Language

CLAUSE_OPENERS = {*BREAKS, *CONDITIONS, *DEFECTS, Kind.ITEM, Kind.CONJUNCTION, Kind.INTRODUCTION}
SOUND_CONDITIONS = {"new", "good"}
CONDITION_LINKS = {Kind.TOPIC, Kind.OF, Kind.ON}
ADJECTIVES: dict[Language, set[Kind]] = {
    "fr": {Kind.PRENOMINAL},
    "en": {Kind.PRENOMINAL, Kind.ATTRIBUTE, Kind.POSITION, Kind.COVERING, Kind.ROOM},
}
"""What precedes a noun that has no article."""
MODIFIERS: dict[Language, set[Kind]] = {
    "fr": ADJECTIVES["fr"],
    "en": {*ADJECTIVES["en"], *CONDITIONS, Kind.INTENSIFIER, Kind.DEFECT_ADJECTIVE, Kind.WORD},
}
"""What may stand between an article and its noun."""


def is_own_article(before: Sequence[Phrase], index: int, noun: Mention) -> bool:
    article = get_phrase(before, index)
    if article.kind not in ARTICLES:
        return False
    if index == len(before) - 1:
        # In "chambre 2 porte" and "chambre 2 murs", the number belongs to the room.
        is_countable = noun.is_plural and noun.item_key not in SURFACE_KEYS
        follows_room = find_previous(before, index).kind == Kind.ROOM
        return is_countable or not follows_room or (article.number or 1) == 1
    if article.normalized in {"a", "an"}:
        return not noun.is_plural
    disagrees = article.number is not None and (article.number > 1) != noun.is_plural
    return not disagrees and find_previous(before, index).kind not in {*LOCATIONS, Kind.SUBSET}


def find_noun_phrase_start(previous: Mention, noun: Mention, language: Language) -> int:
    """Return the index in `previous.body` of the article or first modifier of `noun`."""
    before, is_first = previous.body, previous.is_preamble
    opener_index = skip_kinds(before, len(before) - 1, MODIFIERS[language], -1)
    opener = get_phrase(before, opener_index)
    if is_own_article(before, opener_index, noun):
        return opener_index
    # Modifiers go to `noun` only when the previous item has a condition without them.
    is_closed = previous.condition_count > count_conditions(before[opener_index + 1 :])
    starts_clause = opener.kind == Kind.STOP or (opener.kind == Kind.BOUNDARY and is_first)
    follows_clause = opener.kind in {Kind.PAUSE, Kind.CONJUNCTION} and (is_closed or is_first)
    if starts_clause or follows_clause:
        return opener_index + 1
    start = skip_kinds(before, len(before) - 1, ADJECTIVES[language], -1) + 1
    last_kind = get_phrase(before, start - 1).kind
    if last_kind in CONDITIONS:
        return start
    if is_closed and last_kind in {*DEFECTS, *NOUNS, Kind.NEAR}:
        return skip_kinds(before, start, {Kind.POSITION})  # "Scuffed top, white walls."
    return len(before)


def find_defect_adjective_start(before: Sequence[Phrase], start: int) -> int:
    """Extend `start` over the defect in "bed good, stained mattress": the sound item has none."""
    index = skip_kinds(before, start - 1, {Kind.DEFECT_ADJECTIVE}, -1)
    return index + 1 if get_phrase(before, index).condition in SOUND_CONDITIONS else start


def find_leading_condition_start(previous: Mention, start: int, language: Language) -> int:
    """Extend `start` over a condition, as in "bon état pour les murs" or "broken fridge"."""
    before, is_first = previous.body, previous.is_preamble
    index = skip_kinds(before, start - 1, {*CONDITION_LINKS, Kind.PAUSE}, -1)
    if get_phrase(before, index).kind not in CONDITIONS - {Kind.SHORT_GRADE}:
        return start
    opener_index = skip_kinds(before, index - 1, {Kind.INTENSIFIER, Kind.COPULA, Kind.NEGATION}, -1)
    opener = get_phrase(before, opener_index)
    following = find_next(before, index)
    is_adjective = language == "en" and following.kind not in {*ARTICLES, Kind.PAUSE}
    is_attached = is_adjective or following.kind in CONDITION_LINKS
    is_spare = is_first or (is_attached and previous.condition_count > 1)
    if opener.kind == Kind.STOP or (is_spare and opener.kind in CLAUSE_OPENERS):
        return opener_index + 1
    return start


def find_leading_defect_start(before: Sequence[Phrase], start: int) -> int:
    """Extend `start` over a defect, as in "three holes in the wall"."""
    links = {Kind.ON, Kind.OF, Kind.ATTRIBUTE, Kind.WORD, Kind.POSITION}
    index = skip_kinds(before, start - 1, links, -1)
    if get_phrase(before, index).kind not in DEFECTS:
        return start
    index = skip_kinds(
        before, index, {*DEFECTS, Kind.PART, Kind.OF, Kind.PRENOMINAL, Kind.NEGATION}, -1
    )
    return skip_kinds(before, index, ARTICLES, -1) + 1


def find_prefix_start(
    previous: Mention, noun: Mention, condition: Phrase | None, language: Language
) -> int:
    """Return the index from which `previous.body` is about `noun`.

    `condition` is the one that follows `noun`.
    """
    before, is_first = previous.body, previous.is_preamble
    start = find_noun_phrase_start(previous, noun, language)
    is_sound = condition is not None and condition.condition in SOUND_CONDITIONS
    if not is_sound and get_phrase(before, start).kind not in ARTICLES:
        start = find_defect_adjective_start(before, start)
    if is_first or not (condition or count_conditions(before[start:])):
        start = find_leading_condition_start(previous, start, language)
    if is_first or get_phrase(before, start - 1).kind == Kind.ON:
        start = find_leading_defect_start(before, start)
    return start
