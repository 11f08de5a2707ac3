"""Gives the items of a list the condition that is said once for all of them."""

from itertools import pairwise

from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.observations import Observation
from palier.analysis.dictation.phrases import (
    CONDITIONS,
    DEFECTS,
    Kind,
    count_conditions,
    get_phrase,
    skip_kinds,
)

COLLECTIVE_TERMS = {
    *("le tout", "tout est", "tous", "tout ca", "l ensemble", "tous les deux", "les deux sont"),
    *("tout fonctionne", "tout marche", "both", "both in", "all", "all in"),
}
COORDINATORS = {Kind.CONJUNCTION, Kind.ACCOMPANIMENT}


def is_coordinated(first: Mention, second: Mention) -> bool:
    """True for "door and window" and for the list "floor, walls, ceiling"."""
    kinds = {phrase.kind for phrase in first.body}
    if kinds & {*CONDITIONS, *DEFECTS, Kind.STOP, Kind.CHATTER}:
        return False
    if count_conditions(second.prefix):
        return False
    if get_phrase(first.body, len(first.body) - 1).kind in COORDINATORS:
        return True
    if all(get_phrase(mention.prefix, 0).kind == Kind.NUMBER for mention in (first, second)):
        return kinds <= {Kind.PAUSE, Kind.ATTRIBUTE, Kind.PRENOMINAL, Kind.ON, Kind.OF, Kind.WORD}
    return kinds <= {Kind.PAUSE} and not first.is_incidental


def has_collective_condition(mention: Mention) -> bool:
    """False when the condition can only be about the last item: "un frigo et un four neuf"."""
    if not mention.condition_count:
        return True  # The condition was itself shared by a later item of the list.
    index = skip_kinds(mention.body, 0, set(Kind) - CONDITIONS)
    condition = get_phrase(mention.body, index)
    is_indefinite = get_phrase(mention.prefix, 0).number == 1
    is_adjective = condition.kind != Kind.GRADE or condition.condition == "new"
    has_copula = get_phrase(mention.body, index - 1).kind == Kind.COPULA
    return not (is_indefinite and is_adjective) or condition.is_plural or has_copula


def is_announced(mention: Mention) -> bool:
    """True for "en bon état la porte", and false for "two new chairs"."""
    kinds = {phrase.kind for phrase in mention.prefix}
    return Kind.GRADE in kinds and Kind.NUMBER not in kinds


def share_conditions(mentions: list[Mention], observations: list[Observation]) -> None:
    """Give each item of a list the condition that precedes or follows the list."""
    links = [
        (first, second)
        for first, second in pairwise(range(len(mentions)))
        if is_coordinated(mentions[first], mentions[second])
    ]
    for first, second in reversed(links):
        if observations[first].condition is None and has_collective_condition(mentions[second]):
            observations[first].condition = observations[second].condition
            is_attribute = get_phrase(mentions[second].body, 0).kind == Kind.COVERING
            if is_attribute and not observations[first].description:
                observations[first].description = observations[second].description.split(",")[0]
    announced = {index for index, mention in enumerate(mentions) if is_announced(mention)}
    for first, second in links:
        if first in announced and observations[second].condition is None:
            observations[second].condition = observations[first].condition
            announced.add(second)


def share_summaries(mentions: list[Mention], observations: list[Observation]) -> None:
    """Give "all in good condition" to the items listed since the last condition or full stop."""
    summary = None
    for mention, observation in zip(reversed(mentions), reversed(observations), strict=True):
        if any(phrase.normalized in COLLECTIVE_TERMS for phrase in mention.body):
            summary = observation.condition
        elif mention.condition_count or any(phrase.kind == Kind.STOP for phrase in mention.body):
            summary = None
        else:
            observation.condition = observation.condition or summary
