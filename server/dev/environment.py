"""Settings that point the server at the local stand-ins."""

import json
import os
import secrets
from base64 import b64encode
from dataclasses import dataclass
from pathlib import Path

from dev import timestamp_authority

DEFAULT_DATABASE_URL = "postgresql://postgres@127.0.0.1:5432/palier_dev"
DEFAULT_REDIS_URL = "redis://127.0.0.1:6379/0"


@dataclass(frozen=True)
class StackAddresses:
    api_port: int
    stand_in_port: int
    smtp_port: int
    app_url: str

    @property
    def stand_in_url(self) -> str:
        return f"http://127.0.0.1:{self.stand_in_port}"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def get_redis_url() -> str:
    return os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL


def load_secret(path: Path) -> str:
    """Return the secret stored at `path`, generating it on first use."""
    if not path.exists():
        path.write_text(b64encode(secrets.token_bytes(32)).decode())
    return path.read_text()


def build_environment(
    database_url: str, data_directory: Path, addresses: StackAddresses
) -> dict[str, str]:
    data_directory.mkdir(parents=True, exist_ok=True)
    loopback_app_url = addresses.app_url.replace("localhost", "127.0.0.1")
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": get_redis_url(),
        "REDIS_KEY_PREFIX": f"{data_directory.name}:",
        "PUBLIC_URL": f"http://localhost:{addresses.api_port}",
        "APP_URL": addresses.app_url,
        "CORS_ORIGINS": json.dumps([addresses.app_url, loopback_app_url]),
        "TOKEN_SECRET": load_secret(data_directory / "token-secret"),
        "MASTER_KEY": load_secret(data_directory / "master-key"),
        "MEDIA_DIRECTORY": str(data_directory / "media"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(addresses.smtp_port),
        "SMTP_START_TLS": "false",
        "MAIL_SENDER": "Palier <palier@example.com>",
        "PAYMENT_INSTRUCTIONS": "IBAN FR76 0000 0000 0000 0000 0000 000",
        # Every test client shares the loopback address.
        "CLIENT_RATE_LIMIT": "10000/minute",
        **timestamp_authority.build_environment(data_directory, addresses.stand_in_url),
    }
