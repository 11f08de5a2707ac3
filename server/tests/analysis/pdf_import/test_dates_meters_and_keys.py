from datetime import date

import pytest

from benchmarks.import_fixtures.rendering import build_table
from tests.analysis.pdf_import.documents import (
    KITCHEN,
    import_html,
)


@pytest.mark.parametrize(
    "body",
    [
        "<p>Bail signé le 20/06/2024. Date de l'état des lieux : 01/03/2024</p>",
        "<p>Loi du 6 juillet 1989</p><p>Fait à Lyon, le 1er mars 2024</p>",
        "<p>Date d'entrée : 12/03/2021 &nbsp; Date de sortie : 01.03.24</p>",
    ],
)
def test_the_date_is_that_of_the_latest_inspection(body):
    assert import_html(body + KITCHEN).inspection_date == date(2024, 3, 1)


@pytest.mark.parametrize(
    "body",
    [
        "<p>Électricité n° 0412345678 : HP 18 402 kWh, HC 9 117 kWh<br>Eau froide : 412,6 m³</p>",
        build_table(
            ["Compteur", "N°", "Index"],
            [
                ["Électricité heures pleines", "0412345678", "18402"],
                ["Électricité heures creuses", "", "9117"],
                ["Eau froide", "", "412.6"],
                ["Gaz", "", ""],
            ],
        ),
        "<h3>Électricité</h3><p>PDL : 0412345678<br>Heures pleines : 18402<br>Heures creuses : 9117"
        "</p><h3>Eau froide</h3><p>Relevé : 412,6</p>",
    ],
)
def test_meters_are_read_from_lines_and_tables(body):
    meters = import_html(f"<h2>Relevé des compteurs</h2>{body}{KITCHEN}").meters

    assert [(m.kind, m.value, m.off_peak_value, m.meter_number) for m in meters] == [
        ("electricity", 18402, 9117, "0412345678"),
        ("water_cold", 412.6, None, ""),
    ]


@pytest.mark.parametrize(
    "body", ["<h2>Clés</h2><p>Porte d'entrée : 2</p>", "<p>Radiateurs : 3</p>"]
)
def test_a_count_below_a_meter_is_not_its_reading(body):
    report = import_html(f"<h2>Compteurs</h2><p>Eau froide, index : 412,6</p>{body}{KITCHEN}")

    assert [meter.value for meter in report.meters] == [412.6]


@pytest.mark.parametrize(
    "body",
    [
        build_table(["Type de clé", "Nombre"], [["Porte d'entrée", 3], ["Badge", 1], ["Cave", ""]]),
        "<ul><li>Porte d'entrée : 3</li><li>Badge : un</li></ul>",
        "<p>Clés remises : 3 porte d'entrée, 1 badge</p>",
    ],
)
def test_keys_are_read_from_lines_and_tables(body):
    report = import_html(f"{KITCHEN}<h2>Remise des clés</h2>{body}")

    assert [(key.label, key.count) for key in report.keys] == [("Porte d'entrée", 3), ("Badge", 1)]
