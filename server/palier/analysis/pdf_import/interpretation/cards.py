"""Reads items whose name is a title, with their values beside or below it: cards and tiles."""

import re
from dataclasses import dataclass, field, replace

from palier.analysis.pdf_import.interpretation.conditions import (
    CONDITION_LABEL,
    Legend,
    extract_rating,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.entries import (
    ATTRIBUTE_LABEL,
    Entry,
    create_entry,
    is_unfinished,
    join_wrapped_text,
    parse_count,
)
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.styles import split_leading_run
from palier.analysis.pdf_import.interpretation.table.columns import find_role, is_move_out
from palier.analysis.pdf_import.interpretation.ticks import read_options
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SEPARATORS,
    count_letters,
    find_leading_item,
    fold_text,
)
from palier.analysis.pdf_import.page import (
    CHECKED_BOX,
    EMPTY_BOX,
    Page,
    TextBox,
    TextStyle,
    merge_boxes,
)
from palier.catalog.lookup import find_item

_MAX_TITLE_WORD_COUNT = 8
_NOT_A_TITLE = re.compile(rf":|^[{CHECKED_BOX}{EMPTY_BOX}\[]")
_FLAG_VALUE = re.compile(r"propre|sale|oui|non|clean|fonctionne|non teste")


@dataclass
class _Card:
    title: TextBox
    phrases: list[TextBox] = field(default_factory=list)


def read_cards(lines: list[Line], style: TextStyle, page: Page, legend: Legend) -> list[Entry]:
    """`style` is that of the titles. What precedes the first title is an entry without a name."""
    runs = [split_leading_run(phrase) for line in lines for phrase in line.phrases]
    phrases = [part for parts in runs for part in parts if part]
    cards = _find_titles(phrases, style, legend)
    leading = _Card(TextBox("", 0, 0, 0, 0))
    title_words = {word for card in cards for word in card.title.words}
    for phrase in phrases:
        if phrase.words[0] not in title_words:
            owner = _find_badge_owner(phrase, phrases, cards, legend) or _find_owner(phrase, cards)
            (owner or leading).phrases.append(phrase)

    entries = [_read_card(leading, page, legend)]
    for card in cards:
        entry = _read_card(card, page, legend)
        # The values of the last card may be on the next page.
        is_item = entry.rating or find_item(entry.name) or card is cards[-1]
        if is_item or (style.is_bold and entry.is_filled):
            entries.append(entry)
        else:
            entries[-1].add_note(" ".join([entry.name, *entry.details]))
    return entries


def _find_titles(phrases: list[TextBox], style: TextStyle, legend: Legend) -> list[_Card]:
    cards: list[_Card] = []
    for phrase in phrases:
        if not phrase.style.matches(style) or not _may_be_title(phrase, phrases, legend):
            continue
        owner = _find_owner(phrase, cards)
        if owner and _continues_title(owner.title, phrase):
            owner.title = merge_boxes([owner.title, phrase])
        elif not (owner and _describes_owner(phrase, owner, phrases, legend)):
            cards.append(_Card(phrase))
    return cards


def _may_be_title(phrase: TextBox, phrases: list[TextBox], legend: Legend) -> bool:
    text = phrase.text.strip(SEPARATORS)
    if count_letters(text) < 2 or len(text.split()) > _MAX_TITLE_WORD_COUNT:
        return False
    if _NOT_A_TITLE.search(text) or _is_label(phrase) or extract_rating(text, legend)[0]:
        return False
    return bool(phrase.is_bold and find_leading_item(text)) or _find_label(phrase, phrases) is None


def _is_label(phrase: TextBox) -> bool:
    """Whether `phrase` names an attribute, such as "État" or "Matériau"."""
    text = phrase.text.rstrip(" :")
    if len(text) < 3 or len(text.split()) > 3 or ":" in text:
        return False
    is_value = _FLAG_VALUE.fullmatch(fold_text(text)) or parse_rating(text, {})
    return find_role(text) not in (None, "name", "room") and not (
        is_value or find_leading_item(text)
    )


def _find_label(value: TextBox, phrases: list[TextBox]) -> TextBox | None:
    """The label on the left of `value`, or else the one right above it."""
    index = phrases.index(value)
    if index and _is_beside(phrases[index - 1], value) and _is_label(phrases[index - 1]):
        return phrases[index - 1]
    for position in range(max(0, index - 8), index):
        label, following = phrases[position], phrases[position + 1]
        is_above = -3 < value.top - label.bottom < 0.7 * value.height and (
            abs(label.left - value.left) < 10 or abs(label.centre_x - value.centre_x) < 5
        )
        has_value = _is_beside(label, following) and not _is_label(following)
        is_distinct = not label.text.endswith(":") and not label.style.matches(value.style)
        if is_above and is_distinct and _is_label(label) and not has_value:
            return label
    return None


def _is_beside(first: TextBox, second: TextBox) -> bool:
    return abs(first.centre_y - second.centre_y) < 0.6 * max(first.height, second.height)


def _find_badge_owner(
    phrase: TextBox, phrases: list[TextBox], cards: list[_Card], legend: Legend
) -> _Card | None:
    """The card whose title is right under `phrase`, if that is a rating which starts a card."""
    if not parse_rating(phrase.text, legend) or any(
        _is_right_below(box, phrase) for box in phrases
    ):
        return None
    return next((card for card in cards if _is_right_below(phrase, card.title)), None)


def _find_owner(phrase: TextBox, cards: list[_Card]) -> _Card | None:
    """In the nearest row of cards above `phrase`, the card in whose column it is."""
    above = [card for card in cards if card.title.top < phrase.centre_y + 0.3 * phrase.height]
    if not above:
        return None
    row = [card for card in above if above[-1].title.top - card.title.top < 0.8 * phrase.height]
    row.sort(key=lambda card: card.title.left)
    overlapping = [c for c in row if phrase.measure_overlap(c.title.left, c.title.right) > 0]
    on_left = [card for card in row if card.title.left < phrase.left + 10]
    return (overlapping[:1] or on_left[-1:] or row)[0]


def _is_right_below(above: TextBox, phrase: TextBox) -> bool:
    is_close = -3 < phrase.top - above.bottom < 0.35 * phrase.height
    return is_close and phrase.measure_overlap(above.left, above.right) > 0


def _continues_title(title: TextBox, phrase: TextBox) -> bool:
    is_wrapped = is_unfinished(title.text) or (
        not phrase.text[0].isupper() and phrase.text[0] not in SEPARATORS
    )
    return is_wrapped and _is_right_below(title, phrase)


def _describes_owner(phrase: TextBox, owner: _Card, phrases: list[TextBox], legend: Legend) -> bool:
    """Where all text has one style, the line right under a title is its material or a remark."""
    return phrase.text[0].islower() or (
        not phrase.is_bold
        and _is_right_below(owner.title, phrase)
        and not any(
            _is_beside(other, owner.title) and extract_rating(other.text, legend)[0]
            for other in phrases
        )
    )


def _join_wrapped_ratings(phrases: list[TextBox]) -> list[TextBox]:
    joined: list[TextBox] = []
    for phrase in phrases:
        for index, above in enumerate(joined):
            labels = CONDITION_LABEL.finditer(fold_text(f"{above.text} {phrase.text}"))
            is_cut = any(label.start() < len(above.text) < label.end() for label in labels)
            is_cut &= phrase.text[0].islower() or phrase.text.isupper()
            if is_cut and above.style == phrase.style and _is_right_below(above, phrase):
                joined[index] = replace(above, text=f"{above.text} {phrase.text}")
                break
        else:
            joined.append(phrase)
    return joined


def _read_card(card: _Card, page: Page, legend: Legend) -> Entry:
    entry = create_entry(card.title.text)
    phrases = _join_wrapped_ratings(card.phrases)
    if options := read_options(phrases, page, legend):
        entry.rating = options[0]
        entry.add_note(" ".join(word.text for word in options[1]))
        return entry
    texts: list[str] = []
    for phrase in phrases:
        if _is_label(phrase):
            continue
        label = _find_label(phrase, phrases)
        role = find_role(label.text.rstrip(" :")) if label else None
        if label and role == "flag":
            entry.add_detail(f"{label.text.rstrip(' :')} : {phrase.text}")
        elif role == "quantity":
            entry.quantity = parse_count(phrase.text)
        elif role == "condition" or (not label and parse_rating(phrase.text, legend)):
            rating, rest = extract_rating(phrase.text, legend)
            # Without a label, a second rating is the later one only beside the title.
            if rating and (label or not entry.rating or phrase.top < card.title.bottom):
                entry.rating = rating
                entry.is_move_out = label is not None and is_move_out(label.text)
            entry.add_detail(rest)
        elif ATTRIBUTE_LABEL.match(fold_text(phrase.text)):
            entry.add_attributes(phrase.text, legend)
        elif texts and phrase.text[0].islower():
            texts[-1] = join_wrapped_text([texts[-1], phrase.text])
        else:
            texts.append(phrase.text)
    for text in texts:
        entry.add_text(text, legend)
    return entry
