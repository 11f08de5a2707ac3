"""Reads conditions from words, from letter codes and from the legend that defines the codes."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from rapidfuzz import fuzz, process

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
        rf"(?:bon etat )?d'? ?usage(?: normal)?|usage normal|usagee?s?|moyen(?:ne)?s?|passables?"
        rf"|use{_ENDING}|usure(?: normale)?|defraichi{_ENDING}|assez bon|acceptable|fair|average"
        r"|worn|used",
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
    r"(?: ?etat| condition)?(?: general| apparent| d'entretien| de (?:fonctionnement|marche))?"
)
CONDITION_LABEL = re.compile(rf"(?<![\w'])(?:{_LABEL})(?![\w'])")

_UNAMBIGUOUS_LABEL = re.compile(r"etat|condition|hors|a neuf|a remplacer|en panne")
_CLAUSE_START = re.compile(
    r"(?:^|[,;:.(|–—→>]|\s-|\b(?:est|sont|is|are|et|mais|etat)(?: \w+ment)?"
    r"|^(?:moquette|peinture|parquet|carrelage|lino|papier peint|tapisserie|faience))\s*$"
)
_CLAUSE_END = re.compile(r"\s*(?:$|[,;:.()|–—→-]|(?:et|avec|mais|sauf|with|and|but)\b)")
_NEGATION = re.compile(r"\b(?:pas|plus|non|not|ni|sans|aucune?|traces?|marques?|signes?)\s*$")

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
    return re.sub(r"[\s.()*]", "", text).upper()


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
    """The rating that the whole of `text` states, as a label or as a code."""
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
        if not _NEGATION.search(folded[: match.start()])
        and (_UNAMBIGUOUS_LABEL.search(match[0]) or _is_clause(folded, *match.span()))
    ] or [
        (legend[normalize_code(match[0])], *match.span())
        for match in re.finditer(r"(?<![\w'’])[A-Z]{1,3}(?![\w'’])", text)
        if normalize_code(match[0]) in legend
        and (match[0] in ("HS", "BE", "TBE") or _is_clause(folded, *match.span()))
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


def _is_clause(folded: str, start: int, end: int) -> bool:
    return bool(_CLAUSE_START.search(folded[:start]) and _CLAUSE_END.match(folded, end))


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
