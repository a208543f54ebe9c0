"""The geometry of a shortest path."""

from itertools import groupby, pairwise

import numpy as np
from scipy.sparse.csgraph import dijkstra

from lipat.domain.point import Point
from lipat.geo.routing.arcs import Arcs, add_reverse_arcs, append_source_node, build_matrix
from lipat.geo.routing.edges import list_entries, list_exits, measure_within_edge
from lipat.geo.routing.snapping import Snaps
from lipat.geo.storage import RoadNetwork
from lipat.geo.types import FloatArray

POLYLINE_DECIMALS = 6


class PathTracer:
    """Searches the junction graph, since the shortcuts of the contracted graph have no geometry."""

    def __init__(self, network: RoadNetwork) -> None:
        self._network = network
        arcs = add_reverse_arcs(Arcs(network.start_nodes, network.end_nodes, network.lengths), network.is_two_way)
        self._matrix = build_matrix(arcs, network.count_nodes())

    def trace_path(self, source: Snaps, target: Snaps, limit_meters: float) -> list[Point]:
        """Return the polyline from `source` to `target`, whose length must not exceed `limit_meters`."""
        vertices = self._find_vertices(source, target, limit_meters)
        positions = np.vstack(
            [source.positions, source.road_positions, vertices, target.road_positions, target.positions]
        )
        return [Point(*position) for position, _ in groupby(positions.round(POLYLINE_DECIMALS).tolist())]

    def _find_vertices(self, source: Snaps, target: Snaps, limit_meters: float) -> FloatArray:
        matrix = append_source_node(self._matrix, *list_exits(self._network, source))
        source_node = matrix.shape[0] - 1
        distances, predecessors = dijkstra(matrix, indices=source_node, limit=limit_meters, return_predecessors=True)
        entry_nodes, entry_lengths = list_entries(self._network, target)
        via_nodes = distances[entry_nodes] + entry_lengths
        if measure_within_edge(self._network, source, target)[0] <= via_nodes.min():
            return self._slice_edge(source.edges[0], source.offsets[0], target.offsets[0])

        nodes = [int(entry_nodes.flat[via_nodes.argmin()])]
        while (predecessor := int(predecessors[nodes[-1]])) != source_node:
            nodes.append(predecessor)
        nodes.reverse()
        departure, arrival = self._slice_to_node(source, nodes[0]), self._slice_to_node(target, nodes[-1])[::-1]
        return np.vstack([departure, *self._slice_between_nodes(nodes), arrival])

    def _slice_to_node(self, snap: Snaps, node: int) -> FloatArray:
        edge = snap.edges[0]
        return self._slice_edge(edge, snap.offsets[0], 0 if self._network.start_nodes[edge] == node else np.inf)

    def _slice_between_nodes(self, nodes: list[int]) -> list[FloatArray]:
        network = self._network
        is_on_path = np.zeros(self._matrix.shape[0], dtype=np.bool_)
        is_on_path[nodes] = True
        edges = np.flatnonzero(is_on_path.take(network.start_nodes) & is_on_path.take(network.end_nodes))
        vertices_by_arc = {}
        # Longest first, so that the shortest of parallel edges remains.
        for edge in edges[np.argsort(-network.lengths[edges])]:
            vertices = self._slice_edge(edge, 0, np.inf)
            vertices_by_arc[network.start_nodes[edge], network.end_nodes[edge]] = vertices
            if network.is_two_way[edge]:
                vertices_by_arc[network.end_nodes[edge], network.start_nodes[edge]] = vertices[::-1]
        return [vertices_by_arc[arc] for arc in pairwise(nodes)]

    def _slice_edge(self, edge: int, from_offset: float, to_offset: float) -> FloatArray:
        vertices = slice(self._network.first_vertices[edge], self._network.first_vertices[edge + 1])
        offsets = self._network.vertex_offsets[vertices]
        is_between = (min(from_offset, to_offset) <= offsets) & (offsets <= max(from_offset, to_offset))
        positions = self._network.vertex_positions[vertices][is_between]
        return positions if from_offset <= to_offset else positions[::-1]
