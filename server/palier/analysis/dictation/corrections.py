"""Applies the speaker's self-corrections, as in "four sockets, sorry, five"."""

from collections.abc import Iterable, Sequence
from itertools import takewhile

from palier.analysis.dictation.phrases import (
    ARTICLES,
    CONDITIONS,
    CORRECTIONS,
    DEFECTS,
    GRADES,
    NOUNS,
    Kind,
    Phrase,
    count_conditions,
    find_next,
    find_previous,
    get_phrase,
    skip_kinds,
)
from palier.analysis.dictation.syntax import NOUN_LINKS, find_governor

FUNCTION_WORDS = {
    *(Kind.DETERMINER, Kind.COPULA, Kind.INTRODUCTION, Kind.INTENSIFIER),
    *(Kind.PAUSE, Kind.STOP, Kind.ON, Kind.OF),
}
MAX_CORRECTION_DISTANCE = 10


def are_interchangeable(first: Phrase, second: Phrase) -> bool:
    kinds = {first.kind, second.kind}
    return len(kinds) == 1 or any(kinds <= group for group in (CONDITIONS, DEFECTS, NOUNS))


def is_subject(spoken: Sequence[Phrase], index: int) -> bool:
    return spoken[index].kind == Kind.ITEM and find_governor(spoken, index).kind not in NOUN_LINKS


def find_corrected_index(spoken: Sequence[Phrase], repair: Sequence[Phrase]) -> int | None:
    """Return the index in `spoken` of the phrase that the first phrase of `repair` replaces."""
    indexes: Iterable[int] = reversed(range(len(spoken))[-MAX_CORRECTION_DISTANCE:])
    if repair[0].kind not in {*NOUNS, Kind.NUMBER}:
        indexes = takewhile(lambda index: not is_subject(spoken, index), indexes)
    candidates = [index for index in indexes if are_interchangeable(spoken[index], repair[0])]
    repeated_key = get_phrase(repair, 1).item_key if repair[0].kind == Kind.NUMBER else None
    for index in candidates:
        if repeated_key and find_next(spoken, index).item_key == repeated_key:
            return index
    return candidates[0] if candidates else None


def is_weak_correction(corrected: Sequence[Phrase], repair: Sequence[Phrase]) -> bool:
    """A weak marker before another item, as in "et enfin deux chaises", corrects nothing."""
    if corrected[-1].kind == Kind.CONJUNCTION:
        return False
    noun = get_phrase(repair, skip_kinds(repair, 0, ARTICLES))
    if noun.kind not in NOUNS:
        return True
    is_described = count_conditions(corrected) > 0
    is_repeated = bool(noun.item_key) and any(
        phrase.item_key == noun.item_key for phrase in corrected
    )
    return is_repeated or not is_described


def is_regraded(spoken: Sequence[Phrase], repair: Sequence[Phrase]) -> bool:
    """True for "new, oh no, it has a chip, good condition": the new grade follows a reason."""
    about_same_item = list(takewhile(lambda phrase: phrase.kind != Kind.ITEM, repair))
    kinds = {phrase.kind for phrase in about_same_item}
    follows_grade = get_phrase(spoken, len(spoken) - 1).kind in GRADES
    return (
        follows_grade
        and Kind.GRADE in kinds
        and bool(kinds & DEFECTS)
        and (repair[0].kind not in CONDITIONS)
    )


def starts_next_item(repair: Sequence[Phrase], index: int) -> bool:
    """True for the door in "trois prises, non quatre, porte bon état"."""
    is_plural_count = (repair[0].number or 1) > 1
    return is_plural_count and repair[index].kind in NOUNS and not repair[index].is_plural


def replace_aligned_phrases(spoken: list[Phrase], start: int, repair: Sequence[Phrase]) -> int:
    """Overwrite `spoken` from `start` while the kinds agree. Return the count of used phrases."""
    used_count = 0
    while True:
        start = skip_kinds(spoken, start, FUNCTION_WORDS)
        repair_index = skip_kinds(repair, used_count, FUNCTION_WORDS)
        if start >= len(spoken) or repair_index >= len(repair):
            return used_count
        is_aligned = are_interchangeable(spoken[start], repair[repair_index])
        if not is_aligned or starts_next_item(repair, repair_index):
            return used_count
        spoken[start] = repair[repair_index]
        start, used_count = start + 1, repair_index + 1


def remove_last_item(spoken: list[Phrase]) -> None:
    for index in reversed(range(len(spoken))):
        if spoken[index].kind in NOUNS:
            del spoken[skip_kinds(spoken, index - 1, ARTICLES, step=-1) + 1 :]
            return
    spoken.clear()


def apply_correction(spoken: list[Phrase], marker: Kind, repair: Sequence[Phrase]) -> int:
    """Edit `spoken`, and return the count of phrases of `repair` that moved into it."""
    subject = get_phrase(repair, skip_kinds(repair, 0, ARTICLES))
    if marker == Kind.RETRACTION and (not repair or subject.kind in NOUNS):
        remove_last_item(spoken)
        return 0
    if marker == Kind.STRONG_CORRECTION and is_regraded(spoken, repair):
        spoken.pop()
        return 0
    start = find_corrected_index(spoken, repair) if repair else None
    if start is None:
        return 0
    if repair[0].number == 1 and subject.kind == Kind.CHATTER:
        return 0  # "Excusez-moi, j'ai un appel."
    if marker == Kind.WEAK_CORRECTION and not is_weak_correction(spoken[start:], repair):
        return 0
    if repair[0].kind in CONDITIONS and get_phrase(spoken, start - 1).kind == Kind.NEGATION:
        start -= 1
        del spoken[start]
    return replace_aligned_phrases(spoken, start, repair)


def find_repair_start(phrases: Sequence[Phrase], index: int) -> int:
    """Skip chatter only before a count or a condition: "sorry, can you step aside" is no repair."""
    start = skip_kinds(phrases, index, {*FUNCTION_WORDS, *CORRECTIONS})
    chatter_end = skip_kinds(phrases, start, {*FUNCTION_WORDS, *CORRECTIONS, Kind.CHATTER})
    is_repair = get_phrase(phrases, chatter_end).kind in {*CONDITIONS, Kind.NUMBER}
    return chatter_end if is_repair else start


def skip_apology(phrases: Sequence[Phrase], index: int) -> int:
    """Skip the last word of "cinq, non, six, pardon", unless it starts another correction."""
    is_marker = get_phrase(phrases, index).kind in CORRECTIONS - {Kind.RETRACTION}
    corrects_again = find_next(phrases, index).kind == find_previous(phrases, index).kind
    return index + 1 if is_marker and not corrects_again else index


def apply_corrections(phrases: Sequence[Phrase]) -> list[Phrase]:
    spoken: list[Phrase] = []
    index = 0
    while index < len(phrases):
        phrase = phrases[index]
        index += 1
        if phrase.kind not in CORRECTIONS:
            if phrase.kind == Kind.WORD or not spoken or spoken[-1] != phrase:
                spoken.append(phrase)  # An immediate repetition is a stutter.
        elif get_phrase(phrases, index).kind != Kind.RETRACTION:
            start = find_repair_start(phrases, index)
            repair = phrases[start : start + MAX_CORRECTION_DISTANCE]
            if used_count := apply_correction(spoken, phrase.kind, repair):
                index = skip_apology(phrases, start + used_count)
    return spoken
