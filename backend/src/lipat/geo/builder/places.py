"""Builds the place table and its reverse lookup anchors."""

import numpy as np
import shapely

from lipat.domain.place_kind import PlaceKind
from lipat.domain.point import Point
from lipat.geo.builder.features import NamedFeature, RegionFeatures, extract_positions
from lipat.geo.builder.merging import merge_streets
from lipat.geo.distance import METERS_PER_DEGREE, stack_points
from lipat.geo.reverse_lookup import DistrictGrid
from lipat.geo.storage import LookupTables, PlaceRecord
from lipat.geo.types import LOCALITY_KINDS, Place

ANCHOR_SPACING_DEGREES = 30 / METERS_PER_DEGREE
# Addresses often name an adjacent locality, so each one extends past its boundary or its center.
BOUNDARY_MARGIN_METERS = 300
LOCALITY_RADIUS_METERS = {
    PlaceKind.CITY: 12_000,
    PlaceKind.TOWN: 4_000,
    PlaceKind.DISTRICT: 2_000,
    PlaceKind.NEIGHBORHOOD: 1_200,
}


def build_places(features: RegionFeatures, grid: DistrictGrid) -> tuple[list[PlaceRecord], LookupTables]:
    locality_tree = shapely.STRtree([_buffer_locality(locality) for locality in features.localities])
    records: list[PlaceRecord] = []
    anchor_points: list[Point] = []
    anchor_places: list[int] = []
    for feature in [*features.localities, *features.landmarks, *merge_streets(features.roads)]:
        points = [point for point in _sample_points(feature) if features.bounds.contains_point(point)]
        if not points:
            continue
        if feature.kind not in LOCALITY_KINDS:
            anchor_points += points
            anchor_places += [len(records)] * len(points)
        center = _find_central_point(points)
        district = grid.find_district(center).name
        nearby = locality_tree.query(shapely.multipoints(stack_points(points)[:, ::-1]), "intersects")
        localities = sorted({district, *(features.localities[index].names[0] for index in nearby)})
        place = Place(feature.names[0], district, feature.kind, center.lat, center.lng)
        records.append(PlaceRecord(place, round(feature.prominence, 3), feature.names[1:], tuple(localities)))
    return records, LookupTables(grid.cells, stack_points(anchor_points), np.array(anchor_places, dtype=np.int32))


def _buffer_locality(locality: NamedFeature) -> shapely.Geometry:
    meters = BOUNDARY_MARGIN_METERS if locality.geometry.area else LOCALITY_RADIUS_METERS[locality.kind]
    return locality.geometry.buffer(meters / METERS_PER_DEGREE)


def _sample_points(feature: NamedFeature) -> list[Point]:
    if feature.kind is not PlaceKind.STREET:
        return [feature.find_center()]
    lines = feature.geometry.simplify(ANCHOR_SPACING_DEGREES / 10).segmentize(ANCHOR_SPACING_DEGREES)
    return [Point(*position) for position in extract_positions(lines).tolist()]


def _find_central_point(points: list[Point]) -> Point:
    positions = stack_points(points)
    return points[int(np.linalg.norm(positions - positions.mean(axis=0), axis=1).argmin())]
