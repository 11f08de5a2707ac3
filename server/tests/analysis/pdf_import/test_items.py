import pytest

from benchmarks.import_fixtures.rendering import build_table
from tests.analysis.pdf_import.documents import (
    HEADER,
    KITCHEN,
    import_html,
    import_rows,
    list_conditions,
)


@pytest.mark.parametrize(
    ("label", "quantity"),
    [("Prises (nombre : 2)", 2), ("Prises (nombre <b>) : 4</b>", 4), ("Prises (nombre :)", 1)],
)
def test_a_quantity_field_is_not_part_of_the_name(label, quantity):
    [item] = import_rows([[label, "Mauvais", ""]]).rooms[0].items

    assert (item.name, item.quantity, item.condition) == ("Prises", quantity, "poor")


def test_a_category_above_a_table_is_not_an_item():
    table = build_table(HEADER, [["Couette", "Neuf", ""]])

    report = import_html(f"{KITCHEN}<h2>Chambre</h2><p>Meubles & équipements</p>{table}")

    assert [item.name for item in report.rooms[1].items] == ["Couette"]


def test_the_date_blank_of_a_signature_box_is_not_an_item():
    report = import_rows([["Sol", "Bon", ""], ["Le / à", "", "Lu et approuvé"]])

    assert list_conditions(report) == {"Sol": "good"}


def test_a_material_in_brackets_moves_to_the_description():
    [item] = import_rows([["Sol (parquet)", "Bon", ""]]).rooms[0].items

    assert (item.name, item.description) == ("Sol", "Parquet")
