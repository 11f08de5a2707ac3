"""Builds the MIME message of a mail, with a plain-text part and an HTML part."""

from email.header import Header
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid, parseaddr
from pathlib import Path

import chevron

from palier.columns import get_current_time
from palier.mail.schemas import Mail
from palier.settings import get_settings

MAX_HEADER_LINE_LENGTH = 76
HTML_TEMPLATE = (Path(__file__).parent / "templates" / "mail.mustache").read_text("utf-8")
TAGLINES = {
    "fr": "Palier · L’état des lieux, même sans réseau.",
    "en": "Palier · Condition reports, even offline.",
}


def render_text(mail: Mail) -> str:
    action_line = f"{mail.action.label}\n{mail.action.url}" if mail.action else None
    blocks = [mail.heading, *mail.paragraphs, mail.code, action_line, *mail.footnotes]
    return "\n\n".join(filter(None, [*blocks, TAGLINES[mail.language]]))


def render_html(mail: Mail) -> str:
    context = {**mail.model_dump(), "tagline": TAGLINES[mail.language]}
    return str(chevron.render(HTML_TEMPLATE, context))


def build_message(mail: Mail, recipient: str) -> EmailMessage:
    sender = get_settings().mail_sender
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    # A subject can quote user text. Assigning it would decode any RFC 2047 word in that text.
    subject = Header(" ".join(mail.subject.split()), "utf-8", header_name="Subject")
    message.set_raw("Subject", subject.encode(maxlinelen=MAX_HEADER_LINE_LENGTH))
    message["Date"] = format_datetime(get_current_time())
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_text(mail), cte="quoted-printable")
    message.add_alternative(render_html(mail), subtype="html", cte="quoted-printable")
    if mail.attachment:
        message.add_attachment(
            mail.attachment.text, filename=mail.attachment.filename, cte="base64"
        )
    return message
