"""The laundries near an address, by distance and then rating."""

import json
from datetime import datetime
from functools import lru_cache, partial
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select, true

from lipat.domain.opening_hours import get_opening_status
from lipat.domain.point import Point
from lipat.domain.pricing import calculate_delivery_fee
from lipat.domain.ratings import calculate_rating_avg, calculate_rating_tenths
from lipat.models.partner import Partner, Service
from lipat.schemas.base import Page
from lipat.schemas.opening_hours import OpeningStatusResponse
from lipat.schemas.partners import PartnerListRequest, PartnerSummary
from lipat.services.partners.nearby import NearbyShops
from lipat.services.partners.positions import INDEX_VERSION, fetch_nearby_items
from lipat.services.partners.profiles import HOURS_JSON, IS_PUBLIC
from lipat.services.partners.ranking import SortKey, decode_cursor, select_page
from lipat.services.partners.rows import Columns, fetch_rows
from lipat.services.unit_of_work import UnitOfWork

CHEAPEST_SERVICE = (
    select(Service.kind, Service.unit, Service.unit_price, Service.turnaround_hours)
    .where(Service.partner_id == Partner.id, Service.active)
    .order_by(Service.unit_price, Service.turnaround_hours)
    .limit(1)
    .lateral()
)
SUMMARY_QUERY = (
    select(Partner.id, Partner.name, Partner.photo_url, Partner.rating_sum, Partner.rating_count)
    .add_columns(Partner.lat, Partner.lng, Partner.is_open, HOURS_JSON, CHEAPEST_SERVICE, INDEX_VERSION)
    .join(CHEAPEST_SERVICE, true())
    .where(Partner.id == any_(bindparam("shop_ids")), IS_PUBLIC)
)
# Read with each page, so that a few hidden shops do not cost a second query.
SPARE_SHOP_COUNT = 4


class ListedShop(NamedTuple):
    sort_key: SortKey
    distance_tenths: int
    columns: Columns


async def list_partners(uow: UnitOfWork, request: PartnerListRequest) -> Page[PartnerSummary]:
    shops = await fetch_nearby_items(uow, Point(request.lat, request.lng), partial(_fetch_next_shops, uow, request))
    page, next_cursor = select_page(shops, request)
    minute = uow.local_now.replace(second=0, microsecond=0)
    items = [_describe_shop(shop, minute) for shop in page]
    return Page[PartnerSummary].model_validate({"items": items, "next_cursor": next_cursor})


async def _fetch_next_shops(uow: UnitOfWork, request: PartnerListRequest, nearby: NearbyShops) -> list[ListedShop]:
    """Read outward from the cursor until there is more than a page of listed shops, or none is left in range."""
    previous_key = decode_cursor(request.cursor)
    min_distance_tenths = previous_key[0] if previous_key else 0
    shops: list[ListedShop] = []
    for distance_by_id in nearby.iterate_batches(request.limit + SPARE_SHOP_COUNT, min_distance_tenths):
        shops += [shop for shop in await _fetch_shops(uow, distance_by_id) if shop.sort_key > previous_key]
        if len(shops) > request.limit:
            break
    return shops


async def _fetch_shops(uow: UnitOfWork, distance_by_id: dict[UUID, int]) -> list[ListedShop]:
    shops = []
    for columns in await fetch_rows(uow, SUMMARY_QUERY, shop_ids=list(distance_by_id)):
        distance_tenths = distance_by_id[columns["id"]]
        rating_tenths = calculate_rating_tenths(columns["rating_sum"], columns["rating_count"])
        shops.append(ListedShop((distance_tenths, -rating_tenths, columns["id"].int), distance_tenths, columns))
    return shops


def _describe_shop(shop: ListedShop, minute: datetime) -> dict[str, Any]:
    columns = shop.columns
    return columns | {
        "rating_avg": calculate_rating_avg(columns["rating_sum"], columns["rating_count"]),
        "opening_status": _get_cached_status(columns["hours_json"], minute),
        "distance_km": shop.distance_tenths / 10,
        "delivery_fee": calculate_delivery_fee(shop.distance_tenths),
        "lowest_price": columns,
    }


@lru_cache(maxsize=2048)
def _get_cached_status(hours_json: str, minute: datetime) -> OpeningStatusResponse:
    """Opening hours are whole minutes, so the status cannot change within `minute`."""
    return OpeningStatusResponse.from_attributes(get_opening_status(json.loads(hours_json), minute))
