"""No input may cause a 500. Hypothesis is seeded in conftest.py."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, settings

from tests.accounts import create_address, create_member
from tests.api.operations import OPENAPI
from tests.api.records import WRITABLE_ENTITIES, PopulatedTeam
from tests.auth.steps import PASSWORD
from tests.sync.devices import build_create_op

UNSTORABLE_TEXTS = pytest.mark.parametrize("text", ["a\0b", "a\ud800b"], ids=["nul", "surrogate"])
TEXT_BODIES = [
    ("POST", "/auth/code", {"email": create_address()}),
    (
        "POST",
        "/auth/code/verify",
        {"email": create_address(), "code": "000000", "password": PASSWORD, "deviceName": ""},
    ),
    ("POST", "/auth/password", {"email": create_address(), "password": "", "deviceName": ""}),
    ("PATCH", "/account", {"fullName": ""}),
    ("PUT", "/account/password", {"currentPassword": "", "newPassword": PASSWORD}),
    ("POST", "/account/deletion", {"email": ""}),
    ("PUT", "/team", {"name": "", "address": ""}),
    ("POST", "/team/invitations", {"email": create_address()}),
    ("POST", "/ai/voice", {"transcript": "deux radiateurs ", "language": "fr"}),
]

schemathesis.serializer.alias("application/pdf", "application/octet-stream")
schema = schemathesis.openapi.from_dict(OPENAPI)


@pytest.fixture(autouse=True)
def prevent_model_download(override_settings, tmp_path):
    override_settings(model_directory=tmp_path)


@pytest.fixture(scope="module")
def team(client):
    return PopulatedTeam(client, create_member())


@schema.parametrize()
@settings(max_examples=8, phases=[Phase.generate], suppress_health_check=list(HealthCheck))
def test_generated_request_causes_no_server_error(client, case):
    response = case.call(app=client.app, headers=create_member().headers)

    assert response.status_code != 500


@UNSTORABLE_TEXTS
@pytest.mark.parametrize(
    ("method", "path", "body", "field"),
    [(method, path, body, field) for method, path, body in TEXT_BODIES for field in body],
)
def test_unstorable_text_causes_no_server_error(client, owner, method, path, body, field, text):
    response = client.request(
        method,
        path,
        content=json.dumps(body | {field: text + body[field]}),
        headers=owner.headers | {"Content-Type": "application/json"},
    )

    assert response.status_code < 500


@UNSTORABLE_TEXTS
@pytest.mark.parametrize("entity", WRITABLE_ENTITIES)
def test_unstorable_text_in_any_synced_field_gets_a_result(team, entity, text):
    payload = team.build_payload(entity)
    values = [text, [text], {text: text}]
    ops = [
        build_create_op(entity, **payload | {field: value})
        for field in [*payload, text]
        for value in values
    ]

    result = team.device.push(*ops)

    answered_ids = {entry["opId"] for entry in result["rejected"] + result["conflicts"]}
    assert answered_ids | set(result["appliedIds"]) == {op["id"] for op in ops}
