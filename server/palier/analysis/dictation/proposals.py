"""The entry point of the parser."""

from itertools import pairwise

from palier.analysis.dictation.anaphora import resolve_anaphora
from palier.analysis.dictation.corrections import apply_corrections
from palier.analysis.dictation.disambiguation import disambiguate_phrases
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.negations import resolve_negations
from palier.analysis.dictation.observations import Observation, read_observation
from palier.analysis.dictation.phrases import CONDITIONS, DEFECTS, Kind, get_phrase, skip_kinds
from palier.analysis.dictation.segmentation import split_mentions
from palier.analysis.dictation.tagging import tag_transcript
from palier.analysis.schemas import ItemProposal
from palier.catalog.lookup import normalize_text
from palier.schemas import Language

CATALOG_ITEM_CONFIDENCE = 0.9
UNKNOWN_ITEM_CONFIDENCE = 0.6

COLLECTIVE_TERMS = {
    *("le tout", "tout est", "tous", "tout ca", "l ensemble", "tous les deux", "les deux sont"),
    *("tout fonctionne", "tout marche", "both", "both in", "all", "all in"),
}
COORDINATORS = {Kind.CONJUNCTION, Kind.ACCOMPANIMENT}


def is_coordinated(first: Mention, second: Mention) -> bool:
    """True for "door and window" and for the list "floor, walls, ceiling"."""
    kinds = {phrase.kind for phrase in first.body}
    if kinds & {*CONDITIONS, *DEFECTS, Kind.STOP, Kind.CHATTER}:
        return False
    if any(phrase.kind in CONDITIONS for phrase in second.prefix):
        return False
    return kinds <= {Kind.PAUSE} or first.body[-1].kind in COORDINATORS


def has_collective_condition(mention: Mention) -> bool:
    """False when the condition can only be about the last item: "un frigo et un four neuf"."""
    if not mention.condition_count:
        return True  # The condition was itself shared by a later item of the list.
    index = skip_kinds(mention.body, 0, set(Kind) - CONDITIONS)
    condition = get_phrase(mention.body, index)
    is_indefinite = get_phrase(mention.prefix, 0).number == 1
    is_adjective = condition.kind != Kind.GRADE or condition.condition == "new"
    has_copula = get_phrase(mention.body, index - 1).kind == Kind.COPULA
    return not (is_indefinite and is_adjective) or condition.is_plural or has_copula


def share_conditions(mentions: list[Mention], observations: list[Observation]) -> None:
    """Give each item of a list the condition that precedes or follows the list."""
    links = [
        (first, second)
        for first, second in pairwise(range(len(mentions)))
        if is_coordinated(mentions[first], mentions[second])
    ]
    for first, second in reversed(links):
        if observations[first].condition is None and has_collective_condition(mentions[second]):
            observations[first].condition = observations[second].condition
            is_attribute = get_phrase(mentions[second].body, 0).kind == Kind.COVERING
            if is_attribute and not observations[first].description:
                observations[first].description = observations[second].description.split(",")[0]
    for first, second in links:
        is_announced = any(phrase.kind == Kind.GRADE for phrase in mentions[first].prefix[:2])
        has_count = any(phrase.kind == Kind.NUMBER for phrase in mentions[first].prefix)
        if observations[second].condition is None and is_announced and not has_count:
            observations[second].condition = observations[first].condition


def share_summaries(mentions: list[Mention], observations: list[Observation]) -> None:
    """Give "all in good condition" to the items listed since the last condition or full stop."""
    summary = None
    for mention, observation in zip(reversed(mentions), reversed(observations), strict=True):
        if any(normalize_text(phrase.text) in COLLECTIVE_TERMS for phrase in mention.body):
            summary = observation.condition
        elif mention.condition_count or any(phrase.kind == Kind.STOP for phrase in mention.body):
            summary = None
        else:
            observation.condition = observation.condition or summary


def is_chatter(mention: Mention, observation: Observation) -> bool:
    """True for an item that is only named in passing, as in "can you open the window"."""
    kinds = {phrase.kind for phrase in (*mention.prefix, *mention.body)}
    is_described = observation.condition or kinds & {*DEFECTS, Kind.ATTRIBUTE, Kind.COVERING}
    return mention.is_incidental and not is_described and observation.quantity == 1


def structure_transcript(transcript: str, language: Language) -> list[ItemProposal]:
    phrases = disambiguate_phrases(tag_transcript(transcript, language), language)
    phrases = resolve_anaphora(resolve_negations(apply_corrections(phrases)))
    mentions = split_mentions(phrases, language)
    observations = [read_observation(mention) for mention in mentions]
    share_summaries(mentions, observations)
    share_conditions(mentions, observations)
    return [
        ItemProposal(
            name=mention.name,
            quantity=observation.quantity,
            condition=observation.condition or "good",
            condition_assessed=observation.condition is not None,
            description=observation.description,
            confidence=CATALOG_ITEM_CONFIDENCE if mention.item_key else UNKNOWN_ITEM_CONFIDENCE,
        )
        for mention, observation in zip(mentions, observations, strict=True)
        if not is_chatter(mention, observation)
    ]
