"""The public page that a PDF's QR code opens. It shows no personal data."""

import base64
import hashlib
from pathlib import Path

import chevron
from fastapi.responses import HTMLResponse

from palier.documents.delivery import build_verification_url
from palier.documents.models import DocumentVersion
from palier.documents.rendering import format_time, get_labels, get_messages
from palier.schemas import Language

PAGE_DIRECTORY = Path(__file__).with_name("pages")
TEMPLATE = (PAGE_DIRECTORY / "verification.mustache").read_text("utf-8")
STYLESHEET = (PAGE_DIRECTORY / "verification.css").read_text("utf-8")
SCRIPT = (PAGE_DIRECTORY / "verification.js").read_text("utf-8")


def format_hash_source(text: str) -> str:
    return f"'sha256-{base64.b64encode(hashlib.sha256(text.encode()).digest()).decode()}'"


# Without connect-src or form-action, the page cannot send the chosen file anywhere.
CONTENT_SECURITY_POLICY = (
    f"default-src 'none'; style-src {format_hash_source(STYLESHEET)}; "
    f"script-src {format_hash_source(SCRIPT)}; form-action 'none'; frame-ancestors 'none'"
)


def build_version_context(version: DocumentVersion, language: Language) -> dict[str, str]:
    text = get_messages(language)["page"]
    return {
        "heading": text["original" if version.number == 1 else "renewal"],
        "sha256": version.sha256,
        "timestampedAtText": format_time(version.timestamped_at),
        "timestampText": get_labels(language)["timestampLevel"][version.timestamp_level],
        "retainUntilText": f"{version.retain_until:%d/%m/%Y}",
        "tokenUrl": f"{build_verification_url(version.document_id)}/tokens/{version.number}",
    }


def render_verification_page(versions: list[DocumentVersion], language: Language) -> HTMLResponse:
    """Without `versions`, the page explains that the address is unknown."""
    document = versions and {
        "unixTime": int(versions[0].timestamped_at.timestamp()),
        "versions": [build_version_context(version, language) for version in versions],
    }
    context = {
        "language": language,
        "text": get_messages(language)["page"],
        "stylesheet": STYLESHEET,
        "script": SCRIPT,
        "document": document,
    }
    return HTMLResponse(
        chevron.render(TEMPLATE, context),
        status_code=200 if versions else 404,
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY},
    )
