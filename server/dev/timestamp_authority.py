"""An RFC 3161 authority with its own root and revocation list. Its tokens prove nothing."""

from datetime import timedelta
from pathlib import Path

from asn1crypto import keys, tsp
from asn1crypto import x509 as asn1_x509
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from cryptography.x509.oid import ExtendedKeyUsageOID
from fastapi import APIRouter, Request, Response
from fastapi.responses import FileResponse
from pyhanko.sign.timestamps import DummyTimeStamper

from dev.certificates import Credential, build_revocation_list, create_credential

ROOT_FILE_NAME = "tsa-root.pem"
SIGNER_FILE_NAME = "tsa-signer.pem"
REVOCATIONS_FILE_NAME = "tsa-revoked.txt"
ROOT_LIFETIME = timedelta(days=20 * 365)
SIGNER_LIFETIME = timedelta(days=3 * 365)


def write_signer(data_directory: Path, stand_in_url: str, lifetime: timedelta) -> None:
    crl_location = x509.UniformResourceIdentifier(f"{stand_in_url}/timestamp/root.crl")
    extensions = (
        x509.ExtendedKeyUsage([ExtendedKeyUsageOID.TIME_STAMPING]),
        x509.CRLDistributionPoints([x509.DistributionPoint([crl_location], None, None, None)]),
    )
    root = Credential.read(data_directory / ROOT_FILE_NAME)
    signer = create_credential("Palier test timestamp service", lifetime, root, extensions)
    signer.write(data_directory / SIGNER_FILE_NAME)


def build_environment(data_directory: Path, stand_in_url: str) -> dict[str, str]:
    """Keep the root across starts. The signer names the current port, so it is always new."""
    root_path = data_directory / ROOT_FILE_NAME
    if not root_path.exists():
        create_credential("Palier test root", ROOT_LIFETIME).write(root_path)
    (data_directory / REVOCATIONS_FILE_NAME).touch()
    write_signer(data_directory, stand_in_url, SIGNER_LIFETIME)
    return {
        "TIMESTAMP_URL": f"{stand_in_url}/timestamp",
        "TIMESTAMP_TRUST_ROOTS_FILE": str(root_path),
        "TIMESTAMP_IS_TEST": "true",
    }


def build_response(data_directory: Path, query: bytes) -> bytes:
    signer = Credential.read(data_directory / SIGNER_FILE_NAME)
    timestamper = DummyTimeStamper(
        asn1_x509.Certificate.load(signer.certificate.public_bytes(Encoding.DER)),
        keys.PrivateKeyInfo.load(
            signer.key.private_bytes(Encoding.DER, PrivateFormat.PKCS8, NoEncryption())
        ),
    )
    return bytes(timestamper.request_tsa_response(tsp.TimeStampReq.load(query)).dump())


def create_router(data_directory: Path) -> APIRouter:
    router = APIRouter(prefix="/timestamp")

    @router.post("")
    async def create_timestamp(request: Request) -> Response:
        response = build_response(data_directory, await request.body())
        return Response(response, media_type="application/timestamp-reply")

    @router.get("/root.pem")
    def get_root_certificate() -> FileResponse:
        return FileResponse(data_directory / ROOT_FILE_NAME)

    @router.get("/root.crl")
    def get_revocation_list() -> Response:
        root = Credential.read(data_directory / ROOT_FILE_NAME)
        serial_numbers = (data_directory / REVOCATIONS_FILE_NAME).read_text().split()
        revocation_list = build_revocation_list(root, [int(number) for number in serial_numbers])
        return Response(revocation_list, media_type="application/pkix-crl")

    return router
