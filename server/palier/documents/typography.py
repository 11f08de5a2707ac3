"""The bundled fonts. A character that none of them has would make a PDF/A file invalid."""

import re
import unicodedata
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont

FONT_DIRECTORY = Path(__file__).with_name("fonts")
FONT_PATHS = [FONT_DIRECTORY / "Inter-Regular.otf", *sorted(FONT_DIRECTORY.glob("*.ttf"))]

# Whitespace, the joiners and the presentation selectors are laid out without a glyph.
LAYOUT_CHARACTERS = frozenset("\t\n\r\u200c\u200d\ufe0e\ufe0f")
# Phones insert these when text is pasted. An override would also reorder the text that follows.
INVISIBLE_CATEGORY = "Cf"
# Word processors paste these line breaks, and iOS dictation leaves U+FFFC behind.
SUBSTITUTIONS = dict.fromkeys("\v\f\x85\u2028\u2029", "\n") | {"\ufffc": ""}
# Text copied from a PDF holds these, and no bundled font does.
LIGATURES = {"ﬀ": "ff", "ﬁ": "fi", "ﬂ": "fl", "ﬃ": "ffi", "ﬄ": "ffl"}


@cache
def get_font_characters(path: Path) -> frozenset[str]:
    with TTFont(path, lazy=True) as font:
        return frozenset(map(chr, font.getBestCmap()))


def has_common_font(characters: set[str]) -> bool:
    return any(characters <= get_font_characters(path) for path in FONT_PATHS)


def has_glyph(character: str) -> bool:
    return unicodedata.category(character) not in ("Cc", "Co") and has_common_font({character})


def format_code_points(characters: str) -> str:
    return "".join(f"[U+{ord(character):04X}]" for character in characters)


def format_cluster(cluster: re.Match[str]) -> str:
    if has_common_font(set(cluster[0]) - LAYOUT_CHARACTERS):
        return cluster[0]
    return cluster["base"] + format_code_points(cluster["marks"])


def replace_unprintable_marks(text: str) -> str:
    """A character and its combining marks are drawn with one font, which must have them all."""
    marks = "".join(mark for mark in set(text) if unicodedata.category(mark).startswith("M"))
    return re.sub(f"(?P<base>.)(?P<marks>[{marks}]+)", format_cluster, text) if marks else text


def replace_unprintable_characters(text: str) -> str:
    """Drop invisible formatting, and print the code point of a character that has no glyph."""
    replacements = SUBSTITUTIONS | LIGATURES
    for character in set(text) - LAYOUT_CHARACTERS - set(replacements):
        if unicodedata.category(character) == INVISIBLE_CATEGORY:
            replacements[character] = ""
        elif not has_glyph(character):
            replacements[character] = format_code_points(character)
    return replace_unprintable_marks(text.translate(str.maketrans(replacements)))
