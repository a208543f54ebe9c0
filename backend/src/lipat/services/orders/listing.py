from functools import cache

from sqlalchemy import bindparam, func, or_, select

from lipat.domain.orders.codes import normalize_order_code
from lipat.domain.orders.states import LEG_BY_STATUS
from lipat.domain.users import Role
from lipat.models.order import Order
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.order_requests import OrderListRequest, OrderSort
from lipat.schemas.orders import OrderSummary
from lipat.schemas.pagination import PageRequest
from lipat.services.conditions import bind_literal, match_substring
from lipat.services.orders.access import PARTY_COLUMNS_BY_ROLE
from lipat.services.orders.serialization import ORDER_SUMMARY_QUERY, summarize_order
from lipat.services.pagination import ListQuery
from lipat.services.unit_of_work import UnitOfWork

CUSTOMER_NAME = select(User.name).where(User.id == Order.customer_id).scalar_subquery()
STATUS_FILTER = Order.status.in_(bind_literal("statuses"))
TEXT_FILTER = or_(func.starts_with(Order.code, bindparam("code")), match_substring(CUSTOMER_NAME, "text"))

ACTIVE_JOB_LIST = ListQuery(
    ORDER_SUMMARY_QUERY.where(Order.courier_id == bindparam("user_id"), STATUS_FILTER), Order.slot_start, ascending=True
)


async def list_orders(uow: UnitOfWork, user: User, request: OrderListRequest) -> Page[OrderSummary]:
    if user.role is Role.OPERATOR and not user.is_active_operator:
        return Page[OrderSummary](items=[], next_cursor=None)
    orders, next_cursor = await get_order_list(user.role, request.sort).fetch_page(
        uow,
        request,
        user_id=user.id,
        statuses=request.status,
        text=request.query,
        code=request.query and normalize_order_code(request.query),
    )
    return summarize_page(uow, user, orders, next_cursor)


async def list_active_jobs(uow: UnitOfWork, courier: User, request: PageRequest) -> Page[OrderSummary]:
    orders, next_cursor = await ACTIVE_JOB_LIST.fetch_page(
        uow, request, user_id=courier.id, statuses=list(LEG_BY_STATUS)
    )
    return summarize_page(uow, courier, orders, next_cursor)


@cache
def get_order_list(role: Role, sort: OrderSort) -> ListQuery[Order]:
    """Return the list of the orders in which the parameter `user_id` has `role`. An operator's has all orders."""
    return ListQuery(
        ORDER_SUMMARY_QUERY,
        Order.ready_by if sort is OrderSort.READY_BY else Order.created_at,
        ascending=sort is not OrderSort.NEWEST,
        filters={"statuses": STATUS_FILTER, "text": TEXT_FILTER},
        alternatives=[column == bindparam("user_id") for column in PARTY_COLUMNS_BY_ROLE[role]],
    )


def summarize_page(uow: UnitOfWork, reader: User, orders: list[Order], next_cursor: str | None) -> Page[OrderSummary]:
    return Page[OrderSummary](items=[summarize_order(uow, order, reader) for order in orders], next_cursor=next_cursor)
