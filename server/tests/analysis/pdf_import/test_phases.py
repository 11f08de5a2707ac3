from benchmarks.import_fixtures.rendering import build_table, render_html
from palier.analysis.pdf_import.importer import import_pdf
from tests.analysis.pdf_import.documents import (
    PAGE_BREAK,
    import_html,
    import_rows,
    list_conditions,
)


def import_phases_across_page_break(move_out_label):
    header = ["Élément", "", "État", "Observations"]
    first_page = [
        ["Sol", "Entrée", "Neuf", "Parquet"],
        ["", "Sortie", "Bon état", ""],
        ["Murs", "Entrée", "Neuf", "Peinture"],
    ]
    second_page = [
        ["", "Sortie", move_out_label, ""],
        ["Plafond", "Entrée", "Neuf", "Peinture"],
        ["", "Sortie", "Bon état", ""],
    ]
    tables = build_table(header, first_page) + PAGE_BREAK + build_table(header, second_page)
    return import_pdf(render_html(f"<h2>Séjour</h2>{tables}"), "fr")


def test_a_move_out_row_after_a_page_break_replaces_the_move_in_condition():
    report = import_phases_across_page_break("Mauvais état")

    assert list_conditions(report) == {"Sol": "good", "Murs": "poor", "Plafond": "good"}


def test_a_blank_move_out_row_after_a_page_break_keeps_the_move_in_condition():
    report = import_phases_across_page_break("")

    assert list_conditions(report) == {"Sol": "good", "Murs": "new", "Plafond": "good"}


def test_a_move_out_line_after_a_page_break_replaces_the_move_in_condition():
    report = import_html(
        "<h2>Séjour</h2><p><b>Sol</b><br>État d'entrée : Neuf<br>État de sortie : Bon état</p>"
        f"<p><b>Murs</b><br>État d'entrée : Neuf</p>{PAGE_BREAK}"
        "<p>État de sortie : Mauvais état</p>"
        "<p><b>Plafond</b><br>État d'entrée : Neuf<br>État de sortie : Bon état</p>"
    )

    assert list_conditions(report) == {"Sol": "good", "Murs": "poor", "Plafond": "good"}


def test_one_unusual_name_does_not_discard_the_move_out_column():
    names = ["Sol", "Murs", "Plafond", "Porte", "Radiateur (marque : Acova)"]
    table = build_table(
        ["Élément", "Description", "État entrée", "État sortie"],
        [[name, "Peinture blanche", "B", "HS"] for name in names],
    )

    report = import_html(f"<h2>Séjour</h2>{table}")

    assert list(list_conditions(report).values()) == ["broken"] * len(names)


def test_a_reminder_of_the_move_in_condition_is_not_taken():
    report = import_rows([["Sol", "Mauvais (à l'entrée : neuf)", ""]])

    assert list_conditions(report) == {"Sol": "poor"}
