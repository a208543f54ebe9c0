"""Each worker's index of shop positions, with the road distances from recently seen addresses.

The index holds positions only, and every use checks its version against the database, so it is never stale.
"""

from collections.abc import Awaitable, Callable
from functools import lru_cache
from typing import Protocol, TypeVar
from uuid import UUID

from cachetools import LRUCache
from sqlalchemy import func, literal_column, select

from lipat.domain.point import Point
from lipat.domain.pricing import MAX_DISTANCE_TENTHS, round_distance
from lipat.geo.region import Region
from lipat.models.partner import Partner
from lipat.services.partners.nearby import NearbyShops
from lipat.services.partners.rows import Columns
from lipat.services.unit_of_work import UnitOfWork

# The longest distance that still rounds to the limit.
MAX_DISTANCE_METERS = MAX_DISTANCE_TENTHS * 100 + 49

DISTANCE_CACHE_BYTES = 4 * 2**20
CACHE_BYTES_PER_SHOP = 8
CACHE_BYTES_PER_ADDRESS = 700

VERSION_QUERY = select(func.max(Partner.position_version))
INDEX_VERSION = VERSION_QUERY.correlate(None).scalar_subquery().label("index_version")
POSITION_QUERY = select(Partner.id, Partner.lat, Partner.lng).where(Partner.lat.is_not(None))


class VersionedItem(Protocol):
    @property
    def columns(self) -> Columns:
        """A row that includes `INDEX_VERSION`."""


ItemT = TypeVar("ItemT", bound=VersionedItem)


class PositionIndex:
    def __init__(self, region: Region) -> None:
        self._region = region
        self.replace_positions(None, {})

    def replace_positions(self, version: int | None, positions: dict[UUID, Point]) -> None:
        self.version = version
        self._shop_ids = list(positions)
        self._index_by_position = {position: index for index, position in enumerate(positions.values())}
        self._destinations = self._region.prepare_destinations(list(positions.values()))
        entry_bytes = CACHE_BYTES_PER_ADDRESS + len(positions) * CACHE_BYTES_PER_SHOP
        self._cache: LRUCache[Point, NearbyShops] = LRUCache(DISTANCE_CACHE_BYTES // entry_bytes)

    def find_nearby_shops(self, origin: Point) -> NearbyShops:
        if origin not in self._cache:
            distances_meters = self._region.measure_distances(origin, self._destinations, MAX_DISTANCE_METERS)
            self._cache[origin] = NearbyShops(self._shop_ids, distances_meters)
        return self._cache[origin]

    def measure_distance(self, origin: Point, position: Point) -> int | None:
        """Return road meters, from the partner list of `origin` if that has a shop at `position`."""
        if origin in self._cache and position in self._index_by_position:
            return self._cache[origin].get_meters(self._index_by_position[position])
        return self._region.measure_distance(origin, position)


async def fetch_nearby_items(
    uow: UnitOfWork, origin: Point, fetch_items: Callable[[NearbyShops], Awaitable[list[ItemT]]]
) -> list[ItemT]:
    """Call `fetch_items` with every shop in range of `origin`, whether or not customers may see it.

    The items confirm the version of the index, which saves most requests a query. Otherwise the call is repeated.
    """
    index = get_position_index(uow.region)
    used_version = index.version
    items = await fetch_items(index.find_nearby_shops(origin))
    if items and items[0].columns[INDEX_VERSION.name] == used_version:
        return items
    version = (await uow.execute_statement(VERSION_QUERY)).scalar()
    if version != index.version:
        rows = await uow.execute_statement(POSITION_QUERY)
        index.replace_positions(version, {row.id: Point(row.lat, row.lng) for row in rows})
    return items if version == used_version else await fetch_items(index.find_nearby_shops(origin))


def measure_shop_distance(uow: UnitOfWork, origin: Point, shop: Partner) -> int | None:
    """Return the road distance in tenths of a kilometer, or None if `shop` is out of range or has no pin."""
    meters = get_position_index(uow.region).measure_distance(origin, shop.point) if shop.point else None
    return None if meters is None or meters > MAX_DISTANCE_METERS else round_distance(meters)


async def move_shop(uow: UnitOfWork, shop: Partner, point: Point) -> None:
    # The lock makes versions commit in ascending order. A lower one that committed late would not change the maximum.
    await uow.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("position_version"))))
    shop.lat, shop.lng = point
    shop.position_version = literal_column("DEFAULT")


@lru_cache(maxsize=1)
def get_position_index(region: Region) -> PositionIndex:
    return PositionIndex(region)
