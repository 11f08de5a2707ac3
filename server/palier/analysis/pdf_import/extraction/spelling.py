"""Corrects the doubtful words of a scan that are close to a word of the trade."""

import re
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from palier.catalog.lookup import normalize_text
from palier.catalog.models import get_catalog

_FORM_WORDS = (
    "état neuf très usage usagé usure moyen mauvais passable dégradé abîmé vétuste excellent "
    "correct hors service remplacer réparer normale new good fair poor condition "
    "sols murs élément désignation "
    "observations commentaires remarques description quantité nombre nature propreté pièce "
    "sortie compteurs relevé clés signatures"
)
_WORD = re.compile(r"[^\W\d_]{3,}")
_SURE_CONFIDENCE = 88


@cache
def _get_lexicon() -> dict[str, str]:
    """Accented words by their unaccented form."""
    catalog = get_catalog()
    names = [
        name
        for entry in (*catalog.room_types, *catalog.items, *catalog.materials)
        for name in (entry.name.fr, entry.name.en, *entry.synonyms.fr, *entry.synonyms.en)
    ]
    words = _WORD.findall(" ".join([_FORM_WORDS, *names]).lower())
    return {normalize_text(word): word for word in words}


def correct_spelling(text: str, confidence: float) -> str:
    if text == "$":
        return "S"
    return _WORD.sub(lambda match: _correct_word(match[0], confidence), text)


def _find_correction(key: str, confidence: float) -> str | None:
    """Tesseract confuses "i" and "l" even where it is confident."""
    lexicon = _get_lexicon()
    if key in lexicon or key.removesuffix("s") in lexicon:
        return None
    swaps = (f"{key[:i]}l{key[i + 1 :]}" for i, letter in enumerate(key) if letter == "i")
    if swap := next((swap for swap in swaps if swap in lexicon), None):
        return lexicon[swap]
    if confidence >= _SURE_CONFIDENCE or len(key) < 4:
        return None
    closest = process.extractOne(
        key, lexicon.keys(), scorer=Levenshtein.distance, score_cutoff=1 if len(key) < 8 else 2
    )
    return lexicon[closest[0]] if closest else None


def _correct_word(word: str, confidence: float) -> str:
    correction = _find_correction(normalize_text(word), confidence)
    if correction is None:
        return word
    if word[1:].isupper():
        return correction.upper()
    return correction.capitalize() if word[0].isupper() else correction
