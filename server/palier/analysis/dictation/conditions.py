"""Chooses the condition of an item among those said of it and of its components."""

from collections.abc import Sequence

from palier.analysis.dictation.components import SURFACE_KEYS
from palier.analysis.dictation.phrases import (
    ARTICLES,
    CONDITIONS,
    DEFECTS,
    GRADES,
    LINKS,
    LOCATIONS,
    MAX_SKIPPED_PHRASE_COUNT,
    NOUNS,
    Kind,
    Phrase,
    count_conditions,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.reports.models import Condition

PREDICATE_MODIFIERS = {
    *(*LINKS, *DEFECTS, Kind.NEGATION, Kind.POSITION),
    *(Kind.OF, Kind.ON, Kind.ATTRIBUTE),
}
COMPLEMENT_LINKS = {Kind.OF, Kind.DETERMINER, Kind.ATTRIBUTE}
SPEAKER_TERMS = {"je", "j", "on", "nous", "i", "we"}
INTERJECTIONS = {"bon", "bien", "ok", "okay", "parfait", "excellent", "fine", "great", "perfect"}
DEGREE_GRADES = {"bien", "pas mal"}
SEPARATOR = Phrase(Kind.PAUSE)
"""Stands for the name of the item, and for what was extracted from its description."""


def is_component(phrases: Sequence[Phrase], index: int) -> bool:
    """Tell whether the subject at `index` is a component of the item, not a word about it."""
    subject = get_phrase(phrases, index)
    if subject.kind == Kind.WORD:
        # "Four bon état, le minuteur ne marche pas", unlike "four Bosch ne marche pas".
        index = skip_kinds(phrases, index, {Kind.WORD, Kind.OF}, -1) + 1
        if find_previous(phrases, index).kind not in {*ARTICLES, *NOUNS, *GRADES}:
            return False
    elif subject.kind not in {Kind.ITEM, Kind.PART} or subject.item_key in SURFACE_KEYS:
        return False
    # "Le store enrouleur est cassé", "la porte coulissante du placard est cassée".
    is_complement = find_previous(phrases, index, {Kind.DETERMINER}).kind == Kind.OF
    follows_name = (
        find_previous(phrases, index, COMPLEMENT_LINKS if is_complement else ()) is SEPARATOR
    )
    if follows_name and (is_complement or find_next(phrases, index).kind == Kind.COPULA):
        return False
    governor = find_previous(phrases, index, {*ARTICLES, *NOUNS, Kind.OF})
    return governor.kind not in {*LOCATIONS, Kind.NEGATION}


def is_about_whole_item(phrases: Sequence[Phrase], index: int) -> bool:
    """False when the condition at `index` is about a component or only some of the items."""
    condition = phrases[index]
    counts_component = find_previous(phrases, index, {*LINKS, Kind.NEGATION}).number == 1
    if counts_component and condition.kind not in GRADES:
        return False  # "One burner does not work."
    subject_index = skip_kinds(phrases, index - 1, PREDICATE_MODIFIERS, -1)
    subject = get_phrase(phrases, subject_index)
    follows_defect = any(phrase.kind in DEFECTS for phrase in phrases[subject_index + 1 : index])
    if subject.normalized in SPEAKER_TERMS:
        return condition.kind == Kind.GRADE  # "On est sur du bon état."
    if subject.kind in {Kind.SUBSET, Kind.CHATTER}:
        return condition.kind == Kind.GRADE and follows_defect
    if subject.kind == Kind.NUMBER:
        return not is_subset_count(phrases, subject_index, index)
    recent = phrases[max(0, index - MAX_SKIPPED_PHRASE_COUNT) : index]
    is_conclusion = follows_defect and not count_conditions(recent)  # "Écran fissuré, HS."
    if condition.kind in GRADES and (condition.condition != "broken" or is_conclusion):
        return True
    components = {*NOUNS, *ARTICLES, Kind.CONJUNCTION, Kind.ATTRIBUTE}
    is_accompanied = find_previous(phrases, subject_index, components).kind == Kind.ACCOMPANIMENT
    if is_accompanied and read_condition(phrases, index) == "good":
        return True  # "Two lights with shades, working."
    return not is_component(phrases, subject_index)


def is_subset_count(phrases: Sequence[Phrase], number_index: int, condition_index: int) -> bool:
    """True for "two" in "six chairs, two broken"; false for a size or a count of defects."""
    between = phrases[number_index + 1 : condition_index]
    is_small = (phrases[number_index].number or 100) < 30
    is_size = find_previous(phrases, number_index).kind in {Kind.OF, Kind.WORD, Kind.ROOM}
    return (
        is_small and not is_size and {phrase.kind for phrase in between} <= {*LINKS, Kind.NEGATION}
    )


def get_opposite_condition(phrase: Phrase) -> Condition | None:
    """Only "good" has an opposite: what is not broken or not new may be in any condition."""
    if phrase.condition != "good":
        return None
    return "broken" if phrase.kind == Kind.OPERATION else "poor"


def read_condition(phrases: Sequence[Phrase], index: int) -> Condition | None:
    """Return the condition at `index`, after negation."""
    is_negated = find_previous(phrases, index, LINKS).kind == Kind.NEGATION
    return get_opposite_condition(phrases[index]) if is_negated else phrases[index].condition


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
    if phrases[index].kind in GRADES:
        start = skip_kinds(phrases, index - 1, {*LINKS, Kind.NEGATION}, -1) + 1
        phrases[start : index + 1] = [SEPARATOR]
    return condition


def is_interjection(phrases: Sequence[Phrase], index: int) -> bool:
    """True for "okay" after a full stop or a defect, and for "bien" in "bien rayé"."""
    if phrases[index].kind != Kind.SHORT_GRADE:
        return False
    word = phrases[index].normalized
    previous = find_previous(phrases, index, {Kind.INTENSIFIER, Kind.SHORT_GRADE})
    following = find_next(phrases, index)
    if word in DEGREE_GRADES:
        intensifies = following.kind in {*DEFECTS, Kind.STATE, Kind.WORD}
    else:
        intensifies = following.kind == Kind.WORD and previous.kind in {*ARTICLES, *LOCATIONS}
    follows_statement = previous.kind in {Kind.STOP, Kind.STATE, Kind.OPERATION, *DEFECTS}
    return intensifies or (follows_statement and word in INTERJECTIONS)
