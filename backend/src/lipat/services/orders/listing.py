from sqlalchemy import ColumnElement, and_, or_, select, union_all

from lipat.domain.orders.codes import normalize_order_code
from lipat.domain.orders.states import LEG_BY_STATUS
from lipat.domain.users import Role
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.order_requests import OrderListRequest, OrderSort
from lipat.schemas.orders import OrderSummary
from lipat.schemas.pagination import PageRequest
from lipat.services.orders.access import COURIER_COLUMNS, match_party
from lipat.services.orders.serialization import ORDER_SUMMARY_QUERY, summarize_order
from lipat.services.pagination import TimeColumn, fetch_page, limit_to_page
from lipat.services.unit_of_work import UnitOfWork


async def list_orders(uow: UnitOfWork, user: User, request: OrderListRequest) -> Page[OrderSummary]:
    time_column: TimeColumn = Order.ready_by if request.sort is OrderSort.READY_BY else Order.created_at
    ascending = request.sort is not OrderSort.NEWEST
    condition = match_page_candidates(user, _build_filters(request), time_column, request, ascending=ascending)
    query = ORDER_SUMMARY_QUERY.where(condition)
    return summarize_page(uow, user, *await fetch_page(uow, query, time_column, request, ascending=ascending))


async def list_active_jobs(uow: UnitOfWork, courier: User, request: PageRequest) -> Page[OrderSummary]:
    query = ORDER_SUMMARY_QUERY.where(Order.courier_id == courier.id, Order.status.in_(LEG_BY_STATUS))
    return summarize_page(uow, courier, *await fetch_page(uow, query, Order.slot_start, request, ascending=True))


def match_page_candidates(
    user: User, filters: list[ColumnElement[bool]], time_column: TimeColumn, page: PageRequest, *, ascending: bool
) -> ColumnElement[bool]:
    """Return an indexed condition for the orders of `user` that pass `filters`. It may omit those after `page`."""
    if user.role is not Role.COURIER:
        return and_(match_party(user), *filters)
    # No index serves the OR of both columns in page order, so each column's index supplies a page of candidates.
    candidates = [
        limit_to_page(select(Order.id).where(column == user.id, *filters), time_column, page, ascending=ascending)
        for column in COURIER_COLUMNS
    ]
    return Order.id.in_(union_all(*candidates))


def summarize_page(uow: UnitOfWork, reader: User, orders: list[Order], next_cursor: str | None) -> Page[OrderSummary]:
    return Page[OrderSummary](items=[summarize_order(uow, order, reader) for order in orders], next_cursor=next_cursor)


def _build_filters(request: OrderListRequest) -> list[ColumnElement[bool]]:
    filters: list[ColumnElement[bool]] = []
    if request.status:
        filters.append(Order.status.in_(request.status))
    if request.query:
        matches_code = Order.code.startswith(normalize_order_code(request.query), autoescape=True)
        filters.append(or_(matches_code, Order.customer.has(User.name.icontains(request.query, autoescape=True))))
    if request.sort is OrderSort.READY_BY:
        filters.append(Order.ready_by.is_not(None))
    return filters
