from datetime import timedelta

import pytest

from palier.database import open_transaction
from tests.accounts import create_address
from tests.auth.steps import (
    get_account,
    get_refusal,
    read_user,
    request_code,
    sign_in_by_code,
    verify_code,
)
from tests.teams.steps import get_membership, invite_member


@pytest.fixture
def invitation(client, owner, other_team_owner):
    invite_member(client, owner, other_team_owner.email).raise_for_status()
    return get_membership(owner.team_id, other_team_owner.email)


def accept_invitation(client, user, invitation):
    return client.post(f"/account/invitations/{invitation.id}/accept", headers=user.headers)


def expire_invitation(invitation):
    with open_transaction() as session:
        invitation.updated_at -= timedelta(days=15)
        session.add(invitation)


def test_invited_newcomer_joins_the_inviting_team_only(client, mail_sink, owner):
    email = create_address()
    invite_member(client, owner, f" {email.upper()}")

    newcomer = sign_in_by_code(client, mail_sink, email)

    teams = get_account(client, newcomer).json()["teams"]
    assert [(team["id"], team["role"]) for team in teams] == [(str(owner.team_id), "member")]


def test_newcomers_code_mail_names_the_team_that_they_will_join(client, mail_sink, owner):
    email = create_address()
    invite_member(client, owner, email)

    request_code(client, mail_sink, email)

    assert f"Agence Exemple, {owner.email}" in mail_sink.list_mails(email)[-1].text


def test_later_invitation_does_not_divert_a_newcomer(client, mail_sink, owner, other_team_owner):
    email = create_address()
    invite_member(client, owner, email)
    code = request_code(client, mail_sink, email)
    invite_member(client, other_team_owner, email)

    newcomer = read_user(verify_code(client, email, code), email)

    assert newcomer.team_id == owner.team_id


def test_newcomer_whose_invitation_was_revoked_gets_a_new_team(client, mail_sink, owner):
    email = create_address()
    invite_member(client, owner, email)
    code = request_code(client, mail_sink, email)
    invitation_id = get_membership(owner.team_id, email).id
    client.delete(f"/team/invitations/{invitation_id}", headers=owner.headers)

    newcomer = read_user(verify_code(client, email, code), email)

    assert newcomer.team_id != owner.team_id


@pytest.mark.parametrize("name", ["a\r\nBcc: b@example.com", "=?utf-8?q?a=0Ab?=", "{team}{{x}}"])
def test_any_company_name_can_be_mailed(client, mail_sink, owner, name):
    email = create_address()
    client.put("/team", json={"name": name, "address": ""}, headers=owner.headers)

    invite_member(client, owner, email)

    (mail,) = mail_sink.list_mails(email)
    assert mail.subject == f"Rejoignez {' '.join(name.split())} sur Palier"


def test_existing_user_is_asked_instead_of_added(client, other_team_owner, invitation):
    account = get_account(client, other_team_owner).json()

    assert len(account["teams"]) == 1
    assert [row["id"] for row in account["invitations"]] == [str(invitation.id)]


def test_user_in_two_teams_switches_between_them(client, owner, other_team_owner, invitation):
    joined = read_user(
        accept_invitation(client, other_team_owner, invitation), other_team_owner.email
    )

    body = {"teamId": str(other_team_owner.team_id)}
    switched = client.post("/auth/token", json=body, headers=joined.headers).json()

    assert joined.team_id == owner.team_id
    assert switched["teamId"] == str(other_team_owner.team_id)


def test_only_the_invited_address_can_accept(client, member, invitation):
    assert get_refusal(accept_invitation(client, member, invitation)) == (
        404,
        "invitation_unavailable",
    )


def test_revoked_invitation_cannot_be_accepted(client, owner, other_team_owner, invitation):
    client.delete(f"/team/invitations/{invitation.id}", headers=owner.headers)

    assert accept_invitation(client, other_team_owner, invitation).status_code == 404


def test_declined_invitation_disappears(client, other_team_owner, invitation):
    client.delete(f"/account/invitations/{invitation.id}", headers=other_team_owner.headers)

    assert get_account(client, other_team_owner).json()["invitations"] == []


def test_expired_invitation_cannot_be_accepted(client, other_team_owner, invitation):
    expire_invitation(invitation)

    assert accept_invitation(client, other_team_owner, invitation).status_code == 404


def test_resending_renews_the_invitation(client, mail_sink, owner, other_team_owner, invitation):
    expire_invitation(invitation)

    invite_member(client, owner, other_team_owner.email)

    assert len(mail_sink.list_mails(other_team_owner.email)) == 2
    assert accept_invitation(client, other_team_owner, invitation).status_code == 200


def test_member_cannot_be_invited_again(client, owner, member):
    assert get_refusal(invite_member(client, owner, member.email)) == (409, "already_member")


def test_another_team_cannot_revoke_an_invitation(client, other_team_owner, invitation):
    response = client.delete(f"/team/invitations/{invitation.id}", headers=other_team_owner.headers)

    assert response.status_code == 404
