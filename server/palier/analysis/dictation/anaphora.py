"""Replaces "idem" and "too" with the condition that they refer to."""

from collections.abc import Sequence

from palier.analysis.dictation.conditions import read_condition
from palier.analysis.dictation.phrases import (
    ARTICLES,
    BREAKS,
    CONDITIONS,
    LINKS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
)
from palier.reports.models import Condition

CLAUSE_STARTS = {*NOUNS, *BREAKS, *ARTICLES, Kind.CONJUNCTION, Kind.CHATTER, Kind.INTRODUCTION}


def precedes_subject(phrases: Sequence[Phrase], index: int) -> bool:
    """True for "so is the fridge" and "pareil pour le plafond"."""
    following = find_next(phrases, index, LINKS)
    return following.kind == Kind.TOPIC or phrases[index].normalized.startswith("so ")


def follows_subject(phrases: Sequence[Phrase], index: int) -> bool:
    """False when the word only adds to a list, as in "a fridge too" or "also a scratch"."""
    previous = find_previous(phrases, index, {Kind.COPULA, Kind.PAUSE})
    following = find_next(phrases, index, LINKS)
    is_indefinite = find_previous(phrases, index, NOUNS).kind == Kind.NUMBER
    return previous.kind in NOUNS and following.kind in CLAUSE_STARTS and not is_indefinite


def resolve_anaphora(phrases: Sequence[Phrase]) -> list[Phrase]:
    resolved = []
    last_condition: Condition | None = None
    for index, phrase in enumerate(phrases):
        if phrase.kind in CONDITIONS:
            last_condition = read_condition(phrases, index)
        if phrase.kind != Kind.LIKEWISE:
            resolved.append(phrase)
        elif last_condition:
            grade = Phrase(Kind.GRADE, phrase.text, condition=last_condition)
            if precedes_subject(phrases, index):
                resolved += [Phrase(Kind.STOP), grade]
            elif follows_subject(phrases, index):
                resolved.append(grade)
    return resolved
