"""Loads and checks everything that a signed report's documents are built from."""

from uuid import UUID

from sqlmodel import Session, col, select

from palier.auth.models import Account
from palier.documents.content import SignedReport
from palier.documents.finalising import parse_finalised_snapshot
from palier.documents.snapshot import ReportSnapshot, list_file_digests, list_media
from palier.errors import ApiError
from palier.media import files
from palier.media.models import StoredFile
from palier.reports.models import Report, Signature, Snapshot


def get_report(session: Session, team_id: UUID, report_id: UUID) -> Report:
    report = session.get(Report, report_id, populate_existing=True)
    if report is None or report.team_id != team_id or report.deleted_at:
        raise ApiError(404, "not_found", f"The team has no report {report_id}.")
    return report


def get_signed_snapshot(session: Session, report: Report) -> Snapshot:
    snapshot = session.get(Snapshot, report.snapshot_id) if report.snapshot_id else None
    if snapshot is None or snapshot.report_id != report.id or report.status in ("draft", "ready"):
        raise ApiError(409, "report_not_signed", f"The report is {report.status}.")
    return snapshot


def list_signatures(session: Session, row: Snapshot) -> list[Signature]:
    """A row without an image is no drawn signature, whatever its `outcome`."""
    signatures = select(Signature).where(
        Signature.team_id == row.team_id,
        Signature.report_id == row.report_id,
        Signature.snapshot_id == row.id,
        Signature.snapshot_sha256 == row.sha256,
        Signature.outcome == "signed",
        col(Signature.image_file_id).is_not(None),
        col(Signature.deleted_at).is_(None),
    )
    return list(session.exec(signatures.order_by(col(Signature.signed_at), col(Signature.id))))


def build_signed_report(session: Session, row: Snapshot, snapshot: ReportSnapshot) -> SignedReport:
    signatures = list_signatures(session, row)
    inspector_ids = {signature.created_by for signature in signatures}
    inspectors = session.exec(select(Account).where(col(Account.id).in_(inspector_ids)))
    return SignedReport(
        team_id=row.team_id,
        content=row.content,
        sha256=row.sha256,
        snapshot=snapshot,
        signatures=signatures,
        inspector_emails={account.id: account.email for account in inspectors},
    )


def load_signed_report(session: Session, report: Report) -> SignedReport:
    row = get_signed_snapshot(session, report)
    try:
        snapshot = parse_finalised_snapshot(row.content)
    except ValueError as error:
        raise ApiError(409, "snapshot_invalid", str(error)[:1000]) from error
    if snapshot.report_id != report.id:
        raise ApiError(409, "snapshot_invalid", "The snapshot describes another report.")
    signed_report = build_signed_report(session, row, snapshot)
    if not signed_report.is_fully_signed():
        raise ApiError(409, "report_not_signed", "A party has not signed the snapshot.")
    return signed_report


def load_files(session: Session, report: SignedReport) -> dict[UUID, StoredFile]:
    """Return each file of the PDF by id, after comparing its digests with the signed ones."""
    expected_digests = list_file_digests(report.snapshot) | {
        signature.image_file_id: [signature.image_sha256 or ""]
        for signature in report.signatures
        if signature.image_file_id
    }
    stored_files = files.find_files(session, report.team_id, expected_digests)
    if pending_count := len(expected_digests) - len(stored_files):
        raise ApiError(409, "media_pending", f"{pending_count} files are not uploaded yet.")
    video_ids = {media.id for media in list_media(report.snapshot) if media.is_video}
    for file in stored_files.values():
        expected_type = "video/" if file.id in video_ids else "image/"
        is_same = file.digests == expected_digests[file.id]
        if not is_same or not file.mime_type.startswith(expected_type):
            raise ApiError(409, "media_damaged", f"File {file.id} is not the one that was signed.")
    return stored_files


def read_embedded_file(file: StoredFile) -> bytes:
    """Return the print-size copy of an image, or the whole of a video."""
    is_image = file.mime_type.startswith("image/")
    return files.read_print_jpeg(file) if is_image else files.read_file(file)


def check_files_readable(stored_files: dict[UUID, StoredFile]) -> None:
    """Decrypt what the PDF will read, which authenticates it."""
    try:
        for file in stored_files.values():
            if file.mime_type.startswith("image/"):
                files.read_print_jpeg(file)
            else:
                for _segment in files.stream_file(file):
                    pass
    except files.DamagedFileError as error:
        raise ApiError(409, "media_damaged", error.message) from error
