from typing import Self

from pydantic import FilePath, HttpUrl, PositiveInt, SecretStr, model_validator
from pydantic_settings import BaseSettings


class DocumentSettings(BaseSettings):
    timestamp_url: HttpUrl
    """Address of the RFC 3161 authority."""
    timestamp_trust_roots_file: FilePath
    """PEM file with the root certificates of the current and of all former authorities."""
    timestamp_username: str | None = None
    """User name for HTTP Basic authentication."""
    timestamp_password: SecretStr | None = None
    """Password for HTTP Basic authentication."""
    timestamp_client_certificate_file: FilePath | None = None
    """PEM file with a TLS client certificate and its private key."""
    timestamp_tls_roots_file: FilePath | None = None
    """PEM file that replaces the public roots when checking the authority's TLS certificate."""
    timestamp_trusted_list_url: HttpUrl | None = None
    """Address of the national trusted list. Without it, no timestamp is labelled qualified."""
    timestamp_trusted_list_certificates_file: FilePath | None = None
    """PEM file with the certificates that may sign the trusted list."""
    timestamp_is_test: bool = False
    """Whether the authority is a test service, whose timestamps are labelled as tests."""
    timestamp_renewal_days: PositiveInt = 180
    """How many days before its certificate expires a timestamp is renewed."""

    @model_validator(mode="after")
    def check_paired_timestamp_settings(self) -> Self:
        for pair in (
            ("timestamp_username", "timestamp_password"),
            ("timestamp_trusted_list_url", "timestamp_trusted_list_certificates_file"),
        ):
            if len({getattr(self, name) is None for name in pair}) > 1:
                raise ValueError(f"{pair[0].upper()} and {pair[1].upper()} must be set together.")
        return self
