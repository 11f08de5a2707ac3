"""Recognizes the names of items, rooms and sections as reports print them."""

import re
import unicodedata
from functools import cache, lru_cache
from typing import Literal

from palier.catalog.lookup import (
    build_lookup_key,
    find_item,
    find_room_type,
    get_item_index,
    get_room_type_index,
    normalize_text,
)
from palier.catalog.models import CatalogItem

SectionKind = Literal["keys", "meters", "summary", "other"]

SURFACE_KEYS = ("floor", "walls", "ceiling")
PART_KEYS = ("handle", "light_bulb", "seals")
"""Items that a remark about another item often starts with."""
SEPARATORS = " «»~\t:;,.-–—•·*/|>→=↳"

_MAX_NAME_WORD_COUNT = 5
_MAX_HEADING_WORD_COUNT = 7
_NUMBERING = re.compile(
    r"^\W*(?:(?:(?i:section|partie|fiche|article) )?"
    r"(?:\d{1,2}(?:\.\d+)*|[IVX]{1,4}|[A-Z](?!\.[A-Z]\b))\s?[.)/°:·–—-]+(?!\d)\s*"
    r"|\d{1,2}(?:\.\d+)*\s+(?!(?i:e|er|ère|ème)\b))?"
)
_ROOM_LABEL = re.compile(
    r"^(?:(?:(?:nom|designation|type) de (?:la )?)?(?:piece|room|local|zone|area|espace)"
    r"\s*(?:n\W?\s*)?(?:\d*(?:\s?(?:/|sur|of)\s?\d+)?\s*[:·–—-]|\d+\.?\s(?=[a-z]{2}))"
    r"|(?:etat|description|inventaire) (?:du |des )|(?:dans |(?:etat|description|inventaire) de )?"
    r"l(?:a |e |es |')(?:piece (?=«))?)\s*"
)
_ROOM_SUFFIX = re.compile(
    r"[\s(:,·–—-]*(?:\b(?:suite|continued|cont\.|cont'd)\)?\s*$"
    r"|(?:surface\W*|environ |env\. )?\d+(?:[.,]\d+)?\s*m[²2]|\(si "
    r"|\b\d+ (?:elements?|photos?|items?)"
    r"|\b(?:proprete|etat (?:general|global)|etage|niveau)\b[^:]*:)"
)
_ROOM_QUALIFIER = re.compile(
    r"^(?:(?:grande?|petite?|premiere?|seconde?|deuxieme|troisieme|\d ?(?:ere?|eme|e)|rdc"
    r"|rez de chaussee|etage(?: \d)?|niveau \d|coin|espace|front|rear|back|second"
    r"|main|master|guest|family|small|large|first|ground|floor|upstairs|downstairs) )+"
)
_OTHER_ROOM = re.compile(
    r"piece (?:(?:n )?\d|a vivre|de \w+)|autre piece|salle de \w+|s d [be]\b|suite parentale|studio"
    r"|alcove|mezzanine|veranda|atelier|debarras|reduit|cagibi|remise$|lingerie|chaufferie|sas$"
    r"|local (?:a )?(?:velo|technique|poubelle)|arriere cuisine|cabinet de toilette|dependance"
    r"|annexes?$|abri|parties? (?:communes|exterieures)|circulations?$"
    r"|\w+ room\b|en ?suite$|utility|reception|conservatory|porch|cloakroom"
)
_ENTERED_ROOM = re.compile(
    r"(?:\w+,? )?(?:je |j'|nous |on )(?:me |nous )?(?:penetr|rend|entr|pass|acced|dirig|visit)\w+"
    r"(?: \w+)?(?: (?:dans|a|au|vers))? ([^.,:;]{2,40})(?:[.,:;]|$)"
)
_NOT_A_ROOM = re.compile(
    r"\b(?:sortie|le \d|du locataire|dans les lieux|(?<!cote )est(?= )|sont|en bon|etat|photo)\b"
)
_SECTIONS: dict[SectionKind, re.Pattern[str]] = {
    "keys": re.compile(
        r"(?:(?:remise|restitution|liste|inventaire|detail|jeux?|trousseaux?) des? |les )?"
        r"(?:clef?s|keys|moyens d acces)\b(?! \d)"
    ),
    "meters": re.compile(
        r"(?:(?:releves?|index) (?:des? |du )?|les )?(?:compteurs|meters|meter readings)\b|releves$"
    ),
    "summary": re.compile(
        r"(?:tableau )?(?:recapitulatif|synthese|bilan|resume|summary|chiffrage|grille de vetuste"
        r"|(?:liste des )?(?:degradations|ecarts|differences|anomalies) (?:constat|relev|imput)"
        r"|(?:travaux|reparations|points) a |maintenance issues|actions required)"
    ),
    "other": re.compile(
        r"(?:signatures?|paraphes|fait a|(?:le |les )?(?:s )?(?:bailleurs?|locataires?|preneurs?)"
        r"|les parties|parties$|mentions legales|informations? (?:legales?|generales?)|conclusions?"
        r"|(?:observations?|remarques?|commentaires?) (?:general|complementaire|divers|et reserve"
        r"|bailleur|locataire|du |des )|autres commentaires gen|general (?:remarks|comments)"
        r"|annexe photo|photographies|sommaire|landlord|tenant|declarations?|legende|bareme)"
    ),
}
_CATEGORY = re.compile(
    r"(?:(?:revetements?|menuiseries?|equipements?|electricite|plomberie|sanitaires?|chauffage"
    r"|mobilier|meubles|electromenager|ouvertures?|ouvrants|surfaces|divers|autres?|elements?"
    r"|amenagements?|rangements|vaisselle|linge|literie|electriques?|structure|et"
    r"|accessoires|(?:gros|second) oeuvre|decor(?:ation)?|fixtures|fittings|furniture|and"
    r"|appliances|installations?|ventilation|interieure?s?|exterieure?s?|finitions) ?)+"
    r"(?:de la piece)?"
)
_REPORT_TITLE = re.compile(
    r"etats? des lieux|inventaire|constat|condition report|inventory|check (?:in|out)"
    r"|move (?:in|out)|schedule of condition"
)


@cache
def _fold_character(character: str) -> str:
    return "'" if character in "’‘`" else unicodedata.normalize("NFD", character.lower())[0]


@lru_cache(maxsize=16384)
def fold_text(text: str) -> str:
    """Lower-case and unaccent `text` without changing its length, so that match spans apply."""
    return "".join(map(_fold_character, text))


def remove_numbering(text: str) -> str:
    return _NUMBERING.sub("", text).strip(SEPARATORS)


@lru_cache(maxsize=4096)
def find_leading_item(text: str) -> CatalogItem | None:
    """The catalog item that `text` starts with: "Fenêtres (vitres et volets)" is a window."""
    words = build_lookup_key(re.sub(r"\([sx]\)", "", text)).split()[:_MAX_NAME_WORD_COUNT]
    for word_count in range(len(words), 0, -1):
        if item := get_item_index().get(" ".join(words[:word_count])):
            return item
    return find_item(text) if 0 < len(words) <= 3 and len(text) >= 5 else None


@lru_cache(maxsize=4096)
def find_leading_room_type(text: str) -> str | None:
    key = normalize_text(re.sub(r"(?<=[^\W\d])(?=\d)", " ", text))
    words = build_lookup_key(_ROOM_QUALIFIER.sub("", key)).split()
    for word_count in range(min(len(words), _MAX_NAME_WORD_COUNT), 0, -1):
        if room_type := get_room_type_index().get(" ".join(words[:word_count])):
            return room_type.key
    if _OTHER_ROOM.match(normalize_text(text)):
        return "other"
    room_type = find_room_type(text) if len(words) <= 4 and len(text) >= 5 else None
    return room_type.key if room_type else None


def clean_room_name(text: str) -> str:
    """Remove numbering, a label such as "Pièce :", the floor area and "(suite)"."""
    if re.fullmatch(r"(?:\w ){3,}\w", text):
        text = text.replace(" ", "")
    name = remove_numbering(text)
    if label := _ROOM_LABEL.match(fold_text(name)):
        name = name[label.end() :]
    if suffix := _ROOM_SUFFIX.search(fold_text(name), 2):
        name = name[: suffix.start()]
    return name.strip(SEPARATORS)


@lru_cache(maxsize=4096)
def parse_room_name(text: str) -> str | None:
    """The room that the whole of `text` names, or None."""
    if len(text) > 90:
        return None
    name = clean_room_name(text)
    key = normalize_text(name)
    if not key or len(key.split()) > _MAX_HEADING_WORD_COUNT or _NOT_A_ROOM.search(key):
        return None
    if re.search(r"\s[>›]\s", name):
        return None  # A path to an item.
    is_labelled = re.match(
        r"(?:\w+ de la )?(?:piece|room)\b[^:]{0,6}:", fold_text(remove_numbering(text))
    )
    return name if is_labelled or (":" not in name and find_leading_room_type(name)) else None


def is_room_only(text: str) -> bool:
    """Whether `text` names a room and no item. "Bureau" and "WC" name both."""
    name = parse_room_name(text)
    return name is not None and not find_leading_item(name)


def find_trailing_room(text: str) -> str | None:
    """The room that ends a running header such as "État des lieux – Dossier 12 – Cuisine"."""
    *earlier, last = re.split(r"\s[–—/·-]\s", text)
    is_move_in = normalize_text(last) == "entree" and len(earlier) == 1
    return parse_room_name(last) if earlier and not is_move_in else None


def find_entered_room(text: str) -> str | None:
    """The room of a sentence such as "Nous pénétrons ensuite dans la cuisine"."""
    match = _ENTERED_ROOM.match(fold_text(text))
    return parse_room_name(text[slice(*match.span(1))]) if match else None


def is_room_note(text: str) -> bool:
    """Whether `text` is what a heading adds to a room's name, such as its floor area."""
    return _ROOM_SUFFIX.match(fold_text(text)) is not None


@lru_cache(maxsize=4096)
def count_letters(text: str) -> int:
    return sum(map(str.isalpha, text))


@lru_cache(maxsize=4096)
def find_section_kind(text: str) -> SectionKind | None:
    key = normalize_text(remove_numbering(text))
    if len(key.split()) > _MAX_HEADING_WORD_COUNT + 1:
        return None
    return next((kind for kind, pattern in _SECTIONS.items() if pattern.match(key)), None)


def is_category(text: str) -> bool:
    """Whether `text` names a group of items inside a room, such as "Menuiseries"."""
    return bool(_CATEGORY.fullmatch(normalize_text(remove_numbering(text))))


def is_report_title(text: str) -> bool:
    key = normalize_text(text)
    match = _REPORT_TITLE.search(key)
    return match is not None and len(key[: match.start()].split()) <= 3 and len(key.split()) <= 12
