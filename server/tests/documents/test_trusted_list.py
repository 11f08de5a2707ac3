import base64
from datetime import timedelta
from uuid import uuid4

import pytest
from cryptography.hazmat.primitives.serialization import Encoding
from fastapi import FastAPI, Response
from lxml import etree
from pyhanko.sign.validation.errors import SignatureValidationError
from signxml.xades import XAdESSigner

from dev.certificates import Credential, create_credential
from dev.stand_ins import find_free_port, serve_in_thread
from dev.timestamp_authority import ROOT_FILE_NAME, SIGNER_FILE_NAME
from palier.documents.authority import TimestampAuthority
from palier.documents.timestamps import probe_authority
from tests.documents.factories import SyncedReport, read_pdf_text

OPERATOR = create_credential("Scheme operator", timedelta(days=1))
TRUSTED_LIST = """\
<TrustServiceStatusList xmlns="http://uri.etsi.org/02231/v2#">
<TrustServiceProviderList><TrustServiceProvider><TSPServices><TSPService><ServiceInformation>
<ServiceTypeIdentifier>http://uri.etsi.org/TrstSvc/Svctype/{service_type}</ServiceTypeIdentifier>
<ServiceName><Name xml:lang="en">Example service</Name></ServiceName>
<ServiceDigitalIdentity><DigitalId>
<X509Certificate>{certificate}</X509Certificate>
</DigitalId></ServiceDigitalIdentity>
<ServiceStatus>http://uri.etsi.org/TrstSvc/TrustedList/Svcstatus/{status}</ServiceStatus>
<StatusStartingTime>{start_year}-01-01T00:00:00Z</StatusStartingTime>
</ServiceInformation></TSPService></TSPServices></TrustServiceProvider></TrustServiceProviderList>
</TrustServiceStatusList>"""


def build_list(listed, service_type="TSA/QTST", status="granted", start_year=2020, signer=OPERATOR):
    certificate = base64.b64encode(listed.certificate.public_bytes(Encoding.DER)).decode()
    xml = TRUSTED_LIST.format(
        certificate=certificate, service_type=service_type, status=status, start_year=start_year
    )
    signed = XAdESSigner().sign(etree.fromstring(xml), key=signer.key, cert=[signer.certificate])
    return etree.tostring(signed)


@pytest.fixture(scope="module")
def list_server():
    lists, app, port = {}, FastAPI(), find_free_port()
    app.add_api_route("/{name}", lambda name: Response(lists[name]))
    with serve_in_thread(app, port):
        yield lists, f"http://127.0.0.1:{port}"


@pytest.fixture
def publish_list(list_server, override_settings, tmp_path):
    def publish(content):
        (lists, url), name = list_server, uuid4().hex
        lists[name] = content
        OPERATOR.write(tmp_path / "operator.pem")
        override_settings(
            timestamp_is_test=False,
            timestamp_trusted_list_url=f"{url}/{name}",
            timestamp_trusted_list_certificates_file=tmp_path / "operator.pem",
        )

    return publish


@pytest.fixture
def service(authority_directory):
    return Credential.read(authority_directory / SIGNER_FILE_NAME)


def get_level():
    return probe_authority(TimestampAuthority()).level


@pytest.mark.parametrize("file_name", [SIGNER_FILE_NAME, ROOT_FILE_NAME])
def test_a_granted_service_is_qualified(publish_list, authority_directory, file_name):
    publish_list(build_list(Credential.read(authority_directory / file_name)))

    assert get_level() == "qualified"


@pytest.mark.parametrize(
    "entry",
    [
        {"status": "withdrawn"},
        {"start_year": 2999},
        {"service_type": "TSA"},
        {"service_type": "CA/QC"},
    ],
    ids=str,
)
def test_any_other_entry_is_not_qualified(publish_list, service, entry):
    publish_list(build_list(service, **entry))

    assert get_level() == "standard"


def test_an_unlisted_service_is_not_qualified(publish_list):
    publish_list(build_list(OPERATOR))

    assert get_level() == "standard"


def test_nothing_is_qualified_without_a_list(override_settings):
    override_settings(timestamp_is_test=False)

    assert get_level() == "standard"


def test_a_list_signed_by_someone_else_is_refused(publish_list, service):
    publish_list(build_list(service, signer=create_credential("Other", timedelta(days=1))))

    with pytest.raises(SignatureValidationError):
        get_level()


def test_the_pdf_and_its_record_say_qualified(publish_list, service, client, owner):
    publish_list(build_list(service))

    report = SyncedReport(client, owner).pay()

    assert report.get_document()["timestampLevel"] == "qualified"
    assert "Horodatage électronique qualifié" in read_pdf_text(report.download_pdf())
