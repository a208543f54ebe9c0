"""Each worker's index of shop positions, with the road distances from recently seen addresses.

The index holds positions only, and every use checks its version against the database, so it is never stale.
"""

from array import array
from bisect import bisect_left, bisect_right
from collections.abc import Iterator, Sequence
from functools import lru_cache
from operator import itemgetter
from typing import NamedTuple
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import func, literal_column, select

from lipat.domain.point import Point
from lipat.geo.region import Region
from lipat.models.partner import Partner
from lipat.services.distances import measure_shop_distances
from lipat.services.unit_of_work import UnitOfWork

DISTANCE_CACHE_BYTES = 4 * 2**20
CACHE_BYTES_PER_SHOP = 10
CACHE_BYTES_PER_ADDRESS = 500

VERSION_QUERY = select(func.max(Partner.position_version))
POSITION_QUERY = select(Partner.id, Partner.lat, Partner.lng).where(Partner.lat.is_not(None))


class NearbyShops(NamedTuple):
    """The shops in range of an address, nearest first, as two parallel sequences."""

    ids: Sequence[UUID]
    distances_tenths: Sequence[int]

    def iterate_batches(self, batch_size: int, min_distance_tenths: int = 0) -> Iterator[dict[UUID, int]]:
        """Yield distances by shop id, outward, in batches that double in size and never split equidistant shops."""
        distances = self.distances_tenths
        start = bisect_left(distances, min_distance_tenths)
        while start < len(distances):
            stop = bisect_right(distances, distances[start : start + batch_size][-1])
            yield dict(zip(self.ids[start:stop], distances[start:stop], strict=True))
            start, batch_size = stop, batch_size * 2


class PositionIndex:
    def __init__(self, region: Region) -> None:
        self.version: int | None = None
        self._region = region
        self._positions: dict[UUID, Point] = {}
        self._cache: LRUCache[Point, NearbyShops] = LRUCache(
            DISTANCE_CACHE_BYTES, lambda shops: CACHE_BYTES_PER_ADDRESS + len(shops.ids) * CACHE_BYTES_PER_SHOP
        )

    def replace_positions(self, version: int | None, positions: dict[UUID, Point]) -> None:
        self.version = version
        self._positions = positions
        self._cache.clear()

    def find_nearby_shops(self, origin: Point) -> NearbyShops:
        if origin not in self._cache:
            self._cache[origin] = self._measure_distances(origin)
        return self._cache[origin]

    def measure_distance(self, origin: Point, shop_id: UUID, position: Point) -> int | None:
        """Reuse the distances of the partner list from `origin`, unless the shop has moved since."""
        nearby = self._cache.get(origin)
        if nearby is None or self._positions.get(shop_id) != position:
            return measure_shop_distances(self._region, origin, [position])[0]
        return nearby.distances_tenths[nearby.ids.index(shop_id)] if shop_id in nearby.ids else None

    def _measure_distances(self, origin: Point) -> NearbyShops:
        distances = measure_shop_distances(self._region, origin, list(self._positions.values()))
        shops = [
            (shop_id, distance)
            for shop_id, distance in zip(self._positions, distances, strict=True)
            if distance is not None
        ]
        shops.sort(key=itemgetter(1))
        return NearbyShops([shop_id for shop_id, _ in shops], array("H", [distance for _, distance in shops]))


async def find_nearby_shops(uow: UnitOfWork, origin: Point) -> NearbyShops:
    """Return every shop with a pin in range of `origin`, whether or not customers may see it."""
    index = get_position_index(uow.region)
    version = (await uow.execute_statement(VERSION_QUERY)).scalar()
    if version != index.version:
        rows = await uow.execute_statement(POSITION_QUERY)
        index.replace_positions(version, {row.id: Point(row.lat, row.lng) for row in rows})
    return index.find_nearby_shops(origin)


def measure_shop_distance(uow: UnitOfWork, origin: Point, shop: Partner) -> int | None:
    """Return the road distance in tenths of a kilometer, or None if `shop` is out of range or has no pin."""
    return get_position_index(uow.region).measure_distance(origin, shop.id, shop.point) if shop.point else None


async def move_shop(uow: UnitOfWork, shop: Partner, point: Point) -> None:
    # The lock makes versions commit in ascending order. A lower one that committed late would not change the maximum.
    await uow.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("position_version"))))
    shop.lat, shop.lng = point
    shop.position_version = literal_column("DEFAULT")


@lru_cache(maxsize=1)
def get_position_index(region: Region) -> PositionIndex:
    return PositionIndex(region)
