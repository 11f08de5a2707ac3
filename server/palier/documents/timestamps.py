"""Adds and validates PAdES document timestamps and detached RFC 3161 tokens."""

import asyncio
import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta
from io import BytesIO
from typing import Any

from asn1crypto import cms
from pyhanko.keys import load_certs_from_pemder
from pyhanko.pdf_utils.incremental_writer import IncrementalPdfFileWriter
from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign.diff_analysis import ModificationLevel
from pyhanko.sign.signers import PdfTimeStamper
from pyhanko.sign.validation import DocumentSecurityStore, validate_pdf_timestamp
from pyhanko.sign.validation.generic_cms import validate_tst_signed_data
from pyhanko.sign.validation.status import TimestampSignatureStatus
from pyhanko_certvalidator import ValidationContext
from pyhanko_certvalidator.fetchers.requests_fetchers import RequestsFetcherBackend

from palier.documents.authority import TimestampAuthority
from palier.documents.models import TimestampLevel
from palier.documents.trusted_list import get_timestamp_level
from palier.settings import get_settings

CLOCK_TOLERANCE = timedelta(minutes=5)


class InvalidTimestampError(Exception):
    pass


@dataclass(frozen=True)
class Timestamp:
    time: datetime
    level: TimestampLevel
    certificate_expires_at: datetime
    """The earliest expiry in the authority's certificate chain."""


def build_validation_options() -> dict[str, Any]:
    roots_file = get_settings().timestamp_trust_roots_file
    return {
        "trust_roots": list(load_certs_from_pemder([roots_file])),  # type: ignore[no-untyped-call]
        "revocation_mode": "hard-fail",
        "time_tolerance": CLOCK_TOLERANCE,
    }


def create_online_context() -> ValidationContext:
    return ValidationContext(
        allow_fetching=True, fetcher_backend=RequestsFetcherBackend(), **build_validation_options()
    )


def read_timestamp(status: TimestampSignatureStatus) -> Timestamp:
    # After tampering, pyHanko still reports `valid`: only `intact` covers the document's bytes.
    if not (status.intact and status.valid and status.trusted and status.validation_path):
        raise InvalidTimestampError(f"The timestamp is not valid: {status.summary()}.")
    return Timestamp(
        time=status.timestamp,
        level=get_timestamp_level(status.validation_path, status.timestamp),
        certificate_expires_at=min(
            certificate.not_valid_after for certificate in status.validation_path
        ),
    )


def check_token(
    token: bytes, digest: bytes, context: ValidationContext
) -> TimestampSignatureStatus:
    signed_data = cms.ContentInfo.load(token)["content"]
    result = asyncio.run(validate_tst_signed_data(signed_data, context, lambda _: digest))
    return TimestampSignatureStatus(**result)


def is_token_intact(token: bytes, digest: bytes) -> bool:
    """Check the imprint and the signature, but not the certificate, which may have expired."""
    options = build_validation_options()
    options["revocation_mode"] = "soft-fail"
    status = check_token(token, digest, ValidationContext(**options))
    return status.intact and status.valid


def probe_authority(authority: TimestampAuthority) -> Timestamp:
    """Describe the authority's current timestamps, from the token that sizes the PDF's field."""
    token = asyncio.run(authority.async_dummy_response("sha256")).dump()
    return read_timestamp(check_token(token, hashlib.sha256().digest(), create_online_context()))


def add_document_timestamp(pdf: BytesIO, authority: TimestampAuthority) -> None:
    """Append a timestamp and the certificates and revocation data that validate it."""
    writer = IncrementalPdfFileWriter(pdf)
    PdfTimeStamper(authority).timestamp_pdf(
        writer, "sha256", create_online_context(), in_place=True
    )


def renew_document_timestamp(pdf: BytesIO, authority: TimestampAuthority) -> None:
    """Append fresh revocation data for the last timestamp, and a timestamp that covers it."""
    PdfTimeStamper(authority).update_archival_timestamp_chain(
        PdfFileReader(pdf), create_online_context()
    )


def validate_document_timestamp(pdf: BytesIO) -> Timestamp:
    """Validate the last timestamp with nothing but the file and the trust roots."""
    reader = PdfFileReader(pdf)
    context = DocumentSecurityStore.read_dss(reader).as_validation_context(
        build_validation_options()
    )
    status = validate_pdf_timestamp(reader.embedded_timestamp_signatures[-1], context)
    if status.modification_level not in (ModificationLevel.NONE, ModificationLevel.LTA_UPDATES):
        raise InvalidTimestampError("The document was changed after its last timestamp.")
    return read_timestamp(status)


def request_detached_token(digest: bytes, authority: TimestampAuthority) -> tuple[bytes, Timestamp]:
    token = asyncio.run(authority.async_timestamp(digest, "sha256")).dump()
    return token, read_timestamp(check_token(token, digest, create_online_context()))
