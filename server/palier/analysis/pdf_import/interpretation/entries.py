"""An item as one of the layout readers found it."""

import re
from dataclasses import dataclass, field, replace

from text_to_num import text2num

from palier.analysis.pdf_import.interpretation.conditions import Legend, Rating, extract_rating
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SEPARATORS,
    find_leading_item,
    fold_text,
    parse_room_name,
)
from palier.analysis.pdf_import.page import CHECKED_BOX, EMPTY_BOX

ATTRIBUTE_LABEL = re.compile(
    r"\W*(?:(?P<condition>etat(?: general| (?:d'|a l'|de |a la )?(?:entree|sortie))?|condition"
    r"|entree|sortie)|(?P<quantity>quantite|qte|nombre|quantity|qty)|(?P<kept>proprete"
    r"|fonctionnement)|obs\.?|observations?|commentaires?|remarques?|descriptions?|descriptif|nature"
    r"|revetement|materiaux?|couleur|type|details?|defauts?|comments?|notes?|marque)\s*:\s*"
)
_QUANTITY_IN_NAME = re.compile(
    r"^(\d{1,3})\s*[x×]?\s+(?=[^\W\d])|\s*(?:\(\s*[x×]?\s*(\d{1,3})\s*\)|\s[x×]\s?(\d{1,3}))$"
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

    @property
    def is_filled(self) -> bool:
        return bool(self.rating or self.quantity is not None or self.details)

    def add_detail(self, text: str) -> None:
        text = re.sub(f"[{CHECKED_BOX}{EMPTY_BOX}]", "", text).strip(SEPARATORS)
        text = re.sub(r"^\(([^()]*)\)$", r"\1", text)
        if any(character.isalnum() for character in text):
            self.details.append(text)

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
                rating, value = extract_rating(value, legend)
                self.rating = rating or self.rating
                self.add_detail(value)
            elif label["quantity"]:
                self.quantity = parse_count(value.strip(" -–|,;."))
            else:
                self.add_detail(text[label.start() : end] if label["kept"] else value)


def create_entry(label: str) -> Entry:
    """Create an entry from a name that may include a room or a count: "Séjour > Chaises (x4)"."""
    name = re.sub(rf"^\s*\d+(?:\.\d+)*[.)]\s|^\d+\.\d+\s|[{CHECKED_BOX}{EMPTY_BOX}]", "", label)
    name = name.strip(SEPARATORS)
    path = _PATH_SEPARATOR.split(name, maxsplit=1)
    room_name = parse_room_name(path[0]) if len(path) == 2 else None
    if room_name and (
        ">" in name or find_leading_item(path[1]) or not find_leading_item(room_name)
    ):
        return replace(create_entry(path[1]), room_name=room_name)
    if match := _QUANTITY_IN_NAME.search(name):
        quantity = int(next(group for group in match.groups() if group))
        return Entry(name.replace(match[0], "", 1).strip(SEPARATORS), quantity=quantity)
    return Entry(name)


def join_split_entries(entries: list[Entry]) -> list[Entry]:
    """Give each entry without a name to the neighbour from which a page break separated it."""
    for index, part in enumerate(entries):
        if part.name:
            continue
        before = [entry for entry in entries[:index] if entry.name][-1:]
        after = [entry for entry in entries[index + 1 :] if entry.name][:1]
        candidates = [e for e in before + after if e.rating is None] if part.rating else before
        for entry in candidates[:1]:
            entry.rating = entry.rating or part.rating
            entry.quantity = entry.quantity if part.quantity is None else part.quantity
            entry.details += part.details
    return [entry for entry in entries if entry.name]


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
