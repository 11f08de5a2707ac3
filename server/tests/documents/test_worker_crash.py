"""Kills a real Celery worker process with SIGKILL at each step of issuing."""

import hashlib
import os
import signal
from uuid import UUID

import pytest
from sqlmodel import delete, func, select

from dev import processes
from dev.waiting import wait_until
from palier.database import open_transaction
from palier.documents import tasks
from palier.documents.models import IssuedDocument, IssuingJob
from palier.media.models import StoredFile
from palier.worker import DEFAULT_QUEUE, DOCUMENT_QUEUE, celery_app
from tests.documents.factories import SyncedReport
from tests.documents.pausing_worker import STEPS


def count_rows(table, *conditions):
    with open_transaction() as session:
        return session.exec(select(func.count()).select_from(table).where(*conditions)).one()


@pytest.fixture(scope="module")
def control_directory(tmp_path_factory):
    # The worker would otherwise pause on a report that an earlier test left paid.
    with open_transaction() as session:
        session.exec(delete(IssuingJob))
    directory = tmp_path_factory.mktemp("worker")
    command = processes.build_worker_command(f"{DOCUMENT_QUEUE},{DEFAULT_QUEUE}")
    command[command.index("palier.worker")] = "tests.documents.pausing_worker:celery_app"
    with processes.run_module(command, os.environ | {"PAUSE_CONTROL_DIRECTORY": str(directory)}):
        yield directory


@pytest.mark.parametrize("step", STEPS)
def test_a_killed_worker_ends_with_one_document_and_one_capture(
    client, owner, control_directory, monkeypatch, step
):
    report, pid_path = SyncedReport(client, owner), control_directory / f"{step}.pid"
    monkeypatch.setitem(celery_app.conf, "task_always_eager", False)
    (control_directory / f"{step}.request").touch()
    report.pay()
    wait_until(pid_path.exists, f"the worker pauses after {step}")

    os.kill(int(pid_path.read_text()), signal.SIGKILL)
    report.make_retry_due()
    tasks.requeue_due_jobs()
    wait_until(lambda: report.get_status() == "issued", "the report is issued")

    assert count_rows(IssuedDocument, IssuedDocument.report_id == UUID(report.id)) == 1
    assert count_rows(IssuingJob, IssuingJob.report_id == UUID(report.id)) == 0
    is_pdf = StoredFile.mime_type == "application/pdf"
    assert count_rows(StoredFile, StoredFile.team_id == owner.team_id, is_pdf) == 1
    assert report.list_ledger_amounts("charge") == [-990]
    assert hashlib.sha256(report.download_pdf()).hexdigest() == report.get_document()["sha256"]
