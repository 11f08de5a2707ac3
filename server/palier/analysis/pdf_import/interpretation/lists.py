"""Reads a paragraph in which separators set names apart from values: "Sol : parquet, neuf"."""

import re
from dataclasses import replace

from palier.analysis.pdf_import.interpretation.conditions import (
    Legend,
    extract_rating,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.entries import (
    ATTRIBUTE_LABEL,
    Entry,
    create_entry,
    parse_count,
)
from palier.analysis.pdf_import.interpretation.prose import read_prose
from palier.analysis.pdf_import.interpretation.vocabulary import (
    find_leading_item,
    fold_text,
    parse_room_name,
)
from palier.catalog.lookup import find_item

MAX_LABEL_WORD_COUNT = 6
BULLET = re.compile(r"\s*(?:[•*·●■>→–—-]|\d{1,2}[.)]\s|o\s)\s*")
LABELLED_TEXT = re.compile(
    r"(?P<label>[^:;.]{2,50}?)(?:\s*[:=|→]\s*|\s[–—·-]\s)[|\s]*(?P<value>.*)"
)
_NEXT_LABEL = re.compile(r"[;.,|]\s+(?=([^:;,.]{2,30}):)")
_BRACKETED = re.compile(r"\s*[\[(]([^\[\]()]+)[\])]")
_WEAK_SEPARATOR = re.compile(r",\s|\s/\s")
_ARTICLE = re.compile(r"l'|(?:les?|la|une?|des|au|the|dans) ")


def read_paragraph(text: str, legend: Legend, previous: Entry | None) -> list[Entry]:
    """A paragraph without a label is prose. One that names no item describes `previous`."""
    bullet = BULLET.match(text)
    text = _mark_label_end(text[bullet.end() :] if bullet else text, legend)
    labelled = LABELLED_TEXT.match(text)
    if not labelled or not _is_label(labelled["label"], legend):
        return read_prose(text, legend, None if bullet else previous, is_list_item=bool(bullet))
    label, value = labelled["label"], labelled["value"]
    if entries := _read_room_list(label, value, legend) or _read_condition_list(
        label, value, legend
    ):
        return entries

    next_label = next(filter(_labels_item, _NEXT_LABEL.finditer(value)), None)
    own_text, prose = _split_after_rating(
        value[: next_label.start()] if next_label else value, legend
    )
    entry = _read_labelled_entry(label, own_text, legend)
    entries = [entry] if entry.rating or find_leading_item(entry.name) or bullet else []
    if prose:
        entries += read_prose(prose, legend, entry)
    if next_label:
        entries += read_paragraph(value[next_label.end() :], legend, None)
    if previous and not entries:
        previous.add_note(text)
    return entries


def _is_label(text: str, legend: Legend) -> bool:
    is_clause = "," in text and extract_rating(text, legend)[0]
    return len(text.split()) <= MAX_LABEL_WORD_COUNT and not is_clause


def _read_room_list(label: str, value: str, legend: Legend) -> list[Entry]:
    """Read "Cuisine : sol neuf, murs usagés". In "Bureau : bois, neuf", the label is an item."""
    room_name = parse_room_name(label)
    entries = read_paragraph(value, legend, None) if room_name else []
    if len(entries) < (2 if room_name and find_leading_item(room_name) else 1):
        return []
    entries[0].room_name = room_name
    return entries


def _read_condition_list(label: str, value: str, legend: Legend) -> list[Entry]:
    """Read "Bon état : sol, murs, plafond", and the sentences that follow it."""
    rating, rest = extract_rating(label, {})
    if not rating or rest:
        return []
    names, _, following = value.partition(". ")
    entries = [replace(create_entry(name), rating=rating) for name in names.split(",")]
    if not any(find_item(entry.name) for entry in entries):
        return []
    return entries + (read_paragraph(following, legend, entries[-1]) if following else [])


def _read_labelled_entry(label: str, value: str, legend: Legend) -> Entry:
    rating, name = extract_rating(label, {})
    entry = create_entry(name or label)
    entry.rating = rating if name else None
    if ATTRIBUTE_LABEL.match(fold_text(value)):
        entry.add_attributes(value, legend)
        return entry
    count, _, rest = value.partition(",")
    if count.strip().isdigit():
        entry.quantity, value = parse_count(count), rest
    entry.add_text(value, legend)
    return entry


def _mark_label_end(text: str, legend: Legend) -> str:
    """Put a colon after the name in "Sol (bon état) rayé", "[Neuf] Sol" and "Sol État : bon"."""
    name = re.split(r"[:;=|]|\.\s|\s[–—-]\s", text, maxsplit=1)[0]
    for match in _BRACKETED.finditer(name):
        if not extract_rating(match[1], legend)[0]:
            continue
        before, after = text[: match.start()], text[match.end() :]
        if not before:
            before, _, after = after.partition(":")
        return f"{before} : {match[1]}, {after}"
    for space in re.finditer(" (?=[A-ZÉ])", name):
        if ATTRIBUTE_LABEL.match(fold_text(text), space.end()):
            return f"{text[: space.start()]} :{text[space.start() :]}"
    is_weakly_separated = _WEAK_SEPARATOR.search(name) and _lists_values(text, legend)
    return _WEAK_SEPARATOR.sub(" : ", text, count=1) if is_weakly_separated else text


def _lists_values(text: str, legend: Legend) -> bool:
    """Whether `text` is about one item, as "Sol / parquet / neuf" is, and is not a sentence."""
    name, *values = _WEAK_SEPARATOR.split(re.split("[;|]", text)[0])
    is_sentence = "." in text.rstrip(".") or _ARTICLE.match(fold_text(text))
    if is_sentence or extract_rating(name, legend)[0]:
        return False
    return any(parse_rating(value, legend) for value in values) and (
        sum(entry.rating is not None for entry in read_prose(text, legend, None)) <= 1
    )


def _labels_item(label: re.Match[str]) -> bool:
    """A label outside the catalog names an item when it starts a sentence that has a rating."""
    if find_leading_item(label[1]):
        return True
    sentence = label.string[label.end() :].partition(".")[0]
    is_attribute = ATTRIBUTE_LABEL.match(fold_text(sentence))
    return bool(label[1][0].isupper() and not is_attribute and extract_rating(sentence, {})[0])


def _split_after_rating(text: str, legend: Legend) -> tuple[str, str]:
    """Split off the sentences that follow the rating, if they rate other items."""
    for end in re.finditer(r"\.\s+", text):
        before, after = text[: end.start()], text[end.end() :]
        if extract_rating(before, legend)[0]:
            is_prose = any(entry.rating for entry in read_prose(after, legend, None))
            return (before, after) if is_prose else (text, "")
    return text, ""
