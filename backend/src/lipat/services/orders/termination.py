"""Moves a locked order to a terminal status."""

from lipat.domain.orders.states import CloseReason, JobState, OrderEventKind, OrderStatus
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.orders.legs import update_current_job
from lipat.services.orders.timeline import clear_deadline, notify_party, record_event
from lipat.services.unit_of_work import UnitOfWork

EVENT_KIND_BY_STATUS = {
    OrderStatus.DECLINED: OrderEventKind.DECLINED,
    OrderStatus.CANCELLED: OrderEventKind.CANCELLED,
    OrderStatus.COMPLETED: OrderEventKind.CLOSED,
}


async def mark_completed(uow: UnitOfWork, order: Order, actor: User | None) -> None:
    order.closed_at = uow.now
    clear_deadline(order)
    await record_event(uow, order, OrderEventKind.COMPLETED, actor, OrderStatus.COMPLETED)


async def abort_order(
    uow: UnitOfWork,
    order: Order,
    status: OrderStatus,
    reason: CloseReason,
    actor: User | None = None,
    note: str | None = None,
) -> None:
    """End `order` without a delivery, and notify every party but `actor`."""
    staff_kind = "order_missed" if reason is CloseReason.PARTNER_TIMEOUT else "order_ended"
    notification_kinds = {
        order.customer_id: f"order_closed.{reason}",
        order.partner_user_id: staff_kind,
        order.active_courier_id: staff_kind,
    }
    order.closed_at = uow.now
    order.close_reason = reason
    order.close_note = note
    clear_deadline(order)
    await record_event(uow, order, EVENT_KIND_BY_STATUS[status], actor, status, reason=note)
    await update_current_job(uow, order, JobState.CANCELLED)
    for user_id, kind in notification_kinds.items():
        if actor is None or user_id != actor.id:
            await notify_party(uow, order, user_id, kind)
