import io
import shutil

import pytest
from pypdf import PdfReader, PdfWriter
from reportlab.pdfgen.canvas import Canvas

from benchmarks.import_fixtures import (
    agency_layouts,
    comparison_layouts,
    form_layouts,
    header_layouts,
    layouts,
    mixed_layouts,
    prose_layouts,
    structure_layouts,
    web_layouts,
)
from benchmarks.import_fixtures.rendering import scan_pdf
from benchmarks.import_fixtures.samples import create_rooms
from benchmarks.import_fixtures.scoring import score_import
from palier.analysis.pdf_import.importer import import_pdf

requires_tesseract = pytest.mark.skipif(
    not shutil.which("tesseract"), reason="Tesseract is not installed."
)


PRODUCER_LAYOUTS = [
    agency_layouts.render_photos_between_rows,
    agency_layouts.render_attribute_pairs,
    agency_layouts.render_separate_check_columns,
    agency_layouts.render_room_bands_with_status,
    comparison_layouts.render_evolution_arrows,
    comparison_layouts.render_move_out_first,
    comparison_layouts.render_inline_phase_lines,
    comparison_layouts.render_damage_summary_after_rooms,
    form_layouts.render_association_form,
    form_layouts.render_two_items_per_row,
    form_layouts.render_room_paragraph_cells,
    web_layouts.render_pipe_separated_lines,
    web_layouts.render_hierarchical_names,
    prose_layouts.render_bailiff_record,
    prose_layouts.render_condition_groups,
    *header_layouts.LAYOUTS,
    *structure_layouts.LAYOUTS,
]


@pytest.mark.parametrize(
    ("layout", "room_count"),
    [(layout, 4) for layout in layouts.LAYOUTS + mixed_layouts.LAYOUTS]
    + [(layout, 2) for layout in PRODUCER_LAYOUTS],
)
def test_each_item_has_its_room_and_condition(layout, room_count):
    rooms = create_rooms(seed=7, room_count=room_count)

    score = score_import(import_pdf(layout(rooms), "fr"), rooms)

    assert score.missed_items == []
    assert score.proposed_count == score.expected_count


def test_a_wrapped_cell_keeps_its_whole_text():
    rooms = create_rooms(seed=1, room_count=3)

    report = import_pdf(layouts.render_unruled_table(rooms), "fr")

    assert [(i.name, i.quantity, i.description) for i in report.rooms[1].items] == [
        (item.name, item.quantity, item.remark) for item in rooms[1].items
    ]


@requires_tesseract
@pytest.mark.parametrize(
    "layout",
    [
        layouts.render_ruled_table,
        layouts.render_rotated_tick_grid,
        layouts.render_inline_checkboxes,
        agency_layouts.render_dense_agency_grid,
    ],
)
def test_a_skewed_scan_is_read(layout):
    rooms = create_rooms(seed=7, room_count=2)

    score = score_import(import_pdf(scan_pdf(layout(rooms)), "fr"), rooms)

    assert score.missed_items == []


@requires_tesseract
def test_the_hidden_text_of_a_scanner_is_ignored():
    rooms = create_rooms(seed=7, room_count=1)
    writer = PdfWriter(clone_from=io.BytesIO(scan_pdf(layouts.render_ruled_table(rooms))))
    hidden_text, output = io.BytesIO(), io.BytesIO()
    canvas = Canvas(hidden_text)
    canvas.drawString(50, 700, "lI1 " * 40, mode=3)
    canvas.save()
    writer.pages[0].merge_page(PdfReader(hidden_text).pages[0])
    writer.write(output)

    assert score_import(import_pdf(output.getvalue(), "fr"), rooms).missed_items == []


@requires_tesseract
def test_a_page_scanned_sideways_is_read():
    rooms = create_rooms(seed=7, room_count=1)

    report = import_pdf(scan_pdf(layouts.render_ruled_table(rooms), skew_degrees=90), "fr")

    assert score_import(report, rooms).missed_items == []
