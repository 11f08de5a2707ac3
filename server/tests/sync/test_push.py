from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.sync.devices import build_create_op, build_op, build_property_op, build_update_op


def test_a_client_that_sends_only_the_specified_fields_works(device):
    property_id = device.apply(build_property_op(type="flat", updatedAt="2027-01-10T10:00:00Z"))
    report_id = device.create(
        "report", propertyId=property_id, type="move_in", status="draft", version=0
    )
    media_id = device.create(
        "media", reportId=report_id, kind="photo", localPath="a.jpg", uploadState="local"
    )

    assert device.get_row(report_id)["status"] == "draft"
    assert "localPath" not in device.get_row(media_id)


def test_an_op_without_base_payload_applies_on_the_current_version_only(device, report):
    current_op = build_op("item", report.item_id, payload={"name": "Mur"}, base_version=1)
    stale_op = build_op("item", report.item_id, payload={"name": "Porte"}, base_version=1)

    assert device.push_conflicting(current_op, stale_op) == [("name", "Porte", "Mur")]


def test_edits_of_different_fields_merge(device, member_device, report):
    device.apply(report.build_edit_op("Rayé"))

    member_device.apply(build_update_op("item", report.item_id, {"quantity": 2}, {"quantity": 1}))

    item = device.get_row(report.item_id)
    assert (item["description"], item["quantity"]) == ("Rayé", 2)


def test_a_conflict_leaves_the_other_fields_applied(device, report):
    device.apply(report.build_edit_op("Rayé"))
    op = build_update_op(
        "item",
        report.item_id,
        {"description": "Taché", "quantity": 2},
        {"description": "", "quantity": 1},
    )

    assert device.push_conflicting(op) == [("description", "Taché", "Rayé")]
    assert device.get_row(report.item_id)["quantity"] == 2


def test_a_pulled_default_timestamp_is_a_valid_base(device, report):
    base = {"inspectedAt": device.get_row(report.id)["inspectedAt"]}

    device.apply(
        build_update_op("report", report.id, {"inspectedAt": "2027-02-01T10:00+01:00"}, base)
    )

    assert device.get_row(report.id)["inspectedAt"] == "2027-02-01T09:00:00.000Z"


def test_a_replay_returns_the_first_result(device, report):
    device.apply(report.build_edit_op("Rayé"))
    op = report.build_edit_op("Taché")
    first_conflicts = device.push_conflicting(op)
    device.apply(
        build_update_op("item", report.item_id, {"description": ""}, {"description": "Rayé"})
    )

    assert device.push_conflicting(op) == first_conflicts
    assert device.get_row(report.item_id)["description"] == ""


def test_concurrent_replays_have_one_effect(device):
    op = build_property_op()

    with ThreadPoolExecutor(6) as executor:
        results = list(executor.map(device.push, [op] * 6))

    assert [result["appliedIds"] for result in results] == [[op["id"]]] * 6
    assert device.get_row(op["entityId"])["version"] == 1


@pytest.mark.parametrize(
    ("invalid_op", "code"),
    [
        (build_property_op(postcode="123"), "invalid_field"),
        (build_property_op(surfaceM2=float("nan")), "invalid_field"),
        (build_property_op(roomCount=2**40), "invalid_field"),
        (build_property_op(city=None), "invalid_field"),
        (build_property_op(notes="a" * 20_001), "text_too_long"),
        (build_property_op(colour="red"), "unknown_field"),
        (build_create_op("property", city="Nice"), "missing_field"),
        (build_create_op("invoice"), "invalid_op"),
        (build_op("property", "not-a-uuid"), "invalid_op"),
        (build_create_op("room", reportId=str(uuid4()), name="Cave"), "not_found"),
        (
            build_update_op("contact", str(uuid4()), {"fullName": "A"}, {"fullName": ""}),
            "not_found",
        ),
    ],
)
def test_an_invalid_op_is_rejected_alone(device, invalid_op, code):
    valid_op = build_property_op()

    result = device.push(invalid_op, valid_op)

    assert result["appliedIds"] == [valid_op["id"]]
    assert [(entry["opId"], entry["code"]) for entry in result["rejected"]] == [
        (invalid_op["id"], code)
    ]


def test_text_is_kept_without_its_unstorable_characters(device):
    property_id = device.apply(build_property_op(notes="a\x00b\ud800c 🔑 '; --"))

    assert device.get_row(property_id)["notes"] == "abc 🔑 '; --"


def test_a_rejected_edit_makes_the_device_pull_the_row_again(device, report):
    device.push_rejected(build_update_op("item", report.item_id, {"quantity": 0}, {"quantity": 1}))

    assert [change["entityId"] for change in device.pull(report.cursor)["changes"]] == [
        report.item_id
    ]


def test_a_request_with_more_than_500_ops_is_refused(client, owner):
    ops = [build_property_op() for _ in range(501)]

    response = client.post("/sync", json={"ops": ops}, headers=owner.headers)

    assert (response.status_code, response.json()["code"]) == (413, "too_many_ops")


def test_a_request_over_20_megabytes_is_refused(client, owner):
    response = client.post("/sync", content=b" " * (20 * 2**20 + 1), headers=owner.headers)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")
