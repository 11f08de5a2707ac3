from datetime import timedelta

import aiosmtplib
import pytest
from kombu.exceptions import OperationalError
from sqlmodel import select, update

from palier.columns import get_current_time
from palier.database import open_transaction
from palier.mail import delivery, tasks
from palier.mail.models import OutgoingMail
from palier.mail.outbox import queue_mail
from palier.mail.schemas import MailAction, MailAttachment
from tests.accounts import create_address
from tests.mail.factories import build_mail


def send_mail(mail):
    with open_transaction() as session:
        queue_mail(session, mail)


def send_during_outage(mail):
    def refuse_connection(_):
        raise aiosmtplib.SMTPConnectError("The relay is down.")

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(delivery, "send_over_smtp", refuse_connection)
        send_mail(mail)


def retry_queued_mail(**values):
    with open_transaction() as session:
        session.exec(update(OutgoingMail).values(next_attempt_at=get_current_time(), **values))
    tasks.retry_due_mail()


def list_queued_content():
    with open_transaction() as session:
        return session.exec(select(OutgoingMail.encrypted_mail)).all()


def test_sent_mail_leaves_the_database(mail_sink):
    mail, previous_content = build_mail(), list_queued_content()

    send_mail(mail)

    assert len(mail_sink.list_mails(mail.recipient)) == 1
    assert list_queued_content() == previous_content


def test_rolled_back_mail_is_not_sent(mail_sink):
    mail = build_mail()

    with open_transaction() as session:
        queue_mail(session, mail)
        session.rollback()

    assert mail_sink.list_mails(mail.recipient) == []


def test_mail_is_sent_once_after_a_relay_outage(mail_sink):
    mail = build_mail()
    send_during_outage(mail)

    retry_queued_mail()
    retry_queued_mail()

    assert len(mail_sink.list_mails(mail.recipient)) == 1


def test_queued_mail_is_encrypted():
    send_during_outage(build_mail(code="481516"))

    content = b"".join(list_queued_content())

    assert content
    assert b"481516" not in content


def test_expired_mail_is_dropped(mail_sink):
    mail = build_mail()
    send_during_outage(mail)

    retry_queued_mail(expires_at=get_current_time() - timedelta(seconds=1))

    assert mail_sink.list_mails(mail.recipient) == list_queued_content() == []


def test_mail_is_sent_while_the_broker_is_down(mail_sink, monkeypatch):
    def fail_to_publish(_):
        raise OperationalError

    monkeypatch.setattr(tasks.send_mail, "delay", fail_to_publish)
    mail = build_mail()

    send_mail(mail)

    assert len(mail_sink.list_mails(mail.recipient)) == 1


def test_user_text_adds_no_markup_and_no_header(mail_sink):
    text = "<b>Dupont</b> & fils\r\nBcc: other@example.com"
    mail = build_mail(subject=text, heading=text, paragraphs=[text])

    send_mail(mail)

    (received,) = mail_sink.list_mails(mail.recipient)
    assert received.recipients == [mail.recipient]
    assert received.subject == "<b>Dupont</b> & fils Bcc: other@example.com"
    assert "<b>" not in received.html


def test_address_with_an_accented_name_is_delivered(mail_sink):
    mail = build_mail(recipient=f"hélène.{create_address()}")

    send_mail(mail)

    assert len(mail_sink.list_mails(mail.recipient)) == 1


def test_action_and_attachment_arrive_intact(mail_sink):
    url = "https://example.com/" + "a" * 200
    mail = build_mail(
        action=MailAction(label="Ouvrir", url=url),
        attachment=MailAttachment(filename="état.txt", text="empreinte é\n"),
    )

    send_mail(mail)

    (received,) = mail_sink.list_mails(mail.recipient)
    assert url in received.text
    assert f'href="{url}"' in received.html
    assert received.attachments["état.txt"].splitlines() == ["empreinte é"]
