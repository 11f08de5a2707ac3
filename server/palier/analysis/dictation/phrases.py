"""The unit of every parser stage: a span of the transcript with a grammatical kind."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cached_property

from palier.catalog.lookup import normalize_text
from palier.reports.models import Condition


class Kind(StrEnum):
    ITEM = auto()  # radiator
    COVERING = auto()  # carpet: a material that, alone, names its surface
    PART = auto()  # hinge
    ROOM = auto()
    WORD = auto()  # absent from the lexicon
    GRADE = auto()  # good condition
    SHORT_GRADE = auto()  # good, okay: also used as an interjection
    STATE = auto()  # damaged: implies a condition, and stays in the description
    OPERATION = auto()  # works, faulty
    ATTRIBUTE = auto()  # white, oak
    PRENOMINAL = auto()  # small: precedes its noun in both languages
    DEFECT = auto()  # scratch
    DEFECT_ADJECTIVE = auto()  # scratched
    POSITION = auto()  # left
    NUMBER = auto()
    UNIT = auto()
    DETERMINER = auto()
    OF = auto()
    ON = auto()  # its object bears the defect
    NEAR = auto()  # its object is only a landmark
    TOPIC = auto()  # as for
    CONJUNCTION = auto()
    ACCOMPANIMENT = auto()  # with
    COPULA = auto()
    INTRODUCTION = auto()  # there is
    NEGATION = auto()
    INTENSIFIER = auto()
    SUBSET = auto()  # of which, except
    STRONG_CORRECTION = auto()  # sorry
    WEAK_CORRECTION = auto()  # actually: does not always correct
    RETRACTION = auto()  # scratch that
    LIKEWISE = auto()  # too, idem
    FILLER = auto()
    CHATTER = auto()  # starts speech that is not about the dwelling
    PAUSE = auto()
    STOP = auto()
    BOUNDARY = auto()  # returned for an index outside the transcript


NOUNS = frozenset({Kind.ITEM, Kind.COVERING, Kind.PART})
GRADES = frozenset({Kind.GRADE, Kind.SHORT_GRADE})
CONDITIONS = frozenset({*GRADES, Kind.STATE, Kind.OPERATION})
DEFECTS = frozenset({Kind.DEFECT, Kind.DEFECT_ADJECTIVE})
ARTICLES = frozenset({Kind.DETERMINER, Kind.NUMBER})
LOCATIONS = frozenset({Kind.ON, Kind.NEAR})
CORRECTIONS = frozenset({Kind.STRONG_CORRECTION, Kind.WEAK_CORRECTION, Kind.RETRACTION})
LINKS = frozenset({Kind.COPULA, Kind.INTENSIFIER})
BREAKS = frozenset({Kind.PAUSE, Kind.STOP, Kind.BOUNDARY})


@dataclass(frozen=True)
class Phrase:
    kind: Kind
    text: str = ""
    """As transcribed, with the preceding space, apostrophe or hyphen."""
    item_key: str | None = None
    item_name: str | None = None
    condition: Condition | None = None
    number: int | None = None
    is_plural: bool = False

    @cached_property
    def normalized(self) -> str:
        return normalize_text(self.text)


BOUNDARY = Phrase(Kind.BOUNDARY)


def get_phrase(phrases: Sequence[Phrase], index: int) -> Phrase:
    return phrases[index] if 0 <= index < len(phrases) else BOUNDARY


MAX_SKIPPED_PHRASE_COUNT = 12


def skip_kinds(
    phrases: Sequence[Phrase], index: int, kinds: Collection[Kind], step: int = 1
) -> int:
    """Return the first index, from `index` in direction `step`, whose kind is not in `kinds`.

    The distance is bounded, which keeps parsing linear in the length of the transcript.
    """
    for _ in range(MAX_SKIPPED_PHRASE_COUNT):
        if not 0 <= index < len(phrases) or phrases[index].kind not in kinds:
            break
        index += step
    return index


def find_next(phrases: Sequence[Phrase], index: int, skipped: Collection[Kind] = ()) -> Phrase:
    return get_phrase(phrases, skip_kinds(phrases, index + 1, skipped))


def find_previous(phrases: Sequence[Phrase], index: int, skipped: Collection[Kind] = ()) -> Phrase:
    return get_phrase(phrases, skip_kinds(phrases, index - 1, skipped, step=-1))


def count_conditions(phrases: Sequence[Phrase]) -> int:
    return sum(phrase.kind in CONDITIONS for phrase in phrases)


def join_text(phrases: Sequence[Phrase]) -> str:
    return "".join(phrase.text for phrase in phrases).strip(" ,-'’")
