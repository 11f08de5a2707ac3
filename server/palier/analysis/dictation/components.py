"""How catalog items relate: which can be a component or the material of another."""

from palier.analysis.dictation.phrases import Kind, Phrase
from palier.catalog.lookup import build_lookup_key

ROOM_SURFACE_KEYS = {"floor", "walls", "ceiling"}
SURFACE_KEYS = {*ROOM_SURFACE_KEYS, "wall_tiles"}
ROOM_FIXTURE_KEYS = {*SURFACE_KEYS, "baseboards", "door", "window", "radiator"}
"""What a dictation lists first after the name of a room."""
HOST_KEYS = {*SURFACE_KEYS, "door", "window", "bathtub", "shower", "sink", "washbasin"}
"""What another item is fixed to, and then named after in English."""
BEDDING_KEYS = {"mattress", "bed_base"}
"""Listed on their own even in "lit avec matelas"."""
FITTING_KEYS = {"drain", "flush"}
"""Components that are listed on their own as soon as they have a condition."""
CATEGORY_KEYS = {"dishes", "cutlery", "utensils", "outlets"}
"""Items whose name may also be the heading of a list."""

DOORS = {"door", "front_door", "garage_door", "gate", "french_window", "mailbox"}
WINDOWS = {"window", "french_window", "skylight", "shutters", "blinds"}
STORAGE = {
    *("closet", "cabinets", "wardrobe", "dresser", "sideboard", "vanity_unit", "sink_cabinet"),
    *("bathroom_cabinet", "tv_stand", "shoe_cabinet", "bedside_table", "desk"),
}
APPLIANCES = {
    *("oven", "cooker", "refrigerator", "freezer", "dishwasher", "microwave", "hood"),
    *("washing_machine", "tumble_dryer"),
}
BASINS = {"sink", "washbasin", "bathtub", "shower", "shower_tray", "bidet", "toilet_bowl"}
LIGHTS = {"lighting", "lamp", "wall_light", "spotlight"}
TILED = {"floor", "walls", "wall_tiles", "worktop", "splashback", "steps", "shower", "bathtub"}

OWNERS_BY_COMPONENT = {
    "door": STORAGE | APPLIANCES | {"shower", "mailbox", "electrical_panel"},
    "handle": DOORS | WINDOWS | STORAGE | APPLIANCES | {"pan", "frying_pan", "kettle", "taps"},
    "lock": DOORS | WINDOWS | STORAGE,
    "peephole": DOORS,
    "shelves": STORAGE | APPLIANCES | {"shelves"},
    "curtain_rail": STORAGE,
    "mirror": {"wardrobe", "closet", "bathroom_cabinet"},
    "seals": BASINS | APPLIANCES | WINDOWS | TILED | {"taps", "shower_screen"},
    "steps": {"steps"},
    "drain": BASINS,
    "taps": {"radiator"},
    "thermostat": {"radiator", "oven", "towel_heater", "water_heater"},
    "lighting": APPLIANCES | {"mirror"},
    "light_bulb": LIGHTS | APPLIANCES | {"mirror"},
    "switch": {"lamp", "hood", "shutters"},
    "freezer": {"refrigerator"},
    "blinds": {"skylight"},
    "toilet_seat": {"shoe_cabinet", "desk"},  # French "abattant" is also a flap.
    "mouldings": {"ceiling"},
    "flush": {"toilet_bowl"},
    "cutlery": {"dishwasher"},
    "bowl": {"sink", "toilet_bowl"},
    "cushion": {"sofa", "armchair", "chair"},
    "remote_control": {"television", "air_conditioner", "shutters", "garage_door", "gate"},
}

STANDALONE_TERMS = {
    *("plafonnier", "lustre", "suspension", "luminaire", "point lumineu", "bibliotheque"),
    *("mitigeur", "melangeur", "ceiling light", "pendant light", "light fitting", "chandelier"),
    *("bookcase", "bookshelf", "mixer tap"),
}
"""Lookup keys of the synonyms that never name a component, unlike "lumière" or "shelf"."""
SINGLE_DOOR_KEYS = APPLIANCES - {"refrigerator", "cooker"}

SURFACE_PARTS = {"lame", "latte", "dalle", "carreau", "seuil", "board", "plank", "panel", "surface"}
TILE_TERMS = {"carrelage", "faience", "tile", "tiling"}
PAINT_TERMS = {"peinture", "paint", "paintwork"}
LAMINATE_TERMS = {"stratifie", "laminate"}


def can_cover(covering: Phrase, owner_key: str | None) -> bool:
    term = build_lookup_key(covering.text)
    if term in TILE_TERMS:
        return owner_key in TILED and (covering.item_key, owner_key) != ("wall_tiles", "floor")
    if term in PAINT_TERMS:
        return owner_key != "floor"
    if term in LAMINATE_TERMS:
        return owner_key in {*STORAGE, "floor", "worktop", "splashback", "table", "shelves"}
    covered_keys = {"floor", "steps"} if covering.item_key == "floor" else {"walls", "ceiling"}
    return owner_key in covered_keys


def can_belong_to(noun: Phrase, owner_key: str | None, quantity: int = 1) -> bool:
    """`owner_key` is None for an item outside the catalog."""
    if noun.kind == Kind.COVERING:
        return can_cover(noun, owner_key)
    if noun.kind == Kind.PART:
        return owner_key not in SURFACE_KEYS or build_lookup_key(noun.text) in SURFACE_PARTS
    if build_lookup_key(noun.text) in STANDALONE_TERMS:
        return False
    if noun.item_key == "door" and quantity > 1 and owner_key in SINGLE_DOOR_KEYS:
        return False
    return owner_key in OWNERS_BY_COMPONENT.get(noun.item_key or "", ())
