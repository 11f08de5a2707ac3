from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class AnalysisSettings(BaseSettings):
    analysis_memory_limit_mib: int = 2048
    """Data segment limit of a worker process while it analyses a photo or a PDF."""
    model_directory: Path | None = None
    """Directory that holds the TFLite models. Without it they are downloaded on first use."""
    vision_url: str | None = None
    """Base URL of a self-hosted OpenAI-compatible server, such as http://localhost:11434/v1."""
    vision_model: str = "default"
    """Name of the vision-language model on the server at `vision_url`."""
    vision_api_key: SecretStr | None = None
    """Bearer token for the server at `vision_url`, if it requires one."""
    vision_timeout_seconds: float = 40
    """Time after which the default photo analyzer replaces the vision-language model."""
