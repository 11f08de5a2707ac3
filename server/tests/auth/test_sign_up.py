import json

import pytest
from sqlmodel import select

from dev.seed import ACCOUNTS_PATH, seed_database
from palier.catalog.models import get_catalog
from palier.database import open_transaction
from palier.directory.models import RoomTemplate
from tests.accounts import create_address
from tests.auth.steps import PASSWORD, get_account, sign_in_by_code, submit_password


def list_template_names(team_id):
    with open_transaction() as session:
        return session.exec(select(RoomTemplate.name).where(RoomTemplate.team_id == team_id)).all()


def test_first_sign_in_creates_a_team_owned_by_the_user(client, mail_sink):
    user = sign_in_by_code(client, mail_sink)

    teams = get_account(client, user).json()["teams"]

    assert [(team["id"], team["role"]) for team in teams] == [(str(user.team_id), "owner")]


def test_second_sign_in_opens_the_same_team(client, mail_sink):
    first = sign_in_by_code(client, mail_sink)

    second = sign_in_by_code(client, mail_sink, first.email)

    assert (second.user_id, second.team_id) == (first.user_id, first.team_id)


def test_new_team_gets_the_opening_balance(client, mail_sink, override_settings):
    override_settings(opening_balance_cents=990)

    user = sign_in_by_code(client, mail_sink)

    assert client.get("/billing/balance", headers=user.headers).json()["balanceCents"] == 990


@pytest.mark.parametrize("language", ["fr", "en"])
def test_new_team_has_templates_in_the_users_language(client, mail_sink, language):
    user = sign_in_by_code(client, mail_sink, language=language)

    names = list_template_names(user.team_id)

    room_names = [room.name.get_text(language) for room in get_catalog().room_types]
    assert sorted(names) == sorted(room_names)


def test_address_ignores_case_and_surrounding_spaces(client, mail_sink):
    email = create_address()
    user = sign_in_by_code(client, mail_sink, f" {email.upper()} ", password=PASSWORD)

    response = submit_password(client, email, PASSWORD)

    assert response.json()["userId"] == str(user.user_id)


def test_password_sent_without_a_code_claims_nothing(client):
    email = create_address()
    client.post("/auth/code", json={"email": email, "password": PASSWORD})

    response = submit_password(client, email, PASSWORD)

    assert response.status_code == 401


def test_development_accounts_sign_in_after_seeding_twice(client):
    seed_database()
    seed_database()

    owner, member, other = (
        submit_password(client, seed["email"], seed["password"]).json()
        for seed in json.loads(ACCOUNTS_PATH.read_text())
    )

    assert set(owner) == {"token", "userId", "teamId"}
    assert owner["teamId"] == member["teamId"] != other["teamId"]
