"""Reads conditions from words, from letter codes and from the legend that defines the codes."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import fuzz, process

from palier.analysis.dictation.phrases import Kind
from palier.analysis.dictation.tagging import tag_transcript
from palier.analysis.pdf_import.interpretation.vocabulary import SEPARATORS, fold_text
from palier.catalog.lookup import find_condition, get_item_index, normalize_text
from palier.reports.models import Condition


@dataclass(frozen=True)
class Rating:
    condition: Condition
    note: str = ""
    """A nuance that the five conditions lose, kept in the description."""


Legend = dict[str, Rating]

_VERY_GOOD = Rating("good", "Très bon état")
_ENDING = "(?:e?s?)"
_PATTERNS: list[tuple[Rating, str]] = [
    (Rating("new"), r"(?:(?:refaite?s? |remise?s? )a |comme )?neu(?:fs?|ves?)|(?:brand |as )?new"),
    (_VERY_GOOD, r"tres bon(?:ne)?s?|excellente?s?|parfaite?s?|impeccables?"),
    (Rating("good", "Very good"), r"very good"),
    (
        Rating("fair"),
        rf"(?:(?:tres )?bon etat )?d'? ?usage(?: normal)?|usage normal|usagee?s?|moyen(?:ne)?s?"
        rf"|passables?|use{_ENDING}|usure(?: normale)?|defraichi{_ENDING}|assez bon|acceptable"
        r"|fair|average|worn|used",
    ),
    (Rating("good"), r"bon(?:ne)?s?|bien|correcte?s?|satisfaisante?s?|good"),
    (
        Rating("poor"),
        rf"(?:tres )?(?:mauvais(?:es?)?|degrade{_ENDING}|abime{_ENDING}|vetustes?|mediocres?"
        rf"|deteriore{_ENDING}|endommage{_ENDING})|(?:very )?(?:poor|bad)|damaged",
    ),
    (
        Rating("broken"),
        rf"hors[ -](?:service|d'? ?usage)|casse{_ENDING}|a (?:remplacer|changer)|en panne"
        r"|defectueu(?:x|ses?)|ne fonctionnen?t? (?:pas|plus)|broken|out of (?:order|service)",
    ),
]
_GROUPS = [f"(?P<rating{index}>{pattern})" for index, (_, pattern) in enumerate(_PATTERNS)]
_LABEL = (
    r"(?:(?:en |dans un |a l')?etat (?:general )?|en |in )?"
    rf"(?:{'|'.join(_GROUPS)})"
    r"(?: ?etat| condition| order)?"
    r"(?: general| apparent| d'entretien| de (?:fonctionnement|marche))?"
)
CONDITION_LABEL = re.compile(rf"(?<![\w'])(?:{_LABEL})(?![\w'])")

_UNAMBIGUOUS_LABEL = re.compile(r"etat|condition|hors|a neuf|a remplacer|en panne")
_CLAUSE_START = re.compile(
    r"(?:^|[,;:.(|–—→>]|\s-|\b(?:est|sont|is|are|et|mais|etat)(?: \w+ment)?)\s*$"
)
_MAX_MATERIAL_LENGTH = 60
_MATERIAL_KINDS = {Kind.ATTRIBUTE, Kind.COVERING, Kind.COPULA, Kind.OF, Kind.STOP}
_CLAUSE_END = re.compile(r"\s*(?:$|[,;:.()|–—→-]|(?:et|avec|mais|sauf|with|and|but)\b)")
_NOT_A_RATING = re.compile(
    r"\b(?:(?:pas|plus|non|not|ni|sans|aucune?|traces?|marques?|signes?)"
    r"|(?:proprete|nettoyage|cleanliness)\s*:?)\s*$"
)
_ARROW = re.compile(r"→|->|=>|⇒|➔|➜")

_CODES: list[tuple[Rating, str]] = [
    (Rating("new"), "N EN NF"),
    (_VERY_GOOD, "TB TBE"),
    (Rating("good"), "B BE"),
    (Rating("fair"), "U EU EM P AB MOY"),
    (Rating("poor"), "ME MV D TM TME MAUV"),
    (Rating("broken"), "HS"),
]
DEFAULT_LEGEND: Legend = {code: rating for rating, codes in _CODES for code in codes.split()}
"""Has no "M", which means "mauvais" on some forms and "moyen" on others."""

_CODE = r"[A-Z](?:\.?[A-Za-z])?(?:\.?[A-Z])?\.?|\d|[+]{1,2}"
_CODE_BEFORE_LABEL = re.compile(rf"(?<![\w'’])\(?({_CODE})\)?(?:\s*[=:(–—→-]\s*|\s+(?:pour\s+)?)$")
_CODE_AFTER_LABEL = re.compile(rf"\s*(?:\(|[=:]\s*)({_CODE})(?!\w)")
_OCR_LABELS = ["bon etat", "tres bon etat", "etat d'usage", "mauvais etat", "etat moyen"]
_OCR_LABELS += ["hors service", "mauvais", "moyen"]


def get_match_rating(match: re.Match[str]) -> Rating:
    return next(rating for index, (rating, _) in enumerate(_PATTERNS) if match[f"rating{index}"])


def normalize_code(text: str) -> str:
    """Remove punctuation, and the scale of a score such as "4/5"."""
    return re.sub(r"[\s.()*]|(?<=\d)\s?/\s?\d+$", "", text).upper()


@lru_cache(maxsize=4096)
def _parse_label(text: str) -> Rating | None:
    label = re.sub(r"^\d\s?[-.=]\s*|\s*\(\w{1,3}\)$", "", fold_text(text)).strip(SEPARATORS + "()")
    if match := CONDITION_LABEL.fullmatch(label):
        return get_match_rating(match)
    if len(label) < 5:
        return None
    if condition := find_condition(label):
        return Rating(condition)
    closest = process.extractOne(label, _OCR_LABELS, scorer=fuzz.ratio, score_cutoff=85)
    is_misread = closest and abs(len(closest[0]) - len(label)) <= 1
    return _parse_label(closest[0]) if closest and is_misread else None


def parse_rating(text: str, legend: Legend) -> Rating | None:
    """The rating that the whole of `text` states, as a label or as a code.

    For a change such as "Bon → Mauvais", this is the later one.
    """
    earlier, *later = _ARROW.split(text, maxsplit=1)
    if later and parse_rating(earlier, legend):
        text = later[0]
    return legend.get(normalize_code(text)) or _parse_label(text)


def extract_rating(text: str, legend: Legend) -> tuple[Rating | None, str]:
    """Find the rating of an item in running text. Returns it with the rest of the text.

    An adjective counts only as a clause of its own: "poignée cassée" does not rate a door.
    """
    if rating := parse_rating(text.strip(SEPARATORS), legend):
        return rating, ""
    folded = fold_text(text)
    candidates = [
        (get_match_rating(match), *match.span())
        for match in CONDITION_LABEL.finditer(folded)
        if not _NOT_A_RATING.search(folded[: match.start()])
        and (_UNAMBIGUOUS_LABEL.search(match[0]) or _is_clause(text, *match.span()))
    ] or [
        (legend[normalize_code(match[0])], *match.span())
        for match in re.finditer(r"(?<![\w'’])[A-Z]{1,3}(?![\w'’])", text)
        if normalize_code(match[0]) in legend
        and (match[0] in ("HS", "BE", "TBE") or _is_clause(text, *match.span()))
    ]
    if not candidates:
        return None, text
    move_out = re.search(r"\bsortie\b|→|->|move.out", folded)
    later = [entry for entry in candidates if move_out and entry[1] >= move_out.start()]
    explicit = [entry for entry in candidates if "etat" in folded[entry[1] : entry[2]]]
    rating, start, end = (later or explicit or candidates)[0]
    before = re.sub(r"(?i)\b(?:[ée]tat|condition|est|sont|is|are|et)\W*$", "", text[:start])
    parts = (before.strip(SEPARATORS + "("), text[end:].strip(SEPARATORS).lstrip(") ,"))
    return rating, ", ".join(part for part in parts if part)


def _is_clause(text: str, start: int, end: int) -> bool:
    """Punctuation delimits a clause, and so does a capital where cells or lines were joined."""
    folded = fold_text(text)
    is_opened = _CLAUSE_START.search(folded[:start]) or _is_capital_boundary(text, start - 1)
    is_closed = _CLAUSE_END.match(folded, end) or _is_capital_boundary(text, end)
    return bool(is_closed and (is_opened or _is_material(text[:start])))


def _is_material(text: str) -> bool:
    """What is said of a material, as in "parquet chêne neuf", is said of the item."""
    return len(text) <= _MAX_MATERIAL_LENGTH and all(
        phrase.kind in _MATERIAL_KINDS or phrase.item_key == "wall_tiles"
        for phrase in tag_transcript(text, "fr")
    )


def _is_capital_boundary(text: str, space_index: int) -> bool:
    return text[space_index - 1 : space_index].islower() and text[space_index + 1 :][:1].isupper()


def parse_legend(line_texts: Iterable[str]) -> Legend:
    """The codes that the document defines, as in "M = État moyen"."""
    defined: Legend = {}
    for text in line_texts:
        matches = list(CONDITION_LABEL.finditer(fold_text(text))) if len(text) < 400 else []
        before = [(_CODE_BEFORE_LABEL.search(text[: match.start()]), match) for match in matches]
        after = [(_CODE_AFTER_LABEL.match(text, match.end()), match) for match in matches]
        pairs = max(
            [(code, label) for code, label in before if code],
            [(code, label) for code, label in after if code],
            key=len,
        )
        codes = {normalize_code(code[1]) for code, _ in pairs}
        is_single_definition = len(pairs) == 1 and (
            "=" in text or (pairs[0][0].start() <= 2 and not pairs[0][0][1].isdigit())
        )
        is_table_row = any(code.isdigit() for code in codes) and len(codes) < 3
        if (len(codes) >= 2 and not is_table_row) or is_single_definition:
            for code, label in pairs:
                is_name = normalize_text(code[1]) in get_item_index() or code[1] in ("SDB", "SDE")
                if not is_name and not CONDITION_LABEL.fullmatch(normalize_text(code[1])):
                    defined.setdefault(normalize_code(code[1]), get_match_rating(label))
    return defined
