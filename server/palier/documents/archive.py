"""Queries of the archived documents and their versions."""

from uuid import UUID

from sqlmodel import Session, col, select

from palier.documents.models import DocumentVersion, IssuedDocument
from palier.errors import ApiError


def list_documents(session: Session) -> list[IssuedDocument]:
    documents = select(IssuedDocument).where(col(IssuedDocument.deleted_at).is_(None))
    return list(session.exec(documents.order_by(col(IssuedDocument.issued_at))))


def list_versions(session: Session, document_id: UUID) -> list[DocumentVersion]:
    versions = select(DocumentVersion).where(DocumentVersion.document_id == document_id)
    return list(session.exec(versions.order_by(col(DocumentVersion.number))))


def get_version(session: Session, document_id: UUID, number: int) -> DocumentVersion:
    for version in list_versions(session, document_id):
        if version.number == number:
            return version
    raise ApiError(404, "not_found", f"The document has no version {number}.")
