"""Reads an OpenStreetMap extract in any format that libosmium supports."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from itertools import groupby
from pathlib import Path

import osmium
import shapely
from osmium.osm import Area, Node, Way
from shapely.geometry.base import BaseGeometry

from lipat.geo.builder import osm_defaults, osm_tags
from lipat.geo.builder.aliases import add_confirmed_acronyms
from lipat.geo.builder.features import NamedFeature, RegionFeatures, Road, Shape
from lipat.geo.builder.merging import merge_landmarks, merge_localities
from lipat.geo.builder.motorcycle_profile import is_routable, read_direction
from lipat.geo.builder.network import NO_ROADS_MESSAGE
from lipat.geo.builder.osm_tags import classify_tags, read_names
from lipat.geo.builder.prominence import estimate_prominence
from lipat.geo.errors import RegionError
from lipat.geo.types import LOCALITY_KINDS, Bounds


@dataclass
class FeatureCollector:
    roads: list[Road] = field(default_factory=list)
    places: list[NamedFeature] = field(default_factory=list)
    shapes: list[Shape] = field(default_factory=list)
    factory: osmium.geom.WKBFactory = field(default_factory=osmium.geom.WKBFactory)

    def add_node(self, node: Node) -> None:
        self._add_place(dict(node.tags), shapely.Point(node.lon, node.lat))

    def add_way(self, way: Way) -> None:
        tags = dict(way.tags)
        if road_kind := classify_tags(tags, osm_tags.ROAD_RULES):
            direction = read_direction(tags)
            for line in _create_lines(way):
                oriented_line = line.reverse() if direction == "backward" else line
                self.roads.append(
                    Road(read_names(tags), road_kind, oriented_line, is_routable(tags), direction != "both")
                )
        elif waterway_kind := classify_tags(tags, osm_tags.WATERWAY_RULES):
            self.shapes += [Shape("waterways", waterway_kind, line, tags.get("name")) for line in _create_lines(way)]
        elif tags.get("railway") in {"rail", "light_rail"}:
            self.shapes += [Shape("railways", "rail", line) for line in _create_lines(way)]

    def add_area(self, area: Area) -> None:
        tags = dict(area.tags)
        kind = classify_tags(tags, osm_tags.AREA_RULES)
        outer_ring_count, _ = area.num_rings()
        if outer_ring_count and (kind or "name" in tags):
            polygon = shapely.from_wkb(self.factory.create_multipolygon(area))
            self._add_place(tags, polygon)
            if kind:
                self.shapes.append(Shape("areas", kind, polygon))

    def _add_place(self, tags: Mapping[str, str], geometry: BaseGeometry) -> None:
        if (names := read_names(tags)) and (kind := osm_tags.classify_place(tags)):
            if prefix_pattern := osm_tags.LOCALITY_PREFIX_PATTERNS.get(kind):
                names = tuple(prefix_pattern.sub("", name) for name in names)
            self.places.append(NamedFeature(names, kind, geometry, estimate_prominence(kind, geometry, len(names))))


def read_extract(path: Path) -> RegionFeatures:
    try:
        collector, header_bounds = _collect_features(path)
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        raise RegionError(
            f"{path} is not a readable OpenStreetMap extract: {error}. Download it again as .osm.pbf or .osm."
        ) from error
    if not collector.roads:
        raise RegionError(NO_ROADS_MESSAGE)
    bounds = header_bounds or osm_defaults.measure_bounds(collector.roads)
    places = [place for place in collector.places if bounds.contains_point(place.find_center())]
    localities = [place for place in places if place.kind in LOCALITY_KINDS]
    landmarks = merge_landmarks([place for place in places if place.kind not in LOCALITY_KINDS])
    main_city = osm_defaults.find_main_city(localities, landmarks)
    center = main_city.find_center() if main_city else osm_defaults.find_midpoint(bounds)
    localities = merge_localities(localities)
    return RegionFeatures(
        name=main_city.names[0] if main_city else path.name.partition(".")[0].title(),
        time_zone=osm_defaults.infer_time_zone(center),
        center=center,
        bounds=bounds,
        roads=collector.roads,
        localities=localities,
        districts=osm_defaults.select_districts(localities),
        landmarks=add_confirmed_acronyms(landmarks),
        shapes=collector.shapes,
    )


def _collect_features(path: Path) -> tuple[FeatureCollector, Bounds | None]:
    processor = osmium.FileProcessor(path).with_areas().with_filter(osmium.filter.EmptyTagFilter())
    box = processor.header.box()
    collector = FeatureCollector()
    for entity in processor:
        if isinstance(entity, Node):
            collector.add_node(entity)
        elif isinstance(entity, Way):
            collector.add_way(entity)
        elif isinstance(entity, Area):
            collector.add_area(entity)
    if not box.valid():
        return collector, None
    return collector, Bounds(box.bottom_left.lat, box.bottom_left.lon, box.top_right.lat, box.top_right.lon)


def _create_lines(way: Way) -> list[shapely.LineString]:
    """Split `way` at missing nodes, which a clipped extract has at its edges."""
    runs = groupby((node.location for node in way.nodes), lambda location: location.valid())
    coordinate_runs = [[(location.lon, location.lat) for location in run] for is_valid, run in runs if is_valid]
    return [shapely.LineString(coordinates) for coordinates in coordinate_runs if len(set(coordinates)) > 1]
