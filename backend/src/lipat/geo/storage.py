"""The files of a built region, shared by the builder and the server."""

from dataclasses import dataclass
from typing import NamedTuple
from zoneinfo import ZoneInfo

from pydantic import BaseModel, TypeAdapter

from lipat.domain.point import Point
from lipat.geo.types import BoolArray, Bounds, District, FloatArray, IndexArray, Place

FORMAT_VERSION = 1

MANIFEST_FILE = "region.json"
PLACES_FILE = "places.jsonl"
LOOKUP_FILE = "lookup.npz"
NETWORK_FILE = "network.npz"
HIERARCHY_FILE = "hierarchy.npz"
TILES_FILE = "tiles.pmtiles"


class Manifest(BaseModel):
    format_version: int
    name: str
    time_zone: ZoneInfo
    center: Point
    bounds: Bounds
    districts: list[District]


@dataclass(frozen=True, slots=True)
class PlaceRecord:
    """One line of PLACES_FILE. `prominence` is in [0, 1]; `localities` names the areas around the place."""

    place: Place
    prominence: float
    alternative_names: tuple[str, ...]
    localities: tuple[str, ...]


PLACE_RECORD_ADAPTER = TypeAdapter(PlaceRecord)


class LookupTables(NamedTuple):
    """Reverse lookup data. An anchor is a landmark's position or a sample along a named street."""

    # Indices into Manifest.districts over Manifest.bounds; cell [0, 0] is the south-west corner.
    district_grid: IndexArray
    anchor_positions: FloatArray
    # The line in PLACES_FILE of each anchor, ascending.
    anchor_places: IndexArray


class RoadNetwork(NamedTuple):
    """Edges between junction nodes. Edge i has the vertices first_vertices[i] to first_vertices[i + 1] - 1."""

    start_nodes: IndexArray
    end_nodes: IndexArray
    is_two_way: BoolArray
    lengths: FloatArray
    first_vertices: IndexArray
    vertex_positions: FloatArray
    # Meters from the start node of the vertex's edge.
    vertex_offsets: FloatArray

    def count_nodes(self) -> int:
        return int(max(self.start_nodes.max(), self.end_nodes.max())) + 1


class Hierarchy(NamedTuple):
    """The contracted graph. Upward arcs lead into and across the core; downward arcs lead out of it."""

    upward_tails: IndexArray
    upward_heads: IndexArray
    upward_lengths: FloatArray
    downward_tails: IndexArray
    downward_heads: IndexArray
    downward_lengths: FloatArray
    # Slices the downward arcs into levels, each of which depends only on the levels before it.
    level_offsets: IndexArray
