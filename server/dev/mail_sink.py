"""An SMTP server that prints each mail and keeps it for tests to read."""

from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter
from pydantic import BaseModel


class ReceivedMail(BaseModel):
    recipients: list[str]
    subject: str
    text: str
    html: str
    attachments: dict[str, str]


def read_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body((subtype,))
    return str(part.get_content()) if part else ""


class MailSink:
    def __init__(self) -> None:
        self.mails: list[ReceivedMail] = []

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        mail = ReceivedMail(
            recipients=envelope.rcpt_tos,
            subject=str(message["Subject"]),
            text=read_body(message, "plain"),
            html=read_body(message, "html"),
            attachments={
                str(part.get_filename()): str(part.get_content())
                for part in message.iter_attachments()
            },
        )
        self.mails.append(mail)
        print(f"Mail to {', '.join(mail.recipients)}: {mail.subject}\n{mail.text}", flush=True)
        return "250 OK"

    def list_mails(self, recipient: str) -> list[ReceivedMail]:
        return [mail for mail in self.mails if recipient in mail.recipients]

    def create_router(self) -> APIRouter:
        router = APIRouter()
        router.add_api_route("/mails", self.list_mails)
        return router
