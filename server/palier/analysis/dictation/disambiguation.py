"""Retags homonyms and qualifying nouns, and merges the phrases that form one."""

from collections.abc import Sequence
from dataclasses import replace

from palier.analysis.dictation.components import HOST_KEYS, can_belong_to
from palier.analysis.dictation.conditions import SPEAKER_TERMS
from palier.analysis.dictation.homonyms import RULES_BY_WORD, Rule, resolve_room_name
from palier.analysis.dictation.phrases import (
    DEFECTS,
    LOCATIONS,
    NOUNS,
    Kind,
    Phrase,
    find_next,
    find_previous,
    get_phrase,
)
from palier.analysis.dictation.syntax import find_governor
from palier.catalog.lookup import build_lookup_key, get_room_type_index
from palier.schemas import Language

DEGREE_ADVERBS = {
    *("bien", "completement", "entierement", "correctement"),
    *("fully", "completely", "properly"),
}


def is_item_pair(phrases: Sequence[Phrase], index: int) -> bool:
    """True for two adjacent items from `index`, unless the first is a landmark or in a list."""
    return (
        get_phrase(phrases, index).kind == find_next(phrases, index).kind == Kind.ITEM
        and find_governor(phrases, index).kind not in {Kind.ITEM, Kind.OF, *LOCATIONS}
        and find_next(phrases, index + 1).kind not in {Kind.ITEM, Kind.CONJUNCTION}
    )


def resolve_french_item(phrases: Sequence[Phrase], index: int) -> Phrase:
    """A name outside the catalog qualifies the item before it: "congélateur coffre"."""
    phrase = phrases[index]
    is_qualifier = not phrase.item_key and not phrase.is_plural and is_item_pair(phrases, index - 1)
    return Phrase(Kind.ATTRIBUTE, phrase.text) if is_qualifier else phrase


def resolve_english_item(phrases: Sequence[Phrase], index: int) -> Phrase:
    """An item may qualify the next one: "picture window", "wall mirror", "bath taps"."""
    phrase, following = phrases[index], find_next(phrases, index)
    is_host = (
        phrase.item_key in HOST_KEYS
        and following.item_key not in HOST_KEYS
        and not can_belong_to(following, phrase.item_key)
    )
    is_qualifier = (
        (is_host or not phrase.item_key) and not phrase.is_plural and is_item_pair(phrases, index)
    )
    return Phrase(Kind.ATTRIBUTE, phrase.text) if is_qualifier else phrase


def resolve_chatter(phrases: Sequence[Phrase], index: int) -> Phrase:
    """After a preposition, chatter is a word: "tache de café", "posé par le locataire"."""
    is_complement = find_previous(phrases, index, {Kind.DETERMINER}).kind in {Kind.OF, *LOCATIONS}
    is_noun = phrases[index].normalized not in SPEAKER_TERMS
    return Phrase(Kind.WORD, phrases[index].text) if is_complement and is_noun else phrases[index]


def find_rule(phrase: Phrase, language: Language) -> Rule | None:
    if rule := RULES_BY_WORD[language].get(phrase.normalized):
        return rule
    if build_lookup_key(phrase.text) in get_room_type_index():
        return resolve_room_name
    if phrase.kind == Kind.ITEM:
        return resolve_french_item if language == "fr" else resolve_english_item
    return resolve_chatter if phrase.kind == Kind.CHATTER else None


def negates_verb(phrases: Sequence[Phrase], index: int) -> bool:
    """True for "pas" in "marche pas", and false in "marche, pas de fuite"."""
    if phrases[index].normalized not in {"pas", "pas du tout"}:
        return False
    has_ne = find_previous(phrases, index - 1).normalized in {"ne", "n"}
    has_de = find_next(phrases, index).normalized in {"de", "d"}
    return has_ne or not (has_de and find_next(phrases, index + 1).kind in {*DEFECTS, *NOUNS})


def merge_phrases(previous: Phrase, phrase: Phrase, is_verb_negation: bool) -> Phrase | None:
    """Return the single phrase that two adjacent ones form, if any."""
    text = previous.text + phrase.text
    kinds = {previous.kind, phrase.kind}
    if phrase.text.startswith("-") and Kind.WORD in kinds and Kind.CHATTER not in kinds:
        return Phrase(Kind.WORD, text)
    is_amperes = phrase.text.strip() == "A" or phrase.normalized == "ma"  # Also French words.
    if previous.kind == Kind.NUMBER and (phrase.kind == Kind.UNIT or is_amperes):
        return Phrase(Kind.ATTRIBUTE, text, number=previous.number)
    if previous.kind == Kind.OPERATION and is_verb_negation:
        return replace(previous, text=text, condition="broken")
    is_failure = previous.kind == Kind.OPERATION and previous.condition == "broken"
    is_negated_defect = previous.kind == Kind.DEFECT and previous.normalized.endswith(" pas")
    if (is_failure or is_negated_defect) and phrase.normalized in DEGREE_ADVERBS:
        return Phrase(Kind.DEFECT, text)  # "Doesn't open fully" states no condition.
    return None


def disambiguate_phrases(phrases: Sequence[Phrase], language: Language) -> list[Phrase]:
    """Apply the language's rules, merge compounds and drop fillers."""
    resolved: list[Phrase] = []
    for index, tagged in enumerate(phrases):
        rule = find_rule(tagged, language)
        phrase = rule(phrases, index) if rule else tagged
        previous = get_phrase(resolved, len(resolved) - 1)
        if resolved and (merged := merge_phrases(previous, phrase, negates_verb(phrases, index))):
            resolved[-1] = merged
        elif phrase.kind != Kind.FILLER:
            resolved.append(phrase)
    return resolved
