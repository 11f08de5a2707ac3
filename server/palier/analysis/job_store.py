"""Redis keys and encryption of the messages between a request and its analysis job."""

from base64 import urlsafe_b64encode
from typing import Any

from cryptography.fernet import Fernet
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from pydantic import BaseModel

from palier.errors import ApiError
from palier.redis_client import build_redis_key
from palier.settings import get_settings


class JobHeader(BaseModel):
    handler: str
    """Import path, `module:function`, of `function(content: bytes, **arguments) -> BaseModel`."""
    arguments: dict[str, Any]


class JobError(BaseModel):
    status: int
    code: str
    message: str

    def to_api_error(self) -> ApiError:
        return ApiError(self.status, self.code, self.message)


class JobOutcome(BaseModel):
    result_json: str = ""
    error: JobError | None = None


TIMEOUT_ERROR = JobError(
    status=504, code="analysis_timeout", message="The analysis exceeded its time limit."
)
MEMORY_ERROR = JobError(
    status=422, code="analysis_too_complex", message="The analysis exceeded its memory limit."
)
FAILURE_ERROR = JobError(status=503, code="analysis_unavailable", message="The analysis failed.")


def build_input_key(job_id: str) -> str:
    return build_redis_key(f"analysis:{job_id}:input")


def build_outcome_key(job_id: str) -> str:
    return build_redis_key(f"analysis:{job_id}:outcome")


def create_cipher(job_id: str) -> Fernet:
    """Derive the job's key from a server secret, so that no key passes through Redis."""
    secret = get_settings().token_secret.get_secret_value().encode()
    key = HKDF(SHA256(), 32, salt=None, info=f"analysis:{job_id}".encode()).derive(secret)
    return Fernet(urlsafe_b64encode(key))


def encrypt_input(job_id: str, header: JobHeader, content: bytes) -> bytes:
    return create_cipher(job_id).encrypt(header.model_dump_json().encode() + b"\n" + content)


def decrypt_input(job_id: str, ciphertext: bytes) -> tuple[JobHeader, bytes]:
    header_json, _, content = create_cipher(job_id).decrypt(ciphertext).partition(b"\n")
    return JobHeader.model_validate_json(header_json), content


def encrypt_outcome(job_id: str, outcome: JobOutcome) -> bytes:
    return create_cipher(job_id).encrypt(outcome.model_dump_json().encode())


def decrypt_outcome(job_id: str, ciphertext: bytes | str) -> JobOutcome:
    return JobOutcome.model_validate_json(create_cipher(job_id).decrypt(ciphertext))
