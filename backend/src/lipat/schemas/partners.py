"""What customers read about laundries."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.pricing import MAX_ITEM_COUNT, MIN_BILLABLE_WEIGHT_TENTHS
from lipat.schemas.base import Schema
from lipat.schemas.fields import LatitudeParameter, LongitudeParameter
from lipat.schemas.opening_hours import DailyHours, OpeningStatusResponse
from lipat.schemas.order_requests import check_weight
from lipat.schemas.pagination import PageRequest


class PartnerListRequest(PageRequest):
    lat: LatitudeParameter
    lng: LongitudeParameter


class PartnerRequest(Schema):
    lat: LatitudeParameter | None = None
    lng: LongitudeParameter | None = None


class OfferSort(StrEnum):
    PRICE = "price"
    READY_TIME = "ready_time"
    RATING = "rating"
    DISTANCE = "distance"


class OfferListRequest(PartnerListRequest):
    kind: ServiceKind
    estimated_kg: Annotated[float, Field(allow_inf_nan=False), AfterValidator(check_weight)] = (
        MIN_BILLABLE_WEIGHT_TENTHS / 10
    )
    """The load for the shops that charge per kilogram."""
    estimated_item_count: Annotated[int, Field(ge=1, le=MAX_ITEM_COUNT)] = 1
    """The load for the shops that charge per item."""
    sort: OfferSort = OfferSort.PRICE


class ServiceResponse(Schema):
    id: UUID
    partner_id: UUID
    kind: ServiceKind
    is_express: bool
    unit: ServiceUnit
    unit_price: int
    turnaround_hours: int
    active: bool


class PartnerIdentity(Schema):
    id: UUID
    name: str
    photo_url: str | None
    rating_avg: float
    """0 until the first review."""
    rating_count: int


class LowestPrice(Schema):
    kind: ServiceKind
    unit: ServiceUnit
    unit_price: int
    turnaround_hours: int


class PartnerSummary(PartnerIdentity):
    lat: float
    lng: float
    is_open: bool
    """The owner's "open for orders" switch."""
    opening_status: OpeningStatusResponse
    distance_km: float
    delivery_fee: int
    lowest_price: LowestPrice


class PartnerProfile(PartnerIdentity):
    lat: float | None
    lng: float | None
    address_text: str
    is_open: bool
    """The owner's "open for orders" switch."""
    opening_status: OpeningStatusResponse
    hours: list[DailyHours]
    services: list[ServiceResponse]


class PartnerResponse(PartnerProfile):
    lat: float
    lng: float
    distance_km: float | None
    """Null without a position in the request, or when the shop is out of range."""
    delivery_fee: int | None


class OfferResponse(ServiceResponse):
    """A bookable service, priced for the customer's load and address without insurance."""

    partner: PartnerIdentity
    distance_km: float
    subtotal: int
    delivery_fee: int
    total: int
    earliest_slot_start: datetime
    earliest_ready_at: datetime


class ReviewResponse(Schema):
    id: UUID
    customer_name: str | None
    """The first name only; null after the account was deleted."""
    stars: int
    comment: str | None
    created_at: datetime
