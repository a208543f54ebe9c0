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

CANDIDATE_SEGMENT_COUNT = 12
CACHED_POINT_COUNT = 20_000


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
        positions = network.vertex_positions
        self._scale = compute_meter_scale(float(positions[:, 0].mean()))
        self._segments = np.delete(np.arange(len(positions), dtype=np.int32), network.first_vertices[1:] - 1)
        midpoints = (positions[self._segments] + positions[self._segments + 1]) * (self._scale / 2)
        self._midpoint_tree = KDTree(midpoints, leafsize=64, balanced_tree=False)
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
        candidate_count = min(CANDIDATE_SEGMENT_COUNT, len(self._segments))
        _, neighbors = self._midpoint_tree.query(positions * self._scale, candidate_count)
        candidates = self._segments[neighbors].reshape(len(positions), candidate_count)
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
