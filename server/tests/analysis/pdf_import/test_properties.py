import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.import_fixtures.rendering import LABELS
from palier.analysis.pdf_import.interpretation.conditions import DEFAULT_LEGEND, extract_rating
from palier.analysis.pdf_import.interpretation.report import interpret_pages
from palier.analysis.pdf_import.page import Page, TextBox, TextStyle

ITEM_NAMES = ["Sol", "Murs", "Plafond", "Évier", "Adoucisseur", "Porte d'entrée", "Bureau"]
NEUTRAL_TEXTS = [*ITEM_NAMES, "État des lieux", "Cuisine", "Entrée", "Sortie", "Chambre 2", "Pièce"]
NEUTRAL_TEXTS += ["Élément", "État", "Qté", "Observations", "Sol :", "État :", "Clés", "Gaz", "N°"]
NEUTRAL_TEXTS += ["2", "1 234,5", "12/03/2024", "☐", "☒", "-", ":", "Dans la cuisine,", "et", "("]
RATING_TEXTS = [*LABELS.values(), "TB", "B", "M", "M = Moyen", "Bon", "Mauvais"]


def create_page(cells):
    """`cells` holds the text, left, top and rotation of each word, on white paper."""
    words = [
        TextBox(
            text,
            left,
            top,
            left + 5 * len(text),
            top + 11,
            TextStyle(9, text == "Cuisine"),
            is_rotated,
        )
        for text, left, top, is_rotated in cells
    ]
    return Page(words, np.full((842, 595), 255, np.uint8), 1)


def generate_pages(texts):
    cell = st.tuples(
        texts,
        st.sampled_from([40, 110, 180, 220, 320, 420, 480]),
        st.integers(5, 16).map(lambda row: row * 14),
        st.sampled_from([False] * 9 + [True]),
    )
    return st.lists(st.lists(cell, max_size=40).map(create_page), min_size=1, max_size=2)


def list_items(pages):
    return [item for room in interpret_pages(pages, "fr").rooms for item in room.items]


@settings(max_examples=300)
@given(
    generate_pages(st.sampled_from(NEUTRAL_TEXTS + RATING_TEXTS) | st.text(min_size=1, max_size=8))
)
def test_any_arrangement_of_words_gives_only_named_items(pages):
    assert all(item.name.strip() for item in list_items(pages))


@given(generate_pages(st.sampled_from(NEUTRAL_TEXTS)))
def test_no_condition_is_assessed_unless_the_document_names_one(pages):
    assert not any(item.condition_assessed for item in list_items(pages))


@given(
    conditions=st.lists(st.sampled_from(list(LABELS)), min_size=2, max_size=len(ITEM_NAMES)),
    left=st.integers(20, 120),
    column_width=st.integers(90, 190),
    row_height=st.integers(12, 40),
    generator=st.randoms(),
)
def test_a_table_reads_the_same_in_any_spacing_and_word_order(
    conditions, left, column_width, row_height, generator
):
    names = ITEM_NAMES[: len(conditions)]
    rows = [["Cuisine"], ["Élément", "État"], *zip(names, map(LABELS.get, conditions), strict=True)]
    cells = [
        (text, left + column * column_width, 100 + row * row_height, False)
        for row, texts in enumerate(rows)
        for column, text in enumerate(texts)
    ]
    generator.shuffle(cells)

    items = list_items([create_page(cells)])

    assert [(item.name, item.condition) for item in items] == list(
        zip(names, conditions, strict=True)
    )


@given(st.sampled_from(list(LABELS)), st.sampled_from([str.lower, str.upper, str.title]))
def test_a_condition_is_found_in_any_case(condition, change_case):
    rating, rest = extract_rating(f"Parquet, {change_case(LABELS[condition])}", DEFAULT_LEGEND)

    assert (rating.condition, rest) == (condition, "Parquet")


@given(st.sampled_from(["en bon état", "neuf", "en mauvais état", "hors service"]))
def test_a_negated_condition_is_not_taken(label):
    assert extract_rating(f"n'est pas {label}", DEFAULT_LEGEND)[0] is None
