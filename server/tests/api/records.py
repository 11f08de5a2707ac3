"""One record of every entity that a device can write."""

from pydantic.alias_generators import to_camel

from palier.sync.entities import ENTITIES
from tests.media.factories import DeviceFile
from tests.sync.devices import Device, DraftReport, SigningSession

WRITABLE_ENTITIES = [name for name, entity in ENTITIES.items() if entity.access != "read_only"]


class PopulatedTeam:
    def __init__(self, client, user):
        self.device = Device(client, user)
        self.report = DraftReport(self.device)
        self.device.create("room_template", name="Véranda")
        self.device.create("meter_reading", reportId=self.report.id, kind="gas")
        self.device.create("key_entry", reportId=self.report.id, label="Porte")
        self.file = DeviceFile().upload(client, user)
        self.report.cursor = self.device.pull()["cursor"]
        self.device.push(*SigningSession(self.report).ops)
        self.changes = self.device.pull()["changes"]
        self.rows = {change["entity"]: change["payload"] for change in self.changes}

    def build_payload(self, entity):
        """Return the client-writable fields of the team's record of `entity`."""
        names = map(to_camel, ENTITIES[entity].fields_model.model_fields)
        payload = {name: self.rows[entity][name] for name in names}
        return payload | {"status": "draft", "snapshotId": None} if entity == "report" else payload
