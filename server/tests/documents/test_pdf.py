import json
from io import BytesIO
from uuid import UUID

import pytest
from pypdf import PdfReader

from palier.documents import pdf, seal
from palier.documents.image_proxies import RenderingError
from palier.documents.rendering import get_labels
from palier.documents.snapshot import parse_snapshot
from tests.documents.external_tools import require_program, run_verapdf
from tests.documents.factories import SyncedReport, build_example, read_pdf_text, render_pdf
from tests.media.factories import build_video

MARKUP = '<img src="x"> <b>R&D</b> {{titleText}} </style>'
OTHER_SCRIPTS = (
    "Nguyễn Ψυχάρης Жуков 王小明 김민준 محمد שרה ⴰⵎⴰⵣⵉⵖ हिन्दी "
    "ਸਿੰਘ පෙරේරා សុខ ລາວ ပါ రావు ರಾವ್ രാജ પટેલ ⌀ ☐ 🔑 👩‍🔧 ❤️ 🇫🇷"
)
UNPRINTABLE = "\U00013000 \ue000 \x07 a\u202eb\u200bc"
LONG_WORD = "Anticonstitutionnellement" * 12


@pytest.fixture(scope="module")
def unusual_pdf():
    """An English move-out whose text is as awkward as users can make it."""
    snapshot = build_example("move_out", room_count=2).snapshot
    snapshot["language"] = "en"
    snapshot["team"]["name"] = MARKUP
    snapshot["property"]["addressLine1"] = LONG_WORD
    snapshot["parties"][0]["fullName"] = OTHER_SCRIPTS
    snapshot["generalRemarks"] = f"{UNPRINTABLE} {OTHER_SCRIPTS}"
    snapshot["rooms"][0]["items"][0]["description"] = "Très longue description. " * 200 + "FIN"
    snapshot["rooms"][1]["media"][1]["annotations"][1]["label"]["lines"][0]["text"] = "<a> & 王"
    snapshot["rooms"][0]["items"][1].update(quantity=3, isChanged=True, isFlagged=True)
    return render_pdf(snapshot)


@pytest.fixture(scope="module")
def unusual_text(unusual_pdf):
    return read_pdf_text(unusual_pdf)


@pytest.fixture(scope="module")
def issued_reader(issued_report):
    return PdfReader(BytesIO(issued_report.download_pdf()))


@pytest.mark.parametrize(
    "expected_text",
    [
        pytest.param(MARKUP, id="markup"),
        pytest.param("<a> & 王", id="markup in an annotation"),
        pytest.param("Nguyễn Ψυχάρης Жуков 王小明", id="other scripts"),
        pytest.param("김민준", id="Hangul"),
        pytest.param("⌀", id="technical symbol"),
        pytest.param("🔑", id="emoji"),
        pytest.param("[U+13000] [U+E000] [U+0007] abc", id="characters without a glyph"),
        pytest.param("description. FIN", id="a cell longer than a page"),
        pytest.param("Reservations and signatures", id="English labels"),
    ],
)
def test_any_text_prints_as_text(unusual_text, expected_text):
    assert expected_text in unusual_text


def test_the_summary_lists_a_key_that_was_not_returned(unusual_text):
    assert "Badge: 2 → 1" in unusual_text


def test_the_summary_shows_a_changed_quantity(unusual_text):
    assert "Murs Entrée Bon état ×1 Bon état ×3" in unusual_text


def test_a_long_word_wraps_without_losing_letters(unusual_text):
    assert LONG_WORD in unusual_text.replace(" ", "")


@require_program("verapdf")
def test_verapdf_accepts_the_documents_as_pdf_a_3b(issued_report, unusual_pdf, tmp_path):
    paths = [tmp_path / "issued.pdf", tmp_path / "unusual.pdf"]
    paths[0].write_bytes(issued_report.download_pdf())
    paths[1].write_bytes(unusual_pdf)

    output = run_verapdf(*paths)

    assert output.count("PASS ") == 2, output


def test_every_page_is_numbered_out_of_the_total(issued_reader):
    page_count = len(issued_reader.pages)

    for number, page in enumerate(issued_reader.pages, 1):
        assert f"Page {number} sur {page_count}" in page.extract_text()


def test_each_room_has_a_bookmark_to_its_page(issued_reader):
    bookmarks = {bookmark.title: bookmark for bookmark in issued_reader.outline}

    page_index = issued_reader.get_destination_page_number(bookmarks["Séjour"])

    assert "Entrée" in bookmarks
    assert "Cheminée" in issued_reader.pages[page_index].extract_text()


def test_the_signed_snapshot_is_attached_byte_for_byte(issued_report, issued_reader):
    assert issued_reader.attachments["snapshot.json"] == [issued_report.content.encode()]


def test_a_video_is_attached(issued_reader):
    assert issued_reader.attachments["video-8.mp4"] == [build_video(1)]


def test_an_attached_video_is_not_deflated(issued_report):
    assert build_video(1) in issued_report.download_pdf()


def test_a_video_over_the_limit_is_archived_and_listed_by_digest(
    client, owner, mail_sink, monkeypatch
):
    monkeypatch.setattr(seal, "MAX_ATTACHED_VIDEO_BYTE_COUNT", 10)
    report = SyncedReport(client, owner, build_example(room_count=2)).pay()

    content = report.download_pdf()

    assert list(PdfReader(BytesIO(content)).attachments) == ["snapshot.json"]
    assert report.snapshot["rooms"][1]["media"][-1]["digests"][0] in read_pdf_text(content)
    assert client.get(f"{report.find_download_path(mail_sink)}/videos/8").content == build_video(1)


@pytest.mark.parametrize(
    "read_file",
    [pytest.param({}.__getitem__, id="missing"), pytest.param(lambda _: b"\xff\xd8", id="corrupt")],
)
def test_a_bad_image_fails_the_build(read_file):
    with pytest.raises(RenderingError):
        render_pdf(build_example().snapshot, read_file)


def test_the_renderer_loads_nothing_but_the_files_of_the_report(tmp_path):
    fetcher = pdf.DocumentFetcher({UUID(int=1): b""}.__getitem__)

    with pytest.raises(ValueError, match="may not load"):
        fetcher.fetch_url(tmp_path.as_uri())


@pytest.mark.parametrize(("field", "value"), [("path", 'M0 0"/><image'), ("colour", "url(#a)")])
def test_an_annotation_cannot_hold_markup(field, value):
    snapshot = build_example(room_count=2).snapshot
    snapshot["rooms"][1]["media"][1]["annotations"][0][field] = value

    with pytest.raises(ValueError, match=field):
        parse_snapshot(json.dumps(snapshot))


@pytest.mark.parametrize(("edge", "font_size"), [(100_000, 70_000), (1, 10_000)])
def test_a_label_too_large_to_draw_is_refused(edge, font_size):
    snapshot = build_example(room_count=2).snapshot
    media = snapshot["rooms"][1]["media"][1]
    media.update(width=edge, height=edge)
    media["annotations"][1]["label"]["fontSize"] = font_size

    with pytest.raises(ValueError, match="fontSize"):
        parse_snapshot(json.dumps(snapshot))


def test_a_long_phone_number_wraps():
    snapshot = build_example().snapshot
    snapshot["parties"][1]["phone"] = "06 39 98 12 34 ou " * 12 + "FIN"

    assert snapshot["parties"][1]["phone"] in read_pdf_text(render_pdf(snapshot))


def test_a_long_team_name_leaves_the_reference_in_the_footer():
    snapshot = build_example().snapshot
    snapshot["team"]["name"] = "Agence " * 28

    last_page = PdfReader(BytesIO(render_pdf(snapshot))).pages[-1]

    assert snapshot["referenceText"] in last_page.extract_text()


def test_both_languages_have_the_same_labels():
    def list_keys(labels):
        return {name: list(group) for name, group in labels.items() if isinstance(group, dict)}

    assert list_keys(get_labels("fr")) == list_keys(get_labels("en"))
