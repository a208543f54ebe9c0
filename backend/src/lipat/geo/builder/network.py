"""Builds the junction graph. Roads connect where they share a vertex position."""

import numpy as np
import shapely
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components

from lipat.geo.builder.features import COORDINATE_DECIMALS, Road
from lipat.geo.distance import METERS_PER_DEGREE, measure_great_circles
from lipat.geo.errors import RegionError
from lipat.geo.routing.arcs import Arcs, add_reverse_arcs, filter_arcs
from lipat.geo.storage import RoadNetwork
from lipat.geo.types import BoolArray, FloatArray, IndexArray

# Snapping finds segments by their vertices, which is accurate only for short segments.
MAX_SEGMENT_DEGREES = 50 / METERS_PER_DEGREE

NO_ROADS_MESSAGE = "The source has no connected roads that a motorcycle may use. Use a source that includes streets."


def build_network(roads: list[Road]) -> tuple[RoadNetwork, list[Road]]:
    """Return the largest strongly connected component, and the routable roads that are wholly outside it."""
    roads = [road for road in roads if road.is_routable]
    if not roads:
        raise RegionError(NO_ROADS_MESSAGE)
    positions, segments, segment_roads = _split_segments(roads)
    is_two_way = np.array([not road.is_one_way for road in roads])[segment_roads]
    is_connected = _find_connected_segments(segments, is_two_way, len(positions))
    if not is_connected.any():
        raise RegionError(NO_ROADS_MESSAGE)
    disconnected_roads = [roads[index] for index in np.setdiff1d(segment_roads, segment_roads[is_connected])]
    segments, segment_roads = filter_arcs(segments, is_connected), segment_roads[is_connected]
    network = _join_segments(positions, segments, is_two_way[is_connected], _find_edge_starts(segments, segment_roads))
    return network, disconnected_roads


def build_matrix(arcs: Arcs, node_count: int) -> csr_array:
    return csr_array((arcs.lengths, (arcs.tails, arcs.heads)), shape=(node_count, node_count))


def _split_segments(roads: list[Road]) -> tuple[FloatArray, Arcs, IndexArray]:
    """Return the distinct vertex positions, the segments between them, and each segment's index in `roads`."""
    coordinates, road_indices = shapely.get_coordinates([road.line for road in roads], return_index=True)
    positions, vertices = np.unique(coordinates[:, ::-1].round(COORDINATE_DECIMALS), axis=0, return_inverse=True)
    tails, heads = vertices[:-1].astype(np.int32), vertices[1:].astype(np.int32)
    is_segment = (road_indices[:-1] == road_indices[1:]) & (tails != heads)
    pairs = Arcs(tails, heads, measure_great_circles(positions[tails], positions[heads]))
    return positions, filter_arcs(pairs, is_segment), road_indices[:-1][is_segment].astype(np.int32)


def _find_connected_segments(segments: Arcs, is_two_way: BoolArray, vertex_count: int) -> BoolArray:
    matrix = build_matrix(add_reverse_arcs(segments, is_two_way), vertex_count)
    _, components = connected_components(matrix, connection="strong")
    is_in_largest: BoolArray = components == np.bincount(components).argmax()
    return is_in_largest[segments.tails] & is_in_largest[segments.heads]


def _find_edge_starts(segments: Arcs, segment_roads: IndexArray) -> IndexArray:
    """Return the indices of the segments that start at a junction or at the start of a road."""
    degrees = np.bincount(np.concatenate([segments.tails, segments.heads]))
    starts = np.flatnonzero(
        (np.diff(segment_roads, prepend=-1) != 0)
        | (degrees[segments.tails] != 2)
        | (segments.tails != np.roll(segments.heads, 1))
    )
    stops = np.append(starts[1:], len(segment_roads))
    # A loop is split in two, so that a node identifies one end of an edge.
    is_loop = segments.tails[starts] == segments.heads[stops - 1]
    return np.union1d(starts, starts[is_loop] + 1).astype(np.int32)


def _join_segments(positions: FloatArray, segments: Arcs, is_two_way: BoolArray, starts: IndexArray) -> RoadNetwork:
    stops = np.append(starts[1:], len(segments.tails))
    _, nodes = np.unique(np.concatenate([segments.tails[starts], segments.heads[stops - 1]]), return_inverse=True)
    start_nodes, end_nodes = np.split(nodes.astype(np.int32), 2)

    vertices = np.insert(segments.heads, starts, segments.tails[starts])
    lines = shapely.linestrings(positions[vertices], indices=np.repeat(np.arange(len(starts)), stops - starts + 1))
    vertex_positions, vertex_edges = shapely.get_coordinates(
        shapely.segmentize(lines, MAX_SEGMENT_DEGREES), return_index=True
    )
    first_vertices = np.searchsorted(vertex_edges, np.arange(len(starts) + 1)).astype(np.int32)
    cumulative_meters = np.append(0, measure_great_circles(vertex_positions[:-1], vertex_positions[1:]).cumsum())
    vertex_offsets = cumulative_meters - cumulative_meters[first_vertices[vertex_edges]]
    return RoadNetwork(
        start_nodes=start_nodes,
        end_nodes=end_nodes,
        is_two_way=is_two_way[starts],
        lengths=vertex_offsets[first_vertices[1:] - 1],
        first_vertices=first_vertices,
        vertex_positions=vertex_positions,
        vertex_offsets=vertex_offsets,
    )
