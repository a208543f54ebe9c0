"""The geometry of a shortest path."""

from collections.abc import Iterator
from itertools import groupby
from math import inf
from typing import NamedTuple

import numpy as np

from lipat.domain.point import Point
from lipat.geo.groups import Groups
from lipat.geo.routing.edges import measure_within_edge
from lipat.geo.routing.path_search import PathSearch
from lipat.geo.routing.snapping import Snap
from lipat.geo.storage import RoadNetwork

POLYLINE_DECIMALS = 6


class Arrival(NamedTuple):
    """An edge that leads to a node from the node `tail`, with its vertices in the order of travel."""

    tail: int
    length: float
    vertices: range


class PathTracer:
    """Walks the junction graph back from the target, since the shortcuts of the contracted graph have no geometry."""

    def __init__(self, network: RoadNetwork) -> None:
        self._network = network
        # Edge i has the ends 2i and 2i + 1.
        self._ends_by_node = Groups(
            np.column_stack([network.start_nodes, network.end_nodes]).ravel(), network.count_nodes()
        )

    def trace_path(self, source: Snap, target: Snap, search: PathSearch) -> list[Point]:
        vertex_positions = self._network.vertex_positions[self._find_vertices(source, target, search)]
        positions = np.concatenate(
            [[source.point, source.road_point], vertex_positions, [target.road_point, target.point]]
        )
        return [Point(*position) for position, _ in groupby(positions.round(POLYLINE_DECIMALS).tolist())]

    def _find_vertices(self, source: Snap, target: Snap, search: PathSearch) -> list[int]:
        if measure_within_edge(self._network, source, target) <= search.length:
            return self._slice_edge(source.edge, source.offset, target.offset)
        node = min(search.entries, key=lambda entry: search.measure_node(entry) + search.entries[entry])
        reversed_vertices = self._slice_to_node(target, node)
        while search.measure_node(node) < search.exits.get(node, inf):
            node, _, vertices = min(
                self._iterate_arrivals(node), key=lambda arrival: search.measure_node(arrival.tail) + arrival.length
            )
            reversed_vertices += reversed(vertices)
        return self._slice_to_node(source, node) + reversed_vertices[::-1]

    def _iterate_arrivals(self, node: int) -> Iterator[Arrival]:
        network = self._network
        for end in self._ends_by_node.get_indices(node, node).tolist():
            edge, is_end_node = divmod(end, 2)
            vertices = range(network.first_vertices.item(edge), network.first_vertices.item(edge + 1))
            if is_end_node:
                yield Arrival(network.start_nodes.item(edge), network.lengths.item(edge), vertices)
            elif network.is_two_way[edge]:
                yield Arrival(network.end_nodes.item(edge), network.lengths.item(edge), vertices[::-1])

    def _slice_to_node(self, snap: Snap, node: int) -> list[int]:
        return self._slice_edge(snap.edge, snap.offset, 0 if self._network.start_nodes[snap.edge] == node else inf)

    def _slice_edge(self, edge: int, from_offset: float, to_offset: float) -> list[int]:
        start, stop = self._network.first_vertices[edge : edge + 2].tolist()
        min_offset, max_offset = sorted([from_offset, to_offset])
        offsets = self._network.vertex_offsets[start:stop].tolist()
        vertices = [vertex for vertex, offset in enumerate(offsets, start) if min_offset <= offset <= max_offset]
        return vertices if from_offset <= to_offset else vertices[::-1]
