"""Maps OpenStreetMap tags to names and kinds."""

import re
from collections.abc import Mapping
from typing import TypeVar

from lipat.domain.place_kind import PlaceKind
from lipat.geo.builder.features import AreaKind, RoadKind

Kind = TypeVar("Kind")
# A rule is (key, values, kind). The first matching rule applies.
Rule = tuple[str, set[str], Kind]
ANY_VALUE: set[str] = set()

NAME_KEYS = ("name", "name:id", "alt_name", "short_name", "loc_name", "old_name", "official_name", "name:en")
# Names such as "RW 02", "Blok C" and "12" recur in every neighborhood and identify nothing.
NONSPECIFIC_NAME_PATTERN = re.compile(r"(?:(?:rt|rw)[\W\d]*)+|(?:blok )?[a-z]?[\W\d]*", re.IGNORECASE)
# A boundary is named "Kota Bandung" where its center node is named "Bandung".
LOCALITY_PREFIX_PATTERNS = {
    PlaceKind.CITY: re.compile(r"^Kota "),
    PlaceKind.DISTRICT: re.compile(r"^(?:Kecamatan|Kec\.) "),
    PlaceKind.NEIGHBORHOOD: re.compile(r"^(?:Kelurahan|Kel\.|Desa|Ds\.) "),
}
# In Indonesia, admin_level 5 is a kota or kabupaten, 6 a kecamatan, and 7 a kelurahan or desa.
KINDS_BY_ADMIN_LEVEL = {"5": PlaceKind.CITY, "6": PlaceKind.DISTRICT, "7": PlaceKind.NEIGHBORHOOD}

ROAD_RULES: list[Rule[RoadKind]] = [
    ("highway", {"residential", "living_street", "unclassified", "road"}, "minor"),
    ("highway", {"service"}, "service"),
    ("highway", {"tertiary", "tertiary_link"}, "tertiary"),
    ("highway", {"secondary", "secondary_link"}, "secondary"),
    ("highway", {"primary", "primary_link"}, "primary"),
    ("highway", {"trunk", "trunk_link"}, "trunk"),
    ("highway", {"motorway", "motorway_link"}, "motorway"),
    ("highway", {"path", "track", "footway", "pedestrian", "cycleway", "steps"}, "path"),
]

WATERWAY_RULES: list[Rule[str]] = [("waterway", {"river"}, "river"), ("waterway", {"stream", "canal"}, "stream")]

AREA_RULES: list[Rule[AreaKind]] = [
    ("natural", {"water"}, "water"),
    ("landuse", {"reservoir", "basin"}, "water"),
    ("leisure", {"park", "garden", "pitch", "golf_course", "playground", "stadium"}, "park"),
    ("landuse", {"grass", "cemetery", "recreation_ground", "village_green"}, "park"),
    ("natural", {"wood"}, "forest"),
    ("landuse", {"forest"}, "forest"),
    ("amenity", {"university", "college", "school"}, "campus"),
    ("amenity", {"hospital"}, "hospital"),
    ("aeroway", {"aerodrome"}, "airport"),
    ("shop", {"mall"}, "commercial"),
    ("landuse", {"commercial", "retail"}, "commercial"),
    ("landuse", {"industrial", "railway"}, "industrial"),
    ("landuse", {"residential"}, "built_up"),
]

PLACE_RULES: list[Rule[PlaceKind | None]] = [
    ("place", {"city"}, PlaceKind.CITY),
    ("place", {"town"}, PlaceKind.TOWN),
    ("place", {"subdistrict", "district", "borough"}, PlaceKind.DISTRICT),
    ("place", {"village", "suburb", "quarter"}, PlaceKind.NEIGHBORHOOD),
    ("place", {"neighbourhood", "hamlet"}, PlaceKind.ESTATE),
    ("aeroway", {"aerodrome"}, PlaceKind.AIRPORT),
    ("railway", {"station", "halt"}, PlaceKind.STATION),
    ("amenity", {"bus_station", "ferry_terminal"}, PlaceKind.TERMINAL),
    # Stops and street furniture repeat the name of a street or landmark beside them.
    ("public_transport", {"stop_position", "platform"}, None),
    ("highway", ANY_VALUE, None),
    ("amenity", {"bench", "toilets", "waste_disposal", "parking_entrance", "bicycle_rental", "shelter"}, None),
    ("amenity", {"university", "college"}, PlaceKind.CAMPUS),
    ("amenity", {"school", "kindergarten"}, PlaceKind.SCHOOL),
    ("amenity", {"hospital"}, PlaceKind.HOSPITAL),
    ("shop", {"mall"}, PlaceKind.MALL),
    ("amenity", {"marketplace"}, PlaceKind.MARKET),
    ("amenity", {"place_of_worship"}, PlaceKind.WORSHIP),
    ("amenity", {"restaurant", "cafe", "fast_food", "food_court", "ice_cream", "bar"}, PlaceKind.FOOD),
    ("tourism", {"hotel", "guest_house", "hostel", "motel"}, PlaceKind.HOTEL),
    ("tourism", {"attraction", "museum", "zoo", "theme_park", "gallery"}, PlaceKind.ATTRACTION),
    ("historic", {"monument"}, PlaceKind.ATTRACTION),
    ("leisure", {"park", "garden"}, PlaceKind.PARK),
    ("leisure", {"stadium", "sports_centre", "pitch", "swimming_pool", "golf_course"}, PlaceKind.SPORTS),
    ("landuse", {"residential"}, PlaceKind.ESTATE),
    ("building", {"apartments", "dormitory"}, PlaceKind.ESTATE),
    ("amenity", {"bank", "police", "post_office", "townhall", "courthouse"}, PlaceKind.OFFICE),
    ("office", ANY_VALUE, PlaceKind.OFFICE),
    ("shop", ANY_VALUE, PlaceKind.SHOP),
    ("building", {"school", "kindergarten"}, PlaceKind.SCHOOL),
    ("building", {"mosque", "church", "temple"}, PlaceKind.WORSHIP),
    *((key, ANY_VALUE, None) for key in ("junction", "railway", "waterway")),
    ("man_made", {"surveillance", "communications_tower"}, None),
    ("name", ANY_VALUE, PlaceKind.OTHER),
]

# For a place whose tags do not state its kind.
KINDS_BY_FIRST_WORD = {
    "Universitas": PlaceKind.CAMPUS,
    "Institut": PlaceKind.CAMPUS,
    "Politeknik": PlaceKind.CAMPUS,
    "Apartemen": PlaceKind.ESTATE,
    "Perumahan": PlaceKind.ESTATE,
    "Hotel": PlaceKind.HOTEL,
    "Masjid": PlaceKind.WORSHIP,
    "Pasar": PlaceKind.MARKET,
}


def classify_tags(tags: Mapping[str, str], rules: list[Rule[Kind]]) -> Kind | None:
    matches = (kind for key, values, kind in rules if key in tags and (values is ANY_VALUE or tags[key] in values))
    return next(matches, None)


def classify_place(tags: Mapping[str, str]) -> PlaceKind | None:
    if tags.get("boundary") == "administrative":
        return KINDS_BY_ADMIN_LEVEL.get(tags.get("admin_level", ""))
    kind = classify_tags(tags, PLACE_RULES)
    return KINDS_BY_FIRST_WORD.get(tags["name"].partition(" ")[0], kind) if kind is PlaceKind.OTHER else kind


def read_names(tags: Mapping[str, str]) -> tuple[str, ...]:
    """Return the display name, then the alternative names."""
    names = (name.strip() for key in NAME_KEYS if key in tags for name in tags[key].split(";"))
    return tuple(dict.fromkeys(name for name in names if not NONSPECIFIC_NAME_PATTERN.fullmatch(name)))
