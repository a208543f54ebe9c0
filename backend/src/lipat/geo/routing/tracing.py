"""The geometry of a shortest path."""

from itertools import groupby
from math import inf

import numpy as np

from lipat.domain.point import Point
from lipat.geo.errors import RegionError
from lipat.geo.groups import Groups
from lipat.geo.routing.edges import measure_within_edge
from lipat.geo.routing.path_search import PathSearch
from lipat.geo.routing.snapping import Snap
from lipat.geo.storage import RoadNetwork

POLYLINE_DECIMALS = 6
# A shortcut sums the lengths of its edges in another order than a walk does.
ROUNDING_TOLERANCE_METERS = 1e-6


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
        # The walk ends at a node whose shortest path is along the source's edge.
        while search.measure_node(node) < search.exits.get(node, inf):
            node, vertices = self._trace_last_edge(node, search)
            reversed_vertices += vertices
        return self._slice_to_node(source, node) + reversed_vertices[::-1]

    def _trace_last_edge(self, node: int, search: PathSearch) -> tuple[int, range]:
        """Return the node before `node` on its shortest path, and the vertices from `node` back to that one."""
        network = self._network
        max_meters = search.measure_node(node) + ROUNDING_TOLERANCE_METERS
        for end in self._ends_by_node.get_indices(node, node).tolist():
            edge, is_forward = divmod(end, 2)
            if not is_forward and not network.is_two_way[edge]:
                continue
            neighbor = (network.start_nodes if is_forward else network.end_nodes).item(edge)
            if search.measure_node(neighbor) + network.lengths.item(edge) <= max_meters:
                vertices = self._get_vertices(edge)
                return neighbor, vertices[::-1] if is_forward else vertices
        raise RegionError(f"The road network and its hierarchy disagree at node {node}. Build the region again.")

    def _slice_to_node(self, snap: Snap, node: int) -> list[int]:
        return self._slice_edge(snap.edge, snap.offset, 0 if self._network.start_nodes[snap.edge] == node else inf)

    def _slice_edge(self, edge: int, from_offset: float, to_offset: float) -> list[int]:
        offsets = self._network.vertex_offsets
        min_offset, max_offset = sorted([from_offset, to_offset])
        vertices = [vertex for vertex in self._get_vertices(edge) if min_offset <= offsets.item(vertex) <= max_offset]
        return vertices if from_offset <= to_offset else vertices[::-1]

    def _get_vertices(self, edge: int) -> range:
        return range(self._network.first_vertices.item(edge), self._network.first_vertices.item(edge + 1))
