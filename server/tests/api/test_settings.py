import pytest
from pydantic import ValidationError

from palier.settings import Settings


@pytest.mark.parametrize("name", ["TOKEN_SECRET", "MASTER_KEY"])
@pytest.mark.parametrize(
    "value", ["", "changethis", "A" * 43 + "=", "please-change-me-before-going-to-production"]
)
def test_missing_or_placeholder_secret_is_refused(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_wildcard_origin_is_refused(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", '["*"]')

    with pytest.raises(ValidationError, match="cors_origins"):
        Settings()


def test_origin_is_read_as_a_browser_sends_it(monkeypatch):
    monkeypatch.setenv("CORS_ORIGINS", '["https://App.example.fr/"]')

    assert Settings().cors_origins == ["https://app.example.fr"]


@pytest.mark.parametrize("name", ["PUBLIC_URL", "APP_URL"])
def test_address_without_a_scheme_is_refused(monkeypatch, name):
    monkeypatch.setenv(name, "palier.example.fr")

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_malformed_rate_limit_is_refused(monkeypatch):
    monkeypatch.setenv("MAIL_RATE_LIMIT", "often")

    with pytest.raises(ValidationError, match="mail_rate_limit"):
        Settings()
