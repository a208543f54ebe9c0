from datetime import datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, exists, func, select

from lipat.domain.opening_hours import Slot, list_slots
from lipat.domain.orders.codes import generate_delivery_code, generate_order_code
from lipat.domain.orders.deadlines import ACCEPTANCE_TIMEOUT, DeadlineKind
from lipat.domain.orders.states import OrderStatus
from lipat.domain.pricing import check_expected_total
from lipat.errors import ConflictError, InvalidInputError
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.payment import Payment
from lipat.models.user import User
from lipat.schemas.order_requests import CreateOrderRequest
from lipat.services.accounts.users import lock_user
from lipat.services.idempotency import reserve_resource_id
from lipat.services.orders.access import get_order
from lipat.services.orders.quotes import Quote, calculate_quote
from lipat.services.orders.timeline import notify_party, record_booking
from lipat.services.unit_of_work import UnitOfWork

CODE = bindparam("code", type_=Text)
# The advisory lock keeps a concurrent, uncommitted booking from choosing the same code.
RESERVE_CODE_QUERY = select(~exists().where(Order.code == CODE) & func.pg_try_advisory_xact_lock(func.hashtext(CODE)))


async def create_order(
    uow: UnitOfWork, customer: User, request: CreateOrderRequest, idempotency_key: str | None = None
) -> Order:
    # Keeps a concurrent deletion of the account from missing this order.
    await lock_user(uow, customer.id)
    order_id, is_repeated = await reserve_resource_id(uow, customer, idempotency_key, "create_order", request)
    if is_repeated:
        return await get_order(uow, customer, order_id)
    if customer.phone is None:
        raise ConflictError("phone_required_to_order")
    quote = await calculate_quote(uow, customer, request)
    _check_slot(uow, quote.service.partner, request.slot_start)
    check_expected_total(request.expected_total, quote.price.total)
    if quote.balance_shortfall:
        raise ConflictError("balance_below_estimate", amount=quote.balance_shortfall)

    order = await _insert_order(uow, order_id, customer, request, quote)
    record_booking(uow, order)
    await notify_party(uow, order, order.partner_user_id, "order_requested", district=order.district)
    return order


def _check_slot(uow: UnitOfWork, partner: Partner, slot_start: datetime) -> None:
    if not partner.is_open:
        raise ConflictError("shop_not_taking_orders", field="slotStart")
    if Slot(slot_start, is_available=True) not in list_slots(partner.hours, uow.local_now):
        raise InvalidInputError("slot_unavailable", field="slotStart")


async def _insert_order(
    uow: UnitOfWork, order_id: UUID, customer: User, request: CreateOrderRequest, quote: Quote
) -> Order:
    service, partner, address = quote.service, quote.service.partner, quote.address
    order = Order(
        id=order_id,
        code=await _reserve_order_code(uow),
        status=OrderStatus.REQUESTED,
        updated_at=uow.now,
        slot_start=request.slot_start,
        notes=request.notes,
        customer_id=customer.id,
        customer=customer,
        courier=None,
        partner_id=partner.id,
        partner=partner,
        partner_user_id=partner.owner_user_id,
        partner_address_text=partner.address_text,
        partner_lat=partner.lat,
        partner_lng=partner.lng,
        service_id=service.id,
        service_kind=service.kind,
        is_express=service.is_express,
        unit=service.unit,
        unit_price=service.unit_price,
        turnaround_hours=service.turnaround_hours,
        address_id=address.id,
        address_label=address.label,
        address_text=address.text,
        address_note=address.note,
        address_lat=address.lat,
        address_lng=address.lng,
        district=uow.region.find_district(address.point).name,
        distance_tenths=quote.terms.distance_tenths,
        insured=request.insured,
        estimated_quantity=quote.quantity,
        estimated_total=quote.price.total,
        price=quote.price,
        delivery_code=generate_delivery_code(),
        deadline_kind=DeadlineKind.ACCEPTANCE,
        deadline_at=uow.now + ACCEPTANCE_TIMEOUT,
    )
    await uow.insert_entity(order)
    order.payment = uow.add_entity(Payment(order_id=order.id))
    return order


async def _reserve_order_code(uow: UnitOfWork) -> str:
    collision_count = 0
    while True:
        code = generate_order_code(collision_count)
        if (await uow.execute_statement(RESERVE_CODE_QUERY, code=code)).scalar_one():
            return code
        collision_count += 1
