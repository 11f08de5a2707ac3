"""Reads the keys and other means of access."""

import re

from palier.analysis.pdf_import.interpretation.dates import DATE
from palier.analysis.pdf_import.interpretation.entries import parse_count
from palier.analysis.pdf_import.interpretation.lines import Line
from palier.analysis.pdf_import.interpretation.rooms import format_name
from palier.analysis.pdf_import.interpretation.vocabulary import SEPARATORS, fold_text
from palier.analysis.pdf_import.schemas import ImportedKey
from palier.catalog.lookup import build_lookup_key, index_entries
from palier.catalog.models import get_catalog
from palier.schemas import Language

_KEY_WORD = re.compile(
    r"\b(?:clef?s?|badges?|bips?|telecommandes?|vigik|pass|keys?|fobs?|remotes?)\b"
)
_LIST_LABEL = re.compile(r"[^:]*\b(?:clef?s|keys)\b[^:]*:\s*(?=\w+ [^\W\d])")
_COUNT_LAST = re.compile(r"(.*[^\W\d].*?)\s*(?:[:(]\s*[x×]?|\s[x×]|\s[–—-])\s*(\w+)\b(.*)")
_NOT_A_KEY = re.compile(
    r"total|page|fait |code|exemplaire|^nombre de cle|^clef?s remises$|^(?:eau|gaz|electricite)\b"
)


def read_keys(lines: list[Line], is_key_section: bool, language: Language) -> list[ImportedKey]:
    """Outside a section about keys, only labels that name a key or a badge count."""
    return [
        ImportedKey(
            label=format_name(label), purpose=purpose or _get_purpose(label, language), count=count
        )
        for line in lines
        for label, count, purpose in _parse_row(line) or _parse_list(line.text)
        if count > 0
        and 0 < len(label.split()) <= 8
        and not _NOT_A_KEY.search(fold_text(label))
        and (is_key_section or _KEY_WORD.search(fold_text(label)))
    ]


def _parse_row(line: Line) -> list[tuple[str, int, str]]:
    texts = [phrase.text for phrase in line.phrases if not DATE.search(phrase.text)]
    counts = [count for text in texts if (count := parse_count(text)) is not None]
    labels = [text.strip(SEPARATORS) for text in texts if parse_count(text) is None]
    labels = [label for label in labels if any(map(str.isalpha, label))]
    return [(labels[0], counts[-1], " ".join(labels[1:]))] if counts and labels else []


def _parse_list(text: str) -> list[tuple[str, int, str]]:
    """Parse "2 clés de cave, 1 badge" or "Boîte aux lettres : 1"."""
    if label := _LIST_LABEL.match(fold_text(text)):
        text = text[label.end() :]
    keys = []
    for part in re.split(r"[,;]\s|\set\s(?=\d|une?\s|deux|trois)", text):
        first_word, _, rest = part.strip(SEPARATORS).partition(" ")
        if (count := parse_count(first_word)) is not None:
            keys.append((rest.removeprefix("x ").strip(SEPARATORS), count, ""))
        elif (match := _COUNT_LAST.match(part)) and (count := parse_count(match[2])) is not None:
            keys.append((match[1].strip(SEPARATORS), count, ""))
    return keys


def _get_purpose(label: str, language: Language) -> str:
    for name, key_type in index_entries(get_catalog().key_types).items():
        if f" {name} " in f" {build_lookup_key(label)} ":
            return key_type.purpose.get_text(language)
    return ""
