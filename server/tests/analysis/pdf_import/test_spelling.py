import pytest

from palier.analysis.pdf_import.extraction.spelling import correct_spelling


@pytest.mark.parametrize(("text", "expected"), [("neut", "neuf"), ("CUISIME", "CUISINE")])
def test_a_doubtful_word_takes_the_spelling_of_a_close_trade_word(text, expected):
    assert correct_spelling(text, confidence=60) == expected


def test_a_confident_word_is_kept():
    assert correct_spelling("Poste", confidence=95) == "Poste"


def test_a_misread_l_is_corrected_at_any_confidence():
    assert correct_spelling("Soi", confidence=95) == "Sol"
