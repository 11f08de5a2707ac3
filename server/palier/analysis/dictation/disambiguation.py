"""Retags the words whose kind depends on their neighbours."""

from collections.abc import Callable, Sequence
from dataclasses import replace

from palier.analysis.dictation.phrases import (
    ARTICLES,
    BREAKS,
    CONDITIONS,
    DEFECTS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
)
from palier.catalog.lookup import normalize_text
from palier.schemas import Language

Rule = Callable[[Sequence[Phrase], int], Phrase]

MODIFIERS = {Kind.ATTRIBUTE, Kind.PRENOMINAL}
UNIT_SYMBOLS = {"mA", "A", "L", "V"}
"""Case-sensitive, since each is also a word in lower case."""
DEGREE_ADVERBS = {"bien", "completement", "entierement", "fully", "completely", "properly"}
CORRECTIONS = {Kind.STRONG_CORRECTION, Kind.WEAK_CORRECTION}


def resolve_neuf(phrases: Sequence[Phrase], index: int) -> Phrase:
    """French "neuf" is both "nine" and "new", and recognisers write either as "9"."""
    phrase, following = phrases[index], find_next(phrases, index)
    previous = find_previous(phrases, index, {*MODIFIERS, Kind.FILLER, Kind.PAUSE})
    follows_subject = previous.kind in {*NOUNS, Kind.WORD, Kind.COPULA, Kind.INTENSIFIER}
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
    is_noun = find_previous(phrases, index, {Kind.POSITION}).kind in ARTICLES
    is_negated = find_next(phrases, index).kind == Kind.NEGATION
    return Phrase(Kind.PART, phrases[index].text) if is_noun and not is_negated else phrases[index]


def resolve_a(phrases: Sequence[Phrase], index: int) -> Phrase:
    """French "a" is the verb, not the preposition, before an indefinite object."""
    is_verb = (
        find_next(phrases, index).kind in {Kind.NUMBER, Kind.OF} and "à" not in phrases[index].text
    )
    return Phrase(Kind.COPULA, phrases[index].text) if is_verb else phrases[index]


def resolve_cafe(phrases: Sequence[Phrase], index: int) -> Phrase:
    """French "café" is chatter, except in a name such as "cuillère à café"."""
    is_purpose = normalize_text(find_previous(phrases, index).text) == "a"
    return Phrase(Kind.WORD, phrases[index].text) if is_purpose else phrases[index]


def resolve_plus(phrases: Sequence[Phrase], index: int) -> Phrase:
    """French "plus" negates after "ne", or before a condition when speech drops the "ne"."""
    earlier_words = {normalize_text(phrase.text) for phrase in phrases[max(0, index - 3) : index]}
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
    corrected = {*ARTICLES, *BREAKS, *CORRECTIONS, *CONDITIONS, Kind.ATTRIBUTE, Kind.INTRODUCTION}
    is_french_noun = following.kind in NOUNS and normalize_text(phrases[index].text) == "non"
    if following.kind in corrected or is_french_noun:
        return phrases[index]
    return Phrase(Kind.NEGATION, phrases[index].text)


def resolve_homophone_of_number(number: int) -> Rule:
    """Read "to radiators" as "two radiators" at the start of a clause."""

    def resolve(phrases: Sequence[Phrase], index: int) -> Phrase:
        following = find_next(phrases, index, MODIFIERS)
        previous = find_previous(phrases, index, {Kind.FILLER})
        starts_clause = previous.kind in {*BREAKS, Kind.INTRODUCTION}
        if starts_clause and following.kind == Kind.ITEM and following.is_plural:
            return Phrase(Kind.NUMBER, phrases[index].text, number=number)
        return phrases[index]

    return resolve


RULES: dict[Language, dict[str, Rule]] = {
    "fr": {
        "neuf": resolve_neuf,
        "9": resolve_neuf,
        "verre": resolve_glass,
        "marche": resolve_marche,
        "a": resolve_a,
        "cafe": resolve_cafe,
        "non": resolve_no,
        "plus": resolve_plus,
        "de": resolve_homophone_of_number(2),
    },
    "en": {
        "glass": resolve_glass,
        "in": resolve_in,
        "no": resolve_no,
        "to": resolve_homophone_of_number(2),
        "too": resolve_homophone_of_number(2),
        "for": resolve_homophone_of_number(4),
    },
}


def merge_phrases(previous: Phrase, phrase: Phrase) -> Phrase | None:
    """Return the single phrase that two adjacent ones form, if any."""
    text = previous.text + phrase.text
    kinds = {previous.kind, phrase.kind}
    if phrase.text.startswith("-") and Kind.WORD in kinds and Kind.CHATTER not in kinds:
        return Phrase(Kind.WORD, text)
    is_symbol = phrase.text.strip() in UNIT_SYMBOLS
    if previous.kind == Kind.NUMBER and (phrase.kind == Kind.UNIT or is_symbol):
        return Phrase(Kind.ATTRIBUTE, text, number=previous.number)
    if previous.kind == Kind.OPERATION and normalize_text(phrase.text) in {"pas", "pas du tout"}:
        return replace(previous, text=text, condition="broken")
    is_failure = previous.kind == Kind.OPERATION and previous.condition == "broken"
    is_negated_defect = previous.kind == Kind.DEFECT and previous.text.endswith(" pas")
    if (is_failure or is_negated_defect) and normalize_text(phrase.text) in DEGREE_ADVERBS:
        return Phrase(Kind.DEFECT, text)  # "Doesn't open fully" states no condition.
    return None


def disambiguate_phrases(phrases: Sequence[Phrase], language: Language) -> list[Phrase]:
    """Apply the language's rules, merge compounds and drop fillers."""
    resolved: list[Phrase] = []
    for index, tagged in enumerate(phrases):
        rule = RULES[language].get(normalize_text(tagged.text))
        phrase = rule(phrases, index) if rule else tagged
        if resolved and (merged := merge_phrases(resolved[-1], phrase)):
            resolved[-1] = merged
        elif phrase.kind != Kind.FILLER:
            resolved.append(phrase)
    return resolved
