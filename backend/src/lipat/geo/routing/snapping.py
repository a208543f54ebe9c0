"""Projection of a point onto the nearest edge of the road network."""

from typing import NamedTuple

import numpy as np

from lipat.domain.point import Point
from lipat.geo.distance import compute_meter_scale, measure_great_circles
from lipat.geo.point_grid import PointGrid
from lipat.geo.storage import RoadNetwork
from lipat.geo.types import FloatArray, IndexArray

CANDIDATE_VERTEX_COUNT = 16


class Snap(NamedTuple):
    """`offset` is meters from the edge's start node to `road_point`; `gap` is meters from there to `point`."""

    point: Point
    road_point: Point
    edge: int
    offset: float
    gap: float


class EdgeSnapper:
    """A segment joins two consecutive vertices of an edge and is identified by the first one's index."""

    def __init__(self, network: RoadNetwork) -> None:
        self._network = network
        self._squared_scale = compute_meter_scale(float(network.vertex_positions[:, 0].mean())) ** 2
        self._is_last_vertex = np.zeros(len(network.vertex_positions), dtype=np.bool_)
        self._is_last_vertex[network.first_vertices[1:] - 1] = True
        # In degrees, so that the grid shares the network's array. Its candidates are then compared in meters.
        self._vertex_grid = PointGrid(network.vertex_positions)

    def snap_point(self, point: Point) -> Snap:
        network, position = self._network, np.array(point)
        segment, road_position = self._project_position(position, self._list_nearby_segments(position))
        along_segment, gap = measure_great_circles(
            np.array([network.vertex_positions[segment], position]), road_position
        )
        return Snap(
            point=point,
            road_point=Point(*road_position.tolist()),
            edge=int(network.first_vertices.searchsorted(segment, side="right")) - 1,
            offset=float(network.vertex_offsets[segment] + along_segment),
            gap=float(gap),
        )

    def _list_nearby_segments(self, position: FloatArray) -> IndexArray:
        vertices = self._vertex_grid.find_nearest(position, CANDIDATE_VERTEX_COUNT)
        # A vertex starts one segment and ends another, except at the ends of its edge.
        starts = np.concatenate([vertices, vertices - 1])
        segments: IndexArray = starts[~self._is_last_vertex[starts]]
        return segments

    def _project_position(self, position: FloatArray, segments: IndexArray) -> tuple[np.int32, FloatArray]:
        """Return the one of `segments` that is nearest to `position`, and its nearest position."""
        starts = self._network.vertex_positions.take(segments, axis=0)
        directions = self._network.vertex_positions.take(segments + 1, axis=0) - starts
        weighted = directions * self._squared_scale
        fractions = np.vecdot(position - starts, weighted) / np.vecdot(directions, weighted)
        projections = starts + directions * fractions.clip(0, 1)[:, None]
        nearest = np.vecdot((projections - position) ** 2, self._squared_scale).argmin()
        return segments[nearest], projections[nearest]
