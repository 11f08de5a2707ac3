"""Turns a paid report into an issued one.

An attempt is one transaction: after a crash at any step nothing of it remains, and the job's row
tells the periodic task to start again.
"""

import base64
import logging
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from sqlmodel import Session

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.documents import delivery, pdf, timestamps, versions
from palier.documents.authority import TimestampAuthority
from palier.documents.models import ArchivedVideo, DocumentVersion, IssuedDocument, IssuingJob
from palier.documents.retention import compute_retention_date
from palier.documents.seal import DocumentVideo, Seal, list_videos
from palier.documents.signed_report import (
    get_report,
    load_files,
    load_signed_report,
    read_embedded_file,
)
from palier.documents.snapshot import list_media
from palier.media.retention import retain_files
from palier.sync.cursor import lock_team, save_synced_row

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_EXPONENT = 6


def lock_job(session: Session, report_id: UUID) -> IssuingJob | None:
    """Return `None` if the report is no longer paid, or if another worker is issuing it."""
    return session.get(IssuingJob, report_id, with_for_update={"skip_locked": True})


def claim_attempt(report_id: UUID) -> bool:
    """Schedule the next attempt before this one starts, so that a crash also backs off."""
    with open_transaction() as session:
        job = lock_job(session, report_id)
        if job is None or job.next_attempt_at > get_current_time():
            return False
        delay = FIRST_RETRY_DELAY * 2 ** min(job.attempt_count, MAX_RETRY_EXPONENT)
        job.next_attempt_at = get_current_time() + delay
        job.attempt_count += 1
        logger.info("Issuing report %s, attempt %d", report_id, job.attempt_count)
        return True


def record_document(
    session: Session,
    document: IssuedDocument,
    version: DocumentVersion,
    videos: list[DocumentVideo],
) -> None:
    """Take the team's lock, which the slow steps must not hold, and set the report to issued."""
    lock_team(session, document.team_id)
    report = get_report(session, document.team_id, document.report_id)
    report.status = "issued"
    save_synced_row(session, report)
    save_synced_row(session, document)
    session.flush()
    session.add(version)
    archived_videos = [
        ArchivedVideo(
            document_id=document.id,
            number=video.number,
            file_id=video.file.id,
            digests=video.file.digests,
            retain_until=document.retain_until,
        )
        for video in videos
        if not video.is_attached
    ]
    session.add_all(archived_videos)
    video_file_ids = [video.file_id for video in archived_videos]
    retain_files(session, document.team_id, video_file_ids, document.retain_until)


def run_attempt(session: Session, job: IssuingJob) -> None:
    report = load_signed_report(session, get_report(session, job.team_id, job.report_id))
    stored_files = load_files(session, report)
    authority, document_id, output = TimestampAuthority(), uuid4(), BytesIO()
    seal = Seal(
        verification_url=delivery.build_verification_url(document_id),
        timestamp_level=timestamps.probe_authority(authority).level,
        videos=list_videos(report.snapshot, stored_files),
    )

    page_count = pdf.write_pdf(
        report, seal, lambda file_id: read_embedded_file(stored_files[file_id]), output
    )
    timestamps.add_document_timestamp(output, authority)
    proof = versions.create_proof(output, authority)
    if proof.timestamp_level != seal.timestamp_level:
        message = f"The PDF says {seal.timestamp_level}, but it is {proof.timestamp_level}."
        raise timestamps.InvalidTimestampError(message)

    retain_until = compute_retention_date(proof.timestamped_at)
    file_id = versions.store_pdf(session, job.team_id, output, retain_until)
    document = IssuedDocument(
        id=document_id,
        team_id=job.team_id,
        report_id=job.report_id,
        pdf_key=str(file_id),
        sha256=proof.sha256,
        timestamp_token=base64.b64encode(proof.timestamp_token).decode(),
        timestamp_level=proof.timestamp_level,
        issued_at=proof.timestamped_at,
        retain_until=retain_until,
        page_count=page_count,
        photo_count=sum(not media.is_video for media in list_media(report.snapshot)),
        byte_count=output.getbuffer().nbytes,
        recipient_count=len(delivery.list_recipients(report)),
    )
    version = versions.build_version(document, 1, file_id, proof)
    record_document(session, document, version, seal.videos)
    delivery.queue_document_mails(session, report, document, seal.videos)
    session.delete(job)


def issue_report(report_id: UUID) -> None:
    if claim_attempt(report_id):
        with open_transaction() as session:
            if job := lock_job(session, report_id):
                run_attempt(session, job)
