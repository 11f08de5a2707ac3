"""Devices that keep working through an outage, and remember what the server confirmed."""

import secrets
import time
from collections import Counter
from threading import Event
from typing import Any
from uuid import uuid4

import httpx

from dev.sample_reports.device import Device, build_op
from dev.sample_reports.examples import ExampleFile, JsonObject
from dev.waiting import WAIT_TIMEOUT_SECONDS, wait_until
from palier.media.segments import SEGMENT_BYTE_COUNT

RETRY_DELAY_SECONDS = 0.3
EDIT_INTERVAL_SECONDS = 0.2
OUTAGE_STATUSES = (503, 507)
MP4_HEADER = b"\0\0\0\x18ftypmp42"


class RetryingDevice(Device):
    """Repeats a request that an outage failed, as the app does. Any other error is raised."""

    def __init__(self, client: httpx.Client, token: str) -> None:
        super().__init__(client, token)
        self.failure_counts: Counter[str] = Counter()

    def send(self, method: str, path: str, **options: Any) -> httpx.Response:
        deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = super().send(method, path, **options)
            except httpx.TransportError:
                self.failure_counts["connection_failed"] += 1
            else:
                if response.status_code not in OUTAGE_STATUSES:
                    return response
                self.failure_counts[response.json()["code"]] += 1
            time.sleep(RETRY_DELAY_SECONDS)
        raise TimeoutError(f"{method} {path} failed for {WAIT_TIMEOUT_SECONDS} s.")


class PausingUploader(RetryingDevice):
    """Stops after a file's first segment until `resume_requested` is set."""

    def __init__(self, client: httpx.Client, token: str) -> None:
        super().__init__(client, token)
        self.resume_requested = Event()

    def send(self, method: str, path: str, **options: Any) -> httpx.Response:
        if options["headers"]["X-Segment-Index"] != "0":
            self.resume_requested.wait(WAIT_TIMEOUT_SECONDS)
        return super().send(method, path, **options)


class Editor:
    """Creates and renames contacts, and pulls the team's changes after each edit."""

    def __init__(self, device: RetryingDevice) -> None:
        self.device = device
        self.acknowledged_count = 0
        self.expected_rows: dict[str, tuple[int, str]] = {}
        """The version and name that the server acknowledged for each contact."""
        self.pulled_rows: dict[str, JsonObject] = {}
        self._cursor = 0

    def edit_until(self, stop_requested: Event) -> None:
        while not stop_requested.wait(EDIT_INTERVAL_SECONDS):
            contact_id, first_name, second_name = str(uuid4()), uuid4().hex, uuid4().hex
            self._push_name(contact_id, 1, {"fullName": first_name, "role": "tenant"})
            self._push_name(contact_id, 2, {"fullName": second_name}, {"fullName": first_name})
            self.pull_changes()

    def pull_changes(self) -> None:
        changes, self._cursor = self.device.pull(self._cursor)
        self.pulled_rows |= changes

    def _push_name(
        self, contact_id: str, version: int, payload: JsonObject, base: JsonObject | None = None
    ) -> None:
        self.device.push([build_op("contact", contact_id, payload, base)])
        self.expected_rows[contact_id] = (version, payload["fullName"])
        self.acknowledged_count += 1


def build_video() -> ExampleFile:
    """Return a file of three segments."""
    return ExampleFile(MP4_HEADER + secrets.token_bytes(2 * SEGMENT_BYTE_COUNT), "video/mp4")


def download_when_served(device: Device, file_id: str) -> bytes:
    """Ask for a file throughout its upload. Once one segment is served, all of them must be."""
    wait_until(
        lambda: device.send("GET", f"/media/{file_id}").status_code != 404,
        f"file {file_id} is served",
    )
    return device.download(file_id)
