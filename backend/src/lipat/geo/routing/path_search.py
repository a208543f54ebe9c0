from math import inf

from lipat.geo.routing.graph import ContractedGraph, NodeDistances


class PathSearch:
    """A search from both ends of one trip. `length` is the shortest way from one of `exits` to one of `entries`."""

    def __init__(self, graph: ContractedGraph, exits: NodeDistances, entries: NodeDistances) -> None:
        self.exits = exits
        self.entries = entries
        self.length = inf
        self._graph = graph
        self._upward_distances: NodeDistances = {}
        self._distances: NodeDistances = {}
        remaining_distances = dict(graph.reversed_downward.iterate_nearest(entries))
        for node, distance in graph.upward.iterate_nearest(exits):
            if distance > self.length:
                break
            self._upward_distances[node] = distance
            self.length = min(self.length, distance + remaining_distances.get(node, inf))

    def measure_node(self, node: int) -> float:
        """Return the meters from the source to `node`, which are exact up to `length` and an upper bound past it."""
        if node not in self._distances:
            distance = self._upward_distances.get(node, inf)
            for tail, length in self._graph.reversed_downward.iterate_arcs(node):
                if (via_tail := self.measure_node(tail) + length) < distance:
                    distance = via_tail
            self._distances[node] = distance
        return self._distances[node]
