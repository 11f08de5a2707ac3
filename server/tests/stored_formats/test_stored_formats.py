"""Data that an earlier release stored must open in this one. Never regenerate a fixture."""

from io import BytesIO
from pathlib import Path

import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from fastapi.testclient import TestClient
from pydantic import SecretStr
from pypdf import PdfReader
from typer.testing import CliRunner

from dev.databases import create_temporary_database
from dev.sample_reports.device import Device
from palier import cli
from palier.database import get_engine
from palier.documents.finalising import parse_finalised_snapshot
from palier.main import create_app
from palier.media.segments import compute_digest
from palier.migration import migrate_database
from palier.settings import get_settings
from palier.tables import metadata
from tests.documents.factories import read_pdf_text, render_pdf

FIXTURE_DIRECTORY = Path(__file__).with_name("fixtures")
MASTER_KEY = SecretStr("Zml4dHVyZS1tYXN0ZXIta2V5LWZvci10ZXN0cy0wMDE=")
CREDENTIALS = {"email": "owner@example.com", "password": "état des lieux"}


def close_engine():
    get_engine().dispose()
    get_engine.cache_clear()


@pytest.fixture(scope="module", params=["postgresql_0002.sql"])
def migrated_dump(request):
    """Point the server at a migrated dump. It holds one team, with one issued report."""
    with (
        create_temporary_database(is_migrated=False) as database_url,
        pytest.MonkeyPatch.context() as monkeypatch,
    ):
        with psycopg.connect(database_url) as connection:
            connection.execute((FIXTURE_DIRECTORY / request.param).read_bytes())
        migrate_database(database_url)
        monkeypatch.setattr(get_settings(), "database_url", database_url)
        monkeypatch.setattr(get_settings(), "master_key", MASTER_KEY)
        monkeypatch.setattr(get_settings(), "media_directory", FIXTURE_DIRECTORY / "media")
        close_engine()
        yield
        close_engine()


@pytest.fixture(scope="module")
def device(migrated_dump):
    with TestClient(create_app()) as client:
        response = client.post("/auth/password", json=CREDENTIALS).raise_for_status()
        yield Device(client, response.json()["token"])


def pull_payloads(device, entity):
    changes, _ = device.pull(since=0)
    return [change["payload"] for change in changes.values() if change["entity"] == entity]


@pytest.mark.usefixtures("migrated_dump")
def test_a_stored_database_migrates_to_the_declared_schema():
    with get_engine().connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []


def test_a_stored_report_is_pulled_with_its_status(device):
    [report] = pull_payloads(device, "report")

    assert (report["type"], report["status"]) == ("move_in", "issued")


def test_stored_signatures_still_match_their_snapshot(device):
    [snapshot] = pull_payloads(device, "snapshot")

    digests = {signature["snapshotSha256"] for signature in pull_payloads(device, "signature")}

    assert digests == {compute_digest(snapshot["content"].encode())}


def test_a_stored_balance_is_unchanged(device):
    balance = device.call("GET", "/billing/balance").json()

    assert balance["balanceCents"] == 5000 - 990


def test_an_encrypted_file_decrypts_to_the_issued_pdf(device):
    [document] = pull_payloads(device, "issued_document")

    content = device.download(document["pdfKey"])

    assert compute_digest(content) == document["sha256"]
    assert len(PdfReader(BytesIO(content)).pages) == document["pageCount"]


@pytest.mark.usefixtures("migrated_dump")
def test_a_stored_archive_passes_verification():
    result = CliRunner().invoke(cli.app, ["verify-archive"])

    assert "Checked 1 documents: 0 damaged" in result.output


@pytest.mark.parametrize("file_name", ["snapshot_1.json"])
def test_a_stored_snapshot_is_valid_and_renders(file_name):
    snapshot = parse_finalised_snapshot((FIXTURE_DIRECTORY / file_name).read_text("utf-8"))

    content = render_pdf(snapshot.model_dump(mode="json", by_alias=True))

    assert snapshot.rooms[0].items[0].name in read_pdf_text(content)
