"""Fills the Mustache templates that the app also uses."""

import json
from datetime import UTC, datetime, tzinfo
from functools import cache
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo, available_timezones

import chevron
from chevron.tokenizer import tokenize

from palier.documents.content import SignedReport
from palier.reports.models import Signature
from palier.schemas import Language

PACKAGE_DIRECTORY = Path(__file__).parent

get_time_zone_names = cache(available_timezones)


@cache
def read_translations(file_name: str, language: Language) -> dict[str, Any]:
    return dict(json.loads((PACKAGE_DIRECTORY / file_name).read_bytes())[language])


def get_labels(language: Language) -> dict[str, Any]:
    """Return the text of documents, which the app shares."""
    return read_translations("labels.json", language)


def get_messages(language: Language) -> dict[str, Any]:
    """Return the text of mails and public pages."""
    return read_translations("messages.json", language)


@cache
def get_templates() -> dict[str, list[tuple[str, str]]]:
    """Return the tokens of each template. The server never renders for a screen."""
    paths = (PACKAGE_DIRECTORY / "templates").iterdir()
    return {path.name: list(tokenize(path.read_text("utf-8"))) for path in paths} | {
        "screen.css": []
    }


def format_time(time: datetime, time_zone_name: str = "UTC") -> str:
    zone: tzinfo = ZoneInfo(time_zone_name) if time_zone_name in get_time_zone_names() else UTC
    try:
        return f"{time.astimezone(zone):%d/%m/%Y %H:%M:%S} ({zone})"
    except OverflowError:
        return time.isoformat()


def build_signature_context(report: SignedReport, signature: Signature) -> dict[str, object]:
    return {
        "signerName": signature.signer_name,
        "signerCapacity": signature.signer_capacity,
        "signerComment": signature.signer_comment,
        "consentText": signature.consent_text,
        "isRefusal": signature.outcome == "refused",
        "imageFileId": signature.image_file_id and str(signature.image_file_id),
        "signedAtText": format_time(signature.signed_at, signature.time_zone),
        "receivedAtText": format_time(signature.created_at, signature.time_zone),
        "inspectorText": report.inspector_emails.get(signature.created_by),
    }


def render_template(name: str, report: SignedReport, seal: dict[str, object] | None = None) -> str:
    context = report.snapshot.model_dump(mode="json", by_alias=True) | {
        "labels": get_labels(report.snapshot.language)["document"],
        "snapshotSha256": report.sha256,
        "signatures": [build_signature_context(report, row) for row in report.signatures],
        "seal": seal,
    }
    templates = get_templates()
    return str(chevron.render(templates[name], context, partials_dict=templates))
