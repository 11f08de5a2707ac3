"""Finds the codes that a document defines, as in "B = Bon état, M = État moyen"."""

import re
from dataclasses import dataclass
from itertools import pairwise

from palier.analysis.pdf_import.interpretation.conditions import (
    CODE,
    CONDITION_LABEL,
    DEFAULT_LEGEND,
    Legend,
    Rating,
    get_match_rating,
    normalize_code,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.vocabulary import (
    find_leading_item,
    fold_text,
    parse_room_name,
)

_CODE_BEFORE_LABEL = re.compile(
    rf"(?<![\w'’+-])[(\[«]?\s?({CODE})\s?[)\]»]?(?:\s*[=:(–—→]\s*|\s?-\s|\s+(?:pour\s+)?)$"
)
_CODE_AFTER_LABEL = re.compile(rf"\s*(?:[(\[]|[=:]\s*)({CODE})(?!\w)")
_MAX_DEFINITION_DISTANCE = 160
"""In characters. A definition may explain its label before the next one starts."""


@dataclass
class _Definition:
    code: str
    rating: Rating
    start: int
    end: int


def find_legend(lines: list[Line]) -> Legend:
    """The default codes, and those that `lines` define."""
    defined = _parse_definitions([line.text for line in lines])
    for above, below in pairwise(lines):
        defined = _parse_stacked_definitions(above, below) | defined
    return DEFAULT_LEGEND | _infer_m_code(lines) | defined


def is_legend_line(line: Line) -> bool:
    return len(_parse_definitions([line.text])) >= 2


def _parse_definitions(line_texts: list[str]) -> Legend:
    """A legend is a run of definitions whose codes all differ, on one line or on several."""
    text = "\n".join(line_texts)
    labels = list(CONDITION_LABEL.finditer(fold_text(text).replace("\n", " ")))
    runs = [
        run
        for find_definition in (_find_code_before, _find_code_after)
        for run in _group_runs(list(filter(None, (find_definition(text, m) for m in labels))))
        if _is_legend(run, text)
    ]
    return {
        definition.code: definition.rating for run in sorted(runs, key=len) for definition in run
    }


def _find_code_before(text: str, label: re.Match[str]) -> _Definition | None:
    code = _CODE_BEFORE_LABEL.search(text, max(0, label.start() - 20), label.start())
    return _create_definition(code, label, code.start(), label.end()) if code else None


def _find_code_after(text: str, label: re.Match[str]) -> _Definition | None:
    code = _CODE_AFTER_LABEL.match(text, label.end())
    return _create_definition(code, label, label.start(), code.end()) if code else None


def _create_definition(
    code: re.Match[str], label: re.Match[str], start: int, end: int
) -> _Definition | None:
    is_word = find_leading_item(code[1]) or parse_room_name(code[1]) or parse_rating(code[1], {})
    if is_word or (re.fullmatch("[A-Z][a-z]", code[1]) and "=" not in code[0]):
        return None
    return _Definition(normalize_code(code[1]), get_match_rating(label), start, end)


def _group_runs(definitions: list[_Definition]) -> list[list[_Definition]]:
    runs: list[list[_Definition]] = []
    for definition in definitions:
        if (
            runs
            and definition.start - runs[-1][-1].end < _MAX_DEFINITION_DISTANCE
            and definition.code not in (other.code for other in runs[-1])
        ):
            runs[-1].append(definition)
        else:
            runs.append([definition])
    return runs


def _is_legend(run: list[_Definition], text: str) -> bool:
    """In "Chaises 2 Bon état" and in "Mur A : neuf", a name precedes what looks like a code."""
    if all("=" in text[definition.start : definition.end] for definition in run):
        return len(run) >= 2 or run[0].code.isalpha()
    gaps = [text[first.end : second.start] for first, second in pairwise(run)]
    named_count = sum(map(_ends_with_name, gaps))
    rating_count = len({definition.rating for definition in run})
    min_count = 2 if all(definition.code.isalpha() for definition in run) else 3
    return (
        len(run) >= min_count
        and rating_count >= max(2, len(run) - 2)
        and named_count <= len(gaps) // 3
    )


def _ends_with_name(text: str) -> bool:
    ends_with_word = re.search(r"[^\W\d]{2} ?[:(\[–-]? ?\Z", text)
    return bool(ends_with_word and ("\n" in text or find_leading_item(text)))


def _parse_stacked_definitions(above: Line, below: Line) -> Legend:
    """A row of codes above or below a row of labels."""
    if not 3 <= len(above.phrases) == len(below.phrases):
        return {}
    for codes, labels in ((above, below), (below, above)):
        legend = {
            normalize_code(code.text): rating
            for code, label in zip(codes.phrases, labels.phrases, strict=True)
            if re.fullmatch(CODE, code.text) and (rating := parse_rating(label.text, {}))
        }
        if len(set(legend.values())) >= max(3, len(codes.phrases) - 1):
            return legend
    return {}


def _infer_m_code(lines: list[Line]) -> Legend:
    """Without a legend, "M" is whichever of "moyen" and "mauvais" has no other code."""
    codes = {phrase.text for line in lines for phrase in line.phrases}
    conditions = {DEFAULT_LEGEND[code].condition for code in codes if code in DEFAULT_LEGEND}
    if ("fair" in conditions) == ("poor" in conditions):
        return {}
    return {"M": Rating("poor" if "fair" in conditions else "fair")}
