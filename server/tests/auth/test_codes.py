from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from functools import partial

import pytest

from palier.auth import tasks
from palier.auth.models import SignInCode
from palier.database import open_transaction
from tests.accounts import create_address
from tests.api.database_search import find_tables_containing
from tests.auth.steps import get_refusal, request_code, verify_code


@pytest.fixture
def email():
    return create_address()


@pytest.fixture
def code(client, mail_sink, email):
    return request_code(client, mail_sink, email)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def age_code(email, age):
    with open_transaction() as session:
        session.get_one(SignInCode, email).expires_at -= age


def test_code_is_stored_only_as_a_hash(email, code):
    with open_transaction() as session:
        assert code not in session.get_one(SignInCode, email).code_hash


def test_code_works_once(client, email, code):
    verify_code(client, email, code).raise_for_status()

    assert get_refusal(verify_code(client, email, code)) == (400, "code_expired")


def test_concurrent_uses_of_a_code_start_one_session(client, email, code):
    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: verify_code(client, email, code), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("minutes", "status"), [(9, 200), (10, 400)])
def test_code_is_valid_for_ten_minutes(client, email, code, minutes, status):
    age_code(email, timedelta(minutes=minutes))

    assert verify_code(client, email, code).status_code == status


@pytest.mark.parametrize(("wrong_count", "status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, email, code, wrong_count, status):
    for _ in range(wrong_count):
        verify_code(client, email, build_wrong_code(code))

    assert verify_code(client, email, code).status_code == status


def test_concurrent_wrong_codes_get_five_attempts(client, email, code):
    with ThreadPoolExecutor(8) as pool:
        responses = list(
            pool.map(partial(verify_code, client, email), [build_wrong_code(code)] * 8)
        )

    assert [get_refusal(response) for response in responses].count((400, "invalid_code")) == 5


def test_wrong_code_is_refused(client, email, code):
    assert get_refusal(verify_code(client, email, build_wrong_code(code))) == (400, "invalid_code")


def test_code_of_another_address_is_refused(client, mail_sink, owner, code):
    request_code(client, mail_sink, owner.email)

    assert get_refusal(verify_code(client, owner.email, code)) == (400, "invalid_code")


def test_code_request_does_not_reveal_whether_the_account_exists(client, owner, email):
    known = client.post("/auth/code", json={"email": owner.email})
    unknown = client.post("/auth/code", json={"email": email})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.usefixtures("code")
def test_purge_forgets_the_address_of_an_expired_code(email):
    age_code(email, timedelta(minutes=11))

    tasks.purge_expired_credentials()

    assert find_tables_containing(email) == set()
