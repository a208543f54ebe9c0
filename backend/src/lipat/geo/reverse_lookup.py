"""The district of a point and the place nearest to it."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

import numpy as np

from lipat.domain.point import Point
from lipat.geo.distance import compute_meter_scale
from lipat.geo.point_grid import PointGrid
from lipat.geo.storage import LookupTables
from lipat.geo.types import Bounds, District, IndexArray, Place

NEAREST_PLACE_LIMIT_METERS = 1_500


@dataclass(frozen=True)
class DistrictGrid:
    districts: Sequence[District]
    bounds: Bounds
    cells: IndexArray

    def find_district(self, point: Point) -> District:
        """A point outside `bounds` gets the district of the nearest cell."""
        row = _find_cell_index(point.lat, self.bounds.south, self.bounds.north, self.cells.shape[0])
        column = _find_cell_index(point.lng, self.bounds.west, self.bounds.east, self.cells.shape[1])
        return self.districts[int(self.cells[row, column])]


class PlaceLocator:
    def __init__(self, places: Sequence[Place], tables: LookupTables, grid: DistrictGrid) -> None:
        self._places = places
        self._tables = tables
        self._grid = grid
        self._scale = compute_meter_scale(grid.bounds.south)
        self._anchor_grid = PointGrid(tables.anchor_positions * self._scale)

    def find_nearest_place(self, point: Point) -> Place | None:
        for anchor in self._anchor_grid.find_nearest(self._scale * point, count=1):
            if np.hypot(*(self._tables.anchor_positions[anchor] - point) * self._scale) <= NEAREST_PLACE_LIMIT_METERS:
                return self._describe_anchor(anchor)
        return None

    def find_nearest_section(self, place_index: int, point: Point) -> Place:
        """Return the street at `place_index`, positioned where it is nearest to `point`."""
        start, stop = self._tables.anchor_places.searchsorted(np.array([place_index, place_index + 1], dtype=np.int32))
        distances = np.linalg.norm((self._tables.anchor_positions[start:stop] - point) * self._scale, axis=1)
        return self._describe_anchor(start + distances.argmin())

    def _describe_anchor(self, anchor: int) -> Place:
        point = Point(*self._tables.anchor_positions[anchor].tolist())
        place = self._places[int(self._tables.anchor_places[anchor])]
        return replace(place, lat=point.lat, lng=point.lng, district=self._grid.find_district(point).name)


def _find_cell_index(degrees: float, minimum: float, maximum: float, cell_count: int) -> int:
    return min(max(int((degrees - minimum) / (maximum - minimum) * cell_count), 0), cell_count - 1)
