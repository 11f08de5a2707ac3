"""Encryption under the master key, which wraps the file keys."""

import base64

from cryptography.exceptions import InvalidTag
from pydantic import SecretStr

from palier.media.segments import decrypt_message, encrypt_message
from palier.settings import get_settings


def _decode_key(encoded_key: SecretStr) -> bytes:
    return base64.b64decode(encoded_key.get_secret_value())


def encrypt_with_master_key(plaintext: bytes, associated_data: bytes) -> bytes:
    return encrypt_message(_decode_key(get_settings().master_key), plaintext, associated_data)


def decrypt_with_master_key(message: bytes, associated_data: bytes) -> bytes:
    """Decrypt with the current master key or, during a rotation, the previous one."""
    settings = get_settings()
    try:
        return decrypt_message(_decode_key(settings.master_key), message, associated_data)
    except InvalidTag:
        if settings.previous_master_key is None:
            raise
        return decrypt_message(_decode_key(settings.previous_master_key), message, associated_data)
