"""Server settings, read from environment variables of the same name in upper case."""

from functools import cache
from typing import Annotated

from pydantic import AfterValidator, HttpUrl
from pydantic_settings import SettingsConfigDict

from palier.analysis.settings import AnalysisSettings
from palier.auth.settings import AuthSettings
from palier.billing.settings import BillingSettings
from palier.documents.settings import DocumentSettings
from palier.mail.settings import MailSettings
from palier.media.settings import MediaSettings


def normalize_base_url(url: str) -> str:
    """Refuse anything but an HTTP(S) address, and drop its trailing slash."""
    return str(HttpUrl(url)).rstrip("/")


BaseUrl = Annotated[str, AfterValidator(normalize_base_url)]


class Settings(
    AnalysisSettings, AuthSettings, BillingSettings, DocumentSettings, MailSettings, MediaSettings
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "palier:"
    public_url: BaseUrl
    """Address at which users reach the API, used in mailed links and QR codes."""
    app_url: BaseUrl
    """Address of the web app, used in mailed links."""
    cors_origins: list[BaseUrl] = []


@cache
def get_settings() -> Settings:
    return Settings()
