from uuid import uuid4

import pytest

from palier.database import open_transaction
from palier.media.files import write_bytes
from tests.sync.devices import (
    DraftReport,
    build_create_op,
    build_op,
    build_property_op,
    build_update_op,
)


def store_file(team_id):
    with open_transaction() as session:
        return write_bytes(session, team_id, "image/jpeg", b"content")


@pytest.mark.parametrize(
    ("entity", "id_name"),
    [("property", "property_id"), ("contact", "contact_id"), ("report", "id")],
)
def test_a_member_cannot_delete_the_records_of_others(member_device, report, entity, id_name):
    op = build_op(entity, getattr(report, id_name), "delete")

    assert member_device.push_rejected(op) == (403, "owner_required")


def test_a_member_cannot_delete_the_report_of_another_through_a_property(device, member_device):
    property_id = member_device.apply(build_property_op())
    device.create("report", propertyId=property_id, type="move_in")

    op = build_op("property", property_id, "delete")

    assert member_device.push_rejected(op) == (403, "owner_required")


def test_a_member_can_remove_a_room_from_a_shared_draft(member_device, report):
    member_device.apply(build_op("room", report.room_id, "delete"))

    assert member_device.is_deleted(report.room_id)


def test_an_owner_can_delete_the_report_of_a_member(device, member_device):
    report = DraftReport(member_device)

    device.apply(build_op("report", report.id, "delete"))

    assert device.is_deleted(report.id)


def test_a_member_cannot_edit_templates(member_device):
    op = build_create_op("room_template", name="Cave")

    assert member_device.push_rejected(op) == (403, "owner_required")


@pytest.mark.parametrize("entity", ["team", "membership", "payment", "issued_document"])
def test_server_entities_are_read_only(device, entity):
    assert device.push_rejected(build_create_op(entity)) == (403, "read_only_entity")


@pytest.mark.parametrize("status", ["signed", "paid", "issued"])
def test_a_device_cannot_set_a_derived_status(device, report, status):
    op = build_update_op("report", report.id, {"status": status}, {"status": "draft"})

    assert device.push_rejected(op) == (403, "server_owned_field")


def test_server_owned_fields_keep_the_values_of_the_server(device, owner, report):
    forged_values = {"teamId": str(uuid4()), "createdBy": str(uuid4()), "remoteKey": "x"}

    media_id = device.create("media", reportId=report.id, kind="photo", version=9, **forged_values)

    media = device.get_row(media_id)
    assert (media["teamId"], media["createdBy"]) == (str(owner.team_id), str(owner.user_id))
    assert (media["remoteKey"], media["version"]) == (None, 1)


def test_media_whose_file_arrived_first_gets_its_remote_key(device, owner, report):
    file = store_file(owner.team_id)

    device.apply(build_op("media", str(file.id), payload={"reportId": report.id, "kind": "photo"}))

    assert device.get_row(str(file.id))["remoteKey"] == file.remote_key


def test_another_team_pulls_none_of_the_rows(foreign_device, report):
    assert {change["entity"] for change in foreign_device.pull()["changes"]} == {
        "team",
        "membership",
    }


@pytest.mark.parametrize("op_name", ["upsert", "delete", "restore"])
def test_another_team_cannot_write_a_row(foreign_device, report, op_name):
    op = build_op("contact", report.contact_id, op_name, {"fullName": "Autre"})

    assert foreign_device.push_rejected(op) == (404, "not_found")


def test_another_team_cannot_attach_to_a_row_or_file(foreign_device, owner, report):
    own_report = DraftReport(foreign_device)
    file_id = str(store_file(owner.team_id).id)
    photo = {"reportId": own_report.id, "kind": "photo"}
    ops = [
        build_create_op("item", roomId=report.room_id, name="Four"),
        build_create_op(
            "report_party", reportId=own_report.id, contactId=report.contact_id, role="tenant"
        ),
        build_create_op("room", reportId=own_report.id, name="A", moveInMediaIds=[report.media_id]),
        build_create_op(
            "item", roomId=own_report.room_id, name="A", moveIn={"mediaIds": [report.media_id]}
        ),
        build_create_op("media", thumbnailFileId=file_id, **photo),
        build_op("media", file_id, payload=photo),
    ]

    result = foreign_device.push(*ops)

    assert [entry["status"] for entry in result["rejected"]] == [404] * len(ops)


def test_an_op_id_of_another_team_does_not_replay_its_result(device, foreign_device):
    op = build_property_op()
    device.apply(op)

    property_id = foreign_device.apply(build_property_op() | {"id": op["id"]})

    assert foreign_device.get_row(property_id) is not None
