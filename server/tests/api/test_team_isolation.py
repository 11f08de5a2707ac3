"""Cases come from the entity declarations and the OpenAPI file, so new ones are covered."""

from uuid import uuid4

import pytest
from pydantic.alias_generators import to_camel

from palier.sync.entities import ENTITIES
from tests.accounts import create_member
from tests.api.operations import OPERATIONS, fill_path
from tests.api.records import WRITABLE_ENTITIES, PopulatedTeam
from tests.documents.factories import SyncedReport
from tests.media.factories import DeviceFile
from tests.sync.devices import Device, build_create_op, build_op

LINKS = [
    (name, to_camel(column), target)
    for name, entity in ENTITIES.items()
    for column, target in (entity.parents | entity.references).items()
]
FILE_LINKS = [
    (name, to_camel(column)) for name, entity in ENTITIES.items() for column in entity.file_columns
]


@pytest.fixture(scope="module")
def team(client):
    return PopulatedTeam(client, create_member())


@pytest.fixture(scope="module")
def other_team(client):
    return PopulatedTeam(client, create_member())


@pytest.fixture(scope="module")
def own_team(client):
    """The only team whose records a test may change."""
    return PopulatedTeam(client, create_member())


def build_link_value(field, record_id):
    if field == "moveIn":
        return {"mediaIds": [record_id]}
    return [record_id] if field.endswith("Ids") else record_id


def test_another_team_pulls_no_record(team, other_team):
    pulled_ids = {change["entityId"] for change in other_team.device.pull()["changes"]}

    assert set(team.rows) >= set(WRITABLE_ENTITIES)
    assert pulled_ids.isdisjoint(change["entityId"] for change in team.changes)


@pytest.mark.parametrize("op_name", ["upsert", "delete", "restore"])
@pytest.mark.parametrize("entity", [*WRITABLE_ENTITIES, "team", "membership"])
def test_another_team_cannot_overwrite_a_record(team, other_team, entity, op_name):
    op = build_op(entity, team.rows[entity]["id"], op_name, other_team.build_payload(entity))

    status, _ = other_team.device.push_rejected(op)

    assert status in (403, 404)
    assert team.device.pull()["changes"] == team.changes


@pytest.mark.parametrize(("entity", "field", "target"), LINKS)
def test_another_team_cannot_attach_to_a_record(team, other_team, entity, field, target):
    link = {field: build_link_value(field, team.rows[target]["id"])}
    op = build_create_op(entity, **other_team.build_payload(entity) | link)

    assert other_team.device.push_rejected(op) == (404, "not_found")


@pytest.mark.parametrize(("entity", "field"), FILE_LINKS)
def test_another_team_cannot_attach_a_file(team, other_team, entity, field):
    file_id = str(team.file.id)
    entity_id = file_id if field == "id" else str(uuid4())
    op = build_op(entity, entity_id, payload=other_team.build_payload(entity) | {field: file_id})

    assert other_team.device.push_rejected(op) == (404, "not_found")


@pytest.mark.parametrize("entity", WRITABLE_ENTITIES)
def test_client_cannot_write_a_server_owned_field(team, own_team, entity):
    forged_values = {
        "teamId": str(team.device.user.team_id),
        "createdBy": str(team.device.user.user_id),
        "createdAt": "2001-01-01T00:00:00Z",
        "version": 999,
        "remoteKey": "forged",
    }

    own_team.device.push(
        build_create_op(entity, **own_team.build_payload(entity) | forged_values),
        build_op(entity, own_team.rows[entity]["id"], payload=forged_values, base_version=1),
    )

    stored_rows = [change["payload"] for change in own_team.device.pull()["changes"]]
    assert not any(
        row.get(name) == forged_values[name] for row in stored_rows for name in forged_values
    )
    assert team.device.pull()["changes"] == team.changes


@pytest.mark.parametrize(("method", "path"), [row for row in OPERATIONS if "{report_id}" in row[1]])
def test_another_teams_report_is_not_found(client, team, other_team, method, path):
    response = client.request(
        method,
        fill_path(path, team.report.id),
        json={"snapshotSha256": team.rows["snapshot"]["sha256"]},
        headers=other_team.device.user.headers,
    )

    assert response.status_code == 404


@pytest.mark.parametrize(("method", "path"), [row for row in OPERATIONS if "{file_id}" in row[1]])
def test_another_teams_file_is_not_found(client, team, other_team, method, path):
    file = DeviceFile(id=team.file.id)

    response = client.request(
        method,
        fill_path(path, file.id),
        content=file.cipher.encrypt_segment(0, file.content),
        headers=file.build_headers(other_team.device.user, 0),
    )

    assert response.status_code == 404


@pytest.mark.parametrize("entity", ["payment", "issued_document"])
def test_another_team_cannot_reach_an_issued_report(client, owner, other_team, entity):
    report = SyncedReport(client, owner).pay()
    changes = Device(client, owner).pull()["changes"]
    (row_id,) = [change["entityId"] for change in changes if change["entity"] == entity]
    pdf_path = f"/media/{report.get_document()['pdfKey']}"

    assert other_team.device.push_rejected(build_op(entity, row_id, "delete"))[0] == 403
    assert other_team.device.get_row(row_id) is None
    assert client.get(pdf_path, headers=other_team.device.user.headers).status_code == 404
