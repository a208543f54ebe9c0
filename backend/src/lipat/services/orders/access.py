"""Who may read an order, and as which party."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, bindparam, false, or_, select, true
from sqlalchemy.orm import joinedload

from lipat.domain.orders.transitions import Party
from lipat.domain.users import Role
from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.services.unit_of_work import UnitOfWork

COURIER_COLUMNS = (Order.courier_id, Order.pickup_courier_id)
PARTY_COLUMNS = (Order.customer_id, Order.partner_user_id, *COURIER_COLUMNS)
"""What `Order.party_ids` reads."""
PARTY_COLUMNS_BY_ROLE: dict[Role, tuple[SQLColumnExpression[UUID | None], ...]] = {
    Role.CUSTOMER: (Order.customer_id,),
    Role.PARTNER: (Order.partner_user_id,),
    Role.COURIER: COURIER_COLUMNS,
    Role.OPERATOR: (),
}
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
    return true() if user.is_active_operator else match_own_orders(user)


def match_own_orders(user: User) -> ColumnElement[bool]:
    """Return the condition on `Order` for the orders that `user` takes part in. An operator only reads orders."""
    return or_(false(), *(column == user.id for column in PARTY_COLUMNS_BY_ROLE[user.role]))


def get_party(order: Order, user: User) -> Party:
    if user.role is Role.COURIER and user.id != order.active_courier_id:
        return Party.FORMER_COURIER
    return Party(user.role)


async def get_order(uow: UnitOfWork, user: User, order_id: UUID, query: Select[Order] = ORDER_BY_ID_QUERY) -> Order:
    """`query` takes the parameter `order_id`. A caller that changes nothing can pass a projection."""
    order = await uow.session.scalar(query, {"order_id": order_id})
    if order is None or not (user.id in order.party_ids or user.is_active_operator):
        raise NotFoundError("order_not_found")
    return order
