"""The route through which the app's fake Billing approves an order, whatever the balance."""

from uuid import UUID

from fastapi import APIRouter

from palier.auth.dependencies import CurrentMember
from palier.billing import ledger, payments
from palier.billing.models import PaymentFields
from palier.billing.schemas import PaymentOrder
from palier.database import DatabaseSession
from palier.settings import get_settings
from palier.sync.cursor import lock_team

router = APIRouter(prefix="/dev")


@router.post("/reports/{report_id}/payment")
def approve_test_payment(
    report_id: UUID, order: PaymentOrder, member: CurrentMember, session: DatabaseSession
) -> PaymentFields:
    lock_team(session, member.team_id)
    payment = payments.find_payment(session, report_id)
    is_captured = payment is not None and payment.status == "captured"
    price_cents = get_settings().report_price_cents
    if not is_captured and ledger.get_balance_cents(session, member.team_id) < price_cents:
        ledger.credit_team(session, member.team_id, price_cents, "Test")
    return payments.approve_payment(session, member.team_id, report_id, order.snapshot_sha256)
