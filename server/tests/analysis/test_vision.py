import json
from io import BytesIO

import pytest
from PIL import Image
from pydantic import SecretStr

from dev.stand_ins import find_free_port, serve_in_thread
from dev.vision_server import MODEL_NAME, SAMPLE_ITEM, VisionServer
from palier.analysis.photo import service
from palier.analysis.schemas import ItemProposal

DEFAULT_PROPOSAL = ItemProposal(
    name="Default", quantity=1, condition="good", condition_assessed=False, description="",
    confidence=0.5,
)  # fmt: skip


class DefaultAnalyzerStub:
    def analyze_photo(self, image, language, room_type):
        return [DEFAULT_PROPOSAL]


@pytest.fixture(autouse=True)
def vision_server(override_settings, monkeypatch):
    server, port = VisionServer(), find_free_port()
    monkeypatch.setattr(service, "load_default_analyzer", lambda _: DefaultAnalyzerStub())
    override_settings(vision_url=f"http://127.0.0.1:{port}/v1", vision_model=MODEL_NAME)
    with serve_in_thread(server.create_app(), port):
        yield server


def analyze_photo():
    buffer = BytesIO()
    Image.new("RGB", (32, 32)).save(buffer, "JPEG")
    return service.propose_items(buffer.getvalue(), "fr", "kitchen").items


def build_reply(**fields):
    return json.dumps({"items": [SAMPLE_ITEM | fields]})


def test_returns_the_model_items_under_catalog_names():
    (item,) = analyze_photo()

    assert (item.name, item.condition, item.condition_assessed) == ("Murs", "fair", True)
    assert item.description == SAMPLE_ITEM["description"]


def test_an_unknown_condition_is_not_assessed(vision_server):
    vision_server.content = build_reply(condition="unknown")

    (item,) = analyze_photo()

    assert (item.condition, item.condition_assessed) == ("good", False)


def test_prompt_names_the_room_and_the_language(vision_server):
    analyze_photo()

    prompt = vision_server.requests[0]["messages"][0]["content"][0]["text"]
    assert "Kitchen" in prompt
    assert "French" in prompt


def test_sends_the_api_key(vision_server, override_settings):
    vision_server.api_key = "key"
    override_settings(vision_api_key=SecretStr("key"))

    assert analyze_photo()[0].name == "Murs"


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        pytest.param("error_status", 400, id="context overflow"),
        pytest.param("error_status", 503, id="loading or busy"),
        pytest.param("api_key", "other", id="refused key"),
        pytest.param("finish_reason", "length", id="truncated"),
        pytest.param("content", "", id="empty content"),
        pytest.param("content", None, id="null content"),
        pytest.param("content", "A kitchen.", id="not JSON"),
        pytest.param("content", build_reply(quantity=0), id="invalid quantity"),
        pytest.param("content", build_reply(condition="shiny"), id="invalid condition"),
    ],
)
def test_falls_back_after_a_failure(vision_server, attribute, value):
    setattr(vision_server, attribute, value)

    assert analyze_photo() == [DEFAULT_PROPOSAL]


def test_falls_back_for_an_unknown_model(override_settings, caplog):
    override_settings(vision_model="absent")

    assert analyze_photo() == [DEFAULT_PROPOSAL]
    assert "404" in caplog.text


def test_falls_back_after_the_timeout(vision_server, override_settings):
    vision_server.delay_seconds = 0.5
    override_settings(vision_timeout_seconds=0.05)

    assert analyze_photo() == [DEFAULT_PROPOSAL]


def test_an_invalid_reply_is_not_logged(vision_server, caplog):
    vision_server.content = "private"

    analyze_photo()

    assert "private" not in caplog.text
