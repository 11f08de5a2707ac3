"""Mails the plain-text copy and the download link to the parties."""

import hashlib
import logging
import secrets
from contextlib import suppress
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from sqlmodel import Session

from palier.auth.rate_limits import RateLimitError, enforce_rate_limit
from palier.documents.content import SignedReport
from palier.documents.models import DownloadLink, IssuedDocument, SignedCopy
from palier.documents.rendering import get_labels, get_messages, render_template
from palier.documents.seal import DocumentVideo
from palier.documents.signed_report import build_signed_report
from palier.documents.snapshot import ReportSnapshot, parse_snapshot
from palier.mail.outbox import queue_mail
from palier.mail.schemas import Mail, MailAction, MailAttachment
from palier.reports.models import Snapshot
from palier.settings import get_settings

logger = logging.getLogger(__name__)

MAX_PROPERTY_ADDRESS_LENGTH = 120
MAX_RECIPIENT_COUNT = 50


def build_verification_url(document_id: UUID) -> str:
    return f"{get_settings().public_url}/verify/{document_id}"


def hash_link_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def list_recipients(report: SignedReport) -> list[str]:
    """Return the first `MAX_RECIPIENT_COUNT` distinct valid addresses of the parties.

    An address given at signature replaces the party's own.
    """
    given_emails = {row.party_id: row.signer_email for row in report.signatures}
    recipients: dict[str, str] = {}
    for party in report.snapshot.parties:
        email = (given_emails.get(party.id) or party.email or "").strip()
        with suppress(EmailNotValidError):
            address = validate_email(email, check_deliverability=False).normalized
            recipients.setdefault(address.lower(), address)
        if len(recipients) == MAX_RECIPIENT_COUNT:
            break
    return list(recipients.values())


def build_mail(kind: str, snapshot: ReportSnapshot, recipient: str, **values: str) -> Mail:
    messages = get_messages(snapshot.language)
    address = f"{snapshot.property.address_line1}, {snapshot.property.city}"
    values["address"] = " ".join(address.split())[:MAX_PROPERTY_ADDRESS_LENGTH]
    values["title"] = get_labels(snapshot.language)["type"][snapshot.type]
    return Mail(
        recipient=recipient,
        language=snapshot.language,
        subject=messages[f"{kind}Subject"].format(**values),
        heading=messages[f"{kind}Heading"],
        paragraphs=[messages[f"{kind}Paragraph"].format(**values)],
    )


def queue_signed_copy_mails(session: Session, snapshot_id: UUID) -> None:
    copy = session.get(SignedCopy, snapshot_id, with_for_update=True)
    if copy is None or copy.is_sent:
        return
    copy.is_sent = True
    row = session.get_one(Snapshot, snapshot_id)
    try:
        snapshot = parse_snapshot(row.content)
    except ValueError:
        logger.error("Snapshot %s is malformed, so its copy cannot be mailed", snapshot_id)
        return
    report = build_signed_report(session, row, snapshot)
    if not report.is_fully_signed():
        # The report was reopened since. If sync restores the signatures, it queues the copy again.
        session.delete(copy)
        return
    name = get_messages(snapshot.language)["fileName"].format(date=snapshot.inspected_at.date())
    text = render_template("copy.txt.mustache", report)
    sender_id = str(row.created_by or row.team_id)
    for recipient in list_recipients(report):
        try:
            enforce_rate_limit(get_settings().signed_copy_rate_limit, "signed_copy", sender_id)
        except RateLimitError:
            logger.error("The copy of snapshot %s exceeds SIGNED_COPY_RATE_LIMIT", snapshot_id)
            return
        mail = build_mail("copy", snapshot, recipient)
        mail.attachment = MailAttachment(filename=f"{name}.txt", text=text)
        mail.footnotes = [get_labels(snapshot.language)["document"]["copyNotice"]]
        queue_mail(session, mail)


def queue_document_mails(
    session: Session, report: SignedReport, document: IssuedDocument, videos: list[DocumentVideo]
) -> None:
    language = report.snapshot.language
    messages = get_messages(language)
    for recipient in list_recipients(report):
        token = secrets.token_urlsafe(32)
        session.add(
            DownloadLink(
                token_sha256=hash_link_token(token), document_id=document.id, language=language
            )
        )
        url = f"{get_settings().public_url}/documents/{token}"
        retain_until = f"{document.retain_until:%d/%m/%Y}"
        mail = build_mail("document", report.snapshot, recipient, retainUntil=retain_until)
        mail.action = MailAction(label=messages["download"], url=url)
        mail.footnotes = [
            *(
                messages["video"].format(number=video.number, url=f"{url}/videos/{video.number}")
                for video in videos
                if not video.is_attached
            ),
            messages["checksum"].format(sha256=document.sha256),
            messages["verification"].format(url=build_verification_url(document.id)),
        ]
        queue_mail(session, mail)
