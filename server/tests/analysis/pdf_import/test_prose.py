import pypdfium2 as pdfium
import pytest

from benchmarks.import_fixtures.rendering import build_table, render_html
from palier.analysis.pdf_import.extraction.pages import extract_pages
from palier.analysis.pdf_import.interpretation.lines import build_lines
from tests.analysis.pdf_import.documents import import_html, list_conditions


def test_a_justified_line_is_one_phrase():
    text = "Placard : état dégradé (ras). Bureau : état moyen (poignée cassée)."
    content = render_html(f"<p style='width: 130mm; text-align-last: justify'>{text}</p>")
    with pdfium.PdfDocument(content) as document:
        [page] = extract_pages(document)

    assert text in [phrase.text for line in build_lines(page) for phrase in line.phrases]


def test_a_labelled_remark_in_prose_is_not_an_item():
    report = import_html(
        "<h2>Séjour</h2><p>Le sol est en bon état. Le radiateur est hors d'usage. "
        "À noter : ne fonctionne pas.</p>"
    )

    assert list_conditions(report) == {"Sol": "good", "Radiateur": "broken"}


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
