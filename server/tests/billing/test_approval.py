from fastapi.testclient import TestClient

from palier.main import create_app
from tests.auth.steps import get_refusal
from tests.documents.factories import SyncedReport, add_funds


def test_approval_charges_nothing(client, member):
    add_funds(member, 990)
    report = SyncedReport(client, member)

    payment = report.approve().json()

    assert (payment["status"], payment["amountCents"]) == ("approved", 990)
    assert (report.get_status(), report.list_ledger_amounts("charge")) == ("signed", [])


def test_a_short_balance_fails_the_order(client, owner):
    add_funds(owner, 989)

    assert get_refusal(SyncedReport(client, owner).approve()) == (402, "insufficient_balance")


def test_a_report_that_lacks_a_signature_cannot_be_paid(client, owner):
    add_funds(owner)
    report = SyncedReport(client, owner, signature_count=2)

    assert get_refusal(report.approve()) == (409, "report_not_signed")


def test_an_order_must_name_the_signed_snapshot(client, owner):
    add_funds(owner)

    response = SyncedReport(client, owner).approve(sha256="0" * 64)

    assert get_refusal(response) == (409, "snapshot_changed")


def test_another_team_cannot_pay_for_the_report(client, owner, other_team_owner):
    add_funds(other_team_owner)
    report = SyncedReport(client, owner)
    report.user = other_team_owner

    assert get_refusal(report.approve()) == (404, "not_found")


def test_production_has_no_test_approval_route(client, owner):
    report = SyncedReport(client, owner)
    report.client = TestClient(create_app())

    assert report.approve("/dev").status_code == 404
