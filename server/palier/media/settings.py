from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class MediaSettings(BaseSettings):
    media_directory: Path
    master_key: SecretStr
    """Base64 of the 32-byte key that wraps every file key."""
