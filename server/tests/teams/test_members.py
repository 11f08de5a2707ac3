from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest

from tests.accounts import create_address, create_member
from tests.auth.steps import get_account, get_refusal, read_user
from tests.teams.steps import get_membership, invite_member, remove_member, transfer_team


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/team"),
        ("PUT", "/team/logo"),
        ("DELETE", "/team/logo"),
        ("POST", "/team/invitations"),
        ("DELETE", "/team/invitations/{id}"),
        ("DELETE", "/team/members/{id}"),
        ("PUT", "/team/owner"),
    ],
)
def test_member_cannot_manage_the_team(client, member, method, path):
    response = client.request(method, path.format(id=uuid4()), json={}, headers=member.headers)

    assert get_refusal(response) == (403, "owner_required")


@pytest.mark.parametrize("path", ["/media/{id}", "/changes"])
def test_removed_member_loses_access_at_once(client, owner, member, path):
    remove_member(client, owner, member)

    response = client.get(path.format(id=uuid4()), headers=member.headers)

    assert get_refusal(response) == (401, "membership_ended")


def test_removed_member_continues_in_a_team_of_their_own(client, owner, member):
    remove_member(client, owner, member)

    user = read_user(client.post("/auth/token", json={}, headers=member.headers), member.email)

    assert user.team_id != owner.team_id
    assert [team["role"] for team in get_account(client, user).json()["teams"]] == ["owner"]


def test_another_team_cannot_remove_a_member(client, member, other_team_owner):
    assert remove_member(client, other_team_owner, member).status_code == 404


def test_member_leaves(client, member):
    client.post("/team/leave", headers=member.headers)

    assert get_account(client, member).json()["teams"] == []


def test_owner_cannot_leave(client, owner):
    response = client.post("/team/leave", headers=owner.headers)

    assert get_refusal(response) == (409, "ownership_transfer_required")


def test_transfer_swaps_the_roles(client, owner, member):
    transfer_team(client, owner, member.email)

    assert get_membership(owner.team_id, owner.email).role == "member"
    assert get_membership(owner.team_id, member.email).role == "owner"


def test_only_one_of_two_concurrent_transfers_applies(client, owner, member):
    emails = [member.email, create_member(owner.team_id).email]

    with ThreadPoolExecutor(2) as pool:
        responses = list(pool.map(partial(transfer_team, client, owner), emails))

    assert sorted(response.status_code for response in responses) == [204, 403]


def test_team_cannot_be_transferred_to_an_invitation(client, owner):
    email = create_address()
    invite_member(client, owner, email)

    assert transfer_team(client, owner, email).status_code == 404


def test_new_name_reaches_the_member_list(client, member):
    client.patch("/account", json={"fullName": " Inès Martin "}, headers=member.headers)

    assert get_membership(member.team_id, member.email).full_name == "Inès Martin"
