import unicodedata

import pytest

from tests.accounts import create_address
from tests.auth.steps import PASSWORD, get_account, get_refusal, sign_in_by_code, submit_password

NEW_PASSWORD = "a different passphrase"


@pytest.fixture
def user(client, mail_sink):
    return sign_in_by_code(client, mail_sink, password=PASSWORD)


def change_password(client, user, **body):
    return client.put("/account/password", json=body, headers=user.headers)


def test_refusal_does_not_reveal_whether_the_account_exists(client, user, owner):
    addresses = [user.email, owner.email, create_address()]

    responses = [submit_password(client, email, "wrong password") for email in addresses]

    assert len({(response.status_code, response.text) for response in responses}) == 1


def test_every_character_of_a_long_password_counts(client, mail_sink):
    password = "é" * 10_000
    user = sign_in_by_code(client, mail_sink, password=password + "a")

    assert submit_password(client, user.email, password + "a").status_code == 200
    assert submit_password(client, user.email, password + "b").status_code == 401


def test_accents_match_in_either_unicode_form(client, mail_sink):
    user = sign_in_by_code(client, mail_sink, password="été à l’hôtel")

    response = submit_password(client, user.email, unicodedata.normalize("NFD", "été à l’hôtel"))

    assert response.status_code == 200


def test_short_password_is_refused(client, owner):
    assert change_password(client, owner, newPassword="1234567").status_code == 422


def test_account_without_a_password_can_set_one(client, owner):
    change_password(client, owner, newPassword=PASSWORD)

    assert submit_password(client, owner.email, PASSWORD).status_code == 200


def test_change_requires_the_current_password(client, user):
    response = change_password(client, user, newPassword=NEW_PASSWORD)

    assert get_refusal(response) == (400, "wrong_password")


def test_change_signs_out_the_other_devices_only(client, mail_sink, user):
    other_device = sign_in_by_code(client, mail_sink, user.email)

    change_password(client, user, currentPassword=PASSWORD, newPassword=NEW_PASSWORD)

    assert get_account(client, user).status_code == 200
    assert get_account(client, other_device).status_code == 401


def test_reset_by_code_replaces_the_password(client, mail_sink, user):
    sign_in_by_code(client, mail_sink, user.email, password=NEW_PASSWORD)

    assert submit_password(client, user.email, PASSWORD).status_code == 401
    assert submit_password(client, user.email, NEW_PASSWORD).status_code == 200


def test_reset_signs_out_other_devices_and_tells_the_user(client, mail_sink, user):
    sign_in_by_code(client, mail_sink, user.email, password=NEW_PASSWORD)

    assert get_account(client, user).status_code == 401
    assert "mot de passe" in mail_sink.list_mails(user.email)[-1].subject
