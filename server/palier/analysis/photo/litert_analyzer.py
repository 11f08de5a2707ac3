"""The default analyzer. It recognises items on the CPU, and cannot judge their condition."""

from collections.abc import Iterable
from dataclasses import replace
from pathlib import Path

import numpy as np
from PIL.Image import Image

from palier.analysis.photo import networks, weights
from palier.analysis.photo.colours import describe_colour
from palier.analysis.photo.networks import Network, Sighting
from palier.analysis.schemas import ItemProposal
from palier.catalog.lookup import get_items_by_key
from palier.catalog.models import CatalogRoomType
from palier.schemas import Language

WORKING_SIZE = (640, 640)
MIN_SIDE_LENGTH = 32
MIN_LUMINANCE_DEVIATION = 2
UNSPECIFIC_ROOM_KEYS = {"other", "inventory"}
WASHROOM_KEYS = {"bathroom", "shower_room", "toilet"}
WASHROOM_ITEM_KEYS = {"toilet_bowl", "bathtub", "shower"}
# The segmenter has no sanitary class, and labels toilets and basins as these.
WASHROOM_CONFUSIONS = {"chair", "table", "armchair", "sofa", "bed"}
# Their pixels show what is behind, in front or around them.
COLOURLESS_ITEM_KEYS = {"window", "mirror", "television", "lawn", "sink", "washbasin"}


def merge_sightings(sightings: Iterable[Sighting]) -> dict[str, Sighting]:
    merged: dict[str, Sighting] = {}
    for sighting in sightings:
        first = merged.setdefault(sighting.item_key, sighting)
        merged[sighting.item_key] = replace(
            first,
            confidence=max(first.confidence, sighting.confidence),
            count=max(first.count, sighting.count),
        )
    return merged


def filter_by_room(sightings: dict[str, Sighting], room_key: str | None) -> list[Sighting]:
    """Drop what is implausible in the room, and name a washroom's sink a washbasin."""
    is_washroom = room_key in WASHROOM_KEYS or (
        room_key is None and bool(WASHROOM_ITEM_KEYS & sightings.keys())
    )
    kept = []
    for sighting in sightings.values():
        item_key = "washbasin" if is_washroom and sighting.item_key == "sink" else sighting.item_key
        room_keys = get_items_by_key()[item_key].room_types
        is_plausible = room_key is None or not room_keys or room_key in room_keys
        if is_plausible and not (is_washroom and item_key in WASHROOM_CONFUSIONS):
            kept.append(replace(sighting, item_key=item_key))
    return kept


def build_proposal(sighting: Sighting, language: Language) -> ItemProposal:
    pixels = None if sighting.item_key in COLOURLESS_ITEM_KEYS else sighting.pixels
    return ItemProposal(
        name=get_items_by_key()[sighting.item_key].name.get_text(language),
        quantity=sighting.count,
        condition="good",
        condition_assessed=False,
        description="" if pixels is None else describe_colour(pixels, language),
        confidence=round(sighting.confidence, 2),
    )


class LiteRtAnalyzer:
    def __init__(self, model_directory: Path | None) -> None:
        self._segmenter = Network(weights.locate_model(weights.SEGMENTER, model_directory))
        self._detector = Network(weights.locate_model(weights.DETECTOR, model_directory))
        self._classifier = Network(weights.locate_model(weights.CLASSIFIER, model_directory))

    def analyze_photo(
        self, image: Image, language: Language, room_type: CatalogRoomType | None
    ) -> list[ItemProposal]:
        if min(image.size) < MIN_SIDE_LENGTH:
            return []
        image = image.copy()
        image.thumbnail(WORKING_SIZE)
        if np.asarray(image.convert("L")).std() < MIN_LUMINANCE_DEVIATION:
            return []  # The segmenter labels even a covered lens as a wall.
        sightings = merge_sightings(
            [
                *networks.segment_surfaces(self._segmenter, image),
                *networks.detect_objects(self._detector, image),
                *networks.classify_crops(self._classifier, image),
            ]
        )
        room_key = (
            room_type.key if room_type and room_type.key not in UNSPECIFIC_ROOM_KEYS else None
        )
        return [build_proposal(item, language) for item in filter_by_room(sightings, room_key)]
