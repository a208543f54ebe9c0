"""Rasterizes districts, so that the server needs no polygon library."""

import numpy as np
import shapely
from scipy.spatial import KDTree

from lipat.geo.builder.features import NamedFeature
from lipat.geo.distance import compute_meter_scale, stack_points
from lipat.geo.reverse_lookup import DistrictGrid
from lipat.geo.types import Bounds, District, FloatArray

CELL_DEGREES = 0.0004
MAX_CELLS_PER_AXIS = 2_000


def build_district_grid(features: list[NamedFeature], bounds: Bounds) -> DistrictGrid:
    """A cell gets the boundary that contains it, or else the nearest of the districts without a boundary."""
    districts = [District(feature.names[0], feature.find_center()) for feature in features]
    lngs, lats = np.meshgrid(
        _list_cell_centers(bounds.west, bounds.east), _list_cell_centers(bounds.south, bounds.north)
    )
    has_boundary = np.array([feature.geometry.area > 0 for feature in features])

    candidates = np.flatnonzero(~has_boundary | has_boundary.all())
    scale = compute_meter_scale(bounds.south)
    centers = stack_points([district.center for district in districts])
    _, nearest = KDTree(centers[candidates] * scale).query(np.dstack([lats, lngs]) * scale)
    cells = candidates[nearest].astype(np.int32)
    for index in np.flatnonzero(has_boundary):
        cells[shapely.contains_xy(features[index].geometry, lngs, lats)] = index
    return DistrictGrid(districts, bounds, cells)


def _list_cell_centers(minimum: float, maximum: float) -> FloatArray:
    cell_count = min(int((maximum - minimum) / CELL_DEGREES) + 1, MAX_CELLS_PER_AXIS)
    return minimum + (np.arange(cell_count, dtype=np.float64) + 0.5) * (maximum - minimum) / cell_count
