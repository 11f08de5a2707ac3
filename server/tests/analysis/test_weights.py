from hashlib import sha256

import pytest
from fastapi import FastAPI, Response

from dev.stand_ins import find_free_port, serve_in_thread
from palier.analysis.photo.analyzer import AnalyzerError
from palier.analysis.photo.weights import ModelFile, download_model, find_local_model

CONTENT = b"weights"
DIGEST = sha256(CONTENT).hexdigest()


@pytest.fixture
def request_paths():
    return []


@pytest.fixture
def publisher_url(request_paths):
    app = FastAPI()

    @app.get("/model.tflite")
    def serve_model():
        request_paths.append("/model.tflite")
        return Response(CONTENT)

    port = find_free_port()
    with serve_in_thread(app, port):
        yield f"http://127.0.0.1:{port}"


def test_downloads_a_model_once(publisher_url, request_paths, tmp_path):
    model = ModelFile(f"{publisher_url}/model.tflite", DIGEST)

    download_model(model, tmp_path)
    path = download_model(model, tmp_path)

    assert path.read_bytes() == CONTENT
    assert len(request_paths) == 1


def test_keeps_no_download_with_another_digest(publisher_url, tmp_path):
    with pytest.raises(AnalyzerError, match="SHA256"):
        download_model(ModelFile(f"{publisher_url}/model.tflite", "0" * 64), tmp_path)

    assert list(tmp_path.iterdir()) == []


def test_reports_a_failed_download(publisher_url, tmp_path):
    with pytest.raises(AnalyzerError, match="404"):
        download_model(ModelFile(f"{publisher_url}/absent.tflite", DIGEST), tmp_path)


def test_refuses_a_local_model_with_another_digest(tmp_path):
    (tmp_path / "model.tflite").write_bytes(b"other")

    with pytest.raises(AnalyzerError, match="SHA-256"):
        find_local_model(ModelFile("model.tflite", DIGEST), tmp_path)
