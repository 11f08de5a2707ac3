from typing import Literal
from uuid import UUID

from sqlmodel import Field

from palier.columns import text_field
from palier.schemas import ApiModel
from palier.sync.rows import SyncedRow

PaymentStatus = Literal["created", "approved", "captured", "failed"]


class PaymentFields(ApiModel):
    report_id: UUID = Field(unique=True)
    snapshot_sha256: str
    provider_order_id: str
    amount_cents: int
    currency: Literal["EUR"] = text_field(default="EUR")
    status: PaymentStatus = text_field(default="created")


class Payment(PaymentFields, SyncedRow, table=True):
    pass
