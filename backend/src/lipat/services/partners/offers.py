"""Compares the bookable services of one kind for a customer's load and address."""

import json
from datetime import datetime, timedelta
from functools import lru_cache, partial
from typing import Any, NamedTuple

from sqlalchemy import any_, bindparam, select

from lipat.domain.catalog import ServiceUnit
from lipat.domain.opening_hours import SLOT_DURATION, find_earliest_slot
from lipat.domain.point import Point
from lipat.domain.pricing import Price, PriceTerms, calculate_price
from lipat.domain.ratings import calculate_rating_avg, calculate_rating_tenths
from lipat.models.partner import Partner, Service
from lipat.schemas.base import Page
from lipat.schemas.partners import OfferListRequest, OfferResponse, OfferSort
from lipat.services.partners.nearby import NearbyShops
from lipat.services.partners.positions import INDEX_VERSION, fetch_nearby_items
from lipat.services.partners.profiles import HOURS_JSON, IS_PUBLIC
from lipat.services.partners.ranking import SortKey, select_page
from lipat.services.partners.rows import Columns, fetch_rows
from lipat.services.unit_of_work import UnitOfWork

# Pricing every shop in range of a dense area would block the worker. The comparison covers the nearest
# `COMPARED_SHOP_COUNT` shops, and more distant ones only while it has fewer than `MIN_OFFER_COUNT` offers.
COMPARED_SHOP_COUNT = 50
MIN_OFFER_COUNT = 30

OFFER_QUERY = (
    select(Service.id, Service.partner_id, Service.kind, Service.is_express, Service.active)
    .add_columns(Service.unit, Service.unit_price, Service.turnaround_hours)
    .add_columns(Partner.name, Partner.photo_url, Partner.rating_sum, Partner.rating_count, HOURS_JSON, INDEX_VERSION)
    .join(Service.partner)
    .where(Service.kind == bindparam("kind"), Service.active)
    .where(Partner.id == any_(bindparam("shop_ids")), Partner.is_open, IS_PUBLIC)
)


class Offer(NamedTuple):
    sort_key: SortKey
    columns: Columns
    distance_tenths: int
    price: Price
    slot_start: datetime
    ready_at: datetime


async def list_offers(uow: UnitOfWork, request: OfferListRequest) -> Page[OfferResponse]:
    offers = await fetch_nearby_items(uow, Point(request.lat, request.lng), partial(_fetch_offers, uow, request))
    page, next_cursor = select_page(offers, request)
    items = [_describe_offer(offer) for offer in page]
    return Page[OfferResponse].model_validate({"items": items, "next_cursor": next_cursor})


async def _fetch_offers(uow: UnitOfWork, request: OfferListRequest, nearby: NearbyShops) -> list[Offer]:
    # Slots start on whole minutes, so all instants of a minute but its first have the same ones, and share a cache key.
    now = min(uow.local_now, uow.local_now.replace(second=0, microsecond=1))
    offers: list[Offer] = []
    for distance_by_id in nearby.iterate_batches(COMPARED_SHOP_COUNT):
        for row in await fetch_rows(uow, OFFER_QUERY, kind=request.kind, shop_ids=list(distance_by_id)):
            if slot_start := _find_cached_slot(row["hours_json"], now):
                offers.append(_calculate_offer(request, row, distance_by_id[row["partner_id"]], slot_start))
        if len(offers) >= MIN_OFFER_COUNT:
            break
    return offers


@lru_cache(maxsize=2048)
def _find_cached_slot(hours_json: str, now: datetime) -> datetime | None:
    return find_earliest_slot(json.loads(hours_json), now)


def _calculate_offer(request: OfferListRequest, row: Columns, distance_tenths: int, slot_start: datetime) -> Offer:
    quantity = round(request.estimated_kg * 10) if row["unit"] is ServiceUnit.KG else request.estimated_item_count
    price = calculate_price(PriceTerms(row["unit"], row["unit_price"], distance_tenths, insured=False), quantity)
    ready_at = slot_start + SLOT_DURATION + timedelta(hours=row["turnaround_hours"])
    # Ties are broken by these criteria, in this order.
    criteria = {
        OfferSort.PRICE: price.total,
        OfferSort.DISTANCE: distance_tenths,
        OfferSort.RATING: -calculate_rating_tenths(row["rating_sum"], row["rating_count"]),
        OfferSort.READY_TIME: int(ready_at.timestamp()),
    }
    sort_key = (criteria[request.sort], *criteria.values(), row["id"].int)
    return Offer(sort_key, row, distance_tenths, price, slot_start, ready_at)


def _describe_offer(offer: Offer) -> dict[str, Any]:
    columns = offer.columns
    rating_avg = calculate_rating_avg(columns["rating_sum"], columns["rating_count"])
    return columns | {
        "partner": columns | {"id": columns["partner_id"], "rating_avg": rating_avg},
        "distance_km": offer.distance_tenths / 10,
        "subtotal": offer.price.subtotal,
        "delivery_fee": offer.price.delivery_fee,
        "total": offer.price.total,
        "earliest_slot_start": offer.slot_start,
        "earliest_ready_at": offer.ready_at,
    }
