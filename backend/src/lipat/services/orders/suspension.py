"""What the suspension and the reinstatement of a user do to their undelivered orders."""

from sqlalchemy import select

from lipat.domain.orders.states import ACTIVE_STATUSES, OrderAction, OverdueReason
from lipat.domain.orders.transitions import Party, list_allowed_actions
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.orders.access import get_party, match_own_orders
from lipat.services.orders.assignment import release_leg
from lipat.services.orders.locking import lock_order
from lipat.services.orders.timeline import clear_overdue_flag, flag_overdue, notify_party
from lipat.services.unit_of_work import UnitOfWork


async def release_or_queue_orders(uow: UnitOfWork, operator: User, user: User) -> None:
    """Release the jobs of a suspended `user` that are not in custody, and queue their other undelivered orders."""
    for order in await _lock_undelivered_orders(uow, user):
        party = get_party(order, user)
        if OrderAction.RELEASE in list_allowed_actions(order.state, party, uow.now):
            await release_leg(uow, order, operator, reason=None)
            await notify_party(uow, order, order.customer_id, "courier_released")
        elif party is not Party.FORMER_COURIER and order.overdue_reason is None:
            await flag_overdue(uow, order, OverdueReason.PARTY_SUSPENDED)


async def dequeue_orders(uow: UnitOfWork, operator: User, user: User) -> None:
    """Remove the orders of a reinstated `user` from the queue, except those that are also overdue."""
    for order in await _lock_undelivered_orders(uow, user):
        if order.overdue_reason is OverdueReason.PARTY_SUSPENDED:
            await clear_overdue_flag(uow, order, operator)


async def _lock_undelivered_orders(uow: UnitOfWork, user: User) -> list[Order]:
    order_ids = await uow.session.scalars(
        select(Order.id)
        .where(match_own_orders(user), Order.status.in_(ACTIVE_STATUSES), Order.delivered_at.is_(None))
        .order_by(Order.id)
        .with_for_update(key_share=True)
    )
    return [await lock_order(uow, order_id) for order_id in order_ids]
