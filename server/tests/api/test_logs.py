import json
import logging
from uuid import uuid4

import pytest

from palier.logs import create_formatter
from tests.accounts import create_address
from tests.auth.steps import PASSWORD, read_user, request_code, verify_code


@pytest.fixture
def read_log(caplog):
    """Return a function that reads the JSON lines logged so far."""
    original_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(create_formatter())
    yield lambda: caplog.text
    caplog.handler.setFormatter(original_formatter)


def parse_last_event(log):
    return json.loads(log.splitlines()[-1])


def test_request_is_logged_by_its_route_pattern_and_id(client, owner, read_log):
    session_id = uuid4()

    response = client.delete(f"/account/sessions/{session_id}?key=value", headers=owner.headers)

    event = parse_last_event(read_log())
    assert (event["route"], event["status"]) == ("/account/sessions/{session_id}", 404)
    assert event["request_id"] == response.headers["X-Request-ID"]
    assert str(session_id) not in read_log()


def test_sign_up_logs_no_address_code_password_or_token(client, mail_sink, read_log):
    email = create_address()

    code = request_code(client, mail_sink, email)
    user = read_user(verify_code(client, email, code, password=PASSWORD), email)

    assert "/auth/code/verify" in read_log()
    assert [text for text in (email, code, PASSWORD, user.token) if text in read_log()] == []


def test_exception_is_logged_without_the_text_that_it_quotes(read_log):
    try:
        float("Rayure sur le parquet")
    except ValueError as error:
        logging.getLogger("celery.app.trace").exception("Task raised %r", error)

    assert parse_last_event(read_log())["exception"]["type"] == "builtins.ValueError"
    assert "parquet" not in read_log()
