"""Locates the TFLite models, and checks them against their pinned SHA-256."""

from dataclasses import dataclass
from pathlib import Path, PurePosixPath

import pooch

from palier.analysis.photo.analyzer import AnalyzerError

PUBLISHER_URL = (
    "https://github.com/mlcommons/mobile_models/raw/1f9963316b81a63fdef1040133ae64f6e8879c5b"
)


@dataclass(frozen=True)
class ModelFile:
    url: str
    sha256: str

    @property
    def name(self) -> str:
        return PurePosixPath(self.url).name


SEGMENTER = ModelFile(
    f"{PUBLISHER_URL}/v0_7/tflite/deeplabv3_mnv2_ade20k_float.tflite",
    "12a2141f28928a9bccce5063d0f868211c9d2633a263b9141594ff300daeafc0",
)
DETECTOR = ModelFile(
    f"{PUBLISHER_URL}/v1_0/tflite/mobiledet.tflite",
    "5fe6a0dbe4718450577b94a487750eb4a170517cf012bd3ec59ec87c4be00738",
)
CLASSIFIER = ModelFile(
    f"{PUBLISHER_URL}/v1_1/tflite/mobilenet_edgetpu_224_1.0_float.tflite",
    "85c36085f056fa8395b5d19afece57ae75668269a2c89d6aab96eed312eca4de",
)


def find_local_model(model: ModelFile, model_directory: Path) -> Path:
    path = model_directory / model.name
    if not path.is_file() or pooch.file_hash(str(path)) != model.sha256:
        raise AnalyzerError(f"MODEL_DIRECTORY has no {model.name} with SHA-256 {model.sha256}.")
    return path


def download_model(model: ModelFile, cache_directory: Path) -> Path:
    try:
        return Path(pooch.retrieve(model.url, model.sha256, model.name, cache_directory))
    except (OSError, ValueError) as error:
        raise AnalyzerError(f"Cannot download {model.url}: {error}") from error


def locate_model(model: ModelFile, model_directory: Path | None) -> Path:
    if model_directory:
        return find_local_model(model, model_directory)
    return download_model(model, pooch.os_cache("palier"))
