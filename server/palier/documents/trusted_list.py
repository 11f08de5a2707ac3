"""Decides from an EU trusted list (ETSI TS 119 612) whether a timestamp is qualified."""

from datetime import datetime
from functools import lru_cache
from pathlib import Path

import httpx
from pyhanko.keys import load_certs_from_pemder
from pyhanko.sign.validation.qualified.eutl_parse import trust_list_to_registry
from pyhanko.sign.validation.qualified.tsp import QTSTServiceInformation, TSPRegistry
from pyhanko_certvalidator.authority import AuthorityWithCert
from pyhanko_certvalidator.path import ValidationPath

from palier.columns import get_current_time
from palier.documents.authority import REQUEST_TIMEOUT_SECONDS
from palier.documents.models import TimestampLevel
from palier.settings import get_settings


@lru_cache(maxsize=1)
def fetch_registry(url: str, certificates_file: Path, _hour: datetime) -> TSPRegistry:
    """Download the list and verify its signature. `_hour` makes the cache expire hourly."""
    response = httpx.get(url, timeout=REQUEST_TIMEOUT_SECONDS, follow_redirects=True)
    certificates = list(load_certs_from_pemder([certificates_file]))  # type: ignore[no-untyped-call]
    registry, _errors = trust_list_to_registry(response.raise_for_status().text, certificates)
    return registry


def get_timestamp_level(path: ValidationPath, time: datetime) -> TimestampLevel:
    """The registry holds a TSA/QTST service only for the periods when it was granted."""
    settings = get_settings()
    if settings.timestamp_is_test:
        return "test"
    url = settings.timestamp_trusted_list_url
    certificates_file = settings.timestamp_trusted_list_certificates_file
    if url is None or certificates_file is None:
        return "standard"
    hour = get_current_time().replace(minute=0, second=0, microsecond=0)
    registry = fetch_registry(str(url), certificates_file, hour)
    # A list identifies a service by its own certificate or by that of its issuer.
    is_qualified = any(
        isinstance(service, QTSTServiceInformation)
        for certificate in path
        for service in registry.applicable_service_definitions(AuthorityWithCert(certificate), time)
    )
    return "qualified" if is_qualified else "standard"
