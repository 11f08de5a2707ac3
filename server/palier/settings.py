"""Server settings, read from environment variables of the same name in upper case."""

from functools import cache

from pydantic_settings import SettingsConfigDict

from palier.analysis.settings import AnalysisSettings
from palier.auth.settings import AuthSettings
from palier.billing.settings import BillingSettings
from palier.documents.settings import DocumentSettings
from palier.mail.settings import MailSettings
from palier.media.settings import MediaSettings


class Settings(
    AnalysisSettings, AuthSettings, BillingSettings, DocumentSettings, MailSettings, MediaSettings
):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    redis_url: str
    redis_key_prefix: str = "palier:"
    public_url: str
    """Address at which users reach the API, used in mailed links and QR codes."""
    app_url: str
    """Address of the web app, used in mailed links."""
    cors_origins: list[str] = []


@cache
def get_settings() -> Settings:
    return Settings()
