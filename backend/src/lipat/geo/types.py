from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.int32]
BoolArray = NDArray[np.bool_]

LOCALITY_KINDS = frozenset({PlaceKind.CITY, PlaceKind.TOWN, PlaceKind.DISTRICT, PlaceKind.NEIGHBORHOOD})


@dataclass(frozen=True, slots=True)
class Bounds:
    south: float
    west: float
    north: float
    east: float

    def contains_point(self, point: Point) -> bool:
        return self.south <= point.lat <= self.north and self.west <= point.lng <= self.east


class District(NamedTuple):
    name: str
    center: Point


@dataclass(frozen=True, slots=True)
class Place:
    name: str
    district: str
    kind: PlaceKind
    lat: float
    lng: float


@dataclass(frozen=True, slots=True)
class Route:
    distance_meters: int
    polyline: list[Point]
