"""Projection of points onto the nearest edge of the road network."""

from collections.abc import Sequence
from threading import Lock
from typing import NamedTuple

import numpy as np
from cachetools import FIFOCache
from scipy.spatial import KDTree

from lipat.domain.point import Point
from lipat.geo.distance import compute_meter_scale, measure_great_circles, stack_points
from lipat.geo.storage import RoadNetwork
from lipat.geo.types import FloatArray, IndexArray

CANDIDATE_VERTEX_COUNT = 16
CACHED_POINT_COUNT = 5_000


class Snaps(NamedTuple):
    """One row per point. `offsets` are meters from the edge's start node; `gaps` are meters off the road."""

    positions: FloatArray
    road_positions: FloatArray
    edges: IndexArray
    offsets: FloatArray
    gaps: FloatArray


class EdgeSnapper:
    """A segment joins two consecutive vertices of an edge and is identified by the first one's index."""

    def __init__(self, network: RoadNetwork) -> None:
        self._network = network
        self._scale = compute_meter_scale(float(network.vertex_positions[:, 0].mean()))
        self._is_last_vertex = np.zeros(len(network.vertex_positions), dtype=np.bool_)
        self._is_last_vertex[network.first_vertices[1:] - 1] = True
        # In degrees, so that the tree shares the network's array. Its candidates are then compared in meters.
        self._vertex_tree = KDTree(network.vertex_positions, leafsize=128, balanced_tree=False)
        self._segment_cache: FIFOCache[Point, int] = FIFOCache(CACHED_POINT_COUNT)
        self._cache_lock = Lock()

    def snap_points(self, points: Sequence[Point]) -> Snaps:
        positions = stack_points(points)
        segments = self._get_segments(points)
        road_positions = self._project_positions(positions, segments)
        along_segment = measure_great_circles(self._network.vertex_positions[segments], road_positions)
        return Snaps(
            positions=positions,
            road_positions=road_positions,
            edges=(np.searchsorted(self._network.first_vertices, segments, side="right") - 1).astype(np.int32),
            offsets=self._network.vertex_offsets[segments] + along_segment,
            gaps=measure_great_circles(positions, road_positions),
        )

    def _get_segments(self, points: Sequence[Point]) -> IndexArray:
        with self._cache_lock:
            segments = np.array([self._segment_cache.get(point, -1) for point in points], dtype=np.int32)
            missing_indices = np.flatnonzero(segments < 0)
            if missing_points := [points[index] for index in missing_indices.tolist()]:
                segments[missing_indices] = self._find_nearest_segments(stack_points(missing_points))
                self._segment_cache.update(zip(missing_points, segments[missing_indices].tolist(), strict=True))
        return segments

    def _find_nearest_segments(self, positions: FloatArray) -> IndexArray:
        vertex_count = min(CANDIDATE_VERTEX_COUNT, self._vertex_tree.n)
        _, vertices = self._vertex_tree.query(positions, vertex_count)
        # At either end of an edge, the vertex's only segment stands in for the missing one.
        following_segments = np.where(self._is_last_vertex[vertices], vertices - 1, vertices)
        preceding_segments = np.where(self._is_last_vertex[vertices - 1], vertices, vertices - 1)
        candidates = np.hstack([following_segments, preceding_segments])
        residuals = self._project_positions(positions[:, None], candidates) - positions[:, None]
        nearest = np.linalg.norm(residuals * self._scale, axis=-1).argmin(axis=1)
        segments: IndexArray = candidates[np.arange(len(positions)), nearest]
        return segments

    def _project_positions(self, positions: FloatArray, segments: IndexArray) -> FloatArray:
        starts = self._network.vertex_positions[segments]
        directions = self._network.vertex_positions[segments + 1] - starts
        weighted = directions * self._scale**2
        fractions = ((positions - starts) * weighted).sum(axis=-1) / (directions * weighted).sum(axis=-1)
        projections: FloatArray = starts + directions * fractions.clip(0, 1)[..., None]
        return projections
