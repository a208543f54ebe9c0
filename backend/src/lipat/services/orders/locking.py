"""The order lock. It is taken before any lock on a payment, a top-up or a wallet."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.services.orders.access import ORDER_BY_ID_QUERY
from lipat.services.unit_of_work import UnitOfWork

LOCK_QUERY = select(Order.id).where(Order.id == bindparam("order_id")).with_for_update(key_share=True)
RELOAD_QUERY = ORDER_BY_ID_QUERY.execution_options(populate_existing=True)


async def lock_order(uow: UnitOfWork, order_id: UUID, *conditions: ColumnElement[bool]) -> Order:
    locked_id = await uow.session.scalar(LOCK_QUERY.where(*conditions), {"order_id": order_id})
    if locked_id is None:
        raise NotFoundError("order_not_found")
    # A statement that waited for the lock still sees joined rows, such as the payment, as they were before the wait.
    # The order is therefore read by a second statement.
    return (await uow.session.scalars(RELOAD_QUERY, {"order_id": order_id})).one()
