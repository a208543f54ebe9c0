"""Which OpenStreetMap ways a motorcycle may use, and in which direction."""

from collections.abc import Mapping
from typing import Literal

ROUTABLE_HIGHWAYS = frozenset(
    {"trunk", "primary", "secondary", "tertiary", "unclassified", "residential", "living_street", "service", "road"}
)
OPT_IN_HIGHWAYS = frozenset({"path", "track"})
# Ordered from the most specific key to the least.
ACCESS_KEYS = ("motorcycle", "motor_vehicle", "vehicle", "access")
ALLOWING_VALUES = frozenset({"yes", "designated", "permissive", "destination"})
DENYING_VALUES = frozenset({"no", "private", "military"})


def is_routable(tags: Mapping[str, str]) -> bool:
    access = next((tags[key] for key in ACCESS_KEYS if key in tags), None)
    if tags.get("toll") == "yes" or access in DENYING_VALUES:
        return False
    highway = tags["highway"].removesuffix("_link")
    return highway in ROUTABLE_HIGHWAYS or (highway in OPT_IN_HIGHWAYS and tags.get("motorcycle") in ALLOWING_VALUES)


def read_direction(tags: Mapping[str, str]) -> Literal["forward", "backward", "both"]:
    default = "yes" if tags.get("junction") == "roundabout" else "no"
    one_way = tags.get("oneway:motorcycle", tags.get("oneway", default))
    if one_way == "-1":
        return "backward"
    return "forward" if one_way in {"yes", "true", "1"} else "both"
