"""Shortest-path searches. SciPy's Dijkstra cannot stop at a target, and importing it adds 30 MB to a worker."""

from collections.abc import Iterator
from heapq import heappop, heappush
from itertools import pairwise
from math import inf

import numpy as np

from lipat.geo.groups import Groups, concatenate_ranges
from lipat.geo.routing.arcs import Arcs, reverse_arcs
from lipat.geo.storage import Hierarchy
from lipat.geo.types import FloatArray, IndexArray

NodeDistances = dict[int, float]
"""Meters by node."""


class Graph:
    def __init__(self, arcs: Arcs, node_count: int) -> None:
        arcs_by_tail = Groups(arcs.tails, node_count)
        self._offsets = arcs_by_tail.offsets
        self._heads = arcs.heads[arcs_by_tail.indices]
        self._lengths = arcs.lengths[arcs_by_tail.indices]

    def get_arcs(self, tails: IndexArray) -> Arcs:
        first_arcs = self._offsets.take(tails)
        arc_counts = self._offsets.take(tails + 1) - first_arcs
        arcs = concatenate_ranges(first_arcs, arc_counts)
        return Arcs(tails.repeat(arc_counts), self._heads.take(arcs), self._lengths.take(arcs))

    def iterate_arcs(self, tail: int) -> Iterator[tuple[int, float]]:
        """Yield the head and length of each arc from `tail`."""
        start, stop = self._offsets.item(tail), self._offsets.item(tail + 1)
        return zip(self._heads[start:stop].tolist(), self._lengths[start:stop].tolist(), strict=True)

    def iterate_nearest(self, start_distances: NodeDistances) -> Iterator[tuple[int, float]]:
        """Yield each reachable node and its distance, nearest first (Dijkstra's algorithm)."""
        distances = start_distances.copy()
        queue = sorted((distance, node) for node, distance in distances.items() if distance < inf)
        while queue:
            distance, node = heappop(queue)
            if distance > distances[node]:
                continue
            yield node, distance
            for head, length in self.iterate_arcs(node):
                if (head_distance := distance + length) < distances.get(head, inf):
                    distances[head] = head_distance
                    heappush(queue, (head_distance, head))

    def measure_nodes(self, start_distances: NodeDistances, max_meters: float) -> FloatArray:
        """Return the distance of every node, capped at `max_meters` (the Bellman-Ford algorithm).

        Array operations make this faster than `iterate_nearest` for a search that covers most of a city.
        """
        distances = np.full(len(self._offsets) - 1, max_meters, dtype=np.float64)
        heads, head_distances = np.array(list(start_distances)), np.array(list(start_distances.values()))
        while (shorter := np.flatnonzero(head_distances < distances.take(heads))).size:
            np.minimum.at(distances, heads[shorter], head_distances[shorter])
            tails, heads, lengths = self.get_arcs(np.unique(heads[shorter]))
            head_distances = distances.take(tails) + lengths
        return distances


class ContractedGraph:
    """A shortest path follows upward arcs toward and across the core, and then downward arcs."""

    def __init__(self, hierarchy: Hierarchy, node_count: int) -> None:
        upward_arcs = Arcs(hierarchy.upward_tails, hierarchy.upward_heads, hierarchy.upward_lengths)
        downward_arcs = Arcs(hierarchy.downward_tails, hierarchy.downward_heads, hierarchy.downward_lengths)
        self.node_count = node_count
        self.upward = Graph(upward_arcs, node_count)
        self.reversed_downward = Graph(reverse_arcs(downward_arcs), node_count)
        # The heads of the downward arcs, by level. The tails of a level are in the core or in the levels before it.
        self.levels = [np.unique(downward_arcs.heads[start:stop]) for start, stop in pairwise(hierarchy.level_offsets)]
