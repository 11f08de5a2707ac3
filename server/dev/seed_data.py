"""Fictional properties, contacts and a draft for a development team."""

from typing import Any

from sqlmodel import Session

from palier.auth.models import Account
from palier.catalog.models import get_catalog
from palier.directory.models import Contact, ContactRole, Property, PropertyType
from palier.reports.models import Item, MeterKind, MeterReading, Report, ReportParty, Room
from palier.sync.cursor import save_synced_row
from palier.sync.rows import SyncedRow
from palier.teams.models import Team

PROPERTIES: list[tuple[str, str, str, PropertyType, float, int]] = [
    ("14 rue des Lilas", "69003", "Lyon", "flat", 46.0, 2),
    ("8 quai des Tanneurs", "34090", "Montpellier", "flat", 27.5, 1),
    ("27 avenue du Parc", "06100", "Nice", "house", 104.0, 5),
]
# The telephone numbers are in a range that ARCEP reserves for fiction.
CONTACTS: list[tuple[str, ContactRole, str, str, str | None]] = [
    ("Camille Moreau", "tenant", "camille@example.com", "06 39 98 12 34", None),
    (
        "Hélène Garnier",
        "landlord",
        "helene@example.com",
        "06 39 98 56 78",
        "5 rue Neuve, 69002 Lyon",
    ),
    ("Yanis Benali", "tenant", "yanis@example.com", "06 39 98 90 12", None),
]
ROOM_TYPES = ["entrance", "living_room", "kitchen", "bedroom", "bathroom"]
INSPECTED_ROOM_COUNT = 2
METER_UNITS: dict[MeterKind, str] = {"electricity": "kWh", "water_cold": "m³", "gas": "m³"}


def build_rooms(report: Report) -> list[SyncedRow]:
    catalog = get_catalog()
    room_types = {room_type.key: room_type for room_type in catalog.room_types}
    items = {item.key: item for item in catalog.items}
    rows: list[SyncedRow] = []
    for room_index, key in enumerate(ROOM_TYPES):
        name = room_types[key].name.fr
        room = Room(
            team_id=report.team_id, report_id=report.id, name=name, room_type=key, order=room_index
        )
        rows.append(room)
        rows += [
            Item(
                team_id=report.team_id,
                room_id=room.id,
                name=items[item_key].name.fr,
                catalog_key=item_key,
                category=items[item_key].category,
                order=item_index,
                condition="good" if room_index < INSPECTED_ROOM_COUNT else None,
            )
            for item_index, item_key in enumerate(room_types[key].default_items)
        ]
    return rows


def build_draft(rental_property: Property, tenant: Contact, landlord: Contact) -> list[SyncedRow]:
    report = Report(team_id=rental_property.team_id, property_id=rental_property.id, type="move_in")
    in_report: dict[str, Any] = {"team_id": report.team_id, "report_id": report.id}
    return [
        report,
        ReportParty(**in_report, contact_id=tenant.id, role="tenant", order=0),
        ReportParty(**in_report, contact_id=landlord.id, role="landlord", order=1),
        *build_rooms(report),
        *(
            MeterReading(**in_report, kind=kind, unit=unit, order=index)
            for index, (kind, unit) in enumerate(METER_UNITS.items())
        ),
    ]


def add_sample_data(session: Session, team: Team, owner: Account) -> None:
    team.address = "2 place du Marché\n69001 Lyon"
    properties = [
        Property(
            team_id=team.id,
            address_line1=street,
            postcode=postcode,
            city=city,
            type=property_type,
            surface_m2=surface_m2,
            room_count=room_count,
        )
        for street, postcode, city, property_type, surface_m2, room_count in PROPERTIES
    ]
    contacts = [
        Contact(
            team_id=team.id, full_name=name, role=role, email=email, phone=phone, address=address
        )
        for name, role, email, phone, address in CONTACTS
    ]
    for row in [*properties, *contacts, *build_draft(properties[0], contacts[0], contacts[1])]:
        row.created_by = owner.id
        save_synced_row(session, row)
