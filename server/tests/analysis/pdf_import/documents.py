"""Builds small documents from HTML and imports them."""

from benchmarks.import_fixtures.rendering import RULED, build_table, render_html
from palier.analysis.pdf_import.importer import import_pdf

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
