import base64
from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, SecretStr
from pydantic_settings import BaseSettings

from palier.media.segments import KEY_BYTE_COUNT


def validate_master_key(encoded_key: SecretStr) -> SecretStr:
    key = base64.b64decode(encoded_key.get_secret_value(), validate=True)
    if len(key) != KEY_BYTE_COUNT:
        raise ValueError(f"Expected {KEY_BYTE_COUNT} bytes. Run `openssl rand -base64 32`.")
    return encoded_key


MasterKey = Annotated[SecretStr, AfterValidator(validate_master_key)]


class MediaSettings(BaseSettings):
    media_directory: Path
    """Directory of the encrypted files, shared by the API and the workers."""
    master_key: MasterKey
    """Base64 of the 32-byte key that wraps every file key."""
    previous_master_key: MasterKey | None = None
    """The replaced master key, needed until `palier rotate-master-key` has finished."""
