"""What must hold after the outages. Each function yields the violations that it finds."""

from collections import Counter
from collections.abc import Iterator

from dev.waiting import wait_until
from palier.database import open_transaction
from palier.documents import archive, audit
from simulations.faults.workload import BacklogResult, OutageResult, Workload
from simulations.reports import SignedReport

EXPECTED_FAILURES = {
    "api": "connection_failed",
    "postgresql": "database_unavailable",
    "media_volume": "storage_full",
}
SYNC_INDEPENDENT_SERVICES = ("workers", "redis", "media_volume")


def check_outage(name: str, result: OutageResult) -> Iterator[str]:
    if not result.is_video_intact:
        yield f"{name}: the served video differs from the uploaded one."
    if name in SYNC_INDEPENDENT_SERVICES and result.edits_during_outage == 0:
        yield f"{name}: no edit synced during the outage."
    expected_codes = {EXPECTED_FAILURES[name]} if name in EXPECTED_FAILURES else set()
    if result.failed_requests.keys() != expected_codes:
        yield f"{name}: requests failed with {result.failed_requests}, not {expected_codes}."


def check_backlog(result: BacklogResult) -> Iterator[str]:
    if result.pending_pdf_count == 0:
        yield "The analysis and the mail arrived only after the last PDF."


def check_edits(workload: Workload) -> Iterator[str]:
    server_rows, _ = workload.inspector.pull(since=0)
    for editor in workload.editors:
        for contact_id, expected_row in editor.expected_rows.items():
            change = server_rows.get(contact_id)
            stored_row = change and (change["version"], change["payload"]["fullName"])
            if stored_row != expected_row:
                yield f"Contact {contact_id} is {stored_row}; {expected_row} was acknowledged."
        editor.pull_changes()
        if editor.pulled_rows != server_rows:
            yield "The incremental pulls of a device differ from a full pull."


def check_charges(workload: Workload) -> Iterator[str]:
    entries = workload.inspector.call("GET", "/billing/balance").json()["entries"]
    charges = Counter(entry["reportId"] for entry in entries if entry["kind"] == "charge")
    if charges != Counter(report.id for report in workload.paid_reports):
        yield f"Expected one charge for each paid report; found {dict(charges)}."


def check_documents(workload: Workload) -> Iterator[str]:
    server_rows, _ = workload.inspector.pull(since=0)
    documents = Counter(
        row["payload"]["reportId"]
        for row in server_rows.values()
        if row["entity"] == "issued_document"
    )
    if documents != Counter(report.id for report in workload.paid_reports):
        yield f"Expected one document for each paid report; found {dict(documents)}."

    def is_link_mailed(report: SignedReport) -> bool:
        mails = workload.mail_sink.list_mails(report.recipient)
        return any("/documents/" in mail.text for mail in mails)

    wait_until(lambda: all(map(is_link_mailed, workload.paid_reports)), "every link is mailed")


def check_archive() -> Iterator[str]:
    with open_transaction() as session:
        for document in archive.list_documents(session):
            yield from audit.find_damage(session, document)
