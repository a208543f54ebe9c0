"""The order lock. It is taken before any lock on a payment, a top-up or a wallet."""

from uuid import UUID

from sqlalchemy import bindparam, or_, select

from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.models.user import User
from lipat.services.orders.access import ORDER_BY_ID_QUERY, PARTY_COLUMNS
from lipat.services.unit_of_work import UnitOfWork

LOCK_QUERY = select(Order.id).where(Order.id == bindparam("order_id")).with_for_update(key_share=True)
PARTY_LOCK_QUERY = LOCK_QUERY.where(or_(*(column == bindparam("user_id") for column in PARTY_COLUMNS)))
RELOAD_QUERY = ORDER_BY_ID_QUERY.execution_options(populate_existing=True)


async def lock_order(uow: UnitOfWork, order_id: UUID, reader: User | None = None) -> Order:
    """Lock and reload the order. With `reader`, an order that they may not read is neither locked nor found."""
    if reader is None or reader.is_active_operator:
        result = await uow.execute_statement(LOCK_QUERY, order_id=order_id)
    else:
        result = await uow.execute_statement(PARTY_LOCK_QUERY, order_id=order_id, user_id=reader.id)
    if result.first() is None:
        raise NotFoundError("order_not_found")
    # A statement that waited for the lock still sees joined rows, such as the payment, as they were before the wait.
    # The order is therefore read by a second statement.
    return (await uow.session.scalars(RELOAD_QUERY, {"order_id": order_id})).one()
