import pytest
from typer.testing import CliRunner

from palier.billing import ledger
from palier.cli import app
from palier.database import open_transaction
from tests.documents.factories import add_funds


def get_balance(client, user):
    return client.get("/billing/balance", headers=user.headers).json()


def run_credit_team(*arguments):
    return CliRunner().invoke(app, ["credit-team", *arguments])


def test_the_balance_gives_the_price_and_how_to_add_funds(client, member, override_settings):
    override_settings(report_price_cents=1200, payment_instructions="IBAN FR76")

    balance = get_balance(client, member)

    assert (balance["balanceCents"], balance["priceCents"]) == (0, 1200)
    assert balance["paymentInstructions"] == "IBAN FR76"


def test_the_history_lists_the_newest_entry_first(client, owner, override_settings):
    override_settings(opening_balance_cents=990)
    with open_transaction() as session:
        ledger.grant_opening_balance(session, owner.team_id)
    add_funds(owner, 5000)

    balance = get_balance(client, owner)

    assert [entry["kind"] for entry in balance["entries"]] == ["credit", "opening"]
    assert balance["balanceCents"] == 5990


def test_teams_do_not_share_a_balance(client, owner, other_team_owner):
    add_funds(owner)

    assert get_balance(client, other_team_owner)["entries"] == []


@pytest.mark.parametrize(
    ("amount", "expected_cents"),
    [("50", 5000), ("19.99", 1999), ("49,9", 4990), ("1\u202f200,50 €", 120050)],
)
def test_credit_team_reads_an_amount_as_people_type_it(client, owner, amount, expected_cents):
    run_credit_team(str(owner.team_id), amount)

    assert get_balance(client, owner)["balanceCents"] == expected_cents


@pytest.mark.parametrize("amount", ["0", "1,200", "1.200,50", "1e3", "fifty", "99999999"])
def test_credit_team_refuses_an_unclear_amount(client, owner, amount):
    result = run_credit_team(str(owner.team_id), amount)

    assert result.exit_code == 2
    assert get_balance(client, owner)["entries"] == []


def test_credit_team_finds_a_team_by_payment_reference(client, owner):
    run_credit_team(get_balance(client, owner)["paymentReference"].lower(), "10", "--note", "F-12")

    assert get_balance(client, owner)["entries"][0]["note"] == "F-12"


@pytest.mark.parametrize("separator", ["", " "])
def test_credit_team_reads_a_reference_as_a_bank_prints_it(client, owner, separator):
    run_credit_team(get_balance(client, owner)["paymentReference"].replace("-", separator), "10")

    assert get_balance(client, owner)["balanceCents"] == 1000


def test_credit_team_finds_a_team_by_its_owner(client, owner):
    run_credit_team(owner.email.upper(), "10")

    assert get_balance(client, owner)["balanceCents"] == 1000


def test_credit_team_refuses_an_unknown_team():
    assert run_credit_team("nobody@example.com", "10").exit_code == 2
