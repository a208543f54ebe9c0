"""Who may read an order, and as which party."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select, true
from sqlalchemy.orm import joinedload

from lipat.domain.orders.transitions import Party
from lipat.domain.users import Role
from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.unit_of_work import UnitOfWork

ORDER_QUERY: Select[Order] = select(Order).options(
    joinedload(Order.customer), joinedload(Order.courier), joinedload(Order.partner), joinedload(Order.payment)
)
"""Orders with every relationship that their actions and responses use."""


def match_party(user: User) -> ColumnElement[bool]:
    """Return the condition on `Order` that holds for the orders that `user` may read."""
    match user.role:
        case Role.CUSTOMER:
            return Order.customer_id == user.id
        case Role.PARTNER:
            return Order.partner_user_id == user.id
        case Role.COURIER:
            return or_(Order.courier_id == user.id, Order.pickup_courier_id == user.id)
        case Role.OPERATOR:
            return true()


def get_party(order: Order, user: User) -> Party:
    if user.role is Role.COURIER and user.id != order.active_courier_id:
        return Party.FORMER_COURIER
    return Party(user.role)


async def get_order(uow: UnitOfWork, user: User, order_id: UUID) -> Order:
    order = await uow.session.scalar(ORDER_QUERY.where(Order.id == order_id, match_party(user)))
    if order is None:
        raise NotFoundError("order_not_found")
    return order
