"""Reads the quantity, the condition and the description of one mention."""

from collections.abc import Sequence
from dataclasses import dataclass

from palier.analysis.dictation.components import SURFACE_KEYS
from palier.analysis.dictation.lexicon import capitalize_first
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
    find_next,
    find_previous,
    get_phrase,
    join_text,
    skip_kinds,
)
from palier.catalog.lookup import normalize_text
from palier.reports.models import Condition

LINKS = {Kind.COPULA, Kind.INTENSIFIER}
CONTENT = {*DEFECTS, *CONDITIONS, Kind.ATTRIBUTE, Kind.COVERING}
UNFINISHED = {
    *(*BREAKS, *LINKS, Kind.CONJUNCTION, Kind.ACCOMPANIMENT, Kind.INTRODUCTION, Kind.TOPIC),
    *(Kind.DETERMINER, Kind.OF, Kind.ON),
}
SPEAKER_TERMS = {"je", "j", "on", "nous", "i", "we"}
INTERJECTIONS = {"bon", "bien", "ok", "okay", "parfait", "excellent", "fine", "great", "perfect"}
MULTIPLIERS = {"times", "quantity", "quantite", "au nombre de"}
SEPARATOR = Phrase(Kind.PAUSE)


@dataclass
class Observation:
    quantity: int
    condition: Condition | None
    description: str


def is_about_whole_item(phrases: Sequence[Phrase], index: int) -> bool:
    """False when the condition at `index` is about a component or only some of the items."""
    counts_component = find_previous(phrases, index, {*LINKS, Kind.NEGATION}).number == 1
    if counts_component and phrases[index].kind in {Kind.STATE, Kind.OPERATION}:
        return False  # "One burner does not work."
    skipped = {*LINKS, *DEFECTS, Kind.NEGATION, Kind.POSITION, Kind.OF, Kind.ON, Kind.ATTRIBUTE}
    subject_index = skip_kinds(phrases, index - 1, skipped, -1)
    subject = get_phrase(phrases, subject_index)
    if normalize_text(subject.text) in SPEAKER_TERMS:
        return phrases[index].kind == Kind.GRADE  # "On est sur du bon état."
    if subject.kind in {Kind.SUBSET, Kind.CHATTER}:
        return (
            phrases[index].kind == Kind.GRADE
            and subject_index < index - 1
            and any(phrase.kind in DEFECTS for phrase in phrases[subject_index:index])
        )
    is_failure = phrases[index].condition == "broken"
    if phrases[index].kind in {Kind.GRADE, Kind.SHORT_GRADE} and not is_failure:
        return subject.kind != Kind.NUMBER or not is_subset_count(phrases, subject_index, index)
    if subject.kind == Kind.NUMBER:
        return not is_subset_count(phrases, subject_index, index)
    components = {*NOUNS, *ARTICLES, Kind.CONJUNCTION, Kind.ATTRIBUTE}
    is_accompanied = find_previous(phrases, subject_index, components).kind == Kind.ACCOMPANIMENT
    if is_accompanied and read_condition(phrases, index) == "good":
        return True  # "Two lights with shades, working."
    governor = find_previous(phrases, subject_index, {*ARTICLES, Kind.OF})
    is_component = subject.kind in {Kind.ITEM, Kind.PART} and subject.item_key not in SURFACE_KEYS
    return not is_component or governor.kind in LOCATIONS


def is_subset_count(phrases: Sequence[Phrase], number_index: int, condition_index: int) -> bool:
    """True for "two" in "six chairs, two broken"; false for a size or a count of defects."""
    between = phrases[number_index + 1 : condition_index]
    is_small = (phrases[number_index].number or 100) < 30
    is_size = find_previous(phrases, number_index).kind in {Kind.OF, Kind.WORD}
    return (
        is_small and not is_size and {phrase.kind for phrase in between} <= {*LINKS, Kind.NEGATION}
    )


def read_condition(phrases: Sequence[Phrase], index: int) -> Condition | None:
    """Return the condition at `index`, after negation: "not good" is poor, "not new" is none."""
    phrase = phrases[index]
    if find_previous(phrases, index, LINKS).kind != Kind.NEGATION:
        return phrase.condition
    if phrase.condition != "good":
        return None
    return "broken" if phrase.kind == Kind.OPERATION else "poor"


def get_precedence(kind: Kind, condition: Condition) -> int:
    if condition == "broken" and kind in {Kind.OPERATION, Kind.GRADE}:
        return 4
    return {Kind.GRADE: 3, Kind.SHORT_GRADE: 2, Kind.STATE: 1, Kind.OPERATION: 0}[kind]


def extract_condition(phrases: list[Phrase]) -> Condition | None:
    """Return the item's condition, and remove the grade that stated it from `phrases`."""
    candidates = [
        (get_precedence(phrase.kind, condition), -index, condition)
        for index, phrase in enumerate(phrases)
        if phrase.kind in CONDITIONS
        and is_about_whole_item(phrases, index)
        and (condition := read_condition(phrases, index))
        and not is_interjection(phrases, index)
    ]
    if not candidates:
        return None
    _, negated_index, condition = max(candidates)
    index = -negated_index
    if phrases[index].kind in {Kind.GRADE, Kind.SHORT_GRADE}:
        start = skip_kinds(phrases, index - 1, {*LINKS, Kind.NEGATION}, -1) + 1
        phrases[start : index + 1] = [SEPARATOR]
    return condition


def is_interjection(phrases: Sequence[Phrase], index: int) -> bool:
    """True for "okay" after a full stop or a defect, and for "bien" in "bien rayé"."""
    if phrases[index].kind != Kind.SHORT_GRADE:
        return False
    intensifies = find_next(phrases, index).kind in {Kind.STATE, Kind.WORD}
    follows_statement = find_previous(phrases, index).kind in {Kind.STOP, Kind.OPERATION, *DEFECTS}
    is_ambiguous = normalize_text(phrases[index].text) in INTERJECTIONS
    return intensifies or (follows_statement and is_ambiguous)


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
        is_bare = following.kind in {*BREAKS, Kind.GRADE, Kind.SHORT_GRADE}
        is_multiplied = normalize_text(find_previous(body, index).text) in MULTIPLIERS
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
    predicate = get_phrase(clause, predicate_index)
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
