"""Reads conditions from labels, from codes and from running text."""

import re
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise
from typing import NamedTuple

from rapidfuzz import fuzz, process

from palier.analysis.dictation.phrases import Kind
from palier.analysis.dictation.tagging import tag_transcript
from palier.analysis.pdf_import.interpretation.vocabulary import SEPARATORS, fold_text
from palier.analysis.pdf_import.page import CHECKED_BOX
from palier.catalog.lookup import find_condition
from palier.reports.models import Condition


@dataclass(frozen=True)
class Rating:
    condition: Condition
    note: str = ""
    """A nuance that the five conditions lose, kept in the description."""


class _Mention(NamedTuple):
    rating: Rating
    start: int
    end: int


Legend = dict[str, Rating]

_VERY_GOOD = Rating("good", "Très bon état")
_ENDING = "(?:e?s?)"
_HEAVILY = "(?:tres|fortement|heavily|very|badly) "
_SLIGHTLY = "(?:legerement|un peu|slightly) "
_DAMAGED = rf"(?:degrade|abime|deteriore|endommage){_ENDING}|damaged"
_WORN = rf"(?:usage|use|defraichi|fatigue){_ENDING}|worn"
_PATTERNS: list[tuple[Rating, str]] = [
    (
        Rating("new"),
        r"(?:(?:refaite?s? |remise?s? |repeinte?s? )a |comme |quasi )?neu(?:fs?|ves?)"
        r"|(?:brand |as |like )?new",
    ),
    (
        Rating("fair"),
        rf"(?:(?:tres )?bon etat )?d'? ?usage(?: normal)?|usage normal|(?:{_SLIGHTLY})?(?:{_WORN})"
        rf"|{_SLIGHTLY}(?:{_DAMAGED})|moyen(?:ne)?s?|passables?|assez bon|acceptables?|a rafraichir"
        r"|(?:d')?usure (?:normale|legere|moyenne|moderee|d'usage)|(?:legere )?usure"
        r"|(?:fair |normal )?wear (?:and|&) tear|fair|average|used",
    ),
    (_VERY_GOOD, r"tres bon(?:ne)?s?|tres bien|excellente?s?|parfaite?s?|impeccables?"),
    (Rating("good", "Very good"), r"very good"),
    (
        Rating("good"),
        r"bon(?:ne)?s?|bien|correcte?s?|satisfaisante?s?|convenables?|good|satisfactory",
    ),
    (
        Rating("poor"),
        rf"(?:{_HEAVILY})?(?:mauvais(?:es?)?|{_DAMAGED}|vetustes?|mediocres?|poor|bad)"
        rf"|{_HEAVILY}(?:{_WORN})|(?:forte usure|usure (?:importante|prononcee|avancee|anormale))"
        r"|a (?:reparer|refaire|renover|revoir|reprendre)|insuffisante?s?|insatisfaisante?s?"
        r"|needs (?:repair|attention)|unsatisfactory",
    ),
    (
        Rating("broken"),
        rf"hors[ -](?:service|d'? ?usage)|h\.?s|casse{_ENDING}|a (?:remplacer|changer)|en panne"
        r"|defectueu(?:x|ses?)|ne (?:fonctionne|marche)n?t? (?:pas|plus)|inutilisables?"
        r"|non fonctionnel(?:le)?s?|broken|out of (?:order|service)|not working|faulty|unusable"
        r"|needs replac\w+",
    ),
]
_GROUPS = [f"(?P<rating{index}>{pattern})" for index, (_, pattern) in enumerate(_PATTERNS)]
_LABEL = (
    r"(?:(?:en |dans un |a l')?etat (?:general )?|en |in (?:an? )?)?"
    rf"(?:{'|'.join(_GROUPS)})"
    r"(?: ?etat| condition| order)?"
    r"(?: general| apparent| d'entretien| de (?:fonctionnement|marche))?"
)
CONDITION_LABEL = re.compile(
    rf"(?<![\w'])(?:{_LABEL})(?![\w']| (?:importante|prononcee|avancee|anormale))"
)

_UNAMBIGUOUS_LABEL = re.compile(r"etat|condition|hors|^hs$|a neuf|a remplacer|en panne")
_DELIMITER = r"[,;:.()\[\]|/·•=–—→>]"
_CLAUSE_START = re.compile(
    rf"(?:^|{_DELIMITER}|\s-|\b(?:est|sont|is|are|et|mais|etat)(?: \w+ment)?)\s*$"
)
_VALUE_LABEL = re.compile(
    r"(?:\b(?:etat|condition|usure|note|entree|sortie|in|out)\b[\w' ]{0,12}[:=]|→|->)\s*$"
)
_MAX_MATERIAL_LENGTH = 60
_MATERIAL_KINDS = {Kind.ATTRIBUTE, Kind.COVERING, Kind.COPULA, Kind.OF, Kind.STOP}
_CLAUSE_END = re.compile(rf"\s*(?:$|{_DELIMITER}|-|(?:et|avec|mais|sauf|with|and|but)\b)")
_NOT_A_RATING = re.compile(
    r"\b(?:(?:pas|plus|non|not|ni|sans|aucune?|traces?|marques?|signes?)"
    r"|(?:proprete|nettoyage|entretien|cleanliness|fonctionnement)\s*[:|]?)\s*$"
)
_LINKING_WORD = re.compile(r"(?i)\b(?:[ée]tat|condition|est|sont|is|are|et)\W*$")
_MOVE_IN_LABEL = re.compile(r"(?:entree|(?:move|check).in|precedent|avant)\s*[:=]\s*$")
_MOVE_OUT = re.compile(r"\bsortie\b|→|->|(?:move|check).out")
_ARROW = re.compile(r"→|[-=—]?[>»]|—")

_CODES: list[tuple[Rating, str]] = [
    (Rating("new"), "N EN NF"),
    (_VERY_GOOD, "TB TBE TBON"),
    (Rating("good"), "B BE"),
    (Rating("fair"), "U US EU EM P AB MOY PASS"),
    (Rating("poor"), "ME MV D DEG DÉG TM TME MAUV"),
    (Rating("broken"), "HS"),
]
DEFAULT_LEGEND: Legend = {code: rating for rating, codes in _CODES for code in codes.split()}
"""Has no "M", which means "mauvais" on some forms and "moyen" on others."""

CODE = r"[A-Z](?:\.?[A-Za-z])?(?:\.?[A-Z])?\.?|\d(?:\s?/\s?\d+)?|\+/-|\+{1,3}|--?|★+☆*"
_CODE_IN_TEXT = re.compile(rf"(?<![\w'’+/-])(?:{CODE})(?![\w'’])")
_OCR_LABELS = ["bon etat", "tres bon etat", "etat d'usage", "mauvais etat", "etat moyen"]
_OCR_LABELS += ["hors service", "mauvais", "moyen"]


def get_match_rating(match: re.Match[str]) -> Rating:
    return next(rating for index, (rating, _) in enumerate(_PATTERNS) if match[f"rating{index}"])


@lru_cache(maxsize=4096)
def normalize_code(text: str) -> str:
    """Remove punctuation, and the scale of a score such as "4/5"."""
    return re.sub(r"[\s.()\[\]*☆]|(?<=\d)\s?/\s?\d+$", "", text.replace("−", "-")).upper()


@lru_cache(maxsize=4096)
def _parse_label(text: str) -> Rating | None:
    label = re.sub(r"^\d\s?[-.=]\s*|\s*\(\w{1,3}\)$", "", fold_text(text)).strip(
        SEPARATORS + "()[]●○■" + CHECKED_BOX
    )
    if match := CONDITION_LABEL.fullmatch(label):
        return get_match_rating(match)
    if len(label) < 5:
        return None
    if condition := find_condition(label):
        return Rating(condition)
    closest = process.extractOne(label, _OCR_LABELS, scorer=fuzz.ratio, score_cutoff=85)
    is_misread = closest and "usure" not in label and abs(len(closest[0]) - len(label)) <= 1
    return _parse_label(closest[0]) if closest and is_misread else None


def parse_rating(text: str, legend: Legend) -> Rating | None:
    """The rating that the whole of `text` states, as a label or as a code.

    For a change such as "Bon → Mauvais", this is the later one.
    """
    parts = _ARROW.split(text, maxsplit=1)
    is_change = len(parts) == 2 and all(_parse_value(part, legend) for part in parts)
    return _parse_value(parts[1] if is_change else text, legend)


def _parse_value(text: str, legend: Legend) -> Rating | None:
    is_preposition = text in ("en", "En")
    return (None if is_preposition else legend.get(normalize_code(text))) or _parse_label(text)


def extract_rating(text: str, legend: Legend) -> tuple[Rating | None, str]:
    """Find the rating of an item in running text. Returns it with the rest of the text.

    An adjective counts only as a clause of its own: "poignée cassée" does not rate a door.
    """
    if rating := parse_rating(text, legend) or parse_rating(text.strip(SEPARATORS), legend):
        return rating, ""
    mention = _choose_mention([*_find_labels(text), *_find_codes(text, legend)], fold_text(text))
    if mention is None:
        return None, text
    before = _LINKING_WORD.sub("", text[: mention.start]).strip(SEPARATORS + "([")
    after = text[mention.end :].lstrip(SEPARATORS + ")]").rstrip(SEPARATORS)
    return mention.rating, ", ".join(part for part in (before, after) if part)


def _choose_mention(mentions: list[_Mention], folded: str) -> _Mention | None:
    """The move-out rating, or else the one that has a label, or else the first."""
    mentions = [m for m in mentions if not _NOT_A_RATING.search(folded[: m.start])]
    mentions.sort(key=lambda mention: mention.start)
    is_option_list = any(
        a.rating != b.rating and folded[a.end : b.start].strip() in ("/", "ou", "or")
        for a, b in pairwise(mentions)
    )
    if not mentions or is_option_list:
        return None
    mentions = [m for m in mentions if not _MOVE_IN_LABEL.search(folded[: m.start])] or mentions
    move_out = _MOVE_OUT.search(folded)
    later = [mention for mention in mentions if move_out and mention.start >= move_out.start()]
    labelled = [mention for mention in mentions if _VALUE_LABEL.search(folded[: mention.start])]
    return (later or labelled or mentions)[0]


@lru_cache(maxsize=4096)
def _find_labels(text: str) -> tuple[_Mention, ...]:
    return tuple(
        _Mention(get_match_rating(match), *match.span())
        for match in CONDITION_LABEL.finditer(fold_text(text))
        if _UNAMBIGUOUS_LABEL.search(match[0]) or _is_clause(text, *match.span())
    )


def _find_codes(text: str, legend: Legend) -> list[_Mention]:
    return [
        _Mention(legend[normalize_code(match[0])], *match.span())
        for match in _CODE_IN_TEXT.finditer(text)
        if normalize_code(match[0]) in legend and _is_code(text, *match.span())
    ]


def _is_code(text: str, start: int, end: int) -> bool:
    """The "B" of "Mur B" is part of a name, and a dash is a separator unless it has a label."""
    code, before, after = text[start:end], fold_text(text[:start]), text[end:]
    if code in ("BE", "TBE", "EU") or code.startswith("★"):
        return True
    is_closed = _CLAUSE_END.match(fold_text(after))
    if code.isupper():
        is_opened = len(code) > 1 or _CLAUSE_START.search(before) or is_material(text[:start])
        return bool(is_opened and (is_closed or after[1:2].isupper()))
    if code[0].isdigit():
        is_decimal = re.match(r"[.,]\d", after) or re.search(r"\d[.,]$", before)
        return bool(is_closed and _CLAUSE_START.search(before) and not is_decimal)
    return bool(is_closed and _VALUE_LABEL.search(before))


def _is_clause(text: str, start: int, end: int) -> bool:
    """Punctuation delimits a clause, and so does a capital where cells or lines were joined."""
    folded = fold_text(text)
    is_opened = _CLAUSE_START.search(folded[:start]) or _is_capital_boundary(text, start - 1)
    is_closed = _CLAUSE_END.match(folded, end) or _is_capital_boundary(text, end)
    return bool(is_closed and (is_opened or is_material(text[:start])))


@lru_cache(maxsize=4096)
def is_material(text: str) -> bool:
    """What is said of a material, as in "parquet chêne neuf", is said of the item."""
    return len(text) <= _MAX_MATERIAL_LENGTH and all(
        phrase.kind in _MATERIAL_KINDS or phrase.item_key == "wall_tiles"
        for phrase in tag_transcript(text, "fr")
    )


def _is_capital_boundary(text: str, space_index: int) -> bool:
    return text[space_index - 1 : space_index].islower() and text[space_index + 1 :][:1].isupper()
