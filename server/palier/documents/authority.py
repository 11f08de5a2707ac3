"""The HTTP client of the RFC 3161 authority."""

import ssl

import httpx
from asn1crypto import tsp
from pyhanko.sign.timestamps import TimeStamper

from palier.settings import get_settings

REQUEST_TIMEOUT_SECONDS = 20


def create_tls_context() -> ssl.SSLContext:
    settings = get_settings()
    if settings.timestamp_tls_roots_file:
        context = ssl.create_default_context(cafile=settings.timestamp_tls_roots_file)
    else:
        context = httpx.create_ssl_context()
    if settings.timestamp_client_certificate_file:
        context.load_cert_chain(settings.timestamp_client_certificate_file)
    return context


class TimestampAuthority(TimeStamper):
    """pyHanko's own clients cannot present a client certificate. Only a hash is sent."""

    def __init__(self) -> None:
        super().__init__()  # type: ignore[no-untyped-call]
        self.tls_context = create_tls_context()

    async def async_request_tsa_response(self, req: tsp.TimeStampReq) -> tsp.TimeStampResp:
        settings = get_settings()
        username, password = settings.timestamp_username, settings.timestamp_password
        async with httpx.AsyncClient(
            auth=(username, password.get_secret_value()) if username and password else None,
            verify=self.tls_context,
            timeout=REQUEST_TIMEOUT_SECONDS,
        ) as client:
            response = await client.post(
                str(settings.timestamp_url),
                content=req.dump(),
                headers={"Content-Type": "application/timestamp-query"},
            )
        return tsp.TimeStampResp.load(response.raise_for_status().content)
