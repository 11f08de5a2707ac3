import base64
from uuid import UUID, uuid4

import pytest

from palier.database import open_transaction
from palier.documents import delivery, tasks
from palier.documents.rendering import render_template
from palier.documents.signed_copy import send_signed_copy
from palier.reports.models import Report
from tests.documents.factories import SyncedReport, build_example, build_signed_report


def list_party_mails(mail_sink, report, index=0):
    return mail_sink.list_mails(report.snapshot["parties"][index]["email"])


def count_party_mails(mail_sink, report):
    return [len(mail_sink.list_mails(party["email"])) for party in report.snapshot["parties"]]


def test_each_party_gets_the_text_copy_at_signature_without_paying(client, owner, mail_sink):
    report = SyncedReport(client, owner)

    for index in range(4):
        [mail] = list_party_mails(mail_sink, report, index)
        assert report.sha256 in mail.attachments["etat-des-lieux-2024-09-02.txt"]


def test_a_snapshot_with_too_many_addresses_is_stored_and_mailed_to_the_first(
    client, owner, mail_sink, monkeypatch
):
    monkeypatch.setattr(delivery, "MAX_RECIPIENT_COUNT", 3)

    report = SyncedReport(client, owner)

    assert report.get_status() == "signed"
    assert count_party_mails(mail_sink, report) == [1, 1, 1, 0]


def test_a_users_copies_are_limited_across_reports(client, owner, mail_sink, override_settings):
    override_settings(signed_copy_rate_limit="5/day")
    SyncedReport(client, owner)

    report = SyncedReport(client, owner)

    assert report.get_status() == "signed"
    assert count_party_mails(mail_sink, report) == [1, 0, 0, 0]


def test_the_copy_limit_of_a_user_does_not_apply_to_a_teammate(
    client, owner, member, mail_sink, override_settings
):
    override_settings(signed_copy_rate_limit="4/day")
    SyncedReport(client, owner)

    report = SyncedReport(client, member)

    assert count_party_mails(mail_sink, report) == [1, 1, 1, 1]


def test_no_copy_is_sent_before_the_last_signature(client, owner, mail_sink):
    report = SyncedReport(client, owner, signature_count=2)

    assert list_party_mails(mail_sink, report) == []


def test_the_copy_of_a_snapshot_is_sent_once(client, owner, mail_sink):
    report = SyncedReport(client, owner)

    with open_transaction() as session:
        send_signed_copy(session, session.get(Report, UUID(report.id)))

    assert len(list_party_mails(mail_sink, report)) == 1


def test_no_copy_is_sent_for_a_report_reopened_before_the_mail_task(
    client, owner, mail_sink, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(tasks.mail_signed_copy, "delay", lambda _: None)
        report = SyncedReport(client, owner)
    report.reopen()

    tasks.mail_signed_copy(report.signature_ops[0]["payload"]["snapshotId"])

    assert list_party_mails(mail_sink, report) == []


@pytest.mark.parametrize("field", ["meterMedia", "generalMedia"])
def test_the_copy_has_the_annotations_of_photos_outside_rooms(field):
    snapshot = build_example(room_count=2).snapshot
    snapshot[field] = snapshot["rooms"].pop()["media"]

    copy = render_template("copy.txt.mustache", build_signed_report(snapshot))

    assert "Rayure 20 cm" in copy


def test_the_copy_is_not_escaped(client, owner, mail_sink):
    report = SyncedReport(client, owner, reservation='R&D <a> "b"')

    [mail] = list_party_mails(mail_sink, report)

    assert 'R&D <a> "b"' in mail.attachments["etat-des-lieux-2024-09-02.txt"]


def test_an_address_given_at_signature_gets_the_copy(client, owner, mail_sink):
    report, email = SyncedReport(client, owner, signature_count=2), f"{uuid4()}@example.com"
    report.signature_ops[2]["payload"]["signerEmail"] = f" {email} "

    report.device.push(report.signature_ops[2:])

    assert len(mail_sink.list_mails(email)) == 1


def test_bad_contact_details_do_not_stop_the_other_mails(client, owner, mail_sink):
    example = build_example()
    example.snapshot["parties"][0]["email"] = "camille at example"
    example.snapshot["parties"][1]["email"] = None
    example.snapshot["property"]["addressLine1"] = "14 rue\r\ndes Lilas"

    [mail] = list_party_mails(mail_sink, SyncedReport(client, owner, example), 2)

    assert mail.subject.endswith("14 rue des Lilas, Lyon")


def test_each_party_gets_a_link_of_its_own(issued_report, mail_sink):
    paths = {issued_report.find_download_path(mail_sink, index) for index in range(4)}

    assert len(paths) == issued_report.get_document()["recipientCount"] == 4


def test_the_mailed_link_downloads_the_pdf_without_an_account(client, issued_report, mail_sink):
    response = client.get(issued_report.find_download_path(mail_sink))

    assert response.headers["Content-Type"] == "application/pdf"
    assert response.content == issued_report.download_pdf()


def test_the_public_document_id_is_not_a_download_link(client, issued_report):
    path = issued_report.find_verification_path().replace("/verify/", "/documents/")

    assert client.get(path).status_code == 404


def test_the_verification_page_shows_the_checksum(client, issued_report):
    page = client.get(issued_report.find_verification_path()).text

    assert issued_report.get_document()["sha256"] in page
    assert "Horodatage de test" in page


def test_the_verification_page_shows_no_personal_data(client, issued_report):
    page = client.get(issued_report.find_verification_path()).text

    personal_data = ["Lefèvre", "Marchand", "Claudiennes", "Lyon", "@example", issued_report.id]

    assert [text for text in personal_data if text in page] == []


def test_the_verification_page_follows_the_browser_language(client, issued_report):
    headers = {"Accept-Language": "en-GB,en;q=0.9"}

    page = client.get(issued_report.find_verification_path(), headers=headers).text

    assert "Check a condition report" in page


def test_anyone_can_download_the_timestamp_token(client, issued_report):
    response = client.get(f"{issued_report.find_verification_path()}/tokens/1")

    assert response.content == base64.b64decode(issued_report.get_document()["timestampToken"])


@pytest.mark.parametrize("document_id", [str(UUID(int=1)), "mistyped"])
def test_an_unknown_document_gets_an_explanation(client, document_id):
    response = client.get(f"/verify/{document_id}")

    assert response.status_code == 404
    assert "Aucun document ne correspond" in response.text
