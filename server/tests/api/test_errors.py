import pytest
from fastapi import APIRouter
from fastapi.testclient import TestClient
from sqlalchemy.exc import OperationalError

from palier.main import create_app
from palier.request_body import DEFAULT_MAX_BODY_BYTE_COUNT
from palier.settings import get_settings
from tests.auth.steps import get_refusal


def request_failing_route(error, headers=None):
    def fail():
        raise error

    router = APIRouter()
    router.add_api_route("/failure", fail)
    failing_client = TestClient(create_app([router]), raise_server_exceptions=False)
    return failing_client.get("/failure", headers=headers)


def test_unknown_path_has_an_error_body(client):
    assert get_refusal(client.get("/unknown")) == (404, "not_found")


def test_wrong_method_has_an_error_body(client):
    assert get_refusal(client.get("/auth/password")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "content", [b"{", b"\xff\xfe\xfd", b"[" * 100_000], ids=["truncated", "binary", "nested"]
)
def test_malformed_json_has_an_error_body(client, content):
    headers = {"Content-Type": "application/json"}

    response = client.post("/auth/password", content=content, headers=headers)

    assert response.json()["code"] == "invalid_request"


def test_unhandled_exception_has_an_error_body_that_a_browser_can_read():
    origin = get_settings().app_url

    response = request_failing_route(ValueError("private"), {"Origin": origin})

    assert get_refusal(response) == (500, "internal_error")
    assert "private" not in response.text
    assert response.headers["Access-Control-Allow-Origin"] == origin


def test_database_outage_is_a_503():
    response = request_failing_route(OperationalError("SELECT 1", None, ConnectionError()))

    assert get_refusal(response) == (503, "database_unavailable")


def test_declared_oversized_body_is_refused_unread(client, owner):
    headers = {**owner.headers, "Content-Length": str(DEFAULT_MAX_BODY_BYTE_COUNT + 1)}

    response = client.put("/team", content=b"{}", headers=headers)

    assert get_refusal(response) == (413, "request_too_large")


def test_chunked_oversized_body_is_refused(client):
    response = client.post(
        "/auth/password", content=iter([bytes(DEFAULT_MAX_BODY_BYTE_COUNT), b" "])
    )

    assert get_refusal(response) == (413, "request_too_large")


def test_sync_body_is_not_read_without_a_token(client):
    response = client.post("/sync", content=b"{", headers={"Content-Type": "application/json"})

    assert get_refusal(response) == (401, "invalid_token")


def test_unlisted_origin_gets_no_cors_permission(client):
    response = client.get("/health", headers={"Origin": "https://other.example.com"})

    assert "Access-Control-Allow-Origin" not in response.headers
