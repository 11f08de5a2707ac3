from uuid import uuid4

import pytest
from fastapi.testclient import TestClient
from redis import ConnectionError

from palier.auth import rate_limits
from tests.accounts import create_address
from tests.auth.steps import (
    PASSWORD,
    get_refusal,
    request_code,
    sign_in_by_code,
    submit_password,
    verify_code,
)


def create_remote_client(client):
    return TestClient(client.app, client=(uuid4().hex, 1))


def request_codes(client, addresses):
    return [client.post("/auth/code", json={"email": email}).status_code for email in addresses]


def test_a_client_sends_an_address_five_codes_per_window(client):
    assert request_codes(client, [create_address()] * 6) == [204] * 5 + [429]


def test_a_client_is_limited_across_addresses(client, override_settings):
    override_settings(client_rate_limit="2/minute")
    new_client = create_remote_client(client)

    assert request_codes(new_client, [create_address() for _ in range(3)]) == [204, 204, 429]


def test_a_new_code_does_not_restore_the_guess_allowance(client, mail_sink, override_settings):
    override_settings(guess_rate_limit="2/hour")
    email = create_address()
    for _ in range(2):
        verify_code(client, email, "000000")

    response = verify_code(client, email, request_code(client, mail_sink, email))

    assert get_refusal(response) == (429, "too_many_attempts")


def test_wrong_passwords_block_passwords_but_not_codes(client, mail_sink, override_settings):
    override_settings(guess_rate_limit="1/hour")
    user = sign_in_by_code(client, mail_sink, password=PASSWORD)
    submit_password(client, user.email, "wrong password")

    assert submit_password(client, user.email, PASSWORD).status_code == 429
    assert sign_in_by_code(client, mail_sink, user.email).user_id == user.user_id


def test_successful_sign_ins_are_not_limited(client, mail_sink, override_settings):
    override_settings(guess_rate_limit="1/hour")
    user = sign_in_by_code(client, mail_sink, password=PASSWORD)

    statuses = [submit_password(client, user.email, PASSWORD).status_code for _ in range(2)]

    assert statuses == [200, 200]


def test_counters_are_shared_with_a_new_limiter(client):
    email = create_address()
    request_codes(client, [email] * 5)

    rate_limits.get_shared_limiter.cache_clear()

    assert request_codes(client, [email]) == [429]


def test_limits_hold_while_redis_is_down(client, monkeypatch):
    def fail_to_connect():
        raise ConnectionError

    monkeypatch.setattr(rate_limits, "get_shared_limiter", fail_to_connect)

    assert request_codes(client, [create_address()] * 6) == [204] * 5 + [429]


def test_another_client_cannot_block_sign_in_by_code(client, mail_sink, owner, override_settings):
    override_settings(mail_rate_limit="1/hour", guess_rate_limit="1/hour")
    other_client = create_remote_client(client)
    for _ in range(4):
        request_codes(other_client, [owner.email])
        verify_code(other_client, owner.email, "000000")

    assert sign_in_by_code(client, mail_sink, owner.email).user_id == owner.user_id


def test_another_client_cannot_block_sign_in_by_password(client, mail_sink, override_settings):
    override_settings(guess_rate_limit="1/hour")
    user = sign_in_by_code(client, mail_sink, password=PASSWORD)
    other_client = create_remote_client(client)
    for _ in range(4):
        submit_password(other_client, user.email, "wrong password")

    assert submit_password(client, user.email, PASSWORD).status_code == 200


def test_an_address_is_limited_across_clients(client, override_settings):
    override_settings(guess_rate_limit="1/hour")
    email = create_address()

    responses = [verify_code(create_remote_client(client), email, "000000") for _ in range(4)]

    assert [response.status_code for response in responses] == [400, 400, 400, 429]


@pytest.mark.parametrize(
    ("host", "other_host", "is_same_client"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
    ],
)
def test_an_ipv6_network_is_one_client(host, other_host, is_same_client):
    client_ids = {rate_limits.identify_client(host), rate_limits.identify_client(other_host)}

    assert (len(client_ids) == 1) == is_same_client
