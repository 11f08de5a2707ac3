import pytest

from palier.database import open_transaction
from palier.media.volume import get_team_directory
from palier.reports.models import Report
from tests.api.database_search import find_tables_containing
from tests.api.records import PopulatedTeam
from tests.auth.steps import get_account, get_refusal, request_code, sign_in_by_code
from tests.documents.factories import SyncedReport
from tests.media.factories import build_jpeg, download_file
from tests.sync.devices import Device, DraftReport
from tests.sync.test_hints import open_hint_socket, wait_for_close_code
from tests.teams.steps import invite_member, remove_member, transfer_team, upload_logo


def delete_account(client, user, email=None):
    body = {"email": email or user.email}
    return client.post("/account/deletion", json=body, headers=user.headers)


def list_file_ids_on_disk(team_id):
    return {path.name for path in get_team_directory(team_id).iterdir()}


def find_tables_containing_any(*values):
    return {table for value in values for table in find_tables_containing(value)}


def test_sole_owners_deletion_leaves_no_row_and_no_file(client, mail_sink, other_team_owner):
    user = sign_in_by_code(client, mail_sink)
    team = PopulatedTeam(client, user)
    upload_logo(client, user, build_jpeg())
    invite_member(client, other_team_owner, user.email)
    request_code(client, mail_sink, user.email)
    assert len(list_file_ids_on_disk(user.team_id)) == 2

    delete_account(client, user).raise_for_status()

    record_ids = [row["id"] for row in team.rows.values()]
    assert find_tables_containing_any(user.email, user.user_id, user.team_id, *record_ids) == set()
    assert not get_team_directory(user.team_id).exists()


def test_deletion_keeps_only_the_issued_pdf_and_its_record(client, mail_sink, owner):
    report = SyncedReport(client, owner).pay()
    pdf_file_id, pdf = report.get_document()["pdfKey"], report.download_pdf()
    party = report.snapshot["parties"][0]

    delete_account(client, owner).raise_for_status()

    assert (
        find_tables_containing_any(owner.email, owner.user_id, party["email"], party["id"]) == set()
    )
    assert find_tables_containing_any(owner.team_id, report.id) == {
        "issued_document",
        "stored_file",
    }
    assert list_file_ids_on_disk(owner.team_id) == {pdf_file_id}
    assert client.get(report.find_download_path(mail_sink)).content == pdf


def test_deletion_leaves_other_teams_untouched(client, owner, other_team_owner):
    other_team = PopulatedTeam(client, other_team_owner)

    delete_account(client, owner).raise_for_status()

    assert other_team.device.pull()["changes"] == other_team.changes
    assert download_file(client, other_team_owner, other_team.file.id) == other_team.file.content


@pytest.mark.parametrize("is_removed_first", [False, True])
def test_members_deletion_leaves_the_records_without_them(client, owner, member, is_removed_first):
    client.patch("/account", json={"fullName": "Ondine Kervella"}, headers=member.headers)
    report = DraftReport(Device(client, member))
    if is_removed_first:
        remove_member(client, owner, member)

    delete_account(client, member).raise_for_status()

    changes = Device(client, owner).pull(since=report.cursor)["changes"]
    (row,) = [change for change in changes if change["entityId"] == report.id]
    assert (row["deleted"], row["payload"]["createdBy"]) == (False, None)
    assert find_tables_containing_any(member.email, member.user_id, "Ondine Kervella") == set()


@pytest.mark.usefixtures("member")
def test_owner_of_a_shared_team_must_hand_it_over(client, owner):
    assert get_refusal(delete_account(client, owner)) == (409, "ownership_transfer_required")


def test_previous_owner_can_be_deleted(client, owner, member):
    transfer_team(client, owner, member.email)

    delete_account(client, owner)

    assert get_account(client, owner).status_code == 401
    assert get_account(client, member).json()["teams"][0]["memberCount"] == 1


def test_deletion_closes_the_users_websocket(client, member):
    with open_hint_socket(client, member) as websocket:
        delete_account(client, member).raise_for_status()

        assert wait_for_close_code(websocket) == 4401


def test_deletion_requires_the_accounts_address(client, owner):
    response = delete_account(client, owner, "other@example.com")

    assert get_refusal(response) == (400, "email_mismatch")


def test_deletion_waits_until_a_paid_report_is_issued(client, owner):
    report = DraftReport(Device(client, owner))
    with open_transaction() as session:
        session.get_one(Report, report.id).status = "paid"

    assert get_refusal(delete_account(client, owner)) == (409, "issuing_in_progress")


def test_deleted_address_signs_up_as_a_new_account(client, mail_sink, owner):
    delete_account(client, owner)

    user = sign_in_by_code(client, mail_sink, owner.email)

    assert {user.user_id, user.team_id}.isdisjoint({owner.user_id, owner.team_id})
