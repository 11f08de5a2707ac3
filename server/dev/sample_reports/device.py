"""Calls the API as the app does."""

import base64
from collections.abc import Sequence
from typing import Any
from uuid import UUID, uuid4

import httpx

from dev.sample_reports.examples import ExampleFile, JsonObject
from dev.waiting import wait_until
from palier.media.segments import FileCipher, generate_key, split_into_segments
from palier.sync.schemas import MAX_OP_COUNT


def build_op(
    entity: str, entity_id: str, payload: JsonObject, base_payload: JsonObject | None = None
) -> JsonObject:
    return {
        "id": str(uuid4()),
        "entity": entity,
        "entityId": entity_id,
        "op": "upsert",
        "payload": payload,
        "basePayload": base_payload or {},
        "baseVersion": 1 if base_payload else 0,
    }


class Device:
    def __init__(self, client: httpx.Client, token: str) -> None:
        self.client = client
        self.headers = {"Authorization": f"Bearer {token}"}

    def send(self, method: str, path: str, **options: Any) -> httpx.Response:
        headers = self.headers | options.pop("headers", {})
        return self.client.request(method, path, headers=headers, **options)

    def call(self, method: str, path: str, **options: Any) -> httpx.Response:
        response = self.send(method, path, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response

    def push(self, ops: Sequence[JsonObject]) -> None:
        for start in range(0, len(ops), MAX_OP_COUNT):
            result = self.call("POST", "/sync", json={"ops": ops[start : start + MAX_OP_COUNT]})
            if failures := result.json()["rejected"] + result.json()["conflicts"]:
                raise RuntimeError(f"POST /sync did not apply every op: {failures}")

    def pull(self, since: int) -> tuple[dict[str, JsonObject], int]:
        """Return the changes after `since` by entity id, and the new cursor."""
        changes: dict[str, JsonObject] = {}
        has_more = True
        while has_more:
            page = self.call("GET", "/changes", params={"since": since}).json()
            changes |= {change["entityId"]: change for change in page["changes"]}
            since, has_more = page["cursor"], page["hasMore"]
        return changes, since

    def upload(self, file_id: str, file: ExampleFile) -> None:
        segments = list(split_into_segments([file.content]))
        cipher = FileCipher(UUID(file_id), generate_key(), len(segments))
        for index, segment in enumerate(segments):
            headers = {
                "X-Segment-Index": str(index),
                "X-Segment-Count": str(len(segments)),
                "X-File-Key": base64.b64encode(cipher.key).decode(),
                "X-File-Type": file.mime_type,
            }
            message = cipher.encrypt_segment(index, segment)
            self.call("PUT", f"/media/{file_id}", content=message, headers=headers)

    def download(self, file_id: str) -> bytes:
        segments: list[bytes] = []
        while True:
            response = self.call("GET", f"/media/{file_id}", params={"segment": len(segments)})
            key = base64.b64decode(response.headers["X-File-Key"])
            cipher = FileCipher(UUID(file_id), key, int(response.headers["X-Segment-Count"]))
            segments.append(cipher.decrypt_segment(len(segments), response.content))
            if len(segments) == cipher.segment_count:
                return b"".join(segments)

    def request_issuing(self, report_id: str) -> JsonObject:
        return dict(self.call("POST", f"/reports/{report_id}/issue").json())

    def wait_for_document(self, report_id: str) -> JsonObject:
        """Capture the approved payment unless that is done, and return the issued document."""
        wait_until(lambda: self.request_issuing(report_id)["document"], f"{report_id} is issued")
        return dict(self.request_issuing(report_id)["document"])
