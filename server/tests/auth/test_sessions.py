from dataclasses import replace
from datetime import timedelta

from palier.auth.tokens import create_token, decode_token
from tests.auth.steps import get_account, get_refusal, read_user, sign_in_by_code


def renew_token(client, user, **body):
    return client.post("/auth/token", json=body, headers=user.headers)


def list_sessions(client, user):
    return client.get("/account/sessions", headers=user.headers).json()


def test_renewed_token_keeps_the_team_and_the_session(client, owner):
    renewed = read_user(renew_token(client, owner), owner.email)

    assert decode_token(renewed.token) == decode_token(owner.token)


def test_expired_token_cannot_be_renewed(client, owner):
    token = create_token(decode_token(owner.token).session_id, owner.team_id, timedelta(days=-1))

    response = renew_token(client, replace(owner, token=token))

    assert get_refusal(response) == (401, "invalid_token")


def test_token_that_expires_after_its_first_use_is_refused(client, owner, monkeypatch):
    renew_token(client, owner).raise_for_status()
    expiry_time = decode_token(owner.token).expires_at
    monkeypatch.setattr("palier.auth.tokens.get_current_time", lambda: expiry_time)

    assert get_refusal(renew_token(client, owner)) == (401, "invalid_token")


def test_token_for_another_team_is_refused(client, owner, other_team_owner):
    response = renew_token(client, owner, teamId=str(other_team_owner.team_id))

    assert response.status_code == 404


def test_sign_out_revokes_the_token(client, owner):
    client.post("/auth/sign-out", headers=owner.headers)

    assert get_refusal(client.get("/changes", headers=owner.headers)) == (401, "invalid_token")


def test_session_list_marks_the_current_device(client, mail_sink, owner):
    phone = sign_in_by_code(client, mail_sink, owner.email, deviceName="iPhone")

    sessions = list_sessions(client, phone)

    assert [(row["deviceName"], row["isCurrent"]) for row in sessions] == [
        ("iPhone", True),
        ("Test device", False),
    ]


def test_one_device_revokes_another(client, mail_sink, owner):
    phone = sign_in_by_code(client, mail_sink, owner.email)

    client.delete(
        f"/account/sessions/{list_sessions(client, owner)[0]['id']}", headers=owner.headers
    )

    assert get_account(client, phone).status_code == 401
    assert get_account(client, owner).status_code == 200


def test_another_users_session_cannot_be_revoked(client, owner, member):
    session_id = list_sessions(client, member)[0]["id"]

    response = client.delete(f"/account/sessions/{session_id}", headers=owner.headers)

    assert response.status_code == 404
