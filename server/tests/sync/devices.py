"""A minimal sync client and factories of ops."""

import json
from hashlib import sha256
from uuid import uuid4


def build_op(entity, entity_id, op="upsert", payload=None, base=None, base_version=0):
    return {
        "id": str(uuid4()),
        "entity": entity,
        "entityId": entity_id,
        "op": op,
        "payload": payload or {},
        "basePayload": base or {},
        "baseVersion": base_version,
        "createdAt": "2027-01-10T10:00:00.000Z",
    }


def build_create_op(entity, **payload):
    return build_op(entity, str(uuid4()), payload=payload)


def build_update_op(entity, entity_id, payload, base):
    return build_op(entity, entity_id, payload=payload, base=base, base_version=1)


def build_property_op(**payload):
    address = {"addressLine1": "3 rue Vauban", "postcode": "06000", "city": "Nice"}
    return build_create_op("property", **(address | payload))


class Device:
    def __init__(self, client, user):
        self.client = client
        self.user = user
        self.device_id = str(uuid4())

    def push(self, *ops):
        body = json.dumps({"ops": ops, "deviceId": self.device_id})
        headers = self.user.headers | {"Content-Type": "application/json"}
        response = self.client.post("/sync", content=body, headers=headers)
        assert response.status_code == 200, response.text
        return response.json()

    def apply(self, op):
        result = self.push(op)
        assert result["appliedIds"] == [op["id"]], result
        return op["entityId"]

    def create(self, entity, **payload):
        return self.apply(build_create_op(entity, **payload))

    def push_rejected(self, op):
        """Return the status and code of the rejection of `op`."""
        [rejection] = self.push(op)["rejected"]
        return rejection["status"], rejection["code"]

    def push_conflicting(self, *ops):
        """Return the field, local value and remote value of each conflict."""
        conflicts = self.push(*ops)["conflicts"]
        return [(entry["field"], entry["localValue"], entry["remoteValue"]) for entry in conflicts]

    def pull(self, since=0, **parameters):
        response = self.client.get(
            "/changes", params={"since": since, **parameters}, headers=self.user.headers
        )
        assert response.status_code == 200, response.text
        return response.json()

    def get_row(self, entity_id):
        payloads = {change["entityId"]: change["payload"] for change in self.pull()["changes"]}
        return payloads.get(entity_id)

    def is_deleted(self, entity_id):
        return self.get_row(entity_id)["deletedAt"] is not None


class DraftReport:
    """A stored draft with a tenant, a landlord, a room, an item and a photo."""

    def __init__(self, device):
        self.property_id = device.apply(build_property_op())
        self.id = device.create("report", propertyId=self.property_id, type="move_in")
        self.contact_id = device.create("contact", fullName="Léa Martin")
        self.tenant_id, self.landlord_id = (
            device.create("report_party", reportId=self.id, contactId=self.contact_id, role=role)
            for role in ("tenant", "landlord")
        )
        self.room_id = device.create("room", reportId=self.id, name="Cuisine")
        self.item_id = device.create("item", roomId=self.room_id, name="Sol")
        self.media_id = device.create(
            "media", reportId=self.id, roomId=self.room_id, itemId=self.item_id, kind="photo"
        )
        self.cursor = device.pull()["cursor"]

    def build_edit_op(self, description="Rayé"):
        return build_update_op(
            "item", self.item_id, {"description": description}, {"description": ""}
        )


class SigningSession:
    """The ops of one device that finalises and signs `report`."""

    def __init__(self, report, extra_parties=()):
        self.report = report
        parties = [
            {"id": report.tenant_id, "role": "tenant"},
            {"id": report.landlord_id, "role": "landlord"},
            *extra_parties,
        ]
        self.content = json.dumps(
            {"parties": parties, "media": [report.media_id], "nonce": str(uuid4())}
        )
        self.sha256 = sha256(self.content.encode()).hexdigest()
        snapshot_op = build_create_op(
            "snapshot", reportId=report.id, content=self.content, sha256=self.sha256
        )
        self.snapshot_id = snapshot_op["entityId"]
        self.finalise_ops = [snapshot_op, self.build_choice_op(None, report.cursor)]
        self.signature_ops = [
            self.build_signature_op(report.tenant_id),
            self.build_signature_op(report.landlord_id),
        ]
        self.signature_ids = [op["entityId"] for op in self.signature_ops]
        self.ops = [*self.finalise_ops, *self.signature_ops]

    def build_choice_op(self, replaced_snapshot_id, cursor=None):
        return build_update_op(
            "report",
            self.report.id,
            {"status": "ready", "snapshotId": self.snapshot_id},
            {"snapshotId": replaced_snapshot_id, "cursor": cursor},
        )

    def build_signature_op(self, party_id, **payload):
        signature = {
            "reportId": self.report.id,
            "snapshotId": self.snapshot_id,
            "snapshotSha256": self.sha256,
            "partyId": party_id,
            "signerName": "Léa Martin",
            "signerCapacity": "Locataire",
            "signedAt": "2027-01-10T10:00:00.000Z",
            "timeZone": "Europe/Paris",
        }
        return build_create_op("signature", **(signature | payload))

    def build_reopen_op(self, signature_ids):
        return build_update_op(
            "report",
            self.report.id,
            {"status": "draft", "snapshotId": None},
            {"snapshotId": self.snapshot_id, "signatureIds": signature_ids},
        )
