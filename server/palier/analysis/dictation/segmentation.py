"""Groups phrases into one mention per item."""

from collections.abc import Sequence
from itertools import takewhile

from palier.analysis.dictation import heads, names, prefixes, syntax, unknown_items
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.phrases import NOUNS, Kind, Phrase, get_phrase
from palier.schemas import Language

CHATTER_DISTANCE = 6
CHATTER_ENDS = {Kind.STOP, Kind.ROOM, Kind.GRADE}


def follows_chatter(previous: Mention, start: int) -> bool:
    """True when the noun phrase at `start` follows chatter or an unknown verb."""
    if previous.is_preamble and get_phrase(previous.body, start - 1).kind == Kind.WORD:
        return True
    recent = reversed(previous.body[-CHATTER_DISTANCE:])
    clause = takewhile(lambda phrase: phrase.kind not in CHATTER_ENDS, recent)
    return any(phrase.kind == Kind.CHATTER for phrase in clause)


def start_mention(
    phrases: Sequence[Phrase], index: int, previous: Mention, language: Language
) -> tuple[Mention, int]:
    """Return the mention named at `index`, with its prefix taken from `previous`, and its end."""
    mention, end = names.read_name(phrases, index, language)
    condition = syntax.find_own_condition(phrases, end - 1)
    start = prefixes.find_prefix_start(previous, mention, condition, language)
    is_counted = get_phrase(previous.body, start).kind == Kind.NUMBER
    is_component = phrases[index].kind == Kind.PART and not is_counted
    mention.is_incidental = is_component or follows_chatter(previous, start)
    mention.take_prefix(previous, start)
    return mention, end


def is_head(phrases: Sequence[Phrase], index: int, current: Mention | None) -> bool:
    if phrases[index].kind == Kind.WORD:
        return unknown_items.is_unknown_head(phrases, index, current)
    return phrases[index].kind in NOUNS and heads.is_known_head(phrases, index, current)


def split_mentions(phrases: Sequence[Phrase], language: Language) -> list[Mention]:
    preamble = Mention("", None)
    mentions: list[Mention] = []
    index = 0
    while index < len(phrases):
        current = mentions[-1] if mentions else None
        if is_head(phrases, index, current):
            mention, index = start_mention(phrases, index, current or preamble, language)
            mentions.append(mention)
        else:
            (current or preamble).append_phrase(phrases[index])
            index += 1
    return mentions
