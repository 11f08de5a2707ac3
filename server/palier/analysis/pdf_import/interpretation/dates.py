"""Finds the date of the inspection among the dates that a report prints."""

import re
from datetime import date

from palier.analysis.pdf_import.interpretation.vocabulary import fold_text

_MONTHS = ["jan", "fe[vb]", "mar", "a[vp]r", "ma[iy]", "jui?n", "jui?l", "aou|aug", "sep", "oct"]
_MONTHS += ["nov", "dec"]
DATE = re.compile(
    r"(?<![\d/.-])(?:(?P<day>\d{1,2})(?:er|st|nd|rd|th)?"
    r"(?:\s*[/.-]\s*(?P<month>\d{1,2})\s*[/.-]\s*|\s+(?P<month_name>[a-z]{3,9})\.?\s+)"
    r"(?P<year>(?:19|20)\d\d|(?<=[/.-])\d\d)|(?P<iso>20\d\d-\d\d-\d\d))(?!\d)"
)
_UNRELATED_LABEL = re.compile(
    r"(?:\bnee?\b|naissance|\bloi\b|decret|\bbail\b|contrat|entretien|edite|imprime|genere|preavis)"
    r"[^/]{0,28}$"
)
# The first label that has a date wins. A move-out is later than the move-in that it quotes.
_LABELS = [
    re.compile(pattern + r"[^/]{0,30}$")
    for pattern in (
        r"(?:etat des lieux|visite|inspection|constat|realise|etabli|effectue|dresse|sortie"
        r"|entree|report|check.(?:in|out))",
        r"(?:fait a|signe|\bdate|\ble\b)",
    )
]


def find_inspection_date(line_texts: list[str]) -> date | None:
    labelled_dates = []
    for above, text in zip(["", *line_texts], line_texts, strict=False):
        folded = fold_text(text)
        for match in DATE.finditer(folded):
            label = folded[: match.start()]
            label = label if re.search("[a-z]", label) else fold_text(above)
            if (value := _parse_date(match)) and not _UNRELATED_LABEL.search(label):
                labelled_dates.append((label, value))
    for pattern in _LABELS:
        if dates := [value for label, value in labelled_dates if pattern.search(label)]:
            return max(dates)
    return None


def _parse_date(match: re.Match[str]) -> date | None:
    try:
        if match["iso"]:
            return date.fromisoformat(match["iso"])
        month = int(match["month"] or 0) or next(
            (n for n, name in enumerate(_MONTHS, 1) if re.match(name, match["month_name"] or "")), 0
        )
        year = int(match["year"])
        return date(year if year > 99 else 2000 + year, month, int(match["day"]))
    except ValueError:
        return None
