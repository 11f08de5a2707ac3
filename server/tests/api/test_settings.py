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
