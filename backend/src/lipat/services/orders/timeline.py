"""Records what happens to a locked order and tells its parties."""

from datetime import datetime
from uuid import UUID

from lipat.domain.orders.deadlines import DeadlineKind
from lipat.domain.orders.states import OrderEventKind, OrderStatus, OverdueReason
from lipat.domain.queue import QueueKind, QueueOutcome
from lipat.domain.users import Role
from lipat.models.order import Order, OrderEvent
from lipat.models.user import User
from lipat.schemas.events import OrderStatusEvent
from lipat.services.events import publish_event
from lipat.services.notifications import notify_operators, notify_user
from lipat.services.queue import close_queue_item, open_queue_item
from lipat.services.unit_of_work import UnitOfWork


async def record_event(
    uow: UnitOfWork,
    order: Order,
    kind: OrderEventKind,
    actor: User | None,
    status: OrderStatus | None = None,
    **evidence: str | int | None,
) -> None:
    """Append an event, whose `evidence` are `OrderEvent` columns, and move the order to `status` if one is given."""
    if status is not None and status is not order.status:
        order.status = status
        # An order that missed its ready time is still late when washing starts.
        if status is not OrderStatus.WASHING:
            await clear_overdue_flag(uow, order, actor)
    _append_event(uow, order, kind, actor, **evidence)
    publish_order(uow, order)


def record_booking(uow: UnitOfWork, order: Order) -> None:
    """Start the timeline of a new `order`. Unlike `record_event`, this does not update its row."""
    _append_event(uow, order, OrderEventKind.REQUESTED, order.customer)
    _publish_status(uow, order)


def publish_order(uow: UnitOfWork, order: Order) -> None:
    order.updated_at = uow.now
    _publish_status(uow, order)


async def notify_party(uow: UnitOfWork, order: Order, user_id: UUID | None, kind: str, **parameters: str | int) -> None:
    """Notify `user_id`, if there is one. The text can always name `code`, `total` and `shop`."""
    if user_id is None:
        return
    parameters |= {"code": order.code, "total": order.total, "shop": order.partner.name}
    await notify_user(uow, user_id, kind, parameters, order_id=order.id)


def set_deadline(order: Order, kind: DeadlineKind, time: datetime) -> None:
    order.deadline_kind = kind
    order.deadline_at = time


def clear_deadline(order: Order) -> None:
    order.deadline_kind = None
    order.deadline_at = None


async def flag_overdue(uow: UnitOfWork, order: Order, reason: OverdueReason) -> None:
    if order.overdue_reason is None:
        await notify_operators(uow, "order_queued", {"code": order.code}, order.id)
    order.overdue_reason = reason
    await open_queue_item(
        uow, QueueKind.OVERDUE_ORDER, order.id, user_id=order.customer_id, order_id=order.id, due_at=uow.now
    )


async def clear_overdue_flag(uow: UnitOfWork, order: Order, actor: User | None) -> None:
    """Remove `order` from the queue, unless a suspension still blocks it."""
    if order.overdue_reason is None:
        return
    if order.has_suspended_party:
        await flag_overdue(uow, order, OverdueReason.PARTY_SUSPENDED)
        return
    order.overdue_reason = None
    operator = actor if actor and actor.role is Role.OPERATOR else None
    await close_queue_item(uow, order.id, QueueOutcome.RESOLVED, operator)


def _append_event(
    uow: UnitOfWork, order: Order, kind: OrderEventKind, actor: User | None, **evidence: str | int | None
) -> None:
    uow.add_entity(
        OrderEvent(
            order_id=order.id,
            kind=kind,
            status=order.status,
            actor_id=actor.id if actor else None,
            actor_role=actor.role if actor else None,
            courier_id=order.courier_id,
            **evidence,
        )
    )


def _publish_status(uow: UnitOfWork, order: Order) -> None:
    event = OrderStatusEvent(order_id=order.id, status=order.status)
    publish_event(uow, [*order.party_ids, Role.OPERATOR], "order:status", event)
