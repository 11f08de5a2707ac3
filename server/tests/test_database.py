from concurrent.futures import ThreadPoolExecutor

from fastapi.testclient import TestClient
from sqlalchemy import text

from palier.database import get_engine
from palier.main import create_app
from palier.settings import get_settings

BURST_REQUEST_COUNT = 150


def terminate_other_connections():
    statement = text("""
        SELECT pg_terminate_backend(pid) FROM pg_stat_activity
        WHERE datname = current_database() AND pid <> pg_backend_pid()
    """)
    with get_engine().connect() as connection:
        while connection.execute(statement).rowcount:
            connection.rollback()


def send_burst(client, user, path, request_count):
    with ThreadPoolExecutor(request_count) as executor:
        return list(
            executor.map(lambda _: client.get(path, headers=user.headers), range(request_count))
        )


def test_more_concurrent_requests_than_connections_and_threads_all_succeed(client, owner):
    responses = send_burst(client, owner, "/billing/balance", BURST_REQUEST_COUNT)

    assert {response.status_code for response in responses} == {200}


def test_only_the_first_request_fails_after_the_connections_are_lost(client, owner):
    send_burst(client, owner, "/changes", 20)
    terminate_other_connections()

    responses = [client.get("/changes", headers=owner.headers) for _ in range(3)]

    assert [response.status_code for response in responses] == [503, 200, 200]


def test_a_database_url_may_hold_an_encoded_space(owner, override_settings):
    separator = "&" if "?" in get_settings().database_url else "?"
    option = "options=-c%20statement_timeout%3D60s"
    override_settings(database_url=get_settings().database_url + separator + option)

    with TestClient(create_app()) as client:
        assert client.get("/changes", headers=owner.headers).status_code == 200
