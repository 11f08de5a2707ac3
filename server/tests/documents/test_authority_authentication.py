import base64
import ssl
from contextlib import contextmanager
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, HTTPServer
from ipaddress import ip_address
from threading import Thread

import httpx
import pytest
from cryptography import x509
from pydantic import SecretStr

from dev.certificates import create_credential
from dev.timestamp_authority import build_response
from palier.documents.authority import TimestampAuthority
from palier.documents.timestamps import probe_authority

LIFETIME = timedelta(days=1)


@contextmanager
def serve_authority(directory, authorization=None, tls_context=None):
    class Handler(BaseHTTPRequestHandler):
        def do_POST(self):
            query = self.rfile.read(int(self.headers["Content-Length"]))
            self.send_response(200 if self.headers["Authorization"] == authorization else 401)
            response = build_response(directory, query)
            self.send_header("Content-Length", str(len(response)))
            self.end_headers()
            self.wfile.write(response)

    with HTTPServer(("127.0.0.1", 0), Handler) as server:
        if tls_context:
            server.socket = tls_context.wrap_socket(server.socket, server_side=True)
        Thread(target=server.serve_forever, args=(0.02,)).start()
        try:
            yield f"{'https' if tls_context else 'http'}://127.0.0.1:{server.server_port}"
        finally:
            server.shutdown()


@pytest.fixture
def basic_authority(authority_directory, override_settings):
    authorization = "Basic " + base64.b64encode(b"palier:secret").decode()
    with serve_authority(authority_directory, authorization) as url:
        override_settings(timestamp_url=url, timestamp_username="palier")
        yield


@pytest.fixture
def client_certificate_path(authority_directory, override_settings, tmp_path):
    """Start an authority that requires a client certificate, and return one that it accepts."""
    root = create_credential("TLS root", LIFETIME)
    names = x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))])
    root.write(tmp_path / "root.pem")
    create_credential("Server", LIFETIME, root, (names,)).write(tmp_path / "server.pem")
    create_credential("Client", LIFETIME, root).write(tmp_path / "client.pem")
    bundle_path = tmp_path / "bundle.pem"
    bundle_path.write_text("".join(path.read_text() for path in tmp_path.glob("client.*")))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH, cafile=tmp_path / "root.pem")
    context.load_cert_chain(tmp_path / "server.pem", tmp_path / "server.key")
    context.verify_mode = ssl.CERT_REQUIRED
    with serve_authority(authority_directory, tls_context=context) as url:
        override_settings(timestamp_url=url, timestamp_tls_roots_file=tmp_path / "root.pem")
        yield bundle_path


def test_basic_credentials_are_sent(basic_authority, override_settings):
    override_settings(timestamp_password=SecretStr("secret"))

    assert probe_authority(TimestampAuthority()).level == "test"


def test_a_wrong_password_is_an_error(basic_authority, override_settings):
    override_settings(timestamp_password=SecretStr("wrong"))

    with pytest.raises(httpx.HTTPStatusError, match="401"):
        probe_authority(TimestampAuthority())


def test_the_client_certificate_is_presented(client_certificate_path, override_settings):
    override_settings(timestamp_client_certificate_file=client_certificate_path)

    assert probe_authority(TimestampAuthority()).level == "test"


def test_a_missing_client_certificate_is_an_error(client_certificate_path):
    with pytest.raises((httpx.TransportError, ssl.SSLError)):
        probe_authority(TimestampAuthority())
