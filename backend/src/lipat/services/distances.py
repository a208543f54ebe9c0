from collections.abc import Sequence

from lipat.domain.point import Point
from lipat.domain.pricing import MAX_DISTANCE_TENTHS, round_distance
from lipat.geo.region import Region

# The longest distance that still rounds to the limit.
MAX_DISTANCE_METERS = MAX_DISTANCE_TENTHS * 100 + 49


def measure_shop_distances(region: Region, customer: Point, shops: Sequence[Point]) -> list[int | None]:
    """Return the road distance to each shop in tenths of a kilometer, or None for one that is out of range."""
    distances = region.measure_distances(customer, shops, MAX_DISTANCE_METERS)
    return [None if meters is None else round_distance(meters) for meters in distances]
