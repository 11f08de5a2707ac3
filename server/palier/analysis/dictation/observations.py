"""Reads the quantity, the condition and the description of one mention."""

from collections.abc import Sequence
from dataclasses import dataclass

from palier.analysis.dictation.conditions import SEPARATOR, extract_condition
from palier.analysis.dictation.lexicon import capitalize_first
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import (
    BREAKS,
    CONDITIONS,
    DEFECTS,
    GRADES,
    LINKS,
    Kind,
    Phrase,
    find_next,
    find_previous,
    get_phrase,
    join_text,
    skip_kinds,
)
from palier.reports.models import Condition

CONTENT = {*DEFECTS, *CONDITIONS, Kind.ATTRIBUTE, Kind.COVERING}
UNFINISHED = {
    *(*BREAKS, *LINKS, Kind.CONJUNCTION, Kind.ACCOMPANIMENT, Kind.INTRODUCTION, Kind.TOPIC),
    *(Kind.DETERMINER, Kind.OF, Kind.ON),
}
MULTIPLIERS = {"times", "quantity", "quantite", "au nombre de"}


@dataclass
class Observation:
    quantity: int
    condition: Condition | None
    description: str


def extract_quantity(prefix: list[Phrase], body: list[Phrase], is_plural: bool) -> int:
    """Return the item's count, and remove it from `prefix` or `body`."""
    if not any(phrase.kind in {Kind.DEFECT, Kind.ON} for phrase in prefix):
        for index, phrase in enumerate(prefix):
            if phrase.kind == Kind.NUMBER and phrase.number:
                del prefix[index]
                return phrase.number
    for index, phrase in enumerate(body):
        if phrase.kind != Kind.NUMBER or not phrase.number:
            continue
        is_introduced = find_previous(body, index).kind == Kind.INTRODUCTION
        follows_name = (
            find_previous(body, index, {Kind.ATTRIBUTE, Kind.PAUSE}).kind == Kind.BOUNDARY
        )
        following = find_next(body, index, {*LINKS, Kind.ATTRIBUTE} if is_plural else LINKS)
        is_bare = following.kind in {*BREAKS, *GRADES}
        is_multiplied = find_previous(body, index).normalized in MULTIPLIERS
        if is_multiplied or (is_bare and (is_introduced or (follows_name and is_plural))):
            body[index] = SEPARATOR
            return phrase.number
    return 1


def split_clauses(phrases: Sequence[Phrase]) -> list[list[Phrase]]:
    clauses: list[list[Phrase]] = [[]]
    for phrase in phrases:
        if phrase.kind in {*BREAKS, Kind.CHATTER, Kind.INTRODUCTION}:
            clauses.append([])
        clauses[-1].append(phrase)
    return clauses


def format_clause(clause: Sequence[Phrase]) -> str:
    """Return the clause without dangling function words, or nothing for chatter."""
    leading = {*BREAKS, Kind.CONJUNCTION, Kind.ACCOMPANIMENT, Kind.INTRODUCTION, Kind.TOPIC}
    start = skip_kinds(clause, 0, leading)
    predicate_index = skip_kinds(clause, start, {Kind.COPULA, Kind.OF})
    predicate = find_next(clause, predicate_index - 1, {Kind.DETERMINER})
    is_negated = predicate.kind == Kind.NEGATION or predicate.condition == "broken"
    is_copula_needed = is_negated and predicate.kind != Kind.STATE
    if not (is_copula_needed or predicate.kind in {Kind.POSITION, Kind.WORD, Kind.ROOM}):
        start = predicate_index
    kept = clause[start : skip_kinds(clause, len(clause) - 1, UNFINISHED, -1) + 1]
    kinds = {phrase.kind for phrase in kept}
    is_chatter = Kind.CHATTER in kinds and not kinds & CONTENT - {Kind.SHORT_GRADE}
    if is_chatter or kinds <= {Kind.SHORT_GRADE, Kind.DETERMINER}:
        return ""
    return join_text(kept)


def read_observation(mention: Mention) -> Observation:
    prefix, body = list(mention.prefix), list(mention.body)
    quantity = extract_quantity(prefix, body, mention.is_plural)
    if get_phrase(prefix, 0).kind == Kind.DETERMINER and not DEFECTS & {p.kind for p in prefix}:
        del prefix[0]
    phrases = [*prefix, SEPARATOR, *body]
    condition = extract_condition(phrases)
    description = ", ".join(filter(None, map(format_clause, split_clauses(phrases))))
    return Observation(quantity, condition, capitalize_first(description))
