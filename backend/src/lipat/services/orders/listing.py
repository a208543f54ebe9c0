from sqlalchemy import or_

from lipat.domain.orders.codes import normalize_order_code
from lipat.domain.orders.states import LEG_BY_STATUS
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.order_requests import OrderListRequest, OrderSort
from lipat.schemas.orders import OrderSummary
from lipat.schemas.pagination import PageRequest
from lipat.services.orders.access import ORDER_QUERY, match_party
from lipat.services.orders.serialization import summarize_order
from lipat.services.pagination import fetch_page
from lipat.services.unit_of_work import UnitOfWork


async def list_orders(uow: UnitOfWork, user: User, request: OrderListRequest) -> Page[OrderSummary]:
    query = ORDER_QUERY.where(match_party(user))
    if request.status:
        query = query.where(Order.status.in_(request.status))
    if request.query:
        query = query.where(
            or_(
                Order.code.startswith(normalize_order_code(request.query), autoescape=True),
                Order.customer.has(User.name.icontains(request.query, autoescape=True)),
            )
        )
    if request.sort is OrderSort.READY_BY:
        page = await fetch_page(uow, query.where(Order.ready_by.is_not(None)), Order.ready_by, request, ascending=True)
    else:
        page = await fetch_page(uow, query, Order.created_at, request, ascending=request.sort is OrderSort.OLDEST)
    return summarize_page(uow, user, *page)


async def list_active_jobs(uow: UnitOfWork, courier: User, request: PageRequest) -> Page[OrderSummary]:
    query = ORDER_QUERY.where(Order.courier_id == courier.id, Order.status.in_(LEG_BY_STATUS))
    return summarize_page(uow, courier, *await fetch_page(uow, query, Order.slot_start, request, ascending=True))


def summarize_page(uow: UnitOfWork, reader: User, orders: list[Order], next_cursor: str | None) -> Page[OrderSummary]:
    return Page[OrderSummary](items=[summarize_order(uow, order, reader) for order in orders], next_cursor=next_cursor)
