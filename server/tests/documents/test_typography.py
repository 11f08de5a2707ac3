from hypothesis import given
from hypothesis import strategies as st

from palier.documents.typography import LAYOUT_CHARACTERS, has_glyph, replace_unprintable_characters


@given(st.text(st.characters()))
def test_every_character_that_remains_can_be_printed(text):
    printed = replace_unprintable_characters(text)

    assert all(has_glyph(character) for character in set(printed) - LAYOUT_CHARACTERS)


def test_pasted_line_separators_become_line_breaks():
    assert replace_unprintable_characters("a\u2028b\u2029c\vd\ufffc") == "a\nb\nc\nd"


def test_french_typography_is_left_alone():
    text = "«\u202fL’œil\u202f» : 54,5\u00a0m², 3\u00a0m³, 9,90\u00a0€ – Ÿ × …"

    assert replace_unprintable_characters(text) == text


def test_a_pasted_ligature_prints_as_its_letters():
    assert replace_unprintable_characters("ﬁssure") == "fissure"


def test_a_mark_is_kept_with_a_letter_of_its_font():
    assert replace_unprintable_characters("e\u0301 1\ufe0f\u20e3") == "e\u0301 1\ufe0f\u20e3"


def test_a_mark_of_another_font_does_not_hide_its_letter():
    assert replace_unprintable_characters("王\u0301") == "王[U+0301]"
