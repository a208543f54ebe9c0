"""Weighing at the door, and the customer's answer to a price that differs from the estimate."""

from typing import NamedTuple
from uuid import UUID

from lipat.domain import pricing
from lipat.domain.catalog import ServiceUnit
from lipat.domain.orders.deadlines import PAYMENT_TIMEOUT, DeadlineKind
from lipat.domain.orders.states import OrderAction, OrderEventKind, OrderStatus, PriceApproval
from lipat.domain.orders.transitions import Party, check_action
from lipat.domain.photos import PhotoPurpose
from lipat.errors import ConflictError
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.order_requests import MeasurementRequest, WeighRequest
from lipat.schemas.orders import PricePreviewResponse
from lipat.services.orders.access import get_order, get_party
from lipat.services.orders.actions import begin_action, lock_current_order
from lipat.services.orders.serialization import describe_price
from lipat.services.orders.timeline import notify_party, record_event, set_deadline
from lipat.services.unit_of_work import UnitOfWork
from lipat.services.uploads.photos import attach_photo


class MeasuredPrice(NamedTuple):
    price: pricing.Price
    requires_approval: bool


async def preview_price(
    uow: UnitOfWork, courier: User, order_id: UUID, request: MeasurementRequest
) -> PricePreviewResponse:
    order = await get_order(uow, courier, order_id)
    check_action(order.state, get_party(order, courier), OrderAction.WEIGH, uow.now)
    price, requires_approval = _price_measurement(order, request)
    return PricePreviewResponse(
        **describe_price(order.service_kind, order.price_terms, price), requires_approval=requires_approval
    )


async def weigh_order(uow: UnitOfWork, courier: User, order_id: UUID, request: WeighRequest) -> Order:
    order, status = await begin_action(uow, courier, order_id, OrderAction.WEIGH)
    price, requires_approval = _price_measurement(order, request)
    await attach_photo(
        uow, courier, request.scale_photo_url, PhotoPurpose.SCALE, field="scalePhotoUrl", order_id=order.id
    )
    order.price = price
    order.weight_tenths = round(request.weight_kg * 10) if request.weight_kg else None
    order.item_count = request.item_count
    order.garment_count = request.garment_count
    order.scale_photo_url = request.scale_photo_url
    order.weighed_at = uow.now
    order.arrived_at = order.arrived_at or uow.now

    if requires_approval:
        order.price_approval = PriceApproval.PENDING
        status = order.status
    elif order.status is OrderStatus.COURIER_ASSIGNED:
        order.price_approval = PriceApproval.NOT_REQUIRED
        _start_payment_period(uow, order)
    await record_event(
        uow,
        order,
        OrderEventKind.WEIGHED,
        courier,
        status,
        weight_tenths=order.weight_tenths,
        item_count=order.item_count,
        garment_count=order.garment_count,
        photo_url=order.scale_photo_url,
    )
    await notify_party(uow, order, order.customer_id, "approval_requested" if requires_approval else "payment_due")
    return order


async def approve_price(uow: UnitOfWork, customer: User, order_id: UUID, expected_total: int | None) -> Order:
    order = await lock_current_order(uow, order_id, customer)
    # The total comes first: a customer who approves a price that was since corrected must learn the new one.
    pricing.check_expected_total(expected_total, order.total)
    status = check_action(order.state, Party.CUSTOMER, OrderAction.APPROVE_PRICE, uow.now)
    order.price_approval = PriceApproval.APPROVED
    _start_payment_period(uow, order)
    await record_event(uow, order, OrderEventKind.PRICE_APPROVED, customer, status)
    await notify_party(uow, order, order.courier_id, "price_approved")
    return order


async def request_reweigh(uow: UnitOfWork, customer: User, order_id: UUID) -> Order:
    order, status = await begin_action(uow, customer, order_id, OrderAction.REQUEST_REWEIGH)
    order.price_approval = PriceApproval.REWEIGH_REQUESTED
    await record_event(uow, order, OrderEventKind.REWEIGH_REQUESTED, customer, status)
    await notify_party(uow, order, order.courier_id, "reweigh_requested")
    return order


def discard_measurement(order: Order) -> None:
    """Return `order` to its estimate, so that the next courier weighs the bag again."""
    order.price = pricing.calculate_price(order.price_terms, order.estimated_quantity)
    order.price_approval = PriceApproval.NOT_REQUIRED
    order.weight_tenths = None
    order.item_count = None
    order.garment_count = None
    order.scale_photo_url = None
    order.weighed_at = None


def _price_measurement(order: Order, request: MeasurementRequest) -> MeasuredPrice:
    quantity = pricing.select_quantity(
        order.unit, request.weight_kg, request.item_count, weight_field="weightKg", count_field="itemCount"
    )
    price = pricing.calculate_price(order.price_terms, quantity)
    estimate = pricing.calculate_price(order.price_terms, order.estimated_quantity)
    exceeds_threshold = pricing.requires_approval(estimate, price)
    if order.status is OrderStatus.COURIER_ASSIGNED:
        return MeasuredPrice(price, requires_approval=exceeds_threshold)
    # After pickup the customer can no longer refuse, so a correction may not raise the price past the threshold.
    if exceeds_threshold and price.total > order.total:
        raise ConflictError("correction_too_large", field="weightKg" if order.unit is ServiceUnit.KG else "itemCount")
    return MeasuredPrice(price, requires_approval=False)


def _start_payment_period(uow: UnitOfWork, order: Order) -> None:
    order.picked_up_at = uow.now
    set_deadline(order, DeadlineKind.PAYMENT, uow.now + PAYMENT_TIMEOUT)
