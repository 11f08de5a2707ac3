import pytest

from benchmarks.import_fixtures.rendering import build_table
from tests.analysis.pdf_import.documents import (
    import_html,
    import_rows,
    list_conditions,
)


@pytest.mark.parametrize(
    ("legend", "expected"),
    [("M = Mauvais, B = Bon", "poor"), ("B : bon état - M : état moyen", "fair"), ("", None)],
)
def test_the_legend_decides_what_m_means(legend, expected):
    report = import_rows([["Sol", "M", ""], ["Murs", "B", ""]], f"<p>{legend}</p>")

    assert list_conditions(report)["Sol"] == expected


def test_very_good_is_good_and_stays_in_the_description():
    [item] = import_rows([["Sol", "TBE", "Parquet"]]).rooms[0].items

    assert (item.condition, item.description) == ("good", "Très bon état. Parquet")


def test_a_remark_about_a_part_does_not_rate_the_item():
    report = import_rows([["Porte", "", "Poignée cassée"], ["Sol", "Bon", ""]])

    assert list_conditions(report)["Porte"] is None


def test_a_name_centred_between_two_lines_keeps_the_condition_above_it():
    rows = [
        [name, f"Nature : Bois<br>État : {label}<br>Propreté : Bon<br>Remarque : Rayures"]
        for name, label in [("Sol", "Neuf"), ("Murs", "Mauvais état"), ("Plafond", "Bon état")]
    ]

    report = import_html(
        f"<style>td {{ vertical-align: middle }}</style><h2>Séjour</h2>{build_table([], rows)}"
    )

    assert list_conditions(report) == {"Sol": "new", "Murs": "poor", "Plafond": "good"}


def test_a_cleanliness_rating_is_not_the_condition():
    cards = "".join(
        f"<p><b>{name}</b></p>{build_table([], [['Propreté', 'Bon'], ['État', condition]])}"
        for name, condition in [("Sol", ""), ("Murs", "Neuf"), ("Plafond", "")]
    )

    report = import_html(f"<h2>Séjour</h2>{cards}")

    assert list_conditions(report) == {"Sol": None, "Murs": "new", "Plafond": None}


def test_quantities_beside_conditions_are_not_a_legend():
    rows = [["Chaises", 4, "Neuf"], ["Table", 1, "Bon"], ["Lampes", 2, "Usagé"], ["Tapis", 1, ""]]

    report = import_html(f"<h2>Séjour</h2>{build_table([], rows)}")

    assert list_conditions(report)["Tapis"] is None


@pytest.mark.parametrize(
    "options", ["☐ Bon ☐ Moyen ☐ Mauvais", "Bon / Moyen / Mauvais", "Bon / Mauvais"]
)
def test_printed_options_that_nobody_chose_give_no_condition(options):
    report = import_rows([["Sol", options, ""], ["Murs", options, ""]])

    assert list_conditions(report) == {"Sol": None, "Murs": None}
