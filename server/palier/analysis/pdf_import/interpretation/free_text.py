"""Reads entries from lists, labelled cards and prose."""

import re
from dataclasses import replace
from itertools import takewhile

from palier.analysis.pdf_import.interpretation.conditions import (
    Legend,
    Rating,
    extract_rating,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.entries import (
    ATTRIBUTE_LABEL,
    Entry,
    create_entry,
    join_wrapped_text,
    parse_count,
)
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.prose import read_prose
from palier.analysis.pdf_import.interpretation.ticks import read_options
from palier.analysis.pdf_import.interpretation.vocabulary import (
    find_leading_item,
    fold_text,
    is_category,
    is_report_title,
    parse_room_name,
)
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, Page, TextBox
from palier.catalog.lookup import find_item

_BULLET = re.compile(r"\s*(?:[•*·●■>–—-]|\d{1,2}[.)]\s|o\s)\s*")
_LABELLED = re.compile(r"(?P<label>[^:;,.]{2,45}?)(?:\s*:\s*|\s[–—-]\s|\s*→\s*)(?P<value>.*)")
_NEXT_LABEL = re.compile(r"[;.,|]\s+(?=([^:;,.]{2,30}):)")
_BOX = re.compile(rf"[{CHECKED_BOX}{EMPTY_BOX}]|\[[xX ]?\]")
_BRACKETED = re.compile(r"\s*[\[(]([^\[\]()]+)[\])]")
_MAX_LABEL_WORD_COUNT = 6


def read_free_text(
    lines: list[Line], page: Page, legend: Legend, previous: Entry | None
) -> list[Entry]:
    """`previous` receives the attributes that open `lines`, after a page break."""
    paragraphs = _group_paragraphs(lines)
    texts = [join_wrapped_text([line.text for line in paragraph]) for paragraph in paragraphs]
    entries: list[Entry] = []
    bold_title: Entry | None = None
    for paragraph, text, next_text in zip(paragraphs, texts, [*texts[1:], ""], strict=False):
        last = entries[-1] if entries else previous
        is_under_bold_title = last is bold_title and not paragraph[0].box.is_bold
        phrases = [phrase for line in paragraph for phrase in line.phrases]
        if options := read_options(phrases, page, legend):
            entries += _read_option_line(paragraph[0], *options, last)
        elif ATTRIBUTE_LABEL.match(fold_text(text)) and not _is_entrance_paragraph(text):
            if last:
                last.add_attributes(text, legend)
        elif is_under_bold_title and last and not _LABELLED.match(text):
            last.add_text(text, legend)
        elif _is_card_title(paragraph[0], text, next_text):
            entries.append(create_entry(text))
            bold_title = entries[-1] if paragraph[0].box.is_bold else None
        else:
            entries += _read_paragraph(text, legend, last)
    return entries


def _read_option_line(
    line: Line, rating: Rating | None, other_words: list[TextBox], previous: Entry | None
) -> list[Entry]:
    """The words before the options name an item, or are a label such as "État :"."""
    label_words = list(takewhile(lambda word: word in other_words, line.box.words))
    label, _, remark = " ".join(word.text for word in label_words).partition(":")
    is_attribute = not label or ATTRIBUTE_LABEL.match(fold_text(label.rstrip(" :") + ":"))
    entry = previous if is_attribute else create_entry(label)
    if entry is None:
        return []
    entry.rating = rating or entry.rating
    remark = " ".join([remark, *(word.text for word in other_words[len(label_words) :])])
    # OCR turns a box into one or two stray characters.
    entry.add_detail(remark if len(remark.strip()) > 2 else "")
    return [] if is_attribute else [entry]


def _is_entrance_paragraph(text: str) -> bool:
    label, _, value = text.partition(":")
    entries = read_prose(value, {}, None) if parse_room_name(label) else []
    return any(find_leading_item(entry.name) for entry in entries)


def _group_paragraphs(lines: list[Line]) -> list[list[Line]]:
    right_edge = max(line.box.right for line in lines)
    paragraphs = [[lines[0]]]
    for line in lines[1:]:
        above = paragraphs[-1][-1].box
        first_word = line.box.words[0]
        has_wrapped = above.right + (first_word.right - first_word.left) + 8 > right_edge
        labelled = _LABELLED.match(line.text)
        is_attribute = line.text[0].isupper() and ATTRIBUTE_LABEL.match(fold_text(line.text))
        starts_entry = (
            is_attribute
            or _BULLET.match(line.text)
            or (labelled and line.text[0].isupper() and len(labelled["label"].split()) <= 4)
        )
        is_close = line.box.top - above.bottom < 0.8 * line.box.height
        is_sentence_end = above.text.endswith(".")
        is_continuation = (line.text[0].islower() and not labelled) or (
            has_wrapped
            and len(above.text) > 45
            and (is_sentence_end or not find_leading_item(line.text) or line.text[0].islower())
        )
        if is_close and is_continuation and not starts_entry:
            paragraphs[-1].append(line)
        else:
            paragraphs.append([line])
    return paragraphs


def _is_card_title(line: Line, text: str, next_text: str) -> bool:
    """Whether `text` is only the name of an item, which the following lines describe."""
    if len(text.split()) > _MAX_LABEL_WORD_COUNT or re.search(r"[:,]\s*\S|\.$", text):
        return False
    if extract_rating(text, {})[0] or is_report_title(text):
        return False
    if ATTRIBUTE_LABEL.match(fold_text(next_text)) or _BOX.match(next_text):
        return True
    if is_category(text) and (line.box.is_bold or text.endswith(":")):
        return False
    if find_item(text):
        return True
    is_described_below = extract_rating(next_text, {})[0] and not (
        _BULLET.match(next_text) or ":" in next_text or len(read_prose(next_text, {}, None)) > 1
    )
    return bool(line.box.is_bold and is_described_below)


def _mark_label_end(text: str, legend: Legend) -> str:
    """Put a colon after the name in "Sol (bon état) rayé" and in "Sol État : bon"."""
    name = re.split(r"[:;,.]|\s[–—-]\s", text, maxsplit=1)[0]
    for match in _BRACKETED.finditer(name):
        if match.start() and parse_rating(match[1], legend):
            return f"{text[: match.start()]} : {match[1]}, {text[match.end() :]}"
    for space in re.finditer(" (?=[A-ZÉ])", name):
        if ATTRIBUTE_LABEL.match(fold_text(text), space.end()):
            return f"{text[: space.start()]} :{text[space.start() :]}"
    return text


def _labels_item(label: re.Match[str]) -> bool:
    """A label outside the catalog names an item when it starts a sentence that has a rating."""
    if find_leading_item(label[1]):
        return True
    sentence = label.string[label.end() :].partition(".")[0]
    is_attribute = ATTRIBUTE_LABEL.match(fold_text(sentence))
    return bool(label[1][0].isupper() and not is_attribute and extract_rating(sentence, {})[0])


def _read_paragraph(text: str, legend: Legend, previous: Entry | None) -> list[Entry]:
    bullet = _BULLET.match(text)
    text = text[bullet.end() :] if bullet else text
    text = _mark_label_end(text, legend)
    labelled = _LABELLED.match(text)
    if not labelled or len(labelled["label"].split()) > _MAX_LABEL_WORD_COUNT:
        return read_prose(text, legend, None if bullet else previous, is_list_item=bool(bullet))

    if room_name := parse_room_name(labelled["label"]):
        entries = _read_paragraph(labelled["value"], legend, None)
        if len(entries) > (1 if find_leading_item(room_name) else 0):
            entries[0].room_name = room_name
            return entries

    if rating := parse_rating(labelled["label"], {}):
        names = labelled["value"].rstrip(".").split(",")
        entries = [create_entry(name) for name in names]
        if any(find_item(entry.name) for entry in entries):
            return [replace(entry, rating=rating) for entry in entries]

    next_label = next(
        (match for match in _NEXT_LABEL.finditer(labelled["value"]) if _labels_item(match)),
        None,
    )
    value = labelled["value"][: next_label.start()] if next_label else labelled["value"]
    rating, name = extract_rating(labelled["label"], {})
    entry = create_entry(name or labelled["label"])
    entry.rating = rating if name else None
    if ATTRIBUTE_LABEL.match(fold_text(value)):
        entry.add_attributes(value, legend)
    else:
        count, _, rest = value.partition(",")
        if count.strip().isdigit():
            entry.quantity, value = parse_count(count), rest
        entry.add_text(value, legend)
    entries = [entry] if entry.rating or find_leading_item(entry.name) or bullet else []
    if next_label:
        entries += _read_paragraph(labelled["value"][next_label.end() :], legend, None)
    return entries
