"""Reads entries from sentences such as "Le sol, en parquet, est en bon état"."""

import re

from palier.analysis.pdf_import.interpretation.conditions import (
    CONDITION_LABEL,
    Legend,
    extract_rating,
)
from palier.analysis.pdf_import.interpretation.entries import Entry, parse_count
from palier.analysis.pdf_import.interpretation.vocabulary import (
    SEPARATORS,
    find_leading_item,
    fold_text,
    parse_room_name,
)
from palier.catalog.lookup import build_lookup_key, get_item_index

_SENTENCE_END = re.compile(r"(?<=[^\W\d]{2}|\w\)|\s\d)[.!]\s+|\s*;\s*|\s/\s(?=[A-ZÉ])")
_CLAUSE_SEPARATOR = re.compile(
    r"(,\s+(?:et\s+|mais\s+)?|\s+(?:et|and|ainsi que|tandis que)\s+(?!interrupteur|switch))"
)
_ROOM_INTRODUCTION = re.compile(r"(?:dans |in the )([^,:]{2,40})[,:]\s*")
_INTRODUCTION = re.compile(
    r"(?:(?:je|nous|on) (?:constat|not|relev|observ)\w+ (?:que |qu')?|presence (?:de |d')"
    r"|on y accede par |il (?:y a|existe) |there (?:is|are) "
    r"|(?:la piece |elle )(?:comporte|dispose d[e']) ?)?"
    r"(?P<article>l'|(?:les?|la|des|au|aux|the|an?) )?"
)
_PREDICATE = re.compile(
    r"\s(?:est|sont|is|are|en|presenten?t?|fonctionnen?t?|avec|a l'etat|dans un)\s|\s*[,(:]"
)
_QUALIFIER = re.compile(r"(?: (?!en )[\w'-]+){1,2}(?= (?:est|sont) )")
_LOCATION = re.compile(r"\W*aux? ", re.IGNORECASE)
_SURFACE_COVERING = re.compile(
    r"(?P<covering>peinture|revêtement|papier peint|carrelage|enduit) (?:du|des|au|aux) "
    r"(?P<surface>sols?|murs?|plafonds?)\b",
    re.IGNORECASE,
)
_SURFACES = ("floor", "walls", "ceiling")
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
        if found:
            found[0].room_name = room_name
            entries += found
        elif last := entries[-1] if entries else previous:
            last.add_text(sentence, legend)
    return entries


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
        entry.add_text(re.sub(r"^(?:est|sont|is|are)\s", "", predicate), legend)
    return [entry for entry, _ in subjects]


def _starts_new_item(previous_text: str, clause: str, legend: Legend) -> bool:
    """In "Porte en bon état, poignée rayée", the second clause still describes the door."""
    has_article = re.match(r"l'|les? |la |the ", fold_text(clause))
    has_rating = extract_rating(clause, legend)[0] is not None
    is_previous_rated = extract_rating(previous_text, legend)[0] is not None
    return bool(has_article or (has_rating and (is_previous_rated or not previous_text.strip())))


def _parse_subject(
    clause: str, sentence: str, legend: Legend, is_first: bool, is_list_item: bool
) -> tuple[Entry, str] | None:
    """The item that `clause` starts with, and the rest of the clause."""
    clause = clause.strip(SEPARATORS)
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
        if build_lookup_key(name) in get_item_index() and not re.search(r"[,:(]", name):
            if _FLOOR_COVERING.fullmatch(fold_text(name)):
                return Entry("Sol", is_structured=False), clause
            # "Patère murale est…" has a longer name, while "Murs blancs sont…" has a description.
            qualifier = _QUALIFIER.match(fold_text(clause), word.end())
            is_surface = get_item_index()[build_lookup_key(name)].category in _SURFACES
            end = qualifier.end() if qualifier and not is_surface else word.end()
            return Entry(clause[:end], quantity=quantity, is_structured=False), clause[end:]

    folded = fold_text(clause)
    ends = [m.start() for m in (_PREDICATE.search(folded), CONDITION_LABEL.search(folded)) if m]
    name = clause[: min(ends, default=len(clause))].strip(SEPARATORS)
    is_introduced = introduction["article"] or quantity is not None or is_list_item
    is_rated = extract_rating(sentence if is_first else clause, legend)[0]
    is_general = re.match(r"ensemble|tout|piece|logement|reste|etat|appartement|maison", folded)
    if 0 < len(name.split()) <= 4 and is_rated and not is_general:
        if _FLOOR_COVERING.match(folded):
            return Entry("Sol", is_structured=False), clause
        if is_introduced or (is_first and (name[0].isupper() or find_leading_item(name))):
            return Entry(name, quantity=quantity, is_structured=False), clause[len(name) :]
    return None
