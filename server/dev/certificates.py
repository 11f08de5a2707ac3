"""A small certificate authority for the development timestamp service."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Self

from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
    load_pem_private_key,
)

BACKDATING = timedelta(hours=1)


@dataclass(frozen=True)
class Credential:
    certificate: x509.Certificate
    key: rsa.RSAPrivateKey

    @classmethod
    def read(cls, path: Path) -> Self:
        key = load_pem_private_key(
            path.with_suffix(".key").read_bytes(), None, unsafe_skip_rsa_key_validation=True
        )
        assert isinstance(key, rsa.RSAPrivateKey)
        return cls(x509.load_pem_x509_certificate(path.read_bytes()), key)

    def write(self, path: Path) -> None:
        """Write the certificate to `path` and the key beside it, with the suffix `.key`."""
        key_pem = self.key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        path.with_suffix(".key").write_bytes(key_pem)
        path.write_bytes(self.certificate.public_bytes(Encoding.PEM))


def create_credential(
    name: str,
    lifetime: timedelta,
    issuer: Credential | None = None,
    extensions: tuple[x509.ExtensionType, ...] = (),
) -> Credential:
    """Create a certificate signed by `issuer`, or a self-signed root."""
    key = rsa.generate_private_key(65537, 2048)
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    is_root = issuer is None
    issuer_key = issuer.key if issuer else key
    key_usage = x509.KeyUsage(
        digital_signature=True,
        content_commitment=not is_root,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        key_cert_sign=is_root,
        crl_sign=is_root,
        encipher_only=False,
        decipher_only=False,
    )
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(datetime.now(UTC) - BACKDATING)
        .not_valid_after(datetime.now(UTC) + lifetime)
        .add_extension(x509.BasicConstraints(ca=is_root, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            critical=False,
        )
    )
    for extension in extensions:
        # RFC 3161 requires a critical extended key usage.
        builder = builder.add_extension(extension, isinstance(extension, x509.ExtendedKeyUsage))
    return Credential(builder.sign(issuer_key, hashes.SHA256()), key)


def build_revocation_list(root: Credential, revoked_serial_numbers: list[int]) -> bytes:
    builder = (
        x509.CertificateRevocationListBuilder()
        .issuer_name(root.certificate.subject)
        .last_update(datetime.now(UTC) - timedelta(minutes=1))
        .next_update(datetime.now(UTC) + timedelta(days=7))
    )
    for serial_number in revoked_serial_numbers:
        entry = x509.RevokedCertificateBuilder(serial_number, datetime.now(UTC) - BACKDATING)
        builder = builder.add_revoked_certificate(entry.build())
    return builder.sign(root.key, hashes.SHA256()).public_bytes(Encoding.DER)
