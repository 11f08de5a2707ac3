"""Turns sections into proposed rooms."""

import re
from dataclasses import dataclass

from palier.analysis.pdf_import.interpretation.entries import Entry, join_split_entries
from palier.analysis.pdf_import.interpretation.sections import Section
from palier.analysis.pdf_import.interpretation.vocabulary import (
    count_letters,
    find_leading_item,
    find_leading_room_type,
    fold_text,
)
from palier.analysis.pdf_import.schemas import ImportedItem, ImportedRoom
from palier.catalog.lookup import build_lookup_key
from palier.schemas import MAX_TEXT_LENGTH, Language

_DEFAULT_ROOM_NAMES: dict[Language, str] = {"fr": "Logement", "en": "Whole property"}
_ACRONYMS = {"WC", "W.C", "W.C.", "VMC", "TV", "SDB", "SDE", "PVC", "RDC", "RJ45", "DAAF"}
_OVERALL_RATING = re.compile(
    r"etat (?:general|global|de la piece)|proprete|(?:overall|general) condition"
)
_LABEL_NAMES = ("element", "designation", "surface", "superficie", "etage")
_OCR_CONFIDENCE_FACTOR = 0.8


@dataclass
class _Room:
    name: str | None
    entries: list[Entry]


def build_rooms(
    sections: list[Section], language: Language, has_title: bool, is_scanned: bool
) -> list[ImportedRoom]:
    """Returns no room unless the document is a condition report or an inventory."""
    if any(
        entry.rating for section in sections if not section.is_summary for entry in section.entries
    ):
        sections = [section for section in sections if not section.is_summary]
    rooms = [room for section in sections for room in _split_by_room_name(section)]
    rooms = [room for room in rooms if _is_plausible(room) and not _is_overview(room, rooms)]
    rooms = _merge_continued_rooms(rooms)
    entries = [entry for room in rooms for entry in room.entries]
    has_condition_column = any(section.has_condition_column for section in sections)
    if not _is_report(entries, has_title, has_condition_column):
        return []
    if any(entry.is_filled for entry in entries):
        # A form prints more rooms than the property has.
        rooms = [room for room in rooms if any(entry.is_filled for entry in room.entries)]
    return [
        ImportedRoom(
            name=format_name(room.name) if room.name else _DEFAULT_ROOM_NAMES[language],
            room_type=find_leading_room_type(room.name or "") or "other",
            items=[_build_item(entry, is_scanned) for entry in room.entries if entry.quantity != 0],
        )
        for room in rooms
    ]


def _split_by_room_name(section: Section) -> list[_Room]:
    rooms: dict[str | None, _Room] = {}
    name = section.name if section.kind == "room" else None
    for entry in join_split_entries(section.entries):
        name = entry.room_name or name
        rooms.setdefault(name, _Room(name, [])).entries.append(entry)
    for room in rooms.values():
        named = [entry for entry in room.entries if _has_item_name(entry)]
        items = [entry for entry in named if not _OVERALL_RATING.match(fold_text(entry.name))]
        room.entries = items or named
    return list(rooms.values())


def _has_item_name(entry: Entry) -> bool:
    """False for a label such as "Surface", and for unrated fragments such as "Le / à"."""
    name = entry.name
    if count_letters(name) < 2 or build_lookup_key(name) in _LABEL_NAMES:
        return False
    has_word = any(count_letters(word) >= 3 for word in name.split())
    return bool(has_word or entry.rating or entry.quantity or find_leading_item(name))


def _is_plausible(room: _Room) -> bool:
    """Under an unknown heading or none, only ratings or a table of known items make a room."""
    if room.name and find_leading_room_type(room.name):
        return True
    known = [entry for entry in room.entries if find_leading_item(entry.name)]
    rated_count = sum(entry.rating is not None for entry in room.entries)
    is_list = len(known) >= 3 and all(entry.is_structured for entry in known)
    return rated_count >= (1 if room.name else 2) or is_list


def _is_overview(room: _Room, rooms: list[_Room]) -> bool:
    """Whether `room` is one row that rates a whole room, which has its own items elsewhere."""
    key = build_lookup_key(room.name or "")
    return [build_lookup_key(entry.name) for entry in room.entries] == [key] and any(
        build_lookup_key(other.name or "") == key and len(other.entries) > 1 for other in rooms
    )


def _merge_continued_rooms(rooms: list[_Room]) -> list[_Room]:
    """Merge rooms of the same name, unless they list the same items and so are two rooms.

    A table that names the room on each row and repeats its items is a summary, and is dropped.
    """
    merged: list[_Room] = []
    for room in rooms:
        key = build_lookup_key(room.name or "")
        namesakes = [other for other in merged if build_lookup_key(other.name or "") == key]
        if not namesakes:
            merged.append(room)
            continue
        known_names = {build_lookup_key(entry.name) for entry in namesakes[-1].entries}
        new_entries = [e for e in room.entries if build_lookup_key(e.name) not in known_names]
        if len(new_entries) > len(room.entries) / 2 or room.name is None:
            namesakes[-1].entries += room.entries
        elif (
            any(entry.rating for entry in room.entries)
            and not room.entries[0].room_name
            and len(room.entries) > len(namesakes[-1].entries) / 2
        ):
            merged.append(room)
    return merged


def _is_report(entries: list[Entry], has_title: bool, has_condition_column: bool) -> bool:
    known_count = sum(find_leading_item(entry.name) is not None for entry in entries)
    rated_count = sum(entry.rating is not None for entry in entries)
    structured_count = sum(entry.is_structured for entry in entries)
    if known_count == 0 or known_count < 0.2 * len(entries):
        return has_title and has_condition_column and any(entry.room_name for entry in entries)
    if has_condition_column:
        return True
    if has_title:
        return rated_count >= 0.3 * len(entries) or structured_count >= 0.7 * len(entries)
    return rated_count >= max(3, 0.5 * len(entries))


def format_name(text: str) -> str:
    if text.isupper():
        text = " ".join(word if word in _ACRONYMS else word.lower() for word in text.split())
    return (text[:1].upper() + text[1:])[:MAX_TEXT_LENGTH]


def _build_item(entry: Entry, is_scanned: bool) -> ImportedItem:
    catalog_item = find_leading_item(entry.name)
    details = [entry.rating.note if entry.rating else "", *entry.details]
    confidence = (
        0.5 + 0.3 * bool(entry.rating) + 0.1 * bool(catalog_item) + 0.05 * entry.is_structured
    )
    return ImportedItem(
        name=format_name(entry.name),
        quantity=entry.quantity or 1,
        condition=entry.rating.condition if entry.rating else "good",
        condition_assessed=entry.rating is not None,
        description=". ".join(text[0].upper() + text[1:] for text in details if text)[
            :MAX_TEXT_LENGTH
        ],
        confidence=round(confidence * (_OCR_CONFIDENCE_FACTOR if is_scanned else 1), 2),
        catalog_key=catalog_item.key if catalog_item else None,
        category=catalog_item.category if catalog_item else "equipment",
        is_blank=not entry.is_filled,
    )
