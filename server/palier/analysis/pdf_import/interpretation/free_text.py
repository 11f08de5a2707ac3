"""Reads entries from text that is not a table: titles, attributes, options, lists and prose."""

import re
from itertools import takewhile

from palier.analysis.pdf_import.interpretation.conditions import Legend, Rating, extract_rating
from palier.analysis.pdf_import.interpretation.entries import (
    ATTRIBUTE_LABEL,
    Entry,
    create_entry,
    join_wrapped_text,
)
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.lists import (
    BULLET,
    MAX_LABEL_WORD_COUNT,
    read_paragraph,
)
from palier.analysis.pdf_import.interpretation.paragraphs import group_paragraphs
from palier.analysis.pdf_import.interpretation.prose import read_prose
from palier.analysis.pdf_import.interpretation.ticks import read_options
from palier.analysis.pdf_import.interpretation.vocabulary import (
    PART_KEYS,
    find_leading_item,
    fold_text,
    is_category,
    is_report_title,
    parse_room_name,
)
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX, Page, TextBox
from palier.catalog.lookup import find_item

_BOX = re.compile(rf"[{CHECKED_BOX}{EMPTY_BOX}]|\[[xX ]?\]")
_NAME_LABEL = re.compile(r"(?:element|designation|item)\s*:\s*(?=[^:]+$)")


def read_free_text(lines: list[Line], page: Page, legend: Legend) -> list[Entry]:
    """The first entry has no name. It holds what continues the last item of the previous page."""
    paragraphs = group_paragraphs(lines, legend)
    texts = [
        join_wrapped_text([line.delimited_text for line in paragraph]) for paragraph in paragraphs
    ]
    entries = [Entry("")]
    title: Entry | None = None
    for paragraph, text, next_text in zip(paragraphs, texts, [*texts[1:], ""], strict=False):
        last = entries[-1]
        phrases = [phrase for line in paragraph for phrase in line.phrases]
        if options := read_options(phrases, page, legend):
            entries += _read_option_line(paragraph[0], *options, last)
        elif name_label := _NAME_LABEL.match(fold_text(text)):
            entries.append(create_entry(text[name_label.end() :]))
        elif ATTRIBUTE_LABEL.match(fold_text(text)) and not _is_entrance_paragraph(text):
            last.add_attributes(text, legend)
        elif last is title and not last.rating and _describes_title(text):
            last.add_text(text, legend)
        elif not extract_rating(text, legend)[0] and _is_item_title(paragraph[0], text, next_text):
            title = create_entry(text)
            entries.append(title)
        else:
            entries += read_paragraph(text, legend, last)
    return entries


def _describes_title(text: str) -> bool:
    """Whether the text under an item's name is about that item, and names no other."""
    item = find_leading_item(text)
    is_other_item = item and item.key not in (*PART_KEYS, "wall_tiles")
    is_labelled = text.endswith(":") or ":" in text[:40]
    is_rated = extract_rating(text, {})[0] is not None
    return is_rated and not (is_other_item or is_labelled or BULLET.match(text))


def _read_option_line(
    line: Line, rating: Rating | None, other_words: list[TextBox], previous: Entry
) -> list[Entry]:
    """The words before the options name an item, or are a label such as "État :"."""
    label_words = list(takewhile(lambda word: word in other_words, line.box.words))
    label, _, remark = " ".join(word.text for word in label_words).partition(":")
    is_attribute = not label or ATTRIBUTE_LABEL.match(fold_text(label.rstrip(" :") + ":"))
    entry = previous if is_attribute else create_entry(label)
    entry.rating = rating or entry.rating
    remark = " ".join([remark, *(word.text for word in other_words[len(label_words) :])])
    # OCR turns a box into one or two stray characters.
    entry.add_detail(remark if len(remark.strip()) > 2 else "")
    return [] if is_attribute else [entry]


def _is_entrance_paragraph(text: str) -> bool:
    label, _, value = text.partition(":")
    entries = read_prose(value, {}, None) if parse_room_name(label) else []
    return any(find_leading_item(entry.name) for entry in entries)


def _is_item_title(line: Line, text: str, next_text: str) -> bool:
    """Whether `text` is only the name of an item, which the following lines describe."""
    if len(text.split()) > MAX_LABEL_WORD_COUNT or re.search(r"[:,]\s*\S|\.$", text):
        return False
    if is_report_title(text):
        return False
    if ATTRIBUTE_LABEL.match(fold_text(next_text)) or _BOX.match(next_text):
        return True
    if is_category(text) and (line.box.is_bold or text.endswith(":")):
        return False
    if find_item(text) or (text.endswith(":") and find_leading_item(text)):
        return True
    is_described_below = extract_rating(next_text, {})[0] and not (
        BULLET.match(next_text) or ":" in next_text or len(read_prose(next_text, {}, None)) > 1
    )
    return bool((line.box.is_bold or text.endswith(":")) and is_described_below)
