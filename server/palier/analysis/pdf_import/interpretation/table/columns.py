"""The columns of a table, and the role that each header label gives its column."""

import re
from dataclasses import dataclass, replace
from functools import lru_cache
from itertools import pairwise
from typing import Literal

from rapidfuzz import fuzz, process

from palier.analysis.pdf_import.interpretation.conditions import Legend, Rating, parse_rating
from palier.analysis.pdf_import.interpretation.vocabulary import fold_text
from palier.analysis.pdf_import.page import Page, TextBox
from palier.catalog.lookup import normalize_text

ColumnRole = Literal[
    "name",
    "room",
    "quantity",
    "condition",
    "tick",
    "description",
    "flag",  # Its label applies to the rows that have a tick or "oui": "Propre", "Fonctionne".
    "ignored",
    "unknown",  # Until its cells give it a role.
    "mixed",  # Any cells of a table that has no header.
    "room_cell",  # In a matrix with one column per room.
    "item_cell",  # In a matrix with one column per item.
]

MATRIX_ROLES: tuple[ColumnRole, ...] = ("room_cell", "item_cell")

_PHASE = re.compile(
    r"\b(?:(?:rappel |constat |edl |etat des lieux )?(?:a l |a la |d |de |en |at |on )?"
    r"(?:entree|sortie|arrivee|depart|arrival|departure|(?:move|check) ?(?:in|out))"
    r"(?: du| le)?(?: \d+){0,3}"
    r"|initial|final|precedente?|anterieur|actuel|avant|apres|edl[es]|previous|current)\b"
)
_MOVE_OUT = re.compile(r"sortie|depart|final|out\b|^s$|actuel|apres|edls|current")
_ROLE_PATTERNS: dict[ColumnRole, str] = {
    "name": (
        r"(?:elements?|designations?|equipements?|meubles?|mobiliers?|objets?|articles?|postes?"
        r"|libelles?|intitules?|items?|composants?|rubriques?|ouvrages?|fixtures?|nom|biens"
        r"|features?|supports?|area item)(?: (?!de |du |en )\w+){0,2}"
        r"|(?:designation|nature|description|nom) (?:de l|des?|du) \w+"
        r"|pieces? (?:et )?elements?|points? (?:de )?controles?"
    ),
    "room": r"pieces?|rooms?|locaux|local|localisation|emplacement|parties? privatives?|zones?",
    "quantity": r"quantites?|qtes?|qt|qty|quantity|nombr ?e?|nbre?|nb|q",
    "condition": (
        r"(?:etats?|conditions?)(?: (?:general|constate|actuel|d usure|de conservation|\d))?"
        r"|note|notation|appreciation|evaluation|usure|statut|rating|grade|status|cotation|code"
        r"|e|s|in|out"
    ),
    "description": (
        r"(?:autres )?(?:observations?|commentaires?|remarques?|descriptions?|descriptifs?"
        r"|details?|precisions?|natures?|revetements?|materiaux?|matieres?|couleurs?|types?"
        r"|marques?|defauts?|degradations?|anomalies?|constats?|constatations?|comments?|notes"
        r"|remarks?|obs|materials?|reserves?|caracteristiques?|finitions?|aspect|finish"
        r"|etat (?:et )?(?:obs|comm|desc|rem)\w+)(?: \w+){0,4}"
    ),
    "flag": (
        r"(?:etat (?:de )?)?(?:proprete?|fonctionnement|marche|entretien|nettoyage)|sale|a nettoyer"
        r"|fonctionnel|fonctionne|nett|fonct|non teste|teste|clean|tested|en marche|nv|non verifie"
        r"|cleanliness|working|absent|manquant|oui|non"
    ),
    "ignored": (
        r"photos?(?: \w+)?|n|no|ref\w*|numero|(?:valeur|prix|montant|total|cout|date)(?: \w+)*"
        r"|n a|na|sans objet|so|evolution|ecart|categories?|category|familles?|lots?"
        r"|(?:imputa|retenue|responsab|a la charge|charge |comparai)\w*(?: \w+)*"
    ),
}
_COMMON_LABELS = ["element", "designation", "observations", "commentaires", "description"]
_COMMON_LABELS += ["quantite", "etat"]


@dataclass(eq=False)
class Column:
    role: ColumnRole
    label: TextBox
    rating: Rating | None = None
    """What a tick in the column means."""
    phase: int = 0
    """0 for move-in and 1 for move-out, where a table has both."""
    left_rule: float | None = None
    right_rule: float | None = None
    group: str = ""
    """In a matrix, the room or the item that the column is about."""
    extent: tuple[float, float] | None = None
    """The left and right of the cells, which may be aligned differently from `label`."""

    @property
    def left(self) -> float:
        return self.extent[0] if self.extent else self.label.left

    def shift(self, offset: float) -> "Column":
        return replace(
            self,
            label=replace(
                self.label, left=self.label.left + offset, right=self.label.right + offset
            ),
            left_rule=self.left_rule and self.left_rule + offset,
            right_rule=self.right_rule and self.right_rule + offset,
            extent=None,
        )


@lru_cache(maxsize=4096)
def find_role(text: str) -> ColumnRole | None:
    if re.search(r":\s*\S", text):
        return None
    key = normalize_text(re.sub(r"\(.*?(?:\)|$)", " ", text))
    label = " ".join(_PHASE.sub(" ", key).split())
    if not label:
        return "condition" if key else None
    closest = process.extractOne(label, _COMMON_LABELS, scorer=fuzz.ratio, score_cutoff=82)
    for candidate in (label, closest[0] if closest else ""):
        for role, pattern in _ROLE_PATTERNS.items():
            if re.fullmatch(pattern, candidate):
                return role
    return None


def parse_column(label: TextBox, legend: Legend) -> Column | None:
    phase = int(is_move_out(label.text))
    without_phase = _PHASE.sub("", fold_text(label.text)).strip()
    rating = None
    if without_phase and "°" not in label.text:
        rating = parse_rating(label.text, legend) or parse_rating(without_phase, legend)
    if rating or without_phase == "m":
        return Column("tick", label, rating, phase)
    role = find_role(label.text)
    return Column(role, label, phase=phase) if role else None


def is_move_out(text: str) -> bool:
    return _MOVE_OUT.search(normalize_text(text)) is not None


def has_phase(text: str) -> bool:
    return _PHASE.search(normalize_text(text)) is not None or text in ("E", "S")


def resolve_lone_tick(column: Column) -> None:
    """A grid has several tick columns: alone, "Usure" heads a column of conditions."""
    column.role, column.rating = find_role(column.label.text) or "description", None


def resolve_reversed_phases(columns: list[Column], labels: list[TextBox]) -> None:
    """The move-out columns are on the right, unless the labels above them say otherwise."""
    phase_labels = sorted(
        (label for label in labels if has_phase(label.text)),
        key=lambda label: label.left,
    )
    phases = [int(is_move_out(label.text)) for label in phase_labels]
    if phases == [1, 0]:
        boundary = (phase_labels[0].centre_x + phase_labels[1].centre_x) / 2
        for column in columns:
            column.phase = int(column.label.centre_x < boundary)


def find_column(phrase: TextBox, columns: list[Column]) -> Column:
    """The column between whose rules `phrase` is, or else the one that it aligns with best."""
    x = min(phrase.centre_x, phrase.left + 6)
    for column in columns:
        if column.left_rule and column.right_rule and column.left_rule < x < column.right_rule:
            return column
    for column in columns:
        if column.extent and column.extent[0] <= x <= column.extent[1]:
            return column

    def measure_distance(column: Column) -> float:
        label = column.label
        alignment = min(
            abs(phrase.left - label.left),
            abs(phrase.centre_x - label.centre_x),
            abs(phrase.right - label.right) + 2,
        )
        overlap = phrase.measure_overlap(label.left, label.right)
        return alignment / 4 if overlap > 0 else alignment + 15

    return min(columns, key=measure_distance)


def attach_rules(columns: list[Column], page: Page) -> None:
    labels = [column.label for column in columns]
    bottom = max(label.bottom for label in labels)
    # Rules are looked for beside the labels, and then in the first row.
    for top in (bottom - 11, bottom + 8):
        rules = page.find_vertical_rules(0, top, page.width, top + 13)
        boundaries = [
            [x for x in rules if left.right - 2 < x < right.left + 2]
            for left, right in pairwise(labels)
        ]
        if sum(map(bool, boundaries)) >= max(1, len(boundaries) - 1):
            break
    else:
        return
    columns[0].left_rule, columns[-1].right_rule = 0.1, page.width
    for (left, right), positions in zip(pairwise(columns), boundaries, strict=True):
        if positions:
            left.right_rule, right.left_rule = positions[0], positions[-1]
