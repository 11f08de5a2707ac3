from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlmodel import Field

from palier.columns import get_current_time, text_field, timestamp_field
from palier.schemas import ApiModel
from palier.sync.rows import SyncedRow

PaymentStatus = Literal["created", "approved", "captured", "failed"]
LedgerEntryKind = Literal["opening", "credit", "charge", "refund"]


class PaymentFields(ApiModel):
    report_id: UUID = Field(unique=True)
    snapshot_sha256: str
    provider_order_id: str
    amount_cents: int
    currency: Literal["EUR"] = text_field(default="EUR")
    status: PaymentStatus = text_field(default="created")


class Payment(PaymentFields, SyncedRow, table=True):
    pass


class LedgerEntryFields(ApiModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    kind: LedgerEntryKind = text_field()
    amount_cents: int
    """Negative for a charge."""
    report_id: UUID | None = None
    note: str = ""
    created_at: datetime = timestamp_field(default_factory=get_current_time)


class LedgerEntry(LedgerEntryFields, table=True):
    """A team's balance is the sum of its entries. Entries are appended and never changed."""

    __tablename__ = "ledger_entry"

    team_id: UUID = Field(index=True)
