"""Each `*Fields` model lists the fields that a device may write."""

from typing import Literal

from sqlmodel import Field

from palier.columns import MAX_INTEGER, json_field, text_field
from palier.schemas import ApiModel, UserText
from palier.sync.rows import SyncedRow

PropertyType = Literal["flat", "house", "other"]
SupplyMode = Literal["individual", "collective"]
EnergySource = Literal["electricity", "gas", "oil", "wood", "heat_pump", "district", "other"]
ContactRole = Literal["tenant", "landlord", "agent", "other"]


class PropertyFields(ApiModel):
    address_line1: UserText = text_field()
    address_line2: UserText | None = text_field(default=None)
    postcode: str = text_field(pattern="^[0-9]{5}$")
    city: UserText = text_field()
    type: PropertyType = text_field(default="flat")
    surface_m2: float | None = Field(default=None, gt=0)
    room_count: int | None = Field(default=None, ge=1, le=MAX_INTEGER)
    is_furnished: bool = False
    floor_number: UserText | None = text_field(default=None)
    door_number: UserText | None = text_field(default=None)
    heating_mode: SupplyMode | None = text_field(default=None)
    heating_energy: EnergySource | None = text_field(default=None)
    hot_water_mode: SupplyMode | None = text_field(default=None)
    hot_water_energy: EnergySource | None = text_field(default=None)
    notes: UserText | None = text_field(default=None)


class Property(PropertyFields, SyncedRow, table=True):
    pass


class ContactFields(ApiModel):
    full_name: UserText = text_field()
    role: ContactRole = text_field(default="other")
    is_company: bool = False
    email: UserText | None = text_field(default=None)
    phone: UserText | None = text_field(default=None)
    address: UserText | None = text_field(default=None)


class Contact(ContactFields, SyncedRow, table=True):
    pass


class RoomTemplateFields(ApiModel):
    name: UserText = text_field()
    room_type: UserText = text_field(default="other")
    default_items: list[UserText] = json_field(default=[])


class RoomTemplate(RoomTemplateFields, SyncedRow, table=True):
    __tablename__ = "room_template"
