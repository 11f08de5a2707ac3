"""Rewrites elliptical negations and questions, so that each item has its own statement."""

from collections.abc import Sequence

from palier.analysis.dictation.conditions import get_opposite_condition
from palier.analysis.dictation.phrases import (
    BREAKS,
    CONDITIONS,
    LINKS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)

CORRELATIVES = {"ni", "neither", "nor"}
QUESTION_OPENERS = {
    *("est ce que", "est ce qu", "savez vous si", "vous savez si", "je ne sais pas si"),
    *("je sais pas si", "verifier si", "verifier que", "voir si"),
    *("does the", "do the", "do you know if", "check if", "check whether", "see if"),
}
NOUN_PHRASE = {Kind.DETERMINER, Kind.ATTRIBUTE, Kind.PRENOMINAL, Kind.POSITION, Kind.WORD, *NOUNS}


def negate_condition(phrase: Phrase) -> Phrase:
    opposite = get_opposite_condition(phrase)
    return Phrase(Kind.GRADE, condition=opposite) if opposite else Phrase(Kind.PAUSE)


def is_correlative(phrase: Phrase) -> bool:
    return phrase.kind == Kind.NEGATION and phrase.normalized in CORRELATIVES


def rewrite_correlatives(phrases: list[Phrase]) -> None:
    """Rewrite "neither the bell nor the intercom works" as "the bell and the intercom: broken"."""
    for first, phrase in enumerate(phrases):
        if not is_correlative(phrase):
            continue
        second = skip_kinds(phrases, first + 1, NOUN_PHRASE)
        predicate = skip_kinds(phrases, second + 1, NOUN_PHRASE | LINKS)
        if (
            is_correlative(get_phrase(phrases, second))
            and find_previous(phrases, second).kind in NOUNS
            and get_phrase(phrases, predicate).kind in CONDITIONS
        ):
            phrases[first], phrases[second] = Phrase(Kind.STOP), Phrase(Kind.CONJUNCTION)
            phrases[predicate] = negate_condition(phrases[predicate])


def rewrite_ellipses(phrases: list[Phrase]) -> None:
    """Complete "the oven works but not the fridge" and "the oven works, the fridge doesn't"."""
    for index, phrase in enumerate(phrases):
        if phrase.kind != Kind.NEGATION:
            continue
        noun_phrase_start = skip_kinds(phrases, index - 1, NOUN_PHRASE | LINKS, -1) + 1
        antecedent = find_previous(phrases, noun_phrase_start, {Kind.PAUSE, Kind.CONJUNCTION})
        if antecedent.kind not in CONDITIONS:
            continue
        ends_clause = find_next(phrases, index).kind in BREAKS
        if ends_clause and find_previous(phrases, index, LINKS).kind == Kind.ITEM:
            phrases[index] = negate_condition(antecedent)
        elif (
            noun_phrase_start == index
            and antecedent.kind == Kind.OPERATION
            and find_next(phrases, index).kind == Kind.DETERMINER
            and find_next(phrases, index + 1).kind == Kind.ITEM
            and find_previous(phrases, index).kind in {Kind.PAUSE, Kind.CONJUNCTION}
        ):
            noun = phrases[index + 2]
            phrases[index : index + 3] = [Phrase(Kind.STOP), noun, negate_condition(antecedent)]


def remove_questioned_conditions(phrases: list[Phrase]) -> None:
    """Asking "does the oven work" states no condition. An answer that follows does."""
    for index, phrase in enumerate(phrases):
        if phrase.normalized in QUESTION_OPENERS:
            predicate = skip_kinds(phrases, index + 1, NOUN_PHRASE | LINKS)
        elif phrase.text.strip() == "?":
            predicate = skip_kinds(phrases, index - 1, {Kind.SHORT_GRADE, *LINKS}, -1)
        else:
            continue
        if get_phrase(phrases, predicate).kind in CONDITIONS:
            phrases[predicate] = Phrase(Kind.STOP)


def resolve_negations(phrases: Sequence[Phrase]) -> list[Phrase]:
    resolved = list(phrases)
    remove_questioned_conditions(resolved)
    rewrite_correlatives(resolved)
    rewrite_ellipses(resolved)
    return resolved
