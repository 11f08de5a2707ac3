from uuid import UUID

from fastapi import APIRouter

from palier.auth.dependencies import CurrentMember
from palier.billing import ledger, payments
from palier.billing.models import PaymentFields
from palier.billing.schemas import Balance, PaymentOrder
from palier.database import DatabaseSession
from palier.settings import get_settings

router = APIRouter(tags=["billing"])


@router.get("/billing/balance")
def get_balance(member: CurrentMember, session: DatabaseSession) -> Balance:
    entries = ledger.list_entries(session, member.team_id)
    return Balance(
        balance_cents=sum(entry.amount_cents for entry in entries),
        price_cents=get_settings().report_price_cents,
        payment_instructions=get_settings().payment_instructions,
        payment_reference=ledger.format_payment_reference(member.team_id),
        entries=list(entries),
    )


@router.post("/reports/{report_id}/payment")
def approve_payment(
    report_id: UUID, order: PaymentOrder, member: CurrentMember, session: DatabaseSession
) -> PaymentFields:
    """Approve the order against the team's balance. Issuing captures it."""
    return payments.approve_payment(session, member.team_id, report_id, order.snapshot_sha256)
