"""Splits a transcript into phrases by longest match against the lexicon."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass, replace

from rapidfuzz import fuzz, process
from text_to_num import text2num

from palier.analysis.dictation.lexicon import Lexicon, load_lexicon
from palier.analysis.dictation.phrases import Kind, Phrase
from palier.catalog.lookup import MIN_FUZZY_SCORE, normalize_text, strip_plural
from palier.schemas import Language

MAX_TERM_WORD_COUNT = 6
MIN_FUZZY_WORD_LENGTH = 6
MAX_NUMBER_DIGIT_COUNT = 4
# text2num accepts these at the end of a number.
NON_NUMBER_WORDS = {"et", "and", "neufs"}

TOKEN_PATTERN = re.compile(r"(?P<gap>.*?)(?P<word>\d+(?:[.,]\d+)?|[^\W\d_]+|[.,;:!?\n])", re.S)
DIMENSIONS_PATTERN = re.compile(r"\d[\d.,]+ (?:x|par|fois|by) \d[\d.,]*", re.IGNORECASE)
SPACE_PATTERN = re.compile(r"(?:[^\S\n]|\N{ZERO WIDTH SPACE})+")
SENTENCE_LINE_BREAK_PATTERN = re.compile(r"(?<=,) ?\n ?| ?\n ?(?=[a-zà-ÿœ])")
PUNCTUATION_KINDS = dict.fromkeys(",:", Kind.PAUSE) | dict.fromkeys(".;!?\n", Kind.STOP)


@dataclass(frozen=True)
class Token:
    text: str
    word: str
    normalized: str


def clean_transcript(transcript: str) -> str:
    """Unify accents, apostrophes and spaces. Join the lines of one sentence."""
    composed = unicodedata.normalize("NFC", transcript).replace(
        "\N{MODIFIER LETTER APOSTROPHE}", "’"
    )
    return SENTENCE_LINE_BREAK_PATTERN.sub(" ", SPACE_PATTERN.sub(" ", composed))


def correct_misrecognitions(transcript: str, lexicon: Lexicon) -> str:
    for written, spoken in lexicon.misrecognitions.items():
        pattern = re.escape(written).replace("'", "['’]")
        transcript = re.sub(rf"\b{pattern}(?!\w)", spoken, transcript, flags=re.IGNORECASE)
    return transcript


def split_tokens(transcript: str) -> list[Token]:
    # The final line break guarantees a match after the last gap, so the search stays linear.
    matches = TOKEN_PATTERN.finditer(f" {transcript}\n")
    return [
        Token(re.sub(r"\s+", " ", match[0]), match["word"], normalize_text(match["word"]) or "?")
        for match in matches
    ]


def match_term(tokens: Sequence[Token], lexicon: Lexicon) -> tuple[Phrase, int] | None:
    words = [token.normalized for token in tokens]
    stems = [strip_plural(word) for word in words]
    accented_word = strip_plural(tokens[0].word.lower())
    for length in range(len(tokens), 0, -1):
        phrase = lexicon.accented_words.get(accented_word) if length == 1 else None
        phrase = phrase or lexicon.exact_terms.get(" ".join(words[:length]))
        phrase = phrase or lexicon.inflected_terms.get(" ".join(stems[:length]))
        if phrase:
            return phrase, length
    return None


def parse_number(tokens: Sequence[Token], language: Language) -> int | None:
    try:
        return int(text2num(" ".join(token.word.lower() for token in tokens), language))
    except ValueError:
        return None


def match_number(tokens: Sequence[Token], language: Language) -> tuple[Phrase, int] | None:
    word = tokens[0].word
    if DIMENSIONS_PATTERN.fullmatch(" ".join(token.word for token in tokens[:3])):
        return Phrase(Kind.ATTRIBUTE), 3
    if word[0].isdecimal():
        is_count = word.isdecimal() and len(word) <= MAX_NUMBER_DIGIT_COUNT
        return Phrase(Kind.NUMBER, number=int(word) if is_count else None), 1
    if parse_number(tokens[:1], language) is None:
        return None
    for length in range(len(tokens), 0, -1):
        number = parse_number(tokens[:length], language)
        last = tokens[length - 1]
        if number is not None and last.word.isalpha() and last.normalized not in NON_NUMBER_WORDS:
            return Phrase(Kind.NUMBER, number=number), length
    return None


def match_misspelled_item(token: Token, lexicon: Lexicon) -> Phrase | None:
    if len(token.normalized) < MIN_FUZZY_WORD_LENGTH:
        return None
    stem = strip_plural(token.normalized)
    match = process.extractOne(
        stem, lexicon.item_words, scorer=fuzz.ratio, score_cutoff=MIN_FUZZY_SCORE
    )
    # A word that only lacks or adds an affix is another word: "ouverture" is not "couverture".
    if match is None or stem in match[0] or match[0] in stem:
        return None
    return lexicon.inflected_terms[match[0]]


def match_phrase(tokens: Sequence[Token], language: Language) -> tuple[Phrase, int]:
    """Return the phrase at the start of `tokens`, and its token count."""
    if tokens[0].word in PUNCTUATION_KINDS:
        return Phrase(PUNCTUATION_KINDS[tokens[0].word]), 1
    lexicon = load_lexicon(language)
    matches = [match_term(tokens, lexicon), match_number(tokens, language)]
    longest = max(filter(None, matches), key=lambda match: match[1], default=None)
    return longest or (match_misspelled_item(tokens[0], lexicon) or Phrase(Kind.WORD), 1)


def tag_transcript(transcript: str, language: Language) -> list[Phrase]:
    corrected = correct_misrecognitions(clean_transcript(transcript), load_lexicon(language))
    tokens = split_tokens(corrected)
    phrases = []
    index = 0
    while index < len(tokens):
        phrase, length = match_phrase(tokens[index : index + MAX_TERM_WORD_COUNT], language)
        matched = tokens[index : index + length]
        noun = matched[0 if language == "fr" else -1].normalized
        is_plural = noun.endswith(("s", "x")) and not noun.endswith("ss")
        text = "".join(token.text for token in matched)
        phrases.append(replace(phrase, text=text, is_plural=is_plural))
        index += length
    return phrases
