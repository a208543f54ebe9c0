from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from lipat.domain.orders.states import CloseReason, OrderStatus
from lipat.domain.pricing import MAX_ITEM_COUNT, MAX_WEIGHT_TENTHS, MIN_WEIGHT_TENTHS
from lipat.schemas.base import Schema
from lipat.schemas.fields import (
    Amount,
    InvalidFieldError,
    Note,
    OptionalDescription,
    OptionalName,
    OptionalNote,
    PhotoUrl,
    Timestamp,
)
from lipat.schemas.pagination import PageRequest


def check_weight(weight_kg: float) -> float:
    weight_tenths = Decimal(str(weight_kg)) * 10
    if not MIN_WEIGHT_TENTHS <= weight_tenths <= MAX_WEIGHT_TENTHS:
        raise InvalidFieldError("weight_out_of_range", minimum=MIN_WEIGHT_TENTHS, maximum=MAX_WEIGHT_TENTHS)
    if weight_tenths % 1:
        raise InvalidFieldError("weight_too_precise")
    return weight_kg


WeightKg = Annotated[float, Field(strict=True, allow_inf_nan=False), AfterValidator(check_weight)]
ItemCount = Annotated[int, Field(strict=True, ge=1, le=MAX_ITEM_COUNT)]
GarmentCount = Annotated[int, Field(strict=True, ge=1, le=999)]


class QuoteRequest(Schema):
    service_id: UUID
    address_id: UUID
    estimated_kg: WeightKg | None = None
    estimated_item_count: ItemCount | None = None
    insured: Annotated[bool, Field(strict=True)] = False


class CreateOrderRequest(QuoteRequest):
    slot_start: Timestamp
    notes: OptionalNote = None
    expected_total: Amount | None = None


class OrderSort(StrEnum):
    NEWEST = "newest"
    OLDEST = "oldest"
    READY_BY = "ready_by"


class OrderListRequest(PageRequest):
    status: list[OrderStatus] = Field(default_factory=list)
    query: OptionalName = None
    """An order code or a part of the customer's name."""
    sort: OrderSort = OrderSort.NEWEST


class ReasonRequest(Schema):
    reason: Note


class CancelRequest(Schema):
    reason: OptionalNote = None
    """Required from every role but the customer."""


class CloseRequest(Schema):
    close_reason: Literal[CloseReason.LOST, CloseReason.RETURNED_UNWASHED, CloseReason.RETURNED_UNPAID]
    note: Note


class AssignCourierRequest(Schema):
    courier_id: UUID


class MeasurementRequest(Schema):
    weight_kg: WeightKg | None = None
    """Required for a per-kg service."""
    item_count: ItemCount | None = None
    """Required for a per-item service."""


class WeighRequest(MeasurementRequest):
    garment_count: GarmentCount | None = None
    scale_photo_url: PhotoUrl


class ApprovePriceRequest(Schema):
    expected_total: Amount | None = None


class GarmentCountRequest(Schema):
    garment_count: GarmentCount


class DeliverRequest(Schema):
    """The customer's code, or else a photo and the recipient's name."""

    delivery_code: OptionalName = None
    photo_url: PhotoUrl | None = None
    recipient_name: OptionalName = None


class ReviewRequest(Schema):
    stars: Annotated[int, Field(strict=True, ge=1, le=5)]
    comment: OptionalDescription = None
