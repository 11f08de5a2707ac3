"""Delivery to a loopback relay that requires STARTTLS and a password, and lacks SMTPUTF8."""

import ssl
from datetime import timedelta
from ipaddress import ip_address

import aiosmtplib
import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from pydantic import SecretStr

from dev.certificates import create_credential
from dev.stand_ins import find_free_port, run_mail_sink
from palier.mail.delivery import send_over_smtp
from tests.mail.factories import build_mail

HOST, USERNAME, PASSWORD = "127.0.0.1", "palier", "clé du relais"


def check_login(_server, _session, _envelope, _mechanism, login):
    is_valid = (login.login, login.password) == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture(scope="module")
def certificate_directory(tmp_path_factory):
    directory = tmp_path_factory.mktemp("certificates")
    root = create_credential("Root", timedelta(days=1))
    names = x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))])
    root.write(directory / "root.pem")
    create_credential("Relay", timedelta(days=1), root, (names,)).write(directory / "relay.pem")
    return directory


@pytest.fixture
def relay(certificate_directory, override_settings, monkeypatch):
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(
        certificate_directory / "relay.pem", certificate_directory / "relay.key"
    )
    port = find_free_port()
    override_settings(
        smtp_port=port,
        smtp_start_tls=True,
        smtp_username=USERNAME,
        smtp_password=SecretStr(PASSWORD),
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_directory / "root.pem"))
    with run_mail_sink(
        port,
        tls_context=context,
        require_starttls=True,
        authenticator=check_login,
        auth_required=True,
        enable_SMTPUTF8=False,
    ) as sink:
        yield sink


def test_mail_is_delivered_with_starttls_and_a_password(relay):
    mail = build_mail(subject="État des lieux")

    send_over_smtp(mail)

    assert [received.subject for received in relay.list_mails(mail.recipient)] == [mail.subject]


@pytest.mark.usefixtures("relay")
def test_wrong_password_is_an_smtp_error(override_settings):
    override_settings(smtp_password=SecretStr("wrong"))

    with pytest.raises(aiosmtplib.SMTPAuthenticationError):
        send_over_smtp(build_mail())


@pytest.mark.usefixtures("relay")
def test_untrusted_certificate_is_refused(monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(OSError, match="CERTIFICATE_VERIFY_FAILED"):
        send_over_smtp(build_mail())


def test_relay_without_starttls_is_refused(override_settings):
    override_settings(smtp_start_tls=True)

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        send_over_smtp(build_mail())


def test_accented_domain_is_sent_as_ascii(relay):
    send_over_smtp(build_mail(recipient="agence@immobilière.example.com"))

    assert relay.mails[0].recipients == ["agence@xn--immobilire-66a.example.com"]


def test_long_address_is_delivered(relay):
    recipient = f"{'a' * 60}@{'b' * 60}.example.com"

    send_over_smtp(build_mail(recipient=recipient))

    assert len(relay.list_mails(recipient)) == 1


def test_encoded_line_break_in_an_address_adds_no_header(relay):
    mail = build_mail(recipient="=?utf-8?q?a=0D=0Asubject=3A_forged?=@example.com")

    with pytest.raises(ValueError, match="CR or LF"):
        send_over_smtp(mail)

    assert relay.mails == []
