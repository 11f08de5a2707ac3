from datetime import date

from palier.analysis.schemas import ItemProposal
from palier.reports.models import (
    Cleanliness,
    ItemCategory,
    MeterKind,
    MeterStatus,
    WorkingOrder,
)
from palier.schemas import ApiModel


class ImportedItem(ItemProposal):
    catalog_key: str | None = None
    category: ItemCategory = "equipment"
    materials: list[str] = []
    """Catalog keys, like `defects`. Only a Palier document has them."""
    defects: list[str] = []
    cleanliness: Cleanliness | None = None
    working_order: WorkingOrder | None = None
    is_blank: bool = False
    """True for a printed row of a form in which nothing was filled."""


class ImportedRoom(ApiModel):
    name: str
    room_type: str
    items: list[ImportedItem]


class ImportedMeter(ApiModel):
    kind: MeterKind
    status: MeterStatus = "read"
    value: float | None = None
    """The only reading, or the peak reading."""
    off_peak_value: float | None = None
    unit: str = ""
    meter_number: str = ""
    location: str = ""


class ImportedKey(ApiModel):
    label: str
    purpose: str = ""
    count: int


class ImportedReport(ApiModel):
    rooms: list[ImportedRoom] = []
    inspection_date: date | None = None
    meters: list[ImportedMeter] = []
    keys: list[ImportedKey] = []
    is_exact: bool = False
    """True when the values come from the snapshot attached to a Palier document."""
