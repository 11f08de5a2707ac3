"""The segment format of every encrypted file. The app implements it in services/encryption."""

import hashlib
import math
import secrets
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from uuid import UUID

from cryptography.hazmat.primitives.ciphers.aead import AESGCM

SEGMENT_BYTE_COUNT = 4 * 1024 * 1024
"""Plaintext size of every segment but the last."""
KEY_BYTE_COUNT = 32
NONCE_BYTE_COUNT = 12
TAG_BYTE_COUNT = 16
OVERHEAD_BYTE_COUNT = NONCE_BYTE_COUNT + TAG_BYTE_COUNT


def generate_key() -> bytes:
    return secrets.token_bytes(KEY_BYTE_COUNT)


def encrypt_message(key: bytes, plaintext: bytes, associated_data: bytes) -> bytes:
    """Return a random nonce, the AES-256-GCM ciphertext and its tag, concatenated."""
    nonce = secrets.token_bytes(NONCE_BYTE_COUNT)
    return nonce + AESGCM(key).encrypt(nonce, plaintext, associated_data)


def decrypt_message(key: bytes, message: bytes, associated_data: bytes) -> bytes:
    """Raise `InvalidTag` unless `message` was encrypted with `key` and `associated_data`."""
    nonce = message[:NONCE_BYTE_COUNT].ljust(NONCE_BYTE_COUNT, b"\0")
    return AESGCM(key).decrypt(nonce, memoryview(message)[NONCE_BYTE_COUNT:], associated_data)


@dataclass(frozen=True)
class FileCipher:
    """Binds each segment to its file, its index and the segment count."""

    file_id: UUID
    key: bytes = field(repr=False)
    segment_count: int

    def encrypt_segment(self, index: int, plaintext: bytes) -> bytes:
        return encrypt_message(self.key, plaintext, self._build_associated_data(index))

    def decrypt_segment(self, index: int, segment: bytes) -> bytes:
        return decrypt_message(self.key, segment, self._build_associated_data(index))

    def _build_associated_data(self, index: int) -> bytes:
        return f"{self.file_id}:{index}:{self.segment_count}".encode()


def count_segments(byte_count: int) -> int:
    return max(1, math.ceil(byte_count / SEGMENT_BYTE_COUNT))


def split_into_segments(chunks: Iterable[bytes]) -> Iterator[bytes]:
    """Regroup chunks of any size into plaintext segments. An empty file has one empty segment."""
    buffer = bytearray()
    for chunk in chunks:
        for offset in range(0, len(chunk), SEGMENT_BYTE_COUNT):
            buffer += chunk[offset : offset + SEGMENT_BYTE_COUNT]
            if len(buffer) > SEGMENT_BYTE_COUNT:
                yield bytes(buffer[:SEGMENT_BYTE_COUNT])
                del buffer[:SEGMENT_BYTE_COUNT]
    yield bytes(buffer)


def compute_digest(plaintext: bytes) -> str:
    return hashlib.sha256(plaintext).hexdigest()
