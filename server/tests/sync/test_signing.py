from uuid import UUID, uuid4

import pytest

from palier.database import open_transaction
from palier.reports.models import Report
from palier.sync.cursor import save_synced_row
from tests.sync.devices import SigningSession, build_create_op, build_op, build_update_op


def get_lifecycle(device, report):
    row = device.get_row(report.id)
    return row["status"], row["snapshotId"]


def set_status(report, status):
    with open_transaction() as session:
        row = session.get_one(Report, UUID(report.id))
        row.status = status
        save_synced_row(session, row)


def test_a_report_is_signed_only_once_every_party_has_signed(device, report, signing):
    device.push(*signing.finalise_ops, signing.signature_ops[0])
    assert device.get_row(report.id)["status"] == "ready"

    device.apply(signing.signature_ops[1])

    assert device.get_row(report.id)["status"] == "signed"


def test_an_agent_signs_for_the_represented_party(device, report):
    agent = {"id": str(uuid4()), "role": "representative", "representedPartyId": report.landlord_id}
    signing = SigningSession(report, [agent])

    device.push(
        *signing.finalise_ops, signing.signature_ops[0], signing.build_signature_op(agent["id"])
    )

    assert device.get_row(report.id)["status"] == "signed"


def test_a_refusal_leaves_the_report_unsigned(device, report, signing):
    refusal_op = signing.build_signature_op(report.tenant_id, outcome="refused")

    device.push(*signing.finalise_ops, refusal_op, signing.signature_ops[1])

    assert device.get_row(report.id)["status"] == "ready"
    assert device.get_row(refusal_op["entityId"])["outcome"] == "refused"


def test_an_invalid_snapshot_is_stored_byte_for_byte(device, report):
    content = '{ "é": "\\u0000" ,'

    snapshot_id = device.create("snapshot", reportId=report.id, content=content, sha256="0" * 64)

    assert device.get_row(snapshot_id)["content"] == content


def test_a_snapshot_over_10_megabytes_is_rejected(device, report):
    content = "a" * (10 * 2**20 + 1)
    op = build_create_op("snapshot", reportId=report.id, content=content, sha256="0" * 64)

    assert device.push_rejected(op) == (413, "snapshot_too_large")


def test_a_signature_of_other_bytes_is_rejected(device, report, signing):
    device.push(*signing.finalise_ops)

    op = signing.build_signature_op(report.tenant_id, snapshotSha256="0" * 64)

    assert device.push_rejected(op) == (422, "snapshot_mismatch")


def test_snapshots_and_signatures_are_immutable(device, signing):
    device.push(*signing.ops)

    result = device.push(
        build_update_op(
            "snapshot", signing.snapshot_id, {"content": "{}"}, {"content": signing.content}
        ),
        build_op("snapshot", signing.snapshot_id, "delete"),
        build_op("signature", signing.signature_ids[0], "delete"),
    )

    assert [entry["code"] for entry in result["rejected"]] == ["immutable_entity"] * 3


def test_a_reopen_removes_the_signatures_that_its_user_saw(device, report, signing):
    device.push(*signing.ops)

    device.apply(signing.build_reopen_op(signing.signature_ids))

    assert get_lifecycle(device, report) == ("draft", None)
    assert all(map(device.is_deleted, signing.signature_ids))


@pytest.mark.parametrize("is_signature_first", [True, False])
def test_a_signature_survives_a_race_with_a_reopen(
    device, member_device, report, signing, is_signature_first
):
    device.push(*signing.finalise_ops, signing.signature_ops[0])
    pushes = [
        (device, [signing.signature_ops[1]]),
        (member_device, [signing.build_reopen_op(signing.signature_ids[:1])]),
    ]

    assert_signed_snapshot_wins(pushes, is_signature_first, signing)


@pytest.mark.parametrize("is_signature_first", [True, False])
def test_a_signature_survives_a_race_with_an_edit(
    device, member_device, report, signing, is_signature_first
):
    pushes = [(device, signing.ops), (member_device, [report.build_edit_op("Rayé")])]

    assert_signed_snapshot_wins(pushes, is_signature_first, signing)
    assert device.get_row(report.item_id)["description"] == "Rayé"


@pytest.mark.parametrize("is_signature_first", [True, False])
def test_a_signature_survives_a_race_with_a_delete(
    device, member_device, report, signing, is_signature_first
):
    pushes = [(member_device, signing.ops), (device, [build_op("report", report.id, "delete")])]

    assert_signed_snapshot_wins(pushes, is_signature_first, signing)
    assert not device.is_deleted(report.item_id)


@pytest.mark.parametrize("is_signature_first", [True, False])
def test_signed_media_survives_a_race_with_a_delete(
    device, member_device, report, signing, is_signature_first
):
    pushes = [(device, signing.ops), (member_device, [build_op("room", report.room_id, "delete")])]

    assert_signed_snapshot_wins(pushes, is_signature_first, signing)
    assert not device.is_deleted(report.media_id)


def assert_signed_snapshot_wins(pushes, is_signature_first, signing):
    (first_device, first_ops), (last_device, last_ops) = (
        pushes if is_signature_first else reversed(pushes)
    )
    first_device.push(*first_ops)

    conflicts = last_device.push_conflicting(*last_ops)

    assert "status" in [field for field, *_ in conflicts]
    assert get_lifecycle(last_device, signing.report) == ("signed", signing.snapshot_id)
    assert not any(map(last_device.is_deleted, [signing.report.id, *signing.signature_ids]))


def test_edits_of_the_signing_device_raise_no_conflict(device, report, signing):
    device.apply(report.build_edit_op())

    assert device.push_conflicting(*signing.ops) == []


def test_two_signed_snapshots_are_both_kept(device, member_device, report, signing):
    rival = SigningSession(report)
    device.push(*signing.ops)

    conflicts = member_device.push_conflicting(*rival.ops)

    assert set(conflicts) == {("snapshotId", rival.snapshot_id, signing.snapshot_id)}
    assert not any(map(device.is_deleted, signing.signature_ids + rival.signature_ids))


def test_the_chosen_snapshot_stands_with_its_signatures(device, member_device, report, signing):
    rival = SigningSession(report)
    device.push(*signing.ops)
    member_device.push(*rival.ops)

    member_device.apply(rival.build_choice_op(signing.snapshot_id))

    assert get_lifecycle(device, report) == ("signed", rival.snapshot_id)


@pytest.mark.parametrize("status", ["paid", "issued"])
def test_a_paid_report_is_read_only(device, report, signing, status):
    device.push(*signing.ops)
    set_status(report, status)
    ops = [
        report.build_edit_op(),
        build_create_op("room", reportId=report.id, name="Cave"),
        build_op("report", report.id, "delete"),
        signing.build_reopen_op(signing.signature_ids),
    ]

    result = device.push(*ops)

    assert [entry["code"] for entry in result["rejected"]] == ["report_read_only"] * len(ops)


def test_a_late_signature_is_kept_without_changing_a_paid_report(device, report, signing):
    rival = SigningSession(report)
    device.push(*signing.ops)
    set_status(report, "paid")

    device.push(*rival.ops)

    assert get_lifecycle(device, report) == ("paid", signing.snapshot_id)
    assert not any(map(device.is_deleted, rival.signature_ids))
