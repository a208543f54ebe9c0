"""Infers what an extract does not state: its main city, bounds, districts and time zone."""

from zoneinfo import ZoneInfo

import shapely

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.builder.features import NamedFeature, Road, convert_point
from lipat.geo.distance import METERS_PER_DEGREE, measure_great_circles, stack_points
from lipat.geo.types import Bounds

BOUNDS_MARGIN_DEGREES = 0.001
CITY_CENTER_RADIUS_METERS = 3_000
TOWN_RADIUS_DEGREES = 2_500 / METERS_PER_DEGREE

# The first box that contains the center applies. The boxes approximate provincial borders.
TIME_ZONE_BOXES = (
    (Bounds(south=-9.0, west=125.7, north=3.0, east=141.1), "Asia/Jayapura"),  # Maluku and Papua
    (Bounds(south=-11.1, west=114.45, north=5.0, east=127.0), "Asia/Makassar"),  # Bali to Sulawesi
    (Bounds(south=-9.0, west=94.9, north=6.1, east=114.45), "Asia/Jakarta"),  # Sumatra to Central Kalimantan
)


def infer_time_zone(center: Point) -> ZoneInfo | None:
    return next((ZoneInfo(key) for box, key in TIME_ZONE_BOXES if box.contains_point(center)), None)


def measure_bounds(roads: list[Road]) -> Bounds:
    west, south, east, north = shapely.total_bounds([road.line for road in roads]).tolist()
    return Bounds(
        south - BOUNDS_MARGIN_DEGREES,
        west - BOUNDS_MARGIN_DEGREES,
        north + BOUNDS_MARGIN_DEGREES,
        east + BOUNDS_MARGIN_DEGREES,
    )


def find_midpoint(bounds: Bounds) -> Point:
    return Point((bounds.south + bounds.north) / 2, (bounds.west + bounds.east) / 2)


def find_main_city(localities: list[NamedFeature], landmarks: list[NamedFeature]) -> NamedFeature | None:
    """Prefer a city to a town, a mapped center to a boundary, and then the center with the most landmarks."""
    positions = stack_points([landmark.find_center() for landmark in landmarks])

    def rank_locality(locality: NamedFeature) -> tuple[bool, bool, int]:
        distances = measure_great_circles(stack_points([locality.find_center()]), positions)
        landmark_count = int((distances <= CITY_CENTER_RADIUS_METERS).sum())
        return locality.kind is PlaceKind.CITY, locality.geometry.area == 0, landmark_count

    return max(_filter_kinds(localities, PlaceKind.CITY, PlaceKind.TOWN), key=rank_locality, default=None)


def select_districts(localities: list[NamedFeature]) -> list[NamedFeature]:
    """Use kecamatan where they are mapped, towns outside those, and villages far from both."""
    districts: list[NamedFeature] = []
    for kind in (PlaceKind.DISTRICT, PlaceKind.TOWN, PlaceKind.NEIGHBORHOOD):
        coverage = shapely.STRtree(
            [district.geometry.buffer(0 if district.geometry.area else TOWN_RADIUS_DEGREES) for district in districts]
        )
        districts += [
            locality
            for locality in _filter_kinds(localities, kind)
            if not coverage.query(convert_point(locality.find_center()), "intersects").size
        ]
    return districts


def _filter_kinds(localities: list[NamedFeature], *kinds: PlaceKind) -> list[NamedFeature]:
    return [locality for locality in localities if locality.kind in kinds]
