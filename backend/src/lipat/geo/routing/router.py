"""Shortest motorcycle distances and routes."""

from collections.abc import Sequence
from functools import lru_cache
from itertools import compress

import numpy as np

from lipat.domain.point import Point
from lipat.geo.distance import measure_great_circle, measure_great_circles
from lipat.geo.routing.destinations import Destinations
from lipat.geo.routing.edges import measure_entries, measure_exits, measure_within_edge
from lipat.geo.routing.graph import ContractedGraph
from lipat.geo.routing.path_search import PathSearch
from lipat.geo.routing.snapping import EdgeSnapper, Snap
from lipat.geo.routing.tracing import PathTracer
from lipat.geo.storage import Hierarchy, RoadNetwork
from lipat.geo.types import Bounds, FloatArray, Route

CACHED_DESTINATION_COUNT = 10_000


class Router:
    """A distance includes the straight gap between each end and its nearest road."""

    def __init__(self, network: RoadNetwork, hierarchy: Hierarchy, bounds: Bounds) -> None:
        self._network = network
        self._bounds = bounds
        self._snapper = EdgeSnapper(network)
        self._graph = ContractedGraph(hierarchy, network.count_nodes())
        self._tracer = PathTracer(network)
        # Destinations recur: as a courier approaches one, and in each new version of a list of shops.
        self._snap_destination = lru_cache(CACHED_DESTINATION_COUNT)(self._snapper.snap_point)

    def measure_distance(self, origin: Point, destination: Point) -> int | None:
        if not self._bounds.contains_point(origin) or not self._bounds.contains_point(destination):
            return None
        source, target = self._snapper.snap_point(origin), self._snap_destination(destination)
        return round(self._measure_trip(source, target, self._search_path(source, target).length))

    def find_route(self, origin: Point, destination: Point) -> Route | None:
        if not self._bounds.contains_point(origin) or not self._bounds.contains_point(destination):
            return None
        source, target = self._snapper.snap_point(origin), self._snap_destination(destination)
        search = self._search_path(source, target)
        is_off_road = _is_off_road_trip(source, target)
        polyline = [origin, destination] if is_off_road else self._tracer.trace_path(source, target, search)
        return Route(round(self._measure_trip(source, target, search.length)), polyline)

    def prepare_destinations(self, points: Sequence[Point]) -> Destinations:
        is_inside = np.array([self._bounds.contains_point(point) for point in points], dtype=np.bool_)
        snaps = [self._snap_destination(point) for point in compress(points, is_inside)]
        return Destinations(self._network, self._graph, snaps, is_inside)

    def measure_distances(self, origin: Point, destinations: Destinations, limit_meters: int) -> FloatArray:
        distances = np.full(len(destinations.is_inside), np.inf)
        if self._bounds.contains_point(origin):
            meters = self._measure_trips(self._snapper.snap_point(origin), destinations, limit_meters)
            distances[destinations.is_inside] = np.where(meters <= limit_meters, meters, np.inf)
        return distances

    def _search_path(self, source: Snap, target: Snap) -> PathSearch:
        return PathSearch(self._graph, measure_exits(self._network, source), measure_entries(self._network, target))

    def _measure_trip(self, source: Snap, target: Snap, meters_via_nodes: float) -> float:
        if _is_off_road_trip(source, target):
            return measure_great_circle(source.point, target.point)
        road_meters = min(meters_via_nodes, measure_within_edge(self._network, source, target))
        return road_meters + source.gap + target.gap

    def _measure_trips(self, source: Snap, targets: Destinations, limit_meters: int) -> FloatArray:
        """Return whole meters, which are exact up to `limit_meters`. A longer trip gets any value above it."""
        upward_distances = self._graph.upward.measure_nodes(measure_exits(self._network, source), limit_meters + 1)
        via_nodes = targets.measure_via_nodes(upward_distances)
        meters: FloatArray = via_nodes + source.gap + targets.gaps
        # Only a neighbor of the source can have a shorter trip that passes no node.
        straight_meters = measure_great_circles(np.array(source.point), targets.positions)
        is_neighbor = (targets.edges == source.edge) | (straight_meters <= source.gap + targets.gaps)
        for index in np.flatnonzero(is_neighbor).tolist():
            meters[index] = self._measure_trip(source, targets.snaps[index], via_nodes[index])
        return meters.round()


def _is_off_road_trip(source: Snap, target: Snap) -> bool:
    """Neighbors within a gated estate are nearer to each other than to the road network."""
    return measure_great_circle(source.point, target.point) <= source.gap + target.gap
