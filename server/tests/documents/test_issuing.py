import hashlib
from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime
from io import BytesIO
from uuid import UUID

import pytest
from pypdf import PdfReader
from typer.testing import CliRunner

from dev.sample_reports.examples import ExampleFile
from palier.cli import app
from palier.database import open_transaction
from palier.documents import issuing, tasks, versions
from palier.documents.models import IssuingJob
from palier.media import files
from palier.media.volume import get_file_directory
from palier.settings import get_settings
from tests.auth.steps import get_refusal
from tests.documents.factories import (
    LOGO_SIZE,
    PHOTO_SIZE,
    SIGNATURE_SIZE,
    SyncedReport,
    add_funds,
    build_example,
)
from tests.media.factories import build_jpeg


def refund_report(report):
    with open_transaction() as session:
        issuing.cancel_issuing(session, UUID(report.id))


@pytest.fixture
def unissued_report(client, owner, monkeypatch, unreachable_url):
    """A report that was paid while the authority was down."""
    with monkeypatch.context() as patch:
        patch.setattr(get_settings(), "timestamp_url", unreachable_url)
        return SyncedReport(client, owner).pay()


def test_paying_issues_a_pdf_that_matches_the_stored_checksum(issued_report):
    document, content = issued_report.get_document(), issued_report.download_pdf()

    assert issued_report.get_status() == "issued"
    assert hashlib.sha256(content).hexdigest() == document["sha256"]
    assert (document["byteCount"], document["photoCount"]) == (len(content), 4)


def test_the_pdf_contains_the_logo_the_photos_and_the_signatures(issued_report):
    pages = PdfReader(BytesIO(issued_report.download_pdf())).pages

    images = {image.name: image.image.size for page in pages for image in page.images}

    assert sorted(images.values()) == [*[PHOTO_SIZE] * 5, *[SIGNATURE_SIZE] * 3, LOGO_SIZE]


def test_the_document_is_retained_for_ten_years(issued_report):
    document = issued_report.get_document()

    period = date.fromisoformat(document["retainUntil"]) - (
        datetime.fromisoformat(document["issuedAt"]).date()
    )

    assert period.days in (3652, 3653)


def test_devices_pull_the_payment_and_the_document(issued_report):
    changes = issued_report.device.call("GET", "/changes?since=0").json()["changes"]

    payloads = {change["entity"]: change["payload"] for change in changes}

    assert payloads["payment"]["status"] == "captured"
    assert payloads["issued_document"]["sha256"] == issued_report.get_document()["sha256"]


def test_simultaneous_requests_capture_once(client, owner):
    add_funds(owner)
    report = SyncedReport(client, owner).upload_files()
    report.approve()

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: report.request_issue(), range(6)))

    assert {response.status_code for response in responses} == {200}
    assert report.list_ledger_amounts("charge") == [-990]
    assert report.get_status() == "issued"


def test_paying_an_issued_report_again_is_free(issued_report):
    payment = issued_report.approve().json()
    issued_report.request_issue()

    assert payment["status"] == "captured"
    assert issued_report.list_ledger_amounts("charge") == [-990]


def test_a_cancelled_payment_leaves_the_report_signed(client, owner):
    add_funds(owner)
    report = SyncedReport(client, owner).upload_files()

    response = report.request_issue()

    assert get_refusal(response) == (402, "payment_required")
    assert (report.get_status(), report.list_ledger_amounts("charge")) == ("signed", [])


def test_two_approved_orders_cannot_overdraw_the_balance(client, owner):
    add_funds(owner, 990)
    first, second = (SyncedReport(client, owner).upload_files() for _ in range(2))
    first.approve()
    second.approve()
    first.request_issue()

    assert get_refusal(second.request_issue()) == (402, "insufficient_balance")


def test_a_report_reopened_after_approval_is_not_captured(client, owner):
    report = SyncedReport(client, owner).upload_files()
    report.approve("/dev")

    report.reopen()

    assert get_refusal(report.request_issue()) == (409, "report_not_signed")
    assert report.list_ledger_amounts("charge") == []


def test_an_approval_does_not_cover_a_later_snapshot(client, owner):
    report = SyncedReport(client, owner)
    report.approve("/dev")
    report.reopen()
    report.snapshot["generalRemarks"] = "Ajout après la signature."

    report.sign_again()

    assert get_refusal(report.upload_files().request_issue()) == (409, "snapshot_changed")
    assert report.list_ledger_amounts("charge") == []


def test_a_signature_without_a_drawing_blocks_the_capture(client, owner):
    report = SyncedReport(client, owner, signature_count=2).upload_files()
    report.signature_ops[2]["payload"].update(imageFileId=None, imageSha256=None)
    report.device.push(report.signature_ops[2:])
    report.approve("/dev")

    assert get_refusal(report.request_issue()) == (409, "report_not_signed")


def test_a_pending_upload_blocks_the_capture(client, owner):
    report = SyncedReport(client, owner)
    report.example.files.popitem()
    report.upload_files().approve("/dev")

    assert get_refusal(report.request_issue()) == (409, "media_pending")
    assert report.list_ledger_amounts("charge") == []


def test_a_file_other_than_the_signed_one_blocks_the_capture(client, owner):
    report = SyncedReport(client, owner)
    logo_id = report.snapshot["team"]["logo"]["fileId"]
    report.example.files[logo_id] = ExampleFile(build_jpeg(colour="red"))
    report.upload_files().approve("/dev")

    assert get_refusal(report.request_issue()) == (409, "media_damaged")


def test_a_file_damaged_on_disk_blocks_the_capture(client, owner):
    report = SyncedReport(client, owner).upload_files()
    report.approve("/dev")
    with open_transaction() as session:
        file = files.get_file(session, owner.team_id, UUID(next(iter(report.example.files))))
    for path in get_file_directory(file).iterdir():
        path.write_bytes(path.read_bytes()[:-1])

    assert get_refusal(report.request_issue()) == (409, "media_damaged")


def test_an_incomplete_snapshot_blocks_the_capture(client, owner):
    example = build_example()
    example.snapshot["rooms"][0]["items"][0]["condition"] = None
    report = SyncedReport(client, owner, example).upload_files()
    report.approve("/dev")

    response = report.request_issue()

    assert get_refusal(response) == (409, "snapshot_invalid")
    assert "item_condition_missing" in response.json()["message"]


@pytest.mark.parametrize(("method", "action"), [("POST", "issue"), ("GET", "snapshot")])
def test_another_team_cannot_reach_the_report(
    client, issued_report, other_team_owner, method, action
):
    path = f"/reports/{issued_report.id}/{action}"

    assert client.request(method, path, headers=other_team_owner.headers).status_code == 404


def test_an_unreachable_authority_leaves_the_report_paid(unissued_report):
    assert unissued_report.request_issue().json() == {"status": "paid", "document": None}


def test_a_retry_waits_for_its_delay(unissued_report):
    tasks.issue_document(unissued_report.id)

    with open_transaction() as session:
        assert session.get(IssuingJob, UUID(unissued_report.id)).attempt_count == 1


def test_the_periodic_task_issues_once_the_authority_is_back(unissued_report):
    unissued_report.make_retry_due()

    tasks.requeue_due_jobs()

    assert unissued_report.get_status() == "issued"
    assert unissued_report.list_ledger_amounts("charge") == [-990]


def test_a_refund_returns_the_report_to_signed(unissued_report):
    CliRunner().invoke(app, ["refund-payment", unissued_report.id], catch_exceptions=False)
    tasks.issue_document(unissued_report.id)

    assert unissued_report.get_status() == "signed"
    assert unissued_report.list_ledger_amounts("refund") == [990]


def test_a_refunded_report_can_be_paid_again(unissued_report):
    CliRunner().invoke(app, ["refund-payment", unissued_report.id], catch_exceptions=False)

    unissued_report.approve()
    unissued_report.request_issue()

    assert unissued_report.get_status() == "issued"


def test_simultaneous_refunds_credit_once(unissued_report):
    with ThreadPoolExecutor(4) as executor:
        futures = [executor.submit(refund_report, unissued_report) for _ in range(4)]

    assert sum(future.exception() is None for future in futures) == 1
    assert unissued_report.list_ledger_amounts("refund") == [990]


def test_a_refund_during_a_successful_attempt_is_refused(client, owner, monkeypatch):
    report, futures = SyncedReport(client, owner), []
    create_proof = versions.create_proof
    with ThreadPoolExecutor(1) as executor:

        def start_refund_and_create_proof(*arguments):
            futures.append(executor.submit(refund_report, report))
            return create_proof(*arguments)

        monkeypatch.setattr(versions, "create_proof", start_refund_and_create_proof)
        report.pay()

    assert futures[0].exception().code == "report_not_paid"
    assert (report.get_status(), report.list_ledger_amounts("refund")) == ("issued", [])


def test_an_issued_report_is_not_refunded(issued_report):
    result = CliRunner().invoke(app, ["refund-payment", issued_report.id])

    assert result.exit_code == 2
    assert issued_report.list_ledger_amounts("refund") == []
