import pytest

from benchmarks.import_fixtures.rendering import build_table
from tests.analysis.pdf_import.documents import (
    HEADER,
    KITCHEN,
    import_html,
    import_rows,
    list_conditions,
)


def test_a_table_of_keys_with_a_condition_column_is_not_a_room():
    keys = build_table(["Désignation", "Nombre", "État"], [["Porte", 2, "Bon"], ["Cave", 1, "Bon"]])

    report = import_html(f"<h2>Clés</h2>{keys}{KITCHEN}")

    assert [room.name for room in report.rooms] == ["Cuisine"]


def test_an_unknown_room_is_kept():
    table = build_table(HEADER, [["Sol", "Usagé", ""]])

    report = import_html(f"{KITCHEN}<h2>Fumoir</h2>{table}")

    assert [(room.name, room.room_type) for room in report.rooms] == [
        ("Cuisine", "kitchen"),
        ("Fumoir", "other"),
    ]


def test_a_room_that_continues_on_the_next_page_is_one_room():
    table = build_table(HEADER, [["Hotte", "Usagé", ""]])

    report = import_html(f"{KITCHEN}<h2 style='break-before: page'>Cuisine (suite)</h2>{table}")

    assert [len(room.items) for room in report.rooms] == [3]


def test_a_row_about_keys_does_not_end_its_room():
    report = import_rows([["Sol", "Bon", ""], ["Clés", "", ""], ["Murs", "Neuf", ""]])

    assert list_conditions(report)["Murs"] == "new"


@pytest.mark.parametrize("heading", ["RDC - Cuisine", "Petite cuisine", "2. État de la cuisine"])
def test_a_qualified_heading_gives_its_room_type(heading):
    assert import_html(KITCHEN.replace("Cuisine", heading)).rooms[0].room_type == "kitchen"


def test_an_unused_room_of_a_filled_form_is_left_out():
    table = build_table(HEADER, [["Sol", "", ""], ["Murs", "", ""]])

    report = import_html(f"{KITCHEN}<h2>Chambre 4</h2>{table}")

    assert [room.name for room in report.rooms] == ["Cuisine"]


def test_a_room_goes_on_after_its_remarks():
    table = build_table(HEADER, [["Hotte", "Usagé", ""]])

    report = import_html(f"{KITCHEN}<h3>Observations générales</h3><p>Propre</p>{table}")

    assert [(room.name, len(room.items)) for room in report.rooms] == [("Cuisine", 3)]


@pytest.mark.parametrize(
    ("title", "body"),
    [
        (
            "Devis",
            "<h2>Cuisine</h2>"
            + build_table(
                ["Désignation", "Qté", "Prix"], [["Évier", 1, "120 €"], ["Four", 1, "300 €"]]
            ),
        ),
        ("À louer", "<h2>Cuisine</h2><p>Four et hotte. Le parquet est en bon état.</p>"),
        (
            "Contrat de location",
            "<p>Un état des lieux est joint. Le logement est en bon état.</p><h2>Cave</h2>Lot 4",
        ),
    ],
)
def test_a_document_that_is_not_a_report_gives_no_rooms(title, body):
    assert import_html(body, title=title).rooms == []
