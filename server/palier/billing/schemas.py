from typing import Literal

from palier.billing.models import LedgerEntryFields
from palier.schemas import ApiModel, Sha256Hex


class Balance(ApiModel):
    balance_cents: int
    price_cents: int
    currency: Literal["EUR"] = "EUR"
    payment_instructions: str
    payment_reference: str
    entries: list[LedgerEntryFields]
    """Newest first."""


class PaymentOrder(ApiModel):
    snapshot_sha256: Sha256Hex
