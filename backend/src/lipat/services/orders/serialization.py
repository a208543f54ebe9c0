"""An order as one user may see it."""

from typing import Any
from uuid import UUID

from sqlalchemy import bindparam

from lipat.domain.catalog import ServiceKind, ServiceUnit
from lipat.domain.opening_hours import SLOT_DURATION
from lipat.domain.orders.codes import MAX_DELIVERY_CODE_ATTEMPTS
from lipat.domain.orders.guards import get_courier_wait_end
from lipat.domain.orders.states import LEG_BY_STATUS, OrderEventKind, OrderStatus, OverdueReason
from lipat.domain.orders.transitions import Party, list_allowed_actions
from lipat.domain.pricing import Price, PriceTerms, calculate_leg_pay, calculate_payout_limit
from lipat.domain.users import UserStatus
from lipat.models.order import Order, OrderEvent
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.orders import (
    OrderAddress,
    OrderCourier,
    OrderCustomer,
    OrderEventResponse,
    OrderPartner,
    OrderResponse,
    OrderSummary,
)
from lipat.schemas.payments import PaymentResponse
from lipat.services.orders.access import get_order, get_party
from lipat.services.projections import Join, select_projection
from lipat.services.unit_of_work import UnitOfWork

CONTACT_READERS = frozenset({Party.CUSTOMER, Party.COURIER, Party.OPERATOR})
"""Who reads the customer's address and phone number."""
PRIVATE_READERS = frozenset({Party.CUSTOMER, Party.OPERATOR})
"""Who reads the payment split and the proof of delivery."""

ORDER_SUMMARY_QUERY = select_projection(
    Order,
    Join(Order.customer, User.name, User.photo_url, User.phone),
    Join(Order.courier, User.name, User.photo_url, User.phone, User.vehicle_plate),
    Join(Order.partner, Partner.name, Partner.photo_url),
    Join(Order.payment),
)
"""Orders with what `summarize_order` reads."""
SUMMARY_BY_ID_QUERY = ORDER_SUMMARY_QUERY.where(Order.id == bindparam("order_id"))
EVENT_QUERY = (
    select_projection(OrderEvent, Join(OrderEvent.courier, User.name))
    .where(OrderEvent.order_id == bindparam("order_id"))
    .order_by(OrderEvent.created_at, OrderEvent.id)
)


async def read_order(uow: UnitOfWork, reader: User, order_id: UUID) -> OrderResponse:
    return await serialize_order(uow, await get_order(uow, reader, order_id, SUMMARY_BY_ID_QUERY), reader)


async def serialize_order(uow: UnitOfWork, order: Order, reader: User) -> OrderResponse:
    party = get_party(order, reader)
    events = [
        _serialize_event(event, party) for event in await uow.session.scalars(EVENT_QUERY, {"order_id": order.id})
    ]
    return OrderResponse(**vars(summarize_order(uow, order, reader)), events=events)


def summarize_order(uow: UnitOfWork, order: Order, reader: User) -> OrderSummary:
    party = get_party(order, reader)
    state = order.state
    is_per_kg = order.unit is ServiceUnit.KG
    has_leg = order.active_courier_id is not None and party is not Party.FORMER_COURIER
    return OrderSummary(
        **describe_price(order.service_kind, order.price_terms, order.price),
        id=order.id,
        code=order.code,
        status=order.status,
        allowed_actions=list_allowed_actions(state, party, uow.now) if reader.status is UserStatus.ACTIVE else [],
        customer_id=order.customer_id,
        partner_id=order.partner_id,
        courier_id=order.courier_id,
        service_id=order.service_id,
        address_id=order.address_id,
        customer=_serialize_customer(order.customer, party),
        partner=_serialize_partner(order),
        courier=_serialize_courier(order, reader, party),
        address=_serialize_address(order, party),
        payment=_serialize_payment(order, party),
        is_express=order.is_express,
        turnaround_hours=order.turnaround_hours,
        slot_start=order.slot_start,
        slot_end=order.slot_start + SLOT_DURATION,
        notes=order.notes,
        estimated_kg=order.estimated_quantity / 10 if is_per_kg else None,
        estimated_item_count=None if is_per_kg else order.estimated_quantity,
        estimated_total=order.estimated_total,
        weight_kg=order.weight_tenths / 10 if order.weight_tenths else None,
        item_count=order.item_count,
        garment_count=order.garment_count,
        partner_garment_count=order.partner_garment_count,
        scale_photo_url=order.scale_photo_url,
        price_approval=order.price_approval,
        leg=LEG_BY_STATUS[order.status] if has_leg else None,
        leg_pay=calculate_leg_pay(order.delivery_fee),
        delivery_code=order.delivery_code if party is Party.CUSTOMER else None,
        delivery_code_attempts_left=MAX_DELIVERY_CODE_ATTEMPTS - order.delivery_code_attempt_count,
        has_failed_delivery=order.overdue_reason is OverdueReason.DELIVERY_FAILED,
        review_stars=order.review_stars,
        accept_by=order.deadline_at if order.status is OrderStatus.REQUESTED else None,
        courier_waits_until=get_courier_wait_end(state),
        arrived_at=order.arrived_at,
        weighed_at=order.weighed_at,
        ready_by=order.ready_by,
        delivered_at=order.delivered_at,
        closed_at=order.closed_at,
        close_reason=order.close_reason,
        close_note=order.close_note,
        overdue_reason=order.overdue_reason if party is Party.OPERATOR else None,
        created_at=order.created_at,
        updated_at=order.updated_at,
    )


def describe_price(service_kind: ServiceKind, terms: PriceTerms, price: Price) -> dict[str, Any]:
    """Return the fields of `PriceBreakdown`."""
    return {
        "service_kind": service_kind,
        "unit": terms.unit,
        "unit_price": terms.unit_price,
        "billable_quantity": price.billable_quantity / 10 if terms.unit is ServiceUnit.KG else price.billable_quantity,
        "distance_km": terms.distance_tenths / 10,
        "insured": terms.insured,
        "subtotal": price.subtotal,
        "delivery_fee": price.delivery_fee,
        "insurance_fee": price.insurance_fee,
        "total": price.total,
        "payout_limit": calculate_payout_limit(price.subtotal),
    }


def _serialize_customer(customer: User, party: Party) -> OrderCustomer:
    phone = customer.phone if party in CONTACT_READERS else None
    return OrderCustomer(id=customer.id, name=customer.name, photo_url=customer.photo_url, phone=phone)


def _serialize_partner(order: Order) -> OrderPartner:
    return OrderPartner(
        id=order.partner_id,
        owner_user_id=order.partner_user_id,
        name=order.partner.name,
        photo_url=order.partner.photo_url,
        address_text=order.partner_address_text,
        lat=order.partner_lat,
        lng=order.partner_lng,
    )


def _serialize_courier(order: Order, reader: User, party: Party) -> OrderCourier | None:
    courier = order.courier
    if courier is None or (party is Party.FORMER_COURIER and courier.id != reader.id):
        return None
    return OrderCourier(
        id=courier.id,
        name=courier.name,
        photo_url=courier.photo_url,
        vehicle_plate=courier.vehicle_plate,
        phone=courier.phone if order.active_courier_id or party is Party.OPERATOR else None,
    )


def _serialize_address(order: Order, party: Party) -> OrderAddress:
    if party not in CONTACT_READERS:
        return OrderAddress(district=order.district)
    return OrderAddress(
        district=order.district,
        label=order.address_label,
        text=order.address_text,
        note=order.address_note,
        lat=order.address_lat,
        lng=order.address_lng,
    )


def _serialize_payment(order: Order, party: Party) -> PaymentResponse:
    if party not in PRIVATE_READERS:
        return PaymentResponse(state=order.payment.state)
    return PaymentResponse.from_attributes(order.payment)


def _serialize_event(event: OrderEvent, party: Party) -> OrderEventResponse:
    is_evidence_hidden = event.kind is OrderEventKind.DELIVERED and party not in PRIVATE_READERS
    courier = None if party in (Party.COURIER, Party.FORMER_COURIER) else event.courier
    return OrderEventResponse(
        id=event.id,
        kind=event.kind,
        status=event.status,
        actor_role=event.actor_role,
        courier_name=courier.name if courier else None,
        reason=event.reason,
        weight_kg=event.weight_tenths / 10 if event.weight_tenths else None,
        item_count=event.item_count,
        garment_count=event.garment_count,
        photo_url=None if is_evidence_hidden else event.photo_url,
        recipient_name=None if is_evidence_hidden else event.recipient_name,
        created_at=event.created_at,
    )
