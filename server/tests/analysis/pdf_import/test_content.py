from datetime import date

import pypdfium2 as pdfium
import pytest

from benchmarks.import_fixtures.rendering import RULED, build_table, render_html
from palier.analysis.pdf_import.extraction.pages import extract_pages
from palier.analysis.pdf_import.importer import import_pdf
from palier.analysis.pdf_import.interpretation.lines import build_lines

HEADER = ["Élément", "État", "Observations"]
PAGE_BREAK = "<div style='break-before: page'></div>"
KITCHEN = "<h2>Cuisine</h2>" + build_table(HEADER, [["Sol", "Bon", ""], ["Murs", "Neuf", ""]])


def import_html(body, **options):
    return import_pdf(render_html(body, RULED, **options), "fr")


def list_conditions(report):
    return {
        item.name: item.condition if item.condition_assessed else None
        for room in report.rooms
        for item in room.items
    }


def import_rows(rows, introduction=""):
    return import_html(f"{introduction}<h2>Séjour</h2>{build_table(HEADER, rows)}")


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


def test_a_justified_line_is_one_phrase():
    text = "Placard : état dégradé (ras). Bureau : état moyen (poignée cassée)."
    content = render_html(f"<p style='width: 130mm; text-align-last: justify'>{text}</p>")
    with pdfium.PdfDocument(content) as document:
        [page] = extract_pages(document)

    assert text in [phrase.text for line in build_lines(page) for phrase in line.phrases]


def test_one_unusual_name_does_not_discard_the_move_out_column():
    names = ["Sol", "Murs", "Plafond", "Porte", "Radiateur (marque : Acova)"]
    table = build_table(
        ["Élément", "Description", "État entrée", "État sortie"],
        [[name, "Peinture blanche", "B", "HS"] for name in names],
    )

    report = import_html(f"<h2>Séjour</h2>{table}")

    assert list(list_conditions(report).values()) == ["broken"] * len(names)


@pytest.mark.parametrize(
    ("label", "quantity"),
    [("Prises (nombre : 2)", 2), ("Prises (nombre <b>) : 4</b>", 4), ("Prises (nombre :)", 1)],
)
def test_a_quantity_field_is_not_part_of_the_name(label, quantity):
    [item] = import_rows([[label, "Mauvais", ""]]).rooms[0].items

    assert (item.name, item.quantity, item.condition) == ("Prises", quantity, "poor")


def test_a_labelled_remark_in_prose_is_not_an_item():
    report = import_html(
        "<h2>Séjour</h2><p>Le sol est en bon état. Le radiateur est hors d'usage. "
        "À noter : ne fonctionne pas.</p>"
    )

    assert list_conditions(report) == {"Sol": "good", "Radiateur": "broken"}


def test_a_category_above_a_table_is_not_an_item():
    table = build_table(HEADER, [["Couette", "Neuf", ""]])

    report = import_html(f"{KITCHEN}<h2>Chambre</h2><p>Meubles & équipements</p>{table}")

    assert [item.name for item in report.rooms[1].items] == ["Couette"]


def test_the_date_blank_of_a_signature_box_is_not_an_item():
    report = import_rows([["Sol", "Bon", ""], ["Le / à", "", "Lu et approuvé"]])

    assert list_conditions(report) == {"Sol": "good"}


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


def test_a_material_in_brackets_moves_to_the_description():
    [item] = import_rows([["Sol (parquet)", "Bon", ""]]).rooms[0].items

    assert (item.name, item.description) == ("Sol", "Parquet")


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


@pytest.mark.parametrize(
    "options", ["☐ Bon ☐ Moyen ☐ Mauvais", "Bon / Moyen / Mauvais", "Bon / Mauvais"]
)
def test_printed_options_that_nobody_chose_give_no_condition(options):
    report = import_rows([["Sol", options, ""], ["Murs", options, ""]])

    assert list_conditions(report) == {"Sol": None, "Murs": None}


@pytest.mark.parametrize(
    "body",
    [
        "<p>Au sol, le carrelage est à l'état d'usage. La peinture du plafond est neuve.</p>",
        "<p>Sol : moquette usagée, tachée.</p><p>Plafond – Neuf – Blanc</p>",
        "<h4>Sol</h4><p>Peinture grise, usage normal.</p><h4>Plafond</h4><p>Neuf</p>",
        build_table(
            ["Catégorie", "Élément", "État"],
            [["Surfaces", "Sol", "Moyen"], ["", "Plafond", "Peinture N"]],
        ),
    ],
)
def test_a_covering_describes_its_surface(body):
    assert list_conditions(import_html(f"<h2>Séjour</h2>{body}")) == {
        "Sol": "fair",
        "Plafond": "new",
    }


@pytest.mark.parametrize(
    "body",
    [
        "<p>Nous pénétrons dans la cuisine. Le sol est neuf. Les murs sont neufs.</p>",
        "<h2>Cuisine</h2><p>Sol, murs à l'état neuf.</p>",
        "<h2>Cuisine</h2><p>Sont neufs : sol, murs.</p>",
        "<h2>Cuisine</h2><p>État du sol : neuf</p><p>État des murs : neuf</p>",
        "<h2>Cuisine</h2><p>Je constate la présence d'un sol neuf. Les murs sont peints. Ils "
        "sont neufs.</p>",
    ],
)
def test_each_wording_gives_the_same_items(body):
    report = import_html(body)

    assert (report.rooms[0].name, list_conditions(report)) == (
        "Cuisine",
        {"Sol": "new", "Murs": "new"},
    )


def test_a_reminder_of_the_move_in_condition_is_not_taken():
    report = import_rows([["Sol", "Mauvais (à l'entrée : neuf)", ""]])

    assert list_conditions(report) == {"Sol": "poor"}


def test_a_room_goes_on_after_its_remarks():
    table = build_table(HEADER, [["Hotte", "Usagé", ""]])

    report = import_html(f"{KITCHEN}<h3>Observations générales</h3><p>Propre</p>{table}")

    assert [(room.name, len(room.items)) for room in report.rooms] == [("Cuisine", 3)]


def test_prose_shares_a_condition_between_subjects():
    report = import_html(
        "<p>Dans la cuisine, les murs et le plafond sont en bon état. Deux radiateurs en état "
        "d'usage. La hotte est hors service.</p>"
    )

    assert list_conditions(report) == {
        "Murs": "good",
        "Plafond": "good",
        "Radiateurs": "fair",
        "Hotte": "broken",
    }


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
