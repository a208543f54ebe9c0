"""The output of both source readers. Geometries have x = longitude and y = latitude."""

from dataclasses import dataclass
from typing import Literal
from zoneinfo import ZoneInfo

import shapely
from shapely.geometry.base import BaseGeometry

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.types import Bounds, FloatArray

RoadKind = Literal["motorway", "trunk", "primary", "secondary", "tertiary", "minor", "service", "path"]
AreaKind = Literal["built_up", "forest", "industrial", "airport", "commercial", "campus", "hospital", "park", "water"]

COORDINATE_DECIMALS = 7


@dataclass(frozen=True, slots=True)
class Road:
    """`names` has the display name first. A one-way road runs in the order of its coordinates."""

    names: tuple[str, ...]
    kind: RoadKind
    line: shapely.LineString
    is_routable: bool
    is_one_way: bool


@dataclass(frozen=True, slots=True)
class NamedFeature:
    """A locality or a landmark, as a point or a polygon. `prominence` is in [0, 1]."""

    names: tuple[str, ...]
    kind: PlaceKind
    geometry: BaseGeometry
    prominence: float
    # A mapped center, such as a city's main square, which overrides the center of `geometry`.
    center: Point | None = None

    def find_center(self) -> Point:
        if self.center:
            return self.center
        centroid = self.geometry.centroid
        center = centroid if self.geometry.intersects(centroid) else self.geometry.representative_point()
        return Point(round(center.y, COORDINATE_DECIMALS), round(center.x, COORDINATE_DECIMALS))


@dataclass(frozen=True, slots=True)
class Shape:
    """A line or polygon of a tile layer."""

    layer: Literal["areas", "waterways", "railways", "roads"]
    kind: str
    geometry: BaseGeometry
    name: str | None = None


@dataclass(frozen=True)
class RegionFeatures:
    name: str
    time_zone: ZoneInfo | None
    center: Point
    bounds: Bounds
    roads: list[Road]
    localities: list[NamedFeature]
    # The localities that an address may show as its district.
    districts: list[NamedFeature]
    landmarks: list[NamedFeature]
    shapes: list[Shape]


def convert_point(point: Point) -> shapely.Point:
    return shapely.Point(point.lng, point.lat)


def extract_positions(geometry: BaseGeometry) -> FloatArray:
    return shapely.get_coordinates(geometry)[:, ::-1].round(COORDINATE_DECIMALS)
