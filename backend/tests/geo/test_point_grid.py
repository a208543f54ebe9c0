import numpy as np
from hypothesis import given, settings
from hypothesis import strategies as st

from lipat.geo.point_grid import PointGrid

coordinates = st.tuples(st.integers(-1000, 1000), st.integers(-1000, 1000))


@settings(deadline=None)
@given(rows=st.lists(coordinates, max_size=200), query=coordinates, count=st.integers(1, 20))
def test_nearest_points_equal_an_exhaustive_search(rows, query, count):
    points = np.array(rows, dtype=np.float64).reshape(-1, 2)
    distances = np.hypot(*(points - query).T)

    indices = PointGrid(points).find_nearest(np.array(query), count)

    assert distances[indices].tolist() == sorted(distances)[:count]
