"""The prepaid balance of a team."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import Session, col, select

from palier.billing.models import LedgerEntry
from palier.errors import ApiError
from palier.settings import get_settings


def get_balance_cents(session: Session, team_id: UUID) -> int:
    total = select(func.sum(LedgerEntry.amount_cents)).where(LedgerEntry.team_id == team_id)
    return session.exec(total).one() or 0


def list_entries(session: Session, team_id: UUID) -> list[LedgerEntry]:
    entries = select(LedgerEntry).where(LedgerEntry.team_id == team_id)
    return list(session.exec(entries.order_by(col(LedgerEntry.created_at).desc())))


def require_balance(session: Session, team_id: UUID, amount_cents: int) -> None:
    balance_cents = get_balance_cents(session, team_id)
    if balance_cents < amount_cents:
        message = f"The balance is {balance_cents} cents and the price is {amount_cents} cents."
        raise ApiError(402, "insufficient_balance", message)


def credit_team(session: Session, team_id: UUID, amount_cents: int, note: str = "") -> None:
    session.add(LedgerEntry(team_id=team_id, kind="credit", amount_cents=amount_cents, note=note))


def grant_opening_balance(session: Session, team_id: UUID) -> None:
    if amount_cents := get_settings().opening_balance_cents:
        session.add(LedgerEntry(team_id=team_id, kind="opening", amount_cents=amount_cents))


def format_payment_reference(team_id: UUID) -> str:
    """Return the reference that a team writes on its transfers."""
    return f"PALIER-{team_id.hex[:12].upper()}"
