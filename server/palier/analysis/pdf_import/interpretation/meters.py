"""Reads meters. Each number takes its meter and its meaning from the nearest labels."""

import re
from dataclasses import dataclass
from typing import Literal, TypeVar

from palier.analysis.pdf_import.interpretation.dates import DATE
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.vocabulary import fold_text
from palier.analysis.pdf_import.page import TextBox
from palier.analysis.pdf_import.schemas import ImportedMeter
from palier.reports.models import MeterKind

Field = Literal["meter_number", "off_peak", "peak", "value", "unrelated"]
LabelT = TypeVar("LabelT")

_KINDS: dict[MeterKind, str] = {
    "water_hot": r"eau chaude|hot water|\becs\b",
    "water_cold": r"\beau\b(?! chaude)|(?<!hot )\bwater\b",
    "electricity": r"electri(?:cite|que|city|c)\b|\belec\b|\bedf\b|linky",
    "gas": r"\bga[sz]\b|\bgdf\b|gazpar",
    "heat": r"thermique|calories|chaleur|\bheat\b",
}
_FIELDS: dict[Field, str] = {
    "meter_number": r"\bn ?[°ºo](?!\w)|numero|matricule|\b(?:pdl|prm|pce)\b|serie|serial|number",
    "off_peak": r"\bhc\b|creuses?|\bnuit\b|off.peak",
    "peak": r"\bhp\b|pleines?|\bjour\b|(?<!off.)\bpeak",
    "value": r"\bindex\b|\breleves?\b|reading|\bbase\b|valeur|^(?:a l')?entree\b|\bsortie\b",
    "unrelated": r"contact|\btel\b|puissance|surface|etage|adresse|nombre|annee|capacite|\bdate\b",
}
_NUMBER = re.compile(
    r"(?<![\w,./-])(?:\d{1,3}(?:[ \u00a0\u202f.]\d{3})+(?!\d)(?:,\d+)?|\d+(?:[.,]\d+)?"
    r"|(?=[a-z-]*\d)[a-z\d-]{6,})(?=\s?(?:kwh|mwh|m3|m³)|(?![\w/-]))"
)
_NOT_A_READING = re.compile(
    rf"{DATE.pattern}|(?:\d\d[ .]){{4}}\d\d|\d+h\d*(?:-\d+h\d*)?\b|\d+ ?(?:kva|l\b|litres|m²|m2|€)"
)
_UNIT = re.compile(r"\s?(?:kwh|mwh|m3|m³)")
_MAX_LABEL_HEIGHT = 130
_MAX_KIND_OFFSET = 140
_MAX_FIELD_OFFSET = 12


@dataclass
class _Token:
    box: TextBox
    line_index: int
    has_unit: bool = False
    prefix: str = ""
    """The text before a number in its cell."""


def read_meters(lines: list[Line]) -> list[ImportedMeter]:
    """`lines` are those of one page that belong to no room."""
    kinds = _find_labels(lines, _KINDS)
    if not kinds:
        return []
    fields = _find_labels(lines, _FIELDS)
    meters: dict[MeterKind, ImportedMeter] = {}
    for number in _find_numbers(lines):
        kind = _find_on_line(number, kinds) or _find_above(number, kinds, _MAX_KIND_OFFSET)
        if kind is None:
            continue
        field = _find_field(number, fields, is_beside_kind=kind[0].line_index == number.line_index)
        if field and field != "unrelated":
            unit = "kWh" if kind[1] in ("electricity", "heat") else "m³"
            meter = meters.setdefault(kind[1], ImportedMeter(kind=kind[1], unit=unit))
            _set_field(meter, field, number.box.text)
    return [meter for meter in meters.values() if meter.value is not None or meter.off_peak_value]


def _find_field(
    number: _Token, fields: list[tuple[_Token, Field]], is_beside_kind: bool
) -> Field | None:
    beside = _find_on_line(number, fields)
    above = _find_above(number, fields, _MAX_FIELD_OFFSET)
    if (
        beside
        and number.box.left - beside[0].box.right < 45
        and not (number.has_unit and beside[1] == "meter_number")
    ):
        return beside[1]
    has_other_label = re.search("[a-z]{3}", number.prefix) and not is_beside_kind
    if has_other_label and not (beside or number.has_unit):
        return None
    if above and above[1] in ("meter_number", "unrelated") and not number.has_unit:
        return above[1]
    if beside and beside[1] in ("peak", "off_peak"):
        return beside[1]
    if above and above[1] != "meter_number":
        return above[1]
    is_reading = number.has_unit or (is_beside_kind and len(number.box.text) >= 3)
    return "value" if is_reading else None


def _set_field(meter: ImportedMeter, field: Field, text: str) -> None:
    """A later number replaces an earlier one, since move-out columns follow move-in columns."""
    digits = re.sub(r"\s|\.(?=\d{3}(?:\D|$).*,|\d{3}\.)", "", text).replace(",", ".")
    if field == "meter_number" or re.fullmatch(r"[0-9]{10,}", digits):
        meter.meter_number = meter.meter_number or text
    elif not re.fullmatch(r"[0-9]{1,9}(?:\.[0-9]+)?", digits):
        return
    elif field == "off_peak":
        meter.off_peak_value = float(digits)
    else:
        meter.value = float(digits)


def _locate(phrase: TextBox, start: int, end: int) -> TextBox:
    width = (phrase.right - phrase.left) / len(phrase.text)
    left, right = phrase.left + start * width, phrase.left + end * width
    return TextBox(phrase.text[start:end], left, phrase.top, right, phrase.bottom)


def _find_labels(lines: list[Line], patterns: dict[LabelT, str]) -> list[tuple[_Token, LabelT]]:
    return [
        (_Token(_locate(phrase, *match.span()), index), label)
        for index, line in enumerate(lines)
        for phrase in line.phrases
        for label, pattern in patterns.items()
        for match in re.finditer(pattern, fold_text(phrase.text))
    ]


def _find_numbers(lines: list[Line]) -> list[_Token]:
    numbers = []
    for index, line in enumerate(lines):
        for phrase in line.phrases:
            text = _NOT_A_READING.sub(lambda match: "#" * len(match[0]), fold_text(phrase.text))
            numbers += [
                _Token(
                    _locate(phrase, *match.span()),
                    index,
                    bool(_UNIT.match(text, match.end())),
                    text[: match.start()],
                )
                for match in _NUMBER.finditer(text)
            ]
    return numbers


def _find_on_line(
    number: _Token, labels: list[tuple[_Token, LabelT]]
) -> tuple[_Token, LabelT] | None:
    before = [
        label
        for label in labels
        if abs(label[0].box.centre_y - number.box.centre_y) < 0.7 * number.box.height
        and label[0].box.left < number.box.left
    ]
    return max(before, key=lambda label: label[0].box.right, default=None)


def _find_above(
    number: _Token, labels: list[tuple[_Token, LabelT]], max_offset: float
) -> tuple[_Token, LabelT] | None:
    def measure_offset(token: _Token) -> float:
        return max(0, -token.box.measure_overlap(number.box.left, number.box.right))

    above = [
        label
        for label in labels
        if 3 < number.box.centre_y - label[0].box.centre_y < _MAX_LABEL_HEIGHT
        and measure_offset(label[0]) < max_offset
    ]
    return min(
        above,
        key=lambda label: number.box.top - label[0].box.top + measure_offset(label[0]) / 3,
        default=None,
    )
