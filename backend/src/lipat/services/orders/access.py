"""Who may read an order, and as which party."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, false, or_, select, true
from sqlalchemy.orm import joinedload

from lipat.domain.orders.transitions import Party
from lipat.domain.users import Role
from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.services.unit_of_work import UnitOfWork

COURIER_COLUMNS = (Order.courier_id, Order.pickup_courier_id)
ORDER_BY_ID_QUERY: Select[Order] = (
    select(Order)
    .options(joinedload(Order.customer), joinedload(Order.courier), joinedload(Order.payment))
    # With the owner loaded too, notifying any party of the order needs no further query.
    .options(joinedload(Order.partner).joinedload(Partner.owner))
    .where(Order.id == bindparam("order_id"))
)
"""One order with every relationship that its actions and responses use."""


def match_party(user: User) -> ColumnElement[bool]:
    """Return the condition on `Order` that holds for the orders that `user` may read."""
    match user.role:
        case Role.CUSTOMER:
            return Order.customer_id == user.id
        case Role.PARTNER:
            return Order.partner_user_id == user.id
        case Role.COURIER:
            return or_(*(column == user.id for column in COURIER_COLUMNS))
        case Role.OPERATOR:
            return true() if user.is_active_operator else false()


def get_party(order: Order, user: User) -> Party:
    if user.role is Role.COURIER and user.id != order.active_courier_id:
        return Party.FORMER_COURIER
    return Party(user.role)


async def get_order(uow: UnitOfWork, user: User, order_id: UUID) -> Order:
    order = await uow.session.scalar(ORDER_BY_ID_QUERY, {"order_id": order_id})
    if order is None or not (user.id in order.party_ids or user.is_active_operator):
        raise NotFoundError("order_not_found")
    return order
