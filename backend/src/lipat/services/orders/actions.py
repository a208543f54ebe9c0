"""The start of every action that a user takes on an order."""

from uuid import UUID

from lipat.domain.orders.states import OrderAction, OrderStatus
from lipat.domain.orders.transitions import check_action
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.orders.access import get_party
from lipat.services.orders.expiry import apply_expired_deadline
from lipat.services.orders.locking import lock_order
from lipat.services.unit_of_work import UnitOfWork


async def begin_action(uow: UnitOfWork, user: User, order_id: UUID, action: OrderAction) -> tuple[Order, OrderStatus]:
    """Lock the order and check that `user` may take `action` now. Return it with the status that `action` leads to."""
    order = await lock_current_order(uow, order_id, user)
    return order, check_action(order.state, get_party(order, user), action, uow.now)


async def lock_current_order(uow: UnitOfWork, order_id: UUID, reader: User | None = None) -> Order:
    """Lock the order after applying any deadline that the scheduler has not reached yet.

    An applied deadline is committed at once, so that it holds even if the caller goes on to refuse the request. Call
    this before any other write.
    """
    order = await lock_order(uow, order_id, reader)
    while await apply_expired_deadline(uow, order):
        await uow.commit_changes()
        order = await lock_order(uow, order_id, reader)
    return order
