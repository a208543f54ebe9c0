"""Nearest-neighbor search. Importing SciPy for its KDTree would add 30 MB to every worker."""

import numpy as np

from lipat.geo.groups import Groups
from lipat.geo.types import FloatArray, IndexArray

MEAN_POINTS_PER_CELL = 4


class PointGrid:
    """Points on a plane, grouped by square cell. Cells are numbered row by row."""

    def __init__(self, points: FloatArray) -> None:
        self._points = points
        self._corner = points.min(axis=0) if len(points) else np.zeros(2)
        self._cells_per_side = int(np.sqrt(len(points) / MEAN_POINTS_PER_CELL)) + 1
        side_length = float(np.ptp(points, axis=0).max()) if len(points) else 0
        self._cell_size = side_length / self._cells_per_side or 1
        rows, columns = (self._find_cells(points[:, axis] - self._corner[axis]) for axis in (0, 1))
        self._groups = Groups(rows * self._cells_per_side + columns, self._cells_per_side**2)

    def find_nearest(self, point: FloatArray, count: int) -> IndexArray:
        """Return the indices of the `count` points nearest to `point`, or of all if there are fewer, nearest first."""
        count = min(count, len(self._points))
        radius = self._cell_size
        while True:
            candidates = self._list_candidates(point, radius)
            distances = np.hypot(*(self._points.take(candidates, axis=0) - point).T)
            is_near = distances <= radius
            if np.count_nonzero(is_near) >= count:
                nearest: IndexArray = candidates[is_near][distances[is_near].argsort()[:count]]
                return nearest
            radius *= 2

    def _list_candidates(self, point: FloatArray, radius: float) -> IndexArray:
        """Return the indices of the points in a block of cells that covers `radius` around `point`."""
        corners = point - self._corner + [[-radius], [radius]]
        (first_row, first_column), (last_row, last_column) = self._find_cells(corners).tolist()
        row_starts = (row * self._cells_per_side for row in range(first_row, last_row + 1))
        return np.concatenate(
            [self._groups.get_indices(start + first_column, start + last_column) for start in row_starts]
        )

    def _find_cells(self, offsets: FloatArray) -> IndexArray:
        """Return the row or column at each offset from the corner, or the nearest one that exists."""
        return (offsets / self._cell_size).clip(0, self._cells_per_side - 1).astype(np.int32)
