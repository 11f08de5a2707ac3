"""The bundled fonts. A character that none of them has would make a PDF/A file invalid."""

import unicodedata
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont

FONT_DIRECTORY = Path(__file__).with_name("fonts")
FONT_CONFIGURATION_PATH = FONT_DIRECTORY / "fonts.conf"
FONT_PATHS = [FONT_DIRECTORY / "Inter-Regular.otf", *sorted(FONT_DIRECTORY.glob("*.ttf"))]

# Whitespace, the joiners and the presentation selectors are laid out without a glyph.
LAYOUT_CHARACTERS = frozenset("\t\n\r\u200c\u200d\ufe0e\ufe0f")
# Phones insert these when text is pasted. An override would also reorder the text that follows.
INVISIBLE_CATEGORY = "Cf"
# Word processors paste these line breaks, and iOS dictation leaves U+FFFC behind.
SUBSTITUTIONS = dict.fromkeys("\v\f\x85\u2028\u2029", "\n") | {"\ufffc": ""}


@cache
def get_font_characters(path: Path) -> frozenset[str]:
    with TTFont(path, lazy=True) as font:
        return frozenset(map(chr, font.getBestCmap()))


def has_glyph(character: str) -> bool:
    if unicodedata.category(character) in ("Cc", "Co"):
        return False
    return any(character in get_font_characters(path) for path in FONT_PATHS)


def replace_unprintable_characters(text: str) -> str:
    """Drop invisible formatting, and print the code point of a character that has no glyph."""
    replacements = {}
    for character in set(text) - LAYOUT_CHARACTERS:
        if character in SUBSTITUTIONS:
            replacements[ord(character)] = SUBSTITUTIONS[character]
        elif unicodedata.category(character) == INVISIBLE_CATEGORY:
            replacements[ord(character)] = ""
        elif not has_glyph(character):
            replacements[ord(character)] = f"[U+{ord(character):04X}]"
    return text.translate(replacements)
