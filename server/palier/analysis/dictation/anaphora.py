"""Replaces "idem" and "too" with the condition that they refer to."""

from collections.abc import Sequence

from palier.analysis.dictation.observations import read_condition
from palier.analysis.dictation.phrases import (
    ARTICLES,
    BREAKS,
    CONDITIONS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
)
from palier.reports.models import Condition


def repeats_condition(phrases: Sequence[Phrase], index: int) -> bool:
    """False when the word only adds to a list, as in "a fridge too" or "also a scratch"."""
    previous = find_previous(phrases, index, {Kind.COPULA, Kind.PAUSE})
    following = find_next(phrases, index, {Kind.COPULA, Kind.INTENSIFIER})
    if following.kind == Kind.TOPIC or phrases[index].text.lower().startswith(" so "):
        return True
    is_indefinite = find_previous(phrases, index, NOUNS).kind == Kind.NUMBER
    ends_clause = following.kind in {*NOUNS, *BREAKS, *ARTICLES, Kind.CONJUNCTION}
    return previous.kind in NOUNS and ends_clause and not is_indefinite


def resolve_anaphora(phrases: Sequence[Phrase]) -> list[Phrase]:
    resolved = []
    last_condition: Condition | None = None
    for index, phrase in enumerate(phrases):
        if phrase.kind in CONDITIONS:
            last_condition = read_condition(phrases, index)
        if phrase.kind != Kind.LIKEWISE:
            resolved.append(phrase)
        elif last_condition and repeats_condition(phrases, index):
            resolved.append(Phrase(Kind.GRADE, phrase.text, condition=last_condition))
    return resolved
