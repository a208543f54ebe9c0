"""Chooses the features of the tile set and the first zoom level that contains each."""

from collections import defaultdict
from dataclasses import dataclass

import shapely
from shapely.geometry.base import BaseGeometry

from lipat.domain.place_kind import PlaceKind
from lipat.geo.builder.features import NamedFeature, RegionFeatures, Shape, convert_point
from lipat.geo.builder.prominence import MAJOR_PROMINENCE, MEDIUM_PROMINENCE
from lipat.geo.types import LOCALITY_KINDS

MIN_ZOOM = 9
MAX_ZOOM = 14
# Kinds that are absent here start at MIN_ZOOM.
SHAPE_MIN_ZOOMS = {
    "tertiary": 10,
    "minor": 12,
    "stream": 12,
    "campus": 11,
    "hospital": 12,
    "commercial": 12,
    "service": 14,
    "path": 14,
}
LOCALITY_DISPLAY_ZOOMS = {PlaceKind.CITY: 10, PlaceKind.TOWN: 10, PlaceKind.DISTRICT: 12, PlaceKind.NEIGHBORHOOD: 14}


@dataclass(frozen=True, slots=True)
class TileFeature:
    layer: str
    properties: tuple[tuple[str, str | int], ...]
    geometry: BaseGeometry
    min_zoom: int


def list_tile_features(features: RegionFeatures) -> list[TileFeature]:
    roads = [Shape("roads", road.kind, road.line, road.names[0] if road.names else None) for road in features.roads]
    areas = [shape for shape in features.shapes if shape.layer == "areas"]
    lines = _merge_lines([*(shape for shape in features.shapes if shape.layer != "areas"), *roads])
    labels = sorted(
        [*features.localities, *features.landmarks], key=lambda label: (_choose_display_zoom(label), -label.prominence)
    )
    return [*map(_convert_shape, areas + lines), *map(_convert_label, labels)]


def _merge_lines(shapes: list[Shape]) -> list[Shape]:
    """Join the lines with equal properties, since a label needs a long line and a tile shrinks with fewer."""
    lines_by_properties = defaultdict(list)
    for shape in shapes:
        lines_by_properties[shape.layer, shape.kind, shape.name].append(shape.geometry)
    return [
        Shape(layer, kind, line, name)
        for (layer, kind, name), lines in lines_by_properties.items()
        for line in shapely.get_parts(shapely.line_merge(shapely.GeometryCollection(lines)))
    ]


def _convert_shape(shape: Shape) -> TileFeature:
    properties = (("kind", shape.kind), ("name", shape.name)) if shape.name else (("kind", shape.kind),)
    return TileFeature(shape.layer, properties, shape.geometry, SHAPE_MIN_ZOOMS.get(shape.kind, MIN_ZOOM))


def _convert_label(label: NamedFeature) -> TileFeature:
    display_zoom = _choose_display_zoom(label)
    return TileFeature(
        layer="places" if label.kind in LOCALITY_KINDS else "landmarks",
        properties=(("kind", label.kind.value), ("name", label.names[0]), ("min_zoom", display_zoom)),
        geometry=convert_point(label.find_center()),
        # The map draws display zoom z from the tiles of zoom z - 1.
        min_zoom=min(display_zoom - 1, MAX_ZOOM),
    )


def _choose_display_zoom(label: NamedFeature) -> int:
    if label.kind in LOCALITY_KINDS:
        return LOCALITY_DISPLAY_ZOOMS[label.kind]
    if label.prominence >= MAJOR_PROMINENCE:
        return 14
    return 16 if label.prominence >= MEDIUM_PROMINENCE else 17
