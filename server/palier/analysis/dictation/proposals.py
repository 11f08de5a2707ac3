"""The entry point of the parser."""

from palier.analysis.dictation.anaphora import resolve_anaphora
from palier.analysis.dictation.coordination import share_conditions, share_summaries
from palier.analysis.dictation.corrections import apply_corrections
from palier.analysis.dictation.disambiguation import disambiguate_phrases
from palier.analysis.dictation.mentions import Mention
from palier.analysis.dictation.negations import resolve_negations
from palier.analysis.dictation.observations import Observation, read_observation
from palier.analysis.dictation.phrases import DEFECTS, Kind, get_phrase
from palier.analysis.dictation.segmentation import split_mentions
from palier.analysis.dictation.tagging import tag_transcript
from palier.analysis.schemas import ItemProposal
from palier.schemas import Language

CATALOG_ITEM_CONFIDENCE = 0.9
UNKNOWN_ITEM_CONFIDENCE = 0.6


def is_chatter(mention: Mention, observation: Observation) -> bool:
    """True for an item that is only named in passing, as in "can you open the window"."""
    kinds = {phrase.kind for phrase in (*mention.prefix, *mention.body) if not phrase.item_key}
    is_definite = get_phrase(mention.prefix, 0).kind == Kind.DETERMINER  # "Pass the white chair."
    descriptive_kinds = DEFECTS if is_definite else {*DEFECTS, Kind.ATTRIBUTE}
    is_described = observation.condition or kinds & descriptive_kinds
    return mention.is_incidental and not is_described and observation.quantity == 1


def build_proposal(mention: Mention, observation: Observation) -> ItemProposal:
    return ItemProposal(
        name=mention.name,
        quantity=observation.quantity,
        condition=observation.condition or "good",
        condition_assessed=observation.condition is not None,
        description=observation.description,
        confidence=CATALOG_ITEM_CONFIDENCE if mention.is_catalog_name else UNKNOWN_ITEM_CONFIDENCE,
    )


def structure_transcript(transcript: str, language: Language) -> list[ItemProposal]:
    phrases = disambiguate_phrases(tag_transcript(transcript, language), language)
    phrases = resolve_anaphora(resolve_negations(apply_corrections(phrases)))
    mentions = split_mentions(phrases, language)
    observations = [read_observation(mention) for mention in mentions]
    share_summaries(mentions, observations)
    share_conditions(mentions, observations)
    return [
        build_proposal(mention, observation)
        for mention, observation in zip(mentions, observations, strict=True)
        if not is_chatter(mention, observation)
    ]
