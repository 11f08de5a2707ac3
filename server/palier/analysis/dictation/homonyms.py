"""Rules for the words whose kind depends on their neighbours, such as "neuf" and "light"."""

from collections.abc import Callable, Sequence

from palier.analysis.dictation.components import ROOM_FIXTURE_KEYS, can_belong_to
from palier.analysis.dictation.phrases import (
    ARTICLES,
    BREAKS,
    CONDITIONS,
    CORRECTIONS,
    DEFECTS,
    LINKS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.schemas import Language

Rule = Callable[[Sequence[Phrase], int], Phrase]

MODIFIERS = {Kind.ATTRIBUTE, Kind.PRENOMINAL}
SHADED_COLOURS = {
    *("grey", "gray", "blue", "green", "brown", "beige", "pink", "yellow", "coloured", "colored"),
    *("oak", "wood", "pine"),
}
PARTICIPLE_ENDINGS = ("é", "ée", "és", "ées", "ee", "ees")
HEADING_LINKS = {Kind.PAUSE, Kind.STOP, Kind.FILLER, Kind.INTRODUCTION, Kind.OF, *ARTICLES}


def resolve_neuf(phrases: Sequence[Phrase], index: int) -> Phrase:
    """French "neuf" is both "nine" and "new", and recognisers write either as "9"."""
    phrase, following = phrases[index], find_next(phrases, index)
    previous = find_previous(phrases, index, {*MODIFIERS, Kind.FILLER, Kind.PAUSE})
    follows_subject = previous.kind in {*NOUNS, *LINKS, Kind.WORD, Kind.UNIT}
    corrects_number = previous.kind in CORRECTIONS and any(
        (earlier.number or 0) > 1 for earlier in phrases[max(0, index - 3) : index]
    )
    counts_following = following.is_plural and (
        following.kind in DEFECTS or (following.kind in {*NOUNS, Kind.WORD} and not follows_subject)
    )
    if following.kind == Kind.UNIT or counts_following or corrects_number:
        return Phrase(Kind.NUMBER, phrase.text, number=9)
    return Phrase(Kind.GRADE, phrase.text, condition="new") if follows_subject else phrase


def resolve_glass(phrases: Sequence[Phrase], index: int) -> Phrase:
    """Glass is an item when it is counted or plural, and otherwise a material."""
    phrase = phrases[index]
    is_counted = find_previous(phrases, index).kind == Kind.NUMBER
    if phrase.is_plural or (is_counted and find_next(phrases, index).kind not in NOUNS):
        return phrase
    is_pane = find_next(phrases, index, {Kind.COPULA}).kind in {Kind.STATE, *DEFECTS}
    is_material = find_previous(phrases, index).kind == Kind.COPULA
    return Phrase(Kind.PART if is_pane and not is_material else Kind.ATTRIBUTE, phrase.text)


def resolve_marche(phrases: Sequence[Phrase], index: int) -> Phrase:
    """After an article, French "marche" is a step, not "works"."""
    is_noun = find_previous(phrases, index, {Kind.PRENOMINAL}).kind in ARTICLES
    is_negated = find_next(phrases, index).kind == Kind.NEGATION
    return Phrase(Kind.PART, phrases[index].text) if is_noun and not is_negated else phrases[index]


def resolve_a(phrases: Sequence[Phrase], index: int) -> Phrase:
    """French "a" is the verb, not the preposition, before an indefinite object."""
    is_verb = (
        find_next(phrases, index).kind in {Kind.NUMBER, Kind.OF} and "à" not in phrases[index].text
    )
    return Phrase(Kind.COPULA, phrases[index].text) if is_verb else phrases[index]


def resolve_plus(phrases: Sequence[Phrase], index: int) -> Phrase:
    """French "plus" negates after "ne", or before a condition when speech drops the "ne"."""
    earlier_words = {phrase.normalized for phrase in phrases[max(0, index - 3) : index]}
    precedes_condition = (
        find_next(phrases, index, {Kind.COPULA, Kind.INTENSIFIER}).condition == "good"
    )
    is_negation = precedes_condition or not earlier_words.isdisjoint({"ne", "n"})
    return Phrase(Kind.NEGATION, phrases[index].text) if is_negation else phrases[index]


def resolve_in(phrases: Sequence[Phrase], index: int) -> Phrase:
    """English "in" is a location in "in the wall", and a copula in "in good condition"."""
    is_location = find_next(phrases, index).kind in {Kind.DETERMINER, Kind.POSITION, *NOUNS}
    return Phrase(Kind.ON, phrases[index].text) if is_location else phrases[index]


def resolve_no(phrases: Sequence[Phrase], index: int) -> Phrase:
    """The words "no" and "non" correct a number, attribute or grade, and negate the rest."""
    following = find_next(phrases, index, {Kind.FILLER, Kind.INTENSIFIER, Kind.COPULA})
    corrected = {*ARTICLES, *BREAKS, *CORRECTIONS, *CONDITIONS, Kind.INTRODUCTION}
    is_participle = following.text.lower().endswith(PARTICIPLE_ENDINGS)  # "Blanc, non fixé."
    previous = find_previous(phrases, index, {Kind.FILLER, Kind.PAUSE})
    if previous.kind == Kind.ATTRIBUTE and not is_participle:
        corrected.add(Kind.ATTRIBUTE)
    is_french_noun = following.kind in NOUNS and phrases[index].normalized == "non"
    if following.kind in corrected or is_french_noun:
        return phrases[index]
    return Phrase(Kind.NEGATION, phrases[index].text)


def resolve_light(phrases: Sequence[Phrase], index: int) -> Phrase:
    """English "light" is an adjective in "light scratches" and "light grey"."""
    following = find_next(phrases, index, {Kind.PART, Kind.WORD})
    is_adjective = following.kind == Kind.DEFECT or following.normalized in SHADED_COLOURS
    is_subject = find_previous(phrases, index).normalized == "the"
    if is_adjective and not is_subject:
        return Phrase(Kind.PRENOMINAL, phrases[index].text)
    return phrases[index]


def resolve_l(phrases: Sequence[Phrase], index: int) -> Phrase:
    """French "l" without an apostrophe is litres."""
    is_elided = not find_next(phrases, index).text.startswith(" ")
    is_unit = find_previous(phrases, index).kind == Kind.NUMBER and not is_elided
    return Phrase(Kind.UNIT, phrases[index].text) if is_unit else phrases[index]


def resolve_room_name(phrases: Sequence[Phrase], index: int) -> Phrase:
    """Uncounted, "WC" or "terrasse" names the room as a heading: "WC, carrelage bon état"."""
    phrase, following = phrases[index], find_next(phrases, index, HEADING_LINKS)
    if phrase.kind == Kind.ITEM:
        is_component = can_belong_to(following, phrase.item_key)
        is_heading = following.item_key in ROOM_FIXTURE_KEYS and not is_component
    else:
        is_heading = phrase.kind == Kind.WORD and following.kind in {Kind.ITEM, Kind.COVERING}
    is_counted = find_previous(phrases, index).kind == Kind.NUMBER
    return Phrase(Kind.ROOM, phrase.text) if is_heading and not is_counted else phrase


def resolve_hesitation(phrases: Sequence[Phrase], index: int) -> Phrase:
    """A hesitation corrects the item that it interrupts: "un four, euh, un four micro-ondes"."""
    first = find_previous(phrases, index, {Kind.PAUSE})
    second = find_next(phrases, index, {Kind.PAUSE, *ARTICLES})
    is_restarted = second.normalized.startswith(first.normalized)
    if first.kind == second.kind == Kind.ITEM and is_restarted:
        return Phrase(Kind.STRONG_CORRECTION, phrases[index].text)
    return phrases[index]


def resolve_wait(phrases: Sequence[Phrase], index: int) -> Phrase:
    """The word "wait" corrects before a grade or a bare number: "five glasses, wait, six"."""
    following_index = skip_kinds(phrases, index + 1, {Kind.PAUSE})
    following = get_phrase(phrases, following_index)
    ends_count = find_next(phrases, following_index).kind in {*BREAKS, *CONDITIONS}
    if following.kind == Kind.GRADE or (following.kind == Kind.NUMBER and ends_count):
        return Phrase(Kind.WEAK_CORRECTION, phrases[index].text)
    return phrases[index]


def resolve_homophone_of_number(number: int) -> Rule:
    """Read "to radiators" as "two radiators" at the start of a clause."""

    def resolve_phrase(phrases: Sequence[Phrase], index: int) -> Phrase:
        following = find_next(phrases, index, MODIFIERS)
        previous = find_previous(phrases, index, {Kind.FILLER})
        starts_clause = previous.kind in {*BREAKS, Kind.INTRODUCTION}
        if starts_clause and following.kind == Kind.ITEM and following.is_plural:
            return Phrase(Kind.NUMBER, phrases[index].text, number=number)
        return phrases[index]

    return resolve_phrase


RULES_BY_WORD: dict[Language, dict[str, Rule]] = {
    "fr": {
        "neuf": resolve_neuf,
        "9": resolve_neuf,
        "verre": resolve_glass,
        "marche": resolve_marche,
        "a": resolve_a,
        "non": resolve_no,
        "plus": resolve_plus,
        "l": resolve_l,
        "attends": resolve_wait,
        "attendez": resolve_wait,
        "euh": resolve_hesitation,
        "veranda": resolve_room_name,
        "mezzanine": resolve_room_name,
        "de": resolve_homophone_of_number(2),
    },
    "en": {
        "glass": resolve_glass,
        "in": resolve_in,
        "no": resolve_no,
        "wait": resolve_wait,
        "hang on": resolve_wait,
        "uh": resolve_hesitation,
        "um": resolve_hesitation,
        "light": resolve_light,
        "to": resolve_homophone_of_number(2),
        "too": resolve_homophone_of_number(2),
        "for": resolve_homophone_of_number(4),
    },
}
