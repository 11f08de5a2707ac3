"""The work of one team during the outages, and the record of what it observed."""

import time
from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, contextmanager
from dataclasses import dataclass
from threading import Event
from uuid import uuid4

import httpx
from sqlmodel import select

from dev.mail_sink import MailSink
from dev.teams import create_signed_in_team
from dev.waiting import wait_until
from palier.billing.ledger import credit_team
from palier.database import open_transaction
from palier.documents.models import IssuingJob
from simulations import reports
from simulations.faults.devices import (
    Editor,
    PausingUploader,
    RetryingDevice,
    build_video,
    download_when_served,
)

EDITOR_COUNT = 3
CREDIT_CENTS = 100_000
OUTAGE_SECONDS = 5
BACKLOG_REPORT_COUNT = 8


@dataclass(frozen=True)
class OutageResult:
    edits_during_outage: int
    failed_requests: dict[str, int]
    is_video_intact: bool
    recovery_seconds: float
    """From the end of the outage until the video is served and both reports are issued."""


@dataclass(frozen=True)
class BacklogResult:
    analysis_seconds: float
    mail_seconds: float
    pending_pdf_count: int
    """Reports that still waited for their PDF once the analysis and the mail had arrived."""


def list_attempt_counts() -> Sequence[int]:
    """Return the number of attempts of each paid report that is not issued yet."""
    with open_transaction() as session:
        return session.exec(select(IssuingJob.attempt_count)).all()


def measure_seconds(operation: Callable[[], object]) -> float:
    started_at = time.monotonic()
    operation()
    return round(time.monotonic() - started_at, 2)


class Workload:
    def __init__(self, client: httpx.Client, mail_sink: MailSink) -> None:
        team_id, tokens = create_signed_in_team(EDITOR_COUNT + 2)
        with open_transaction() as session:
            credit_team(session, team_id, CREDIT_CENTS)
        self.mail_sink = mail_sink
        self.inspector = RetryingDevice(client, tokens[0])
        self.uploader = PausingUploader(client, tokens[1])
        self.editors = [Editor(RetryingDevice(client, token)) for token in tokens[2:]]
        self.paid_reports: list[reports.SignedReport] = []

    @contextmanager
    def run_editors(self) -> Iterator[None]:
        stop_requested = Event()
        with ThreadPoolExecutor(EDITOR_COUNT) as executor:
            futures = [
                executor.submit(editor.edit_until, stop_requested) for editor in self.editors
            ]
            try:
                yield
            finally:
                stop_requested.set()
            for future in futures:
                future.result()

    def count_edits(self) -> int:
        return sum(editor.acknowledged_count for editor in self.editors)

    def count_failures(self) -> Counter[str]:
        devices = [self.inspector, self.uploader, *(editor.device for editor in self.editors)]
        return sum((device.failure_counts.copy() for device in devices), Counter())

    def pay_twice(self, report: reports.SignedReport) -> None:
        """Pay from two threads at once, as two devices or a double tap would."""
        with ThreadPoolExecutor(2) as executor:
            list(executor.map(reports.pay_report, [self.inspector] * 2, [report] * 2))
        self.paid_reports.append(report)

    def run_outage(self, outage: AbstractContextManager[None]) -> OutageResult:
        """Start `outage` in the middle of an upload and of a PDF, and pay a report during it."""
        first_report, second_report = (reports.sign_report(self.inspector) for _ in range(2))
        video, video_id = build_video(), str(uuid4())
        previous_failures = self.count_failures()
        self.uploader.resume_requested.clear()
        with ThreadPoolExecutor(3) as executor:
            upload = executor.submit(self.uploader.upload, video_id, video)
            download = executor.submit(download_when_served, self.inspector, video_id)
            self.pay_twice(first_report)
            wait_until(lambda: 0 not in list_attempt_counts(), "a worker starts the PDF")
            with outage:
                self.uploader.resume_requested.set()
                previous_edit_count = self.count_edits()
                payment = executor.submit(self.pay_twice, second_report)
                time.sleep(OUTAGE_SECONDS)
                edit_count = self.count_edits() - previous_edit_count
                ended_at = time.monotonic()
            upload.result()
            payment.result()
            is_video_intact = download.result() == video.content
        for report in (first_report, second_report):
            reports.download_document(self.inspector, report)
        failures = dict(self.count_failures() - previous_failures)
        recovery_seconds = round(time.monotonic() - ended_at, 1)
        return OutageResult(edit_count, failures, is_video_intact, recovery_seconds)

    def run_pdf_backlog(self) -> BacklogResult:
        """Time an analysis and a mail while PDFs queue up."""
        pdf = reports.download_document(self.inspector, self.paid_reports[0])
        address = f"{uuid4().hex}@example.com"

        def import_pdf() -> None:
            headers = {"Content-Type": "application/pdf"}
            self.inspector.call("POST", "/ai/import", content=pdf, headers=headers)

        def receive_code() -> None:
            self.inspector.call("POST", "/auth/code", json={"email": address})
            wait_until(lambda: self.mail_sink.list_mails(address), "the code is mailed")

        import_pdf()  # The first job also imports the worker's libraries.
        backlog = [reports.sign_report(self.inspector) for _ in range(BACKLOG_REPORT_COUNT)]
        for report in backlog:
            self.pay_twice(report)
        result = BacklogResult(
            measure_seconds(import_pdf), measure_seconds(receive_code), len(list_attempt_counts())
        )
        for report in backlog:
            reports.download_document(self.inspector, report)
        return result
