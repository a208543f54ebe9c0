"""The second half of a search over the hierarchy, restricted to the arcs that lead to given nodes (RPHAST)."""

from collections.abc import Sequence

import numpy as np

from lipat.geo.routing.arcs import Arcs, filter_arcs
from lipat.geo.types import FloatArray, IndexArray


class DownwardSweep:
    def __init__(self, levels: Sequence[Arcs], node_count: int, target_nodes: IndexArray) -> None:
        is_needed = np.zeros(node_count, dtype=np.bool_)
        is_needed[target_nodes] = True
        needed_levels: list[Arcs] = []
        for level in reversed(levels):
            needed_arcs = filter_arcs(level, is_needed[level.heads])
            is_needed[needed_arcs.tails] = True
            needed_levels.insert(0, needed_arcs)

        self.nodes = np.flatnonzero(is_needed).astype(np.int32)
        # The needed nodes are renumbered from 0, so that a sweep works on small arrays.
        indices = np.cumsum(is_needed, dtype=np.int32) - 1
        self._levels = [Arcs(indices[level.tails], indices[level.heads], level.lengths) for level in needed_levels]
        self._target_indices = indices[target_nodes]

    def relax_arcs(self, distances: FloatArray) -> FloatArray:
        """Lower the upward `distances` of `nodes` in place, level by level, and return those of the target nodes."""
        for level in self._levels:
            np.minimum.at(distances, level.heads, distances.take(level.tails) + level.lengths)
        return distances[self._target_indices]
