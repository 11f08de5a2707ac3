"""What a snapshot must contain before it is signed (décret 2016-382, article 2).

The app applies the same rules. Both are tested against tests/documents/finalising_cases.json.
"""

from collections.abc import Iterator
from typing import NamedTuple

from palier.catalog.models import get_catalog
from palier.documents.snapshot import ReportSnapshot, SnapshotMeter, parse_snapshot

REQUIRED_METER_KINDS = ("electricity", "gas", "water_cold")
REQUIRED_SURFACES = ("floor", "walls", "ceiling")


class FinalisingIssue(NamedTuple):
    code: str
    target: str | None = None
    """The id of the party, room, item, meter or key entry, or the kind of an absent meter."""


def is_blank(text: str | None) -> bool:
    return not (text or "").strip()


def find_report_issues(snapshot: ReportSnapshot) -> Iterator[FinalisingIssue]:
    address = (snapshot.property.address_line1, snapshot.property.postcode, snapshot.property.city)
    if any(map(is_blank, address)):
        yield FinalisingIssue("property_address_missing")
    is_move_in_known = snapshot.move_in_report_date or snapshot.has_no_move_in_report
    if snapshot.type == "move_out" and not is_move_in_known:
        yield FinalisingIssue("move_in_date_missing")


def find_party_issues(snapshot: ReportSnapshot) -> Iterator[FinalisingIssue]:
    for role in ("tenant", "landlord"):
        if not any(party.role == role for party in snapshot.parties):
            yield FinalisingIssue(f"{role}_missing")
    principal_ids = {party.id for party in snapshot.parties if party.role != "representative"}
    for party in snapshot.parties:
        target = str(party.id)
        if is_blank(party.full_name):
            yield FinalisingIssue("party_name_missing", target)
        if party.role == "landlord" and is_blank(party.address):
            yield FinalisingIssue("landlord_address_missing", target)
        if party.role == "representative":
            if party.represented_party_id not in principal_ids:
                yield FinalisingIssue("represented_party_missing", target)
            if is_blank(party.address) and is_blank(snapshot.team.address):
                yield FinalisingIssue("agent_address_missing", target)
        if (
            party.role == "tenant"
            and snapshot.type == "move_out"
            and is_blank(party.forwarding_address)
            and not party.is_forwarding_address_withheld
        ):
            yield FinalisingIssue("forwarding_address_missing", target)


def find_room_issues(snapshot: ReportSnapshot) -> Iterator[FinalisingIssue]:
    if not snapshot.rooms:
        yield FinalisingIssue("room_missing")
    indoor_types = {room_type.key for room_type in get_catalog().room_types if room_type.is_indoor}
    for room in snapshot.rooms:
        if room.room_type in indoor_types:
            for surface in REQUIRED_SURFACES:
                if not any(item.category == surface for item in room.items):
                    yield FinalisingIssue(f"{surface}_missing", str(room.id))
        for item in room.items:
            if item.condition is None and not item.is_missing:
                yield FinalisingIssue("item_condition_missing", str(item.id))


def is_meter_complete(meter: SnapshotMeter) -> bool:
    if meter.status != "read":
        return meter.status is not None
    return meter.value is not None and (meter.tariff == "base" or meter.off_peak_value is not None)


def find_meter_issues(snapshot: ReportSnapshot) -> Iterator[FinalisingIssue]:
    for kind in REQUIRED_METER_KINDS:
        if not any(meter.kind == kind for meter in snapshot.meters):
            yield FinalisingIssue("meter_missing", kind)
    for meter in snapshot.meters:
        if not is_meter_complete(meter):
            yield FinalisingIssue("meter_reading_missing", str(meter.id))


def find_key_issues(snapshot: ReportSnapshot) -> Iterator[FinalisingIssue]:
    for key_entry in snapshot.key_entries:
        if is_blank(key_entry.purpose):
            yield FinalisingIssue("key_purpose_missing", str(key_entry.id))


def find_finalising_issues(snapshot: ReportSnapshot) -> list[FinalisingIssue]:
    return [
        *find_report_issues(snapshot),
        *find_party_issues(snapshot),
        *find_room_issues(snapshot),
        *find_meter_issues(snapshot),
        *find_key_issues(snapshot),
    ]


def parse_finalised_snapshot(content: str) -> ReportSnapshot:
    """Check the structure and the finalising rules. Raises `ValueError`."""
    snapshot = parse_snapshot(content)
    if issues := find_finalising_issues(snapshot):
        codes = ", ".join(sorted({issue.code for issue in issues}))
        raise ValueError(f"The snapshot is incomplete: {codes}.")
    return snapshot
