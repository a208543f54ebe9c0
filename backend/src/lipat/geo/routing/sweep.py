"""The second half of a search over the hierarchy, restricted to the arcs that lead to given nodes (RPHAST)."""

import numpy as np

from lipat.geo.routing.arcs import Arcs, reverse_arcs
from lipat.geo.routing.graph import ContractedGraph
from lipat.geo.types import FloatArray, IndexArray


class DownwardSweep:
    def __init__(self, graph: ContractedGraph, target_nodes: IndexArray) -> None:
        is_needed = np.zeros(graph.node_count, dtype=np.bool_)
        is_needed[target_nodes] = True
        needed_levels: list[Arcs] = []
        for nodes in reversed(graph.levels):
            needed_arcs = reverse_arcs(graph.reversed_downward.get_arcs(nodes[is_needed[nodes]]))
            is_needed[needed_arcs.tails] = True
            needed_levels.insert(0, needed_arcs)

        self._nodes = np.flatnonzero(is_needed).astype(np.int32)
        # The needed nodes are renumbered from 0, so that a sweep works on small arrays.
        indices = np.cumsum(is_needed, dtype=np.int32) - 1
        self._levels = [Arcs(indices[level.tails], indices[level.heads], level.lengths) for level in needed_levels]
        self._target_indices = indices[target_nodes]

    def measure_targets(self, upward_distances: FloatArray) -> FloatArray:
        """Extend the `upward_distances` of all nodes level by level, and return those of the target nodes."""
        distances = upward_distances.take(self._nodes)
        for level in self._levels:
            np.minimum.at(distances, level.heads, distances.take(level.tails) + level.lengths)
        return distances.take(self._target_indices)
