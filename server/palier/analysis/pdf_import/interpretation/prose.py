"""Reads entries from sentences such as "Le sol, en parquet, est en bon état"."""

import re
from functools import lru_cache

from palier.analysis.pdf_import.interpretation.conditions import (
    CONDITION_LABEL,
    Legend,
    extract_rating,
    is_material,
    parse_rating,
)
from palier.analysis.pdf_import.interpretation.entries import ATTRIBUTE_LABEL, Entry, parse_count
from palier.analysis.pdf_import.interpretation.vocabulary import (
    PART_KEYS,
    SEPARATORS,
    SURFACE_KEYS,
    find_leading_item,
    fold_text,
    parse_room_name,
)
from palier.catalog.lookup import build_lookup_key, find_item, get_item_index
from palier.catalog.models import CatalogItem

_SENTENCE_END = re.compile(r"(?<=[^\W\d]{2}|\w\)|\s\d)[.!]\s+|\s*;\s*|\s/\s(?=[A-ZÉ][a-zé])")
_CLAUSE_SEPARATOR = re.compile(
    r"(,\s+(?:et\s+|mais\s+)?|\s+(?:et|and|ainsi que|tandis que)\s+"
    r"(?!interrupteur|poign|switch|socket|frame|taps))"
)
_ROOM_INTRODUCTION = re.compile(r"(?:dans |in the )([^,:]{2,40})[,:]\s*")
_INTRODUCTION = re.compile(
    r"(?:(?:je|nous|on|il est) (?:constat|not|relev|observ|trouv)\w+ (?:que |qu')?)?"
    r"(?:(?:la )?(?:presence|existence) (?:de |d')|on y accede par |il (?:y a|existe) "
    r"|there (?:is|are) |(?:la piece |cette piece |elle )"
    r"(?:comporte|comprend|(?:dispose|est (?:equipee|dotee|munie)) d[e']) ?)?"
    r"(?P<article>l'|(?:les?|la|des|au|aux|the|an?) )?"
)
_PREDICATE = re.compile(
    r"\s(?:est|sont|en|qui|dont|lequel|laquelle|se trouven?t?|presenten?t?|fonctionnen?t?|avec"
    r"|a l'etat|dans un|is|are|was|were|which)\s|\s*[,(:]"
)
_QUALIFIER = re.compile(r"(?: (?!en |qui |lequel |laquelle )[\w'-]+){1,2}(?= (?:est|sont|is|are) )")
_LOCATION = re.compile(r"\W*aux? ", re.IGNORECASE)
_SURFACE_COVERING = re.compile(
    r"(?P<covering>peinture|revêtement|papier peint|carrelage|enduit) (?:du|des|au|aux) "
    r"(?P<surface>sols?|murs?|plafonds?)\b",
    re.IGNORECASE,
)
_GENERAL_SUBJECT = re.compile(
    r"(?:ils?|elles?|ce(?:ux|lui|lles?|la)?|it|they|this)\b|(?:l')?etat|ensemble|tout|reste|piece"
    r"|logement|appartement|maison|lieux|locataire|bailleur|preneur"
    r"|room|property|tenant|overall|general"
)
_FINAL_CODE = re.compile(r"\s(?:T?BE|EU|ME)\b")
_FLOOR_COVERING = re.compile(r"parquet|moquette|lino(?:leum)?|stratifie")


def read_prose(
    text: str, legend: Legend, previous: Entry | None, is_list_item: bool = False
) -> list[Entry]:
    """A sentence that names no item describes the one before it, `previous` at first."""
    entries: list[Entry] = []
    for sentence in _SENTENCE_END.split(text):
        room_name = None
        introduction = _ROOM_INTRODUCTION.match(fold_text(sentence))
        if introduction and (room_name := parse_room_name(sentence[slice(*introduction.span(1))])):
            sentence = sentence[introduction.end() :]
        found = _read_sentence(sentence, legend, is_list_item and not entries)
        last = entries[-1] if entries else previous
        if found and not (
            last and last.rating and _is_remark(found, sentence, is_list_item and not entries)
        ):
            found[0].room_name = room_name
            entries += found
        elif last:
            last.add_text(sentence, legend)
    return entries


def _is_remark(entries: list[Entry], sentence: str, is_list_item: bool) -> bool:
    """After a rated item, "Poignée un peu dure" describes that item."""
    first = entries[0]
    item = find_leading_item(first.name)
    if item and item.key in PART_KEYS and len(entries) == 1 and not is_list_item:
        return not re.search("etat", fold_text(sentence))
    is_bare = sentence.lower().startswith(first.name.lower()) and first.quantity is None
    return (
        len(entries) == 1 and is_bare and not (is_list_item or first.rating) and bool(first.details)
    )


def _read_sentence(sentence: str, legend: Legend, is_list_item: bool) -> list[Entry]:
    parts = _CLAUSE_SEPARATOR.split(sentence)
    subjects: list[tuple[Entry, str]] = []
    for separator, clause in zip(["", *parts[1::2]], parts[::2], strict=True):
        subject = _parse_subject(clause, sentence, legend, not separator, is_list_item)
        # In "Au sol, le carrelage est neuf", the second clause describes the first subject.
        follows_location = len(subjects) == 1 and _LOCATION.match(sentence) and not subjects[0][1]
        if subjects and (follows_location or not _starts_new_item(subjects[-1][1], clause, legend)):
            subject = None
        if subject:
            subjects.append(subject)
        elif subjects:
            subjects[-1] = subjects[-1][0], subjects[-1][1] + separator + clause
    # In "Les murs et le plafond sont en bon état", the predicate applies to both subjects.
    predicate = ""
    for entry, text in reversed(subjects):
        predicate = text.strip(SEPARATORS) or predicate
        text = re.sub(r"^(?:qui )?(?:est|sont|is|are)\s", "", predicate)
        if label := CONDITION_LABEL.match(fold_text(text)):
            # Right after the name, an adjective rates the item even without punctuation.
            text = f"{text[: label.end()]}, {text[label.end() :]}"
        entry.add_text(text, legend)
    return [entry for entry, _ in subjects]


def _starts_new_item(previous_text: str, clause: str, legend: Legend) -> bool:
    """In "Porte en bon état, poignée rayée", the second clause still describes the door."""
    has_article = re.match(r"l'|les? |la |the ", fold_text(clause))
    if not previous_text.strip() and find_item(clause) and not is_material(clause):
        return True  # It is one of several subjects, as in "Sol, murs et plafond en bon état".
    has_rating = extract_rating(clause, legend)[0] is not None
    is_previous_rated = extract_rating(previous_text, legend)[0] is not None
    return bool(has_article or (has_rating and (is_previous_rated or not previous_text.strip())))


@lru_cache(maxsize=4096)
def _get_exact_item(name: str) -> CatalogItem | None:
    return get_item_index().get(build_lookup_key(name))


def _parse_subject(
    clause: str, sentence: str, legend: Legend, is_first: bool, is_list_item: bool
) -> tuple[Entry, str] | None:
    """The item that `clause` starts with, and the rest of the clause."""
    clause = clause.strip(SEPARATORS)
    if ATTRIBUTE_LABEL.match(fold_text(clause)):
        return None
    introduction = _INTRODUCTION.match(fold_text(clause))
    assert introduction is not None
    clause = clause[introduction.end() :]
    first_word, _, rest = clause.partition(" ")
    quantity = parse_count(first_word) if rest else None
    clause = rest if quantity is not None else clause

    if covering := _SURFACE_COVERING.match(clause):
        description = covering["covering"] + "," + clause[covering.end() :]
        return Entry(covering["surface"], is_structured=False), description

    words = list(re.finditer(r"[^\s,:()]+", clause))[:5]
    for word in reversed(words):
        name = clause[: word.end()]
        if not re.search(r"[,:(]", name) and (item := _get_exact_item(name)):
            if _FLOOR_COVERING.fullmatch(fold_text(name)):
                return Entry("Sol", is_structured=False), clause
            # "Patère murale est…" has a longer name, while "Murs blancs sont…" has a description.
            qualifier = _QUALIFIER.match(fold_text(clause), word.end())
            is_surface = item.category in SURFACE_KEYS
            end = qualifier.end() if qualifier and not is_surface else word.end()
            return Entry(clause[:end], quantity=quantity, is_structured=False), clause[end:]

    folded = fold_text(clause)
    ends = [
        m.start()
        for m in (
            _PREDICATE.search(folded),
            CONDITION_LABEL.search(folded),
            _FINAL_CODE.search(clause),
        )
        if m
    ]
    name = clause[: min(ends, default=len(clause))].strip(SEPARATORS)
    is_introduced = introduction["article"] or quantity is not None or is_list_item
    is_rated = extract_rating(sentence if is_first else clause, legend)[0]
    is_general = _GENERAL_SUBJECT.match(folded)
    if (
        0 < len(name.split()) <= 6
        and is_rated
        and not is_general
        and not parse_rating(name, legend)
    ):
        if _FLOOR_COVERING.match(folded):
            return Entry("Sol", is_structured=False), clause
        if is_introduced or (is_first and (name[0].isupper() or find_leading_item(name))):
            return Entry(name, quantity=quantity, is_structured=False), clause[len(name) :]
    return None
