from pydantic import BaseModel

from palier.schemas import Language


class MailAction(BaseModel):
    label: str
    url: str


class MailAttachment(BaseModel):
    filename: str
    text: str


class Mail(BaseModel):
    """The content of one mail. Every string is plain text, already in `language`."""

    recipient: str
    language: Language
    subject: str
    heading: str
    paragraphs: list[str]
    code: str | None = None
    action: MailAction | None = None
    footnotes: list[str] = []
    attachment: MailAttachment | None = None
