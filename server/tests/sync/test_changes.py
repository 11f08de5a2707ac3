from typer.testing import CliRunner

from palier.cli import app
from palier.database import open_transaction
from palier.directory.models import Contact
from palier.sync.change_schemas import ChangePage
from palier.sync.cursor import save_synced_row
from tests.accounts import create_member
from tests.sync.devices import Device, build_property_op


def list_entity_ids(page):
    return [change["entityId"] for change in page["changes"]]


def test_a_page_matches_its_openapi_model(device, signing):
    device.push(*signing.ops)

    page = device.pull()

    parsed_page = ChangePage.model_validate(page).model_dump(by_alias=True)
    assert [change["payload"].keys() for change in parsed_page["changes"]] == [
        change["payload"].keys() for change in page["changes"]
    ]


def test_a_page_never_splits_a_transaction(device):
    since = device.pull()["cursor"]
    device.push(*(build_property_op() for _ in range(3)))
    last_id = device.apply(build_property_op())

    first_page = device.pull(since, limit=2)
    second_page = device.pull(first_page["cursor"], limit=2)

    assert (len(first_page["changes"]), first_page["hasMore"]) == (3, True)
    assert first_page["remainingCount"] == 1
    assert (list_entity_ids(second_page), second_page["hasMore"]) == ([last_id], False)


def test_a_pull_during_an_open_write_skips_nothing(device, owner):
    contact = Contact(team_id=owner.team_id, full_name="Léa Martin")
    with open_transaction() as session:
        save_synced_row(session, contact)
        session.flush()
        cursor = device.pull()["cursor"]

    assert list_entity_ids(device.pull(cursor)) == [str(contact.id)]


def test_a_push_returns_the_changes_after_its_since(client, owner, member_device, report):
    teammate_property_id = member_device.apply(build_property_op())
    body = {"ops": [report.build_edit_op()], "since": report.cursor}

    page = client.post("/sync", json=body, headers=owner.headers).json()["page"]

    assert set(list_entity_ids(page)) == {teammate_property_id, report.item_id}


def test_a_push_without_since_returns_no_page(device):
    assert device.push(build_property_op())["page"] is None


def test_a_new_member_receives_the_full_history(client, owner, report):
    newcomer = Device(client, create_member(owner.team_id))

    assert report.item_id in list_entity_ids(newcomer.pull())


def test_a_push_under_a_stale_epoch_is_refused(client, device, owner):
    old_epoch = device.pull()["syncEpoch"]
    CliRunner().invoke(app, ["rotate-sync-epoch"], catch_exceptions=False)

    body = {"ops": [build_property_op()], "syncEpoch": old_epoch}
    response = client.post("/sync", json=body, headers=owner.headers)

    assert (response.status_code, response.json()["code"]) == (409, "sync_epoch_changed")
    assert device.pull()["syncEpoch"] > old_epoch
