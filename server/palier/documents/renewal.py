"""Renews a document's timestamp before its certificate expires, as a further version."""

import logging
from datetime import timedelta
from io import BytesIO
from uuid import UUID

from sqlalchemy import func
from sqlmodel import Session, col, select

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.documents import timestamps, versions
from palier.documents.archive import list_versions
from palier.documents.authority import TimestampAuthority
from palier.documents.models import DocumentVersion, IssuedDocument
from palier.media import files
from palier.settings import get_settings

logger = logging.getLogger(__name__)


def list_renewable_document_ids() -> list[UUID]:
    """Return the documents that expire soon and that the current certificate would extend."""
    now = get_current_time()
    expires_at = func.max(DocumentVersion.certificate_expires_at)
    with open_transaction() as session:
        due_documents = session.exec(
            select(DocumentVersion.document_id, expires_at)
            .where(DocumentVersion.retain_until > now.date())
            .group_by(col(DocumentVersion.document_id))
            .having(expires_at < now + timedelta(days=get_settings().timestamp_renewal_days))
            .having(expires_at < func.max(DocumentVersion.retain_until))
        ).all()
    if not due_documents:
        return []
    current_expiry = timestamps.probe_authority(TimestampAuthority()).certificate_expires_at
    document_ids = [document_id for document_id, expiry in due_documents if expiry < current_expiry]
    if skipped_count := len(due_documents) - len(document_ids):
        logger.error(
            "%d documents need an authority whose certificate expires later", skipped_count
        )
    return document_ids


def renew_document(session: Session, document_id: UUID) -> None:
    document = session.get_one(IssuedDocument, document_id)
    previous = list_versions(session, document_id)[-1]
    authority = TimestampAuthority()
    current_expiry = timestamps.probe_authority(authority).certificate_expires_at
    if current_expiry <= previous.certificate_expires_at:
        return
    pdf = BytesIO(files.read_file(files.get_file(session, document.team_id, previous.file_id)))
    timestamps.renew_document_timestamp(pdf, authority)
    proof = versions.create_proof(pdf, authority)
    file_id = versions.store_pdf(session, document.team_id, pdf, document.retain_until)
    session.add(versions.build_version(document, previous.number + 1, file_id, proof))
