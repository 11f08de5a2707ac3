"""An item as one of the layout readers found it."""

import re
from dataclasses import dataclass, field, replace
from itertools import pairwise

from text_to_num import text2num

from palier.analysis.pdf_import.interpretation.conditions import (
    Legend,
    Rating,
    extract_rating,
    is_material,
)
from palier.analysis.pdf_import.interpretation.table.columns import is_move_out
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SEPARATORS,
    find_leading_item,
    fold_text,
    is_category,
    parse_room_name,
)
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX

ATTRIBUTE_LABEL = re.compile(
    r"\W*(?:(?P<condition>etat(?: general| d'usure| (?:d'|a l'|de |a la )?(?:entree|sortie))?"
    r"|condition|entree|sortie|usure|(?:check|move).(?:in|out))"
    r"|(?P<quantity>quantite|qte|nombre|quantity|qty)"
    r"|(?P<kept>proprete|fonctionnement|cleanliness)"
    r"|a noter|obs\.?|observations?|commentaires?|remarques?|descriptions?|descriptif|nature"
    r"|revetement|materiaux?|couleur|type|details?|defauts?|comments?|notes?|marque)\s*:\s*"
)
_QUANTITY_IN_NAME = re.compile(
    r"^(\d{1,3})\s*[x×]?\s+(?=[^\W\d])|\s*(?:\(\s*[x×]?\s*(\d{1,3})\s*\)|\s[x×]\s?(\d{1,3}))$"
)
QUANTITY_FIELD = re.compile(r"(?i)\s*\((?:nombre|nb|quantit[ée]|qt[ée])[\s:)]*(\d{1,3})?[\s)]*$")
"""The blank that a form prints after a name, filled or not: "Prises (nombre : 2)"."""
_CAPTION = re.compile(r"^(?:photos?|fig\w*|ref)\W+(?:n\W+)?\d|- photo \d")
_UNFINISHED_NAME = re.compile(r"(?:[/,(&+-]|\b(?:de|du|des|et|ou|à|au|aux|en|sous|of|and|d['’]))$")
_CONDITION_AFFIX = re.compile(
    r"^etat (?:du |des |de l'|de la )(?!piece|lieux|logement)|\s[–—-] etat$"
)
_PATH_SEPARATOR = re.compile(r"\s[>›–—-]\s")
_QUANTITY_IN_TEXT = re.compile(r"(?i)\(?\b(?:quantit[ée]|qt[ée]|nombre|qty)\s*:?\s*(\d{1,3})\b\)?")


@dataclass
class Entry:
    name: str
    rating: Rating | None = None
    quantity: int | None = None
    details: list[str] = field(default_factory=list)
    room_name: str | None = None
    """Set when the entry's row or sentence names a room, instead of a heading."""
    is_structured: bool = True
    """True for a table row or a labelled line, and False for a sentence."""
    follows_break: bool = False
    """True for the first entry of a page or of a column."""
    is_move_out: bool = False
    """True when `rating` has a move-out label, such as "Sortie"."""

    @property
    def is_filled(self) -> bool:
        return bool(self.rating or self.quantity is not None or self.details)

    def add_detail(self, text: str) -> None:
        text = re.sub(f"[{CHECKED_BOX}{EMPTY_BOX}]", "", text).strip(SEPARATORS)
        text = re.sub(r"^\(([^()]*)\)$", r"\1", text)
        if any(character.isalnum() for character in text):
            self.details.append(text)

    def add_part(self, part: "Entry") -> None:
        is_later_phase = part.is_move_out and not self.is_move_out
        if part.rating and (is_later_phase or not self.rating):
            self.rating, self.is_move_out = part.rating, part.is_move_out
        self.quantity = self.quantity if part.quantity is None else part.quantity
        self.details += part.details

    def add_note(self, text: str) -> None:
        """Add a line that is printed under the item, unless it is a caption or a category."""
        label = ATTRIBUTE_LABEL.match(fold_text(text))
        if not is_caption(text) and not is_category(text):
            self.add_detail(text[label.end() :] if label and not label["kept"] else text)

    def add_text(self, text: str, legend: Legend) -> None:
        """Add running text, from which a missing rating and quantity are taken."""
        if self.quantity is None and (match := _QUANTITY_IN_TEXT.search(text)):
            self.quantity = int(match[1])
            text = text.replace(match[0], "")
        if self.rating is None:
            self.rating, text = extract_rating(text, legend)
        self.add_detail(text)

    def add_attributes(self, text: str, legend: Legend) -> None:
        """Add text that starts with a label, as in "Nature : bois. État : neuf"."""
        labels = list(re.finditer(rf"(?<!\w)(?=\w){ATTRIBUTE_LABEL.pattern}", fold_text(text)))
        for label, end in zip(
            labels, [*(label.start() for label in labels[1:]), None], strict=False
        ):
            value = text[label.end() : end]
            if label["condition"]:
                rating, value = extract_rating(value.strip(SEPARATORS), legend)
                if rating:
                    self.rating, self.is_move_out = rating, is_move_out(label["condition"])
                self.add_detail(value)
            elif label["quantity"]:
                self.quantity = parse_count(value.strip(" -–|,;."))
            else:
                self.add_detail(text[label.start() : end] if label["kept"] else value)


def create_entry(label: str) -> Entry:
    """Create an entry from a name that may include a room, a count or a material.

    Examples: "Séjour > Chaises (x4)" and "Sol (parquet)".
    """
    name = re.sub(
        rf"^\s*\d+(?:\.\d+)*[.)]\s|^\d+(?:\.\d+)+\s|^[a-z][.)]\s|^[■●]|[{CHECKED_BOX}{EMPTY_BOX}]",
        "",
        label,
    )
    name = name.strip(SEPARATORS)
    if affix := _CONDITION_AFFIX.search(fold_text(name)):
        name = name[: affix.start()] + name[affix.end() :]
    path = _PATH_SEPARATOR.split(name, maxsplit=1)
    room_name = parse_room_name(path[0]) if len(path) == 2 else None
    if room_name and (
        re.search("[>›]", name) or find_leading_item(path[1]) or not find_leading_item(room_name)
    ):
        return replace(create_entry(path[1]), room_name=room_name)
    if match := QUANTITY_FIELD.search(name):
        return Entry(name[: match.start()], quantity=int(match[1]) if match[1] else None)
    if match := _QUANTITY_IN_NAME.search(name):
        quantity = int(next(group for group in match.groups() if group))
        return Entry(name.replace(match[0], "", 1).strip(SEPARATORS), quantity=quantity)
    if (match := re.fullmatch(r"(.+?) \((.+)\)", name)) and is_material(match[2]):
        return Entry(match[1], details=[match[2]])
    return Entry(name)


def join_split_entries(entries: list[Entry]) -> list[Entry]:
    """Join the parts of each item that a page break or a column break separated."""
    joined: list[Entry] = []
    for entry, following in pairwise([*entries, None]):
        assert entry is not None
        previous = joined[-1] if joined else None
        if previous and entry.name and _continues_name(previous, entry):
            previous.name = join_wrapped_text([previous.name, entry.name])
            previous.add_part(entry)
        elif previous and not previous.rating and entry.follows_break and _is_covering(entry.name):
            previous.add_detail(entry.name)
            previous.add_part(entry)
        elif entry.name:
            joined.append(entry)
        elif previous and following and _precedes_name(previous, entry, following):
            following.add_part(entry)
        elif previous:
            previous.add_part(entry)
    return joined


def _continues_name(previous: Entry, entry: Entry) -> bool:
    is_lower_case = entry.name[0].islower() and previous.name[0].isupper()
    is_incomplete = previous.rating is None or entry.rating is None
    return entry.follows_break and is_incomplete and (is_lower_case or is_unfinished(previous.name))


def _precedes_name(previous: Entry, part: Entry, following: Entry) -> bool:
    """Whether `part`, which has no name, holds the rating of `following`."""
    completes_previous = part.is_move_out and not previous.is_move_out
    return bool(previous.rating and part.rating and not following.rating and not completes_previous)


def _is_covering(name: str) -> bool:
    return bool(name) and is_material(name) and not find_leading_item(name)


def is_caption(text: str) -> bool:
    return _CAPTION.search(fold_text(text)) is not None


def is_unfinished(name: str) -> bool:
    return _UNFINISHED_NAME.search(name) is not None


def parse_count(text: str) -> int | None:
    """Parse "3", "x3" or "trois"."""
    if match := re.fullmatch(r"[x×]?\s*([0-9]{1,3})\s*[x×]?", text.strip()):
        return int(match[1])
    try:
        return int(text2num("un" if fold_text(text) == "une" else text.lower(), "fr"))
    except ValueError:
        return None


def join_wrapped_text(texts: list[str]) -> str:
    return re.sub(r"(?<=\w-)\n", "", "\n".join(texts)).replace("\n", " ")
