from bisect import bisect_left, bisect_right
from collections.abc import Iterator, Sequence
from math import isfinite
from uuid import UUID

import numpy as np

from lipat.domain.pricing import round_distance
from lipat.geo.types import FloatArray


class NearbyShops:
    """The road distance from one address to each of `ids`. A shop that is out of range has an infinite one."""

    def __init__(self, ids: Sequence[UUID], distances_meters: FloatArray) -> None:
        self._ids = ids
        self._distances_meters = distances_meters.astype(np.float32)
        in_range_count = np.isfinite(distances_meters).sum()
        self._nearest_indices = distances_meters.argsort()[:in_range_count].astype(np.int32)

    def get_meters(self, index: int) -> int | None:
        meters = self._distances_meters.item(index)
        return int(meters) if isfinite(meters) else None

    def iterate_batches(self, batch_size: int, min_distance_tenths: int = 0) -> Iterator[dict[UUID, int]]:
        """Yield distances by shop id, outward, in batches that double in size and never split equidistant shops."""
        indices = self._nearest_indices
        start = bisect_left(indices, min_distance_tenths, key=self._get_tenths)
        while start < len(indices):
            last_tenths = self._get_tenths(indices[start : start + batch_size][-1])
            stop = bisect_right(indices, last_tenths, key=self._get_tenths)
            yield {self._ids[index]: self._get_tenths(index) for index in indices[start:stop].tolist()}
            start, batch_size = stop, batch_size * 2

    def _get_tenths(self, index: int) -> int:
        return round_distance(int(self._distances_meters.item(index)))
