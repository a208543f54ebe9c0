"""How well known each kind of place is, from 0 to 1. It orders search results, suggestions and map labels."""

import math

from shapely.geometry.base import BaseGeometry

from lipat.domain.place_kind import PlaceKind
from lipat.geo.builder.features import RoadKind
from lipat.geo.distance import METERS_PER_DEGREE
from lipat.geo.types import LOCALITY_KINDS

MAJOR_PROMINENCE = 0.6
MEDIUM_PROMINENCE = 0.3
MAX_AREA_BONUS = 0.25
MAX_BONUS_AREA_SQUARE_METERS = 50_000
ALTERNATIVE_NAME_BONUS = 0.12

PLACE_PROMINENCE = {
    PlaceKind.CITY: 1.0,
    PlaceKind.TOWN: 0.9,
    PlaceKind.DISTRICT: 0.9,
    PlaceKind.NEIGHBORHOOD: 0.7,
    PlaceKind.AIRPORT: 0.6,
    PlaceKind.MALL: 0.6,
    PlaceKind.STATION: 0.6,
    PlaceKind.CAMPUS: 0.45,
    PlaceKind.HOSPITAL: 0.45,
    PlaceKind.ATTRACTION: 0.4,
    PlaceKind.MARKET: 0.35,
    PlaceKind.TERMINAL: 0.35,
    PlaceKind.PARK: 0.3,
    PlaceKind.ESTATE: 0.25,
    PlaceKind.HOTEL: 0.25,
    PlaceKind.SCHOOL: 0.2,
    PlaceKind.SPORTS: 0.2,
    PlaceKind.WORSHIP: 0.2,
    PlaceKind.OFFICE: 0.15,
    PlaceKind.FOOD: 0.1,
    PlaceKind.SHOP: 0.1,
    PlaceKind.OTHER: 0.05,
}

STREET_PROMINENCE: dict[RoadKind, float] = {
    "motorway": 0.1,
    "trunk": 0.7,
    "primary": 0.7,
    "secondary": 0.6,
    "tertiary": 0.5,
    "minor": 0.25,
    "service": 0.15,
    "path": 0.1,
}


def estimate_prominence(kind: PlaceKind, geometry: BaseGeometry, name_count: int) -> float:
    """A landmark is better known when it is large or has several names."""
    if kind in LOCALITY_KINDS:
        return PLACE_PROMINENCE[kind]
    area_ratio = min(geometry.area * METERS_PER_DEGREE**2 / MAX_BONUS_AREA_SQUARE_METERS, 1)
    name_bonus = ALTERNATIVE_NAME_BONUS if name_count > 1 else 0
    return PLACE_PROMINENCE[kind] + MAX_AREA_BONUS * math.sqrt(area_ratio) + name_bonus
