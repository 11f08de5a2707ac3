"""A stand-in for the chat completion route of Ollama, llama.cpp and vLLM.

It checks the request's shape and returns a scripted reply. It runs no model.
"""

import asyncio
import json
from dataclasses import dataclass, field
from typing import Annotated, Any

from fastapi import FastAPI, Header
from fastapi.responses import JSONResponse

MODEL_NAME = "stand-in"
SAMPLE_ITEM = {
    "name": "mur",
    "quantity": 1,
    "condition": "fair",
    "description": "Peinture blanche, deux trous à gauche",
    "confidence_percent": 80,
}


def build_error(status: int, message: str) -> JSONResponse:
    return JSONResponse({"error": {"code": status, "message": message}}, status)


def is_supported_request(body: dict[str, Any]) -> bool:
    json_schema = body["response_format"]["json_schema"]
    parts = body["messages"][-1]["content"]
    image_urls = [part["image_url"]["url"] for part in parts if part["type"] == "image_url"]
    has_inline_image = len(image_urls) == 1 and image_urls[0].startswith("data:image/")
    return has_inline_image and "name" in json_schema and "$ref" not in json.dumps(json_schema)


@dataclass
class VisionServer:
    content: str | None = json.dumps({"items": [SAMPLE_ITEM]})
    finish_reason: str = "stop"
    error_status: int | None = None
    """400 for a context overflow, 503 while the model loads or is busy."""
    delay_seconds: float = 0
    api_key: str | None = None
    requests: list[dict[str, Any]] = field(default_factory=list)

    def create_app(self) -> FastAPI:
        app = FastAPI()
        app.post("/v1/chat/completions")(self.complete_chat)
        return app

    async def complete_chat(
        self, body: dict[str, Any], authorization: Annotated[str | None, Header()] = None
    ) -> JSONResponse:
        self.requests.append(body)
        await asyncio.sleep(self.delay_seconds)
        if self.api_key and authorization != f"Bearer {self.api_key}":
            return build_error(401, "Invalid API key.")
        if body["model"] != MODEL_NAME:
            return build_error(404, "The model does not exist.")
        if not is_supported_request(body):
            return build_error(400, "Unsupported image or response format.")
        if self.error_status:
            return build_error(self.error_status, "Scripted error.")
        message = {"role": "assistant", "content": self.content}
        choice = {"index": 0, "message": message, "finish_reason": self.finish_reason}
        return JSONResponse({"object": "chat.completion", "model": MODEL_NAME, "choices": [choice]})
