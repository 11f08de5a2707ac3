import os
from pathlib import Path

import pytest

from palier.analysis.pdf_import.importer import import_pdf


def import_form(name):
    if not os.environ.get("TEST_PDF_DIRECTORY"):
        pytest.skip("TEST_PDF_DIRECTORY is not set.")
    return import_pdf((Path(os.environ["TEST_PDF_DIRECTORY"]) / name).read_bytes(), "fr")


@pytest.mark.parametrize("name", ["blank-legalplace-selectra.pdf", "blank-furniture-inventory.pdf"])
def test_a_blank_form_gives_items_and_no_values(name):
    report = import_form(name)

    items = [item for room in report.rooms for item in room.items]
    assert len(items) > 50
    assert [item.name for item in items if item.condition_assessed or not item.is_blank] == []
    assert (report.inspection_date, report.meters, report.keys) == (None, [], [])


def test_a_legal_text_about_repairs_gives_no_rooms():
    assert import_form("negative-decret-87-712.pdf").rooms == []
