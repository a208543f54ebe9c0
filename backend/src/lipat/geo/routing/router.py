"""Shortest motorcycle distances and routes."""

import hashlib
from collections.abc import Sequence
from itertools import compress, pairwise
from threading import Lock
from typing import NamedTuple

import numpy as np
from cachetools import LRUCache, cachedmethod
from scipy.sparse.csgraph import dijkstra

from lipat.domain.point import Point
from lipat.geo.distance import measure_great_circles, stack_points
from lipat.geo.routing.arcs import Arcs, build_matrix
from lipat.geo.routing.edges import list_entries, list_exits, measure_within_edge
from lipat.geo.routing.snapping import EdgeSnapper, Snaps
from lipat.geo.routing.sweep import DownwardSweep
from lipat.geo.routing.tracing import PathTracer
from lipat.geo.storage import Hierarchy, RoadNetwork
from lipat.geo.types import BoolArray, Bounds, FloatArray, IndexArray, Route

DISTANCE_CACHE_BYTES = 2**20
CACHE_ENTRY_OVERHEAD_BYTES = 600
CACHED_ROUTE_POINT_COUNT = 20_000
CACHED_DESTINATION_LIST_COUNT = 32
UNREACHABLE = -1


class Targets(NamedTuple):
    """What a search needs to know about its destinations, whatever its origin."""

    snaps: Snaps
    entry_lengths: FloatArray
    sweep: DownwardSweep


class Router:
    """A distance includes the straight gap between each end and its nearest road."""

    def __init__(self, network: RoadNetwork, hierarchy: Hierarchy, bounds: Bounds) -> None:
        self._network = network
        self._bounds = bounds
        self._snapper = EdgeSnapper(network)
        self._tracer = PathTracer(network)
        upward_arcs = Arcs(hierarchy.upward_tails, hierarchy.upward_heads, hierarchy.upward_lengths)
        self._upward_matrix = build_matrix(upward_arcs, network.count_nodes())
        self._downward_levels = [
            Arcs(hierarchy.downward_tails[level], hierarchy.downward_heads[level], hierarchy.downward_lengths[level])
            for level in (slice(start, stop) for start, stop in pairwise(hierarchy.level_offsets))
        ]
        self._distance_cache: LRUCache[object, IndexArray] = LRUCache(
            DISTANCE_CACHE_BYTES, lambda distances: distances.nbytes + CACHE_ENTRY_OVERHEAD_BYTES
        )
        self._route_cache: LRUCache[object, Route | None] = LRUCache(
            CACHED_ROUTE_POINT_COUNT, lambda route: len(route.polyline) if route else 1
        )
        self._target_cache: LRUCache[object, tuple[BoolArray, Targets]] = LRUCache(CACHED_DESTINATION_LIST_COUNT)
        self._cache_lock = Lock()

    def measure_distances(self, origin: Point, destinations: Sequence[Point], limit_meters: int) -> list[int | None]:
        if not destinations or not self._bounds.contains_point(origin):
            return [None] * len(destinations)
        # A digest keeps thousands of destinations out of each cache key.
        digest = hashlib.sha256(stack_points(destinations).tobytes()).digest()
        distances = self._compute_distances(origin, destinations, digest, limit_meters)
        return [None if distance == UNREACHABLE else distance for distance in distances.tolist()]

    @cachedmethod(lambda self: self._route_cache, lock=lambda self: self._cache_lock)
    def find_route(self, origin: Point, destination: Point) -> Route | None:
        if not self._bounds.contains_point(origin) or not self._bounds.contains_point(destination):
            return None
        source, target = self._snapper.snap_points([origin]), self._snapper.snap_points([destination])
        distance_meters = int(self._measure_snapped_distances(source, self._prepare_targets(target), np.inf)[0])
        if _is_off_road_trip(source, target)[0]:
            return Route(distance_meters, [origin, destination])
        return Route(distance_meters, self._tracer.trace_path(source, target, distance_meters + 1))

    @cachedmethod(
        lambda self: self._distance_cache,
        key=lambda _self, origin, _destinations, digest, limit_meters: (origin, digest, limit_meters),
        lock=lambda self: self._cache_lock,
    )
    def _compute_distances(
        self, origin: Point, destinations: Sequence[Point], digest: bytes, limit_meters: int
    ) -> IndexArray:
        is_inside, targets = self._snap_destinations(destinations, digest)
        meters = self._measure_snapped_distances(self._snapper.snap_points([origin]), targets, limit_meters)
        distances = np.full(len(destinations), UNREACHABLE, dtype=np.int32)
        distances[is_inside] = np.where(meters <= limit_meters, meters, UNREACHABLE)
        return distances

    @cachedmethod(
        lambda self: self._target_cache,
        key=lambda _self, _destinations, digest: digest,
        lock=lambda self: self._cache_lock,
    )
    def _snap_destinations(self, destinations: Sequence[Point], _digest: bytes) -> tuple[BoolArray, Targets]:
        is_inside = [self._bounds.contains_point(point) for point in destinations]
        snaps = self._snapper.snap_points(list(compress(destinations, is_inside)))
        return np.array(is_inside), self._prepare_targets(snaps)

    def _prepare_targets(self, snaps: Snaps) -> Targets:
        entry_nodes, entry_lengths = list_entries(self._network, snaps)
        sweep = DownwardSweep(self._downward_levels, self._upward_matrix.shape[0], entry_nodes)
        return Targets(snaps, entry_lengths, sweep)

    def _measure_snapped_distances(self, source: Snaps, targets: Targets, limit_meters: float) -> FloatArray:
        """Return whole meters, which are exact up to `limit_meters` and upper bounds past it."""
        snaps, entry_lengths, sweep = targets
        # The extra meter admits a distance that rounds down to limit_meters.
        entry_distances = sweep.relax_arcs(self._search_upward(source, sweep.nodes, limit_meters + 1))
        via_nodes = (entry_distances + entry_lengths).min(axis=0)
        meters: FloatArray = np.minimum(via_nodes, measure_within_edge(self._network, source, snaps))
        meters += source.gaps + snaps.gaps
        is_off_road = _is_off_road_trip(source, snaps)
        meters[is_off_road] = measure_great_circles(source.positions, snaps.positions[is_off_road])
        return meters.round()

    def _search_upward(self, source: Snaps, nodes: IndexArray, limit_meters: float) -> FloatArray:
        """Run Dijkstra up into the hierarchy's small core from each end of the source's edge, and read `nodes`."""
        exit_nodes, exit_lengths = list_exits(self._network, source)
        distances_by_exit = dijkstra(self._upward_matrix, indices=exit_nodes, limit=limit_meters)
        distances: FloatArray = (distances_by_exit.take(nodes, axis=1) + exit_lengths[:, None]).min(axis=0)
        return distances


def _is_off_road_trip(source: Snaps, targets: Snaps) -> BoolArray:
    """Neighbors within a gated estate are nearer to each other than to the road network."""
    return measure_great_circles(source.positions, targets.positions) <= source.gaps + targets.gaps
