"""Compares the bookable services of one kind for a customer's load and address."""

import json
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select

from lipat.domain.catalog import ServiceUnit
from lipat.domain.opening_hours import SLOT_DURATION, find_earliest_slot
from lipat.domain.point import Point
from lipat.domain.pricing import Price, PriceTerms, calculate_price
from lipat.domain.ratings import calculate_rating_avg, calculate_rating_tenths
from lipat.models.partner import Partner, Service
from lipat.schemas.base import Page
from lipat.schemas.partners import OfferListRequest, OfferResponse, OfferSort, PartnerIdentity
from lipat.services.partners.positions import find_nearby_shops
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
    .add_columns(Partner.name, Partner.photo_url, Partner.rating_sum, Partner.rating_count, HOURS_JSON)
    .join(Service.partner)
    .where(Service.kind == bindparam("kind"), Service.active)
    .where(Partner.id == any_(bindparam("shop_ids")), Partner.is_open, IS_PUBLIC)
)


class Offer(NamedTuple):
    sort_key: SortKey
    row: Columns
    distance_tenths: int
    price: Price
    slot_start: datetime
    ready_at: datetime


async def list_offers(uow: UnitOfWork, request: OfferListRequest) -> Page[OfferResponse]:
    nearby = await find_nearby_shops(uow, Point(request.lat, request.lng))
    offers: list[Offer] = []
    for distance_by_id in nearby.iterate_batches(COMPARED_SHOP_COUNT):
        offers += await _fetch_offers(uow, request, distance_by_id)
        if len(offers) >= MIN_OFFER_COUNT:
            break
    page, next_cursor = select_page(offers, request)
    return Page[OfferResponse](items=[_serialize_offer(offer) for offer in page], next_cursor=next_cursor)


async def _fetch_offers(uow: UnitOfWork, request: OfferListRequest, distance_by_id: dict[UUID, int]) -> list[Offer]:
    rows = await fetch_rows(uow, OFFER_QUERY, kind=request.kind, shop_ids=list(distance_by_id))
    slot_by_hours = {
        hours_json: find_earliest_slot(json.loads(hours_json), uow.local_now)
        for hours_json in {row["hours_json"] for row in rows}
    }
    return [
        _calculate_offer(request, row, distance_by_id[row["partner_id"]], slot_start)
        for row in rows
        if (slot_start := slot_by_hours[row["hours_json"]])
    ]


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


def _serialize_offer(offer: Offer) -> OfferResponse:
    row = offer.row
    return OfferResponse(
        **row,
        partner=PartnerIdentity(
            id=row["partner_id"],
            name=row["name"],
            photo_url=row["photo_url"],
            rating_avg=calculate_rating_avg(row["rating_sum"], row["rating_count"]),
            rating_count=row["rating_count"],
        ),
        distance_km=offer.distance_tenths / 10,
        subtotal=offer.price.subtotal,
        delivery_fee=offer.price.delivery_fee,
        total=offer.price.total,
        earliest_slot_start=offer.slot_start,
        earliest_ready_at=offer.ready_at,
    )
