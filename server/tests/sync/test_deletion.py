from tests.sync.devices import DraftReport, build_create_op, build_op, build_update_op


def test_a_delete_cascades_to_descendants(device, report):
    device.apply(build_op("room", report.room_id, "delete"))

    assert device.is_deleted(report.item_id)
    assert device.is_deleted(report.media_id)


def test_a_replayed_create_does_not_revive_a_deleted_record(device):
    create_op = build_create_op("contact", fullName="Léa Martin")
    contact_id = device.apply(create_op)
    device.apply(build_op("contact", contact_id, "delete"))

    device.push(create_op, build_op("contact", contact_id, payload=create_op["payload"]))

    assert device.is_deleted(contact_id)


def test_a_delete_wins_over_an_edit_to_a_child(device, member_device, report):
    device.apply(build_op("room", report.room_id, "delete"))

    [conflict] = member_device.push(report.build_edit_op())["conflicts"]

    assert (conflict["entityId"], conflict["field"]) == (report.room_id, "deletedAt")
    assert device.is_deleted(report.item_id)


def test_a_restore_brings_back_overridden_edits_and_creations(device, member_device, report):
    device.apply(build_op("report", report.id, "delete"))
    create_op = build_create_op("item", roomId=report.room_id, name="Four")
    member_device.push(report.build_edit_op("Rayé"), create_op)
    assert device.is_deleted(create_op["entityId"])

    member_device.apply(build_op("report", report.id, "restore"))

    assert device.get_row(report.item_id)["description"] == "Rayé"
    assert not device.is_deleted(create_op["entityId"])


def test_a_restore_leaves_earlier_deletes_in_place(device, report):
    device.push(
        build_op("item", report.item_id, "delete"),
        build_op("room", report.room_id, "delete"),
        build_op("room", report.room_id, "restore"),
    )

    assert not device.is_deleted(report.room_id)
    assert device.is_deleted(report.item_id)


def test_restoring_a_child_restores_its_ancestors(device, report):
    device.apply(build_op("property", report.property_id, "delete"))

    device.apply(build_op("item", report.item_id, "restore"))

    assert not device.is_deleted(report.property_id)


def test_a_tombstone_tells_which_edits_its_author_had_seen(device, report):
    device.apply(build_op("item", report.item_id, "delete", base={"cursor": report.cursor}))

    changes = device.pull(report.cursor)["changes"]

    assert {change["deletionBaseCursor"] for change in changes} == {report.cursor}


def test_a_property_with_a_finalised_report_cannot_be_deleted(device, report, signing):
    device.push(*signing.finalise_ops)

    rejection = device.push_rejected(build_op("property", report.property_id, "delete"))

    assert rejection == (409, "property_has_reports")


def test_media_of_a_signed_snapshot_cannot_be_deleted(device, report, signing):
    device.push(*signing.ops)

    rejection = device.push_rejected(build_op("media", report.media_id, "delete"))

    assert rejection == (409, "media_in_signed_report")


def test_a_cascade_spares_media_of_a_signed_snapshot(device, report, signing):
    device.push(*signing.ops)

    device.push(build_op("room", report.room_id, "delete"))

    assert not device.is_deleted(report.media_id)


def test_an_item_cannot_move_to_another_report(device, report):
    other_room_id = DraftReport(device).room_id
    op = build_update_op(
        "item", report.item_id, {"roomId": other_room_id}, {"roomId": report.room_id}
    )

    assert device.push_rejected(op) == (422, "invalid_field")
