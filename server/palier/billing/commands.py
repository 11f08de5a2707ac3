import re
from decimal import Decimal
from typing import Annotated
from uuid import UUID

import typer
from sqlmodel import Session, col, select

from palier.billing import ledger
from palier.database import open_transaction
from palier.documents.issuing import cancel_issuing
from palier.errors import ApiError
from palier.teams.models import Membership, Team

commands = typer.Typer()

EURO_AMOUNT = re.compile(r"[0-9]{1,7}([.,][0-9]{1,2})?")


def parse_euros(text: str) -> int:
    """Return the cents of an amount such as `50`, `49.90` or `1 200,50 €`."""
    number = "".join(text.split()).removesuffix("€")
    if not EURO_AMOUNT.fullmatch(number) or not (euros := Decimal(number.replace(",", "."))):
        raise typer.BadParameter(f"{text!r} is not a positive amount with at most two decimals.")
    return int(euros * 100)


def normalize_reference(text: str) -> str:
    """Banks change the case of a transfer's reference and drop or replace its hyphen."""
    return re.sub(r"[\s-]", "", text).upper()


def find_team_ids(session: Session, identifier: str) -> set[UUID]:
    reference = normalize_reference(identifier)
    owned_team_ids = select(Membership.team_id).where(
        Membership.email == identifier.lower(),
        Membership.role == "owner",
        col(Membership.deleted_at).is_(None),
    )
    return set(session.exec(owned_team_ids)) | {
        team_id
        for team_id in session.exec(select(Team.id))
        if reference
        in (team_id.hex.upper(), normalize_reference(ledger.format_payment_reference(team_id)))
    }


@commands.command("credit-team")
def credit_team(
    team: Annotated[str, typer.Argument(help="Payment reference, team id or owner's e-mail.")],
    amount: Annotated[str, typer.Argument(help="Amount in euros, such as 49.90.")],
    note: Annotated[str, typer.Option(help="Shown in the team's history.")] = "",
) -> None:
    """Add funds to a team's balance after a transfer or an invoice."""
    amount_cents = parse_euros(amount)
    with open_transaction() as session:
        team_ids = find_team_ids(session, team.strip())
        if len(team_ids) != 1:
            raise typer.BadParameter(f"{team!r} matches {len(team_ids)} teams.")
        [team_id] = team_ids
        ledger.credit_team(session, team_id, amount_cents, note)
        balance_cents = ledger.get_balance_cents(session, team_id)
    typer.echo(f"Team {team_id} now has {balance_cents / 100:.2f} EUR.")


@commands.command("refund-payment")
def refund_payment(report_id: UUID) -> None:
    """Refund a paid report that cannot be issued, and return it to `signed`."""
    try:
        with open_transaction() as session:
            payment = cancel_issuing(session, report_id)
    except ApiError as error:
        raise typer.BadParameter(error.message) from error
    typer.echo(f"Refunded {payment.amount_cents / 100:.2f} EUR to team {payment.team_id}.")
