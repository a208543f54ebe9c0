"""The partner's steps: accepting an order and moving it across the board."""

from uuid import UUID

from lipat.domain.orders.deadlines import RETURN_ASSIGNMENT_TIMEOUT, DeadlineKind
from lipat.domain.orders.states import Leg, OrderAction, OrderEventKind
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.orders.actions import begin_action
from lipat.services.orders.legs import publish_job
from lipat.services.orders.timeline import notify_party, record_event, set_deadline
from lipat.services.unit_of_work import UnitOfWork


async def accept_order(uow: UnitOfWork, owner: User, order_id: UUID) -> Order:
    order, status = await begin_action(uow, owner, order_id, OrderAction.ACCEPT)
    order.accepted_at = uow.now
    set_deadline(order, DeadlineKind.PICKUP_ASSIGNMENT, order.slot_start)
    await record_event(uow, order, OrderEventKind.ACCEPTED, owner, status)
    await notify_party(uow, order, order.customer_id, "order_accepted")
    publish_job(uow, order, Leg.PICKUP, due_at=order.slot_start)
    return order


async def count_garments(uow: UnitOfWork, owner: User, order_id: UUID, garment_count: int) -> Order:
    order, status = await begin_action(uow, owner, order_id, OrderAction.COUNT_GARMENTS)
    order.partner_garment_count = garment_count
    await record_event(uow, order, OrderEventKind.GARMENTS_COUNTED, owner, status, garment_count=garment_count)
    if order.garment_count is not None and order.garment_count != garment_count:
        await notify_party(
            uow,
            order,
            order.customer_id,
            "garment_counts_differ",
            shop_count=garment_count,
            pickup_count=order.garment_count,
        )
    return order


async def start_washing(uow: UnitOfWork, owner: User, order_id: UUID) -> Order:
    order, status = await begin_action(uow, owner, order_id, OrderAction.START_WASHING)
    await record_event(uow, order, OrderEventKind.WASHING_STARTED, owner, status)
    return order


async def mark_ready(uow: UnitOfWork, owner: User, order_id: UUID) -> Order:
    order, status = await begin_action(uow, owner, order_id, OrderAction.MARK_READY)
    order.ready_at = uow.now
    set_deadline(order, DeadlineKind.RETURN_ASSIGNMENT, uow.now + RETURN_ASSIGNMENT_TIMEOUT)
    await record_event(uow, order, OrderEventKind.READY, owner, status)
    await notify_party(uow, order, order.customer_id, "order_ready")
    publish_job(uow, order, Leg.RETURN, due_at=uow.now)
    return order
