import base64
import hashlib
import shutil
from datetime import UTC, date, datetime, timedelta
from io import BytesIO
from uuid import UUID

import pytest
from pyhanko.pdf_utils.reader import PdfFileReader
from sqlalchemy import delete, text
from sqlalchemy.exc import IntegrityError
from sqlmodel import select
from typer.testing import CliRunner

from dev import timestamp_authority
from palier.cli import app
from palier.database import open_transaction
from palier.documents import audit, pipeline, renewal, retention, tasks
from palier.documents.models import IssuedDocument
from palier.documents.retention import compute_retention_date
from palier.media.models import StoredFile
from palier.media.retention import delete_team_files
from palier.media.volume import get_file_directory, get_segment_path
from palier.settings import get_settings
from palier.teams.models import Team
from tests.accounts import create_member
from tests.documents.external_tools import require_program, run_openssl_verification, run_verapdf
from tests.documents.factories import SyncedReport, change_one_byte


def find_document(report):
    with open_transaction() as session:
        documents = select(IssuedDocument).where(IssuedDocument.report_id == UUID(report.id))
        return session.exec(documents).first()


def find_pdf_file(document):
    with open_transaction() as session:
        return session.get(StoredFile, UUID(document.pdf_key))


def delete_team(team_id):
    with open_transaction() as session:
        delete_team_files(session, team_id)
        session.exec(delete(Team).where(Team.id == team_id))


@pytest.fixture
def archived_file(issued_report, tmp_path):
    """The shared report's PDF, restored on disk after the test."""
    file = find_pdf_file(find_document(issued_report))
    shutil.copytree(get_file_directory(file), tmp_path / "backup")
    yield file
    shutil.copytree(tmp_path / "backup", get_file_directory(file), dirs_exist_ok=True)


@pytest.fixture
def expired_report(client, owner, monkeypatch):
    monkeypatch.setattr(pipeline, "compute_retention_date", lambda _: date(2020, 1, 1))
    return SyncedReport(client, owner).pay()


@pytest.fixture(scope="module")
def renewed_report(client):
    """Issued under a certificate with 30 days left, then renewed under a new one."""
    directory = get_settings().timestamp_trust_roots_file.parent
    url = str(get_settings().timestamp_url).removesuffix("/timestamp")
    timestamp_authority.write_signer(directory, url, timedelta(days=30))
    try:
        report = SyncedReport(client, create_member()).pay()
    finally:
        timestamp_authority.write_signer(directory, url, timestamp_authority.SIGNER_LIFETIME)
    tasks.renew_due_documents()
    return report


@pytest.fixture
def renewed_pdf(client, renewed_report, mail_sink):
    return client.get(f"{renewed_report.find_download_path(mail_sink)}?version=2").content


def test_the_archived_pdf_is_encrypted(archived_file):
    assert b"%PDF" not in get_segment_path(archived_file, 0).read_bytes()


@pytest.mark.parametrize("table", ["issued_document", "document_version"])
@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE {} SET sha256 = 'other'",
        "UPDATE {} SET retain_until = '2000-01-01'",
        "DELETE FROM {}",
        "TRUNCATE {} CASCADE",
    ],
)
def test_postgresql_refuses_to_change_a_record(issued_report, table, statement):
    with pytest.raises(IntegrityError, match="during retention"), open_transaction() as session:
        session.execute(text(statement.format(table)))


def test_verify_archive_accepts_an_intact_archive(issued_report, renewed_report):
    result = CliRunner().invoke(app, ["verify-archive"])

    assert result.exit_code == 0, result.output
    assert ": 0 damaged files" in result.output


def test_verify_archive_names_an_altered_file(archived_file):
    path = get_segment_path(archived_file, 0)
    path.write_bytes(change_one_byte(path.read_bytes()))

    result = CliRunner().invoke(app, ["verify-archive"])

    assert result.exit_code == 1
    assert f"file {archived_file.id}" in result.output
    assert ": 1 damaged files" in result.output


def test_a_missing_file_is_damage(issued_report, archived_file):
    shutil.rmtree(get_file_directory(archived_file))

    with open_transaction() as session:
        [line] = audit.find_damage(session, find_document(issued_report))

    assert str(archived_file.id) in line


def test_a_damaged_key_is_damage(issued_report, archived_file):
    with open_transaction() as session:
        file = session.get(StoredFile, archived_file.id)
        file.wrapped_key = change_one_byte(file.wrapped_key)

        [line] = audit.find_damage(session, find_document(issued_report))

        session.rollback()
    assert str(archived_file.id) in line


def test_a_leap_day_is_retained_for_at_least_ten_years():
    assert compute_retention_date(datetime(2028, 2, 29, tzinfo=UTC)) == date(2038, 3, 1)


def test_the_mailed_link_outlives_the_team(client, owner, mail_sink):
    report = SyncedReport(client, owner).pay()
    content = report.download_pdf()

    delete_team(owner.team_id)
    tasks.purge_expired_documents()

    assert client.get(report.find_download_path(mail_sink)).content == content


def test_the_purge_erases_an_expired_document_of_a_deleted_team(expired_report, owner):
    file = find_pdf_file(find_document(expired_report))
    with open_transaction() as session:
        session.exec(delete(Team).where(Team.id == owner.team_id))

    tasks.purge_expired_documents()

    assert find_document(expired_report) is None
    assert not get_file_directory(file).exists()


def test_the_purge_tells_the_devices_of_a_team_that_still_exists(expired_report):
    tasks.purge_expired_documents()

    document = find_document(expired_report)

    assert document.deleted_at is not None
    assert find_pdf_file(document) is None


def test_the_purge_erases_a_tombstone_once_its_team_is_deleted(expired_report, owner):
    tasks.purge_expired_documents()
    delete_team(owner.team_id)

    tasks.purge_expired_documents()

    assert find_document(expired_report) is None


def test_a_document_is_kept_through_its_retention_date(expired_report, monkeypatch):
    monkeypatch.setattr(retention, "get_current_time", lambda: datetime(2020, 1, 1, 23, tzinfo=UTC))

    tasks.purge_expired_documents()

    assert find_document(expired_report).deleted_at is None


def test_renewal_appends_a_timestamp_to_the_issued_bytes(renewed_report, renewed_pdf):
    assert renewed_pdf.startswith(renewed_report.download_pdf())
    assert len(PdfFileReader(BytesIO(renewed_pdf)).embedded_timestamp_signatures) == 2


def test_renewal_never_alters_the_issued_file(renewed_report):
    checksum = hashlib.sha256(renewed_report.download_pdf()).hexdigest()

    assert checksum == renewed_report.get_document()["sha256"]


def test_a_renewed_document_is_no_longer_due(renewed_report, issued_report):
    assert renewal.list_renewable_document_ids() == []


def test_the_verification_page_knows_the_renewed_version(client, renewed_report, renewed_pdf):
    page = client.get(renewed_report.find_verification_path()).text

    assert hashlib.sha256(renewed_pdf).hexdigest() in page


@require_program("verapdf")
def test_a_renewed_version_is_still_pdf_a(renewed_pdf, tmp_path):
    (tmp_path / "renewed.pdf").write_bytes(renewed_pdf)

    assert run_verapdf(tmp_path / "renewed.pdf").startswith("PASS ")


@require_program("openssl")
def test_openssl_verifies_the_token(issued_report, tmp_path):
    token = base64.b64decode(issued_report.get_document()["timestampToken"])

    output = run_openssl_verification(tmp_path, issued_report.download_pdf(), token)

    assert "Verification: OK" in output


@require_program("openssl")
def test_openssl_rejects_a_file_with_one_changed_byte(issued_report, tmp_path):
    token = base64.b64decode(issued_report.get_document()["timestampToken"])
    content = change_one_byte(issued_report.download_pdf())

    assert "Verification: FAILED" in run_openssl_verification(tmp_path, content, token)
