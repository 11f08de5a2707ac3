import io

import pytest
from PIL import Image
from pypdf import PdfWriter

from benchmarks.import_fixtures.layouts import render_ruled_table
from benchmarks.import_fixtures.samples import create_rooms
from tests.documents.factories import SyncedReport, build_example


@pytest.fixture(scope="module")
def report_pdf():
    return render_ruled_table(create_rooms(seed=1, room_count=2))


def post_pdf(client, user, content):
    headers = user.headers | {"Content-Type": "application/pdf"}
    return client.post("/ai/import?language=fr", content=content, headers=headers)


def get_error(response):
    return response.status_code, response.json()["code"]


def write_pdf(writer):
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()


def test_a_report_gives_rooms_of_item_proposals(client, owner, report_pdf):
    rooms = post_pdf(client, owner, report_pdf).json()["rooms"]

    assert [room["name"] for room in rooms] == ["Entrée", "Séjour"]
    expected = {"name": "Sol", "condition": "good", "conditionAssessed": True, "category": "floor"}
    assert rooms[0]["items"][0].items() >= expected.items()


def test_a_palier_document_imports_exactly(client, owner):
    issued = SyncedReport(client, owner, build_example(room_count=1)).pay()
    fields = ["name", "quantity", "condition", "description", "materials", "defects"]

    def list_values(rooms):
        return [[item[field] for field in fields] for room in rooms for item in room["items"]]

    report = post_pdf(client, owner, issued.download_pdf()).json()

    assert report["isExact"]
    assert list_values(report["rooms"]) == list_values(issued.snapshot["rooms"])
    assert [m["value"] for m in report["meters"]] == [m["value"] for m in issued.snapshot["meters"]]


def test_an_invalid_snapshot_leaves_the_pages_to_be_read(client, owner, report_pdf):
    writer = PdfWriter(clone_from=io.BytesIO(report_pdf))
    writer.add_attachment("snapshot.json", b"{}")

    report = post_pdf(client, owner, write_pdf(writer)).json()

    assert (report["isExact"], len(report["rooms"])) == (False, 2)


def test_a_page_with_a_rotation_is_read(client, owner, report_pdf):
    writer = PdfWriter(clone_from=io.BytesIO(report_pdf))
    writer.pages[0].rotate(90).transfer_rotation_to_content()
    writer.pages[0].rotate(270)

    assert len(post_pdf(client, owner, write_pdf(writer)).json()["rooms"]) == 2


def test_a_visitor_cannot_import(client, report_pdf):
    assert client.post("/ai/import", content=report_pdf).status_code == 401


def test_a_file_of_25_mb_is_refused(client, owner):
    assert get_error(post_pdf(client, owner, bytes(25_000_000))) == (413, "pdf_too_large")


def test_201_pages_are_refused(client, owner):
    writer = PdfWriter()
    for _ in range(201):
        writer.add_blank_page(595, 842)

    assert get_error(post_pdf(client, owner, write_pdf(writer))) == (413, "pdf_too_many_pages")


def test_41_scanned_pages_are_refused(client, owner):
    page, output = Image.new("L", (60, 84), 255), io.BytesIO()
    page.save(output, "PDF", save_all=True, append_images=[page] * 40)

    response = post_pdf(client, owner, output.getvalue())

    assert get_error(response) == (413, "pdf_too_many_scanned_pages")


def test_a_file_that_needs_a_password_is_refused(client, owner, report_pdf):
    writer = PdfWriter(clone_from=io.BytesIO(report_pdf))
    writer.encrypt("secret", algorithm="AES-256")

    assert get_error(post_pdf(client, owner, write_pdf(writer))) == (422, "pdf_password_protected")


def test_a_file_that_only_restricts_editing_is_read(client, owner, report_pdf):
    writer = PdfWriter(clone_from=io.BytesIO(report_pdf))
    writer.encrypt("", owner_password="secret", algorithm="AES-256")

    assert len(post_pdf(client, owner, write_pdf(writer)).json()["rooms"]) == 2


@pytest.mark.parametrize("byte_count", [0, 4, 2000])
def test_a_truncated_file_is_refused(client, owner, report_pdf, byte_count):
    assert get_error(post_pdf(client, owner, report_pdf[:byte_count])) == (422, "pdf_damaged")
