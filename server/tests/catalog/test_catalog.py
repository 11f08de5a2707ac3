from collections import Counter

import pytest

from palier.catalog.lookup import build_lookup_key, find_condition, find_item, find_room_type
from palier.catalog.models import get_catalog


@pytest.mark.parametrize("text", ["Fenêtre", "FENETRES", " fenêtre : ", "window", "fenettre"])
def test_finds_an_item_as_people_write_it(text):
    assert find_item(text).key == "window"


def test_finds_no_item_for_an_unknown_name():
    assert find_item("aquarium") is None


@pytest.mark.parametrize("text", ["Chambre 2", "chambre n° 1", "Bedroom"])
def test_finds_a_numbered_room(text):
    assert find_room_type(text).key == "bedroom"


def test_a_negated_condition_is_not_its_opposite():
    assert (find_condition("BON ETAT"), find_condition("non bon état")) == ("good", None)


@pytest.mark.parametrize("language", ["fr", "en"])
def test_each_term_names_one_item(language):
    term_counts = Counter(
        key
        for item in get_catalog().items
        for key in set(
            map(build_lookup_key, [item.name.get_text(language), *getattr(item.synonyms, language)])
        )
    )

    assert [term for term, count in term_counts.items() if count > 1] == []


def test_every_referenced_key_exists():
    catalog = get_catalog()
    item_keys = {item.key for item in catalog.items}

    for room_type in catalog.room_types:
        assert {*room_type.default_items, *room_type.furniture_items} <= item_keys
    for item in catalog.items:
        assert set(item.materials) <= {material.key for material in catalog.materials}
        assert set(item.defects) <= {defect.key for defect in catalog.defects}
        assert set(item.room_types) <= {room_type.key for room_type in catalog.room_types}
