"""The order lock. It is taken before any lock on a payment, a top-up or a wallet."""

from uuid import UUID

from sqlalchemy import ColumnElement, select

from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.services.orders.access import ORDER_QUERY
from lipat.services.unit_of_work import UnitOfWork


async def lock_order(uow: UnitOfWork, order_id: UUID, *conditions: ColumnElement[bool]) -> Order:
    locked_id = await uow.session.scalar(
        select(Order.id).where(Order.id == order_id, *conditions).with_for_update(key_share=True)
    )
    if locked_id is None:
        raise NotFoundError("order_not_found")
    # A statement that waited for the lock still sees joined rows, such as the payment, as they were before the wait.
    # The order is therefore read by a second statement.
    query = ORDER_QUERY.where(Order.id == order_id).execution_options(populate_existing=True)
    return (await uow.session.scalars(query)).one()
