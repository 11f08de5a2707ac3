"""The input of the renderers, which need no database."""

from dataclasses import dataclass
from uuid import UUID

from palier.documents.snapshot import ReportSnapshot, list_signer_ids
from palier.reports.models import Signature


@dataclass(frozen=True)
class SignedReport:
    team_id: UUID
    content: str
    """The exact text that was signed."""
    sha256: str
    snapshot: ReportSnapshot
    signatures: list[Signature]
    inspector_emails: dict[UUID | None, str]
    """By user id."""

    def is_fully_signed(self) -> bool:
        signer_ids = {signature.party_id for signature in self.signatures}
        return list_signer_ids(self.snapshot) <= signer_ids
