from sqlalchemy import select

from lipat.domain.orders.states import ACTIVE_STATUSES, OrderAction, OverdueReason
from lipat.domain.orders.transitions import Party, list_allowed_actions
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.orders.access import get_party, match_party
from lipat.services.orders.assignment import release_leg
from lipat.services.orders.locking import lock_order
from lipat.services.orders.timeline import flag_overdue, notify_party
from lipat.services.unit_of_work import UnitOfWork


async def release_or_queue_orders(uow: UnitOfWork, operator: User, user: User) -> None:
    """Release the jobs of a suspended `user` that are not in custody, and queue their other undelivered orders."""
    order_ids = await uow.session.scalars(
        select(Order.id)
        .where(match_party(user), Order.status.in_(ACTIVE_STATUSES), Order.delivered_at.is_(None))
        .order_by(Order.id)
        .with_for_update(key_share=True)
    )
    for order_id in order_ids:
        order = await lock_order(uow, order_id)
        party = get_party(order, user)
        if OrderAction.RELEASE in list_allowed_actions(order.state, party, uow.now):
            await release_leg(uow, order, operator, reason=None)
            await notify_party(uow, order, order.customer_id, "courier_released")
        elif party is not Party.FORMER_COURIER:
            await flag_overdue(uow, order, OverdueReason.PARTY_SUSPENDED)
