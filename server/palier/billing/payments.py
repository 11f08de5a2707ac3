"""A report's single payment. Each change happens under the team's row lock."""

from uuid import UUID, uuid4

from sqlmodel import Session, select

from palier.billing.ledger import require_balance
from palier.billing.models import LedgerEntry, Payment, PaymentFields
from palier.documents.signed_report import get_report, get_signed_snapshot
from palier.errors import ApiError
from palier.reports.models import Report
from palier.settings import get_settings
from palier.sync.cursor import lock_team, save_synced_row


def find_payment(session: Session, report_id: UUID) -> Payment | None:
    return session.exec(select(Payment).where(Payment.report_id == report_id)).first()


def require_same_snapshot(session: Session, report: Report, snapshot_sha256: str) -> None:
    if get_signed_snapshot(session, report).sha256 != snapshot_sha256:
        raise ApiError(409, "snapshot_changed", "The order names another snapshot of the report.")


def approve_payment(
    session: Session, team_id: UUID, report_id: UUID, snapshot_sha256: str
) -> Payment:
    """Approve the order if the balance covers it. Nothing is charged before capture."""
    lock_team(session, team_id)
    report = get_report(session, team_id, report_id)
    payment = find_payment(session, report_id)
    if payment and payment.status == "captured":
        return payment
    require_same_snapshot(session, report, snapshot_sha256)
    price_cents = get_settings().report_price_cents
    require_balance(session, team_id, price_cents)
    order = PaymentFields(
        report_id=report_id,
        snapshot_sha256=snapshot_sha256,
        provider_order_id=str(uuid4()),
        amount_cents=price_cents,
        status="approved",
    )
    payment = payment or Payment(team_id=team_id, **order.model_dump())
    payment.sqlmodel_update(order.model_dump())
    save_synced_row(session, payment)
    return payment


def get_approved_payment(session: Session, report: Report) -> Payment:
    payment = find_payment(session, report.id)
    if payment is None or payment.status != "approved":
        raise ApiError(402, "payment_required", "The report has no approved order.")
    require_same_snapshot(session, report, payment.snapshot_sha256)
    return payment


def capture_payment(session: Session, report: Report) -> None:
    """Charge the approved order. The caller has read `report` under the team's lock."""
    payment = get_approved_payment(session, report)
    require_balance(session, report.team_id, payment.amount_cents)
    session.add(
        LedgerEntry(
            team_id=report.team_id,
            kind="charge",
            amount_cents=-payment.amount_cents,
            report_id=report.id,
        )
    )
    payment.status = "captured"
    report.status = "paid"
    save_synced_row(session, payment)
    save_synced_row(session, report)


def refund_payment(session: Session, report: Report) -> Payment:
    """Undo a capture. The caller has read `report` under the team's lock."""
    payment = find_payment(session, report.id)
    if payment is None or report.status != "paid":
        raise ApiError(409, "report_not_paid", f"The report is {report.status}, not paid.")
    session.add(
        LedgerEntry(
            team_id=report.team_id,
            kind="refund",
            amount_cents=payment.amount_cents,
            report_id=report.id,
        )
    )
    payment.status = "failed"
    report.status = "signed"
    save_synced_row(session, payment)
    save_synced_row(session, report)
    return payment
