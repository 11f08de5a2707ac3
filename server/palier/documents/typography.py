"""The bundled fonts. A character that none of them has would make a PDF/A file invalid."""

import unicodedata
from functools import cache
from pathlib import Path

from fontTools.ttLib import TTFont

FONT_DIRECTORY = Path(__file__).with_name("fonts")
FONT_URL_PREFIX = "palier-font:"
MAIN_FONTS = {400: "Inter-Regular.otf", 600: "Inter-SemiBold.otf", 700: "Inter-Bold.otf"}
EMOJI_FONT = "NotoEmoji-Regular.ttf"
FALLBACK_FONTS = [
    *sorted(path.name for path in FONT_DIRECTORY.glob("NotoSans*.ttf")),
    "DroidSansFallbackFull.ttf",
]

# Whitespace, the joiners and the presentation selectors are laid out without a glyph.
LAYOUT_CHARACTERS = frozenset("\t\n\r\u200c\u200d\ufe0e\ufe0f")
# Phones insert these when text is pasted. An override would also reorder the text that follows.
INVISIBLE_CATEGORY = "Cf"


@cache
def get_font_characters(file_name: str) -> frozenset[str]:
    with TTFont(FONT_DIRECTORY / file_name, lazy=True) as font:
        return frozenset(map(chr, font.getBestCmap()))


def find_font(character: str) -> str | None:
    if unicodedata.category(character) in ("Cc", "Co"):
        return None
    file_names = (MAIN_FONTS[400], EMOJI_FONT, *FALLBACK_FONTS)
    return next((name for name in file_names if character in get_font_characters(name)), None)


def replace_unprintable_characters(text: str) -> str:
    """Drop invisible formatting, and print the code point of a character that has no glyph."""
    replacements = {}
    for character in set(text) - LAYOUT_CHARACTERS:
        if unicodedata.category(character) == INVISIBLE_CATEGORY:
            replacements[ord(character)] = ""
        elif find_font(character) is None:
            replacements[ord(character)] = f"[U+{ord(character):04X}]"
    return text.translate(replacements)


def build_font_face(family: str, file_name: str, weight: int = 400) -> str:
    source = f'url("{FONT_URL_PREFIX}{file_name}")'
    return f'@font-face {{ font-family: "{family}"; font-weight: {weight}; src: {source}; }}'


def build_font_stylesheet(text: str) -> str:
    """Declare the main font and the fallback fonts that `text` needs."""
    needed_fonts = {find_font(character) for character in set(text)}
    return "\n".join(
        [
            *(build_font_face("Palier Sans", name, weight) for weight, name in MAIN_FONTS.items()),
            *(
                build_font_face("Palier Fallback", name)
                for name in (EMOJI_FONT, *FALLBACK_FONTS)
                if name in needed_fonts
            ),
            # Pango draws emoji with this family, whatever the stylesheet asks for.
            build_font_face("emoji", EMOJI_FONT),
        ]
    )
