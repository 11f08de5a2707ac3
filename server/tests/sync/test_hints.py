from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from dev.stand_ins import find_free_port
from palier.main import create_app
from palier.redis_client import get_redis
from tests.sync.devices import Device, build_property_op


@contextmanager
def open_hint_socket(client, user):
    with client.websocket_connect("/hints") as websocket:
        websocket.send_json({"token": user.token})
        websocket.receive_json()
        yield websocket


def wait_for_close_code(websocket):
    try:
        while True:
            websocket.receive_json()
    except WebSocketDisconnect as disconnect:
        return disconnect.code


@pytest.fixture
def unreachable_redis(override_settings):
    override_settings(redis_url=f"redis://127.0.0.1:{find_free_port()}/0")
    get_redis.cache_clear()
    yield
    get_redis.cache_clear()


def test_a_push_sends_its_cursor_to_the_team(client, device, member):
    with open_hint_socket(client, member) as websocket:
        cursor = device.push(build_property_op())["cursor"]

        assert websocket.receive_json() == {"cursor": cursor}


def test_a_socket_gets_no_hint_of_another_team(client, device, foreign_device, owner):
    for _ in range(5):
        foreign_device.push(build_property_op())
    with open_hint_socket(client, owner) as websocket:
        foreign_device.push(build_property_op())
        cursor = device.push(build_property_op())["cursor"]

        assert websocket.receive_json() == {"cursor": cursor}


@pytest.mark.parametrize("message", [{"token": "invalid"}, {}, "text"])
def test_a_socket_without_a_valid_token_is_closed(client, message):
    with client.websocket_connect("/hints") as websocket:
        websocket.send_json(message)

        assert wait_for_close_code(websocket) == 4401


def test_the_socket_of_a_removed_member_is_closed(client, device, owner, member):
    [membership_id] = [
        change["entityId"]
        for change in device.pull()["changes"]
        if change["payload"].get("email") == member.email
    ]
    with open_hint_socket(client, member) as websocket:
        client.delete(f"/team/members/{membership_id}", headers=owner.headers).raise_for_status()

        assert wait_for_close_code(websocket) == 4401


def test_the_socket_of_a_revoked_session_is_closed(client, owner):
    with open_hint_socket(client, owner) as websocket:
        client.post("/auth/sign-out", headers=owner.headers).raise_for_status()

        assert wait_for_close_code(websocket) == 4401


@pytest.mark.usefixtures("unreachable_redis")
def test_sync_works_while_redis_is_down(owner):
    with TestClient(create_app()) as client:
        device = Device(client, owner)

        property_id = device.apply(build_property_op())

        assert device.get_row(property_id)["city"] == "Nice"
