from collections import Counter

from sqlalchemy import func, select

from lipat.domain.orders.states import OrderStatus
from lipat.domain.orders.transitions import AT_SHOP, AWAITING_PICKUP
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.shop import ShopOrderCounts
from lipat.services.orders.access import match_party
from lipat.services.unit_of_work import UnitOfWork

INBOUND_STATUSES = (*AWAITING_PICKUP, OrderStatus.PICKED_UP)


async def count_orders(uow: UnitOfWork, owner: User) -> ShopOrderCounts:
    rows = await uow.session.execute(
        select(Order.status, func.count().label("order_count"))
        .where(match_party(owner), Order.status.in_((OrderStatus.REQUESTED, *INBOUND_STATUSES, *AT_SHOP)))
        .group_by(Order.status)
    )
    counts = Counter({row.status: row.order_count for row in rows})
    return ShopOrderCounts(
        requested=counts[OrderStatus.REQUESTED],
        inbound=sum(counts[status] for status in INBOUND_STATUSES),
        at_partner=counts[OrderStatus.AT_PARTNER],
        washing=counts[OrderStatus.WASHING],
        ready=counts[OrderStatus.READY],
    )
