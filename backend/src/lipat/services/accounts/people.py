"""What operators read about accounts."""

import re
from dataclasses import replace
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select

from lipat.domain.orders.states import ACTIVE_STATUSES
from lipat.domain.users import UserStatus
from lipat.errors import NotFoundError
from lipat.models.order import Order
from lipat.models.partner import Partner
from lipat.models.user import User
from lipat.schemas.base import Page
from lipat.schemas.people import PeopleRequest, PersonResponse, PersonShop
from lipat.schemas.users import UserResponse
from lipat.services.accounts.applications import get_application
from lipat.services.accounts.moderation import list_person_actions
from lipat.services.accounts.users import match_own_orders
from lipat.services.conditions import bind_literal, match_substring
from lipat.services.money.ledger import get_balance
from lipat.services.pagination import ListQuery
from lipat.services.partners.shop import OWN_SHOP_QUERY
from lipat.services.projections import select_projection
from lipat.services.unit_of_work import UnitOfWork

PARTIAL_PHONE_PATTERN = re.compile(r"(?:\+?62|0)?([0-9]+)")
HIGHEST_PHONE_SUFFIX = "9" * 15

PEOPLE_LIST = ListQuery(
    select_projection(User).where(User.deleted_at.is_(None)),
    User.created_at,
    filters={"role": User.role == bind_literal("role"), "status": User.status == bind_literal("status")},
)
SHOP_OWNER_QUERY = select(Partner.owner_user_id).where(match_substring(Partner.name, "text"))
WORD_MATCH_QUERY = select(User.id).where(
    User.search_vector.bool_op("@@")(func.to_tsquery("simple", bindparam("words")))
)
# PostgreSQL overestimates the matches of both queries, and without the arrays it scans all users in page order.
MATCHES_SHOP = User.id == any_(func.array(SHOP_OWNER_QUERY.scalar_subquery()))
MATCHES_WORDS = User.id == any_(func.array(WORD_MATCH_QUERY.correlate(None).scalar_subquery()))
MATCHES_PHONE = User.phone.between(bindparam("min_phone"), bindparam("max_phone"))
WORD_SEARCH_LIST = replace(PEOPLE_LIST, alternatives=[MATCHES_WORDS, MATCHES_SHOP])
PHONE_SEARCH_LIST = replace(PEOPLE_LIST, alternatives=[MATCHES_PHONE, MATCHES_SHOP], reuses_plan=False)

ORDER_COUNT_QUERY = select(func.count(), func.count().filter(Order.status.in_(ACTIVE_STATUSES)))


async def list_people(uow: UnitOfWork, request: PeopleRequest) -> Page[UserResponse]:
    users, next_cursor = await _fetch_matching_users(uow, request)
    return Page[UserResponse](items=[UserResponse.from_attributes(user) for user in users], next_cursor=next_cursor)


async def get_person(uow: UnitOfWork, operator: User, user_id: UUID) -> PersonResponse:
    user = await uow.session.get(User, user_id)
    if user is None:
        raise NotFoundError("not_found")
    if user.deleted_at is not None:
        raise NotFoundError("account_deleted")
    shop = await uow.session.scalar(OWN_SHOP_QUERY, {"owner_id": user.id})
    order_count, active_order_count = (await uow.session.execute(ORDER_COUNT_QUERY.where(match_own_orders(user)))).one()
    return PersonResponse(
        user=UserResponse.model_validate(user),
        application=await get_application(uow, user) if user.status is UserStatus.PENDING else None,
        shop=PersonShop.model_validate(shop) if shop else None,
        balance=await get_balance(uow, user.id),
        order_count=order_count,
        active_order_count=active_order_count,
        allowed_actions=list_person_actions(operator, user),
    )


async def _fetch_matching_users(uow: UnitOfWork, request: PeopleRequest) -> tuple[list[User], str | None]:
    parameters = {"role": request.role, "status": request.status, "text": request.query}
    if request.query is None:
        return await PEOPLE_LIST.fetch_page(uow, request, **parameters)
    if match := PARTIAL_PHONE_PATTERN.fullmatch(re.sub(r"[^\w+]", "", request.query)):
        phone_prefix = f"+62{match[1]}"
        return await PHONE_SEARCH_LIST.fetch_page(
            uow, request, min_phone=phone_prefix, max_phone=phone_prefix + HIGHEST_PHONE_SUFFIX, **parameters
        )
    words = " & ".join(f"{word}:*" for word in re.findall(r"[^\W_]+", request.query))
    return await WORD_SEARCH_LIST.fetch_page(uow, request, words=words, **parameters)
