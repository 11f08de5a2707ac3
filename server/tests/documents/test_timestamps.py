import os
from datetime import timedelta
from io import BytesIO

import pytest
from pydantic import ValidationError
from pyhanko.pdf_utils import generic
from pyhanko.pdf_utils.incremental_writer import IncrementalPdfFileWriter
from pyhanko.pdf_utils.reader import PdfFileReader
from pyhanko.sign.validation import DocumentSecurityStore
from pypdf import PdfWriter

from dev.certificates import Credential, create_credential
from dev.timestamp_authority import REVOCATIONS_FILE_NAME, SIGNER_FILE_NAME
from palier.documents import timestamps, versions
from palier.documents.authority import TimestampAuthority
from palier.settings import Settings
from tests.documents.external_tools import require_program, run_openssl_verification


def build_timestamped_pdf(attachment=b"original"):
    writer, pdf = PdfWriter(), BytesIO()
    writer.add_blank_page(100, 100)
    writer.add_attachment("video.mp4", attachment)
    writer.write(pdf)
    timestamps.add_document_timestamp(pdf, TimestampAuthority())
    return pdf


def test_the_pdf_embeds_its_revocation_data(issued_report):
    reader = PdfFileReader(BytesIO(issued_report.download_pdf()))

    store = DocumentSecurityStore.read_dss(reader)

    assert (len(store.certs), len(store.crls)) == (2, 1)


def test_validation_rejects_changed_bytes():
    altered = BytesIO(build_timestamped_pdf().getvalue().replace(b"original", b"replaced"))

    with pytest.raises(timestamps.InvalidTimestampError):
        timestamps.validate_document_timestamp(altered)


def test_validation_rejects_an_appended_change():
    pdf = build_timestamped_pdf()
    writer = IncrementalPdfFileWriter(pdf)
    page_reference, _resources = writer.find_page_for_modification(0)
    page_reference.get_object()["/Rotate"] = generic.NumberObject(90)
    writer.mark_update(page_reference)
    writer.write_in_place()

    with pytest.raises(timestamps.InvalidTimestampError, match="changed after"):
        timestamps.validate_document_timestamp(pdf)


def test_an_authority_outside_the_trust_roots_is_refused(override_settings, tmp_path):
    create_credential("Other root", timedelta(days=1)).write(tmp_path / "root.pem")
    override_settings(timestamp_trust_roots_file=tmp_path / "root.pem")

    with pytest.raises(timestamps.InvalidTimestampError):
        timestamps.probe_authority(TimestampAuthority())


def test_a_revoked_authority_is_refused(authority_directory, request):
    signer = Credential.read(authority_directory / SIGNER_FILE_NAME)
    revocations_path = authority_directory / REVOCATIONS_FILE_NAME
    revocations_path.write_text(str(signer.certificate.serial_number))
    request.addfinalizer(lambda: revocations_path.write_text(""))

    with pytest.raises(timestamps.InvalidTimestampError):
        timestamps.probe_authority(TimestampAuthority())


@require_program("openssl")
def test_a_pdf_above_100_mb_gets_valid_timestamps(tmp_path):
    pdf = build_timestamped_pdf(os.urandom(101 * 2**20))

    proof = versions.create_proof(pdf, TimestampAuthority())

    output = run_openssl_verification(tmp_path, pdf.getvalue(), proof.timestamp_token)
    assert "Verification: OK" in output


@pytest.mark.parametrize("name", ["TIMESTAMP_URL", "TIMESTAMP_TRUST_ROOTS_FILE"])
def test_the_server_refuses_to_start_without_an_authority(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_the_server_refuses_a_trusted_list_that_it_cannot_authenticate(monkeypatch):
    monkeypatch.setenv("TIMESTAMP_TRUSTED_LIST_URL", "https://example.com/list.xml")

    with pytest.raises(ValidationError, match="must be set together"):
        Settings()
